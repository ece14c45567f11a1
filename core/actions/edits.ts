import { deleteIntoTrash, withdrawRecord } from '../lists/withdrawal';
import { takesTurns } from '../projects/turns';
import { successorId } from '../records/derivedIds';
import { createRecord, deriveRecord, updateRecord, type Edit, type Patch } from '../records/edits';
import { getLive, whole, type RecordReader, type RuleInput } from '../records/reader';
import type { FieldsInput, Item } from '../records/types';
import { dateInZone } from '../time/zone';
import { stopSessionsFor } from '../workSessions/edits';
import { sortOrderAt } from './ordering';
import { caughtUpSchedule, checkCanGoOn, isUntouched, seriesChange, successorOf } from './series';

/** A new open action, at the end of its group. */
export function newAction({ newId, now }: RuleInput, fields: FieldsInput<'item'>): Edit[] {
  return [
    createRecord('item', newId(), { kind: 'action', sortOrder: sortOrderAt(now), ...fields }),
  ];
}

/**
 * Ticks an item off, stops work on it, and makes the next instance if it repeats. An inbox item
 * becomes a finished action, as the two-minute rule has it.
 */
export function finishItem(input: RuleInput, id: string): Edit[] {
  const { records, user, now } = input;
  const item = getLive(records, 'item', id);
  if (item?.status !== 'open') return [];
  checkCanGoOn(item);

  const becomes = item.kind === 'inbox' ? ({ kind: 'action' } as const) : {};
  const edits = [
    updateRecord('item', id, { ...becomes, status: 'done', completedAt: now }),
    ...stopSessionsFor(input, id),
  ];
  const successor = successorOf({ ...item, ...becomes }, now, user.timezone);
  if (successor && !getLive(records, 'item', successorId(id))) {
    // It replaces the one in the Trash, if there is one, whose own words must not be lost with it.
    const trashed = whole<'item'>(records.get('item', successorId(id)));
    const words = trashed && !trashed.withdrawn && { title: trashed.title, notes: trashed.notes };
    // In its old place it would keep the project's other actions waiting for good.
    const goesLast = takesTurns(getLive(records, 'project', item.projectId));
    const place = goesLast && { sortOrder: sortOrderAt(now) };
    // First, so that the server knows where another device's edit of the item is to go.
    edits.unshift(deriveRecord('item', successorId(id), { ...successor, ...words, ...place }, []));
  }
  return edits;
}

/** The first instance after this one that is still open, if the series has one. */
export function nextOpenInstance(records: RecordReader, id: string): Item | undefined {
  let next = getLive(records, 'item', successorId(id));
  while (next && next.status !== 'open') next = getLive(records, 'item', successorId(next.id));
  return next;
}

/** Takes a tick back, and with it the next instance if no one has touched that. */
export function reopenItem({ records, user }: RuleInput, id: string): Edit[] {
  const item = getLive(records, 'item', id);
  if (!item || item.status === 'open') return [];

  const edits = [updateRecord('item', id, { status: 'open', completedAt: null })];
  const successor = getLive(records, 'item', successorId(id));
  if (successor?.status === 'open' && isUntouched(successor, item, user.timezone)) {
    edits.push(...withdrawRecord('item', successor.id));
  }
  return edits;
}

/** Moves an item to the trash, and stops work on it. */
export function trashItem(input: RuleInput, id: string): Edit[] {
  return [...deleteIntoTrash(input.records, 'item', id), ...stopSessionsFor(input, id)];
}

/** Changes fields by hand. A new due date or repeat rule makes the series count from the due date. */
export function changeItem({ records, now }: RuleInput, id: string, patch: Patch<'item'>): Edit[] {
  const item = getLive(records, 'item', id);
  if (!item) return [];
  const waits = patch.kind === 'waiting' && item.kind !== 'waiting' && { waitingSince: now };
  return [updateRecord('item', id, { ...patch, ...waits, ...seriesChange(item, patch) })];
}

/** Moves an item to another list, also out of Done. An action goes to the end of its group. */
export function moveToKind(input: RuleInput, id: string, kind: Item['kind']): Edit[] {
  const place = kind === 'action' ? { sortOrder: sortOrderAt(input.now) } : {};
  return [...reopenItem(input, id), ...changeItem(input, id, { kind, ...place })];
}

/** Moves an overdue repeating action on to its series' first date from today on. */
export function skipMissed({ records, user, now }: RuleInput, id: string): Edit[] {
  const item = getLive(records, 'item', id);
  const schedule = item && caughtUpSchedule(item, dateInZone(now, user.timezone), user.timezone);
  return schedule ? [updateRecord('item', id, schedule)] : [];
}
