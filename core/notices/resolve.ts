import { changeItem, finishItem, reopenItem } from '../actions/edits';
import { changeGreenSettings } from '../greenDays/edits';
import { settingsOf } from '../greenDays/history';
import { LIMITS } from '../limits';
import { trashRecord } from '../lists/trash';
import { contextKey } from '../records/derivedIds';
import { deleteRecord, updateRecord, type Edit, type Texts } from '../records/edits';
import { longTextsOf, textsOf } from '../records/fieldLists';
import { fitsLength } from '../records/fields';
import { allLive, type RuleInput } from '../records/reader';
import type { Entity } from '../records/types';
import { InvalidInput } from '../records/validation';
import { checkChange } from '../records/versions';
import { freeContextName } from '../sync/contextNames';
import type { Values } from '../sync/fieldGroups';
import { readNotice, type Notice } from './notice';
import { joinTexts } from './textDifference';

const textOf = (value: unknown) => (typeof value === 'string' ? value : '');

/** "Keep this": the record stays as it is, and the notice goes on every device. */
export function keepThis(conflictId: string): Edit[] {
  return [deleteRecord('conflict', conflictId)];
}

/** "Use the other": what lost is put back, be it values, a deletion or what an item had become. */
export function takeTheOther(input: RuleInput, conflictId: string): Edit[] {
  const notice = readNotice(input.records, conflictId);
  if (!notice?.record) return [];
  const { conflict, lostDeletion, replaced, keptOutcome } = notice;
  if (keptOutcome) {
    const { entity, record } = keptOutcome;
    // Notes that were written in the outcome that goes must not go with it.
    const notes = joinTexts(textOf(notice.kept.notes), 'notes' in record ? record.notes : '');
    return [
      ...restoration(input, notice, { ...replaced, ...withinLimit({ notes }) }),
      ...trashRecord(input, entity, record.id),
      ...keepThis(conflictId),
    ];
  }
  const restores = !lostDeletion || Object.keys(replaced).length > 0;
  return [
    ...(restores ? restoration(input, notice, replaced) : []),
    ...(lostDeletion ? trashRecord(input, conflict.entity, conflict.recordId) : []),
    ...keepThis(conflictId),
  ];
}

/** What "Use the other" does, for the message that offers to undo it. */
export function effectOfTheOther({ lostDeletion, keptOutcome }: Notice): string {
  return lostDeletion ? 'Deleted' : keptOutcome ? 'Changed to the other' : 'Restored';
}

/** Whether a notice offers "Keep both": there are two outcomes, or notes that lost to other notes. */
export function canKeepBoth({ conflict, kept, replaced, lostDeletion, keptOutcome }: Notice) {
  const clashes = (name: string) => kept[name] && replaced[name] && kept[name] !== replaced[name];
  return keptOutcome !== undefined || (!lostDeletion && longTextsOf(conflict.entity).some(clashes));
}

/** "Keep both": both outcomes live, or the notes are joined and a title or name that lost goes into them. */
export function keepBoth(input: RuleInput, conflictId: string): Edit[] {
  const notice = readNotice(input.records, conflictId);
  if (!notice?.record) return [];
  const values = notice.keptOutcome ? notice.replaced : withinLimit(joinedTexts(notice));
  return [...restoration(input, notice, values), ...keepThis(conflictId)];
}

function joinedTexts({ conflict: { entity }, kept, replaced }: Notice): Texts {
  const lost = textsOf(entity).filter((name) => replaced[name] && replaced[name] !== kept[name]);
  const isLong = (name: string) => longTextsOf(entity).includes(name);
  const texts: Texts = {};
  for (const name of lost.filter(isLong)) {
    texts[name] = joinTexts(textOf(kept[name]), textOf(replaced[name]));
  }
  for (const name of lost.filter((name) => !isLong(name))) {
    const notes = texts.notes ?? textOf(kept.notes);
    texts.notes = [notes, textOf(replaced[name])].filter(Boolean).join('\n\n');
  }
  return texts;
}

function withinLimit(texts: Texts): Texts {
  if (!Object.values(texts).every((text) => fitsLength(text, LIMITS.longText))) {
    const limit = LIMITS.longText.toLocaleString('en-US');
    throw new InvalidInput(`Together the texts have over ${limit} characters. Shorten one first.`);
  }
  return texts;
}

/** Writes values back through the rules that an edit by hand would meet. */
function restoration(input: RuleInput, notice: Notice, values: Values): Edit[] {
  const { entity, recordId: id } = notice.conflict;
  if (entity === 'user') return restoreSettings(input, values);

  const fields = entity === 'context' ? withFreeName(input, notice, values) : values;
  if (notice.record?.deleted)
    return [updateRecord<Entity>(entity, id, { ...fields, deleted: false })];
  if (entity !== 'item') return [updateRecord<Entity>(entity, id, fields)];

  // A tick brings the next instance with it, and taking one back removes that.
  const tick = fields.status === 'done' ? finishItem(input, id) : [];
  const untick = fields.status === 'open' ? reopenItem(input, id) : [];
  const effects = [...tick, ...untick].filter((edit) => edit.id !== id);
  return [...changeItem(input, id, fields), ...effects];
}

// The rule, threshold and zone go through the history, so that the past keeps its colours.
function restoreSettings(input: RuleInput, values: Values): Edit[] {
  const { user } = input;
  const { greenRule, greenThreshold, timezone, greenHistory, ...plain } = values;
  const restored = { ...user, ...checkChange('user', { ...user }, values) };
  return [
    ...changeGreenSettings(input, settingsOf(restored)),
    ...(Object.keys(plain).length > 0 ? [updateRecord('user', user.id, plain)] : []),
  ];
}

// Another context may have taken the name since.
function withFreeName({ records }: RuleInput, { conflict, kept }: Notice, values: Values): Values {
  const taken = new Map(allLive(records, 'context').map(({ id, name }) => [contextKey(name), id]));
  const name = freeContextName(textOf(values.name ?? kept.name), conflict.recordId, taken);
  return { ...values, name };
}
