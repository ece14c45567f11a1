import { readdirSync, readFileSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { openTestApp } from '../../backend/testing/eachDatabase';

export const SAMPLES = fileURLToPath(new URL('samples', import.meta.url));

/** Every release that has samples. */
export const releases = () => readdirSync(SAMPLES).filter((name) => /^\d/.test(name));

export const readSample = (release: string, name: 'device' | 'export') =>
  JSON.parse(readFileSync(join(SAMPLES, release, `${name}.json`), 'utf8'));

/** Today's server on a copy of a release's database, with its clock stopped at the export. */
export async function openSampleServer(release: string) {
  const DATA_DIR = await mkdtemp(join(tmpdir(), 'gtd-sample-'));
  onTestFinished(() => rm(DATA_DIR, { recursive: true }));
  await copyFile(join(SAMPLES, release, 'server.sqlite'), join(DATA_DIR, 'organizer.sqlite'));
  const server = await openTestApp({ database: 'file', env: { DATA_DIR } });
  server.clock.freeze();
  server.clock.set(readSample(release, 'export').exportedAt);
  return server;
}
