import { chmod, mkdir, readdir } from 'node:fs/promises';

const OWN_FILES = /^(organizer\.sqlite.*|certificate.*\.pem|mail)$/;

/**
 * Makes sure that a folder for the server's data exists, readable by its owner only. One that also
 * holds other things, such as /tmp, keeps its permissions; each file in it is private anyway.
 */
export async function prepareDataDir(path: string): Promise<void> {
  await mkdir(path, { recursive: true, mode: 0o700 });
  if (!(await readdir(path)).every((name) => OWN_FILES.test(name))) return;
  await chmod(path, 0o700).catch((error: NodeJS.ErrnoException) => {
    // A container's volume may belong to another user.
    if (error.code !== 'EPERM') throw error;
  });
}
