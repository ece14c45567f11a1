import { CLOSE_CODES, STREAM_TIMING, type Page } from '@gtd/core/wire/sync';
import { BackendError, CLIENT_CODES, unreachable } from '@/services/api/backendError';
import type { StreamHandlers, StreamSocket } from '@/services/api/streamSocket';
import type { SyncClient } from '@/services/sync/calls';
import { HttpError } from '../../../backend/http/errors';
import type { Position } from '../../../backend/sync/pull';
import type { World } from './world';

/** One device's way to the server, with all that can go wrong on it. */
export class SimulatedNetwork {
  up = true;
  socketsBlocked = false;
  private readonly sockets = new Set<() => void>();

  constructor(
    private readonly world: World,
    private readonly name: string,
  ) {}

  cut() {
    this.up = false;
    for (const breakOff of this.sockets) breakOff();
  }

  /** A client for one run of the app. It hears nothing once `isAlive` turns false. */
  client(isAlive: () => boolean): SyncClient {
    const { server } = this.world;
    const health = {
      status: 'ok',
      service: 'gtd-organizer',
      version: '',
      region: 'custom',
    } as const;
    return {
      health: () => this.call(isAlive, async () => health),
      pull: (query, limits) => this.call(isAlive, () => server.pull(query), limits?.timeout),
      push: (request, limits) => {
        const body = JSON.stringify(request);
        return this.call(isAlive, () => this.push(body), limits?.timeout);
      },
      openStream: (handlers) => this.openStream(isAlive, handlers),
    };
  }

  private async push(body: string) {
    const { server, trace } = this.world;
    trace?.(`${this.name} pushes ${body}`);
    const reply = await server.push(JSON.parse(body));
    trace?.(`  reply ${JSON.stringify(reply)}`);
    return reply;
  }

  private latency() {
    const { dice } = this.world;
    return this.world.faultStrikes() ? dice.between(200, 3000) : dice.between(2, 60);
  }

  private call<Reply>(isAlive: () => boolean, serve: () => Promise<Reply>, timeout = 8000) {
    const { time, dice } = this.world;
    return new Promise<Reply>((resolve, reject) => {
      const fail = (error: BackendError) => isAlive() && reject(error);
      const cancelTimeout = time.after(timeout, () => fail(unreachable(CLIENT_CODES.timedOut)));
      const answer = (outcome: Reply | BackendError) =>
        time.after(this.latency(), () => {
          cancelTimeout();
          if (!this.up) fail(unreachable());
          else if (outcome instanceof BackendError) fail(outcome);
          else if (isAlive()) resolve(outcome);
        });

      if (!isAlive() || !this.up) return void answer(unreachable());
      const fault =
        this.world.faultStrikes() &&
        dice.weighted({ dropped: 2, replyLost: 4, refused: 1, duplicated: 3, late: 2, hung: 0.5 });
      const handle = () => serve().catch(asBackendError);

      if (fault === 'duplicated' || fault === 'late') time.after(dice.between(1, 20_000), handle);
      if (fault === 'dropped' || fault === 'late') return void answer(unreachable());
      if (fault === 'refused')
        return void answer(new BackendError(500, { code: 'x', message: '' }));
      time.after(this.latency(), async () => {
        const outcome = await handle();
        if (fault !== 'hung') answer(fault === 'replyLost' ? unreachable() : outcome);
      });
    });
  }

  /** The stream is the server's own pull, run after each commit and delivered in order. */
  private openStream(isAlive: () => boolean, handlers: StreamHandlers): StreamSocket {
    const { time, dice, server } = this.world;
    let position: Position | undefined;
    let closed = false;
    let broken = false;
    let lastArrival = 0;
    let cancelPing = () => {};

    const deliver = (event: () => void) => {
      if (broken) return;
      lastArrival = Math.max(lastArrival, time.elapsed + this.latency());
      time.after(lastArrival - time.elapsed, () => !closed && isAlive() && event());
    };
    // A broken connection does not always say so.
    const end = (code?: number) => {
      if (code || !this.world.faultStrikes(0.3)) deliver(() => handlers.onClose(code));
      broken = true;
      cancelPing();
      server.streams.delete(stream);
      this.sockets.delete(end);
    };
    const ping = () => {
      cancelPing = time.after(STREAM_TIMING.pingMs, () => {
        deliver(() => handlers.onMessage({ type: 'ping' }));
        ping();
      });
    };
    const sendPages = async (evenIfEmpty: boolean) => {
      for (let more = true; more && position && !broken;) {
        const limit = dice.chance(0.1) ? 3 : undefined;
        const page: Page | BackendError = await server
          .pull({ ...position, limit })
          .catch(asBackendError);
        if (page instanceof BackendError) return end(CLOSE_CODES.rewound);
        if (evenIfEmpty || page.changes.length > 0) {
          deliver(() => handlers.onMessage({ type: 'changes', ...page }));
        }
        position = { cursor: page.cursor, mark: page.mark };
        more = page.more;
      }
    };
    const stream = {
      onCommit: async () => (isAlive() && !this.world.faultStrikes() ? sendPages(false) : end()),
      onRestore: () => end(),
    };

    if (!this.up || this.socketsBlocked) end(1006);
    else {
      server.streams.add(stream);
      this.sockets.add(end);
      deliver(handlers.onOpen);
      ping();
    }
    return {
      sendHello: ({ cursor, mark }) =>
        time.after(this.latency(), () => {
          position = { cursor, mark };
          return sendPages(true);
        }),
      close() {
        closed = true;
        end(1000);
      },
    };
  }
}

// Anything but a refusal that the protocol names is a fault of the server, and fails the run.
function asBackendError(error: unknown): BackendError {
  if (!(error instanceof HttpError)) throw error;
  return new BackendError(error.status, error.body.error);
}
