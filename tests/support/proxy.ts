import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** A loopback port that nothing listens on just now. */
export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** A TCP link to the loopback server at `targetUrl`, which a test can slow down or break. */
export async function startProxy(targetUrl: string, { roundTripMs = 0 } = {}) {
  const url = new URL(targetUrl);
  const targetPort = Number(url.port);
  const sockets = new Set<Socket>();
  // A connection that has lost bytes can't be mended, so it stays silent for good.
  const silenced = new WeakSet<Socket>();
  let state: 'up' | 'cut' | 'silent' = 'up';

  function relay(from: Socket, to: Socket) {
    let queue = Promise.resolve();
    const later = (step: () => void) => {
      const due = performance.now() + roundTripMs / 2;
      queue = queue.then(async () => {
        const wait = due - performance.now();
        if (wait >= 1) await sleep(wait);
        if (!silenced.has(from)) step();
      });
    };
    sockets.add(from);
    if (state === 'silent') silenced.add(from);
    from.on('data', (chunk) => later(() => to.write(chunk)));
    from.on('error', () => undefined);
    from.on('close', () => {
      sockets.delete(from);
      later(() => to.end());
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (state === 'cut') return void client.destroy();
    const upstream = connect({ host: '127.0.0.1', port: targetPort, noDelay: true });
    relay(client, upstream);
    relay(upstream, client);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.port = String((server.address() as AddressInfo).port);

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }

  return {
    /** The target's address, through the proxy. */
    url: url.href.replace(/\/$/, ''),
    setRoundTrip(ms: number) {
      roundTripMs = ms;
    },
    /** Closes every connection, and refuses new ones. */
    cut,
    /** Swallows everything without closing anything, like a network that has vanished. */
    blackhole() {
      state = 'silent';
      for (const socket of sockets) silenced.add(socket);
    },
    /** Lets new connections through again. */
    restore() {
      state = 'up';
    },
    async stop() {
      cut();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}
