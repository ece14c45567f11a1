import { randomUUID } from 'node:crypto';
import { freePort } from '../support/proxy';
import { button, expect, expectAccessible, field, goTo, PHONE } from './support/fixtures';
import { submitSignIn, synced, test } from './support/fixtures';

test('Acceptance check 11: bad custom backend', async ({ backend, newDevice }) => {
  const page = await newDevice(PHONE);
  await page.goto(backend.url);
  const address = field(page, 'Backend URL');
  await expect(address).toHaveValue(backend.url);
  await expect(page.getByRole('radio', { name: 'Official – EU' })).toBeDisabled();
  await expect(page.getByRole('radio', { name: 'Official – EU' })).toHaveCSS('opacity', '1');

  await address.fill('http://localhost:8080');
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('must start with https://');
  await expect(address).toHaveValue('http://localhost:8080');
  await expectAccessible(page);

  for (const wrong of [`https://localhost:${await freePort()}`, `${backend.url}/elsewhere`]) {
    await address.fill(wrong);
    await button(page, 'Continue').click();
    await expect(page.getByRole('alert')).toHaveText('Backend not reachable');
  }

  await address.fill(` LOCALHOST:${backend.port}/ `);
  await address.press('Enter');
  await expect(field(page, 'E-mail')).toBeVisible();
});

test('a refused sign-in says why, and keeps what was typed', async ({
  backend,
  account,
  newDevice,
}) => {
  const page = await newDevice();
  await page.goto(backend.url);
  await button(page, 'Continue').click();

  await submitSignIn(page, account.email, 'Sign in', 'not the password');
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'E-mail')).toHaveValue(account.email);
  await expect(field(page, 'Password')).toHaveValue('not the password');
  await expectAccessible(page);

  await submitSignIn(page, `${randomUUID()}@example.com`, 'Create account', 'short');
  await expect(page.getByRole('alert')).toContainText('at least 8 characters');
  await submitSignIn(page, account.email, 'Create account');
  await expect(page.getByRole('alert')).toContainText(/already/);

  await submitSignIn(page, ` ${account.email.toUpperCase()} `);
  await synced(page);
});

test('Reload and Back keep to the address', async ({ openDevice }) => {
  const page = await openDevice();
  await goTo(page, 'Next');
  await expect(page).toHaveURL(/\/next$/);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Next', selected: true })).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Inbox', selected: true })).toBeVisible();
});
