import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { successorId } from '../records/derivedIds';
import { allLive } from '../records/reader';
import type { FieldsInput } from '../records/types';
import { addDaysTo, daysBetween } from '../time/dates';
import { instantAt, wallClock } from '../time/zone';
import { changeItem, finishItem, reopenItem, skipMissed } from './edits';
import { FREQUENCIES, writeRepeat, type Repeat } from './repeatRule';
import { hasMissedDates, moveInstance } from './series';

function start(fields: Partial<FieldsInput<'item'>>, account = new MemoryAccount()) {
  const { id } = account.add('item', { kind: 'action', title: 'Water plants', ...fields });
  const finish = (finished = id) => {
    account.save(finishItem(account, finished));
    return account.get('item', successorId(finished));
  };
  const open = () => allLive(account.records, 'item').filter(({ status }) => status === 'open');
  return { account, id, finish, open };
}

test('a weekly action due Monday is followed by a copy due the next Monday', () => {
  const kept = { notes: 'Ferns too', priority: 2, repeatRule: 'FREQ=WEEKLY', sortOrder: 7 };
  const { account, id, finish } = start({ ...kept, dueDate: '2027-01-11' });
  expect(finish()).toMatchObject({ ...kept, status: 'open', dueDate: '2027-01-18' });
  expect(account.get('item', id)).toMatchObject({ status: 'done', completedAt: account.now });
});

test('two devices make the same successor, and neither overwrites the other', () => {
  const { account, id } = start({ repeatRule: 'FREQ=WEEKLY', dueDate: '2027-01-11' });
  const onA = finishItem(account, id)[0];
  account.now = '2027-01-13T08:00:00.000Z';
  expect(finishItem(account, id)[0]).toEqual(onA);
  expect(onA).toMatchObject({ chosen: [], fields: { dueDate: '2027-01-18' } });
});

