import { DELETED, type Draft } from './Draft';
import { fieldGroups, missedValues, pick, revives } from './fieldGroups';
import { isNewer, isRelay, newest, type Moment } from './history';
import { mergeFields } from './mergeFields';

/** A delete of a live record. It gives way to a newer edit that its device had not seen. */
export function deleteLive(draft: Draft) {
  const { write } = draft;
  // Taking back a tick or a conversion deletes a copy. What was relayed to it is still in the original.
  const isCopy = write.entity === 'item' || draft.values.withdrawn === true;
  const counts = ({ device }: Moment) => !(isCopy && isRelay(device));
  const edits = [...fieldGroups(write.entity), DELETED].flatMap((group) => {
    const rival = revives(group) ? newest(draft.rivalsFor(group).filter(counts)) : undefined;
    return rival ? [{ group, rival }] : [];
  });
  const edit = newest(edits.map(({ rival }) => rival));
  const claim = draft.rivalClaim();

  if (edit && isNewer(edit, write)) {
    draft.lose({ deleted: true }, edit);
  } else if (claim && isNewer(claim, write)) {
    draft.lose({ deleted: true }, claim);
    draft.quiet = write.groups.length === 0;
  } else {
    for (const { group, rival } of edits) {
      if (group !== DELETED && !write.groups.includes(group)) draft.beat(group, rival);
    }
    draft.takeDeleted();
  }
  mergeFields(draft);
}

/** A delete of a tombstone. */
export function deleteAgain(draft: Draft) {
  const { recover } = draft.write;
  const rival = draft.rivalFor(DELETED);
  if (!recover || !rival || isNewer(draft.write, rival)) draft.takeDeleted('share');
  if (draft.whole) mergeFields(draft);
  // A recovered conflict may name this record, and can be restored only from its content.
  else if (recover) draft.supplyContent();
}

/** An edit of a tombstone. It revives the record, unless it had missed a newer delete. */
export function editDeleted(draft: Draft) {
  const { write } = draft;
  const deletion = draft.rivalFor(DELETED);
  const onlyReorders = !write.setsDeleted && !write.createIfAbsent && !revives(write.groups.flat());

  if (onlyReorders || (deletion && isNewer(deletion, write))) {
    const edited = pick(write.values, write.groups.filter((group) => draft.differs(group)).flat());
    if (deletion) draft.lose(edited, deletion);
    if (Object.keys(missedValues(write.entity, edited)).length > 0) draft.supplyContent();
    return;
  }

  if (deletion) draft.beat(DELETED, deletion);
  draft.quiet = write.createIfAbsent;
  draft.takeDeleted();
  draft.supplyContent();
  mergeFields(draft);
}

/** An edit of a live record. An Undo that finds it alive still counts against an older delete. */
export function editLive(draft: Draft) {
  const { setsDeleted, recover } = draft.write;
  if (setsDeleted && !recover) draft.takeDeleted('share');
  mergeFields(draft);
}
