import { setTimeout as sleep } from 'node:timers/promises';
import websocket from '@fastify/websocket';
import { ACCOUNT_LIMITS, LIMITS } from '@gtd/core/limits';
import { NEXT_PAGE_HEADER, pullQuerySchema, pushRequestSchema } from '@gtd/core/wire/sync';
import { accountGate, keepingPlace } from '../http/accountGate';
import { HttpError } from '../http/errors';
import { BEARER, type App } from '../http/routes';
import type { Services } from '../services';
import { EntryAllowance } from './EntryAllowance';
import { Feeds } from './Feeds';
import { pageJson } from './pages';
import { readPage } from './pull';
import { push, type Committer } from './push';
import { PushQueue, TOO_MANY_PUSHES } from './PushQueue';
import { serveStream } from './stream';
import { Turns } from './Turns';

const LONG_PUSH_REST_MS = 20;

/** Push, pull and the live stream. */
export async function syncRoutes(app: App, services: Services): Promise<void> {
  const feeds = new Feeds();
  const queue = new PushQueue(services);
  const allowance = new EntryAllowance();
  const turns = new Turns();
  const committer: Committer = async (one) => {
    const commit = await queue.commit(one);
    feeds.deliver(commit, one.sender.device);
    allowance.spend(one.sender.userId, commit.accepted.length);
    // A push that needs a third transaction leaves the server to the others for a moment.
    if (one.progress && commit.count < one.entries.length) await sleep(LONG_PUSH_REST_MS);
    return commit;
  };
  const unsubscribe = services.events.subscribe(feeds.hear);
  app.addHook('onClose', async () => unsubscribe());
  await app.register(websocket, {
    // The stream answers pings itself, so that a client that never reads can't pile up pongs.
    options: { maxPayload: LIMITS.streamMessageBytes, autoPong: false },
  });

  const largePushGate = accountGate(ACCOUNT_LIMITS.largePushes, TOO_MANY_PUSHES);
  const admitPush: typeof largePushGate = (request, reply, done) => {
    allowance.check(request.session.userId);
    if (Number(request.headers['content-length']) <= ACCOUNT_LIMITS.smallPushBytes) done();
    else largePushGate(request, reply, done);
  };

  app.post(
    '/sync/push',
    {
      onRequest: [services.auth.guard, admitPush],
      schema: { summary: 'Send Outbox entries', body: pushRequestSchema, security: BEARER },
      // `push` checks the body itself, entry by entry.
      validatorCompiler: () => (value) => ({ value }),
    },
    async (request, reply) => {
      const { session, body } = request;
      const text = await keepingPlace(request, push(services, session.userId, body, committer));
      return reply.type('application/json').send(text);
    },
  );

  app.get(
    '/sync/pull',
    {
      onRequest: [
        services.auth.guard,
        accountGate(
          ACCOUNT_LIMITS.pulls,
          'This account has too many pulls under way. Try again shortly.',
        ),
      ],
      schema: {
        summary: 'Fetch the records changed since a cursor',
        querystring: pullQuerySchema,
        security: BEARER,
      },
    },
    async (request, reply) => {
      const { userId } = request.session;
      const reading = turns.take(userId, async () => {
        const page = await readPage(services, userId, request.query);
        if (page.more) reply.header(NEXT_PAGE_HEADER, `${page.cursor} ${page.mark}`);
        return pageJson(page);
      });
      const json = await keepingPlace(request, reading);
      return reply.type('application/json; charset=utf-8').send(json);
    },
  );

  app.route({
    method: 'GET',
    url: '/sync/stream',
    schema: { summary: 'Receive changes as they happen, over a WebSocket' },
    // The plugin would keep the request and its reply in memory for as long as the stream is open,
    // through the reply's hold on the socket and through its own error listener.
    preHandler(request, reply, done) {
      if (request.ws) reply.raw.detachSocket(request.socket);
      done();
    },
    wsHandler: (socket) => serveStream(socket.removeAllListeners('error'), services, feeds, turns),
    async handler() {
      throw new HttpError(426, 'upgrade_required', 'Open this address as a WebSocket.');
    },
  });
}
