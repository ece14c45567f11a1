import { LIMITS } from '@gtd/core/limits';
import { allLive, isStub } from '@gtd/core/records/reader';
import type { Stored } from '@gtd/core/records/types';
import { toStub } from '@gtd/core/sync/stubs';
import { DAY_MS, HOUR_MS } from '@gtd/core/time/units';
import { Alarm, type Clock } from './clock';
import type { LocalCopy } from './localCopy';
import { fromTheStart } from './recordLog';

const FIRST_PURGE_MS = 5000;

/**
 * Drops the content of expired tombstones, as the server's purge does, soon after the start and
 * then hourly. Returns the function that stops it.
 */
export function startPurging(local: LocalCopy, clock: Clock): () => void {
  const { confirmed, view, outbox } = local;
  const deletedOnes = () => confirmed.all().filter(({ record }) => record.deleted);

  function expiry(): (record: Stored) => boolean {
    // The device's clock may be far ahead, but no confirmed time lies in the server's future.
    const serverReached = confirmed
      .all()
      .reduce((latest, { record }) => Math.max(latest, Date.parse(record.updatedAt)), 0);
    const cutoff = Math.min(clock.now().getTime(), serverReached) - LIMITS.trashDays * DAY_MS;
    const named = new Set(allLive(view, 'conflict').map(({ recordId }) => recordId));
    return ({ id, updatedAt }) => Date.parse(updatedAt) < cutoff && !named.has(id);
  }

  function purge(): void {
    const hasExpired = expiry();
    const expired = deletedOnes().filter(({ entity, record }) => {
      const isChanging = outbox.entriesFor({ entity, id: record.id }).length > 0;
      return !isStub(record) && hasExpired(record) && !isChanging;
    });
    for (const { entity, record } of expired) confirmed.accept(entity, toStub(entity, record));
    if (expired.length > 0) confirmed.checkpoint = { ...confirmed.checkpoint, hasPurged: true };
    view.refresh(expired.map(({ entity, record }) => ({ entity, id: record.id })));
    confirmed.dropPurgedContent();
    local.storeSoon();
    alarm.set(HOUR_MS);
  }

  // A notice that arrived after the purge needs its record's content, which the server still has.
  if (confirmed.checkpoint.hasPurged) {
    const hasExpired = expiry();
    const wasWrong = deletedOnes().some(({ record }) => isStub(record) && !hasExpired(record));
    if (wasWrong) confirmed.checkpoint = fromTheStart(confirmed.checkpoint);
  }

  const alarm = new Alarm(clock, purge);
  alarm.set(FIRST_PURGE_MS);
  return () => alarm.clear();
}
