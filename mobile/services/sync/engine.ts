import type { Edit } from '@gtd/core/records/edits';
import type { User } from '@gtd/core/records/types';
import type { Change } from '@gtd/core/wire/sync';
import type { KeyValueStore } from '../storage/keyValue';
import { SyncFiles, type StoredFiles } from './accountStorage';
import type { SyncClient } from './calls';
import { systemClock, type Clock } from './clock';
import type { SyncEngine, SyncEvent } from './contract';
import { Emitter } from './emitter';
import { entryIdAt } from './entry';
import { Scheduler } from './scheduler';
import { LocalCopy } from './localCopy';
import { versionOfField, versionOfRecord } from './overlay';
import { startPurging } from './purge';
import { Recovery } from './recovery';
import { Saver } from './saver';
import { statusReader } from './status';

/** Added to `versionOf` for each recovery, so that `rebased` recognizes a version from before one. */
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
  const onWritten = () => scheduler.wake();
  const saver = new Saver({ local, userId: user.id, newId, now: () => clock.now(), onWritten });
  const recovery = new Recovery({ files, stored, local, saver, newId });
  const scheduler: Scheduler = new Scheduler({
    local,
    recovery,
    client,
    clock,
    deviceId,
    newId,
    emit,
    onChange,
  });
  const stopPurging = startPurging(local, clock);

  const readStatus = statusReader(local, scheduler);
  let status = readStatus();
  let closing: Promise<void> | undefined;

  function onChange(): void {
    const before = status;
    status = readStatus();
    if (status !== before) emit({ type: 'status', status });
  }

  const failedEntry = (entryId: string) => local.outbox.failed.find(({ id }) => id === entryId);

  // Typing that began before a recovery is based on a version that the server never had.
  function rebased(edit: Edit): Edit {
    if (edit.op !== 'update' || edit.basedOn === undefined) return edit;
    return { ...edit, basedOn: Math.max(0, edit.basedOn - recovery.count * VERSIONS_PER_HISTORY) };
  }

  function assertOpen(): void {
    if (closing) throw new Error('This account is not open here, so nothing was saved.');
  }

  return {
    records: local.view,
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
      const layers = local.layersOf({ entity, id });
      const version = field ? versionOfField(layers, field) : versionOfRecord(layers);
      return recovery.count * VERSIONS_PER_HISTORY + version;
    },

    waiting(limit) {
      const found: Change[] = [];
      for (const queue of local.outbox.queues()) {
        const [entry] = queue;
        if (!entry || found.length === limit) break;
        const record = local.view.get(entry.entity, entry.entityId);
        if (record && local.isPending(queue)) found.push({ entity: entry.entity, record });
      }
      return found;
    },

    async retry(entryId) {
      assertOpen();
      const entry = failedEntry(entryId);
      if (!entry) return;
      scheduler.pusher.retry(entry);
      scheduler.wake();
    },

    async discard(entryId) {
      assertOpen();
      const entry = failedEntry(entryId);
      if (!entry) return;
      local.discard(entry);
      scheduler.wake();
      await local.onDisk(() => local.outboxFiles.update());
    },

    async discardDamaged(number) {
      assertOpen();
      await local.onDisk(() => local.outboxFiles.removeDamaged(number));
    },

    setConditions: (conditions) => scheduler.setConditions(conditions),

    close() {
      scheduler.stop();
      stopPurging();
      return (closing ??= saver.finish().then(() => local.close()));
    },
  };
}
