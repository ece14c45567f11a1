import { daysBetween } from '@gtd/core/time/dates';
import { wallClock } from '@gtd/core/time/zone';
import { plural } from '@gtd/core/words';

/** Formats wall-clock values as if in UTC, so that the device's zone cannot shift them. */
export function formatter(options: Intl.DateTimeFormatOptions) {
  let format: Intl.DateTimeFormat | undefined;
  return (date: string, time = '12:00') => {
    format ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return format.format(new Date(`${date}T${time}Z`));
  };
}

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
let clockTime = formatter(CLOCK);
const NEAR_DAYS: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** A date such as "Mon, Jan 11". */
export const formatWeekday = formatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** A date such as "Jan 11, 2027", in the device's locale. */
export const formatDate = formatter({ year: 'numeric', month: 'short', day: 'numeric' });

/** A date such as "Monday, January 11". */
export const formatLongDay = formatter({ weekday: 'long', month: 'long', day: 'numeric' });

/** A date as short as it can be said: "Today", "Mon, Jan 11", or with its year. */
export function formatDay(date: string, today: string): string {
  const sameYear = date.slice(0, 4) === today.slice(0, 4);
  return NEAR_DAYS[daysBetween(today, date)] ?? (sameYear ? formatWeekday(date) : formatDate(date));
}

/** Shows times on the clock that the phone is set to. Without a setting, the locale decides. */
export function setClockStyle(uses24Hours: boolean | null | undefined): void {
  const hourCycle = uses24Hours ? 'h23' : 'h12';
  clockTime = formatter(typeof uses24Hours === 'boolean' ? { ...CLOCK, hourCycle } : CLOCK);
}

/** The time of day of an instant, in a zone. */
export function formatTime(at: string, zone: string): string {
  const { date, time } = wallClock(at, zone);
  return clockTime(date, time);
}

/** The day and time of an instant, in a zone. */
export function formatMoment(at: string, zone: string, today: string): string {
  return `${formatDay(wallClock(at, zone).date, today)}, ${formatTime(at, zone)}`;
}

/** A count with its noun: "1 action", "3 actions". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString()} ${plural(noun, count)}`;
}

/** More of the notes than one line can show. */
const PREVIEW_LENGTH = 200;

/** How some notes begin, on one line. */
export function previewOf(notes: string): string {
  return notes.trimStart().slice(0, PREVIEW_LENGTH).replace(/\s+/g, ' ').trimEnd();
}
