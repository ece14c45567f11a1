import type { Edit } from '@gtd/core/records/edits';
import type { User } from '@gtd/core/records/types';
import type { KeyValueStore } from '../storage/keyValue';
import { SyncFiles, type StoredFiles } from './accountStorage';
import { versionFor } from './basis';
import { systemClock, type Clock } from './clock';
import type { SyncClient } from './connection';
import type { RecordView, SyncEngine, SyncEvent, SyncStatus } from './contract';
import { Emitter } from './emitter';
import { entryIdAt } from './entry';
import { Link } from './link';
import { LocalCopy } from './localCopy';
import type { Conditions } from './pacing';
import { Recovery } from './recovery';
import { Saver } from './saver';

/** Added to `versionOf` for each recovery, so that a version from before one can be told. */
const VERSIONS_PER_HISTORY = 2 ** 32;

export interface SyncEngineOptions {
  storage: KeyValueStore;
  client: SyncClient;
  backendUrl: string;
  /** The user as sign-in gave it, shown until storage has the record. */
  user: User;
  deviceId: string;
  newId: () => string;
  clock?: Clock;
}

/** Loads one account from storage. It sends nothing until `setConditions` is called. */
export async function openSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const files = new SyncFiles(options.storage, options.backendUrl, options.user.id);
  return createEngine(options, files, await files.readAll());
}

function createEngine(
  options: SyncEngineOptions,
  files: SyncFiles,
  stored: StoredFiles,
): SyncEngine {
  const { client, user, deviceId, clock = systemClock } = options;
  const newId = () => entryIdAt(clock.now(), options.newId());
  const events = new Emitter<SyncEvent>();
  const emit = (event: SyncEvent) => events.emit(event);

  const local = new LocalCopy({ files, stored, user, clock, onChange });
  const onStored = () => link.wake();
  const saver = new Saver(local, { userId: user.id, newId, now: () => clock.now(), onStored });
  const recovery = new Recovery({ files, stored, local, saver, newId });
  const link: Link = new Link({ local, recovery, client, clock, deviceId, emit, onChange });

  let status = readStatus();
  let closing: Promise<void> | undefined;

  function readStatus(): SyncStatus {
    const inFirstSync = !local.confirmed.checkpoint.hasSynced && link.state !== 'offline';
    return {
      link: link.state,
      pending: local.outbox.recordCount,
      failed: local.outbox.failed,
      firstSyncCount: inFirstSync ? link.puller.received : null,
      storageFull: local.storageFull,
    };
  }

  function onChange(): void {
    const next = readStatus();
    const names = Object.keys(next) as (keyof SyncStatus)[];
    if (names.every((name) => next[name] === status[name])) return;
    status = next;
    emit({ type: 'status', status });
  }

  // Typing that began before a recovery is based on a version that the server never had.
  function rebased(edit: Edit): Edit {
    if (edit.op !== 'update' || edit.basedOn === undefined) return edit;
    return { ...edit, basedOn: Math.max(0, edit.basedOn - recovery.count * VERSIONS_PER_HISTORY) };
  }

  function assertOpen(): void {
    if (closing) throw new Error('This account is not open here, so nothing was saved.');
  }

  return {
    records: local.view satisfies RecordView,
    status: () => status,
    subscribe: events.subscribe,

    async save(edits) {
      assertOpen();
      return saver.save(edits.map(rebased));
    },

    async saveImported(changes) {
      assertOpen();
      return saver.saveImported(changes);
    },

    versionOf(entity, id, field) {
      const version = versionFor(local.baseOf({ entity, id }).basis, field ? [field] : undefined);
      return recovery.count * VERSIONS_PER_HISTORY + version;
    },

    async retry(entryId) {
      assertOpen();
      const entry = local.outbox.get(entryId);
      if (!entry) return;
      local.setAttempts(entry, 0, entry.failure);
      link.wake();
    },

    async discard(entryId) {
      assertOpen();
      const entry = local.outbox.get(entryId);
      if (!entry) return;
      local.discard([entry]);
      link.wake();
      await local.onDisk(() => local.outboxFiles.update());
    },

    setConditions: (conditions: Conditions) => link.setConditions(conditions),

    close() {
      link.stop();
      return (closing ??= saver.finish().then(() => local.close()));
    },
  };
}
