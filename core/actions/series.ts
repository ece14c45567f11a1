import { withoutTicks } from '../notes/checklist';
import { updateRecord, type Edit, type Patch } from '../records/edits';
import { inheritedFrom } from '../records/fieldLists';
import type { Fields, Item } from '../records/types';
import { InvalidInput } from '../records/validation';
import { sameValue } from '../sync/fieldGroups';
import { addDaysTo, daysBetween } from '../time/dates';
import { dateInZone, instantAt, wallClock } from '../time/zone';
import { isOverdue } from './nextActions';
import { nextInSeries } from './repeatDates';
import { isUnknownRule, parseRepeat, type Repeat } from './repeatRule';

type Dates = Pick<Item, 'startDate' | 'dueDate' | 'reminderAt'>;

/** All that decides when the next instance is. */
export type Schedule = Dates & Pick<Item, 'repeatRule' | 'repeatAnchor' | 'seriesDates'>;

/** The dates that the series gave an instance, wherever it has been moved since. */
const inSeries = (item: Schedule) => item.seriesDates ?? item;

const later = (a: string, b: string) => (a > b ? a : b);

/** The dates of the instance that follows one finished today; null if the action does not repeat. */
export function nextSchedule(item: Schedule, today: string, zone: string) {
  const repeat = parseRepeat(item.repeatRule);
  if (!repeat) return null;
  const { dueDate } = inSeries(item);
  if (!dueDate) return scheduleAfter(item, repeat, today, today, zone);
  if (repeat.fromCompletion) {
    // Monday's instance, finished on Sunday, is not followed by the same Monday.
    const from = repeat.weekdays.length > 0 ? later(today, dueDate) : today;
    return scheduleAfter(item, repeat, from, from, zone);
  }
  // A postponed instance stands for the dates that went by while it waited.
  const waitedUntil = item.dueDate && item.dueDate < today ? item.dueDate : today;
  const after = item.dueDate && item.dueDate > dueDate ? later(dueDate, waitedUntil) : dueDate;
  return scheduleAfter(item, repeat, item.repeatAnchor ?? dueDate, after, zone);
}

/** Whether an item is overdue in a series with fixed dates, so that the missed ones can be skipped. */
export function hasMissedDates(item: Item, today: string): boolean {
  return isOverdue(item, today) && parseRepeat(item.repeatRule)?.fromCompletion === false;
}

/** The dates that catch an overdue series up, to today at the earliest; null if nothing was missed. */
export function caughtUpSchedule(item: Schedule, today: string, zone: string) {
  const repeat = parseRepeat(item.repeatRule);
  if (!repeat || repeat.fromCompletion || !item.dueDate || item.dueDate >= today) return null;
  const anchor = item.repeatAnchor ?? inSeries(item).dueDate ?? item.dueDate;
  return scheduleAfter(item, repeat, anchor, addDaysTo(today, -1), zone);
}

/** The whole of the instance that follows `item`; null if the action does not repeat. */
export function successorOf(item: Item, finishedAt: string, zone: string): Fields<'item'> | null {
  const schedule = nextSchedule(item, dateInZone(finishedAt, zone), zone);
  if (!schedule) return null;
  return { ...inheritedFrom(item), notes: withoutTicks(item.notes), ...schedule };
}

/** Refuses to finish an action whose next date this release can't work out, which would end its series. */
export function checkCanGoOn(item: Item): void {
  if (!isUnknownRule(item.repeatRule)) return;
  throw new InvalidInput(
    'This repeats by a rule from a newer version. Update the app to finish it, or change its repeat.',
    'repeatRule',
  );
}

/** Whether a successor is still as finishing `item` made it. Its place in the list does not count. */
export function isUntouched(successor: Item, item: Item, zone: string): boolean {
  if (successor.version <= 1 && successor.updatedAt === successor.createdAt) return true;
  const made = item.completedAt && successorOf(item, item.completedAt, zone);
  if (!made) return false;
  const current: Record<string, unknown> = { ...successor, sortOrder: made.sortOrder };
  return Object.entries(made).every(([name, value]) => sameValue(current[name], value));
}

/**
 * Plans or postpones one item, and leaves the later instances of its series where they were. A reminder
 * moves with the due date, and a start date that would fall after the due date gives way.
 */
export function moveInstance(
  item: Item,
  dates: Partial<Pick<Item, 'startDate' | 'dueDate'>>,
  zone: string,
): Edit[] {
  const moved = { startDate: item.startDate, dueDate: item.dueDate, ...dates };
  if (moved.startDate && moved.dueDate && moved.startDate > moved.dueDate) {
    if (dates.dueDate) moved.startDate = moved.dueDate;
    else moved.dueDate = moved.startDate;
  }
  const patch: Patch<'item'> = {};
  if (moved.startDate !== item.startDate) patch.startDate = moved.startDate;
  if (moved.dueDate !== item.dueDate) patch.dueDate = moved.dueDate;
  if (Object.keys(patch).length === 0) return [];

  if (item.reminderAt && item.dueDate && patch.dueDate) {
    const days = daysBetween(item.dueDate, patch.dueDate);
    patch.reminderAt = moveReminder(item.reminderAt, zone, (date) => addDaysTo(date, days));
  }
  if (item.repeatRule && !item.seriesDates) {
    patch.seriesDates = { startDate: item.startDate, dueDate: item.dueDate };
  }
  return [updateRecord('item', item.id, patch)];
}

/**
 * What else a change in the detail changes, since there it is meant for the whole series. A new due
 * date or rule makes the series count from the due date, and a new start date sets every later one's.
 */
export function seriesChange(item: Schedule, patch: Partial<Schedule>): Partial<Schedule> {
  const { startDate, dueDate, repeatRule } = { ...item, ...patch };
  const change: Partial<Schedule> = {};
  if (dueDate !== item.dueDate || repeatRule !== item.repeatRule) {
    const repeatAnchor = repeatRule && dueDate;
    // A first rule leaves the anchor unset, so it fits a due date that another device picks meanwhile.
    const restarts = dueDate !== item.dueDate || item.repeatAnchor;
    if (restarts && repeatAnchor !== item.repeatAnchor) change.repeatAnchor = repeatAnchor;
    if (item.seriesDates) change.seriesDates = null;
  } else if (item.seriesDates && startDate !== item.startDate) {
    const own = item.seriesDates.dueDate;
    const movedBy = own && dueDate ? daysBetween(own, dueDate) : 0;
    change.seriesDates = { startDate: startDate && addDaysTo(startDate, -movedBy), dueDate: own };
  }
  return change;
}

function moveReminder(reminderAt: string, zone: string, move: (date: string) => string) {
  const { date, time } = wallClock(reminderAt, zone);
  return instantAt(move(date), time, zone);
}

function scheduleAfter(
  item: Schedule,
  repeat: Repeat,
  anchor: string,
  after: string,
  zone: string,
) {
  const dueDate = nextInSeries(repeat, anchor, after);
  // With no due date to keep a distance from, the start and the reminder land on the new one.
  const follow = (from: string | null) => (date: string) =>
    addDaysTo(dueDate, daysBetween(from ?? date, date));
  const own = inSeries(item);
  return {
    repeatAnchor: repeat.fromCompletion ? null : anchor,
    seriesDates: null,
    dueDate,
    startDate: own.startDate && follow(own.dueDate)(own.startDate),
    reminderAt:
      item.reminderAt && moveReminder(item.reminderAt, zone, follow(own.dueDate && item.dueDate)),
  };
}
