/** Handlers by key name: `n`, `?`, `ArrowDown`, `Alt+ArrowUp`, `Mod+z` (Ctrl or ⌘). */
export type KeyBindings = Record<string, (() => void) | undefined>;

/** What the bindings need of a browser's key event. */
export interface KeyPress {
  key: string;
  altKey: boolean;
  ctrlKey: boolean;
  metaKey: boolean;
  preventDefault(): void;
}

/** Runs the handler bound to a key press, if there is one. */
export function runBinding(bindings: KeyBindings, press: KeyPress): void {
  const key = press.key.length === 1 ? press.key.toLowerCase() : press.key;
  const name = `${press.ctrlKey || press.metaKey ? 'Mod+' : ''}${press.altKey ? 'Alt+' : ''}${key}`;
  const handler = bindings[name];
  if (!handler) return;
  press.preventDefault();
  handler();
}
