import { LIMITS } from '@gtd/core/limits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { ERROR_CODES, type WireError } from '@gtd/core/wire/errors';
import type { PushEntry, PushReply } from '@gtd/core/wire/sync';
import type { BackendError } from '../api/backendError';
import type { Acceptance, Acceptances } from './acceptances';
import { weigh } from './accountStorage';
import { OUTDATED, unlessInterrupted } from './calls';
import { Alarm } from './clock';
import type { Surroundings } from './engine';
import { hasFailed, refOf, type Failure, type OutboxEntry } from './entry';
import type { LocalCopy } from './localCopy';
import { wholePayload } from './overlay';
import { attemptDelay, pushTimeout, retryAfter } from './pacing';

/** In characters. JSON takes up to six bytes for one, and the batch must still fit a request. */
const BATCH_WEIGHT = LIMITS.requestBytes / 8;
const NO_REASON: WireError = { code: 'rejected', message: 'The backend refused this change.' };

/** The entries of one push, as they are kept and as they are sent. */
interface Batch {
  entries: OutboxEntry[];
  onWire: PushEntry[];
  weight: number;
}

const metServerFault = ({ failure }: OutboxEntry) => !!failure && !failure.rejected;

/** Whether the backend rejected a kind of record, or a value, that is valid in this release. */
function isTooNew({ entity, payload }: PushEntry, { field = '' }: WireError): boolean {
  const isAboutContent = field === 'entity' || field in FIELD_SCHEMAS[entity].shape;
  return isAboutContent && FIELD_SCHEMAS[entity].safeParse(payload).success;
}

/** Chooses what to send next, sends it, and keeps count of each entry's attempts. */
export class Pusher {
  /** Why the backend took no changes when it was last asked. */
  refusal: WireError | null = null;
  private batchSize: number = LIMITS.entriesPerPush;
  private readonly standingBy: Alarm;
  private readonly resting = new Map<OutboxEntry, Alarm>();
  /** Failed entries that get one more try, and stay listed as failed meanwhile. */
  private readonly reprieved = new WeakSet<OutboxEntry>();

  /** `onDue` is called when something has rested long enough to be sent again. */
  constructor(
    private readonly around: Surroundings,
    private readonly local: LocalCopy,
    private readonly acceptances: Acceptances,
    private readonly onDue: () => void,
  ) {
    this.standingBy = new Alarm(around.clock, onDue);
  }

