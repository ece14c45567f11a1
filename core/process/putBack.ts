import { reopenItem } from '../actions/edits';
import { updateRecord, type Edit } from '../records/edits';
import type { RuleInput } from '../records/reader';

/** Returns an item to the Inbox from wherever it was sent, so that it can be processed anew. */
export function putBackInInbox(input: RuleInput, id: string): Edit[] {
  const fields = { deleted: false, kind: 'inbox', status: 'open', completedAt: null } as const;
  return [...reopenItem(input, id), updateRecord('item', id, fields)];
}
