import { describe, expect, it, vi } from 'vitest';
import { GreenAccount } from '../../tests/support/greenAccount';
import { finishItem } from '../actions/edits';
import { dayRecordId, successorId } from '../records/derivedIds';
import { deleteRecord, updateRecord } from '../records/edits';
import { addDaysTo } from '../time/dates';
import {
  changeGreenSettings,
  parseThreshold,
  setDayAutomatic,
  setDayByHand,
  setDayNote,
} from './edits';
import { setFinishedOn } from './finishedOn';
import { runSteps } from '../steps';
import { dayRecordsForExport } from './exportDays';
import { RuleHistory } from './history';
import { compareWeeks } from './week';

const BERLIN = 'Europe/Berlin';
const LOS_ANGELES = 'America/Los_Angeles';

function streakOf(days: number, first: string, time: string) {
  const account = new GreenAccount({ timezone: BERLIN, greenThreshold: 1 });
  for (let day = 0; day < days; day++) account.finish(`${addDaysTo(first, day)}T${time}Z`);
  return account;
}

describe('a day', () => {
  it('Acceptance check 7: the third action turns it green, and reopening takes that back', () => {
    const account = new GreenAccount({ timezone: BERLIN });
    account.at('2027-01-11T12:00Z');
    account.finish(account.now, 2);
    expect(account.ledger.day('2027-01-11')).toMatchObject({ reason: 'short', progress: 2 });
    const [third] = account.finish(account.now);
    expect(account.ledger.streaks()).toEqual({ current: 1, best: 1 });
    account.save([updateRecord('item', third!, { status: 'open', completedAt: null })]);
    expect(account.ledger.streaks()).toEqual({ current: 0, best: 0 });
  });

  it('Acceptance check 8: turned off by hand, it stays off until it is back to automatic', () => {
    const account = streakOf(1, '2027-01-11', '09:00:00');
    account.save(setDayByHand(account.at('2027-01-11T12:00Z'), '2027-01-11', false));
    account.finish(account.now, 5);
    expect(account.ledger.day('2027-01-11')).toMatchObject({
      green: false,
      record: { source: 'manual' },
    });
    account.save(setDayAutomatic(account.at('2027-01-11T13:00Z'), '2027-01-11'));
    expect(account.ledger.day('2027-01-11')).toMatchObject({ green: true, reason: 'reached' });
  });

  it('keeps its colour through a note, the trash and the purge', () => {
    const account = new GreenAccount({ timezone: BERLIN, greenThreshold: 2 });
    const completedAt = account.at('2027-01-11T12:00Z').now;
    const [trashed, purged] = account.finish(completedAt, 2);
    expect(account.ledger.day('2027-01-11').green).toBe(true);
    account.save([
      deleteRecord('item', trashed!),
      ...setDayNote(account.at(completedAt), '2027-01-11', 'Calm'),
    ]);
    const stub = {
      id: purged!,
      version: 2,
      updatedAt: completedAt,
      deleted: true,
      purged: true,
    } as const;
    account.put('item', { ...stub, kind: 'action', status: 'done', completedAt });
    expect(account.ledger.day('2027-01-11')).toMatchObject({
      green: true,
      record: { note: 'Calm' },
    });
  });

  it('under Manual, on and off again leaves no mark, nor does such a record of release 1.0.0', () => {
    const account = new GreenAccount({ timezone: BERLIN, greenRule: 'manual' });
    const input = account.at('2027-01-11T12:00Z');
    for (const green of [true, false]) account.save(setDayByHand(input, '2027-01-11', green));
    account.add('dayRecord', { date: '2027-01-10', green: false, source: 'manual' });
    expect(account.ledger.daysFrom('2027-01-10', 2)).toMatchObject([
      { reason: 'notMarked' },
      { reason: 'notMarked', record: { source: 'auto' } },
    ]);
  });

  it("can't be marked before it begins", () => {
    const input = new GreenAccount({ timezone: BERLIN }).at('2027-01-11T22:59Z');
    expect(() => setDayByHand(input, '2027-01-12', true)).toThrow("hasn't begun");
  });

  it('a 25-hour day holds both its 01:30 hours', () => {
    const account = new GreenAccount({ timezone: 'America/New_York', greenThreshold: 2 });
    account.finish('2027-11-06T16:00:00Z', 2);
    account.finish('2027-11-07T01:30:00-04:00');
    account.finish('2027-11-07T01:30:00-05:00');
    account.finish('2027-11-08T05:00:00Z', 2);
    account.at('2027-11-08T17:00Z');
    expect(account.ledger.day('2027-11-07').actions).toBe(2);
    expect(account.ledger.streaks().current).toBe(3);
  });

  it('work from 23:00 to 00:30 gives 60 minutes, then 30', () => {
    const account = new GreenAccount({
      timezone: BERLIN,
      greenRule: 'minutes',
      greenThreshold: 60,
    });
    account.work('2027-01-11T23:00:00+01:00', '2027-01-12T00:30:00+01:00');
    account.at('2027-01-12T08:00Z');
    expect(account.ledger.daysFrom('2027-01-11', 2)).toMatchObject([
      { minutes: 60, green: true },
      { minutes: 30, green: false },
    ]);
  });
});

