import { longTextsOf } from '../records/fieldLists';
import { live } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Conflict, FieldsInput, Stored } from '../records/types';
import type { Beaten, MergingRecord } from './MergingRecord';
import { missedValues, type Values } from './fieldGroups';
import { authorOf, type Loss, type Moment } from './history';
import type { Sender, Write } from './readEntry';
import { originOf, textBefore } from './textOrigin';

// Bounds a record's history. Past it, an old notice merely stays when it could have been withdrawn.
const REMEMBERED_LOSSES = 64;

/** What the merge needs to know of conflict records. */
export interface NoticeScene {
  sender: Sender;
  /** The id for a new conflict record: the entry's, unless that is taken. */
  noticeId: string;
  /** The records that the history's losses name. */
  conflicts: ReadonlyMap<string, Stored<'conflict'>>;
}

/** A new conflict record. */
export function newNotice(fields: FieldsInput<'conflict'>, scene: NoticeScene): Conflict {
  const { noticeId: id, sender } = scene;
  const { userId } = sender;
  const createdAt = new Date(sender.now).toISOString();
  const meta = { id, userId, version: 1, createdAt, updatedAt: createdAt, deleted: false };
  return { ...FIELD_SCHEMAS.conflict.parse(fields), ...meta };
}

const sideOf = ({ device, at }: Moment) => ({
  deviceId: authorOf(device),
  at: new Date(at).toISOString(),
  platform: null,
});

/** The conflict record for the beaten values that a person would miss, and the losses to remember. */
export function raiseNotice(write: Write, beaten: Beaten[], version: number, scene: NoticeScene) {
  const losingFields: Values = {};
  const origins: Conflict['origins'] = {};
  const sides: Conflict['sides'] = {};
  const losses: Loss[] = [];
  let device: string | undefined;

  for (const { values, loser, winner, by = version, keptText, ...how } of beaten) {
    for (const [field, value] of Object.entries(missedValues(write.entity, values))) {
      losingFields[field] = value;
      if (keptText !== undefined) origins[field] = originOf(keptText, String(value));
      if (device !== write.device) device = loser.device;
      if (how.recovered) continue;
      sides[field] = { kept: sideOf(winner), lost: sideOf(loser) };
      if (how.final) continue;
      const loss: Loss = { conflictId: scene.noticeId, device: loser.device, field, beatenAt: by };
      if (how.shared && longTextsOf(write.entity).includes(field)) loss.shared = true;
      losses.push(loss);
    }
  }
  if (device === undefined) return { notice: undefined, losses };
  const about = { entity: write.entity, recordId: write.id, losingDeviceId: authorOf(device) };
  return { notice: newNotice({ ...about, losingFields, origins, sides }, scene), losses };
}

/**
 * A draft that its own device replaced is no loss. If the device sets a field again before it has
 * seen what beat its earlier value, that value is taken out of its conflict record.
 */
export function withdrawDrafts(merging: MergingRecord, scene: NoticeScene) {
  const { write, current } = merging;
  const isSet = (field: string) => (field === 'deleted' ? write.setsDeleted : merging.sets(field));
  const remaining: Loss[] = [];
  const amended = new Map<string, Conflict>();

  for (const loss of current.history.losses ?? []) {
    const { conflictId, field } = loss;
    if (loss.device !== write.device || !isSet(field)) {
      remaining.push(loss);
      continue;
    }
    const stored = live<'conflict'>(scene.conflicts.get(conflictId));
    const isUnaware = write.relayedPast || (write.base > 0 && write.base < loss.beatenAt);
    if (!stored || !(field in stored.losingFields) || !isUnaware) continue;
    if (!isReplaced(merging, stored, loss)) {
      remaining.push(loss);
      continue;
    }
    const { losingFields } = amended.get(conflictId) ?? stored;
    const kept = Object.entries(losingFields).filter(([name]) => name !== field);
    const patch = { losingFields: Object.fromEntries(kept), deleted: kept.length === 0 };
    amended.set(conflictId, revised(stored, patch, scene.sender.now));
  }
  return { amended: [...amended.values()], remaining: remaining.slice(-REMEMBERED_LOSSES) };
}

/**
 * An edit of a long text replaces only the lines that it changed. A text that lost is replaced once
 * each of its lost lines has been retyped, or is in the record or the new notice.
 */
function isReplaced(
  merging: MergingRecord,
  { losingFields, origins }: Conflict,
  { field, shared }: Loss,
) {
  const { write, values, beaten } = merging;
  const [lost, origin] = [losingFields[field], origins?.[field]];
  if (typeof lost !== 'string' || (!origin && !(field in write.was))) return !shared;

  const linesIn = (text: unknown) => new Set(typeof text === 'string' ? text.split(/\r?\n/) : []);
  const stood = linesIn(origin && textBefore(lost, origin));
  const [before, after] = [linesIn(write.was[field]), linesIn(write.values[field])];
  const safe = [values.deleted ? {} : values, ...beaten.map((one) => one.values)].map((texts) =>
    linesIn(texts[field]),
  );
  const lostLines = [...linesIn(lost)].filter((line) => !stood.has(line));
  const isDealtWith = (line: string) =>
    (before.has(line) && !after.has(line)) || safe.some((lines) => lines.has(line));
  return lostLines.length > 0 && lostLines.every(isDealtWith);
}

/** The next version of a conflict record. */
export function revised(conflict: Conflict, patch: Partial<Conflict>, at: number): Conflict {
  const updatedAt = new Date(Math.max(at, Date.parse(conflict.updatedAt))).toISOString();
  return { ...conflict, ...patch, version: conflict.version + 1, updatedAt };
}
