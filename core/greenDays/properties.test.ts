import fc from 'fast-check';
import { expect, it } from 'vitest';
import { GreenAccount } from '../../tests/support/greenAccount';
import { deleteRecord, updateRecord } from '../records/edits';
import { allLive } from '../records/reader';
import type { Entity, Stored } from '../records/types';
import { addDaysTo } from '../time/dates';
import { addTime, correctSession } from '../workSessions/edits';
import {
  changeGreenSettings,
  setDayAutomatic,
  setDayByHand,
  setRestDays,
  setWeeklyRest,
} from './edits';
import { setFinishedOn } from './finishedOn';
import type { GreenSettings } from './history';
import { compareWeeks } from './week';

// Time passes in quarter hours, so that the naive count can visit every one of them.
const QUARTER = 15 * 60_000;
const QUARTERS = 7 * 96;
const ZONES = [
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Europe/Berlin',
  'Pacific/Chatham',
];
// Each of these weeks holds a clock change in one of the zones.
const WEEKS = [
  '2027-03-11',
  '2027-03-25',
  '2027-04-01',
  '2027-09-02',
  '2027-09-23',
  '2027-09-30',
  '2027-11-04',
];

const quarter = fc.noBias(fc.nat(QUARTERS - 1));
const settings = fc.record({
  rule: fc.constantFrom('actions', 'minutes', 'actions', 'minutes', 'manual'),
  threshold: fc.constantFrom(1, 2, 3, 120, 400),
  timezone: fc.constantFrom(...ZONES),
});
const stretch = fc.record({
  at: fc.noBias(fc.nat(QUARTERS - 41)),
  length: fc.integer({ min: 1, max: 40 }),
});
const story = fc.record({
  week: fc.constantFrom(...WEEKS),
  first: settings,
  changes: fc.uniqueArray(fc.record({ at: quarter, settings }), {
    maxLength: 2,
    selector: ({ at }) => at,
  }),
  actions: fc.array(
    fc.record({
      at: quarter,
      then: fc.constantFrom('kept', 'kept', 'trashed', 'reopened'),
      movedTo: fc.option(fc.integer({ min: 1, max: 5 }), { freq: 2 }),
    }),
    { maxLength: 40, size: 'max' },
  ),
  sessions: fc.uniqueArray(
    fc.record({
      at: quarter,
      length: fc.option(fc.nat(40), { freq: 4 }),
      corrected: fc.option(stretch, { freq: 2 }),
      deleted: fc.constantFrom(false, false, true),
    }),
    { maxLength: 14, size: 'max', selector: ({ at }) => at },
  ),
  added: fc.array(stretch, { maxLength: 3 }),
  weekly: fc.uniqueArray(
    fc.record({ at: quarter, weekday: fc.nat(6), rest: fc.constantFrom(true, true, false) }),
    { maxLength: 8, size: 'max', selector: ({ at }) => at },
  ),
  holidays: fc.array(fc.record({ day: fc.nat(6), more: fc.nat(2), rest: fc.boolean() }), {
    maxLength: 3,
  }),
  marks: fc.array(fc.record({ day: fc.nat(5), green: fc.option(fc.boolean()) }), { maxLength: 4 }),
});
type Story = typeof story extends fc.Arbitrary<infer Value> ? Value : never;

const instantOf = ({ week }: Story, at: number) => Date.parse(week) + at * QUARTER;
const stamp = (told: Story, at: number) => new Date(instantOf(told, at)).toISOString();
const datesOf = ({ week }: Story) =>
  Array.from({ length: 10 }, (_, day) => addDaysTo(week, day - 1));
const changesOf = (told: Story) => told.changes.toSorted((a, b) => a.at - b.at);
const weeklyOf = (told: Story) => told.weekly.toSorted((a, b) => a.at - b.at);
const calendars = new Map(
  ZONES.map((timeZone) => [timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone })]),
);

