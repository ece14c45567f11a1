import { compareText } from '../records/order';
import type { Item } from '../records/types';
import { addDaysTo } from '../time/dates';
import { byOrder } from './ordering';

/** Today's sections of items, in the order in which they are shown. */
export const TODAY_SECTIONS = ['overdue', 'due', 'planned', 'followUp'] as const;
export type TodaySection = (typeof TODAY_SECTIONS)[number];

const DAYS_AHEAD = 7;

/** The day on which an item comes to Today: its start date, or else its due date. */
export function arrivalOf({ status, deleted, startDate, dueDate }: Item): string | null {
  return status === 'open' && !deleted ? (startDate ?? dueDate) : null;
}

/** Where an item is on Today, if it is there. Nothing about its project keeps it away. */
export function sectionOf(item: Item, today: string): TodaySection | null {
  const arrival = arrivalOf(item);
  if (arrival === null || arrival > today) return null;
  if (item.kind !== 'action') return 'followUp';
  if (item.dueDate === null || item.dueDate > today) return 'planned';
  return item.dueDate < today ? 'overdue' : 'due';
}

const byPriority = (a: Item, b: Item) => b.priority - a.priority || byOrder(a, b);
const byDueDate = (a: Item, b: Item) => compareText(a.dueDate ?? '', b.dueDate ?? '');

/** The earliest to arrive first, then by priority, then as in Next Actions. */
export function byArrival(a: Item, b: Item): number {
  return compareText(arrivalOf(a) ?? '', arrivalOf(b) ?? '') || byPriority(a, b);
}

/** The last day of "Next 7 days". */
export const weekAheadEnd = (today: string) => addDaysTo(today, DAYS_AHEAD);

/** Sorts dated items, given in `byArrival` order, into Today's sections and the coming days. */
export function planOfDay(dated: readonly Item[], today: string) {
  const sections: Record<TodaySection, Item[]> = {
    overdue: [],
    due: [],
    planned: [],
    followUp: [],
  };
  const ahead = new Map<string, Item[]>();
  for (let days = 1; days <= DAYS_AHEAD; days++) ahead.set(addDaysTo(today, days), []);

  for (const item of dated) {
    const section = sectionOf(item, today);
    const list = section ? sections[section] : ahead.get(arrivalOf(item) ?? '');
    if (!list) break;
    list.push(item);
  }
  sections.overdue.sort((a, b) => byDueDate(a, b) || byPriority(a, b));
  sections.due.sort(byPriority);
  sections.planned.sort(byPriority);
  return { sections, ahead };
}
