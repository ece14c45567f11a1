import { madeFrom } from '../editing/typedText';
import { LIMITS } from '../limits';
import { isEntity } from '../records/entities';
import { laterFields } from '../records/fieldLists';
import { fitsLength } from '../records/fields';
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
  const conflict = followConversion(records, withDefaults('conflict', stored));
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

/** A notice about the words of an item that has since been converted is about what it became. */
function followConversion(records: RecordReader, conflict: Conflict): Conflict {
  const { entity, recordId: id, losingFields, sides } = conflict;
  const isAboutWords = Object.keys(losingFields).every(
    (name) => name === 'title' || name === 'notes',
  );
  if (entity !== 'item' || conflict.keptOutcome || !isAboutWords) return conflict;
  const made = madeFrom(records, id);
  // A title that is too long for a name can only go back to the item.
  const fits =
    made?.entity !== 'project' || fitsLength(String(losingFields.title ?? ''), LIMITS.projectName);
  if (!made || !fits) return conflict;

  const renamed = <Value>(fields: Record<string, Value>) =>
    Object.fromEntries(
      Object.entries(fields).map(([name, value]) => [
        name === 'title' ? made.titleField : name,
        value,
      ]),
    );
  return {
    ...conflict,
    entity: made.entity,
    recordId: made.id,
    losingFields: renamed(losingFields),
    sides: renamed(sides),
  };
}

/** Where only some lines of a text lost, they are set into the text as it is now. */
function withLaterEdits({ losingFields, origins }: Conflict, name: string, current: unknown) {
  const [lost, origin] = [losingFields[name], origins[name]];
  if (!origin || typeof lost !== 'string' || typeof current !== 'string') return lost;
  return mergeText(textBefore(lost, origin), current, lost)?.kept ?? lost;
}
