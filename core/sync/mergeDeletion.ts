import { DELETED, type MergingRecord } from './MergingRecord';
import { fieldGroups, missedValues, pick, revives } from './fieldGroups';
import { isNewer, isRelay, newest, type Moment } from './history';
import { mergeFields } from './mergeFields';

/** A delete of a live record. It gives way to a newer edit that its device had not seen. */
export function deleteLive(merging: MergingRecord) {
  const { write } = merging;
  // Undoing a tick or a conversion deletes the record that it made. An edit that was relayed there
  // is still in the original item, so it does not stand against that delete.
  const isCopy = write.entity === 'item' || merging.values.withdrawn === true;
  const counts = ({ device }: Moment) => !(isCopy && isRelay(device));
  const edits = [...fieldGroups(write.entity), DELETED].flatMap((group) => {
    const rival = revives(group) ? newest(merging.rivalsFor(group).filter(counts)) : undefined;
    return rival ? [{ group, rival }] : [];
  });
  const edit = newest(edits.map(({ rival }) => rival));
  const claim = merging.rivalClaim();

  if (edit && isNewer(edit, write)) {
    merging.lose({ deleted: true }, edit);
  } else if (claim && isNewer(claim, write)) {
    merging.lose({ deleted: true }, claim);
    merging.quiet = write.groups.length === 0;
  } else {
    for (const { group, rival } of edits) {
      if (group !== DELETED && !write.groups.includes(group)) merging.beat(group, rival);
    }
    merging.takeDeleted();
  }
  mergeFields(merging);
}

/** A delete of a tombstone. */
export function deleteAgain(merging: MergingRecord) {
  const { recover } = merging.write;
  const rival = merging.rivalFor(DELETED);
  if (!recover || !rival || isNewer(merging.write, rival)) merging.takeDeleted('share');
  if (merging.whole) mergeFields(merging);
  // A recovered conflict may name this record, and can be restored only from its content.
  else if (recover) merging.supplyContent();
}

/** An edit of a tombstone. It revives the record, unless it had missed a newer delete. */
export function editDeleted(merging: MergingRecord) {
  const { write } = merging;
  const deletion = merging.rivalFor(DELETED);
  const onlyReorders = !write.setsDeleted && !write.createIfAbsent && !revives(write.groups.flat());

  if (onlyReorders || (deletion && isNewer(deletion, write))) {
    const edited = pick(
      write.values,
      write.groups.filter((group) => merging.differs(group)).flat(),
    );
    if (deletion) merging.lose(edited, deletion);
    if (Object.keys(missedValues(write.entity, edited)).length > 0) merging.supplyContent();
    return;
  }

  if (deletion) merging.beat(DELETED, deletion);
  merging.quiet = write.createIfAbsent;
  merging.takeDeleted();
  merging.supplyContent();
  mergeFields(merging);
}

/** An edit of a live record. An Undo that finds it alive still counts against an older delete. */
export function editLive(merging: MergingRecord) {
  const { setsDeleted, recover } = merging.write;
  if (setsDeleted && !recover) merging.takeDeleted('share');
  mergeFields(merging);
}
