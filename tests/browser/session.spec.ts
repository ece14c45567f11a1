import { randomUUID } from 'node:crypto';
import { STAND_IN, startStandIn } from '../support/standIn';
import { button, capture, expect, field, goTo, PHONE, row, signIn } from './support/fixtures';
import { submitSignIn, synced, test, TWO_SECONDS } from './support/fixtures';

test('a new user captures on the desktop and processes on the phone', async ({
  backend,
  newDevice,
}) => {
  const email = `${randomUUID()}@example.com`;
  const [desktop, phone] = [await newDevice(), await newDevice(PHONE)];
  await signIn(desktop, backend.url, email, 'Create account');
  await expect(field(desktop, 'Capture')).toBeFocused();
  await signIn(phone, backend.url, email);

  await capture(desktop, 'Call plumber');
  await expect(row(phone, 'Call plumber')).toBeVisible(TWO_SECONDS);
  await row(phone, 'Call plumber').tap();
  await button(phone, 'Save').tap();
  await expect(desktop.getByText('Inbox zero')).toBeVisible(TWO_SECONDS);
  await goTo(desktop, 'Next');
  await expect(desktop.getByRole('checkbox', { name: 'Call plumber' })).toBeVisible();
});

test('a refused refresh keeps the Outbox, for that account alone', async ({
  account,
  backend,
  newDevice,
}) => {
  const standIn = await startStandIn();
  const page = await newDevice();
  const useBackend = async (url: string) => {
    await field(page, 'Backend URL').fill(url);
    await button(page, 'Continue').click();
  };
  await page.goto(backend.url);
  await useBackend(standIn.url);
  await submitSignIn(page, STAND_IN.email, 'Sign in', STAND_IN.password);
  await synced(page);

  standIn.force(401);
  await capture(page, 'Kept for later');
  await expect(page.getByText(/Your session has ended/)).toBeVisible();
  standIn.reset();

  await button(page, 'Change backend').click();
  await useBackend(backend.url);
  await submitSignIn(page, account.email);
  await synced(page);
  await expect(page.getByText('Inbox zero')).toBeVisible();
  expect(account.all('item')).toEqual([]);

  await goTo(page, 'Settings');
  await button(page, 'Sign out').click();
  await button(page, 'Change backend').click();
  await useBackend(standIn.url);
  await submitSignIn(page, STAND_IN.email, 'Sign in', STAND_IN.password);
  await synced(page);
  await expect(row(page, 'Kept for later')).toBeVisible();
  await standIn.stop();
});
