import { LIMITS } from '@gtd/core/limits';
import type { WireError } from '@gtd/core/wire/errors';
import type { PushReply } from '@gtd/core/wire/sync';
import type { BackendError } from '../api/backendError';
import type { Acceptance, Acceptances } from './acceptances';
import { weigh } from './chunks';
import { Alarm, type Clock } from './clock';
import { unlessInterrupted, type SyncClient } from './connection';
import { hasFailed, refOf, toPushEntry, type OutboxEntry } from './entry';
import type { LocalCopy } from './localCopy';
import { attemptDelay, pushTimeout } from './pacing';
import { keyOf } from './tables';

/** At six bytes a unit, the worst case, this still fits a request. */
const BATCH_WEIGHT = LIMITS.requestBytes / 8;
const NO_REASON: WireError = { code: 'rejected', message: 'The backend refused this change.' };

export interface Batch {
  entries: OutboxEntry[];
  weight: number;
}

export interface PusherOptions {
  local: LocalCopy;
  client: SyncClient;
  clock: Clock;
  senderId: () => string;
  acceptances: Acceptances;
  /** Called when an entry has rested long enough to be sent again. */
  onDue: () => void;
}

const metServerFault = ({ failure }: OutboxEntry) => failure?.rejected === false;

/** Chooses what to send next, sends it, and keeps count of each entry's attempts. */
export class Pusher {
  private batchSize: number = LIMITS.entriesPerPush;
  private readonly resting = new Map<OutboxEntry, Alarm>();
  /** Failed entries that get one more try, and stay listed as failed meanwhile. */
  private readonly reprieved = new WeakSet<OutboxEntry>();

  constructor(private readonly options: PusherOptions) {}

  /** The oldest entries that can go now. One that can't holds back only those for its record. */
  nextBatch(): Batch | undefined {
    const { local, acceptances } = this.options;
    // Each batch has to step over these, so a pull clears them first.
    if (acceptances.waitingCount >= LIMITS.recordsPerPage) return undefined;
    const batch: Batch = { entries: [], weight: 0 };
    const blocked = new Set<string>();
    for (const entry of local.outbox.entries()) {
      if (acceptances.isWaiting(entry)) continue;
      if (!this.isDue(entry) || (blocked.size > 0 && blocked.has(keyOf(refOf(entry))))) {
        blocked.add(keyOf(refOf(entry)));
        continue;
      }
      const weight = batch.weight + weigh(entry.payload);
      const goesAlone = metServerFault(entry);
      if (batch.entries.length > 0 && (goesAlone || weight > BATCH_WEIGHT)) break;
      batch.weight = weight;
      if (batch.entries.push(entry) >= this.batchSize || goesAlone) break;
    }
    if (batch.entries.length > 0) return batch;
    this.batchSize = LIMITS.entriesPerPush;
    return undefined;
  }

  async send({ entries, weight }: Batch, signal: AbortSignal): Promise<void> {
    const { local, client, clock, senderId } = this.options;
    const request = {
      deviceId: senderId(),
      sentAt: clock.now().toISOString(),
      mark: local.confirmed.checkpoint.mark,
      entries: entries.map(toPushEntry),
    };
    const limits = { signal, timeout: pushTimeout(weight) };
    const reply = await unlessInterrupted(signal, () => client.push(request, limits));
    this.batchSize = Math.min(LIMITS.entriesPerPush, this.batchSize * 2);
    this.settle(entries, reply);
  }

  /** The backend is up, yet the batch failed. It is halved until the entry at fault stands alone. */
  blame({ entries }: Batch, { code, message, field }: BackendError): void {
    this.batchSize = Math.ceil(entries.length / 2);
    const [entry] = entries;
    if (entry && entries.length === 1) {
      this.charge(entry, { rejected: false, error: { code, message, field } });
    }
  }

  /** Gives each entry that failed on a server fault one more try. */
  reprieve(): void {
    const { outbox } = this.options.local;
    for (const { entryId } of outbox.failed) {
      const entry = outbox.get(entryId);
      if (entry && metServerFault(entry)) this.reprieved.add(entry);
    }
  }

  stop(): void {
    for (const alarm of this.resting.values()) alarm.clear();
  }

  private isDue(entry: OutboxEntry): boolean {
    if (this.resting.has(entry) || !this.options.local.isStored(entry)) return false;
    return !hasFailed(entry) || this.reprieved.has(entry);
  }

  private settle(entries: OutboxEntry[], { results, mark }: PushReply): void {
    const accepted: Acceptance[] = [];
    const unsettled = new Set<string>();
    entries.forEach((entry, index) => {
      const { status, record, losingFields, error = NO_REASON } = results[index] ?? {};
      const isAccepted = status === 'applied' || status === 'conflict';
      // A very large reply leaves records out. Sending the entry again fetches its record.
      if (isAccepted && record && !(unsettled.size > 0 && unsettled.has(keyOf(refOf(entry))))) {
        accepted.push({ entry, record, status, losingFields });
        return;
      }
      unsettled.add(keyOf(refOf(entry)));
      if (status === 'rejected') this.charge(entry, { rejected: true, error });
      else if (index === 0) this.rest(entry);
    });
    this.options.acceptances.take(accepted, mark);
  }

  private charge(entry: OutboxEntry, failure: OutboxEntry['failure']): void {
    const { local } = this.options;
    // It may have been discarded or replaced while it was under way.
    if (!local.outbox.get(entry.id)) return;
    this.reprieved.delete(entry);
    local.setAttempts(entry, Math.min(LIMITS.attempts, entry.attempts + 1), failure);
    if (!hasFailed(entry)) this.rest(entry);
  }

  private rest(entry: OutboxEntry): void {
    const alarm = new Alarm(this.options.clock, () => {
      this.resting.delete(entry);
      this.options.onDue();
    });
    alarm.set(attemptDelay(entry.attempts || 1));
    this.resting.set(entry, alarm);
  }
}
