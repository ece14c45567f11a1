import type { Item } from '@gtd/core/records/types';

/** What one item of each kind is called, and what its list is. */
export const KIND_WORDS: Record<Item['kind'], { one: string; list: string }> = {
  inbox: { one: 'Inbox item', list: 'Inbox' },
  action: { one: 'Action', list: 'Next Actions' },
  waiting: { one: 'Waiting for', list: 'Waiting' },
  someday: { one: 'Someday', list: 'Someday' },
  reference: { one: 'Reference', list: 'Reference' },
};
