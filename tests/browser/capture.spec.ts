import {
  button,
  expect,
  expectAccessible,
  goTo,
  PHONE,
  row,
  rows,
  test,
  TWO_SECONDS,
} from './support/fixtures';
import { captureField, expectItem, seedInbox, setDiskFull, sheet } from './support/inbox';
import { slide } from './support/slide';

test('Acceptance checks 1 and 2: an empty account, then a capture', async ({
  openDevice,
  account,
}) => {
  const [desktop, phone] = await Promise.all([openDevice(), openDevice(PHONE)]);
  await expect(desktop.getByText('Inbox zero')).toBeVisible();
  expect([account.all('item'), account.all('project'), account.all('context')].flat()).toEqual([]);
  await expectAccessible(desktop);

  await seedInbox(account, 'Older');
  await captureField(desktop).fill('Call plumber');
  await desktop.keyboard.press('Enter');
  await expect(rows(phone)).toHaveText(['Call plumber', 'Older'], TWO_SECONDS);
  await expect(rows(desktop)).toHaveText(['Call plumber', 'Older']);
  await expect(captureField(desktop)).toHaveValue('');
  await expect(captureField(desktop)).toBeFocused();
  await expectItem(account, 'Call plumber', { kind: 'inbox' });
});

test('the field loses no key, refuses a blank, overflows, waits for an IME and keeps a draft', async ({
  openDevice,
  account,
}) => {
  const page = await openDevice();
  const capture = captureField(page);

  await page.keyboard.type('none\ntwo\nthree\nfour\n');
  await expect(rows(page)).toHaveText(['four', 'three', 'two', 'one']);

  await page.keyboard.type('  \n');
  await expect(page.getByRole('alert')).toHaveText("The title can't be empty.");
  await expect(capture).toHaveValue('  ');

  await capture.fill(`${'😀'.repeat(500)}and the rest`);
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Add').click();
  await expectItem(account, '😀'.repeat(500), { notes: 'and the rest' });

  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await browser.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await browser.send('Input.insertText', { text: '日本' });
  await expect(capture).toHaveValue('日本');

  await goTo(page, 'Next');
  await goTo(page, 'Inbox');
  await page.reload();
  await expect(capture).toHaveValue('日本');
  await expect(rows(page)).toHaveCount(5);
});

test('a pasted list becomes its items, or one item with notes', async ({ openDevice, account }) => {
  const page = await openDevice({ permissions: ['clipboard-read', 'clipboard-write'] });
  await page.evaluate(
    `navigator.clipboard.writeText('Trip\\r\\n\\r\\n- [ ] Passport\\r\\n2. Tickets\\r\\n')`,
  );
  await captureField(page).press('ControlOrMeta+v');
  await expectAccessible(page);
  await button(page, 'Add 3 items').click();
  await expect(rows(page)).toHaveText(['Trip', 'Passport', 'Tickets']);

  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(0);
  await button(page, 'Add as one item').click();
  await expect(rows(page)).toHaveCount(1);
  await expectItem(account, 'Trip', { notes: '- [ ] Passport\n2. Tickets' });
});

test('a capture that cannot be stored gives its text back and says why', async ({
  openDevice,
  account,
}) => {
  const page = await openDevice();
  await setDiskFull(page, true);
  await captureField(page).fill('Call plumber');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await expect(captureField(page)).toHaveValue('Call plumber');
  await expect(rows(page)).toHaveCount(0);

  await setDiskFull(page, false);
  await page.keyboard.press('Enter');
  await expectItem(account, 'Call plumber', { kind: 'inbox' });
  await expect(captureField(page)).toHaveValue('');
});

test('one tap captures from another screen', async ({ openDevice, account }) => {
  const page = await openDevice(PHONE);
  await goTo(page, 'Next');
  await button(page, 'Quick capture').tap();
  await page.keyboard.type('Buy stamps\nHalf a tho');
  await expect(sheet(page).getByText('Buy stamps')).toBeVisible();
  await expectItem(account, 'Buy stamps', { kind: 'inbox' });
  await expectAccessible(page);

  // The Esc that cancels a composition does not close the sheet.
  const browser = await page.context().newCDPSession(page);
  await browser.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    code: 'Escape',
    windowsVirtualKeyCode: 229,
  });
  await page.keyboard.up('Escape');
  await button(page, 'Close').tap();
  await goTo(page, 'Inbox');
  await expect(captureField(page)).toHaveValue('Half a tho');
});

for (const by of ['touch', 'mouse'] as const) {
  test(`a swipe by ${by} shows Process and Delete`, async ({ openDevice, account }) => {
    const fillers = Array.from({ length: 30 }, (_, at) => `Thought ${at}.`);
    await seedInbox(account, 'Call plumber', 'Old flyer', ...fillers);
    const page = await openDevice(by === 'touch' ? PHONE : {});
    const press = (name: string) => button(page, name)[by === 'touch' ? 'tap' : 'click']();

    await slide(row(page, 'Call plumber'), by, { right: -150, flick: true });
    await expect(button(page, 'Process')).toBeVisible();
    await slide(row(page, 'Call plumber'), by, { right: 150, flick: true });
    await expect(button(page, 'Process')).toBeHidden();
    await expect(sheet(page)).toBeHidden();

    await slide(row(page, 'Call plumber'), by, { right: -150, flick: true });
    await slide(row(page, 'Old flyer'), by, { right: -150, flick: true });
    await press('Delete');
    await expect(row(page, 'Old flyer')).toBeHidden();
    await press('Undo');

    await slide(row(page, 'Old flyer'), by, { right: -150, flick: true });
    await press('Process');
    await expect(sheet(page).getByText('2 of 32')).toBeVisible();
    await press('Close');

    if (by === 'mouse') return;
    await slide(row(page, 'Thought 4.'), by, { right: -5, down: -300, flick: true });
    await expect(row(page, 'Call plumber')).not.toBeInViewport();
    await expect(button(page, 'Process')).toBeHidden();
  });
}
