import { readWholeNumber, wholeNumber } from '../records/fields';
import { parseInput } from '../records/validation';
import { plural } from '../words';

// The grammar of a stored repeat rule, a subset of RFC 5545's RRULE. It is written here alone.

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** The days of the week. Everywhere in repeats, a day is its place here. */
export const DAY_NAMES = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
] as const;
export const WORKING_DAYS = [0, 1, 2, 3, 4];

const DAY_CODES = DAY_NAMES.map((name) => name.slice(0, 2).toUpperCase());
const LONGEST_INTERVAL = 999;
const FROM_COMPLETION = 'X-FROM=COMPLETION';

/** A repeat rule, read from its stored text. */
export interface Repeat {
  frequency: Frequency;
  interval: number;
  /** A weekly rule's days, in order. With none, it keeps the due date's. */
  weekdays: readonly number[];
  /** Counts from the day on which the action was finished, and not from its due date. */
  fromCompletion: boolean;
}

/** What people count a repeat in. A year is stored as 12 months, which every release can read. */
export type Unit = 'day' | 'week' | 'month' | 'year';

const UNITS: Record<Unit, { frequency: Frequency; size: number }> = {
  day: { frequency: 'DAILY', size: 1 },
  week: { frequency: 'WEEKLY', size: 1 },
  month: { frequency: 'MONTHLY', size: 1 },
  year: { frequency: 'MONTHLY', size: 12 },
};
const UNIT_OF = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' } as const;

/** The most that an interval can be in this unit. */
export const mostOf = (unit: Unit) => Math.floor(LONGEST_INTERVAL / UNITS[unit].size);

/** A rule of every `count` units. Days of the week count only in a weekly one. */
export function every(
  count: number,
  unit: Unit,
  { weekdays = [], fromCompletion = false }: Partial<Repeat> = {},
): Repeat {
  const { frequency, size } = UNITS[unit];
  const days = unit === 'week' ? [...new Set(weekdays)].sort((a, b) => a - b) : [];
  return { frequency, interval: count * size, weekdays: days, fromCompletion };
}

/** A rule's interval as people say it. */
export function periodOf({ frequency, interval }: Repeat): { count: number; unit: Unit } {
  return frequency === 'MONTHLY' && interval % 12 === 0
    ? { count: interval / 12, unit: 'year' }
    : { count: interval, unit: UNIT_OF[frequency] };
}

const DAY = `(?:${DAY_CODES.join('|')})`;
const PART_ORDER = ['FREQ', 'INTERVAL', 'BYDAY', 'X-FROM'];

/** Every rule that this release knows, once it is tidy. */
export const RULE_PATTERN = new RegExp(
  `^FREQ=(${Object.keys(UNIT_OF).join('|')})(?:;INTERVAL=([1-9]\\d{0,2}))?` +
    `(?:;BYDAY=(${DAY}(?:,${DAY}){0,6}))?(;${FROM_COMPLETION})?$`,
);

/** Why a rule is refused. */
export const RULE_FORM =
  'A repeat rule is written like FREQ=WEEKLY;INTERVAL=2, with DAILY, WEEKLY, MONTHLY or YEARLY. ' +
  `A weekly one may add BYDAY=MO,WE, and any may add ${FROM_COMPLETION}.`;

/** A rule as it is stored. Calendar libraries write the property's name too, and the parts in any order. */
export function tidyRule(text: string): string {
  const place = (part: string) => PART_ORDER.indexOf(part.split('=')[0] ?? '');
  const parts = text
    .trim()
    .toUpperCase()
    .replace(/^RRULE:/, '')
    .split(';');
  const needed = parts.filter((part) => part !== '' && part !== 'WKST=MO');
  if (needed.some((part) => place(part) < 0)) return text;
  return needed.sort((a, b) => place(a) - place(b)).join(';');
}

/** Reads a stored rule. Null if there is none, or if this release does not know all of it. */
export function parseRepeat(rule: string | null): Repeat | null {
  const [, frequency, interval = '1', days, fromCompletion] = RULE_PATTERN.exec(rule ?? '') ?? [];
  const unit = Object.entries(UNIT_OF).find(([name]) => name === frequency)?.[1];
  if (!unit || (days && unit !== 'week') || Number(interval) > mostOf(unit)) return null;
  return every(Number(interval), unit, {
    weekdays: days?.split(',').map((code) => DAY_CODES.indexOf(code)),
    fromCompletion: fromCompletion !== undefined,
  });
}

/** Whether a rule comes from a later release. It is kept as it is, and gives no dates. */
export const isUnknownRule = (rule: string | null) => rule !== null && !parseRepeat(rule);

/** The stored text of a rule. */
export function writeRepeat({ frequency, interval, weekdays, fromCompletion }: Repeat): string {
  const parts = [
    `FREQ=${frequency}`,
    interval > 1 && `INTERVAL=${interval}`,
    weekdays.length > 0 && `BYDAY=${weekdays.map((day) => DAY_CODES[day]).join(',')}`,
    fromCompletion && FROM_COMPLETION,
  ];
  return parts.filter(Boolean).join(';');
}

/** Reads a typed interval, or throws an InvalidInput that says what is allowed. */
export function readInterval(text: string, unit: Unit = 'day'): number {
  return parseInput(wholeNumber('The interval', 1, mostOf(unit)), readWholeNumber(text));
}

/** Whether a rule is Monday to Friday of every week. */
export const isEveryWeekday = ({ interval, weekdays }: Repeat) =>
  interval === 1 && weekdays.join() === WORKING_DAYS.join();

/** A stored rule in words, such as "Every 2 weeks on Mon, Fri" or "3 days after completion". */
export function describeRule(rule: string | null): string {
  const repeat = parseRepeat(rule);
  if (!repeat) return rule === null ? 'Never' : 'Repeats by a rule from a newer version';

  const { count, unit } = periodOf(repeat);
  const period = `${count} ${plural(unit, count)}`;
  const names = repeat.weekdays.map((day) => DAY_NAMES[day] ?? '');
  if (names.length === 0) {
    if (repeat.fromCompletion) return `${period} after completion`;
    return `Every ${count === 1 ? unit : period}`;
  }
  const list = names.map((name) => (names.length > 1 ? name.slice(0, 3) : name)).join(', ');
  const days = isEveryWeekday(repeat) ? 'weekday' : count === 1 ? list : `${period} on ${list}`;
  return `Every ${days}${repeat.fromCompletion ? ', from completion' : ''}`;
}
