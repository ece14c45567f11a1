import type { Stored, Stub } from '../records/types';
import type { PushEntry } from '../wire/sync';
import { MergingRecord } from './MergingRecord';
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

  const merging = new MergingRecord(write, current);
  const converted = mergeConversion(merging, scene);
  if (converted) return converted;

  const { deleted } = current.record;
  if (write.deletes) (deleted ? deleteAgain : deleteLive)(merging);
  else (deleted ? editDeleted : editLive)(merging);
  return followSeries(merging, settle(merging, scene), scene);
}

/** Stores the whole payload. Fields that the entry does not name count as written by no one. */
function create(write: Write): MergingRecord {
  const updatedAt = new Date(write.at).toISOString();
  const blank: Stub = { id: write.id, version: 0, updatedAt, deleted: true, purged: true };
  const merging = new MergingRecord(write, { record: blank, history: NO_HISTORY });
  merging.supplyContent();
  merging.values.deleted = write.deletes;
  for (const group of write.groups) merging.take(group);
  if (write.setsDeleted || write.deletes) merging.takeDeleted();
  return merging;
}
