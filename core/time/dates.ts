import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS } from './units';

// Dates are YYYY-MM-DD strings. Sums run in UTC, since the device's zone may lack a whole date.

/** The date `days` later, or earlier if negative. */
export function addDaysTo(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The same day `months` later, or that month's last day if it is shorter. */
export function addMonthsTo(date: string, months: number): string {
  const moved = new Date(date);
  const day = moved.getUTCDate();
  moved.setUTCMonth(moved.getUTCMonth() + months, 1);
  const first = moved.toISOString().slice(0, 10);
  return addDaysTo(first, Math.min(day, monthLength(first)) - 1);
}

/** The first date of a date's month. */
export function monthOf(date: string): string {
  return `${date.slice(0, 8)}01`;
}

/** How many days a date's month has. */
export function monthLength(date: string): number {
  return getDaysInMonth(parseISO(`${date}T12:00`));
}

/** A date's place in its week, from 0 to 6, where weeks start on `weekStart` (Sunday is 0). */
export function columnOf(date: string, weekStart: number): number {
  return (new Date(date).getUTCDay() - weekStart + 7) % 7;
}

/** How many days `to` is after `from`; negative if it is before. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
