import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import type { App } from './routes';

const WORTH_COMPRESSING = 4096;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;
const LOOPBACK = /^(127\.|::ffff:127\.|::1$)/;
const compress = promisify(gzip);

/** Compresses large JSON replies to GET, except on loopback, where sending them costs less. */
export function compressLargeReplies(app: App): void {
  app.addHook('onSend', (request, reply, payload, done) => {
    const pays =
      typeof payload === 'string' &&
      payload.length >= WORTH_COMPRESSING &&
      request.method === 'GET' &&
      ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '') &&
      !LOOPBACK.test(request.ip);
    if (!pays) return done();
    compress(payload, { level: constants.Z_BEST_SPEED }).then((bytes) => {
      reply.header('content-encoding', 'gzip').header('vary', 'accept-encoding');
      done(null, bytes);
    }, done);
  });
}