test.each(['undo', 'reopen'])('finish, %s, finish leaves one successor', (way) => {
  const { account, id, open } = start({ repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' });
  for (let round = 0; round < 3; round++) {
    const undo = account.saveUndoably(finishItem(account, id));
    expect(open()).toMatchObject([{ dueDate: '2027-01-07' }]);
    if (way === 'undo') undo();
    else account.save(reopenItem(account, id));
    expect(open()).toMatchObject([{ id, completedAt: null }]);
  }
});

test('monthly from 31 January gives 28 February, 31 March, 30 April', () => {
  const { finish } = start({ repeatRule: 'FREQ=MONTHLY', dueDate: '2027-01-31' });
  const february = finish();
  const march = finish(february.id);
  const dates = [february, march, finish(march.id)].map(({ dueDate }) => dueDate);
  expect(dates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('a 09:00 reminder in Auckland stays at 09:00 when the clocks go forward', () => {
  const { finish } = start(
    { repeatRule: 'FREQ=DAILY', dueDate: '2027-09-25', reminderAt: '2027-09-24T21:00:00.000Z' },
    new MemoryAccount('2027-09-24T22:00:00.000Z', 'Pacific/Auckland'),
  );
  expect(finish()).toMatchObject({ dueDate: '2027-09-26', reminderAt: '2027-09-25T20:00:00.000Z' });
});

test("with no due date, the series counts from today in the account's zone", () => {
  const { finish } = start(
    { repeatRule: 'FREQ=WEEKLY', startDate: '2026-12-01', reminderAt: '2027-01-02T17:00:00.000Z' },
    new MemoryAccount('2027-01-07T04:00:00.000Z', 'America/Los_Angeles'),
  );
  expect(finish()).toMatchObject({
    dueDate: '2027-01-13',
    startDate: '2027-01-13',
    reminderAt: '2027-01-13T17:00:00.000Z',
  });
});

test('setting the due date by hand moves the anchor, and other edits do not', () => {
  const { account, finish } = start({ repeatRule: 'FREQ=MONTHLY', dueDate: '2027-01-31' });
  const february = finish();
  account.save(changeItem(account, february.id, { priority: 1, dueDate: '2027-02-28' }));
  const march = finish(february.id);
  expect(march.dueDate).toBe('2027-03-31');
  account.save(changeItem(account, march.id, { dueDate: '2027-03-15' }));
  expect(finish(march.id).dueDate).toBe('2027-04-15');
});

test('a changed rule counts from the due date, not from the old anchor', () => {
  const { account, finish } = start({ repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' });
  const { id } = finish();
  account.save(changeItem(account, id, { repeatRule: 'FREQ=WEEKLY' }));
  expect(finish(id).dueDate).toBe('2027-01-14');
});

test('a late finish gives the missed date, and skipping catches up to today', () => {
  const { account, finish } = start({
    repeatRule: 'FREQ=WEEKLY',
    startDate: '2026-12-07',
    dueDate: '2026-12-09',
  });
  const { id, dueDate } = finish();
  expect(dueDate).toBe('2026-12-16');
  account.save(skipMissed(account, id));
  expect(account.get('item', id)).toMatchObject({ startDate: '2027-01-04', dueDate: '2027-01-06' });
  expect(skipMissed(account, id)).toEqual([]);
});

test('reopening keeps a successor that was edited, and finishing again does not overwrite it', () => {
  const { account, id, finish, open } = start({ repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' });
  account.save(changeItem(account, finish().id, { notes: 'Buy soil' }));
  account.save(reopenItem(account, id));
  expect(open()).toHaveLength(2);
  expect(finish().notes).toBe('Buy soil');
});

test('reopening removes an untouched successor although the finished action was edited', () => {
  const { account, id, finish, open } = start({ repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' });
  finish();
  account.save(changeItem(account, id, { notes: 'Not done after all' }));
  account.save(reopenItem(account, id));
  expect(open()).toMatchObject([{ id }]);
});

describe('any series', () => {
  const repeats = fc.record({
    frequency: fc.constantFrom(...FREQUENCIES),
    interval: fc.oneof(fc.integer({ min: 1, max: 3 }), fc.integer({ min: 1, max: 999 })),
    weekdays: fc.constant([]),
    fromCompletion: fc.constant(false),
  });
  const days = fc.oneof(fc.integer({ min: 1, max: 31 }), fc.integer({ min: 28, max: 31 }));
  const dates = fc.tuple(fc.nat(47), days).map(([month, day]) => dayOfMonth(2026, month, day));
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  function dayOfMonth(year: number, month: number, day: number) {
    const last = new Date(Date.UTC(year, month + 1, 0)).getUTCDate();
    return new Date(Date.UTC(year, month, Math.min(day, last))).toISOString().slice(0, 10);
  }

  /** The series' nth date, worked out without the code under test. */
  function nth({ frequency, interval }: Repeat, first: string, n: number) {
    const [year, month, day] = first.split('-').map(Number) as [number, number, number];
    if (frequency === 'MONTHLY') return dayOfMonth(year, month - 1 + n * interval, day);
    const days = n * interval * (frequency === 'WEEKLY' ? 7 : 1);
    return new Date(Date.UTC(year, month - 1, day + days)).toISOString().slice(0, 10);
  }

  test('keeps its dates, start and reminder time in every zone, whenever it is finished', () => {
    fc.assert(
      fc.property(repeats, dates, dates, zones, fc.nat(40), (repeat, due, today, zone, lead) => {
        const fields = {
          repeatRule: writeRepeat(repeat),
          dueDate: due,
          startDate: addDaysTo(due, -lead),
          reminderAt: instantAt(addDaysTo(due, -1), '09:30', zone),
        };
        const series = start(fields, new MemoryAccount(`${today}T23:30:00.000Z`, zone));
        let { id } = series;
        for (let n = 1; n <= 6; n++) {
          const next = series.finish(id);
          const dueDate = nth(repeat, due, n);
          expect(next.dueDate).toBe(dueDate);
          expect(daysBetween(next.startDate!, dueDate)).toBe(lead);
          const reminder = wallClock(next.reminderAt!, zone);
          expect(reminder).toEqual({ date: addDaysTo(dueDate, -1), time: '09:30' });
          id = next.id;
        }
      }),
      { numRuns: 200 },
    );
  });

  test('skips to its first date that is not past', () => {
    fc.assert(
      fc.property(repeats, dates, dates, zones, (repeat, due, today, zone) => {
        const { account, id } = start(
          { repeatRule: writeRepeat(repeat), dueDate: due },
          new MemoryAccount(instantAt(today, '20:00', zone), zone),
        );
        account.save(skipMissed(account, id));
        let n = 0;
        while (nth(repeat, due, n) < today) n++;
        expect(account.get('item', id).dueDate).toBe(nth(repeat, due, n));
      }),
      { numRuns: 200 },
    );
  });
});

test('3 days after completion counts from the day of finishing, early or late', () => {
  const repeatRule = 'FREQ=DAILY;INTERVAL=3;X-FROM=COMPLETION';
  for (const dueDate of ['2026-12-20', '2027-01-06', '2027-01-08', null]) {
    const { account, id, finish } = start({ repeatRule, dueDate });
    expect(hasMissedDates(account.get('item', id), '2027-01-06')).toBe(false);
    expect(finish()).toMatchObject({ repeatRule, dueDate: '2027-01-09' });
  }
});

test('yearly from 29 February comes back to it', () => {
  const { finish, id } = start({ repeatRule: 'FREQ=MONTHLY;INTERVAL=12', dueDate: '2028-02-29' });
  let last = { id };
  const dates = [1, 2, 3, 4].map(() => (last = finish(last.id)).dueDate);
  expect(dates).toEqual(['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']);
});

test('a rule from a later release is not ended by a tick', () => {
  const { account, id } = start({ dueDate: '2027-01-01' });
  account.put('item', { ...account.get('item', id), repeatRule: 'FREQ=MONTHLY;BYSETPOS=-1' });
  expect(() => finishItem(account, id)).toThrow('a rule from a newer version');
  expect(skipMissed(account, id)).toEqual([]);
});

describe('moving one instance', () => {
  function moving(fields: Partial<FieldsInput<'item'>>) {
    const series = start(fields);
    const move = (dates: Parameters<typeof moveInstance>[1], id = series.id) => {
      series.account.save(moveInstance(series.account.get('item', id), dates, 'UTC'));
      return series.account.get('item', id);
    };
    return { ...series, move };
  }

  test('takes its reminder along, and is not blocked by its other date', () => {
    const dates = { startDate: '2027-01-10', dueDate: '2027-01-11' };
    const { move } = moving({ ...dates, reminderAt: '2027-01-11T09:00:00.000Z' });
    expect(move({ dueDate: '2027-01-07' })).toMatchObject({
      startDate: '2027-01-07',
      reminderAt: '2027-01-07T09:00:00.000Z',
      seriesDates: null,
    });
    expect(move({ startDate: '2027-01-09' })).toMatchObject({ dueDate: '2027-01-09' });
  });

  test('leaves the next one as it would have been, however often and whichever way', () => {
    const rules = ['FREQ=WEEKLY', 'FREQ=MONTHLY', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU'];
    const date = fc.nat(60).map((days) => addDaysTo('2027-01-06', days));
    const move = fc.oneof(fc.record({ dueDate: date }), fc.record({ startDate: fc.option(date) }));
    fc.assert(
      fc.property(
        fc.constantFrom(...rules),
        fc.option(date),
        fc.array(move),
        (rule, from, moves) => {
          const fields = {
            repeatRule: rule,
            startDate: from && from < '2027-01-31' ? from : null,
            dueDate: '2027-01-31',
            reminderAt: '2027-01-30T17:00:00.000Z',
          };
          const { startDate, dueDate, reminderAt, repeatAnchor } = start(fields).finish();
          const moved = moving(fields);
          for (const dates of moves) moved.move(dates);
          const next = { startDate, dueDate, reminderAt, repeatAnchor, seriesDates: null };
          expect(moved.finish()).toMatchObject(next);
        },
      ),
    );
  });

  test("postponed to tomorrow and done then, a daily action is tomorrow's too", () => {
    const { account, move, finish } = moving({ repeatRule: 'FREQ=DAILY', dueDate: '2027-01-06' });
    move({ dueDate: '2027-01-07' });
    account.now = '2027-01-07T12:00:00.000Z';
    expect(finish().dueDate).toBe('2027-01-08');
  });

  test('a date set in the detail afterwards is for the whole series', () => {
    const { account, id, move, finish } = moving({
      repeatRule: 'FREQ=WEEKLY',
      dueDate: '2027-01-11',
    });
    move({ dueDate: '2027-01-13' });
    account.save(changeItem(account, id, { startDate: '2027-01-12' }));
    const next = finish();
    expect(next).toMatchObject({ startDate: '2027-01-17', dueDate: '2027-01-18' });
    move({ dueDate: '2027-01-19' }, next.id);
    account.save(changeItem(account, next.id, { dueDate: '2027-01-21' }));
    expect(finish(next.id).dueDate).toBe('2027-01-28');
  });
});
