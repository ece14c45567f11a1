import { ERROR_CODES } from '@gtd/core/wire/errors';
import { CLOSE_CODES, type StreamMessage } from '@gtd/core/wire/sync';
import { BackendError } from '../api/backendError';
import { Acceptances } from './acceptances';
import { askHealth, isRefusal, mayBeEntriesFault, signOutReason } from './calls';
import type { SignOutReason } from './calls';
import type { Conditions, SyncStatus } from './contract';
import type { Surroundings } from './engine';
import type { LocalCopy } from './localCopy';
import { jittered, pollDelay, reconnectDelay, retryAfter } from './pacing';
import { Puller } from './puller';
import { Pusher } from './pusher';
import type { Recovery } from './recovery';
import { Rounds, type Pause } from './rounds';
import { Stream } from './stream';

const AFTER_FAILED_PUSH: Pause = { ms: 50 };
const AFTER_FAILED_RECOVERY: Pause = { ms: 5000, firm: true };

/** Decides when to talk to the backend. Each round pushes, pulls, and then listens on the stream. */
export class Scheduler {
  link: SyncStatus['link'] = 'connecting';
  readonly puller: Puller;
  readonly pusher: Pusher;
  private readonly acceptances: Acceptances;
  private readonly stream: Stream;
  private readonly rounds: Rounds;
  private conditions: Conditions = { online: false, foreground: false };
  /** Rounds in a row that did not reach the backend. */
  private failures = 0;
  /** Whether `/health` has shown that the backend is new enough, since the start or a restore. */
  private isBackendFit = false;

  constructor(
    private readonly around: Surroundings,
    private readonly local: LocalCopy,
    private readonly recovery: Recovery,
  ) {
    const { client, clock, onChange } = around;
    const acceptances = (this.acceptances = new Acceptances(around, local));
    this.rounds = new Rounds(clock, (signal) =>
      this.round(signal).catch((error: unknown) =>
        signal.aborted ? this.offlinePause() : this.onFailure(error),
      ),
    );
    this.puller = new Puller(local, client, ({ mark, more }) => {
      if (!more && acceptances.catchUp(mark) && local.outbox.queues.size > 0) this.wake();
      if (!more) local.noteInStep();
      onChange();
    });
    this.pusher = new Pusher(around, local, acceptances, () => this.wake());
    this.stream = new Stream(around, {
      onOpen: () => this.wake(),
      onMessage: (message) => this.onStreamMessage(message),
      onLost: (wasLive, code) => this.onStreamLost(wasLive, code),
    });
  }

  setConditions(conditions: Conditions): void {
    const before = this.conditions;
    const { online, foreground } = (this.conditions = conditions);
    if (!online && (before.online || this.link === 'connecting')) {
      // Only a hint, since a backend on this machine or network may still answer.
      this.interrupt();
      this.setLink('offline');
      this.rounds.pause(this.offlinePause());
    }
    if (!online && before.online) return;
    if ((online && !before.online) || (foreground && !before.foreground)) {
      this.interrupt();
      this.failures = 0;
      this.pusher.reprieve();
      this.rounds.run();
    } else if (online && this.link === 'offline') {
      this.rounds.run();
    }
  }

  /** There may be something to send. */
  wake(): void {
    this.rounds.wake();
  }

  stop(): void {
    this.rounds.stop();
    this.stream.reset();
    this.pusher.stop();
  }

  private async round(signal: AbortSignal): Promise<Pause | undefined> {
    if (this.recovery.isDue) await this.recovery.run();
    const pushedAll = await this.pushOutbox(signal);
    if (signal.aborted) return this.offlinePause();

    if (this.stream.state === 'open') {
      const { cursor, mark } = this.local.confirmed.checkpoint;
      this.stream.greet({ deviceId: this.around.deviceId, cursor, mark });
    } else if (!this.isLive()) {
      if (this.puller.isCursorInDoubt) await this.puller.vouchForCursor(signal);
      const more = await this.puller.pull(signal);
      if (signal.aborted) return this.offlinePause();
      this.onReached();
      if (more) this.rounds.run();
      else if (!this.stream.open() && !this.isLive()) this.setLink('polling');
    }
    if (!pushedAll) return AFTER_FAILED_PUSH;
    return this.isLive() ? undefined : { ms: pollDelay(this.conditions, this.link) };
  }

