import { isStub } from '../records/reader';
import type { Conflict, Entity, Stored } from '../records/types';
import { freeContextName, type ContextNames } from './contextNames';
import { derivedFields } from './derivedFields';
import type { MergingRecord } from './MergingRecord';
import type { Values } from './fieldGroups';
import type { Tracked } from './history';
import { raiseNotice, withdrawDrafts, type NoticeScene } from './notices';
import { toStub } from './stubs';

/** A record other than the entry's own. */
export interface Relative extends Tracked {
  entity: Entity;
}

/** All that the merge may know besides the entry and its record. */
export interface Scene extends NoticeScene {
  contextNames: ContextNames;
  /**
   * For a stale entry of an item, the live records that were made of it: its project or appointment,
   * and the first open instance that follows it.
   */
  offspring?: Relative[];
}

/** What an accepted entry comes to. `record` is the very same object if it did not change. */
export interface Merged extends Tracked {
  status: 'applied' | 'conflict';
  losingFields?: Values;
  /** New conflict records. */
  notices: Conflict[];
  /** Conflict records from which drafts were withdrawn. */
  amended: Conflict[];
  /** The offspring that the entry changed. */
  offspring: Relative[];
}

/** Ends a merge: gives the record's next version, its history and its notice. */
export function settle(merging: MergingRecord, scene: Scene): Merged {
  const { write, values, beaten } = merging;
  const before = merging.current.record;
  if (write.entity === 'context' && !values.deleted && typeof values.name === 'string') {
    values.name = freeContextName(values.name, write.id, scene.contextNames);
  }

  const record =
    before.version === 0 || merging.hasChanged() ? nextVersion(merging, scene) : before;
  const history = merging.history(record.version);
  const { amended, remaining } = withdrawDrafts(merging, scene);
  const { notice, losses } = raiseNotice(write, merging.quiet ? [] : beaten, record.version, scene);
  if (history.losses || losses.length > 0) history.losses = [...remaining, ...losses];

  const merged = { record, history, notices: notice ? [notice] : [], amended, offspring: [] };
  const stale = merging.stale && !(write.createIfAbsent && !before.deleted);
  if (!stale && beaten.length === 0) return { status: 'applied', ...merged };
  const losingFields: Values = Object.assign({}, ...beaten.map(({ values }) => values));
  return { status: 'conflict', losingFields, ...merged };
}

/** The merged values as the record's next version, with the fields that the server sets. */
function nextVersion(merging: MergingRecord, { sender: { userId } }: Scene): Stored {
  const { entity, id, createdAt } = merging.write;
  const before = merging.current.record;
  const at = Math.max(merging.storedTime(), Date.parse(before.updatedAt));
  const updatedAt = new Date(at).toISOString();
  const record = Object.assign(merging.values, { id, version: before.version + 1, updatedAt });
  if (!merging.whole) return toStub(entity, record);
  if (isStub(before)) Object.assign(record, { userId, createdAt: createdAt ?? updatedAt });
  // Its fields were each checked by the entity's schema, on the way in.
  return Object.assign(record, derivedFields(entity, record)) as unknown as Stored;
}
