import { addDaysTo, addMonthsTo, daysBetween, monthsBetween, weekdayOf } from '../time/dates';
import type { Repeat } from './repeatRule';

/**
 * A series' first date after `after`. Each date is counted from the anchor, not from the one before
 * it, so that a short month does not pull the later ones forward. Weeks start on Monday.
 */
export function nextInSeries(repeat: Repeat, anchor: string, after: string): string {
  const { frequency, interval, weekdays } = repeat;
  if (frequency === 'MONTHLY') {
    const months = Math.floor(monthsBetween(anchor, after) / interval) * interval;
    const candidate = addMonthsTo(anchor, months);
    return candidate > after ? candidate : addMonthsTo(anchor, months + interval);
  }
  const step = frequency === 'WEEKLY' ? interval * 7 : interval;
  const passed = daysBetween(anchor, after);
  const offsets = weekdays.length > 0 ? weekdays.map((day) => day - weekdayOf(anchor)) : [0];
  const ahead = offsets.map((offset) => offset + (Math.floor((passed - offset) / step) + 1) * step);
  return addDaysTo(anchor, Math.min(...ahead));
}

/** The date on which a new series begins: `date`, or the first of the rule's days after it. */
export function firstDateFrom(repeat: Repeat, date: string): string {
  return nextInSeries({ ...repeat, interval: 1 }, date, addDaysTo(date, -1));
}
