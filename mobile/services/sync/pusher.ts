import { LIMITS } from '@gtd/core/limits';
import { ERROR_CODES, type WireError } from '@gtd/core/wire/errors';
import type { PushEntry, PushReply } from '@gtd/core/wire/sync';
import type { BackendError } from '../api/backendError';
import type { Acceptance, Acceptances } from './acceptances';
import { unlessInterrupted, type SyncClient } from './calls';
import { weigh } from './chunks';
import { Alarm, type Clock } from './clock';
import { awaitsUpdate, hasFailed, mayBeOvertaken, precedes, refOf } from './entry';
import type { Amendments, Failure, OutboxEntry } from './entry';
import type { LocalCopy } from './localCopy';
import { isTooNew, setAside } from './olderBackend';
import { wholePayload } from './overlay';
import { attemptDelay, pushTimeout, retryAfter } from './pacing';
import type { Recovery } from './recovery';
import { keyOf } from './tables';

/** In characters. JSON takes up to six bytes for one, and the batch must still fit a request. */
const BATCH_WEIGHT = LIMITS.requestBytes / 8;
const NO_REASON: WireError = { code: 'rejected', message: 'The backend refused this change.' };

/** The entries of one push, as they are kept and as they are sent. */
export interface Batch {
  entries: OutboxEntry[];
  onWire: PushEntry[];
  weight: number;
}

export interface PusherOptions {
  local: LocalCopy;
  recovery: Recovery;
  client: SyncClient;
  clock: Clock;
  deviceId: string;
  acceptances: Acceptances;
  onChange: () => void;
  /** Called when something has rested long enough to be sent again. */
  onDue: () => void;
}

const metServerFault = ({ failure }: OutboxEntry) => !!failure && !failure.rejected;

/** Chooses what to send next, sends it, and keeps count of each entry's attempts. */
export class Pusher {
  /** Why the backend took no changes when it was last asked. */
  refusal: WireError | null = null;
  private batchSize: number = LIMITS.entriesPerPush;
  private readonly standingBy: Alarm;
  private readonly resting = new Map<OutboxEntry, Alarm>();
  /** Failed entries that get one more try, and stay listed as failed meanwhile. */
  private readonly reprieved = new WeakSet<OutboxEntry>();

  constructor(private readonly options: PusherOptions) {
    this.standingBy = new Alarm(options.clock, options.onDue);
  }

  /** The oldest entries that can go now. One that can't holds back only those for its record. */
  nextBatch(): Batch | undefined {
    // Accepted entries that wait for a page slow down each search for a batch. A pull clears them.
    if (this.options.acceptances.waitingCount >= LIMITS.recordsPerPage) return undefined;
    const batch: Batch = { entries: [], onWire: [], weight: 0 };
    for (const entries of this.standingBy.isSet ? this.deletions() : this.dueEntries()) {
      const onWire = entries.map((entry) => this.toWire(entry));
      const weight = batch.weight + weigh(onWire);
      const goesAlone = entries.some((entry) => metServerFault(entry) && !awaitsUpdate(entry));
      const fits =
        weight <= BATCH_WEIGHT && batch.entries.length + entries.length <= this.batchSize;
      if (batch.entries.length > 0 && (goesAlone || !fits)) break;
      batch.entries.push(...entries);
      batch.onWire.push(...onWire);
      batch.weight = weight;
      if (goesAlone) break;
    }
    if (batch.entries.length > 0) return batch;
    this.batchSize = LIMITS.entriesPerPush;
    return undefined;
  }

  async send({ entries, onWire, weight }: Batch, signal: AbortSignal): Promise<void> {
    const { local, recovery, client, clock, deviceId } = this.options;
    const request = {
      deviceId: recovery.senderId(deviceId),
      sentAt: clock.now().toISOString(),
      mark: local.confirmed.checkpoint.mark,
      entries: onWire,
    };
    const limits = { signal, timeout: pushTimeout(weight) };
    local.outbox.advance(entries, 'maybeSent');
    const reply = await unlessInterrupted(signal, () => client.push(request, limits));
    this.batchSize = Math.min(LIMITS.entriesPerPush, this.batchSize * 2);
    // Deletions may have made room, but only the next push can tell.
    if (this.standingBy.isSet) this.standingBy.clear();
    else this.refusal = null;
    this.settle(entries, onWire, reply);
  }

  /** Keeps changes back for as long as the backend has asked. Says whether that is news. */
  standBy(error: BackendError): boolean {
    if (this.standingBy.isSet) return false;
    this.standingBy.set(retryAfter(error));
    if (this.refusal?.code !== error.code)
      this.refusal = { code: error.code, message: error.message };
    this.options.onChange();
    return true;
  }

