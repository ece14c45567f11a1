import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Expo's commands then ask no server for anything. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line in the open, and ends this process if it fails. */
export function run(command, { cwd = ROOT, env = {} } = {}) {
  const options = { cwd, env: { ...process.env, ...env }, shell: true, stdio: 'inherit' };
  const { status } = spawnSync(command, options);
  if (status !== 0) process.exit(status ?? 1);
}

export function announce(step) {
  console.log(`\n▸ ${step}`);
}
