import { updateRecord } from '@gtd/core/records/edits';
import type { Page } from '@playwright/test';
import type { NodeDevice } from '../support/nodeDevice';
import {
  PHONE,
  TWO_SECONDS,
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  test,
} from './support/fixtures';

const NOON = '2026-03-12T12:00:00Z';
const at = (time: string) => ({ prepare: (page: Page) => page.clock.install({ time }) });
const greenDay = (page: Page) => page.getByRole('switch', { name: 'Green Day', exact: true });
const finish = (page: Page, name: string) =>
  page.getByRole('checkbox', { name, exact: true }).click();

async function addFinished(account: NodeDevice, completedAt: string, count = 3) {
  for (let done = 1; done <= count; done++) {
    await account.create('item', {
      kind: 'action',
      title: `Call ${done}`,
      status: 'done',
      completedAt,
    });
  }
  await account.inStep();
}

test('Acceptance checks 7 and 8: green by actions, then turned off by hand', async ({
  account,
  openDevice,
}) => {
  await addFinished(account, '2026-03-11T09:00:00Z');
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    await account.create('item', { kind: 'action', title, dueDate: '2026-03-12' });
  }
  const [phone, desktop] = await Promise.all([
    openDevice({ ...PHONE, ...at(NOON) }),
    openDevice(at(NOON)),
  ]);
  await goTo(phone, 'Today');
  await goTo(desktop, 'Green Days');
  await expect(field(desktop, 'Current streak: 1')).toBeVisible();

  await finish(phone, 'One');
  await finish(phone, 'Two');
  await expect(phone.getByText('2 of 3 actions')).toBeVisible();
  await expect(greenDay(phone)).not.toBeChecked();
  await finish(phone, 'Three');
  await expect(button(desktop, '2026-03-12, green')).toBeVisible(TWO_SECONDS);
  for (const name of ['Current streak: 2', 'Best streak: 2', 'This month: 2']) {
    await expect(field(desktop, name)).toBeVisible();
  }
  await expect(greenDay(phone)).toBeChecked();

  await greenDay(phone).click();
  await expect(button(desktop, '2026-03-12, not green')).toBeVisible(TWO_SECONDS);
  await finish(phone, 'Four');
  await expect(desktop.getByText('Turned off by hand, with 4 of 3 actions.')).toBeVisible(
    TWO_SECONDS,
  );
  await expect(greenDay(phone)).not.toBeChecked();
  await expect(phone.getByText('Turned off by hand')).toBeVisible();
  expect(account.all('dayRecord')).toMatchObject([
    { date: '2026-03-12', green: false, source: 'manual' },
  ]);
  await expectAccessible(desktop);

  await button(desktop, 'Back to automatic').click();
  await expect(greenDay(phone)).toBeChecked(TWO_SECONDS);
});

test("a past day's summary shows its actions, and saves a note without changing the colour", async ({
  account,
  openDevice,
}) => {
  await addFinished(account, '2026-02-27T09:00:00Z', 2);
  const page = await openDevice({ ...PHONE, ...at(NOON) });
  await goTo(page, 'Green Days');
  await button(page, 'Previous month').click();
  await expect(page).toHaveURL(/month=2026-02/);
  await page.reload();
  await button(page, '2026-02-27, not green').click();

  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('Not green, with 2 of 3 actions.');
  await expect(sheet).toContainText('Call 2');
  await field(sheet, 'Note').fill('Flat tyre');
  await expectAccessible(page);
  await button(sheet, 'Close').click();
  await account.until(() => account.all('dayRecord')[0]?.note === 'Flat tyre');

  await button(page, '2026-02-27, not green').click();
  await expect(field(sheet, 'Note')).toHaveValue('Flat tyre');
  await greenDay(page).click();
  await button(sheet, 'Close').click();
  await expect(button(page, '2026-02-27, green')).toBeVisible();
  await expect(button(page, 'February 2026: 1 green day')).toBeVisible();

  const touch = await page.context().newCDPSession(page);
  const { x, y } = (await button(page, '2026-02-09, not green').boundingBox())!;
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (const moved of [20, 50, 90, 140]) {
    await touch.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + moved, y }],
    });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(page.getByRole('heading', { name: 'January 2026' })).toBeVisible();
  await expect(sheet).toBeHidden();

  await expect(page).toHaveURL(/month=2026-01/);
  await goTo(page, 'Today');
  await goTo(page, 'Green Days');
  await expect(page.getByRole('heading', { name: 'March 2026' })).toBeVisible();
});

