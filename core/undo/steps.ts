import { revertSettings } from '../greenDays/undoSettings';
import { deleteIntoTrash, isWithdrawn, withdrawRecord } from '../lists/withdrawal';
import { deleteRecord, type Edit } from '../records/edits';
import { defaultsOf, fieldsOf, textsOf } from '../records/fieldLists';
import { allLive, live, whole, type RecordReader } from '../records/reader';
import type { Entity, Records, User } from '../records/types';
import { withDefaults } from '../records/versions';
import { pick, sameValue, type Values } from '../sync/fieldGroups';

/** One record on either side of a user's action. A missing or deleted record is undefined. */
export interface Change {
  entity: Entity;
  id: string;
  before: Records[Entity] | undefined;
  after: Records[Entity] | undefined;
  /** Whether it came back from the Trash, which is where Undo then returns it. */
  restored: boolean;
}

/** One action of the user's, as Undo remembers it. */
export interface Step {
  changes: Change[];
  /** Whether the words of the records that it made live on elsewhere, so the Trash needs no copy. */
  madeCopies: boolean;
}

/** Call it before saving the edits. The function that it returns, called afterwards, gives their step. */
export function watchStep(edits: readonly Edit[], records: RecordReader): () => Step {
  const read = ({ entity, id }: Edit) => live(records.get(entity, id));
  const firsts = new Map<string, Edit>();
  for (const edit of edits) if (!firsts.has(edit.id)) firsts.set(edit.id, edit);
  const watched = [...firsts.values()].map((edit) => {
    const stored = whole(records.get(edit.entity, edit.id));
    return { edit, before: read(edit), restored: !!stored?.deleted && !isWithdrawn(stored) };
  });
  return () => ({
    changes: watched
      .map(({ edit, ...was }) => ({ entity: edit.entity, id: edit.id, ...was, after: read(edit) }))
      .filter(({ before, after }) => before !== after),
    // A record with a derived id is made from another one, which Undo brings back.
    madeCopies: edits.some((edit) => edit.op === 'create' && edit.chosen !== undefined),
  });
}

/** Two saves of one stretch of typing as one step, unless another device wrote there in between. */
export function joinSteps(first: Step, second: Step): Step | undefined {
  const [earlier, later] = [first.changes[0], second.changes[0]];
  if (first.changes.length > 1 || second.changes.length > 1) return undefined;
  if (!earlier?.after || !later?.before || earlier.id !== later.id) return undefined;
  const between = changedFields({ ...later, before: earlier.after, after: later.before });
  if (between.length > 0) return undefined;
  return { ...first, changes: [{ ...earlier, after: later.after }] };
}

/** The fields whose values differ on the two sides of a change. */
export function changedFields({ entity, before, after }: Change): string[] {
  if (!before || !after) return [];
  const [was, is] = [valuesOf(entity, before), valuesOf(entity, after)];
  return [...fieldsOf(entity).keys()].filter(
    (name) => name !== 'withdrawn' && !sameValue(was[name], is[name]),
  );
}

/**
 * The edits that take a step back, whole. If that would undo or strand later work, it names the
 * change that is in the way instead. Later changes to other fields are kept.
 */
export function takeBack(
  step: Step,
  records: RecordReader,
  now: string,
): { edits: Edit[] } | { blocked: Change } {
  const edits: Edit[] = [];
  for (const change of [...step.changes].reverse()) {
    const reverting = revert(change, step, records, now);
    if (!reverting) {
      const after = live(records.get(change.entity, change.id)) ?? change.after;
      return { blocked: { ...change, after } };
    }
    edits.push(...reverting);
  }
  return { edits };
}

function revert(
  change: Change,
  step: Step,
  records: RecordReader,
  now: string,
): Edit[] | undefined {
  const { entity, id, before, after } = change;
  const current = live(records.get(entity, id));
  if (!after) return current ? [] : bringBack(change, records);
  if (!current) return before ? undefined : [];
  // A day exists without its record, which stays for whatever else is written on that day.
  if (entity === 'dayRecord' && !before) {
    return revert({ ...change, before: { ...after, ...defaultsOf(entity) } }, step, records, now);
  }
  if (entity === 'user' && changedFields(change).some((name) => name.endsWith('History'))) {
    return revertSettings({ before: before as User, after: after as User }, current as User, now);
  }

  const since = changedFields({ ...change, before: after, after: current });
  // A row that was merely moved since stands in the way of nothing.
  const laterWork = since.filter((name) => name !== 'sortOrder');
  if (!before) {
    if (laterWork.length > 0) return undefined;
    if (change.restored) return deleteIntoTrash(records, entity, id);
    if (isUsedOutside(step, change, records)) return undefined;
    return step.madeCopies ? withdrawRecord(entity, id) : [deleteRecord(entity, id)];
  }

  const left = changedFields({ ...change, after: current });
  const ours = changedFields(change).filter((name) => left.includes(name));
  const names = ours.filter((name) => !since.includes(name));
  if (ours.some((name) => laterWork.includes(name))) return undefined;
  if (names.length === 0) return ours.length > 0 ? undefined : [];
  return [{ op: 'update', entity, id, fields: pick(valuesOf(entity, before), names) }];
}

function bringBack(change: Change, records: RecordReader): Edit[] | undefined {
  const { entity, id, before } = change;
  const tombstone = whole(records.get(entity, id));
  if (!before || !tombstone) return undefined;
  // A record with a derived id may have been made anew since. Words typed into a deleted one stay.
  const withdrawn = isWithdrawn(tombstone);
  const kept: readonly string[] = withdrawn ? [] : textsOf(entity);
  const names = changedFields({ ...change, after: tombstone }).filter(
    (name) => !kept.includes(name),
  );
  const fields = {
    ...pick(valuesOf(entity, before), names),
    ...(withdrawn && { withdrawn: false }),
  };
  return [{ op: 'update', entity, id, fields: { ...fields, deleted: false } }];
}

/** Whether an item that the step knows nothing of has been filed under a project or context. */
function isUsedOutside(step: Step, { entity, id }: Change, records: RecordReader): boolean {
  if (entity !== 'project' && entity !== 'context') return false;
  return allLive(records, 'item').some(
    (item) => item[`${entity}Id`] === id && !step.changes.some((change) => change.id === item.id),
  );
}

const valuesOf = (entity: Entity, record: Records[Entity]): Values => ({
  ...withDefaults(entity, record),
});
