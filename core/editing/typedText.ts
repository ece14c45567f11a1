import { appointmentIdFor, projectIdFor } from '../records/derivedIds';
import { deleteRecord, type Edit } from '../records/edits';
import { getLive, whole, type RecordReader } from '../records/reader';
import type { Entity } from '../records/types';

/** One text field of one record. */
export interface TextTarget {
  entity: Entity;
  id: string;
  field: string;
}

/** The project or appointment that has taken a processed item's place. */
export function madeFrom(records: RecordReader, itemId: string) {
  if (!records.get('item', itemId)?.deleted) return undefined;
  const made = [
    { entity: 'project', id: projectIdFor(itemId), titleField: 'name' },
    { entity: 'appointment', id: appointmentIdFor(itemId), titleField: 'title' },
  ] as const;
  return made.find(({ entity, id }) => getLive(records, entity, id));
}

/** Where a text is now. An item's title and notes move to the project or appointment made of it. */
export function homeOf(records: RecordReader, target: TextTarget): TextTarget {
  const moves = target.entity === 'item' && ['title', 'notes'].includes(target.field);
  const made = moves && madeFrom(records, target.id);
  if (!made) return target;
  const field = target.field === 'title' ? made.titleField : target.field;
  return { entity: made.entity, id: made.id, field };
}

/** The text as it is stored, even in the Trash; '' if there is none. */
export function storedText(records: RecordReader, target: TextTarget): string {
  const { entity, id, field } = homeOf(records, target);
  const fields: Record<string, unknown> = { ...whole(records.get(entity, id)) };
  return typeof fields[field] === 'string' ? fields[field] : '';
}

/**
 * Sends the edits that save a typed text after its record. Words typed into a deleted record join
 * it in the Trash, where any other edit would bring it back. `grewFrom` is the text that typing
 * started from, with which another device's change to the same text is merged.
 */
export function followRecord(
  records: RecordReader,
  target: TextTarget,
  edits: readonly Edit[],
  grewFrom?: string,
): Edit[] {
  const home = homeOf(records, target);
  const { entity, id, field } = home;
  // A day has no Trash to be restored from.
  const inTrash = entity !== 'dayRecord' && records.get(entity, id)?.deleted;

  return edits.flatMap((edit) => {
    if (edit.op !== 'update' || edit.id !== target.id) return [edit];
    const fields = home === target ? edit.fields : { [field]: edit.fields[target.field] };
    const origin = grewFrom === undefined ? undefined : { [field]: grewFrom };
    const followed = { ...edit, entity, id, fields, grewFrom: origin };
    return inTrash ? [followed, deleteRecord(entity, id)] : [followed];
  });
}