/** Plays a story through the real rules, and keeps every record version that the server would send. */
function play(told: Story) {
  const { rule, threshold, timezone } = told.first;
  const account = new GreenAccount({ greenRule: rule, greenThreshold: threshold, timezone });
  const sent: { entity: Entity; record: Stored }[] = [];
  const put = account.put.bind(account);
  account.put = (entity, record) => {
    sent.push({ entity, record });
    put(entity, record);
    account.ledger.streaks();
  };

  for (const change of changesOf(told)) {
    account.save(changeGreenSettings(account.at(stamp(told, change.at)), change.settings));
  }
  for (const { at, weekday, rest } of weeklyOf(told)) {
    account.save(setWeeklyRest(account.at(stamp(told, at)), weekday, rest));
  }
  const input = account.at(stamp(told, QUARTERS));
  const timesOf = ({ at, length }: { at: number; length: number }) => ({
    startedAt: stamp(told, at),
    endedAt: stamp(told, at + length),
  });
  for (const { at, then, movedTo } of told.actions) {
    const [id] = account.finish(stamp(told, at));
    if (movedTo) account.save(setFinishedOn(input, id!, addDaysTo(told.week, movedTo)));
    if (then === 'trashed') account.save([deleteRecord('item', id!)]);
    if (then === 'reopened')
      account.save([updateRecord('item', id!, { status: 'open', completedAt: null })]);
  }
  for (const { at, length, corrected, deleted } of told.sessions) {
    const id = account.work(stamp(told, at), null);
    const endedAt = stamp(told, Math.min(QUARTERS, at + (length ?? 0)));
    if (length !== null) account.save([updateRecord('workSession', id, { endedAt })]);
    if (corrected) account.save(correctSession(input, id, timesOf(corrected)));
    if (deleted) account.save([deleteRecord('workSession', id)]);
  }
  for (const added of told.added) account.save(addTime(input, null, timesOf(added)));
  for (const { day, more, rest } of told.holidays) {
    const first = addDaysTo(told.week, day);
    account.save(setRestDays(input, first, addDaysTo(first, more), rest));
  }
  for (const { day, green } of told.marks) {
    const date = addDaysTo(told.week, day);
    account.save(green === null ? setDayAutomatic(input, date) : setDayByHand(input, date, green));
  }
  return { account, sent };
}

/** The same story, counted the slow way and with none of the product's code. */
function countNaively(told: Story) {
  const changes = changesOf(told);
  const inForce = (at: number): GreenSettings =>
    changes.findLast((change) => change.at <= at)?.settings ?? told.first;
  const dateAt = (at: number, zone = inForce(at).timezone) =>
    calendars.get(zone)!.format(instantOf(told, at));
  const sessions = told.sessions.filter(({ deleted }) => !deleted);
  const stretches = sessions.map(({ at, length, corrected }) => {
    const ran =
      Math.min(QUARTERS, ...sessions.map((other) => other.at).filter((start) => start > at)) - at;
    return corrected ?? { at, length: length ?? (ran < 48 ? ran : 0) };
  });
  stretches.push(...told.added);
  // A change applies from the latest date that the clocks had shown by then.
  const latestDate = (at: number) =>
    changes
      .filter((change) => change.at <= at)
      .map((change) => dateAt(change.at, inForce(change.at - 1).timezone))
      .reduce((a, b) => (a > b ? a : b), dateAt(at));
  const worked = Array.from({ length: QUARTERS }, (_, at) => at)
    .filter((at) => stretches.some(({ at: start, length }) => start <= at && at < start + length))
    .map((at) => dateAt(at));
  const finished = told.actions
    .filter(({ then }) => then !== 'reopened')
    .map(({ at, movedTo }) => (movedTo ? addDaysTo(told.week, movedTo) : dateAt(at)));
  const goalChanges = changes.filter(({ at, settings }) => {
    const before = inForce(at - 1);
    return before.rule !== settings.rule || before.threshold !== settings.threshold;
  });

  const days = datesOf(told).map((date) => {
    const actions = finished.filter((day) => day === date).length;
    const minutes = worked.filter((day) => day === date).length * 15;
    const { rule, threshold } =
      goalChanges.findLast(({ at }) => latestDate(at) <= date)?.settings ?? told.first;
    const mark = told.marks.findLast(({ day }) => addDaysTo(told.week, day) === date)?.green;
    const earned = rule !== 'manual' && (rule === 'actions' ? actions : minutes) >= threshold;
    const weekly = weeklyOf(told).findLast(
      ({ at, weekday }) => weekday === new Date(date).getUTCDay() && latestDate(at) <= date,
    );
    const holiday = told.holidays.findLast(
      ({ day, more }) =>
        addDaysTo(told.week, day) <= date && date <= addDaysTo(told.week, day + more),
    );
    return {
      date,
      actions,
      minutes,
      green: mark ?? earned,
      rest: (holiday ?? weekly)?.rest ?? false,
    };
  });

  let run = 0;
  const runs = days.map(({ green, rest }) => (run = green ? run + 1 : rest ? run : 0));
  let today = days.findIndex(({ date }) => date === dateAt(QUARTERS));
  if (runs[today] && days[today + 1]?.green) today++;
  return { days, current: runs[today] || runs[today - 1], best: Math.max(...runs) };
}

