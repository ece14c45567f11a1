import type { GreenRule } from './history';
import { isOverridden, type Day } from './judgeDay';

/** A number with its noun: "1 action", "3 actions". */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** A length of time: "45 min", "2 h", "1 h 5 min". */
export function durationText(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  return [hours > 0 && `${hours} h`, (rest > 0 || hours === 0) && `${rest} min`]
    .filter(Boolean)
    .join(' ');
}

/** A day's name for screen readers: "2027-01-31, green". */
export function dayLabel({ date, green }: Day): string {
  return `${date}, ${green ? 'green' : 'not green'}`;
}

/** How far a day has come under an automatic rule: "2 of 3 actions". */
export function progressText({ rule, progress, threshold }: Day): string {
  return `${progress} of ${counted(threshold, unitOf(rule))}`;
}

/** One line on why a day is or is not green. */
export function explainDay(day: Day, isToday: boolean): string {
  switch (day.reason) {
    case 'setByHand': {
      const line = day.green ? 'Marked green by hand' : 'Turned off by hand';
      return isOverridden(day) ? `${line}, with ${progressText(day)}.` : `${line}.`;
    }
    case 'reached':
      return `Green with ${counted(day.progress, unitOf(day.rule))}; the goal ${isToday ? 'is' : 'was'} ${day.threshold}.`;
    case 'short':
      return isToday
        ? `${counted(day.threshold - day.progress, `more ${unitOf(day.rule)}`)} to make today green.`
        : `Not green, with ${progressText(day)}.`;
    case 'notMarked':
      return isToday ? 'Turn it on when today has been a good day.' : 'Not marked green.';
  }
}

function unitOf(rule: GreenRule): string {
  return rule === 'minutes' ? 'minute' : 'action';
}
