import { isStub } from '../records/reader';
import type { Conflict, Stored, Stub } from '../records/types';
import type { PushEntry } from '../wire/sync';
import { freeContextName, type ContextNames } from './contextNames';
import { derivedFields } from './derivedFields';
import { Draft } from './Draft';
import type { Values } from './fieldGroups';
import { NO_HISTORY, type Tracked } from './history';
import { mergeConflict } from './mergeConflict';
import { deleteAgain, deleteLive, editDeleted, editLive } from './mergeDeletion';
import { raiseNotice, withdrawDrafts, type NoticeScene } from './notices';
import { readEntry, type Write } from './readEntry';
import { toStub } from './stubs';

/** All that the merge may know besides the entry and its record. */
export interface Scene extends NoticeScene {
  contextNames: ContextNames;
}

/** What an accepted entry comes to. `record` is the very same object if it did not change. */
export interface Outcome extends Tracked {
  status: 'applied' | 'conflict';
  losingFields?: Values;
  /** A new conflict record. */
  notice?: Conflict;
  /** Conflict records from which drafts were withdrawn. */
  amended?: Conflict[];
}

/**
 * Merges one Outbox entry into the record as the server holds it, by the rules in docs/sync.md.
 * It changes none of its arguments, and throws InvalidInput for an entry that must be rejected.
 */
export function merge(entry: PushEntry, current: Tracked | undefined, scene: Scene): Outcome {
  const write = readEntry(entry, scene.sender, current);
  if (write.entity === 'conflict') {
    const stored = current?.record as Stored<'conflict'> | undefined;
    return { status: 'applied', history: NO_HISTORY, ...mergeConflict(write, stored, scene) };
  }
  return current ? update(write, current, scene) : create(write, scene);
}

/** Stores the whole payload. Fields that the entry does not name count as written by no one. */
function create(write: Write, scene: Scene): Outcome {
  const updatedAt = new Date(write.at).toISOString();
  const blank: Stub = { id: write.id, version: 0, updatedAt, deleted: true, purged: true };
  const draft = new Draft(write, { record: blank, history: NO_HISTORY });
  draft.supplyContent();
  draft.values.deleted = write.deletes;
  for (const group of write.groups) draft.take(group);
  if (write.setsDeleted || write.deletes) draft.takeDeleted();
  keepNamesApart(draft, scene);
  return { status: 'applied', record: nextVersion(draft, scene, blank), history: draft.history(1) };
}

function update(write: Write, current: Tracked, scene: Scene): Outcome {
  const draft = new Draft(write, current);
  const before = current.record;
  if (write.deletes) (before.deleted ? deleteAgain : deleteLive)(draft);
  else (before.deleted ? editDeleted : editLive)(draft);
  keepNamesApart(draft, scene);

  const record = draft.hasChanged() ? nextVersion(draft, scene, before) : before;
  const history = draft.history(record.version);
  const { amended, remaining } = withdrawDrafts(write, history, scene);
  const missed = draft.quiet ? [] : draft.beaten;
  const { notice, losses } = raiseNotice(write, missed, record.version, scene);
  if (history.losses || losses.length > 0) history.losses = [...remaining, ...losses];

  const stale = draft.stale && !(write.createIfAbsent && !before.deleted);
  if (!stale && draft.beaten.length === 0) return { status: 'applied', record, history, amended };
  const losingFields: Values = Object.assign({}, ...draft.beaten.map(({ values }) => values));
  return { status: 'conflict', record, history, losingFields, notice, amended };
}

function keepNamesApart({ write, values }: Draft, { contextNames }: Scene) {
  if (write.entity !== 'context' || values.deleted || typeof values.name !== 'string') return;
  values.name = freeContextName(values.name, write.id, contextNames);
}

/** The draft as the record's next version, with what the server sets. */
function nextVersion(draft: Draft, { sender: { userId } }: Scene, before: Stored): Stored {
  const { entity, id, createdAt } = draft.write;
  const at = Math.max(draft.storedTime(), Date.parse(before.updatedAt));
  const updatedAt = new Date(at).toISOString();
  const record = Object.assign(draft.values, { id, version: before.version + 1, updatedAt });
  if (!draft.whole) return toStub(entity, record);
  if (isStub(before)) Object.assign(record, { userId, createdAt: createdAt ?? updatedAt });
  // Its fields were each checked by the entity's schema, on the way in.
  return Object.assign(record, derivedFields(entity, record)) as unknown as Stored;
}
