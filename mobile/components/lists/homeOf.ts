import type { Entry } from '@gtd/core/lists/entries';
import { listOf } from '@gtd/core/lists/itemLists';
import type { IconName } from '../Icon';

const HOMES = {
  inbox: { text: 'Inbox', icon: 'inbox' },
  action: { text: 'Next action', icon: 'check-square-o' },
  waiting: { text: 'Waiting', icon: 'hourglass-half' },
  someday: { text: 'Someday', icon: 'lightbulb-o' },
  reference: { text: 'Reference', icon: 'book' },
  done: { text: 'Done', icon: 'check' },
  project: { text: 'Project', icon: 'folder-o' },
  appointment: { text: 'Appointment', icon: 'calendar' },
} as const satisfies Record<string, { text: string; icon: IconName }>;

/** Where a record belongs, as a fact for a row of a mixed list. */
export const homeOf = (entry: Entry) =>
  HOMES[entry.entity === 'item' ? listOf(entry.record) : entry.entity];