  /** The oldest entries that can go now. One that can't holds back only those for its record. */
  nextBatch(): Batch | undefined {
    // Accepted entries that wait for a page slow down each search for a batch. A pull clears them.
    if (this.acceptances.waiting.size >= LIMITS.recordsPerPage) return undefined;
    const batch: Batch = { entries: [], onWire: [], weight: 0 };
    for (const entries of this.standingBy.isSet ? this.deletions() : this.dueEntries()) {
      const onWire = entries.map((entry) => this.toWire(entry));
      const weight = batch.weight + weigh(onWire);
      const goesAlone = entries.some(metServerFault);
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

  async send({ entries, onWire, weight }: Batch, deviceId: string, signal: AbortSignal) {
    const { client, clock } = this.around;
    const { mark } = this.local.confirmed.checkpoint;
    const request = { deviceId, sentAt: clock.now().toISOString(), mark, entries: onWire };
    const limits = { signal, timeout: pushTimeout(weight) };
    this.local.outbox.advance(entries, 'maybeSent');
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
    const { code, message } = error;
    if (this.refusal?.code !== code) this.refusal = { code, message };
    this.around.onChange();
    return true;
  }

  /** The backend is up, yet the batch failed. It is halved until the entry at fault stands alone. */
  blame({ entries }: Batch, { code, message, field }: BackendError): void {
    this.batchSize = Math.ceil(entries.length / 2);
    const [entry] = entries;
    if (!entry || entries.length > 1) return;
    this.charge(entry, { rejected: false, error: { code, message, field } });
    this.around.onChange();
  }

  /** Gives one more try to all that a restarted backend may take. Says whether there is any. */
  reprieve(): boolean {
    const { failed } = this.local.outbox;
    const hopeful = failed.filter((entry) => metServerFault(entry) || entry.failure?.outdated);
    for (const entry of hopeful) this.reprieved.add(entry);
    if (this.standingBy.isSet) this.standingBy.set(0);
    return hopeful.length > 0;
  }

  stop(): void {
    for (const alarm of [this.standingBy, ...this.resting.values()]) alarm.clear();
  }

  private *dueEntries(): Iterable<OutboxEntry[]> {
    const { outbox } = this.local;
    const heldBack = new Set<readonly OutboxEntry[]>();
    for (const entry of outbox.entries()) {
      if (this.acceptances.waiting.has(entry)) continue;
      const queue = outbox.entriesFor(refOf(entry));
      if (!heldBack.has(queue) && this.isDue(entry)) yield [entry];
      else heldBack.add(queue);
    }
  }

  /** What a full account still takes: all the entries of a record that ends deleted, in one push. */
  private *deletions(): Iterable<OutboxEntry[]> {
    if (this.refusal?.code !== ERROR_CODES.accountFull) return;
    for (const queue of this.local.outbox.queues.values()) {
      const entries = queue.filter((entry) => !this.acceptances.waiting.has(entry));
      const canGo = entries.length <= this.batchSize && entries.every((e) => this.isDue(e));
      if (canGo && entries.at(-1)?.op === 'delete') yield entries;
    }
  }

  private isDue(entry: OutboxEntry): boolean {
    if (this.local.outbox.awaitsWrite(entry) || this.resting.has(entry)) return false;
    return !hasFailed(entry) || this.reprieved.has(entry);
  }

  private toWire(entry: OutboxEntry): PushEntry {
    const { id: entryId, entity, entityId: id, op, version, changed, origins, recover } = entry;
    const payload = wholePayload(this.local.layersOf({ entity, id }), entry);
    return { entryId, entity, id, op, version, changed, payload, origins, recover };
  }

  private settle(entries: OutboxEntry[], onWire: PushEntry[], { results, mark }: PushReply): void {
    const accepted: Acceptance[] = [];
    const unsettled = new Set<readonly OutboxEntry[]>();
    entries.forEach((entry, index) => {
      const { status, record, error = NO_REASON } = results[index] ?? {};
      const queue = this.local.outbox.entriesFor(refOf(entry));
      this.reprieved.delete(entry);
      // A very large reply leaves records out. Sending the entry again fetches its record.
      if ((status === 'applied' || status === 'conflict') && record && !unsettled.has(queue)) {
        return void accepted.push({ entry, record, status });
      }
      unsettled.add(queue);
      if (status === 'rejected') {
        const outdated = isTooNew(onWire[index] as PushEntry, error);
        this.charge(entry, { rejected: true, outdated, error: outdated ? OUTDATED : error });
      } else if (index === 0) this.rest(entry);
    });
    this.acceptances.take(accepted, mark);
  }

  /** Counts an attempt. A backend that is too old is not asked again until it may have restarted. */
  private charge(entry: OutboxEntry, failure: Failure): void {
    const attempts = failure.outdated ? LIMITS.attempts : entry.attempts + 1;
    this.local.amend(entry, { attempts: Math.min(attempts, LIMITS.attempts), failure });
    this.reprieved.delete(entry);
    if (!hasFailed(entry)) this.rest(entry, attempts);
  }

  private rest(entry: OutboxEntry, attempts = 1): void {
    const alarm = new Alarm(this.around.clock, () => {
      this.resting.delete(entry);
      this.onDue();
    });
    alarm.set(attemptDelay(attempts));
    this.resting.set(entry, alarm);
  }
}
