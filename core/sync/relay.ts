import { furtherNoticeId } from '../records/derivedIds';
import { MergingRecord } from './MergingRecord';
import { groupsOf, sameValue, type Values } from './fieldGroups';
import { relayOf, type FieldStamp, type Moment } from './history';
import { mergeFields } from './mergeFields';
import type { Write } from './readEntry';
import { settle, type Merged, type Relative, type Scene } from './settle';

// A device that edits an item may not know that another has made a project, an appointment or a next
// instance of it. The server then relays the edit to that record, as a write of its own.

/** An edit, in the terms of the record that it is relayed to. */
export interface Relay {
  by: Moment;
  values: Values;
  /** What each field held when it was edited, where that is known. */
  was: Values;
  /** The write that made the record. It is the rival for a value that no one is known to have set. */
  past: Moment;
}

/** A write that the server makes in a device's name. It has seen nothing of the record. */
export function writeFor(by: Moment, { entity, record }: Relative, more: Partial<Write>): Write {
  return {
    ...{ entity, id: record.id, device: relayOf(by.device), at: by.at, createdAt: undefined },
    ...{ base: 0, recover: false, deletes: false, setsDeleted: false, createIfAbsent: false },
    ...{ stops: false, named: undefined, groups: [], values: {}, was: {}, whole: false },
    ...more,
  };
}

/** Settles a record that was made of the entry's item, and adds it to the entry's result. */
export function alsoSettle(merged: Merged, merging: MergingRecord, scene: Scene): Merged {
  const { entity } = merging.write;
  const noticeId = merged.notices.length > 0 ? furtherNoticeId(scene.noticeId) : scene.noticeId;
  const { record, history, notices, amended } = settle(merging, { ...scene, noticeId });
  return {
    ...merged,
    notices: [...merged.notices, ...notices],
    amended: [...merged.amended, ...amended],
    offspring: [...merged.offspring, { entity, record, history }],
  };
}

/** Merges an edit of an item into a record that was made of it. */
export function relay(merged: Merged, target: Relative, edit: Relay, scene: Scene): Merged {
  const { by, values, was, past } = edit;
  const names = Object.keys(values).filter((name) => !sameValue(values[name], was[name]));
  if (names.length === 0) return merged;
  const relayedPast: FieldStamp = { device: past.device, at: past.at, version: 1, fields: names };
  const groups = groupsOf(target.entity, names);
  const merging = new MergingRecord(
    writeFor(by, target, { groups, values, was, relayedPast }),
    target,
  );
  mergeFields(merging);
  return alsoSettle(merged, merging, scene);
}

/** The values of a record that none of these writes has set. */
export function untouchedBy(stamps: FieldStamp[], { record }: Relative): Values {
  const written = stamps.flatMap(({ fields }) => fields);
  return Object.fromEntries(Object.entries(record).filter(([name]) => !written.includes(name)));
}
