import { isStub } from '../records/reader';
import type { Conflict, Entity, Stored } from '../records/types';
import { freeContextName, type ContextNames } from './contextNames';
import { derivedFields } from './derivedFields';
import type { Draft } from './Draft';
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

/** Turns a finished draft into the record's next version, its history and its notice. */
export function settle(draft: Draft, scene: Scene): Merged {
  const { write, values, beaten } = draft;
  const before = draft.current.record;
  if (write.entity === 'context' && !values.deleted && typeof values.name === 'string') {
    values.name = freeContextName(values.name, write.id, scene.contextNames);
  }

  const record = before.version === 0 || draft.hasChanged() ? nextVersion(draft, scene) : before;
  const history = draft.history(record.version);
  const { amended, remaining } = withdrawDrafts(draft, scene);
  const { notice, losses } = raiseNotice(write, draft.quiet ? [] : beaten, record.version, scene);
  if (history.losses || losses.length > 0) history.losses = [...remaining, ...losses];

  const merged = { record, history, notices: notice ? [notice] : [], amended, offspring: [] };
  const stale = draft.stale && !(write.createIfAbsent && !before.deleted);
  if (!stale && beaten.length === 0) return { status: 'applied', ...merged };
  const losingFields: Values = Object.assign({}, ...beaten.map(({ values }) => values));
  return { status: 'conflict', losingFields, ...merged };
}

/** The draft as the record's next version, with what the server sets. */
function nextVersion(draft: Draft, { sender: { userId } }: Scene): Stored {
  const { entity, id, createdAt } = draft.write;
  const before = draft.current.record;
  const at = Math.max(draft.storedTime(), Date.parse(before.updatedAt));
  const updatedAt = new Date(at).toISOString();
  const record = Object.assign(draft.values, { id, version: before.version + 1, updatedAt });
  if (!draft.whole) return toStub(entity, record);
  if (isStub(before)) Object.assign(record, { userId, createdAt: createdAt ?? updatedAt });
  // Its fields were each checked by the entity's schema, on the way in.
  return Object.assign(record, derivedFields(entity, record)) as unknown as Stored;
}
