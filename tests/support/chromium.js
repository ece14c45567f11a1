import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The browser named by CHROME_PATH or found on PATH; undefined means Playwright's own. */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROME_PATH || candidates.find((path) => existsSync(path));
}

const DISABLED_FEATURES = [
  // Each new window would load these as pages of its own, at a second of CPU.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,WebUIReloadButton',
  // This flag replaces Playwright's own, which turns these off.
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,LensOverlay',
  'MediaRouter,NetworkTimeServiceQuerying,OptimizationHints,PaintHolding,Translate',
];

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    // A service worker does not register under the test backend's own certificate without this.
    '--ignore-certificate-errors',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ],
};