describe('a streak', () => {
  it('ends yesterday while today is open, and breaks after a missed day', () => {
    const account = streakOf(4, '2027-01-01', '12:00:00');
    account.at('2027-01-05T22:59Z');
    expect(account.ledger.streaks()).toEqual({ current: 4, best: 4 });
    account.at('2027-01-05T23:00Z');
    expect(account.ledger.streaks()).toEqual({ current: 0, best: 4 });
  });

  it.each(['07:00', '20:00'])('survives a move from Berlin to Los Angeles at %s UTC', (time) => {
    // At 07:00 UTC it is still the 9th in Los Angeles, where each completion would fall a day earlier.
    const account = streakOf(10, '2027-01-01', '06:00:00');
    const input = account.at(`2027-01-10T${time}Z`);
    expect(account.ledger.streaks().current).toBe(10);
    account.save(changeGreenSettings(input, { timezone: LOS_ANGELES }));
    expect(account.ledger.streaks().current).toBe(10);
    account.finish(account.at('2027-01-12T07:00Z').now);
    expect(account.ledger.streaks().current).toBe(11);
  });

  it('costs one day to update, however long it is', () => {
    const account = streakOf(400, '2026-01-01', '12:00:00');
    account.at('2027-02-05T12:00Z');
    expect(account.ledger.streaks().current).toBe(400);
    const judged = vi.spyOn(RuleHistory.prototype, 'goalOn');
    account.finish(account.now);
    expect(account.ledger.streaks().current).toBe(401);
    expect(judged.mock.calls).toEqual([['2027-02-05']]);
    judged.mockRestore();
  });
});

describe('the settings', () => {
  it('apply from the day of the change, also the first time', () => {
    const account = streakOf(3, '2027-01-01', '12:00:00');
    account.save(changeGreenSettings(account.at('2027-01-03T15:00Z'), { threshold: 5 }));
    expect(account.ledger.daysFrom('2027-01-01', 3).map((day) => day.green)).toEqual([
      true,
      true,
      false,
    ]);
  });

  it('leave a finished day alone when a move west has brought its date back', () => {
    const account = streakOf(3, '2027-01-07', '12:00:00');
    account.save(changeGreenSettings(account.at('2027-01-10T05:00Z'), { timezone: LOS_ANGELES }));
    account.save(changeGreenSettings(account.at('2027-01-10T05:10Z'), { threshold: 5 }));
    expect(account.ledger.today).toBe('2027-01-09');
    expect(account.ledger.daysFrom('2027-01-09', 2)).toMatchObject([
      { green: true },
      { threshold: 5 },
    ]);
    expect(account.ledger.streaks().current).toBe(3);
  });

  it('give each rule a threshold of its own size', () => {
    const account = new GreenAccount({
      timezone: BERLIN,
      greenRule: 'minutes',
      greenThreshold: 120,
    });
    const rules = ['actions', 'minutes', 'manual', 'actions'] as const;
    const thresholds = rules.map((rule, hour) => {
      account.save(changeGreenSettings(account.at(`2027-01-10T0${hour}:00Z`), { rule }));
      return account.user.greenThreshold;
    });
    expect(thresholds).toEqual([3, 120, 120, 3]);
  });

  it('keep both changes when one device changed the rule and another the zone', () => {
    const account = streakOf(0, '', '');
    const [a] = changeGreenSettings(account.at('2027-01-03T15:00Z'), { threshold: 9 });
    const [b] = changeGreenSettings(account.at('2027-01-04T15:00Z'), { timezone: LOS_ANGELES });
    account.save([a!]);
    const history = account.user.greenHistory;
    account.save([b!]);
    const greenHistory = [...history, account.user.greenHistory.at(-1)!];
    account.save([updateRecord('user', account.user.id, { greenHistory })]);
    expect(account.ledger.day('2027-01-05').threshold).toBe(9);

    account.save(changeGreenSettings(account.at('2027-01-08T15:00Z'), { threshold: 2 }));
    const thresholds = account.ledger.daysFrom('2027-01-02', 7).map((day) => day.threshold);
    expect(thresholds).toEqual([1, 9, 9, 9, 9, 9, 2]);
  });

  it.each([
    [' 45 ', 45],
    ['1,440', 1440],
    ['1.000', 1000],
    ['０７', 7],
  ])('read the threshold %j', (text, number) => {
    expect(parseThreshold(text)).toBe(number);
  });

  it.each(['', '0', '1441', '2.5', '-3', '1e2', '0x10', 'ten', '0.005'])(
    'refuse the threshold %j',
    (text) => {
      expect(() => parseThreshold(text)).toThrow(
        'The threshold must be a whole number from 1 to 1440.',
      );
    },
  );
});

