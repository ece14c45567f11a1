import { getLive, whole, type RecordReader } from '../records/reader';
import type { Conflict, Entity, Records } from '../records/types';
import { fieldGroups, type Values } from '../sync/fieldGroups';

/** A conflict, read against its record as that now stands. */
export interface Notice {
  conflict: Conflict;
  /** Undefined if this device doesn't hold the record's content. */
  record: Records[Entity] | undefined;
  /** The values that stand. */
  kept: Values;
  /** The values that lost, of the fields that the entity has. */
  replaced: Values;
  /** Whether what lost was the record's deletion. */
  lostDeletion: boolean;
}

/** The notice of a conflict, unless it has been dealt with. */
export function readNotice(records: RecordReader, conflictId: string): Notice | undefined {
  const conflict = getLive(records, 'conflict', conflictId);
  if (!conflict) return undefined;
  const { entity, recordId, losingFields } = conflict;
  const record = whole(records.get(entity, recordId));
  const names = fieldGroups(entity)
    .flat()
    .filter((name) => name in losingFields);
  return {
    conflict,
    record,
    kept: { ...record },
    replaced: Object.fromEntries(names.map((name) => [name, losingFields[name]])),
    lostDeletion: losingFields.deleted === true,
  };
}
