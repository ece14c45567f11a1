import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from './units';

// Dates are YYYY-MM-DD strings. date-fns counts in the device's zone, which may lack a whole date,
// so it does the months, from their middle, and sums of days run in UTC.

const midMonth = (date: string) => parseISO(`${date.slice(0, 8)}15T12:00`);

/** The date `days` later, or earlier if negative. */
export function addDaysTo(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The same day `months` later, or that month's last day if it is shorter. */
export function addMonthsTo(date: string, months: number): string {
  const moved = addMonths(midMonth(date), months);
  const day = Math.min(Number(date.slice(8)), getDaysInMonth(moved));
  return addDaysTo(formatISO(moved, { representation: 'date' }), day - 15);
}

/** How many times the month changes between two dates; negative if `to` is the earlier. */
export function monthsBetween(from: string, to: string): number {
  return differenceInCalendarMonths(midMonth(to), midMonth(from));
}

/** The first date of a date's month. */
export function monthOf(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** How many days a date's month has. */
export function monthLength(date: string): number {
  return getDaysInMonth(midMonth(date));
}

/** A date's place in its week, from 0 to 6, where weeks start on `weekStart` (Sunday is 0). */
export function columnOf(date: string, weekStart: number): number {
  return (new Date(date).getUTCDay() - weekStart + 7) % 7;
}

/** How many days `to` is after `from`; negative if it is before. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** A date's day of the week, from 0 for Monday to 6 for Sunday. */
export const weekdayOf = (date: string) => columnOf(date, 1);
