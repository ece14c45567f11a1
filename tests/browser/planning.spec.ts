import { updateRecord } from '@gtd/core/records/edits';
import { addDaysTo } from '@gtd/core/time/dates';
import type { Locator, Page } from '@playwright/test';
import { checkbox, expectOrder, rowOf, seedAction, seedActions } from './support/actionRows';
import { button, expect, expectAccessible, field, goTo, PHONE, test } from './support/fixtures';
import { unfold } from './support/folds';
import { slide } from './support/slide';

const day = (days: number) => addDaysTo(new Date().toISOString().slice(0, 10), days);

const menu = (page: Page) => page.getByRole('dialog');
const sections = (page: Page) => page.getByRole('main').getByRole('heading', { level: 2 });

async function longPress(target: Locator) {
  const box = (await target.boundingBox())!;
  const input = await target.page().context().newCDPSession(target.page());
  const touchPoints = [{ x: box.x + box.width / 2, y: box.y + box.height / 2 }];
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await menu(target.page()).waitFor();
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('one gesture plans an action, which is never red, and someone to chase comes up', async ({
  account,
  openDevice,
}) => {
  const id = await seedAction(account, 'Write report');
  const chase = { kind: 'waiting', waitingOn: 'Max', dueDate: day(1) } as const;
  await seedAction(account, 'Quote for roof', chase);
  const page = await openDevice({
    ...PHONE,
    prepare: (page) => page.clock.install({ time: `${day(0)}T23:40:00Z` }),
  });

  await goTo(page, 'Next');
  await slide(rowOf(page, 'Write report'), 'touch', { right: 110, down: 6 });
  await expect.poll(() => account.item(id)).toMatchObject({ startDate: day(0), dueDate: null });

  await goTo(page, 'Today');
  await field(page, 'New action').pressSequentially('Water plants\n');
  await expectOrder(page, ['Write report', 'Water plants']);
  await expect(rowOf(page, 'Write report')).toBeInViewport({ ratio: 1 });
  await page.getByRole('button', { name: 'Next 7 days 1' }).tap();
  await expectOrder(page, ['Write report', 'Water plants', 'Quote for roof']);
  await expectAccessible(page);

  await page.clock.fastForward('30:00');
  await expect(sections(page)).toHaveText(['Planned', 'Follow up', 'Next 7 days']);
  await expect(rowOf(page, 'Quote for roof')).toHaveText(/Max.*Waiting 1 day/);
  await expect(page.getByText('Overdue')).toHaveCount(0);

  await longPress(rowOf(page, 'Water plants'));
  await button(menu(page), 'Not today').tap();
  await slide(rowOf(page, 'Write report'), 'touch', { right: 110 });
  await expectOrder(page, ['Quote for roof']);
  await expect.poll(() => account.item(id)).toMatchObject({ startDate: null, dueDate: null });
});

test('a swipe and a tap postpone one action, and two taps move eight', async ({
  account,
  openDevice,
}) => {
  const late = Array.from({ length: 8 }, (_, at) => `Late ${at}`);
  const ids = await seedActions(account, late, { startDate: day(-9), dueDate: day(-2) });
  const call = await seedAction(account, 'Call Ann', {
    dueDate: day(0),
    reminderAt: `${day(0)}T23:59:00.000Z`,
  });
  const dueDates = () => ids.map((id) => account.item(id)?.dueDate);
  const page = await openDevice(PHONE);
  await goTo(page, 'Today');

  await button(page, 'Move all').tap();
  await button(menu(page), 'Next week').tap();
  await expectOrder(page, ['Call Ann']);
  await expect.poll(dueDates).toEqual(Array(8).fill(day(7)));
  await expect(page.getByText(/“Late 0” and 7 more/)).toBeVisible();
  await button(page, 'Undo').tap();
  await expect.poll(dueDates).toEqual(Array(8).fill(day(-2)));
  await page.getByRole('button', { name: 'Redo' }).tap();
  await expect(page.getByText('Redone: moving “Late 0” and 7 more', { exact: true })).toBeVisible();
  await expectOrder(page, ['Call Ann']);

  await slide(rowOf(page, 'Call Ann'), 'touch', { right: -120, down: 5, flick: true });
  await button(page, 'Tomorrow').tap();
  await expect(page.getByText('Due Tomorrow: “Call Ann”')).toBeVisible();
  await expect(page.getByText('Nothing due today')).toBeVisible();
  await expect
    .poll(() => account.item(call))
    .toMatchObject({ dueDate: day(1), reminderAt: `${day(1)}T23:59:00.000Z` });
});

test('two keys postpone, the keys of Process work on a row, and each is one step of Undo', async ({
  account,
  openDevice,
}) => {
  const phone = await account.create('context', { name: 'Phone' });
  const [a, b] = await seedActions(account, ['Alpha', 'Bravo'], { dueDate: day(0) });
  const c = await seedAction(account, 'Charlie');
  const expectItem = (id: string | undefined, fields: Record<string, unknown>) =>
    expect.poll(() => account.item(id!)).toMatchObject(fields);
  const page = await openDevice();
  const { keyboard } = page;
  await goTo(page, 'Today');

  await rowOf(page, 'Alpha').focus();
  await keyboard.type('m2');
  await expectItem(a, { dueDate: day(1) });
  await expectOrder(page, ['Bravo']);
  await keyboard.press('u');
  await expectOrder(page, ['Alpha', 'Bravo']);

  // The first T takes the row off Today, and the keys that follow must still reach it.
  await rowOf(page, 'Alpha').focus();
  await keyboard.type('ttiic', { delay: 150 });
  await expectItem(a, { dueDate: day(7), priority: 2, contextId: phone });
  await expectOrder(page, ['Bravo']);
  await keyboard.type('uuu');
  await expectItem(a, { dueDate: day(0), priority: 0, contextId: null });
  await expectItem(b, { version: 1 });

  await goTo(page, 'Next');
  await rowOf(page, 'Charlie').focus();
  await keyboard.press('d');
  await expect(rowOf(page, 'Charlie')).toHaveText(/Planned/);
  await keyboard.press('l');
  await expect(page.getByText('Taken off Today: “Charlie”')).toBeVisible();
  await keyboard.press('Enter');
  await unfold(page, 'Start date');
  await keyboard.type('01252047');
  await button(page, 'Do today').click();
  await expectItem(c, { startDate: day(0), dueDate: null });
  await button(page, 'Close').click();

  await rowOf(page, 'Charlie').click({ button: 'right' });
  await expectAccessible(page);
  await field(menu(page), 'Another date').pressSequentially('01012020\n');
  await expect(menu(page).getByText('Choose today or a later day.')).toBeVisible();
  await field(menu(page), 'Another date').fill(day(30));
  await expect(menu(page)).toBeHidden();
  await expectItem(c, { startDate: day(30), dueDate: null });

  await slide(rowOf(page, 'Bravo'), 'mouse', { right: -120, down: 5 });
  await button(page, 'Pick a date').click();
  await account.save(updateRecord('item', b!, { status: 'cancelled' }));
  await expect(menu(page).getByText(/on another device/)).toBeVisible();
  await keyboard.press('Escape');
  await expect(checkbox(page, 'Bravo')).toBeHidden();
  await expect(page.getByRole('complementary')).toBeHidden();
});
