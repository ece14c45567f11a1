import { MINUTE_MS } from '@gtd/core/time/units';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { synced, test } from './support/fixtures';
import { unfold } from './support/folds';

const inMs = (ms: number) => new Date(Date.now() + ms).toISOString();
const strip = (page: Page) => page.getByRole('alert').filter({ hasText: 'Reminder' });

/** Collects the title of each system notification that the page raises, across reloads. */
async function recordNotifications(page: Page, titles: string[]) {
  await page.exposeFunction('notified', (title: string) => titles.push(title));
  await page.addInitScript(() => {
    window.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        window.notified(title);
        return (window.lastNotification = new Real(title, options));
      },
    });
  });
}

test('Acceptance check 10: reminder without permission', async ({ account, openDevice }) => {
  await account.create('item', { kind: 'action', title: 'Call plumber' });
  const notifications: string[] = [];
  const page = await openDevice({
    ...PHONE,
    async prepare(page) {
      // Granting none denies all.
      await page.context().grantPermissions([]);
      await recordNotifications(page, notifications);
      await page.clock.install();
    },
  });
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');

  await goTo(page, 'Next');
  await page.getByRole('button', { name: 'Call plumber' }).click();
  await unfold(page, 'Reminder');
  await field(page, 'Reminder').fill(inMs(1.5 * MINUTE_MS).slice(0, 16));
  await expect(page.getByText('It will show only in the app')).toBeVisible();
  await button(page, 'Close').click();
  await synced(page);
  await expect(strip(page)).toBeHidden();

  await page.clock.fastForward(1.5 * MINUTE_MS);
  await expect(strip(page)).toContainText('Call plumber');
  await goTo(page, 'Settings');
  await expect(page.getByText(/Notifications are off.*To enable them/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Dismiss').click();
  await expect(strip(page)).toBeHidden();
  expect(notifications).toEqual([]);
});

test('one alert though timed and pushed, and none once finished', async ({
  account,
  openDevice,
}) => {
  const notifications: string[] = [];
  const frames: string[] = [];
  const page = await openDevice({
    permissions: ['notifications'],
    async prepare(page) {
      page.on('websocket', (socket) =>
        socket.on('framereceived', ({ payload }) => frames.push(String(payload))),
      );
      await recordNotifications(page, notifications);
    },
  });
  await goTo(page, 'Next');

  const reminder = { kind: 'action', reminderAt: inMs(4000) } as const;
  const finished = await account.create('item', { ...reminder, title: 'Post letter' });
  await account.inStep();
  await account.editItem(finished, { status: 'done', completedAt: inMs(0) });
  await account.create('item', { ...reminder, title: 'Call plumber' });

  await expect(strip(page)).toContainText('Call plumber');
  await expect.poll(() => frames.join(), { timeout: 20_000 }).toContain('"type":"reminder"');
  await page.evaluate(() => window.lastNotification.dispatchEvent(new Event('click')));
  await expect(field(page, 'Title')).toHaveValue('Call plumber');
  await expect(strip(page)).toBeHidden();

  await page.reload();
  await synced(page);
  await expect(strip(page)).toBeHidden();
  expect(notifications).toEqual(['Call plumber']);
});

test('where a page may not notify, as on Android, the service worker does', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice({
    permissions: ['notifications'],
    serviceWorkers: 'allow',
    prepare: (page) =>
      page.addInitScript(() => {
        window.Notification = new Proxy(Notification, {
          construct() {
            throw new TypeError('Illegal constructor.');
          },
        });
      }),
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  const [worker] = page.context().serviceWorkers();
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(({ title }) => title).sort(),
    );

  const reminder = { kind: 'action', reminderAt: inMs(1000) } as const;
  const finished = await account.create('item', { ...reminder, title: 'Post letter' });
  await account.create('item', { ...reminder, title: 'Call plumber' });
  await expect.poll(shown).toEqual(['Call plumber', 'Post letter']);
  await account.editItem(finished, { status: 'done', completedAt: inMs(0) });
  await expect.poll(shown).toEqual(['Call plumber']);

  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  });
  await expect(field(page, 'Title')).toHaveValue('Call plumber');
  await expect.poll(shown).toEqual([]);
});
