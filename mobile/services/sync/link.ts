import { ERROR_CODES } from '@gtd/core/wire/errors';
import { CLOSE_CODES, type StreamMessage } from '@gtd/core/wire/sync';
import { BackendError } from '../api/backendError';
import { Acceptances } from './acceptances';
import { Alarm, type Clock } from './clock';
import {
  Interrupted,
  mayBeEntriesFault,
  signOutReason,
  unlessInterrupted,
  type SignOutReason,
  type SyncClient,
} from './connection';
import type { SyncEvent, SyncStatus } from './contract';
import type { LocalCopy } from './localCopy';
import { jittered, pollDelay, reconnectDelay, type Conditions } from './pacing';
import { Puller } from './puller';
import { Pusher } from './pusher';
import type { Recovery } from './recovery';
import { Stream } from './stream';

const AFTER_FAILED_PUSH_MS = 50;
const AFTER_FAILED_RECOVERY_MS = 5000;
const LONGEST_RETRY_AFTER_MS = 60_000;

export interface LinkOptions {
  local: LocalCopy;
  recovery: Recovery;
  client: SyncClient;
  clock: Clock;
  deviceId: string;
  emit: (event: SyncEvent) => void;
  onChange: () => void;
}

/** Keeps the local copy in step: push, pull, then listen. Only one call is under way at a time. */
export class Link {
  state: SyncStatus['link'] = 'connecting';
  readonly puller: Puller;
  private readonly pusher: Pusher;
  private readonly acceptances: Acceptances;
  private readonly stream: Stream;
  private readonly nextRound: Alarm;
  private conditions: Conditions | undefined;
  private calls = new AbortController();
  private failures = 0;
  private answeredHealth = false;
  private busy = false;
  private wanted = false;
  /** Set during a pause that new work must not cut short. */
  private holding = false;
  private stopped = false;

  constructor(private readonly options: LinkOptions) {
    const { local, client, clock, emit, onChange } = options;
    const acceptances = (this.acceptances = new Acceptances(local, emit));
    this.puller = new Puller(local, client, ({ mark, more }) => {
      if (!more && acceptances.catchUp(mark) && local.outbox.recordCount > 0) this.wake();
      onChange();
    });
    this.pusher = new Pusher({
      ...options,
      acceptances,
      senderId: () => options.recovery.senderId(options.deviceId),
      onDue: () => this.wake(),
    });
    this.nextRound = new Alarm(clock, () => void this.work());
    this.stream = new Stream({
      client,
      clock,
      onOpen: () => this.wake(),
      onMessage: (message) => this.onStreamMessage(message),
      onLost: (wasLive, code) => this.onStreamLost(wasLive, code),
    });
  }

  setConditions(conditions: Conditions): void {
    if (this.stopped) return;
    const before = this.conditions;
    const { online, foreground } = (this.conditions = conditions);

    if (before?.online && !online) {
      // Only a hint, since a backend on this machine or network may still answer.
      this.interrupt();
      this.setState('offline');
      this.pause(reconnectDelay(1, conditions), true);
    } else if (!before || (online && !before.online) || (foreground && !before.foreground)) {
      this.interrupt();
      this.failures = 0;
      this.pusher.reprieve();
      if (!online && !before) this.setState('offline');
      void this.work();
    } else if (online && this.state === 'offline') {
      void this.work();
    }
  }

  /** There may be something to send. */
  wake(): void {
    if (this.conditions && !this.holding) void this.work();
  }

  stop(): void {
    this.stopped = true;
    this.interrupt();
    this.pusher.stop();
    this.nextRound.clear();
  }

  private async work(): Promise<void> {
    this.wanted = true;
    this.holding = false;
    if (this.busy) return;
    this.busy = true;
    while (this.wanted && this.conditions && !this.stopped) {
      this.wanted = false;
      this.nextRound.clear();
      try {
        await this.round(this.calls.signal, this.conditions);
      } catch (error) {
        if (!(error instanceof Interrupted)) this.onFailure(error, this.conditions);
      }
    }
    this.busy = false;
  }

