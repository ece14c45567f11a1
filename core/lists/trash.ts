import { trashItem } from '../actions/edits';
import { LIMITS } from '../limits';
import { appointmentIdFor, projectIdFor } from '../records/derivedIds';
import type { Edit } from '../records/edits';
import { latestFirst } from '../records/order';
import type { RecordReader, RuleInput } from '../records/reader';
import type { Entity, Item, Stored } from '../records/types';
import { addMsTo } from '../time/instants';
import { DAY_MS } from '../time/units';
import { deleteSession } from '../workSessions/edits';
import { entriesWhere, type Entry } from './entries';
import { deleteIntoTrash } from './withdrawal';

const KEPT_MS = LIMITS.trashDays * DAY_MS;

/** Deletes a record of any entity, with what has to follow from that. */
export function trashRecord(input: RuleInput, entity: Entity, id: string): Edit[] {
  if (entity === 'item') return trashItem(input, id);
  if (entity === 'workSession') return deleteSession(input, id);
  return deleteIntoTrash(input.records, entity, id);
}

/** What was deleted in the last 30 days and can be restored, latest first. */
export function trashEntries(records: RecordReader, now: string): Entry[] {
  const cutoff = addMsTo(now, -KEPT_MS);
  const byDeletion = latestFirst((record: Entry['record']) => record.updatedAt);
  return entriesWhere(records, (record) => record.deleted && record.updatedAt > cutoff)
    .filter(({ record }) => !record.withdrawn)
    .filter((entry) => entry.entity !== 'item' || !wasConverted(entry.record, records))
    .sort((a, b) => byDeletion(a.record, b.record));
}

/** For how many more days, the current one included, a deleted record can be restored. */
export function daysLeftInTrash(record: Entry['record'], now: string): number {
  const left = Date.parse(record.updatedAt) + KEPT_MS - Date.parse(now);
  return Math.min(LIMITS.trashDays, Math.max(1, Math.ceil(left / DAY_MS)));
}

// Deriving an id hashes, which is too slow to repeat for a full Trash at every change.
const derivedIds = new WeakMap<Item, Record<'project' | 'appointment', string>>();

function idsFrom(item: Item) {
  const { id } = item;
  const ids = derivedIds.get(item) ?? {
    project: projectIdFor(id),
    appointment: appointmentIdFor(id),
  };
  derivedIds.set(item, ids);
  return ids;
}

/**
 * An inbox item that became a project or appointment is a tombstone too, but it lives on in that record.
 * If the change was undone and the item deleted afterwards, it does belong in the Trash.
 */
function wasConverted(item: Item, records: RecordReader): boolean {
  if (item.kind !== 'inbox') return false;
  const ids = idsFrom(item);
  const outlivedItem = (made: Stored | undefined) =>
    made !== undefined && (!made.deleted || made.updatedAt > item.updatedAt);
  return (
    outlivedItem(records.get('project', ids.project)) ||
    outlivedItem(records.get('appointment', ids.appointment))
  );
}
