import type { KeyValueStore } from './keyValue';

/** At three bytes a unit, far below the 2 MB that Android can read of one value. */
const PART_LENGTH = 200_000;

/** Texts of any length under one prefix. A long one goes on in `<name>#1`, `<name>#2` and so on. */
export class LongTexts {
  /** What each key was last given, so that typing rewrites only the parts that change. */
  private readonly written = new Map<string, string>();

  constructor(
    private readonly store: KeyValueStore,
    readonly prefix: string,
  ) {}

  /** Every text, by name. */
  async readAll(): Promise<Record<string, string>> {
    const keys = (await this.store.keys()).filter((key) => key.startsWith(this.prefix));
    // One by one, so that a value that 1.0.0 stored too large does not lock the account.
    await Promise.all(
      keys.map(async (key) => {
        const part = await this.store.get(key).catch(() => null);
        if (part) this.written.set(key, part);
      }),
    );
    const names = keys.map((key) => key.slice(this.prefix.length)).filter((n) => !/#\d+$/.test(n));
    return Object.fromEntries(names.map((name) => [name, this.partsOf(name).join('')]));
  }

  /** Stores a text; '' removes it. */
  async write(name: string, text: string): Promise<void> {
    const parts = split(text);
    const count = Math.max(1, parts.length, this.partsOf(name).length);
    const writes = Array.from({ length: count }, async (_, index) => {
      const [key, part] = [this.keyOf(name, index), parts[index]];
      if (part === undefined) {
        this.written.delete(key);
        return this.store.remove(key);
      }
      if (this.written.get(key) === part) return;
      this.written.set(key, part);
      await this.store.set(key, part).catch((error: unknown) => {
        this.written.set(key, '');
        throw error;
      });
    });
    await Promise.all(writes);
  }

  private keyOf(name: string, index: number): string {
    return `${this.prefix}${name}${index > 0 ? `#${index}` : ''}`;
  }

  private partsOf(name: string): string[] {
    const parts: string[] = [];
    for (let part; (part = this.written.get(this.keyOf(name, parts.length))) !== undefined;) {
      parts.push(part);
    }
    return parts;
  }
}

// Half an emoji would not survive the phone's UTF-8.
function split(text: string): string[] {
  const parts: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    end = start + PART_LENGTH + ((text.codePointAt(start + PART_LENGTH - 1) ?? 0) > 0xffff ? 1 : 0);
    parts.push(text.slice(start, end));
  }
  return parts;
}
