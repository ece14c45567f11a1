import { chmod, mkdtemp, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openTestApp } from '../testing/eachDatabase';

const modeOf = async (...path: string[]) => (await stat(join(...path))).mode & 0o777;

test.each([
  ['a restored database is made private', 'organizer.sqlite', 0o700],
  ['other things keeps its permissions', 'holiday.jpg', 0o755],
])('a folder that holds %s', async (_name, file, mode) => {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'gtd-data-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await chmod(DATA_DIR, 0o755);
  await writeFile(join(DATA_DIR, file), '', { mode: 0o644 });
  await openTestApp({ database: 'file', env: { DATA_DIR } });
  expect(await modeOf(DATA_DIR)).toBe(mode);
  expect(await modeOf(DATA_DIR, 'organizer.sqlite')).toBe(0o600);
  expect(await modeOf(DATA_DIR, 'organizer.sqlite-wal')).toBe(0o600);
});
