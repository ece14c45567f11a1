import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { startBackendProcess, type BackendProcess } from '../../support/backendProcess';
import { NodeDevice } from '../../support/nodeDevice';
import { newBrowserDevice, signIn } from './device';

export { expect };
export * from './device';

interface DeviceOptions extends BrowserContextOptions {
  /** Runs before the first page load: to install a clock, say. */
  prepare?: (page: Page) => Promise<unknown>;
  /** Another address for the backend: a proxy, say. */
  url?: string;
}

interface Fixtures {
  /** A fresh account's device under Node, in the zone UTC: to seed records and to check them. */
  account: NodeDevice;
  /** A browser that has never seen the app. An uncaught error in it fails the test. */
  newDevice: (options?: BrowserContextOptions) => Promise<Page>;
  /** A browser signed in to `account`, on a synced Inbox. */
  openDevice: (options?: DeviceOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { backend: BackendProcess }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find fixtures.
    async ({}, provide) => {
      const backend = await startBackendProcess();
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker' },
  ],

  async account({ backend }, provide) {
    const account = await NodeDevice.start(backend.url);
    await account.inStep();
    await provide(account);
    await account.close();
  },

  async newDevice({ browser }, provide) {
    const pages: Page[] = [];
    const crashes: string[] = [];
    await provide(async (options) => {
      const page = await newBrowserDevice(browser, options);
      page.on('pageerror', (error) => crashes.push(error.stack ?? error.message));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes).toEqual([]);
  },

  async openDevice({ backend, account, newDevice }, provide) {
    await provide(async ({ prepare, url = backend.url, ...options } = {}) => {
      const page = await newDevice(options);
      await prepare?.(page);
      await signIn(page, url, account.email);
      return page;
    });
  },
});
