import type { FailedEntry, SyncStatus } from './contract';
import { awaitsUpdate, refOf, type OutboxEntry } from './entry';
import type { Scheduler } from './scheduler';
import type { LocalCopy } from './localCopy';
import { wholePayload } from './overlay';

/** Gives the function that reads the status, which is the same object until something changes. */
export function statusReader(local: LocalCopy, scheduler: Scheduler): () => SyncStatus {
  let last: SyncStatus | undefined;
  let described = { failed: [] as readonly OutboxEntry[], dormantCount: 0 };
  let stuck: Pick<SyncStatus, 'failed' | 'awaitingUpdate'> = { failed: [], awaitingUpdate: [] };

  function describe(entry: OutboxEntry): FailedEntry[] {
    const ref = refOf(entry);
    const payload = wholePayload(local.layersOf(ref), entry);
    return entry.failure
      ? [{ entryId: entry.id, ...ref, payload, error: entry.failure.error }]
      : [];
  }

  return () => {
    const { failed, recordCount } = local.outbox;
    const dormant = failed.filter((entry) => local.isDormant(entry));
    if (failed !== described.failed || dormant.length !== described.dormantCount) {
      described = { failed, dormantCount: dormant.length };
      const awake = failed.filter((entry) => !local.isDormant(entry));
      stuck = {
        failed: awake.filter((entry) => !awaitsUpdate(entry)).flatMap(describe),
        awaitingUpdate: awake.filter(awaitsUpdate).flatMap(describe),
      };
    }
    const queues = new Set(dormant.map((entry) => local.outbox.entriesFor(refOf(entry))));
    const pending = recordCount - [...queues].filter((queue) => !local.isPending(queue)).length;
    const hasAllRecords = !!local.confirmed.checkpoint.hasSynced;
    const next: SyncStatus = {
      link: scheduler.state,
      pending,
      ...stuck,
      damaged: local.outboxFiles.damaged,
      refusal: pending > 0 ? scheduler.pusher.refusal : null,
      hasAllRecords,
      firstSyncCount:
        hasAllRecords || scheduler.state === 'offline' ? null : scheduler.puller.received,
      lastSyncAt: local.lastSyncAt,
      storageFault: local.storageFault,
    };
    const names = Object.keys(next) as (keyof SyncStatus)[];
    return last && names.every((name) => next[name] === last?.[name]) ? last : (last = next);
  };
}
