import { pipeline, Readable } from 'node:stream';
import { promisify } from 'node:util';
import { constants, createGzip, gzip } from 'node:zlib';
import { isLoopback, type Settings } from '../config/settings';
import type { App } from './routes';

const WORTH_COMPRESSING = 4096;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const LOOPBACK = /^(127\.|::ffff:127\.|::1$)/;
const QUICKLY = { level: constants.Z_BEST_SPEED };
const compress = promisify(gzip);

/** Compresses large JSON replies to GET, except to this machine, where sending them costs less. */
export function compressLargeReplies(app: App, { PUBLIC_URL, TRUST_PROXY }: Settings): void {
  // A proxy on this machine need not say whom it speaks for.
  const mayBeProxied = TRUST_PROXY.length > 0 || !isLoopback(new URL(PUBLIC_URL).hostname);
  app.addHook('onSend', (request, reply, payload, done) => {
    // A stream with a length is a file of the web app, which has its own compressed copy.
    const isWhole = typeof payload === 'string' || Buffer.isBuffer(payload);
    const isLarge = isWhole
      ? payload.length >= WORTH_COMPRESSING
      : payload instanceof Readable && !reply.hasHeader('content-length');
    const pays =
      isLarge &&
      request.method === 'GET' &&
      reply.statusCode === 200 &&
      ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '') &&
      (mayBeProxied || !LOOPBACK.test(request.ip));
    if (!pays) return done();

    function send(compressed: Buffer | Readable) {
      reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
      done(null, compressed);
    }
    // A failure reaches Fastify through the last stream of the pipeline.
    if (payload instanceof Readable) send(pipeline(payload, createGzip(QUICKLY), () => {}));
    else if (isWhole) compress(payload, QUICKLY).then(send, done);
  });
}
