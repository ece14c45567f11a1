import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser named by CHROME_PATH or found on PATH; undefined means Playwright's own. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROME_PATH || candidates.find((path) => existsSync(path));
}

export const launchOptions = {
  executablePath: findChromium(),
  // A service worker does not register under the test backend's own certificate without this.
  args: ['--ignore-certificate-errors'],
};
