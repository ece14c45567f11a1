import { addDaysTo } from '../time/dates';
import { LONGEST_HOLIDAY } from './edits';
import type { GreenLedger } from './GreenLedger';
import { dayNumber, restWeekday } from './history';

/**
 * The past days that would bridge a streak, had these weekdays always been rest days. New weekly rest
 * days never change the past, so the user is offered these. They go back a year at most, and leave
 * out any day whose own switch was turned off.
 */
export function earlierRestDays(ledger: GreenLedger, weekdays: readonly number[]): string[] {
  if (weekdays.length === 0) return [];
  const year = ledger.daysFrom(addDaysTo(ledger.today, -LONGEST_HOLIDAY), LONGEST_HOLIDAY);
  const firstGreen = year.findIndex(({ green }) => green);
  if (firstGreen < 0) return [];
  return year
    .slice(firstGreen)
    .filter(({ green, rest, record }) => !green && !rest && record?.rest !== false)
    .map(({ date }) => date)
    .filter((date) => weekdays.includes(restWeekday(dayNumber(date))));
}
