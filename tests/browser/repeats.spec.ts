import { addDaysTo } from '@gtd/core/time/dates';
import type { NodeDevice } from '../support/nodeDevice';
import { checkbox, expectOrder, rowOf, seedAction } from './support/actionRows';
import { captureField, expectItem } from './support/inbox';
import {
  button,
  expect,
  expectAccessible,
  field,
  goTo,
  PHONE,
  setOffline,
  synced,
  test,
} from './support/fixtures';
import { unfold } from './support/folds';

const states = (account: NodeDevice) =>
  account
    .all('item')
    .map(({ status, dueDate }) => `${dueDate} ${status}`)
    .sort();

const MONDAY = '2047-01-07';
const NEXT_MONDAY = '2047-01-14';

test('Acceptance check 9: repeat', async ({ account, openDevice }) => {
  await seedAction(account, 'Water plants');
  const page = await openDevice(PHONE);
  await goTo(page, 'Next');
  await rowOf(page, 'Water plants').tap();
  await unfold(page, 'Due date', 'Repeat');
  await field(page, 'Due date').fill(MONDAY);
  await button(page, 'Weekly').tap();
  await button(page, 'Done').tap();

  const finishedOnce = [`${MONDAY} done`, `${NEXT_MONDAY} open`];
  await expect(rowOf(page, 'Water plants')).toContainText('Jan 14, 2047');
  await expect.poll(() => states(account)).toEqual(finishedOnce);

  await button(page, 'Undo').tap();
  await expect.poll(() => states(account)).toEqual([`${MONDAY} open`]);
  await checkbox(page, 'Water plants').tap();
  await expect.poll(() => states(account)).toEqual(finishedOnce);

  await goTo(page, 'Done');
  await checkbox(page, 'Water plants').tap();
  await expect.poll(() => states(account)).toEqual([`${MONDAY} open`]);
  expect(account.all('conflict')).toEqual([]);
});

test('two offline devices finish one action, and make one successor', async ({
  account,
  openDevice,
}) => {
  await seedAction(account, 'Water plants', { repeatRule: 'FREQ=WEEKLY', dueDate: MONDAY });
  const pages = await Promise.all([openDevice(), openDevice(PHONE)]);
  for (const page of pages) {
    await goTo(page, 'Next');
    await setOffline(page, true);
    await checkbox(page, 'Water plants').click();
  }
  for (const page of pages) {
    await setOffline(page, false);
    await synced(page);
    await expectOrder(page, ['Water plants']);
  }
  await expect.poll(() => states(account)).toEqual([`${MONDAY} done`, `${NEXT_MONDAY} open`]);
  expect(account.all('conflict')).toEqual([]);
});

test('one tap skips the missed dates of a series', async ({ account, openDevice }) => {
  const today = new Date().toISOString().slice(0, 10);
  const dueDate = addDaysTo(today, -25);
  await seedAction(account, 'Back up', { repeatRule: 'FREQ=WEEKLY', dueDate });
  const page = await openDevice(PHONE);
  await goTo(page, 'Today');
  await checkbox(page, 'Back up').tap();
  await expect(button(page, 'Skip missed dates')).toBeVisible();
  await button(page, 'Skip missed').tap();
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expect
    .poll(() => states(account))
    .toEqual([`${dueDate} done`, `${addDaysTo(today, 3)} open`]);
});

test('"every weekday" and "3 days after I last did it" are two taps, or typed in words', async ({
  account,
  openDevice,
}) => {
  const weekdays = { repeatRule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR' };
  const afterThreeDays = { repeatRule: 'FREQ=DAILY;INTERVAL=3;X-FROM=COMPLETION' };
  await seedAction(account, 'Water plants', { dueDate: MONDAY });
  const page = await openDevice(PHONE);
  for (const line of ['Stand up every weekday', 'Mist ferns 3 days after I last did it']) {
    await captureField(page).fill(line);
    await button(page, 'Add as action').tap();
  }
  await expectItem(account, 'Stand up', weekdays);
  await expectItem(account, 'Mist ferns', afterThreeDays);

  await goTo(page, 'Next');
  await expect(rowOf(page, 'Stand up')).toContainText('Every weekday');
  await rowOf(page, 'Water plants').tap();
  await unfold(page, 'Repeat');
  await button(page, 'Weekdays').tap();
  await expectItem(account, 'Water plants', weekdays);
  await button(page, 'Tuesday').tap();
  await expectItem(account, 'Water plants', { repeatRule: 'FREQ=WEEKLY;BYDAY=MO,WE,TH,FR' });
  await expectAccessible(page);
  await button(page, 'Yearly').tap();
  await expectItem(account, 'Water plants', { repeatRule: 'FREQ=MONTHLY;INTERVAL=12' });
  await button(page, 'Never').tap();

  await button(page, 'After I last did it').tap();
  await button(page, '3 days').tap();
  await expectItem(account, 'Water plants', afterThreeDays);
  await button(page, 'Done').tap();
  await expect(rowOf(page, 'Water plants')).toContainText('3 days after completion');
  await goTo(page, 'Done');
  await expect(rowOf(page, 'Water plants')).toContainText('Due Jan 7, 2047');
});
