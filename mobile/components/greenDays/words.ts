import type { GreenRule } from '@gtd/core/greenDays/history';
import { isOverridden, type Day } from '@gtd/core/greenDays/judgeDay';
import type { Streaks } from '@gtd/core/greenDays/streaks';
import { countOf, formatDate, formatLongDay, formatter } from '@/utils/format';

/** A day's state in a word or two. */
export function dayState({ green, rest }: Pick<Day, 'green' | 'rest'>): string {
  return green ? 'green' : rest ? 'rest day' : 'not green';
}

/** A day's name for screen readers: "2027-01-31, green". */
export function dayLabel(day: Pick<Day, 'date' | 'green' | 'rest'>): string {
  return `${day.date}, ${dayState(day)}`;
}

/** The first line of the card on Today. */
export function todayHeadline(day: Day): string {
  if (day.green) return 'Today is green';
  if (isOverridden(day)) return 'Turned off by hand';
  return day.rest ? 'Rest day' : 'Green Day';
}

/** Its second line. */
export function todayProgress(day: Day): string {
  return day.rule === 'manual' ? 'You decide each day' : progressText(day);
}

/** How far a day has come under an automatic rule: "2 of 3 actions". */
function progressText({ rule, progress, threshold }: Day): string {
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
  if (today.rest) return `Today is a rest day.${current > 0 ? ' Your streak is safe.' : ''}`;
  if (today.reason === 'short') {
    return `${remaining(today)} to ${current > 0 ? 'keep it going' : 'start a streak'}.`;
  }
  if (isOverridden(today)) return 'Today is turned off by hand.';
  return `Mark today green to ${current > 0 ? 'keep it going' : 'start a streak'}.`;
}

function remaining({ threshold, progress, rule }: Day): string {
  return countOf(threshold - progress, `${progress > 0 ? 'more ' : ''}${unitOf(rule)}`);
}

/** What a rule counts. */
export function unitOf(rule: GreenRule): string {
  return rule === 'minutes' ? 'minute' : 'action';
}

/** "Mon", "Monday", "Jan" and "January 2027", in the device's locale. */
export const formatWeekday = formatter({ weekday: 'short' });
export const formatLongWeekday = formatter({ weekday: 'long' });
export const formatShortMonth = formatter({ month: 'short' });
export const formatMonth = formatter({ month: 'long', year: 'numeric' });

const formatMonthDay = formatter({ month: 'short', day: 'numeric' });

/** A date such as "Jan 11", with its year only if that is not this one. */
export function shortDate(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatMonthDay(date) : formatDate(date);
}

/** Some days in a row: "Jan 11 – Jan 17". */
export function dateRange(first: string, last: string, today: string): string {
  const end = shortDate(last, today);
  return first === last ? end : `${formatMonthDay(first)} – ${end}`;
}

/** A day's heading, with its year only if that is not this one. */
export function dayTitle(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatLongDay(date) : formatDate(date);
}
