import { parseInput } from '@gtd/core/records/validation';
import { CLOSE_CODES, helloSchema, STREAM_TIMING } from '@gtd/core/wire/sync';
import type { WebSocket } from 'ws';
import type { Services } from '../services';
import { Feed } from './Feed';
import type { Feeds } from './Feeds';
import { StreamSocket } from './StreamSocket';
import type { Turns } from './Turns';

/** Serves one connection to the stream: a hello from the device, then pages to it. */
export function serveStream(webSocket: WebSocket, services: Services, feeds: Feeds, turns: Turns) {
  const socket = new StreamSocket(webSocket, services.log);
  const silence = setTimeout(
    () => socket.close(CLOSE_CODES.noHello, 'no_hello'),
    STREAM_TIMING.helloWithinMs,
  );
  socket.onClose(() => clearTimeout(silence));

  socket.onFirstMessage(async (message) => {
    clearTimeout(silence);
    const hello = parseInput(helloSchema, message);
    const session = await services.auth.verify(hello.token);
    if (!socket.open) return;
    const feed = new Feed(services, turns, socket, session, hello);
    feeds.add(feed);
    // A sign-out between the first check and joining the feeds would have gone unheard.
    await feed.verify();
    await feed.catchUp();
  });
}
