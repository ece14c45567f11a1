import type { FastifyReply, FastifyRequest } from 'fastify';
import { TooManyCalls } from './errors';

// A call whose client has vanished must not keep its place for good.
const STALLED_MS = 30_000;

export interface GateSize {
  atOnce: number;
  waiting: number;
}

const workOf = new WeakMap<FastifyRequest, Promise<unknown>>();

/** Keeps a call's place until its work is over, or hanging up would let a client start any amount. */
export function keepingPlace<Result>(request: FastifyRequest, work: Promise<Result>) {
  workOf.set(request, work);
  return work;
}

/**
 * A hook, for after `auth.guard`, that bounds the memory which one account's calls can hold. A call
 * keeps its place until its reply has left, and one that waits has not had its body read.
 */
export function accountGate({ atOnce, waiting }: GateSize, refusal: string) {
  /** For each account, what admits each of its calls. The first `atOnce` have been admitted. */
  const lines = new Map<string, (() => void)[]>();

  return (request: FastifyRequest, reply: FastifyReply, done: (error?: Error) => void) => {
    const {
      socket,
      session: { userId },
    } = request;
    const line = lines.get(userId) ?? [];
    if (line.length >= atOnce + waiting) return done(new TooManyCalls(1, refusal));
    // It has closed already, so it would never give its place back.
    if (socket.destroyed) return;

    function admit() {
      reply.raw.setTimeout(STALLED_MS, () => reply.raw.destroy());
      done();
    }
    async function leave() {
      socket.off('close', leave);
      await Promise.allSettled([workOf.get(request)]);
      const place = line.indexOf(admit);
      if (place < 0) return;
      line.splice(place, 1);
      if (line.length === 0) lines.delete(userId);
      if (place < atOnce) line[atOnce - 1]?.();
    }
    reply.raw.once('close', leave);
    // A pipelined call's reply has no socket yet, and does not hear of its end.
    socket.once('close', leave);
    lines.set(userId, line);
    if (line.push(admit) <= atOnce) admit();
  };
}
