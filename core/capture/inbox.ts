import { byOrder } from '../actions/ordering';
import { listOf } from '../lists/itemLists';
import { compareText } from '../records/order';
import type { Item } from '../records/types';

/** Whether an item still waits to be processed. */
export const isInInbox = (item: Item) => !item.deleted && listOf(item) === 'inbox';

/** The Inbox's order: newest first, and the items of one paste as they were listed. */
export function newestFirst(a: Item, b: Item): number {
  return compareText(b.createdAt, a.createdAt) || byOrder(a, b);
}

/** The item that comes up after this one: the next, or the first after the last. Null if there is no other. */
export function itemAfter(inbox: readonly string[], id: string): string | null {
  const next = inbox[(inbox.indexOf(id) + 1) % inbox.length];
  return next === undefined || next === id ? null : next;
}
