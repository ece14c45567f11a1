import type { Page } from '@playwright/test';
import { startProxy } from '../support/proxy';
import { button, capture, expect, goTo, PHONE, row, setOffline } from './support/fixtures';
import { synced, test, TWO_SECONDS } from './support/fixtures';

const cachedForOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test('Acceptance check 5: offline queue', async ({ account, openDevice }) => {
  const phone = await openDevice({ ...PHONE, serviceWorkers: 'allow' });
  const desktop = await openDevice();
  await goTo(desktop, 'Next');
  await cachedForOffline(phone);
  await setOffline(phone, true);

  const titles = ['Call plumber', 'Buy stamps', 'Book dentist'];
  for (const title of titles) await capture(phone, title);
  await row(phone, 'Book dentist').click();
  for (const title of titles.toReversed()) {
    await expect(phone.getByRole('dialog').getByLabel('Title')).toHaveValue(title);
    await button(phone, 'Save').click();
  }
  await expect(phone.getByText('Inbox zero')).toBeVisible();
  await expect(phone.getByText('Offline – 3 changes pending')).toBeVisible();

  await goTo(phone, 'Next');
  await phone.reload();
  await expect(phone.getByText('Offline – 3 changes pending')).toBeVisible();
  await expect(phone.getByRole('checkbox')).toHaveCount(3);
  expect(account.all('item')).toEqual([]);

  await setOffline(phone, false);
  for (const name of titles) {
    await expect(desktop.getByRole('checkbox', { name })).toBeVisible(TWO_SECONDS);
  }
  await synced(phone);
});

test('an outage that the platform does not report ends by itself', async ({
  account,
  backend,
  openDevice,
}) => {
  const link = await startProxy(backend.url);
  const page = await openDevice({ url: link.url });
  link.cut();
  await capture(page, 'Written in a tunnel');
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
  await account.create('item', { title: 'Written meanwhile' });

  link.restore();
  await expect(row(page, 'Written meanwhile')).toBeVisible();
  await account.until(() => account.all('item').length === 2);
  await link.stop();
});

test('two tabs each capture offline, and both items survive a reload', async ({
  account,
  openDevice,
}) => {
  const first = await openDevice({ serviceWorkers: 'allow' });
  await cachedForOffline(first);
  await setOffline(first, true);
  const second = await first.context().newPage();
  await second.goto(first.url());
  await expect(button(first, 'Open in another tab')).toBeVisible();

  await capture(first, 'From the first tab');
  await capture(second, 'From the second tab');
  await expect(row(second, 'From the first tab')).toBeVisible();
  await expect(second.getByText('Offline – 2 changes pending')).toBeVisible();

  for (const tab of [first, second]) {
    await tab.reload();
    await expect(row(tab, 'From the first tab')).toBeVisible();
    await expect(row(tab, 'From the second tab')).toBeVisible();
    await expect(tab.getByText('Offline – 2 changes pending')).toBeVisible();
  }
  await setOffline(second, false);
  await account.until(() => account.all('item').length === 2);
});

test('a cold start with no network, a day later, shows the lists', async ({
  account,
  openDevice,
}) => {
  await account.create('item', { title: 'Still here' });
  const page = await openDevice({ serviceWorkers: 'allow' });
  await cachedForOffline(page);
  await setOffline(page, true);
  const later = await page.context().newPage();
  const address = page.url();
  await page.close();

  await later.clock.setSystemTime(Date.now() + 86_400_000);
  await later.goto(address);
  await expect(row(later, 'Still here')).toBeVisible();
});
