import { isEntity } from '../records/entities';
import { laterFields } from '../records/fieldLists';
import { getLive, whole, type RecordReader } from '../records/reader';
import type { Conflict, Entity, Records, Values } from '../records/types';
import { withDefaults } from '../records/versions';
import { fieldGroups, pick } from '../sync/fieldGroups';
import { mergeText } from '../sync/mergeText';
import { textBefore } from '../sync/textOrigin';

/** A conflict, read against its record as that now stands. */
export interface Notice {
  conflict: Conflict;
  /** Undefined if this device doesn't hold the record's content. */
  record: Records[Entity] | undefined;
  /** The values that stand. */
  kept: Values;
  /** The values that lost. */
  replaced: Values;
  /** Whether what lost was the record's deletion. */
  lostDeletion: boolean;
  /** What another device made of the same item, if that stands and this record does not. */
  keptOutcome: { entity: Entity; record: Records[Entity] } | undefined;
}

/** Whether this release can show a conflict. One about a later kind of record waits for an upgrade. */
export const isReadable = ({ entity }: Conflict) => isEntity(entity);

/** The record on which a notice is marked: the outcome that stands, or else the one that it is about. */
export const markedRecord = ({ entity, recordId, keptOutcome }: Conflict) =>
  keptOutcome && isEntity(keptOutcome.entity) ? keptOutcome : { entity, id: recordId };

/** The notice of a conflict, unless it has been dealt with. */
export function readNotice(records: RecordReader, conflictId: string): Notice | undefined {
  const stored = getLive(records, 'conflict', conflictId);
  if (!stored || !isReadable(stored)) return undefined;
  const conflict = withDefaults('conflict', stored);
  const { entity, recordId, losingFields } = conflict;
  const record = whole(records.get(entity, recordId));
  const kept: Values = { ...record };

  const names = fieldGroups(entity)
    .flat()
    .filter((name) => name in losingFields);
  const replaced = { ...pick(losingFields, names), ...laterFields(entity, losingFields) };
  for (const name of names) replaced[name] = withLaterEdits(conflict, name, kept[name]);

  const marked = markedRecord(conflict);
  const standing = record?.deleted && getLive(records, marked.entity, marked.id);
  const keptOutcome = standing ? { entity: marked.entity, record: standing } : undefined;
  return {
    conflict,
    record,
    kept,
    replaced,
    lostDeletion: losingFields.deleted === true,
    keptOutcome,
  };
}

/** Where only some lines of a text lost, they are set into the text as it is now. */
function withLaterEdits({ losingFields, origins }: Conflict, name: string, current: unknown) {
  const [lost, origin] = [losingFields[name], origins[name]];
  if (!origin || typeof lost !== 'string' || typeof current !== 'string') return lost;
  return mergeText(textBefore(lost, origin), current, lost)?.kept ?? lost;
}
