import { once } from 'node:events';
import { Agent } from 'node:https';
import axios from 'axios';
import { WebSocket } from 'ws';

interface Backend {
  url: string;
  ca?: string;
}

/** Plain calls to a test backend, checking its certificate. No status is an error. */
export function httpClient({ url, ca }: Backend, token?: string) {
  return axios.create({
    baseURL: url,
    httpsAgent: new Agent({ ca }),
    proxy: false,
    validateStatus: null,
    headers: token ? { authorization: `Bearer ${token}` } : {},
  });
}

/** A bare connection to the stream that has said hello, with what it has heard and how it closed. */
export async function openStream({ url, ca }: Backend, token: string) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/sync/stream`, { ca });
  const messages: { type: string }[] = [];
  socket.on('message', (data) => messages.push(JSON.parse(String(data))));
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'hello', token, deviceId: 'bare-stream' }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, messages, closed };
}