describe('Finished on', () => {
  it('moves an action to a day in the zone of that day, and the colours follow', () => {
    const account = new GreenAccount({ timezone: BERLIN, greenThreshold: 1 });
    account.save(changeGreenSettings(account.at('2027-01-10T20:00Z'), { timezone: LOS_ANGELES }));
    const [id] = account.finish(account.at('2027-01-12T07:00Z').now);
    account.save(setFinishedOn(account, id!, '2027-01-08'));
    expect(account.get('item', id!).completedAt).toBe('2027-01-08T22:00:00.000Z');
    expect(account.ledger.daysFrom('2027-01-08', 4).map(({ green }) => green)).toEqual([
      true,
      false,
      false,
      false,
    ]);
  });

  it.each([
    ['FREQ=DAILY;INTERVAL=3;X-FROM=COMPLETION', '2027-01-12'],
    ['FREQ=DAILY;INTERVAL=3', '2027-01-11'],
  ])('makes the next instance of %s due on %s', (repeatRule, due) => {
    const account = new GreenAccount({ timezone: BERLIN });
    const { id } = account.add('item', {
      kind: 'action',
      title: 'Water',
      dueDate: '2027-01-08',
      repeatRule,
    });
    account.save(finishItem(account.at('2027-01-11T12:00Z'), id));
    account.save(setFinishedOn(account, id, '2027-01-09'));
    expect(account.get('item', successorId(id)).dueDate).toBe(due);
  });

  it('is never in the future', () => {
    const account = new GreenAccount({ timezone: BERLIN });
    const [id] = account.finish('2027-01-10T20:00:00Z');
    const input = account.at('2027-01-11T08:00Z');
    for (const date of ['2027-01-12', '2030-01-01']) {
      expect(() => setFinishedOn(input, id!, date)).toThrow("hasn't begun");
    }
    account.save(setFinishedOn(input, id!, '2027-01-11'));
    expect(account.get('item', id!).completedAt).toBe(input.now);
  });
});

it("sets a week's actions and time by project beside the week before", () => {
  const account = new GreenAccount({ timezone: 'UTC', greenThreshold: 1 });
  const { id: projectId } = account.add('project', { name: 'Garden' });
  const done = { kind: 'action', title: 'Dig', status: 'done', projectId } as const;
  const { id: itemId } = account.add('item', { ...done, completedAt: '2027-01-12T10:00:00Z' });
  account.add('workSession', {
    itemId,
    startedAt: '2027-01-10T23:30:00Z',
    endedAt: '2027-01-11T00:45:00Z',
  });
  account.finish('2027-01-05T10:00:00Z', 2);
  account.at('2027-01-13T08:00Z');
  expect(compareWeeks(account.ledger, account.records, '2027-01-11')).toMatchObject({
    week: { actions: 1, minutes: 45, greenDays: 1 },
    before: { actions: 2, minutes: 30, greenDays: 1 },
    projects: [
      { name: 'Garden', week: { actions: 1, minutes: 45 }, before: { actions: 0, minutes: 30 } },
      { name: null, week: { actions: 0, minutes: 0 }, before: { actions: 2, minutes: 0 } },
    ],
  });
});

it.each([
  ['actions', [null, 'Garden']],
  ['minutes', ['Garden', null]],
] as const)(
  "under the rule %s, the week's projects are in the order of that",
  (greenRule, names) => {
    const account = new GreenAccount({ timezone: 'UTC', greenRule });
    const { id: projectId } = account.add('project', { name: 'Garden' });
    const { id: itemId } = account.add('item', { kind: 'action', title: 'Dig', projectId });
    const times = { startedAt: '2027-01-11T09:00:00Z', endedAt: '2027-01-11T10:00:00Z' };
    account.add('workSession', { itemId, ...times });
    account.finish('2027-01-12T10:00:00Z');
    account.at('2027-01-13T08:00Z');
    const { projects } = compareWeeks(account.ledger, account.records, '2027-01-11');
    expect(projects.map(({ name }) => name)).toEqual(names);
  },
);

it('exports a record for every green day, automatic ones included', () => {
  const account = streakOf(3, '2027-01-01', '12:00:00');
  const input = account.at('2027-01-05T12:00Z');
  account.save([
    ...setDayNote(input, '2027-01-02', 'Calm'),
    ...setDayByHand(input, '2027-01-03', false),
  ]);
  expect(runSteps(dayRecordsForExport(account.records, account.user, account.now))).toMatchObject([
    { id: dayRecordId(account.user.id, '2027-01-01'), green: true, source: 'auto' },
    { date: '2027-01-02', green: true, source: 'auto', note: 'Calm' },
    { date: '2027-01-03', green: false, source: 'manual' },
  ]);
});