test("the week starts on the locale's day, and the keys move through the months", async ({
  openDevice,
}) => {
  const page = await openDevice({ locale: 'de-DE', ...at(NOON) });
  await goTo(page, 'Green Days');
  const day = (date: string) => button(page, `${date}, not green`);
  const [sunday, monday] = [
    await day('2026-03-08').boundingBox(),
    await day('2026-03-09').boundingBox(),
  ];
  expect(monday!.y).toBeGreaterThan(sunday!.y);

  await day('2026-03-12').focus();
  for (const [key, date] of [
    ['ArrowUp', '2026-03-05'],
    ['ArrowUp', '2026-02-26'],
    ['ArrowLeft', '2026-02-25'],
    ['PageDown', '2026-03-25'],
    ['ArrowDown', '2026-04-01'],
  ] as const) {
    await page.keyboard.press(key);
    await expect(day(date)).toBeFocused();
  }

  const summary = page.getByRole('region', { name: 'Day summary' });
  await page.keyboard.press('Enter');
  await expect(summary).toContainText('1. April');
  await button(page, 'Back to today').click();
  await expect(summary).toContainText('12. März');
});

test('the threshold is checked inline, and a new one leaves the past alone', async ({
  account,
  openDevice,
}) => {
  await addFinished(account, '2026-03-11T09:00:00Z');
  await addFinished(account, '2026-03-12T09:00:00Z');
  const page = await openDevice(at(NOON));
  await goTo(page, 'Settings');
  for (const typed of ['0', '1441', 'many']) {
    await field(page, 'Threshold').fill(typed);
    await page.keyboard.press('Enter');
    await expect(
      page.getByText('The threshold must be a whole number from 1 to 1440.'),
    ).toBeVisible();
  }
  await field(page, 'Threshold').fill(' 5');
  await goTo(page, 'Green Days');
  await expect(button(page, '2026-03-12, not green')).toBeVisible();
  await expect(button(page, '2026-03-11, green')).toBeVisible();

  await goTo(page, 'Settings');
  await button(page, 'Minutes').click();
  await field(page, 'Time zone').fill('auckland');
  await page.keyboard.press('Enter');
  await expect(
    page.getByText('Switching now ends today early. Your streak would end with it.'),
  ).toBeVisible();
  await button(page, 'Keep UTC').click();
  await field(page, 'Time zone').fill('auckland');
  await goTo(page, 'Green Days');
  await expect(page.getByText(/^Time zone not changed/)).toBeVisible();
  await expect(field(page, 'Current streak: 1')).toBeVisible();

  await goTo(page, 'Settings');
  await field(page, 'Time zone').fill('kathmandu ');
  await page.keyboard.press('Enter');
  await account.until(() => account.all('user')[0]?.timezone !== 'UTC');
  expect(account.all('user')).toMatchObject([
    {
      greenRule: 'minutes',
      greenThreshold: 60,
      timezone: expect.stringMatching(/^Asia\/Kath?mandu$/),
    },
  ]);
});

test('a phone in another zone offers to switch, and the streak holds on both devices', async ({
  account,
  openDevice,
}) => {
  await account.save(
    updateRecord('user', account.session.user.id, { timezone: 'Europe/Berlin', greenThreshold: 1 }),
  );
  for (let day = 10; day < 20; day++) await addFinished(account, `2026-03-${day}T04:00:00Z`, 1);
  const landed = at('2026-03-19T05:00:00Z');
  const devices = await Promise.all([
    openDevice({ ...PHONE, timezoneId: 'America/Los_Angeles', ...landed }),
    openDevice({ timezoneId: 'Europe/Berlin', ...landed }),
  ]);
  const [phone, desktop] = devices;
  for (const page of devices) {
    await goTo(page, 'Green Days');
    await expect(field(page, 'Current streak: 10')).toBeVisible();
  }
  await expect(button(desktop, 'Switch time zone')).toBeHidden();

  await button(phone, 'Switch time zone').click();
  await expect(button(desktop, 'Keep Los Angeles')).toBeVisible(TWO_SECONDS);
  for (const page of devices) await expect(field(page, 'Current streak: 10')).toBeVisible();
  await button(desktop, 'Keep Los Angeles').click();
  await expect(button(desktop, 'Switch time zone')).toBeHidden();
});

