import { readFile } from 'node:fs/promises';
import { byOrder } from '@gtd/core/actions/ordering';
import type { Page } from '@playwright/test';
import { NodeDevice } from '../support/nodeDevice';
import { startStandIn } from '../support/standIn';
import { button, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { setOffline, signIn, submitSignIn, synced, test, TWO_SECONDS } from './support/fixtures';
import { storedText } from './support/storage';

async function addContext(page: Page, name: string) {
  await field(page, 'New context').fill(name);
  await field(page, 'New context').press('Enter');
}

async function exported(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Export data (JSON)').click();
  expect((await download).suggestedFilename()).toMatch(/^gtd-export-\d{4}-\d\d-\d\d\.json$/);
  return JSON.parse(await readFile(await (await download).path(), 'utf8'));
}

test('Sync status names what is waiting, and when it last synced', async ({ openDevice }) => {
  const page = await openDevice();
  await goTo(page, 'Settings');
  await synced(page);
  await setOffline(page, true);
  await addContext(page, 'Garden');
  const waiting = page.getByRole('list', { name: 'Waiting changes' });
  await expect(waiting.getByRole('listitem')).toHaveText([/^Context: @?Garden$/]);
  await expect(page.getByText('Last synced').locator('..')).toContainText(/\d:\d\d/);

  await setOffline(page, false);
  await expect(waiting).toBeHidden();
  await expect(page.getByText('Waiting to be sent').locator('..')).toContainText('Nothing');
});

test('Acceptance check 12: deletion', async ({ account, openDevice }) => {
  await account.create('item', { title: 'Call plumber' });
  const [phone, desktop] = await Promise.all([openDevice(PHONE), openDevice()]);
  await expect(phone.getByText('Call plumber')).toBeVisible();
  expect(await storedText(phone)).toContain(account.session.user.id);

  await goTo(desktop, 'Settings');
  await button(desktop, 'Delete account').click();
  const confirm = button(desktop.getByRole('dialog'), 'Delete account');
  const word = field(desktop, 'Type DELETE to confirm');
  await word.fill('delet');
  await expect(confirm).toBeDisabled();
  await word.fill('delete ');
  await expectAccessible(desktop);

  await desktop.context().setOffline(true);
  await confirm.click();
  await expect(desktop.getByRole('alert')).toContainText('Backend not reachable');
  await desktop.context().setOffline(false);
  await confirm.click();

  for (const page of [phone, desktop]) {
    await expect(field(page, 'Password')).toBeVisible(TWO_SECONDS);
    await expect.poll(() => storedText(page)).not.toContain(account.session.user.id);
  }
  await submitSignIn(phone, account.email);
  await expect(phone.getByRole('alert')).toContainText(/deleted/);
});

test('contexts and the default reminder are managed, and reach other devices', async ({
  account,
  backend,
  openDevice,
}) => {
  const page = await openDevice();
  await goTo(page, 'Settings');
  await expect(page.getByText(backend.url)).toBeVisible();
  await expect(page.getByText('Custom', { exact: true })).toBeVisible();
  const contexts = () => account.all('context').sort(byOrder);

  for (const name of ['Phone', 'Home', 'Errands', ' PHONE ']) await addContext(page, name);
  await expect(page.getByRole('alert')).toContainText('already exists');
  await expect(field(page, 'New context')).toHaveValue(' PHONE ');
  await button(page, 'Move Errands up').click();
  await button(page, '15 minutes before').click();
  await expectAccessible(page);

  await button(page, 'Phone').click();
  await field(page, 'Name').fill('home');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('already exists');
  await field(page, 'Name').fill('Calls');
  await button(page, 'Purple').click();
  await button(page.getByRole('dialog'), 'Done').click();
  await expect
    .poll(contexts)
    .toMatchObject([{ name: 'Calls', color: '#AF52DE' }, { name: 'Errands' }, { name: 'Home' }]);
  expect(account.all('user')).toMatchObject([{ defaultReminderMin: 15 }]);

  await button(page, 'Home').click();
  await button(page, 'Delete').click();
  await expect.poll(contexts).toHaveLength(2);
  await button(page, 'Undo').click();
  await expect.poll(contexts).toHaveLength(3);
});

test('offline, the export is the same, and signing out keeps what is pending', async ({
  account,
  openDevice,
}) => {
  const done = { kind: 'action', status: 'done', completedAt: '2026-03-01T10:00:00.000Z' } as const;
  for (const title of ['One', 'Two', 'Three']) await account.create('item', { ...done, title });
  await account.create('project', { name: 'Kitchen', notes: 'Tiles 😀\r\n\u0000"' });
  await account.inStep();
  const page = await openDevice();
  await goTo(page, 'Settings');

  const { exportedAt, devices, ...fromBackend } = await exported(page);
  expect(fromBackend).toMatchObject({
    projects: [{ notes: 'Tiles 😀\r\n\u0000"' }],
    dayRecords: [{ date: '2026-03-01', green: true }],
  });
  await setOffline(page, true);
  await addContext(page, 'Phone');
  expect(await exported(page)).toEqual({
    ...fromBackend,
    exportedAt: expect.any(String),
    devices: [{ ...devices[0], lastSeenAt: expect.any(String) }],
    contexts: [expect.objectContaining({ name: 'Phone' })],
  });
  await expect(page.getByText("Exported from this device's copy")).toBeVisible();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 change pending');
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(field(page, 'Password')).toBeVisible();
  await page.context().setOffline(false);
  expect(account.all('context')).toEqual([]);
  await submitSignIn(page, account.email);
  await expect.poll(() => account.all('context')).toMatchObject([{ name: 'Phone' }]);
});

test('Settings shows refused changes, to retry or discard', async ({ newDevice }) => {
  const standIn = await startStandIn({ env: { WEB_DIR: 'mobile/dist' } });
  const other = await NodeDevice.start(standIn.url);
  const page = await newDevice();
  await signIn(page, standIn.url, other.email);
  await goTo(page, 'Settings');

  const when = (body) => JSON.stringify(body).includes('Refused');
  standIn.refuse(500, { path: '/sync/push', when });
  await setOffline(page, true);
  for (const name of ['First', 'Refused once', 'Third', 'Refused for good']) {
    await addContext(page, name);
  }
  await setOffline(page, false);
  const names = () => other.all('context').map(({ name }) => name);

  await expect(page.getByRole('alert')).toContainText('2 changes failed', { timeout: 30_000 });
  await expect(button(page, 'Sync problem')).toBeVisible();
  expect(names()).toEqual(['First', 'Third']);
  const failed = (name: string) => page.getByRole('group', { name });
  await expect(failed('Refused once')).toContainText('The call was refused.');
  await expectAccessible(page);

  await button(failed('Refused for good'), 'Discard').click();
  await button(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Refused for good')).toHaveCount(0);
  standIn.reset();
  await button(failed('Refused once'), 'Retry').click();
  await synced(page);
  await expect.poll(names).toEqual(['First', 'Third', 'Refused once']);
  await Promise.all([other.close(), standIn.stop()]);
});
