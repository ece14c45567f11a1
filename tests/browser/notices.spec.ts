import { projectIdFor } from '@gtd/core/records/derivedIds';
import { deleteRecord, deriveRecord } from '@gtd/core/records/edits';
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

test('notes merge by line, and a line that both changed is kept twice from the open detail', async ({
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

  await clash('Milk\nTea\nJam', { notes: 'Oat milk\nTea' });
  await expect.poll(() => account.item(id)?.notes).toBe('Oat milk\nTea\nJam');
  await expect(mark(page)).toBeHidden();

  await clash('Oat milk\nTea\nFig jam', { notes: 'Oat milk\nTea\nPlum jam' });
  await page.getByRole('button', { name: 'Shop' }).click();
  await mark(page.getByRole('complementary')).click();
  await expect(side(page, 'Replaced: Notes')).toContainText(/Fig jam.*This device, \d/s);
  await button(page, 'Keep both').click();
  await expect(field(page, 'Notes')).toHaveValue('Oat milk\nTea\nPlum jam\nFig jam');
  await expect.poll(() => account.all('conflict')).toEqual([]);

  await button(page, 'Undo').click();
  await expect.poll(() => account.all('conflict')).toHaveLength(1);
  await mark(page.getByRole('complementary')).click();
  await button(page, 'Keep this').click();
  await expect.poll(() => account.all('conflict')).toEqual([]);
  expect(account.item(id)).toMatchObject({ notes: 'Oat milk\nTea\nPlum jam', priority: 2 });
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

test('an item that is made a project elsewhere takes a note along, and a second outcome is named', async ({
  account,
  openDevice,
}) => {
  const id = await account.create('item', { title: 'New roof' });
  const page = await openDevice(PHONE);
  await setOffline(page, true);
  await page.getByRole('button', { name: 'New roof' }).click();
  await field(page, 'Notes').fill('Ask Sam');
  await button(page, 'Someday').click();
  await expect(page.getByText('Inbox zero')).toBeVisible();
  const project = deriveRecord('project', projectIdFor(id), { name: 'New roof' }, []);
  await account.save(project, deleteRecord('item', id));
  await account.inStep();
  await setOffline(page, false);

  await expect.poll(() => account.all('project')).toMatchObject([{ notes: 'Ask Sam' }]);
  await button(page, '1 notice').click();
  await expect(side(page, 'Kept: Became')).toContainText('A project');
  await expect(side(page, 'Replaced: Became')).toContainText('An item in Someday');
  await button(page, 'Use the other').click();
  await expect.poll(() => account.item(id)).toMatchObject({ kind: 'someday', notes: 'Ask Sam' });
  await expect.poll(() => account.all('project')).toEqual([]);
});
