import { isInInbox, newestFirst } from '@gtd/core/capture/inbox';
import { currentAccount } from './account';
import { defineList, indexOf } from './liveIndex';

/** The items that wait to be processed. */
export const inboxList = defineList({ entity: 'item', where: isInInbox, order: newestFirst });

/** The item at the top of the Inbox, outside React. */
export const topOfInbox = () =>
  indexOf(currentAccount().engine.records, inboxList).group().records[0];
