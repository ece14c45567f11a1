import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { waitedSince } from '../lists/itemLists';
import { successorId } from '../records/derivedIds';
import { allLive } from '../records/reader';
import type { FieldsInput } from '../records/types';
import { addDaysTo } from '../time/dates';
import { finishItem, moveToKind } from './edits';
import { doToday, moveToDay, notToday, stepDueDate } from './planning';
import { arrivalOf, byArrival, planOfDay, sectionOf } from './today';

const TODAY = '2027-01-06';
const day = (days: number) => addDaysTo(TODAY, days);

function setUp(fields: Partial<FieldsInput<'item'>> = {}) {
  const account = new MemoryAccount();
  const { id } = account.add('item', { title: 'it', kind: 'action', ...fields });
  return { account, id, item: () => account.get('item', id) };
}

const someDay = fc.option(fc.integer({ min: -9, max: 12 }).map(day), { freq: 3 });
const someFields = fc
  .record({
    kind: fc.constantFrom('inbox', 'action', 'action', 'waiting', 'someday', 'reference'),
    startDate: someDay,
    dueDate: someDay,
  })
  .filter(({ startDate, dueDate }) => !startDate || !dueDate || startDate <= dueDate);

test('Today has its sections in order, and the coming days after them', () => {
  const { account } = setUp();
  const add = (title: string, fields: Partial<FieldsInput<'item'>>) =>
    account.add('item', { title, kind: 'action', ...fields });
  add('plain', { startDate: day(-9), dueDate: TODAY });
  add('urgent', { dueDate: TODAY, priority: 3 });
  add('late', { startDate: day(-9), dueDate: day(-1) });
  add('later', { dueDate: day(-2) });
  add('planned', { startDate: day(-3), dueDate: day(2) });
  add('chase', { kind: 'waiting', dueDate: day(-1) });
  add('idea', { kind: 'someday', startDate: TODAY });
  add('finished', { dueDate: TODAY, status: 'done' });
  add('soon', { startDate: day(7), dueDate: day(30) });
  add('far', { dueDate: day(8) });

  const dated = allLive(account.records, 'item').filter(arrivalOf).sort(byArrival);
  const { sections, ahead } = planOfDay(dated, TODAY);
  const titles = [...Object.values(sections), ...ahead.values()].map((items) =>
    items.map(({ title }) => title).join(' '),
  );
  expect(titles.join('|')).toBe('later late|urgent plain|planned|chase idea|||||||soon');
});

test('an item is on Today exactly when one of its dates has come', () => {
  fc.assert(
    fc.property(someFields, (fields) => {
      const hasCome = [fields.startDate, fields.dueDate].some((date) => date && date <= TODAY);
      expect(sectionOf(setUp(fields).item(), TODAY) !== null).toBe(hasCome);
    }),
  );
});

test('Do today never touches a due date, and Not today always takes the item off Today', () => {
  fc.assert(
    fc.property(someFields, (fields) => {
      const { account, id, item } = setUp(fields);
      account.save(doToday(account, id));
      expect(sectionOf(item(), TODAY)).not.toBeNull();
      expect(item().dueDate).toBe(fields.dueDate);
      account.save(notToday(account, id));
      expect(sectionOf(item(), TODAY)).toBeNull();
      expect(item().dueDate).toBe(fields.dueDate && [fields.dueDate, day(1)].sort()[1]);
    }),
  );
});

test('a moved item is off Today until its day, is back by then, and gains no due date', () => {
  fc.assert(
    fc.property(someFields, fc.nat(14).map(day), (fields, date) => {
      const { account, id, item } = setUp(fields);
      account.save(moveToDay(account, [id], date));
      expect(sectionOf(item(), TODAY) !== null).toBe(date === TODAY);
      expect(sectionOf(item(), date)).toMatch(/due|planned|followUp/);
      expect(item().dueDate === null).toBe(fields.dueDate === null);
    }),
  );
});

test('postponing a planned action keeps its deadline, and the past is refused', () => {
  const { account, id, item } = setUp({ startDate: TODAY, dueDate: day(5) });
  account.save(moveToDay(account, [id], day(1)));
  expect(item()).toMatchObject({ startDate: day(1), dueDate: day(5) });
  expect(() => moveToDay(account, [id], day(-1))).toThrow('today or a later day');
});

test('a reminder moves with its due date, and the rest of a repeat stays', () => {
  const reminderAt = `${TODAY}T15:00:00.000Z`;
  const { account, id, item } = setUp({ dueDate: TODAY, reminderAt, repeatRule: 'FREQ=WEEKLY' });
  account.save(moveToDay(account, [id], day(2)));
  expect(item().reminderAt).toBe(`${day(2)}T15:00:00.000Z`);
  account.save(doToday(account, id));
  account.save(finishItem(account, id));
  expect(account.get('item', successorId(id))).toMatchObject({
    startDate: null,
    dueDate: day(7),
    reminderAt: `${day(7)}T15:00:00.000Z`,
  });
});

test('due dates that a key only steps through leave no mark', () => {
  const reminderAt = `${day(19)}T09:00:00.000Z`;
  const { account, item } = setUp({ startDate: day(3), dueDate: day(20), reminderAt });
  const first = item();
  const steps = [1, 2, 3, 4].map(() => {
    account.save(stepDueDate(account, first));
    return [item().startDate, item().dueDate, item().reminderAt?.slice(0, 10)];
  });
  expect(steps).toEqual([
    [TODAY, TODAY, day(-1)],
    [day(1), day(1), TODAY],
    [day(3), day(7), day(6)],
    [day(3), null, day(19)],
  ]);
});

test('an item has waited since it was moved to Waiting, not since it was captured', () => {
  const { account, id, item } = setUp();
  const moved = (account.now = `${day(30)}T08:00:00.000Z`);
  account.save(moveToKind(account, id, 'waiting'));
  account.now = `${day(33)}T08:00:00.000Z`;
  account.save(moveToKind(account, id, 'waiting'));
  expect(waitedSince(item())).toBe(moved);
});
