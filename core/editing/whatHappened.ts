import type { RecordReader } from '../records/reader';
import type { Records } from '../records/types';
import { LIST_NAMES, PROJECT_STATUS_NAMES } from '../words';
import { madeFrom } from './typedText';

/** The kinds of record that have an editor. */
export type EditedEntity = 'item' | 'project' | 'appointment' | 'context';

type Edited = Records[EditedEntity];

/**
 * What became of a record between two states, as in "Marked done". Null if only its fields
 * changed, which an editor shows by itself.
 */
export function whatHappened(records: RecordReader, before: Edited, after: Edited): string | null {
  if (before.deleted !== after.deleted) {
    if (!after.deleted) return 'Restored';
    const made = madeFrom(records, after.id);
    if (!made) return 'Deleted';
    return made.entity === 'project' ? 'Made a project' : 'Made an appointment';
  }
  if ('kind' in before && 'kind' in after) {
    if (before.status !== after.status) return ITEM_STATUSES[after.status];
    return before.kind === after.kind ? null : `Moved to ${LIST_NAMES[after.kind]}`;
  }
  if ('outcome' in before && 'outcome' in after && before.status !== after.status) {
    return `Set to “${PROJECT_STATUS_NAMES[after.status]}”`;
  }
  if ('startsAt' in before && 'startsAt' in after) {
    const moved = before.startsAt !== after.startsAt || before.endsAt !== after.endsAt;
    return moved ? 'Moved to another time' : null;
  }
  return null;
}

const ITEM_STATUSES = { open: 'Reopened', done: 'Marked done', cancelled: 'Cancelled' };
