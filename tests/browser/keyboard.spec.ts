import { button, expect, expectAccessible, field, row, rows, test } from './support/fixtures';
import { captureField, expectItem, pressKeys, seedInbox, sheet } from './support/inbox';

test('the focus moves through a long list, and stays in it when its row goes', async ({
  openDevice,
  account,
}) => {
  await seedInbox(account, ...Array.from({ length: 400 }, (_, at) => `Thought ${at}.`));
  const page = await openDevice();

  await pressKeys(page, 'ArrowDown', 'j', 'j', 'k');
  await expect(row(page, 'Thought 1.')).toBeFocused();
  await pressKeys(page, 'x', 'Delete');
  await expect(row(page, 'Thought 3.')).toBeFocused();
  await expectItem(account, 'Thought 1.', { kind: 'action', status: 'done' });
  await expect(page.getByText('Moved to Trash')).toBeVisible();
  await pressKeys(page, 'ControlOrMeta+z');
  await expect(row(page, 'Thought 2.')).toBeVisible();

  // A key held down acts once.
  for (let repeat = 0; repeat < 5; repeat++) await page.keyboard.down('Delete');
  await page.keyboard.up('Delete');
  await expect(row(page, 'Thought 4.')).toBeFocused();

  await pressKeys(page, 'Enter', '5', 'Escape');
  await expect(row(page, 'Thought 5.')).toBeFocused();
  await pressKeys(page, 'n');
  await expect(captureField(page)).toBeFocused();
  await pressKeys(page, 'Escape');
  await expect(row(page, 'Thought 5.')).toBeFocused();

  for (let at = 6; at < 50; at++) {
    await row(page, `Thought ${at}.`).waitFor();
    await pressKeys(page, 'j');
  }
  await expect(row(page, 'Thought 49.')).toBeFocused();
  await expect(row(page, 'Thought 49.')).toBeInViewport();
  expect(await rows(page).count()).toBeLessThan(100);
});

test('keys switch lists, capture anywhere, edit a detail and list themselves', async ({
  openDevice,
  account,
}) => {
  await account.create('item', { title: 'Call plumber', kind: 'action' });
  const page = await openDevice();

  await pressKeys(page, 'g', 'n');
  await expect(page).toHaveURL(/\/next$/);
  await page.keyboard.type('nBuy stamps\n');
  await pressKeys(page, 'Escape');
  await expectItem(account, 'Buy stamps', { kind: 'inbox' });

  await pressKeys(page, 'j', 'Enter');
  await expect(field(page, 'Title')).toBeVisible();
  await pressKeys(page, 'e', 'End');
  await page.keyboard.type(' again');
  await pressKeys(page, 'Escape', 'Escape');
  await expect(field(page, 'Title')).toBeHidden();
  await expect(row(page, 'Call plumber again')).toBeFocused();

  await pressKeys(page, '?');
  await expect(sheet(page).getByText('Process the Inbox')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Turn single keys off').click();
  await pressKeys(page, 'Escape', 'g', 'i', 'n');
  await expect(sheet(page)).toBeHidden();
  await expect(page).toHaveURL(/\/next$/);

  await button(page, 'Keyboard shortcuts').click();
  await button(page, 'Turn single keys on').click();
  await pressKeys(page, 'Escape', '/');
  await expect(page).toHaveURL(/\/search$/);
});
