import { quickDueDates } from '../process/suggestions';
import { updateRecord, type Edit, type Patch } from '../records/edits';
import { getLive, type RuleInput } from '../records/reader';
import type { Item } from '../records/types';
import { InvalidInput } from '../records/validation';
import { addDaysTo } from '../time/dates';
import { dateInZone } from '../time/zone';
import { PRIORITY_NAMES } from '../words';
import { moveInstance } from './series';
import { sectionOf } from './today';

// What a row does to its item's dates. Only that instance of a repeat moves.

const todayOf = ({ now, user }: RuleInput) => dateInZone(now, user.timezone);

function openItem({ records }: RuleInput, id: string): Item | undefined {
  const item = getLive(records, 'item', id);
  return item?.status === 'open' ? item : undefined;
}

/** Whether moving an item moves its due date. One that has none, or is only planned, is planned anew. */
export function movesDueDate({ startDate, dueDate }: Item, today: string): boolean {
  return dueDate !== null && (dueDate <= today || startDate === null || startDate > today);
}

/** Puts an item on Today by its start date, so that it never turns overdue for it. */
export function doToday(input: RuleInput, id: string): Edit[] {
  const item = openItem(input, id);
  const today = todayOf(input);
  if (!item || sectionOf(item, today)) return [];
  return moveInstance(item, { startDate: today }, input.user.timezone);
}

/** Takes an item off Today. A planned action loses its plan; anything else comes back tomorrow. */
export function notToday(input: RuleInput, id: string): Edit[] {
  const item = openItem(input, id);
  const today = todayOf(input);
  const section = item && sectionOf(item, today);
  if (!section) return [];
  return section === 'planned'
    ? moveInstance(item, { startDate: null }, input.user.timezone)
    : moveToDay(input, [id], addDaysTo(today, 1));
}

/** Moves items to a day. They are off Today until then, and none gains a due date. */
export function moveToDay(input: RuleInput, ids: readonly string[], date: string): Edit[] {
  const today = todayOf(input);
  if (date < today) throw new InvalidInput('Choose today or a later day.');
  return ids.flatMap((id) => {
    const item = openItem(input, id);
    if (!item) return [];
    const keepsItOnToday = date > today && item.startDate !== null && item.startDate <= today;
    const dates = movesDueDate(item, today)
      ? { dueDate: date, ...(keepsItOnToday && { startDate: date }) }
      : { startDate: date };
    return moveInstance(item, dates, input.user.timezone);
  });
}

/** The value after this one, and none after the last. */
export function valueAfter(values: readonly string[], value: string | null): string | null {
  return values[value === null ? 0 : values.indexOf(value) + 1] ?? null;
}

/** The next priority, and none after the highest. */
export const priorityAfter = (priority: number) => (priority + 1) % PRIORITY_NAMES.length;

/** The next of the due dates that take one tap, and none after the last. */
export function dueDateAfter(dueDate: string | null, today: string): string | null {
  const dates = quickDueDates(today).map(({ date }) => date);
  return valueAfter(dates, dueDate);
}

const MOVED_WITH_DUE_DATE = ['startDate', 'dueDate', 'reminderAt', 'seriesDates'] as const;

/**
 * Steps an item's due date on. Each step starts from the item as it was before the `first`, so that
 * a date that is only passed through leaves no mark on the start date or the reminder.
 */
export function stepDueDate(input: RuleInput, first: Item): Edit[] {
  const item = openItem(input, first.id);
  if (!item) return [];
  const dueDate = dueDateAfter(item.dueDate, todayOf(input));
  const [move] = moveInstance(first, { dueDate }, input.user.timezone);
  const wanted = { ...first, ...(move?.op === 'update' && move.fields) };
  const changed = MOVED_WITH_DUE_DATE.filter((name) => wanted[name] !== item[name]);
  const patch: Patch<'item'> = Object.fromEntries(changed.map((name) => [name, wanted[name]]));
  return [updateRecord('item', item.id, patch)];
}
