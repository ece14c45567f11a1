import type { Page } from '@playwright/test';
import { checkbox } from './support/actionRows';
import { button, expect, field, goTo, row, test } from './support/fixtures';
import { unfold } from './support/folds';

/** Makes the backend's answers those of a later release, and keeps the app on the pull route. */
async function fromLaterRelease(page: Page, itemId: string, fields: object) {
  const later = (record) => {
    if (record.id === itemId && record.version === 1) return { ...record, ...fields };
    return record.timezone ? { ...record, timezone: 'Mars/Olympus', version: 9 } : record;
  };
  const at = new Date().toISOString();
  const conflict = {
    ...{ id: crypto.randomUUID(), version: 1, createdAt: at, updatedAt: at, deleted: false },
    ...{ entity: 'goal', recordId: crypto.randomUUID(), losingFields: { name: 'Swim' } },
  };
  await page.routeWebSocket(/stream/, (socket) => socket.close());
  await page.route(/sync\/pull/, async (route) => {
    const body = await (await route.fetch()).json();
    const changes = body.changes.map((change) => ({ ...change, record: later(change.record) }));
    changes.push({ entity: 'conflict', record: conflict });
    await route.fulfill({ json: { ...body, changes } });
  });
}

test('records from a later release are reachable and editable, and the app says what it lacks', async ({
  account,
  openDevice,
}) => {
  const id = await account.create('item', { title: 'Stretch' });
  await account.inStep();
  const fields = { kind: 'habit', energy: 'low' };
  const page = await openDevice({ prepare: (page) => fromLaterRelease(page, id, fields) });

  await expect(page.getByText("doesn't know the time zone Mars/Olympus")).toBeVisible();
  await expect(row(page, 'Stretch')).toContainText('needs a newer version of the app');
  await expect(button(page, '1 notice')).toBeHidden();
  for (const place of ['Today', 'Green Days', 'Inbox']) await goTo(page, place);

  const pushed = page.waitForRequest(/sync\/push/);
  await row(page, 'Stretch').click();
  await field(page, 'Title').fill('Stretch daily');
  expect((await pushed).postDataJSON().entries).toMatchObject([
    { changed: ['title'], payload: { title: 'Stretch daily', kind: 'habit', energy: 'low' } },
  ]);
});

test('an action with an unknown repeat says why it stays open, and how to finish it', async ({
  account,
  openDevice,
}) => {
  const action = { kind: 'action', title: 'Pay rent', repeatRule: 'FREQ=MONTHLY' } as const;
  const id = await account.create('item', action);
  await account.inStep();
  const fields = { repeatRule: 'FREQ=MONTHLY;BYMONTHDAY=-1' };
  const page = await openDevice({ prepare: (page) => fromLaterRelease(page, id, fields) });
  await goTo(page, 'Next');
  await checkbox(page, 'Pay rent').click();
  await expect(page.getByText('Update the app to finish it, or change its repeat.')).toBeVisible();
  await expect(checkbox(page, 'Pay rent')).not.toBeChecked();

  await row(page, 'Pay rent').click();
  await unfold(page, 'Repeat');
  await button(page, 'Never').click();
  await button(page.getByRole('complementary'), 'Done').click();
  await account.until(() => account.item(id)?.status === 'done');
});
