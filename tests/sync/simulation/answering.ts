import { readNotice } from '@gtd/core/notices/notice';
import { keepBoth, keepThis, takeTheOther } from '@gtd/core/notices/resolve';
import { allLive } from '@gtd/core/records/reader';
import { byId, TEXTS, type Hands, type Shown } from './hands';
import { has } from './ledger';

/** Any of the answers that a notice offers. */
export function settleNotice(hands: Hands) {
  const { records } = hands.engine;
  const { dice } = hands.world;
  const conflict = dice.pick(allLive(records, 'conflict').sort(byId));
  const notice = conflict && readNotice(records, conflict.id);
  if (!notice) return;
  const { id, entity, recordId, losingFields } = notice.conflict;
  const { record, kept, replaced, keptOutcome } = notice;
  const atStake = record?.deleted ? { notes: kept.notes } : {};
  const shown = { ...(keptOutcome ? kept : atStake), ...replaced };
  const dismissed = [...hands.valuesOf(recordId, shown), ...hands.valuesOf(recordId, losingFields)];

  const isText = Object.entries(losingFields).every(
    ([field, value]) =>
      value && [...TEXTS, 'note'].includes(field) && kept[field] !== replaced[field],
  );
  if (keptOutcome && dice.chance(0.6)) {
    const answer = dice.pick([takeTheOther, keepBoth]);
    const gone = answer === takeTheOther ? keptOutcome.record : undefined;
    hands.save(answer(hands.ruleInput, id), {
      dismissed,
      replaced: hands.change(recordId, kept, replaced).replaced,
      trashed: gone ? hands.valuesOf(gone.id, gone) : [],
      deleted: gone ? [gone.id] : [],
      revived: [recordId],
    });
  } else if (record && isText && !keptOutcome && dice.chance(0.5)) {
    // What is put back is still its author's, who may have replaced it since.
    const restored = hands.valuesOf(recordId, replaced);
    const left = dismissed.filter((one) => !has(restored, one));
    hands.set(entity, kept as Shown, replaced, keepThis(id), { typed: [], dismissed: left });
  } else hands.save(keepThis(id), { dismissed });
}
