import { earliestFirst, latestFirst } from '../records/order';
import type { Item } from '../records/types';

/** The plain lists of items. With the Inbox and Next Actions they hold every item that is not deleted. */
export type ItemListName = 'waiting' | 'someday' | 'reference' | 'done';

/** Where an item is listed: a finished or cancelled one in Done, any other by its kind. */
export const listOf = (item: Item) => (item.status === 'open' ? item.kind : 'done');

/** When an item was finished or cancelled. */
export const closedAt = (item: Item) => item.completedAt ?? item.updatedAt;

const createdAt = (item: Item) => item.createdAt;

/** Each list's order. What has waited longest needs chasing first. */
export const LIST_ORDER = {
  waiting: earliestFirst(createdAt),
  someday: latestFirst(createdAt),
  reference: latestFirst(createdAt),
  done: latestFirst(closedAt),
};