  private async round(signal: AbortSignal, conditions: Conditions): Promise<void> {
    const { local, recovery, deviceId } = this.options;
    if (recovery.isDue) await recovery.run();
    const pushedAll = await this.pushOutbox(signal);

    if (this.stream.state === 'open') {
      const { cursor, mark } = local.confirmed.checkpoint;
      this.stream.greet({ deviceId, cursor, mark });
    } else if (!this.isLive()) {
      if (this.puller.isCursorInDoubt) await this.puller.vouchForCursor(signal);
      const more = await this.puller.pull(signal);
      if (signal.aborted) return;
      this.onReached();
      if (more) this.wanted = true;
      else if (!this.stream.open() && !this.isLive()) this.setState('polling');
    }
    if (!pushedAll) this.pause(AFTER_FAILED_PUSH_MS);
    else if (!this.isLive()) this.pause(pollDelay(conditions, this.state));
  }

  /** Pushes until nothing is due or a push fails, and says whether all went well. */
  private async pushOutbox(signal: AbortSignal): Promise<boolean> {
    const { local, client } = this.options;
    for (let batch; (batch = this.pusher.nextBatch());) {
      if (this.puller.isCursorInDoubt) {
        await this.puller.vouchForCursor(signal);
        continue;
      }
      const { mark: sentMark } = local.confirmed.checkpoint;
      try {
        await this.pusher.send(batch, signal);
      } catch (error) {
        if (!mayBeEntriesFault(error)) throw error;
        const wasAnswering = this.answeredHealth;
        this.answeredHealth = false;
        await unlessInterrupted(signal, () => client.health({ signal }));
        this.answeredHealth = true;
        // Coming from offline, the first push may have been a moment too early.
        if (this.state !== 'offline' || wasAnswering) this.pusher.blame(batch, error);
        return false;
      }
      if (signal.aborted) break;
      this.puller.noteAccepted(sentMark);
      this.answeredHealth = false;
      this.onReached();
      const { mark, cursorMark } = local.confirmed.checkpoint;
      if (mark !== cursorMark) this.stream.awaitEcho();
    }
    return true;
  }

  private onReached(): void {
    this.failures = 0;
    if (this.state !== 'offline') return;
    this.setState('connecting');
    this.pusher.reprieve();
    if (this.options.local.outbox.failed.length > 0) this.wanted = true;
  }

  private onFailure(error: unknown, conditions: Conditions): void {
    if (this.stopped) return;
    if (!(error instanceof BackendError)) return this.pause(AFTER_FAILED_RECOVERY_MS, true);
    const reason = signOutReason(error);
    if (reason) return this.signOut(reason);
    // With no mark there is no history to disagree on, and recovering again would never end.
    const { mark } = this.options.local.confirmed.checkpoint;
    if (error.code === ERROR_CODES.rewound && mark) return this.onRewound();

    const backoff = reconnectDelay(++this.failures, conditions);
    if (error.status === 429) {
      return this.pause(Math.min(error.retryAfterMs ?? 1000, LONGEST_RETRY_AFTER_MS), true);
    }
    this.stream.reset();
    this.setState('offline');
    this.pause(jittered(backoff, this.options.clock.random()), !conditions.online);
  }

  private onStreamMessage(message: StreamMessage): void {
    if (message.type === 'reminder') this.options.emit(message);
    if (message.type !== 'changes') return;
    this.setState('live');
    this.puller.takeFromStream(message);
  }

  // A token that the stream refused is renewed by the pull that follows.
  private onStreamLost(wasLive: boolean, code?: number): void {
    if (code === CLOSE_CODES.accountDeleted) return this.signOut('accountDeleted');
    if (code === CLOSE_CODES.rewound) return this.onRewound();
    this.setState(wasLive ? 'connecting' : 'polling');
    if (wasLive) this.pusher.reprieve();
    if (wasLive || code === CLOSE_CODES.unauthorized) this.wake();
  }

  private onRewound(): void {
    this.options.recovery.begin();
    this.acceptances.forget();
    this.interrupt();
    this.setState('connecting');
    void this.work();
  }

  private signOut(reason: SignOutReason): void {
    this.stop();
    this.options.emit({ type: 'signedOut', reason });
    this.setState('offline');
  }

  private interrupt(): void {
    this.calls.abort();
    this.calls = new AbortController();
    this.stream.reset();
  }

  private pause(ms: number, holding = false): void {
    if (this.stopped) return;
    this.holding = holding;
    if (holding) this.wanted = false;
    this.nextRound.set(ms);
  }

  private isLive(): boolean {
    return this.stream.state === 'live';
  }

  private setState(state: SyncStatus['link']): void {
    this.state = state;
    this.options.onChange();
  }
}