test('after midnight, a note stays on its day, and the switch on Today marks the new date', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(at('2026-03-12T23:55:00Z'));
  await goTo(page, 'Green Days');
  await field(page, 'Note').pressSequentially('A long ');
  await page.clock.fastForward('06:00');
  await expect(button(page, '2026-03-13, not green')).toHaveAttribute('aria-current', 'date');
  await page.keyboard.type('evening');
  await goTo(page, 'Today');
  await greenDay(page).click();
  await expect(button(page, '2026-03-13, green')).toBeVisible();
  await expect(button(page, '2026-03-12, not green')).toBeVisible();
  await account.until(() => account.all('dayRecord').length > 1);
  expect(account.all('dayRecord').sort((a, b) => a.date.localeCompare(b.date))).toMatchObject([
    { date: '2026-03-12', note: 'A long evening', green: false },
    { date: '2026-03-13', green: true },
  ]);
  await expectAccessible(page);
});

test('rest days bridge a streak, and what was forgotten is recorded on every device', async ({
  account,
  openDevice,
}) => {
  for (const day of ['05', '06', '09']) await addFinished(account, `2026-03-${day}T09:00:00Z`);
  await addFinished(account, '2026-03-11T09:00:00Z', 2);
  const projectId = await account.create('project', { name: 'Garden' });
  const late = {
    title: 'Dig the bed',
    status: 'done',
    completedAt: '2026-03-12T08:00:00Z',
  } as const;
  await account.create('item', { kind: 'action', projectId, ...late });
  const [phone, desktop] = await Promise.all([
    openDevice({ ...PHONE, ...at(NOON) }),
    openDevice(at(NOON)),
  ]);
  const sheet = phone.getByRole('dialog');
  await goTo(desktop, 'Green Days');

  await goTo(phone, 'Settings');
  await button(phone, 'Saturday').click();
  await expect(button(desktop, '2026-03-14, rest day')).toBeVisible(TWO_SECONDS);
  await goTo(phone, 'Done');
  await phone.getByText('Dig the bed').click();
  await field(phone, 'Finished on').fill('2026-03-11');
  await expect(button(desktop, '2026-03-11, green')).toBeVisible(TWO_SECONDS);
  await button(sheet, 'Close').click();

  await goTo(phone, 'Green Days');
  await button(phone, '2026-03-07, not green').click();
  await button(sheet, 'Mark a holiday').click();
  await field(sheet, 'Last day').fill('2026-03-08');
  await button(sheet, 'Mark rest days').click();
  for (const date of ['2026-03-10', '2026-03-20']) {
    await button(desktop, `${date}, not green`).click();
    await desktop.getByRole('switch', { name: 'Rest day' }).click();
    await expect(button(desktop, `${date}, rest day`)).toBeVisible();
  }
  await expect(field(desktop, 'Current streak: 4')).toBeVisible(TWO_SECONDS);

  await button(sheet, 'Close').click();
  await button(phone, '2026-03-10, rest day').click();
  await button(sheet, 'Add time').click();
  await field(sheet, 'Find an action').pressSequentially('bed');
  await field(sheet, 'End').fill('2026-03-10T09:45');
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('Choose an action below.');
  await expectAccessible(phone);
  await button(sheet, 'Dig the bed').click();
  await button(sheet, 'Save').click();
  await expect(sheet).toContainText('45 minutes of work');
  await expect(field(desktop, 'Garden: 1 action · 45 min, the week before: nothing')).toBeVisible(
    TWO_SECONDS,
  );
  await expect(field(desktop, 'Mon: 3 actions, green; 0 the week before')).toBeVisible();
  await expect(field(desktop, 'Actions: 6, the week before: 6')).toBeVisible();

  await goTo(desktop, 'Weekly review');
  await desktop.getByText('Look at the coming two weeks').click();
  await button(desktop, 'Finish review').click();
  await expect(desktop.getByText(/^Last review: Today/)).toBeVisible();
  await expect(desktop.getByRole('region', { name: 'The week' })).toContainText('Garden');
});
