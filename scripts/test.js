import { findChromium } from '../tests/support/chromium.js';
import { buildWebIfStale } from './buildWeb.js';
import { installIfMissing } from './install.js';
import { announce, run } from './run.js';

installIfMissing();
if (!findChromium()) {
  announce('No Chromium on PATH or in CHROME_PATH, so installing one.');
  run('npx playwright install chromium');
}
await buildWebIfStale();

announce('Rules, backend and sync');
run('npx vitest run');
announce('Screens under the iOS and Android presets');
run('npm exec --workspace mobile -- jest');
announce('The app in Chromium');
run('npx playwright test');

if (!process.env.TEST_DATABASE_URL) {
  announce('The PostgreSQL tests were skipped. Set TEST_DATABASE_URL to run them.');
}
