import { deleteRecord } from '@gtd/core/records/edits';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { setOffline, synced, test, TWO_SECONDS } from './support/fixtures';

const WORDS = 'Changed on another device';
const mark = (page: Pick<Page, 'getByRole'>) => button(page, WORDS);
const sheet = (page: Page) => page.getByRole('dialog', { name: WORDS });
const side = (page: Page, name: string) => sheet(page).getByRole('group', { name, exact: true });

async function type(page: Page, title: string, label: string, text: string) {
  await page.getByRole('button', { name: title }).click();
  await field(page, label).fill(text);
  await button(page, 'Close').click();
  await expect(page.getByText('Offline – 1 change pending')).toBeVisible();
}

for (const newer of ['A', 'B'] as const) {
  test(`Acceptance check 6: conflict, with ${newer} the newer`, async ({ account, openDevice }) => {
    const id = await account.create('item', { kind: 'action', title: 'Call plumber' });
    const [A, B] = await Promise.all([openDevice(), openDevice(PHONE)]);
    const devices = { A, B };
    const older = newer === 'A' ? 'B' : 'A';
    for (const name of [older, newer] as const) {
      await goTo(devices[name], 'Next');
      await setOffline(devices[name], true);
      await type(devices[name], 'Call plumber', 'Title', `Title from ${name}`);
    }
    for (const page of [A, B]) {
      await setOffline(page, false);
      await synced(page);
    }

    for (const page of [A, B]) {
      await expect(page.getByText(`Title from ${newer}`)).toBeVisible(TWO_SECONDS);
      await expect(mark(page)).toBeVisible(TWO_SECONDS);
      await expect(button(page, '1 notice')).toBeVisible();
    }

    // Two taps bring the other title back, with no network.
    await setOffline(B, true);
    await mark(B).click();
    await expect(side(B, 'Kept: Title')).toContainText(`Title from ${newer}`);
    await expect(side(B, 'Replaced: Title')).toContainText(`Title from ${older}`);
    if (newer === 'A') await expectAccessible(B);
    await button(B, 'Use the other').click();
    await expect(B.getByText(WORDS)).toHaveCount(0);
    await expect(B.getByText(`Title from ${older}`, { exact: true })).toBeVisible();

    await setOffline(B, false);
    await expect(A.getByText(`Title from ${older}`)).toBeVisible();
    await expect(mark(A)).toBeHidden();
    await expect.poll(() => account.all('conflict')).toEqual([]);
    expect(account.item(id)?.title).toBe(`Title from ${older}`);
  });
}

test('notes are both kept from the open detail, and a harmless clash only passes by', async ({
  account,
  openDevice,
}) => {
  const id = await account.create('item', { kind: 'action', title: 'Shop', notes: 'Milk' });
  const page = await openDevice();
  await goTo(page, 'Next');
  async function clash(notes: string, elsewhere: { notes: string } | { priority: number }) {
    await setOffline(page, true);
    await type(page, 'Shop', 'Notes', notes);
    await account.editItem(id, elsewhere);
    await account.inStep();
    await setOffline(page, false);
    await synced(page);
  }

  await clash('Milk\nTea', { priority: 2 });
  await expect(page.getByText(WORDS)).toBeVisible();
  await expect(mark(page)).toBeHidden();

  await clash('Milk\nTea\nJam', { notes: 'Milk\nTea\nEggs' });
  await page.getByRole('button', { name: 'Shop' }).click();
  await mark(page.getByRole('complementary')).click();
  await button(page, 'Keep both').click();
  await expect(field(page, 'Notes')).toHaveValue('Milk\nTea\nEggs\nJam');
  await expect.poll(() => account.all('conflict')).toEqual([]);

  await button(page, 'Undo').click();
  await expect.poll(() => account.all('conflict')).toHaveLength(1);
  await mark(page.getByRole('complementary')).click();
  await button(page, 'Keep this').click();
  await expect.poll(() => account.all('conflict')).toEqual([]);
  expect(account.item(id)).toMatchObject({ notes: 'Milk\nTea\nEggs', priority: 2 });
});

test('an edit that lost to a deletion is restored from the top bar', async ({
  account,
  openDevice,
}) => {
  const id = await account.create('item', { kind: 'action', title: 'Book flights' });
  const page = await openDevice();
  await goTo(page, 'Next');
  await setOffline(page, true);
  await type(page, 'Book flights', 'Notes', 'Window seat');
  await account.save(deleteRecord('item', id));
  await account.inStep();
  await setOffline(page, false);

  await expect(page.getByText('Book flights')).toBeHidden();
  await button(page, '1 notice').click();
  await expect(side(page, 'Kept: Action')).toContainText('Deleted');
  await expect(side(page, 'Replaced: Notes')).toContainText('Window seat');
  await button(page, 'Use the other').click();
  await expect.poll(() => account.item(id)?.notes).toBe('Window seat');
  await expect(page.getByText('Book flights', { exact: true })).toBeVisible();
});
