import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { lightFormat } from 'date-fns/lightFormat';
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
  moved.setUTCMonth(moved.getUTCMonth() + months, 15);
  const length = getDaysInMonth(toLocalDate(moved.toISOString().slice(0, 10)));
  return addDaysTo(moved.toISOString().slice(0, 10), Math.min(day, length) - 15);
}

/** How many days `to` is after `from`; negative if it is before. */
export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Noon of this date on the device's clock, for formatting and date pickers. */
export function toLocalDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** The date that the device's calendar shows at this moment. */
export function fromLocalDate(moment: Date): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}
