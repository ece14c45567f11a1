import { parseInput } from '@gtd/core/records/validation';
import { CLOSE_CODES, helloSchema, STREAM_TIMING, streamPushSchema } from '@gtd/core/wire/sync';
import type { StreamPushAnswer } from '@gtd/core/wire/sync';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { toHttpError } from '../http/errors';
import type { Services } from '../services';
import { Feed } from './Feed';
import type { Feeds } from './Feeds';
import { push, type Committer } from './push';
import { fatalCode, StreamSocket } from './StreamSocket';

const typedSchema = z.object({ type: z.string() });

/** Serves one connection to the stream: a hello, then pages one way and pushes the other. */
export function serveStream(
  webSocket: WebSocket,
  services: Services,
  feeds: Feeds,
  committer: Committer,
) {
  const socket = new StreamSocket(webSocket, services.log);
  const silence = setTimeout(
    () => socket.close(CLOSE_CODES.noHello, 'no_hello'),
    STREAM_TIMING.helloWithinMs,
  );
  socket.onClose(() => clearTimeout(silence));

  let feed: Feed | undefined;
  socket.onMessage(async (message) => {
    clearTimeout(silence);
    if (!feed) feed = await greet(message);
    // Other types are left for later versions of the protocol.
    else if (parseInput(typedSchema, message).type === 'push') await answerPush(feed, message);
  });

  async function greet(message: unknown): Promise<Feed | undefined> {
    const hello = parseInput(helloSchema, message);
    const session = await services.auth.verify(hello.token);
    if (!socket.open) return undefined;
    const opened = new Feed(services, socket, session, hello);
    feeds.add(opened);
    // A sign-out between the first check and joining the feeds would have gone unheard.
    await opened.verify();
    void opened.catchUp();
    return opened;
  }

  async function answerPush(from: Feed, message: unknown) {
    const { requestId } = parseInput(streamPushSchema, message);
    try {
      // A sign-out closes the stream, so its session needs no second look in the database.
      if (!from.isLive()) return;
      const reply = await push(services, from.session.userId, message, committer);
      const id = JSON.stringify(requestId);
      await socket.send(`{"type":"pushed","requestId":${id},${reply.slice(1)}`);
    } catch (error) {
      if (fatalCode(error) || !(error instanceof Error)) throw error;
      const { status, body } = toHttpError(error);
      if (status >= 500) services.log.error({ err: error }, 'A push over the stream failed');
      const answer: StreamPushAnswer = { type: 'refused', requestId, status, ...body };
      await socket.send(JSON.stringify(answer));
    }
  }
}
