import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { FIELD_SCHEMAS } from '../records/schemas';
import { describeRule, every, parseRepeat, readInterval, writeRepeat } from './repeatRule';
import type { Repeat } from './repeatRule';
import { nextSchedule } from './series';

const repeats = fc
  .tuple(
    fc.integer({ min: 1, max: 5 }),
    fc.constantFrom('day', 'week', 'week', 'month', 'year'),
    fc.record({ weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]), fromCompletion: fc.boolean() }),
  )
  .map((parts) => every(...parts));

const stored = (rule: string) => FIELD_SCHEMAS.item.shape.repeatRule.safeParse(rule).data;

test('any rule is stored and read back unchanged', () => {
  fc.assert(
    fc.property(repeats, (repeat) => {
      expect(parseRepeat(stored(writeRepeat(repeat))!)).toEqual(repeat);
    }),
  );
});

test.each([
  ['FREQ=WEEKLY;INTERVAL=1', 'Every week'],
  [' rrule:byday=fr,mo;wkst=mo;interval=2;freq=weekly; ', 'Every 2 weeks on Mon, Fri'],
  ['FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR', 'Every weekday'],
  ['FREQ=WEEKLY;BYDAY=SU;X-FROM=COMPLETION', 'Every Sunday, from completion'],
  ['FREQ=DAILY;INTERVAL=3;X-FROM=COMPLETION', '3 days after completion'],
  ['FREQ=MONTHLY;INTERVAL=12', 'Every year'],
  ['FREQ=YEARLY;INTERVAL=2', 'Every 2 years'],
  ['FREQ=MONTHLY;INTERVAL=18', 'Every 18 months'],
])('%j is accepted, and said as %j', (rule, words) => {
  expect(describeRule(stored(rule)!)).toBe(words);
});

test.each([
  'FREQ=HOURLY',
  'FREQ=WEEKLY;INTERVAL=2;COUNT=3',
  'FREQ=WEEKLY;INTERVAL=0',
  'FREQ=MONTHLY;BYDAY=MO',
  'FREQ=WEEKLY;BYDAY=1MO',
  'FREQ=WEEKLY;WKST=SU',
  'FREQ=YEARLY;INTERVAL=84',
])('%j is refused, and said plainly if a later release stored it', (rule) => {
  expect(stored(rule)).toBeUndefined();
  expect(describeRule(rule)).toBe('Repeats by a rule from a newer version');
});

test('a typed interval is a whole number from 1 to 999, with spaces or wide digits forgiven', () => {
  expect([' 2 ', '007', '１２', '999'].map((text) => readInterval(text))).toEqual([2, 7, 12, 999]);
  for (const text of ['', '0', '1000', '1.5', '-1', '1e2', 'two']) {
    expect(() => readInterval(text)).toThrow('The interval must be a whole number from 1 to 999.');
  }
  expect(() => readInterval('84', 'year')).toThrow('from 1 to 83');
});

describe('against a count made day by day', () => {
  const dayAt = (days: number) => new Date(Date.UTC(2026, 0, 1 + days));
  const dateAt = (days: number) => dayAt(days).toISOString().slice(0, 10);

  /** Walks on from a day, counting days, Mondays and firsts of the month, and yields the rule's. */
  function* walk({ frequency, interval, weekdays }: Repeat, first: number) {
    const weekday = (day: number) => (dayAt(day).getUTCDay() + 6) % 7;
    const passed = { DAILY: 0, WEEKLY: 0, MONTHLY: 0 };
    for (let day = first + 1; ; day++) {
      const [date, wanted] = [dayAt(day).getUTCDate(), dayAt(first).getUTCDate()];
      passed.DAILY++;
      if (weekday(day) === 0) passed.WEEKLY++;
      if (date === 1) passed.MONTHLY++;
      const fits = {
        DAILY: true,
        WEEKLY: (weekdays.length > 0 ? weekdays : [weekday(first)]).includes(weekday(day)),
        MONTHLY: date === wanted || (date < wanted && dayAt(day + 1).getUTCDate() === 1),
      };
      if (passed[frequency] % interval === 0 && fits[frequency]) yield day;
    }
  }

  test('each instance is due on the next date, whenever the last was finished', () => {
    const lateness = fc.array(fc.integer({ min: -9, max: 40 }), { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(repeats, fc.nat(1500), lateness, (repeat, first, delays) => {
        const fixed = walk(repeat, first);
        let due = first;
        let item: Parameters<typeof nextSchedule>[0] = {
          ...{ startDate: null, reminderAt: null, repeatAnchor: null, seriesDates: null },
          repeatRule: writeRepeat(repeat),
          dueDate: dateAt(first),
        };
        for (const late of delays) {
          const finished = due + late;
          const from = repeat.weekdays.length > 0 ? Math.max(due, finished) : finished;
          due = (repeat.fromCompletion ? walk(repeat, from) : fixed).next().value!;
          item = { ...item, ...nextSchedule(item, dateAt(finished), 'UTC') };
          expect(item.dueDate).toBe(dateAt(due));
        }
      }),
      { numRuns: 300 },
    );
  });
});
