import type { FailedEntry, SyncStatus } from './contract';
import { refOf, type OutboxEntry } from './entry';
import type { LocalCopy } from './localCopy';
import { wholePayload } from './overlay';
import type { Scheduler } from './scheduler';

/** Gives the function that reads the status, which is the same object until something changes. */
export function statusReader(local: LocalCopy, scheduler: Scheduler): () => SyncStatus {
  let last: SyncStatus | undefined;
  let lastFailed: readonly OutboxEntry[] | undefined;

  function describeFailed(isOutdated: boolean): FailedEntry[] {
    return local.outbox.failed.flatMap((entry) => {
      if (!entry.failure || !!entry.failure.outdated !== isOutdated) return [];
      const payload = wholePayload(local.layersOf(refOf(entry)), entry);
      return { entryId: entry.id, ...refOf(entry), payload, error: entry.failure.error };
    });
  }

  return () => {
    const { failed, queues } = local.outbox;
    const described = failed === lastFailed ? last : undefined;
    lastFailed = failed;
    const hasAllRecords = !!local.confirmed.checkpoint.hasSynced;
    const next: SyncStatus = {
      link: scheduler.link,
      pending: queues.size,
      failed: described?.failed ?? describeFailed(false),
      awaitingUpdate: described?.awaitingUpdate ?? describeFailed(true),
      damaged: local.outboxFiles.damaged,
      refusal: queues.size > 0 ? scheduler.pusher.refusal : null,
      hasAllRecords,
      firstSyncCount:
        hasAllRecords || scheduler.link === 'offline' ? null : scheduler.puller.received,
      lastSyncAt: local.lastSyncAt,
      storageFault: local.storageFault,
    };
    const names = Object.keys(next) as (keyof SyncStatus)[];
    return last && names.every((name) => next[name] === last?.[name]) ? last : (last = next);
  };
}
