import { live } from '../records/reader';
import type { Conflict, Fields, Stored } from '../records/types';
import type { Beaten } from './Draft';
import { missedValues, type Values } from './fieldGroups';
import type { History, Loss } from './history';
import type { Sender, Write } from './readEntry';

// Forgetting a loss only leaves a notice that could have been withdrawn.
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
export function newNotice(fields: Fields<'conflict'>, scene: NoticeScene): Conflict {
  const { noticeId: id, sender } = scene;
  const { userId } = sender;
  const createdAt = new Date(sender.now).toISOString();
  return { ...fields, id, userId, version: 1, createdAt, updatedAt: createdAt, deleted: false };
}

/** The conflict record for the beaten values that a person would miss, and the losses to remember. */
export function raiseNotice(write: Write, beaten: Beaten[], version: number, scene: NoticeScene) {
  const losingFields: Values = {};
  const losses: Loss[] = [];
  let losingDeviceId: string | undefined;
  for (const { values, device, by = version, recovered } of beaten) {
    for (const [field, value] of Object.entries(missedValues(write.entity, values))) {
      losingFields[field] = value;
      if (losingDeviceId !== write.device) losingDeviceId = device;
      if (!recovered) losses.push({ conflictId: scene.noticeId, device, field, beatenAt: by });
    }
  }
  if (losingDeviceId === undefined) return { notice: undefined, losses };
  const fields = { entity: write.entity, recordId: write.id, losingFields, losingDeviceId };
  return { notice: newNotice(fields, scene), losses };
}

/**
 * A draft that its own device replaced is no loss. If the device sets a field again before it has
 * seen what beat its earlier value, that value is taken out of its conflict record.
 */
export function withdrawDrafts(write: Write, { losses = [] }: History, scene: NoticeScene) {
  const isSet = (field: string) =>
    field === 'deleted' ? write.setsDeleted : write.groups.some((group) => group.includes(field));
  const remaining: Loss[] = [];
  const amended = new Map<string, Conflict>();

  for (const loss of losses) {
    if (loss.device !== write.device || !isSet(loss.field)) remaining.push(loss);
    else if (write.base > 0 && write.base < loss.beatenAt) withdraw(loss);
  }
  return { amended: [...amended.values()], remaining: remaining.slice(-REMEMBERED_LOSSES) };

  function withdraw({ conflictId, field }: Loss) {
    const stored = live<'conflict'>(scene.conflicts.get(conflictId));
    if (!stored || !(field in stored.losingFields)) return;
    const kept = Object.entries((amended.get(conflictId) ?? stored).losingFields).filter(
      ([name]) => name !== field,
    );
    const losingFields = Object.fromEntries(kept);
    amended.set(
      conflictId,
      revised(stored, { losingFields, deleted: kept.length === 0 }, scene.sender.now),
    );
  }
}

/** The next version of a conflict record. */
export function revised(conflict: Conflict, patch: Partial<Conflict>, at: number): Conflict {
  const updatedAt = new Date(Math.max(at, Date.parse(conflict.updatedAt))).toISOString();
  return { ...conflict, ...patch, version: conflict.version + 1, updatedAt };
}
