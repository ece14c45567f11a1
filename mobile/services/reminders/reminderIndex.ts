import { whole, type RecordReader } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import { isWellAfter, reminderFor, type Reminder } from '@gtd/core/reminders/agenda';
import type { RecordChange } from '../sync/contract';

/** The account's reminders, found by one scan and then kept up from changes alone. */
export function createReminderIndex(records: RecordReader) {
  const byRecord = new Map<string, Reminder>();

  function update(entity: Entity, id: string, record: Stored | undefined): boolean {
    if (entity !== 'item' && entity !== 'appointment') return false;
    const reminder = reminderFor(entity, record);
    const slot = `${entity}/${id}`;
    const createdAt = whole(record)?.createdAt;
    // A reminder that was past when its record was made, as in an overdue series, never came due.
    if (!createdAt || !reminder || isWellAfter(createdAt, reminder)) return byRecord.delete(slot);

    const known = byRecord.get(slot);
    byRecord.set(slot, reminder);
    return JSON.stringify(known) !== JSON.stringify(reminder);
  }

  for (const entity of ['item', 'appointment'] as const) {
    for (const record of records.all(entity)) {
      if (reminderFor(entity, record)) update(entity, record.id, record);
    }
  }

  return {
    all: () => byRecord.values(),
    /** Takes changes in, and tells whether any reminder differs for them. */
    apply: (changes: readonly RecordChange[]) =>
      changes.reduce((any, { entity, id, after }) => update(entity, id, after) || any, false),
  };
}
