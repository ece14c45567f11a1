import { readWholeNumber, wholeNumber } from '../records/fields';
import { parseInput } from '../records/validation';
import { addDaysTo, addMonthsTo, daysBetween } from '../time/dates';

export const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

/** A repeat rule, read from its stored text. */
export interface Repeat {
  frequency: Frequency;
  interval: number;
}

/** What each frequency counts in. */
export const UNITS = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month' } as const;

/** Reads a rule like FREQ=WEEKLY;INTERVAL=2. Null means that the action does not repeat. */
export function parseRepeat(rule: string | null): Repeat | null {
  const frequency = FREQUENCIES.find((name) => rule?.startsWith(`FREQ=${name}`));
  return frequency ? { frequency, interval: Number(rule?.split('INTERVAL=')[1] ?? 1) } : null;
}

/** The stored text of a rule. */
export function writeRepeat({ frequency, interval }: Repeat): string {
  return interval === 1 ? `FREQ=${frequency}` : `FREQ=${frequency};INTERVAL=${interval}`;
}

const intervalSchema = wholeNumber('The interval', 1, 999);

/** Reads a typed interval, or throws an InvalidInput that says what is allowed. */
export function readInterval(text: string): number {
  return parseInput(intervalSchema, readWholeNumber(text));
}

/** A rule in words, such as "Every 2 weeks". */
export function describeRepeat({ frequency, interval }: Repeat): string {
  return interval === 1 ? `Every ${UNITS[frequency]}` : `Every ${interval} ${UNITS[frequency]}s`;
}

/**
 * The series' first date after `after`. Each date is counted from the anchor, not from the one
 * before it, so that a short month does not pull the later ones forward.
 */
export function nextInSeries({ frequency, interval }: Repeat, anchor: string, after: string) {
  if (frequency === 'MONTHLY') {
    const months = Math.floor((monthNumber(after) - monthNumber(anchor)) / interval) * interval;
    const candidate = addMonthsTo(anchor, months);
    return candidate > after ? candidate : addMonthsTo(anchor, months + interval);
  }
  const step = frequency === 'WEEKLY' ? interval * 7 : interval;
  return addDaysTo(anchor, (Math.floor(daysBetween(anchor, after) / step) + 1) * step);
}

function monthNumber(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
}