function summarise(account: GreenAccount, told: Story) {
  const days = datesOf(told).map((date) => {
    const { actions, minutes, green, rest } = account.ledger.day(date);
    return { date, actions, minutes, green, rest };
  });
  return { days, ...account.ledger.streaks() };
}

it('colours and streaks match a naive day-by-day count', () => {
  fc.assert(
    fc.property(story, (told) => {
      expect(summarise(play(told).account, told)).toEqual(countNaively(told));
    }),
    { numRuns: 250 },
  );
});

it('the order in which changes sync makes no difference', () => {
  fc.assert(
    fc.property(story, fc.infiniteStream(fc.noBias(fc.nat())), (told, keys) => {
      const { account, sent } = play(told);
      const { rule, threshold, timezone } = told.first;
      const other = new GreenAccount({ greenRule: rule, greenThreshold: threshold, timezone });
      other.at(account.now);

      const held = new Map<string, number>();
      const arrivals = sent.map((change, version) => ({
        ...change,
        version,
        key: keys.next().value,
      }));
      for (const { entity, record, version } of arrivals.sort((a, b) => a.key - b.key)) {
        if (version < (held.get(record.id) ?? 0)) continue;
        held.set(record.id, version);
        other.put(entity, record);
        other.ledger.streaks();
      }
      expect(allLive(other.records, 'workSession')).toHaveLength(
        allLive(account.records, 'workSession').length,
      );
      expect(summarise(other, told)).toEqual(summarise(account, told));
    }),
  );
});

it('changing the rule, the zone or the weekly rest days never recolours the past', () => {
  fc.assert(
    fc.property(story, settings, fc.nat(6), fc.boolean(), (told, next, weekday, rest) => {
      const { account } = play(told);
      const { today } = account.ledger;
      const before = summarise(account, told).days;
      account.save(changeGreenSettings(account.at(account.now), next));
      account.save(setWeeklyRest(account.at(account.now), weekday, rest));
      const isPast = ({ date }: { date: string }) => date < today;
      expect(summarise(account, told).days.filter(isPast)).toEqual(before.filter(isPast));
    }),
  );
});

it("a week's projects add up to its days", () => {
  fc.assert(
    fc.property(story, (told) => {
      const { ledger, records } = play(told).account;
      const { week, before, projects } = compareWeeks(ledger, records, addDaysTo(told.week, 3));
      for (const measure of ['actions', 'minutes'] as const) {
        const sum = (tallies: Record<typeof measure, number>[]) =>
          tallies.reduce((total, tally) => total + tally[measure], 0);
        expect(sum(projects.map((project) => project.week))).toBe(sum(week.days));
        expect(sum(projects.map((project) => project.before))).toBe(sum(before.days));
        expect(week[measure]).toBe(sum(week.days));
      }
    }),
    { numRuns: 20 },
  );
});
