import type { Edit } from '@gtd/core/records/edits';
import type { User } from '@gtd/core/records/types';
import type { Change } from '@gtd/core/wire/sync';
import type { KeyValueStore } from '../storage/keyValue';
import { enginePrefix, SyncFiles } from './accountStorage';
import type { SyncClient } from './calls';
import { systemClock, type Clock } from './clock';
import type { SyncEngine, SyncEvent } from './contract';
import { Emitter } from './emitter';
import { entryIdAt } from './entry';
import { LocalCopy } from './localCopy';
import { versionOfField, versionOfRecord } from './overlay';
import { startPurging } from './purge';
import { Recovery } from './recovery';
import { Saver } from './saver';
import { Scheduler } from './scheduler';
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

/** What each part of the engine works with. */
export interface Surroundings extends Required<SyncEngineOptions> {
  files: SyncFiles;
  emit: (event: SyncEvent) => void;
  /** To be called whenever the status may have changed. */
  onChange: () => void;
}

/** Loads one account from storage. It sends nothing until `setConditions` is called. */
export async function openSyncEngine(options: SyncEngineOptions): Promise<SyncEngine> {
  const { storage, backendUrl, user, clock = systemClock } = options;
  const files = new SyncFiles(storage, enginePrefix(backendUrl, user.id));
  await files.load();

  const newId = () => entryIdAt(clock.now(), options.newId());
  const events = new Emitter<SyncEvent>();
  const emit = (event: SyncEvent) => events.emit(event);
  const around: Surroundings = { ...options, clock, newId, files, emit, onChange };
  const local = new LocalCopy(around);
  const saver = new Saver(around, local, () => scheduler.wake());
  const recovery = new Recovery(around, local, saver);
  const scheduler: Scheduler = new Scheduler(around, local, recovery);
  const stopPurging = startPurging(local, clock);

  const readStatus = statusReader(local, scheduler);
  let status = readStatus();
  let closing: Promise<void> | undefined;

  function onChange(): void {
    const before = status;
    status = readStatus();
    if (status !== before) emit({ type: 'status', status });
  }

  // Typing that began before a recovery is based on a version that the server never had.
  function rebased(edit: Edit): Edit {
    if (edit.op !== 'update' || edit.basedOn === undefined) return edit;
    return { ...edit, basedOn: Math.max(0, edit.basedOn - recovery.count * VERSIONS_PER_HISTORY) };
  }

  function assertOpen(): void {
    if (closing) throw new Error('This account is not open here, so nothing was saved.');
  }

  function failedEntry(entryId: string) {
    assertOpen();
    return local.outbox.failed.find(({ id }) => id === entryId);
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
      for (const [entry] of local.outbox.queues.values()) {
        if (!entry || found.length === limit) break;
        const record = local.view.get(entry.entity, entry.entityId);
        if (record) found.push({ entity: entry.entity, record });
      }
      return found;
    },

    async retry(entryId) {
      const entry = failedEntry(entryId);
      if (!entry) return;
      local.amend(entry, { attempts: 0 });
      onChange();
      scheduler.wake();
    },

    async discard(entryId) {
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
