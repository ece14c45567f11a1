import type { Item, User } from '../records/types';
import { nextFullHour } from '../time/instants';
import { MINUTE_MS } from '../time/units';
import { instantAt } from '../time/zone';
import { plural } from '../words';

/** The offsets, in minutes, that a picker offers. */
export const USUAL_OFFSETS = [0, 5, 15, 30, 60, 1440];

/** A due date has no time, so its reminder counts back from this hour. */
const DUE_TIME = '09:00';

const UNITS = [
  ['week', 10_080],
  ['day', 1440],
  ['hour', 60],
] as const;

/** An offset in words, such as "15 minutes before". */
export function describeOffset(minutes: number | null): string {
  if (minutes === null) return 'No reminder';
  if (minutes === 0) return 'At the time';
  const [unit, size] = UNITS.find(([, size]) => minutes % size === 0) ?? ['minute', 1];
  const count = minutes / size;
  return `${count} ${plural(unit, count)} before`;
}

/**
 * The time that a new reminder on an item starts with: the user's default offset before 09:00 on the
 * due date, or else the next full hour. It is never in the past.
 */
export function suggestedReminder(item: Pick<Item, 'dueDate'>, user: User, now: string): string {
  if (item.dueDate) {
    const due = Date.parse(instantAt(item.dueDate, DUE_TIME, user.timezone));
    const early = due - (user.defaultReminderMin ?? 0) * MINUTE_MS;
    const at = [early, due].find((candidate) => candidate > Date.parse(now));
    if (at) return new Date(at).toISOString();
  }
  return nextFullHour(now, user.timezone);
}
