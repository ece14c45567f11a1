import { readdir, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { MINUTE_MS } from '@gtd/core/time/units';
import type { Page } from '@playwright/test';
import { startBackendProcess } from '../support/backendProcess';
import { NodeDevice, PASSWORD } from '../support/nodeDevice';
import { freePort } from '../support/proxy';
import { startStandIn } from '../support/standIn';
import { button, capture, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { row, setOffline, signIn, submitSignIn, synced, test } from './support/fixtures';
import { storedText } from './support/storage';

/** The link in the one mail that an address has been sent since this was last asked. */
async function mailedLink(dataDir: string, email: string) {
  const folder = join(dataDir, 'mail');
  for (const name of await readdir(folder)) {
    const mail = await readFile(join(folder, name), 'utf8');
    if (!mail.includes(email)) continue;
    await rm(join(folder, name));
    return mail.match(/https:\S+#token=\S+/)![0];
  }
  throw new Error('No mail was sent.');
}

async function choosePassword(page: Page, password: string) {
  await field(page, 'New password').fill(password);
  await field(page, 'New password').press('Enter');
  await expect(page.getByText('Password changed')).toBeVisible();
}

test("a first magic link takes the account from whoever signed up with one's address", async ({
  account,
  backend,
  newDevice,
  openDevice,
}) => {
  await account.create('item', { title: 'Call plumber' });
  const squatter = await openDevice();
  const page = await newDevice();
  await page.goto(backend.url);
  await button(page, 'Continue').click();
  await submitSignIn(page, account.email, 'Send magic link', '');
  await expect(page.getByText(/This backend sends no mail/)).toBeVisible();
  const link = await mailedLink(backend.dataDir, account.email);

  // A phone's browser leaves the link unspent, for the app.
  const phone = await newDevice({ ...PHONE, userAgent: 'Mozilla/5.0 (Linux; Android 15) Mobile' });
  await phone.goto(link);
  await expect(button(phone, 'Open in the app')).toBeVisible();

  await page.goto(link);
  await field(page, 'Password').fill('a guess');
  await button(page, 'Keep my devices signed in').click();
  await expect(page.getByRole('alert')).toHaveText('This password is wrong.');
  await expectAccessible(page);
  await button(page, 'Continue without it').click();
  await choosePassword(page, 'my own password');
  await expect(row(page, 'Call plumber')).toBeVisible();

  await expect(squatter.getByText(/signed out from another one/)).toBeVisible();
  expect(await storedText(squatter)).not.toContain('Call plumber');
  await submitSignIn(squatter, account.email);
  await expect(squatter.getByRole('alert')).toContainText('Choose Create account');

  await button(phone, 'Continue').click();
  await expect(phone.getByRole('alert')).toContainText('already used');
  await field(phone, 'E-mail').fill(account.email);
  await button(phone, 'Send a new link').click();
  await expect(button(phone, 'Use link')).toBeVisible();
  await squatter.goto(await mailedLink(backend.dataDir, account.email));
  await synced(squatter);
});

test('"sends no mail" is no longer said once the backend has a relay', async ({ newDevice }) => {
  const backend = await startBackendProcess();
  const page = await newDevice();
  await page.goto(backend.url);
  await button(page, 'Continue').click();
  await submitSignIn(page, 'no-account@example.com', 'Send magic link', '');
  await expect(page.getByText(/This backend sends no mail/)).toBeVisible();

  // The address has no account, so the relay is never called.
  Object.assign(backend.env, { SMTP_URL: `smtp://127.0.0.1:${await freePort()}` });
  await backend.restart('SIGKILL');
  await button(page, 'Send magic link').click();
  await expect(page.getByText(/a link is on its way/)).toBeVisible();
  await backend.stop();
});

test('an app served from elsewhere takes its link by paste, and sends what waited', async ({
  backend,
  newDevice,
}) => {
  const standIn = await startStandIn();
  standIn.services.settings.PUBLIC_URL = standIn.url;
  const other = await NodeDevice.start(standIn.url);
  const page = await newDevice(PHONE);
  await page.goto(backend.url);
  await field(page, 'Backend URL').fill(standIn.url);
  await button(page, 'Continue').click();
  await submitSignIn(page, other.email);
  await synced(page);
  standIn.force(401);
  await capture(page, 'Kept for later');
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  standIn.reset();

  await button(page, 'Forgot password?').click();
  await expect(field(page, 'Paste the link')).toBeVisible();
  const link = await mailedLink(standIn.services.settings.DATA_DIR, other.email);
  await field(page, 'Paste the link').fill(` <${link}>`);
  await button(page, 'Use link').click();
  await button(page, 'Continue without it').click();
  await choosePassword(page, 'a new password');
  await synced(page);
  await expect(row(page, 'Kept for later')).toBeVisible();
  await other.close();
  await standIn.stop();
});

test('Settings changes the password, cuts off a device, and asks before deleting', async ({
  newDevice,
}) => {
  const standIn = await startStandIn({ env: { WEB_DIR: 'mobile/dist' } });
  const lost = await NodeDevice.start(standIn.url);
  await lost.client.registerDevice({ id: lost.deviceId, platform: 'android', pushToken: null });
  const page = await newDevice();
  await signIn(page, standIn.url, lost.email);
  await goTo(page, 'Settings');
  await expect(page.getByText(/^Last seen: Today/)).toBeVisible();
  await button(page, 'Sign out other devices').click();
  await button(page, 'Sign them out').click();
  await expect(page.getByText('Android')).toBeHidden();
  await expect.poll(() => lost.events).toContainEqual({ type: 'signedOut', reason: 'cutOff' });

  await button(page, 'Change password').click();
  await field(page, 'Current password').fill(PASSWORD);
  await choosePassword(page, 'a new password');

  standIn.delay(6000, { path: '/export' });
  const download = page.waitForEvent('download');
  await button(page, 'Export data (JSON)').click();
  await download;
  await expect(page.getByText("Exported from this device's copy")).toBeVisible();

  standIn.clock.advance(6 * MINUTE_MS);
  await button(page, 'Delete account').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await page.keyboard.press('Enter');
  await field(page, 'Password').fill('a new password');
  await page.keyboard.press('Enter');
  await expect(page.getByText(/This account was deleted/)).toBeVisible();
  await submitSignIn(page, lost.email, 'Create account');
  await expect(page.getByRole('alert')).toContainText('free again within an hour');
  await lost.close();
  await standIn.stop();
});

test('an import comes in once; signing out offline erases it, and ends the session later', async ({
  account,
  openDevice,
}) => {
  const sample = await readFile('tests/formats/samples/1.0.0/export.json');
  const page = await openDevice();
  await goTo(page, 'Settings');
  async function choose(buffer: Buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Import data (JSON)').click();
    await (await chooser).setFiles({ name: 'export.json', mimeType: 'application/json', buffer });
  }
  await choose(sample.subarray(0, 2000));
  await expect(page.getByRole('alert')).toContainText('cut short');
  await choose(sample);
  await expectAccessible(page);
  await button(page, 'Import').click();
  await expect(page.getByText('Imported and synced.')).toBeVisible();
  await expect.poll(() => account.all('project')).toMatchObject([{ name: 'Move house' }]);
  await button(page.getByRole('dialog'), 'Done').click();
  await choose(sample);
  await expect(page.getByText('All of this is here already.')).toBeVisible();
  await button(page.getByRole('dialog'), 'Done').click();

  await expect.poll(() => storedText(page)).toContain('Move house');
  await setOffline(page, true);
  await button(page, 'Sign out').click();
  await expect(field(page, 'Password')).toBeVisible();
  expect(await storedText(page)).not.toMatch(/Move house|refreshToken|@example/);
  const [context, address] = [page.context(), page.url()];
  await page.close();
  await context.setOffline(false);
  expect(await account.client.listSessions()).toHaveLength(2);
  await (await context.newPage()).goto(address);
  await expect.poll(() => account.client.listSessions()).toHaveLength(1);
});

test('a new account is offered the copy of one that the backend has lost', async ({
  newDevice,
}) => {
  const standIn = await startStandIn({ env: { WEB_DIR: 'mobile/dist' } });
  const page = await newDevice(PHONE);
  await signIn(page, standIn.url, 'lost@example.com', 'Create account');
  await capture(page, 'The only copy');
  await expect.poll(() => storedText(page)).toContain('The only copy');
  await standIn.services.db.deleteFrom('accounts').execute();
  standIn.cutStreams();
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  await submitSignIn(page, 'lost@example.com', 'Create account');
  await button(page, 'Bring them in').click();
  await button(page, 'Import').click();
  await expect(page.getByText('Imported and synced.')).toBeVisible();
  await page.reload();
  await expect(row(page, 'The only copy')).toBeVisible();
  await synced(page);
  await expect(button(page, 'Bring them in')).toBeHidden();
  await standIn.stop();
});
