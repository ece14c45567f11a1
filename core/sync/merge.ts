import type { Stored, Stub } from '../records/types';
import type { PushEntry } from '../wire/sync';
import { Draft } from './Draft';
import { NO_HISTORY, type Tracked } from './history';
import { mergeConflict } from './mergeConflict';
import { mergeConversion } from './mergeConversion';
import { deleteAgain, deleteLive, editDeleted, editLive } from './mergeDeletion';
import { followSeries } from './mergeSeries';
import { readEntry, type Write } from './readEntry';
import { settle, type Merged, type Scene } from './settle';

/**
 * Merges one Outbox entry into the record as the server holds it, by the rules in docs/sync.md.
 * It changes none of its arguments, and throws InvalidInput for an entry that must be rejected.
 */
export function merge(entry: PushEntry, current: Tracked | undefined, scene: Scene): Merged {
  const write = readEntry(entry, scene.sender, current);
  if (write.entity === 'conflict') {
    const stored = current?.record as Stored<'conflict'> | undefined;
    const { record, notice } = mergeConflict(write, stored, scene);
    const notices = notice ? [notice] : [];
    return { status: 'applied', record, history: NO_HISTORY, notices, amended: [], offspring: [] };
  }
  if (!current) return settle(create(write), scene);

  const draft = new Draft(write, current);
  const converted = mergeConversion(draft, scene);
  if (converted) return converted;

  const { deleted } = current.record;
  if (write.deletes) (deleted ? deleteAgain : deleteLive)(draft);
  else (deleted ? editDeleted : editLive)(draft);
  return followSeries(draft, settle(draft, scene), scene);
}

/** Stores the whole payload. Fields that the entry does not name count as written by no one. */
function create(write: Write): Draft {
  const updatedAt = new Date(write.at).toISOString();
  const blank: Stub = { id: write.id, version: 0, updatedAt, deleted: true, purged: true };
  const draft = new Draft(write, { record: blank, history: NO_HISTORY });
  draft.supplyContent();
  draft.values.deleted = write.deletes;
  for (const group of write.groups) draft.take(group);
  if (write.setsDeleted || write.deletes) draft.takeDeleted();
  return draft;
}
