import { dayRecordId } from '../records/derivedIds';
import { deriveRecord, updateRecord, type Edit } from '../records/edits';
import { readWholeNumber } from '../records/fields';
import { allLive, type RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Fields, User } from '../records/types';
import { InvalidInput, parseInput } from '../records/validation';
import { addMsTo } from '../time/instants';
import { RuleHistory, sameGoal, settingsOf, sortedHistory } from './history';
import type { GreenSettings, HistoryEntry } from './history';
import { decidingRecord } from './judgeDay';

type DayValues = Partial<Omit<Fields<'dayRecord'>, 'date'>>;

/** Sets a day by hand, which overrules the automatic rule on that day. */
export function setDayByHand(input: RuleInput, date: string, green: boolean): Edit[] {
  if (date > new RuleHistory(input.user).lastDate(input.now)) {
    throw new InvalidInput("A day that hasn't begun can't be marked.", 'date');
  }
  return writeDay(input, date, { green, source: 'manual' });
}

/** Hands a day back to the rule. */
export function setDayAutomatic(input: RuleInput, date: string): Edit[] {
  return writeDay(input, date, { green: false, source: 'auto' });
}

/** Saves a day's note, which never changes its colour. `basedOn` is the version that typing began on. */
export function setDayNote(input: RuleInput, date: string, note: string, basedOn?: number): Edit[] {
  return writeDay(input, date, { note }, basedOn);
}

/** Changes the rule, threshold or time zone from now on, and records it so that the past stays as it was. */
export function changeGreenSettings(
  { user, now }: RuleInput,
  change: Partial<GreenSettings>,
): Edit[] {
  const before = settingsOf(user);
  const wanted = { ...before, ...change };
  const { greenRule, greenThreshold, timezone } = parseInput(FIELD_SCHEMAS.user, {
    greenRule: wanted.rule,
    greenThreshold: wanted.threshold,
    timezone: wanted.timezone,
  });
  const after = { rule: greenRule, threshold: greenThreshold, timezone };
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

/** The history, ending with the settings in force, which a new account or a merge may have left out. */
function pinnedHistory(user: User, now: string): HistoryEntry[] {
  const history = sortedHistory(user);
  const last = history.at(-1);
  const settings = settingsOf(user);
  if (last && sameSettings(last, settings)) return history;
  const start = user.createdAt < now ? user.createdAt : addMsTo(now, -1);
  return [...history, { since: last ? addMsTo(last.since, 1) : start, ...settings }];
}

function writeDay({ records, user }: RuleInput, date: string, values: DayValues, basedOn?: number) {
  const record = decidingRecord(allLive(records, 'dayRecord').filter((day) => day.date === date));
  if (record) return [updateRecord('dayRecord', record.id, values, basedOn)];
  const chosen = Object.keys(values) as (keyof DayValues)[];
  return [deriveRecord('dayRecord', dayRecordId(user.id, date), { date, ...values }, chosen)];
}

function sameSettings(a: GreenSettings, b: GreenSettings): boolean {
  return sameGoal(a, b) && a.timezone === b.timezone;
}
