import { chmod, mkdir } from 'node:fs/promises';

/** Makes sure that a folder for the server's data exists, and that only its owner can read it. */
export async function prepareDataDir(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  await chmod(path, 0o700);
}