  /** The backend is up, yet the batch failed. It is halved until the entry at fault stands alone. */
  blame({ entries }: Batch, { code, message, field }: BackendError): void {
    this.batchSize = Math.ceil(entries.length / 2);
    const [entry] = entries;
    if (!entry || entries.length > 1) return;
    const failure = { rejected: false, error: { code, message, field } };
    this.options.local.amend(new Map([[entry, this.charge(entry, failure)]]));
  }

  /** Gives one more try to all that a restarted backend may take. Says whether there is any. */
  reprieve(): boolean {
    const hopeful = this.options.local.outbox.failed.filter(
      (entry) => metServerFault(entry) || awaitsUpdate(entry),
    );
    for (const entry of hopeful) this.reprieved.add(entry);
    if (this.standingBy.isSet) this.standingBy.set(0);
    return hopeful.length > 0;
  }

  /** Starts an entry's count again. One that is set aside stays so until the backend takes it. */
  retry(entry: OutboxEntry): void {
    if (awaitsUpdate(entry)) this.reprieved.add(entry);
    else this.options.local.amend(new Map([[entry, { attempts: 0 }]]));
  }

  stop(): void {
    for (const alarm of [this.standingBy, ...this.resting.values()]) alarm.clear();
  }

  private *dueEntries(): Iterable<OutboxEntry[]> {
    const { local, acceptances } = this.options;
    const heldBack = new Map<readonly OutboxEntry[], OutboxEntry[]>();
    for (const entry of local.outbox.entries()) {
      if (acceptances.isWaiting(entry)) continue;
      const queue = local.outbox.entriesFor(refOf(entry));
      const ahead = heldBack.get(queue) ?? [];
      if (this.isDue(entry) && !ahead.some((one) => precedes(one, entry))) yield [entry];
      else if (ahead.push(entry) === 1) heldBack.set(queue, ahead);
    }
  }

  /** What a full account still takes: all the entries of a record that ends deleted, in one push. */
  private *deletions(): Iterable<OutboxEntry[]> {
    const { local, acceptances } = this.options;
    if (this.refusal?.code !== ERROR_CODES.accountFull) return;
    for (const queue of local.outbox.queues()) {
      const entries = queue.filter((one) => !acceptances.isWaiting(one) && !mayBeOvertaken(one));
      const canGo = entries.length <= this.batchSize && entries.every((e) => this.isDue(e));
      if (canGo && entries.at(-1)?.op === 'delete') yield entries;
    }
  }

  private isDue(entry: OutboxEntry): boolean {
    const { local } = this.options;
    if (local.outbox.awaitsWrite(entry)) return false;
    if (this.resting.has(entry) || local.isDormant(entry)) return false;
    return !hasFailed(entry) || this.reprieved.has(entry);
  }

  private toWire(entry: OutboxEntry): PushEntry {
    const { id: entryId, entity, entityId: id, op, version, changed, origins, recover } = entry;
    const payload = wholePayload(this.options.local.layersOf({ entity, id }), entry);
    return { entryId, entity, id, op, version, changed, payload, origins, recover };
  }

  private settle(entries: OutboxEntry[], onWire: PushEntry[], { results, mark }: PushReply): void {
    const { local, acceptances } = this.options;
    const accepted: Acceptance[] = [];
    const refused: Amendments = new Map();
    const unsettled = new Set<string>();
    entries.forEach((entry, index) => {
      const { status, record, losingFields, error = NO_REASON } = results[index] ?? {};
      const isAccepted = status === 'applied' || status === 'conflict';
      this.reprieved.delete(entry);
      // A very large reply leaves records out. Sending the entry again fetches its record.
      if (isAccepted && record && !(unsettled.size > 0 && unsettled.has(keyOf(refOf(entry))))) {
        accepted.push({ entry, record, status, losingFields });
        return;
      }
      unsettled.add(keyOf(refOf(entry)));
      if (status !== 'rejected') {
        if (index === 0) this.rest(entry);
      } else if (isTooNew(entry.entity, onWire[index]?.payload ?? {}, error)) {
        refused.set(entry, setAside(true));
      } else {
        refused.set(entry, this.charge(entry, { rejected: true, error }));
      }
    });
    local.amend(refused);
    acceptances.take(accepted, mark);
  }

  private charge(entry: OutboxEntry, failure: Failure): Partial<OutboxEntry> {
    this.reprieved.delete(entry);
    if (awaitsUpdate(entry) && !failure.rejected) return {};
    const attempts = Math.min(LIMITS.attempts, entry.attempts + 1);
    if (attempts < LIMITS.attempts) this.rest(entry, attempts);
    return { attempts, failure };
  }

  private rest(entry: OutboxEntry, attempts = 1): void {
    const alarm = new Alarm(this.options.clock, () => {
      this.resting.delete(entry);
      this.options.onDue();
    });
    alarm.set(attemptDelay(attempts));
    this.resting.set(entry, alarm);
  }
}
