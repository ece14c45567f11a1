import { earliestFirst, latestFirst } from '../records/order';
import type { Item } from '../records/types';
import { LIST_NAMES } from '../words';

/** The plain lists of items. With the Inbox and Next Actions they hold every item that is not deleted. */
export type ItemListName = keyof typeof LIST_ORDER;

/** Whether a later release has put an item in a list that this one lacks. */
export const isOfLaterKind = ({ kind }: Item) => !(kind in LIST_NAMES);

/** What is said of such an item. */
export const LATER_KIND_WORDS = 'In a list that needs a newer version of the app';

/** Where an item is listed: a finished or cancelled one in Done, any other by its kind, or else in the Inbox. */
export function listOf(item: Item) {
  if (item.status !== 'open') return 'done';
  return isOfLaterKind(item) ? 'inbox' : item.kind;
}

/** When an item was finished or cancelled. */
export const closedAt = (item: Item) => item.completedAt ?? item.updatedAt;

/** Since when an item has waited. */
export const waitedSince = (item: Item) => item.waitingSince ?? item.createdAt;

const createdAt = (item: Item) => item.createdAt;

/** Each list's order. What has waited longest needs chasing first. */
export const LIST_ORDER = {
  waiting: earliestFirst(waitedSince),
  someday: latestFirst(createdAt),
  reference: latestFirst(createdAt),
  done: latestFirst(closedAt),
};
