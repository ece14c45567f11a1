import { inheritedFrom } from '../records/fieldLists';
import type { Fields, Item } from '../records/types';
import { sameValue } from '../sync/fieldGroups';
import { addDaysTo, daysBetween } from '../time/dates';
import { dateInZone, instantAt, wallClock } from '../time/zone';
import { isOverdue } from './nextActions';
import { nextInSeries, parseRepeat } from './repeatRule';

type Schedule = Pick<Item, 'startDate' | 'dueDate' | 'reminderAt' | 'repeatRule' | 'repeatAnchor'>;

/** The dates of the instance that follows one finished today; null if the action does not repeat. */
export function nextSchedule(item: Schedule, today: string, zone: string) {
  return scheduleAfter(item, item.dueDate ?? today, zone);
}

/** Whether an item repeats and is overdue, so that its missed dates can be skipped. */
export function hasMissedDates(item: Item, today: string): boolean {
  return item.repeatRule !== null && isOverdue(item, today);
}

/** The dates that catch an overdue series up, to today at the earliest; null if nothing was missed. */
export function caughtUpSchedule(item: Schedule, today: string, zone: string) {
  if (!item.dueDate || item.dueDate >= today) return null;
  return scheduleAfter(item, addDaysTo(today, -1), zone);
}

/** The whole of the instance that follows `item`; null if the action does not repeat. */
export function successorOf(item: Item, finishedAt: string, zone: string): Fields<'item'> | null {
  const schedule = nextSchedule(item, dateInZone(finishedAt, zone), zone);
  if (!schedule) return null;
  return { ...inheritedFrom(item), ...schedule };
}

/** Whether a successor is still as finishing `item` made it. Its place in the list does not count. */
export function isUntouched(successor: Item, item: Item, zone: string): boolean {
  if (successor.version <= 1 && successor.updatedAt === successor.createdAt) return true;
  const made = item.completedAt && successorOf(item, item.completedAt, zone);
  if (!made) return false;
  const current: Record<string, unknown> = { ...successor, sortOrder: made.sortOrder };
  return Object.entries(made).every(([name, value]) => sameValue(current[name], value));
}

function scheduleAfter(item: Schedule, after: string, zone: string) {
  const repeat = parseRepeat(item.repeatRule);
  if (!repeat) return null;
  const repeatAnchor = item.dueDate ? (item.repeatAnchor ?? item.dueDate) : after;
  const dueDate = nextInSeries(repeat, repeatAnchor, after);
  // With no due date to keep a distance from, the start and the reminder land on the new one.
  const follow = (date: string) => addDaysTo(dueDate, daysBetween(item.dueDate ?? date, date));
  const reminder = item.reminderAt ? wallClock(item.reminderAt, zone) : null;
  return {
    repeatAnchor,
    dueDate,
    startDate: item.startDate && follow(item.startDate),
    reminderAt: reminder && instantAt(follow(reminder.date), reminder.time, zone),
  };
}
