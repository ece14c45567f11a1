import { deleteRecord, type Edit } from '../records/edits';
import { getLive, type RecordReader } from '../records/reader';
import type { Entity } from '../records/types';
import { ENTRY_ENTITIES } from './entries';

// A record is withdrawn when the action that made it is taken back, and its words live on elsewhere.
// The user never threw it away, so the Trash does not list it.

const mark = (entity: Entity, id: string, withdrawn: boolean): Edit => ({
  op: 'update',
  entity,
  id,
  fields: { withdrawn },
});

/** Whether a record bears the mark. */
export const isWithdrawn = (record?: object) =>
  !!record && 'withdrawn' in record && record.withdrawn === true;

/** Deletes a record without a copy in the Trash. */
export function withdrawRecord(entity: Entity, id: string): Edit[] {
  const listed = ENTRY_ENTITIES.some((other) => other === entity);
  return [...(listed ? [mark(entity, id, true)] : []), deleteRecord(entity, id)];
}

/** Deletes a record so that the Trash lists it, even one that was once withdrawn and that an edit revived. */
export function deleteIntoTrash(records: RecordReader, entity: Entity, id: string): Edit[] {
  const marked = isWithdrawn(getLive(records, entity, id));
  return [...(marked ? [mark(entity, id, false)] : []), deleteRecord(entity, id)];
}