  /** Pushes until nothing is due or a push fails, and says whether all went well. */
  private async pushOutbox(signal: AbortSignal): Promise<boolean> {
    const { local } = this;
    const { client } = this.around;
    let mayBeUnreachable = this.failures > 0 || !this.conditions.online;
    // The first push after being offline may fail because the network is not quite back.
    let isExcused = this.link === 'offline';
    for (let batch; (batch = this.pusher.nextBatch());) {
      const hasUnsent = batch.entries.some((entry) => local.outbox.stageOf(entry) === 'unsent');
      // Once pushed, even in vain, an entry can't be replaced by a later draft.
      if (!this.isBackendFit || (mayBeUnreachable && hasUnsent)) {
        await askHealth(client, signal);
        this.isBackendFit = true;
        mayBeUnreachable = false;
        continue;
      }
      if (this.puller.isCursorInDoubt) {
        await this.puller.vouchForCursor(signal);
        continue;
      }
      const { mark: sentMark } = local.confirmed.checkpoint;
      try {
        await this.pusher.send(batch, this.recovery.senderId, signal);
      } catch (error) {
        if (!mayBeEntriesFault(error)) throw error;
        await askHealth(client, signal);
        if (isExcused) {
          isExcused = false;
          continue;
        }
        this.pusher.blame(batch, error);
        return false;
      }
      if (signal.aborted) break;
      this.puller.noteAccepted(sentMark);
      this.onReached();
      const { mark, cursorMark } = local.confirmed.checkpoint;
      if (mark !== cursorMark) this.stream.awaitEcho();
    }
    return true;
  }

  private onReached(): void {
    this.failures = 0;
    if (this.link !== 'offline') return;
    this.setLink('connecting');
    if (this.pusher.reprieve()) this.rounds.run();
  }

  private onFailure(error: unknown): Pause | undefined {
    const { local, conditions } = this;
    if (!(error instanceof BackendError)) return AFTER_FAILED_RECOVERY;
    const reason = signOutReason(error);
    if (reason) return void this.signOut(reason);
    // With no mark there is no history to disagree on, and recovering again would never end.
    if (error.code === ERROR_CODES.rewound && local.confirmed.checkpoint.mark) {
      return void this.onRewound();
    }
    // A backend that refuses pushes may still answer pulls, so the next round starts at once.
    if (isRefusal(error) && this.pusher.standBy(error)) return { ms: 0 };

    const backoff = reconnectDelay(++this.failures, conditions);
    if (error.status === 429) return { ms: retryAfter(error), firm: true };
    if (!isRefusal(error)) this.pusher.refusal = null;
    this.stream.reset();
    this.setLink('offline');
    return { ms: jittered(backoff, this.around.clock.random()), firm: !conditions.online };
  }

  private onStreamMessage(message: StreamMessage): void {
    if (message.type === 'reminder') this.around.emit(message);
    if (message.type === 'ping' && this.isLive()) this.local.noteInStep();
    if (message.type !== 'changes') return;
    if (this.link !== 'live') this.setLink('live');
    this.puller.takeFromStream(message);
  }

  // A token that the stream refused is renewed by the pull that follows.
  private onStreamLost(wasLive: boolean, code?: number): void {
    if (code === CLOSE_CODES.accountDeleted) return this.signOut('accountDeleted');
    if (code === CLOSE_CODES.rewound) return this.onRewound();
    this.setLink(wasLive ? 'connecting' : 'polling');
    if (wasLive) this.pusher.reprieve();
    if (wasLive || code === CLOSE_CODES.unauthorized) this.wake();
  }

  private onRewound(): void {
    this.recovery.begin();
    this.acceptances.forget();
    this.isBackendFit = false;
    this.interrupt();
    this.setLink('connecting');
    this.rounds.run();
  }

  private signOut(reason: SignOutReason): void {
    this.stop();
    this.around.emit({ type: 'signedOut', reason });
    this.setLink('offline');
  }

  private interrupt(): void {
    this.rounds.interrupt();
    this.stream.reset();
  }

  private offlinePause(): Pause | undefined {
    if (this.conditions.online) return undefined;
    return { ms: reconnectDelay(1, this.conditions), firm: true };
  }

  private isLive(): boolean {
    return this.stream.state === 'live';
  }

  private setLink(link: SyncStatus['link']): void {
    this.link = link;
    this.around.onChange();
  }
}
