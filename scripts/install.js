import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { announce, ROOT, run } from './run.js';

const STAMP = join(ROOT, 'node_modules', '.installed-lockfile');

/** Installs the dependencies, unless those of this lockfile are there. */
export function installIfMissing() {
  const lockfile = readFileSync(join(ROOT, 'package-lock.json'));
  const wanted = createHash('sha256').update(lockfile).digest('hex');
  if (existsSync(STAMP) && readFileSync(STAMP, 'utf8') === wanted) return;

  const installedBefore = existsSync(join(ROOT, 'node_modules', '.package-lock.json'));
  // With no stamp, a finished install is the user's own.
  if (!installedBefore || existsSync(STAMP)) {
    announce('Installing dependencies. The first time takes a few minutes.');
    // Sentry's upload tool serves release builds of the phone app only.
    const env = { SENTRYCLI_SKIP_DOWNLOAD: '1', JOBS: 'max' };
    run(`npm ${installedBefore ? 'install' : 'ci'} --include=dev`, { env });
  }
  writeFileSync(STAMP, wanted);
}
