import { LIMITS } from '../limits';
import { withoutTicks } from '../notes/checklist';
import { isInherited, longTextsOf } from '../records/fieldLists';
import { fitsLength } from '../records/fields';
import type { MergingRecord } from './MergingRecord';
import { revives, sameValue, type Values } from './fieldGroups';
import { holdersOf, isRelay, newest, type FieldStamp, type History, type Moment } from './history';
import { mergeText } from './mergeText';
import { relay, untouchedBy } from './relay';
import type { Merged, Scene } from './settle';

/**
 * One device edited a repeating action while another finished it. Whichever arrives second, the edit
 * goes on to the next instance, in the fields that have not been changed there.
 */
export function followSeries(merging: MergingRecord, merged: Merged, scene: Scene): Merged {
  const { write, current } = merging;
  const next = scene.offspring?.find(({ entity }) => entity === 'item');
  if (!next || write.recover || write.deletes || merged.record.deleted) return merged;

  const before: Values = { ...current.record };
  const after: Values = { ...merged.record };
  const held: Values = { ...next.record };
  const follow = (by: Moment, names: string[], was: Values) => {
    const values: Values = {};
    for (const name of names.filter((name) => isInherited(name) && revives([name]))) {
      values[name] = followed(name, handedOn(was, name), handedOn(after, name), held[name]);
    }
    // As after a change by hand, a new rule counts from the instance's own due date.
    if ('repeatRule' in values && values.repeatRule !== held.repeatRule) {
      values.repeatAnchor = values.repeatRule && held.dueDate;
    }
    return relay(merged, next, { by, values, was: held, past: by }, scene);
  };

  // A device that finished the action itself is writing about that one instance.
  const hasFinished = holdersOf(current.history, 'status').some(
    ({ device }) => device === write.device,
  );
  if (before.status === 'done') {
    const missedFinish = merging.rivalFor(['status']) && !hasFinished;
    return missedFinish ? follow(write, write.groups.flat(), before) : merged;
  }

  const mergers = mergersOfNotes(current.history, write.device);
  const edits = [...merging.rivals, ...mergers.map((stamp) => ({ ...stamp, fields: ['notes'] }))];
  const unseen = edits.flatMap(({ fields }) => fields);
  const editor = newest(edits.filter(({ fields }) => fields.some(isInherited)));
  const finishes = merging.sets('status') && write.values.status === 'done';
  // What nobody has set on the next instance is a copy of the action as the finishing device saw it.
  const seen = { ...write.values, ...untouchedBy(next.history.stamps, next) };
  return editor && finishes ? follow(editor, unseen, seen) : merged;
}

/**
 * The other devices' writes that the server has merged into an item's notes. A device shows its own
 * text until its edit is confirmed, so it may not have seen these, whatever version it gives.
 */
export function mergersOfNotes(history: History, device: string): FieldStamp[] {
  const holders = holdersOf(history, 'notes');
  return holders.filter(
    (stamp) => stamp.device !== device && (holders.length > 1 || isRelay(stamp.device)),
  );
}

/** An instance's field as the next one gets it. A checklist's ticks belong to their own instance. */
function handedOn(values: Values, name: string): unknown {
  const value = values[name];
  return name === 'notes' && typeof value === 'string' ? withoutTicks(value) : value;
}

/** A field of the next instance, once an edit from `was` to `edited` has reached it. */
function followed(name: string, was: unknown, edited: unknown, held: unknown): unknown {
  if (sameValue(was, held)) return edited;
  if (!longTextsOf('item').includes(name) || typeof was !== 'string') return held;
  const text = mergeText(was, String(edited), String(held))?.kept;
  return text !== undefined && fitsLength(text, LIMITS.longText) ? text : held;
}
