import { isInInbox, newestFirst } from '@gtd/core/capture/inbox';
import { defineList } from './liveIndex';

/** The items that wait to be processed. */
export const inboxList = defineList({ entity: 'item', where: isInInbox, order: newestFirst });
