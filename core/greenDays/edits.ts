import { dayRecordId } from '../records/derivedIds';
import { deriveRecord, updateRecord, type Edit } from '../records/edits';
import { calendarDate, readWholeNumber } from '../records/fields';
import { allLive, type RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { DayRecord, Fields, User } from '../records/types';
import { InvalidInput, parseInput } from '../records/validation';
import { checkChange } from '../records/versions';
import { addDaysTo, daysBetween } from '../time/dates';
import { addMsTo, justAfter } from '../time/instants';
import { DateIndex } from './DateIndex';
import { dayNumber, oldestFirst, RuleHistory, sameGoal, settingsOf } from './history';
import type { GreenRule, GreenSettings, HistoryEntry } from './history';
import { decidingRecord } from './judgeDay';

type UserNow = Pick<RuleInput, 'user' | 'now'>;
type DayValues = Partial<Omit<Fields<'dayRecord'>, 'date'>>;

/** The threshold that a rule starts with, the first time that it is chosen. */
const FIRST_THRESHOLDS = { actions: 3, minutes: 60 };

/** How many rest days can be marked at once. */
export const LONGEST_HOLIDAY = 366;

/** Sets a day by hand, which overrules the automatic rule on that day. */
export function setDayByHand(input: RuleInput, date: string, green: boolean): Edit[] {
  const history = new RuleHistory(input.user);
  if (date > history.lastDate(input.now)) {
    throw new InvalidInput("A day that hasn't begun can't be marked.", 'date');
  }
  if (!green && history.goalOn(date).rule === 'manual') return setDayAutomatic(input, date);
  return dayWriter(input)(date, { green, source: 'manual' });
}

/** Hands a day back to the rule. */
export function setDayAutomatic(input: RuleInput, date: string): Edit[] {
  return dayWriter(input)(date, { green: false, source: 'auto' });
}

/** Saves a day's note, which never changes its colour. `basedOn` is the version that typing began on. */
export function setDayNote(input: RuleInput, date: string, note: string, basedOn?: number): Edit[] {
  return dayWriter(input)(date, { note }, basedOn);
}

/** Makes the days from `first` to `last` rest days, or ordinary ones, whatever their weekday. */
export function setRestDays(input: RuleInput, first: string, last: string, rest: boolean): Edit[] {
  const count = daysBetween(parseInput(calendarDate, first), parseInput(calendarDate, last)) + 1;
  if (count < 1) throw new InvalidInput("The last day can't be before the first.", 'last');
  if (count > LONGEST_HOLIDAY) {
    throw new InvalidInput(`Up to ${LONGEST_HOLIDAY} days can be marked at once.`, 'last');
  }
  const dates = Array.from({ length: count }, (_, day) => addDaysTo(first, day));
  return setRestOn(input, dates, rest);
}

/** The same, for days that need not be in a row. */
export function setRestOn(input: RuleInput, dates: readonly string[], rest: boolean): Edit[] {
  const history = new RuleHistory(input.user);
  const write = dayWriter(input);
  return dates.flatMap((date) => {
    // A day that is no exception keeps no mark, so that it follows the weekly days if they change.
    const isException = rest || history.restsWeeklyOn(dayNumber(date));
    return write(date, { rest: isException ? rest : null });
  });
}

/** The weekly rest days that are in force now, with Sunday as 0. */
export function weeklyRestDays(user: User): number[] {
  const latest = new Map(oldestFirst(user.restHistory).map((each) => [each.weekday, each.rest]));
  return [...latest].flatMap(([weekday, rest]) => (rest ? [weekday] : []));
}

/** Makes a weekday a rest day from now on, or an ordinary one. Each has entries of its own, which merge. */
export function setWeeklyRest({ user, now }: UserNow, weekday: number, rest: boolean): Edit[] {
  if (weeklyRestDays(user).includes(weekday) === rest) return [];
  const history = oldestFirst(user.restHistory);
  const entry = { since: justAfter(history.at(-1)?.since, now), weekday, rest };
  return [updateRecord('user', user.id, { restHistory: [...history, entry] })];
}

/** Changes the rule, threshold or time zone from now on, and records it so that the past stays as it was. */
export function changeGreenSettings(
  { user, now }: UserNow,
  change: Partial<GreenSettings>,
): Edit[] {
  const before = settingsOf(user);
  const { rule = before.rule } = change;
  const wanted = { ...before, threshold: thresholdFor(user, rule), ...change };
  const patch = {
    greenRule: wanted.rule,
    greenThreshold: wanted.threshold,
    timezone: wanted.timezone,
  };
  const changed = { ...user, ...checkChange('user', { ...user }, patch) };
  const { greenRule, greenThreshold, timezone } = changed;
  const after = settingsOf(changed);
  if (sameSettings(before, after)) return [];

  const history = pinnedHistory(user, now);
  let since = now;
  while (history.some((entry) => entry.since === since)) since = addMsTo(since, 1);
  return [
    updateRecord('user', user.id, {
      ...(sameGoal(before, after) ? {} : { greenRule, greenThreshold }),
      ...(before.timezone === timezone ? {} : { timezone }),
      greenHistory: [...history, { since, ...after }],
    }),
  ];
}

/** Reads a threshold as typed. It throws unless that is a whole number from 1 to 1440. */
export function parseThreshold(text: string): number {
  return parseInput(FIELD_SCHEMAS.user.shape.greenThreshold, readWholeNumber(text));
}

/** Actions and minutes are far apart in size, so each rule returns to the threshold that it last had. */
function thresholdFor(user: User, rule: GreenRule): number {
  if (rule === user.greenRule || rule === 'manual') return user.greenThreshold;
  const last = oldestFirst(user.greenHistory).findLast((entry) => entry.rule === rule);
  return last?.threshold ?? FIRST_THRESHOLDS[rule];
}

/** The history, ending with the settings in force, which a new account or a merge may have left out. */
function pinnedHistory(user: User, now: string): HistoryEntry[] {
  const history = oldestFirst(user.greenHistory);
  const last = history.at(-1);
  const settings = settingsOf(user);
  if (last && sameSettings(last, settings)) return history;
  const start = user.createdAt < now ? user.createdAt : addMsTo(now, -1);
  return [...history, { since: last ? addMsTo(last.since, 1) : start, ...settings }];
}

/** Reads the day records once, and gives the function that writes to any date. */
function dayWriter({ records, user }: RuleInput) {
  const byDate = new DateIndex<DayRecord>(new Set());
  for (const record of allLive(records, 'dayRecord')) byDate.add(record.date, record);

  return (date: string, values: DayValues, basedOn?: number): Edit[] => {
    const record = decidingRecord(byDate.on(date));
    if (record) return [updateRecord('dayRecord', record.id, values, basedOn)];
    if (values.rest === null) return [];
    const chosen = Object.keys(values) as (keyof DayValues)[];
    return [deriveRecord('dayRecord', dayRecordId(user.id, date), { date, ...values }, chosen)];
  };
}

function sameSettings(a: GreenSettings, b: GreenSettings): boolean {
  return sameGoal(a, b) && a.timezone === b.timezone;
}
