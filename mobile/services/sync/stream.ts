import { STREAM_TIMING, type Hello, type StreamMessage } from '@gtd/core/wire/sync';
import type { StreamHandlers, StreamSocket } from '../api/streamSocket';
import { Alarm } from './clock';
import type { Surroundings } from './engine';
import { jittered, socketDelay } from './pacing';

const OPENING_MS = 10_000;
const ECHO_MS = 3000;
/** A socket that lasts this long has worked, and the next may open without backoff. */
const STEADY_MS = 5000;

interface Listener extends Omit<StreamHandlers, 'onClose'> {
  /** The socket was closed by the other side, went silent, or never opened. */
  onLost: (wasLive: boolean, code?: number) => void;
}

/** The live stream's socket: opening it, noticing that it died, and backing off. */
export class Stream {
  /** `open` until the hello is sent, and `live` from the first page. */
  state: 'closed' | 'opening' | 'open' | 'greeted' | 'live' = 'closed';
  private socket: StreamSocket | undefined;
  private failures = 0;
  private echoAwaited = false;
  private readonly silence: Alarm;
  private readonly backoff: Alarm;
  private readonly steady: Alarm;

  constructor(
    private readonly around: Surroundings,
    private readonly listener: Listener,
  ) {
    this.silence = new Alarm(around.clock, () => this.lose());
    this.backoff = new Alarm(around.clock, () => {});
    this.steady = new Alarm(around.clock, () => (this.failures = 0));
  }

  /** Opens a socket, unless there is one or the last failed too recently, and says whether it tried. */
  open(): boolean {
    if (this.state !== 'closed' || this.backoff.isSet) return false;
    this.state = 'opening';
    this.silence.set(OPENING_MS);
    try {
      this.socket = this.around.client.openStream({
        onOpen: () => {
          this.state = 'open';
          this.listener.onOpen();
        },
        onMessage: (message) => this.hear(message),
        onClose: (code) => this.lose(code),
      });
    } catch {
      this.lose();
    }
    return true;
  }

  greet(hello: Omit<Hello, 'type' | 'token'>): void {
    this.state = 'greeted';
    this.silence.set(OPENING_MS);
    try {
      this.socket?.sendHello(hello);
    } catch {
      this.lose();
    }
  }

  /** A commit was just made, so a stream that now stays silent is dead, as after a change of network. */
  awaitEcho(): void {
    if (this.state !== 'live' || this.echoAwaited) return;
    this.echoAwaited = true;
    this.silence.set(ECHO_MS);
  }

  /** Closes the socket, and lets the next one open at once. */
  reset(): void {
    this.close();
    this.backoff.clear();
    this.failures = 0;
  }

  private hear(message: StreamMessage): void {
    if (this.state !== 'live' && message.type === 'changes') {
      this.state = 'live';
      this.steady.set(STEADY_MS);
    }
    this.echoAwaited = false;
    this.silence.set(STREAM_TIMING.deadAfterMs);
    this.listener.onMessage(message);
  }

  private lose(code?: number): void {
    const wasLive = this.state === 'live';
    this.close();
    if (this.failures > 0 || !wasLive) {
      this.backoff.set(jittered(socketDelay(this.failures + 1), this.around.clock.random()));
    }
    this.failures++;
    this.listener.onLost(wasLive, code);
  }

  private close(): void {
    this.socket?.close();
    this.socket = undefined;
    this.state = 'closed';
    this.silence.clear();
    this.steady.clear();
  }
}
