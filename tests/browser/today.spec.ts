import { updateRecord } from '@gtd/core/records/edits';
import { addDaysTo } from '@gtd/core/time/dates';
import { instantAt } from '@gtd/core/time/zone';
import type { Page } from '@playwright/test';
import { expectOrder, rowOf, seedAction } from './support/actionRows';
import { button, expect, expectAccessible, goTo, PHONE, rows, test } from './support/fixtures';
import { unfold } from './support/folds';

const DAY = new Date().toISOString().slice(0, 10);
const NEXT_DAY = addDaysTo(DAY, 1);

test('Today lists appointments, then what is due, and turns over at midnight', async ({
  account,
  openDevice,
}) => {
  const meet = (title: string, startsAt: string, endsAt: string) =>
    account.create('appointment', { title, startsAt: `${startsAt}:00Z`, endsAt: `${endsAt}:00Z` });
  await meet('Night train', `${DAY}T22:00`, `${NEXT_DAY}T07:00`);
  await meet('Dentist', `${DAY}T09:00`, `${DAY}T10:00`);
  const projectId = await account.create('project', { name: 'Move', status: 'onhold' });
  await seedAction(account, 'Pack', { dueDate: DAY, projectId });
  await seedAction(account, 'Pay rent', { dueDate: addDaysTo(DAY, -1) });
  await seedAction(account, 'Unpack', { dueDate: NEXT_DAY });
  await seedAction(account, 'Undated');
  const page = await openDevice({
    ...PHONE,
    prepare: (page) => page.clock.install({ time: `${DAY}T23:50:00Z` }),
  });
  await goTo(page, 'Today');

  await expect(rows(page)).toHaveText([
    /Dentist/,
    /Night train/,
    /Pay rent.*Overdue/,
    /Pack.*Today/,
  ]);
  await expect(page.getByRole('switch', { name: 'Green Day' })).toBeVisible();
  await expectAccessible(page);

  await page.clock.fastForward('12:00');
  await expect(rows(page)).toHaveText([
    /Night train/,
    /Pay rent/,
    /Pack.*Overdue/,
    /Unpack.*Today/,
  ]);

  // A sleeping phone runs no timers.
  await page.clock.setSystemTime(`${addDaysTo(DAY, 2)}T08:00:05Z`);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(rows(page)).toHaveText([/Pay rent/, /Pack/, /Unpack.*Overdue/]);
});

test('"Today", picked in Los Angeles at 20:00, is the same date in Tokyo', async ({
  account,
  openDevice,
}) => {
  const timezone = 'America/Los_Angeles';
  await account.save(updateRecord('user', account.session.user.id, { timezone }));
  const id = await seedAction(account, 'Call Ann');
  const prepare = (page: Page) => page.clock.install({ time: instantAt(DAY, '20:00', timezone) });
  const [here, tokyo] = await Promise.all([
    openDevice({ timezoneId: timezone, prepare }),
    openDevice({ timezoneId: 'Asia/Tokyo', prepare }),
  ]);

  await goTo(here, 'Next');
  await rowOf(here, 'Call Ann').click();
  await unfold(here, 'Due date');
  await button(here, 'Today').click();
  await expect.poll(() => account.item(id)?.dueDate).toBe(DAY);
  for (const page of [here, tokyo]) {
    await goTo(page, 'Today');
    await expectOrder(page, ['Call Ann']);
    await expect(rowOf(page, 'Call Ann')).toHaveText(/Call Ann\W*Today/);
    await expect(page.getByText('Overdue')).toHaveCount(0);
  }
});
