import { on, once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';
import type { TestApp } from '../../backend/testing/testApp';

/** A raw connection to a test app's stream, which ends with the running test. */
export async function connectStream({ app }: TestApp) {
  if (!app.server.listening) await app.listen({ host: '127.0.0.1', port: 0 });
  const socket = new WebSocket(`ws://127.0.0.1:${app.addresses()[0]!.port}/sync/stream`);
  onTestFinished(() => socket.terminate());
  const messages = on(socket, 'message');
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    /** Resolves to the close code. */
    closed,
    send: (message: unknown) => socket.send(JSON.stringify(message)),
    next: async () => JSON.parse((await messages.next()).value[0]),
  };
}

/** The same, having said hello. */
export async function greetStream(server: TestApp, token: string, position = {}) {
  const stream = await connectStream(server);
  stream.send({ type: 'hello', token, deviceId: 'B', cursor: '', ...position });
  return stream;
}
