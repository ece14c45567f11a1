import type { PickedFile } from './pickedFile';

/** Lets the user choose a file; null if they don't. Call it straight from a click. */
export async function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari sends no event to an input that is not on the page.
  document.body.append(input);
  await new Promise((closed) => {
    input.onchange = input.oncancel = closed;
    input.click();
  });
  input.remove();
  const file = input.files?.[0];
  if (!file) return null;
  return {
    size: file.size,
    bytes: async () => new Uint8Array(await file.arrayBuffer()),
    release() {},
  };
}
