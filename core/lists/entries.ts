import { whole, type RecordReader } from '../records/reader';
import type { Appointment, Item, Project } from '../records/types';

/** A row of a list that mixes items, projects and appointments, as Trash and Search do. */
export type Entry =
  | { entity: 'item'; record: Item }
  | { entity: 'project'; record: Project }
  | { entity: 'appointment'; record: Appointment };

/** The entities that an entry can hold. */
export const ENTRY_ENTITIES = ['item', 'project', 'appointment'] as const;

/** Every item, project and appointment that still has its content and passes the test. */
export function entriesWhere(
  records: RecordReader,
  test: (record: Entry['record']) => boolean,
): Entry[] {
  const entries: Entry[] = [];
  for (const entity of ENTRY_ENTITIES) {
    for (const stored of records.all(entity)) {
      const record = whole<typeof entity>(stored);
      if (record && test(record)) entries.push({ entity, record } as Entry);
    }
  }
  return entries;
}

/** The item, project or appointment of this id, even from the Trash. */
export function entryOf(records: RecordReader, id: string): Entry | undefined {
  for (const entity of ENTRY_ENTITIES) {
    const record = whole<typeof entity>(records.get(entity, id));
    if (record) return { entity, record } as Entry;
  }
  return undefined;
}

/** What an item, project or appointment is called. */
export const titleOf = (record: Entry['record']) => ('name' in record ? record.name : record.title);
