import type { Page } from '@playwright/test';
import { button, capture, expect, goTo, PHONE, row, setOffline } from './support/fixtures';
import { synced, test } from './support/fixtures';

const noteConnections = (page: Page) =>
  page.addInitScript(`{
    const open = IDBFactory.prototype.open;
    window.connections = [];
    IDBFactory.prototype.open = function (...details) {
      const request = open.apply(this, details);
      request.addEventListener('success', () => connections.push(request.result));
      return request;
    };
    if (navigator.storage) navigator.storage.persist = async () => false;
  }`);

/** Cuts short every stored value that holds these words. */
const damage = (page: Page, words: string) =>
  page.evaluate(`new Promise((resolve) => {
    const change = connections.at(-1).transaction('entries', 'readwrite');
    change.oncomplete = () => resolve();
    change.objectStore('entries').openCursor().onsuccess = ({ target: { result: at } }) => {
      if (at?.value.includes(${JSON.stringify(words)})) at.update(at.value.slice(0, -9));
      at?.continue();
    };
  })`);

test("the browser's storage is closed and damaged, and the app says what is true", async ({
  account,
  openDevice,
}) => {
  await account.create('item', { title: 'Confirmed' });
  const page = await openDevice({ ...PHONE, prepare: noteConnections });
  await page.evaluate('connections.forEach((connection) => connection.close())');
  await capture(page, 'After the close');
  await account.until(() => account.all('item').length === 2);
  await synced(page);

  await page.route('**/sync/push', (route) => route.abort());
  await setOffline(page, true);
  await capture(page, 'Precious');
  await expect(page.getByText('This browser may erase unsent changes')).toBeVisible();
  await goTo(page, 'Settings');
  await expect(page.getByRole('list', { name: 'Waiting changes' })).toHaveText('Item: Precious');
  await expect(page.getByText(/^Today, /)).toBeVisible();

  await damage(page, 'Precious');
  await damage(page, 'Confirmed');
  let letPull = () => {};
  const pulling = new Promise<void>((resolve) => (letPull = resolve));
  await page.route('**/sync/pull*', (route) => pulling.then(() => route.continue()));
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  await page.context().setOffline(false);
  await page.goto(`${origin}/next`);
  await expect(page.getByText('Loading your lists…')).toBeVisible();
  letPull();
  await goTo(page, 'Inbox');
  await expect(row(page, 'Confirmed')).toBeVisible();

  await expect(page.getByRole('alert')).toContainText('damaged');
  await button(page, 'Details').click();
  await button(page, 'Show what is left').click();
  await expect(page.getByText('"title":"Precious"')).toBeVisible();
  await button(page, 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await synced(page);
});
