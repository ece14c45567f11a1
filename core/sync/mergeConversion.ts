import { projectWords } from '../process/projectWords';
import type { Conflict } from '../records/types';
import { DELETED, MergingRecord } from './MergingRecord';
import { fieldGroups, missedValues, pick, type Group, type Values } from './fieldGroups';
import { isNewer, isRelay, newest, type FieldStamp, type Moment } from './history';
import { mergeFields } from './mergeFields';
import { alsoSettle, relay, untouchedBy, writeFor } from './relay';
import { settle, type Merged, type Relative, type Scene } from './settle';

// An item becomes a project or an appointment by being deleted, while that record is made under an
// id derived from its own. An unseen edit of its words follows it there. Any other unseen edit, such
// as making it an action, is a second outcome: the newer stands, and one notice names both.

const WORDS = ['title', 'notes'];

/** Merges an entry that meets a conversion of its item. For any other it does nothing. */
export function mergeConversion(merging: MergingRecord, scene: Scene): Merged | undefined {
  const { write, current } = merging;
  const made = scene.offspring?.filter(({ entity }) => entity !== 'item') ?? [];
  const own = made.find(({ history: { writers, claim } }) =>
    [...writers, claim].some((stamp) => stamp?.device === write.device),
  );
  const target = own ?? made[0];
  if (!target || write.recover || write.createIfAbsent) return undefined;
  if (!current.record.deleted)
    return write.deletes ? convertEdited(merging, target, scene) : undefined;

  const conversion = merging.rivalFor(DELETED);
  if (!conversion) return undefined;
  if (!write.setsDeleted) return editConverted(merging, target, conversion, scene);
  const other = made.find((record) => record !== own);
  return write.deletes && own && other
    ? convertAgain(merging, own, other, conversion, scene)
    : undefined;
}

/** The conversion arrives after an edit that it had not seen. */
function convertEdited(merging: MergingRecord, target: Relative, scene: Scene): Merged {
  const { write } = merging;
  const unseen = fieldGroups('item').flatMap((group) => {
    const rival = isDecision(group) && merging.rivalFor(group);
    return rival ? { group, rival } : [];
  });
  const decision = newest(unseen.map(({ rival }) => rival));
  if (decision && isNewer(decision, lastWork(target, write))) {
    return displace(
      settle(merging, scene),
      target,
      write,
      { entity: 'item', ...merging.current },
      decision,
      scene,
    );
  }
  for (const { group, rival } of unseen) merging.beat(group, rival);
  merging.takeDeleted();
  return relayUnseenWords(merging, naming(target, settle(merging, scene)), target, scene);
}

/** An edit arrives after a conversion that it had not seen. */
function editConverted(
  merging: MergingRecord,
  target: Relative,
  conversion: FieldStamp,
  scene: Scene,
) {
  const { write } = merging;
  const decided = write.groups.filter((group) => isDecision(group) && merging.differs(group));
  if (decided.length > 0 && isNewer(write, lastWork(target, conversion))) {
    merging.takeDeleted();
    merging.supplyContent();
    mergeFields(merging);
    const merged = settle(merging, scene);
    return displace(merged, target, conversion, { entity: 'item', ...merged }, write, scene);
  }

  const words = WORDS.filter((name) => merging.sets(name));
  const known = words.filter((name) => !merging.rivalFor([name]));
  const was = { ...pick(merging.values, known), ...write.was };
  // The item keeps the words too, in case it comes back. A clash is raised once, where they now live.
  if (merging.whole)
    mergeFields(
      merging,
      words.map((name) => [name]),
    );
  merging.beaten = [];
  if (decided.length > 0) {
    merging.lose(pick(write.values, decided.flat()), conversion);
    merging.supplyContent();
  }
  const values = wordsIn(target, pick(write.values, words));
  const edit = {
    by: write,
    values,
    was: { outcome: '', ...wordsIn(target, was) },
    past: conversion,
  };
  return relay(naming(target, settle(merging, scene)), target, edit, scene);
}

/** One device made a project of the item, and another an appointment. */
function convertAgain(
  merging: MergingRecord,
  own: Relative,
  other: Relative,
  first: FieldStamp,
  scene: Scene,
) {
  const { write } = merging;
  merging.takeDeleted('share');
  const merged = settle(merging, scene);
  if (isNewer(lastWork(other, first), lastWork(own, write))) {
    return displace(merged, own, write, other, first, scene);
  }
  const displaced = displace(merged, other, first, own, write, scene);
  return merging.whole ? relayUnseenWords(merging, displaced, own, scene) : displaced;
}

/** Whether setting a group says what is to become of an item, as its list or a date does. */
function isDecision([name = '']: Group): boolean {
  return !WORDS.includes(name) && name in missedValues('item', { [name]: true });
}

/** The conversion, or a later edit of what it made: a project that is being worked on stands. */
function lastWork({ history }: Relative, conversion: Moment): Moment {
  return (
    newest([conversion, ...history.stamps.filter(({ device }) => !isRelay(device))]) ?? conversion
  );
}

function wordsIn({ entity }: Relative, { title, notes }: Values): Values {
  const titles =
    typeof title !== 'string' ? {} : entity === 'project' ? projectWords(title) : { title };
  return notes === undefined ? titles : { ...titles, notes };
}

function relayUnseenWords(
  merging: MergingRecord,
  merged: Merged,
  target: Relative,
  scene: Scene,
): Merged {
  const { write } = merging;
  const editor = newest(merging.rivalsFor(WORDS));
  if (!editor) return merged;
  const unseen = WORDS.filter((name) => merging.rivalFor([name]));
  const values = wordsIn(target, pick(merging.values, unseen));
  const sinceMade = target.history.stamps.filter(
    ({ device, makes, recovered }) => device !== write.device || !makes || recovered,
  );
  // Where it is not known what a text began as, every line of both is kept.
  const was = { notes: '', outcome: '', ...untouchedBy(sinceMade, target) };
  return relay(merged, target, { by: editor, values, was, past: write }, scene);
}

/** Deletes the outcome that lost, and raises the notice from which it can be brought back. */
function displace(
  merged: Merged,
  lost: Relative,
  loser: Moment,
  kept: Relative,
  winner: Moment,
  scene: Scene,
) {
  const merging = new MergingRecord(
    writeFor(winner, lost, { deletes: true, setsDeleted: true }),
    lost,
  );
  const values = pick(merging.values, [lost.entity === 'project' ? 'name' : 'title']);
  merging.beaten.push({ values, loser, winner, recovered: false, final: true });
  merging.takeDeleted();
  const both = alsoSettle(merged, merging, scene);
  return naming(kept, both, lost.record.id);
}

/** Has the notice about a record name the outcome that stands in its place. */
function naming({ entity, record }: Relative, merged: Merged, lostId = merged.record.id): Merged {
  const keptOutcome = { entity, id: record.id };
  const named = (notice: Conflict) =>
    notice.recordId === lostId ? { ...notice, keptOutcome } : notice;
  return { ...merged, notices: merged.notices.map(named) };
}
