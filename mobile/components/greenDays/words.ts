import type { GreenRule } from '@gtd/core/greenDays/history';
import { isOverridden, type Day } from '@gtd/core/greenDays/judgeDay';
import type { Streaks } from '@gtd/core/greenDays/streaks';
import { countOf, formatDate, formatLongDay, formatter } from '@/utils/format';

/** A day's name for screen readers: "2027-01-31, green". */
export function dayLabel({ date, green }: Pick<Day, 'date' | 'green'>): string {
  return `${date}, ${green ? 'green' : 'not green'}`;
}

/** How far a day has come under an automatic rule: "2 of 3 actions". */
export function progressText({ rule, progress, threshold }: Day): string {
  return `${progress.toLocaleString()} of ${countOf(threshold, unitOf(rule))}`;
}

/** One line on why a day is or is not green. */
export function explainDay(day: Day, isToday: boolean): string {
  switch (day.reason) {
    case 'setByHand': {
      const line = day.green ? 'Marked green by hand' : 'Turned off by hand';
      return isOverridden(day) ? `${line}, with ${progressText(day)}.` : `${line}.`;
    }
    case 'reached':
      return `Green with ${countOf(day.progress, unitOf(day.rule))}; the goal ${isToday ? 'is' : 'was'} ${day.threshold}.`;
    case 'short':
      return isToday
        ? `${remaining(day)} to make today green.`
        : `Not green, with ${progressText(day)}.`;
    case 'notMarked':
      return isToday ? 'Turn it on when today has been a good day.' : 'Not marked green.';
  }
}

/** A line under the streak, on what today means for it. */
export function encourage(today: Day, { current, best }: Streaks): string {
  if (today.green) {
    return current > 1 && current === best
      ? 'Today is green. This is your best streak yet.'
      : 'Today is green.';
  }
  if (today.reason === 'short') {
    return `${remaining(today)} to ${current > 0 ? 'keep it going' : 'start a streak'}.`;
  }
  if (isOverridden(today)) return 'Today is turned off by hand.';
  return `Mark today green to ${current > 0 ? 'keep it going' : 'start a streak'}.`;
}

function remaining({ threshold, progress, rule }: Day): string {
  return countOf(threshold - progress, `${progress > 0 ? 'more ' : ''}${unitOf(rule)}`);
}

function unitOf(rule: GreenRule): string {
  return rule === 'minutes' ? 'minute' : 'action';
}

/** "Mon", "Jan" and "January 2027", in the device's locale. */
export const formatWeekday = formatter({ weekday: 'short' });
export const formatShortMonth = formatter({ month: 'short' });
export const formatMonth = formatter({ month: 'long', year: 'numeric' });

/** A day's heading, with its year only if that is not this one. */
export function dayTitle(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatLongDay(date) : formatDate(date);
}
