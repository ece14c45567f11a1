import type { Hello, StreamMessage } from '@gtd/core/wire/sync';
import { readJson } from '../readJson';
import type { TokenKeeper } from './http';
import { isPage, reminderSchema } from './replies';

/** The part of a WebSocket that the stream uses. */
export type Socket = Pick<
  WebSocket,
  'send' | 'close' | 'onopen' | 'onmessage' | 'onclose' | 'onerror'
>;

export interface StreamHandlers {
  onOpen(): void;
  onMessage(message: StreamMessage): void;
  onClose(code?: number): void;
}

/** An open or opening stream. No handler is called after `close`. */
export interface StreamSocket {
  sendHello(hello: Omit<Hello, 'type' | 'token'>): void;
  close(): void;
}

/** Speaks the stream's messages over a socket. */
export function wrapSocket(
  socket: Socket,
  tokens: TokenKeeper,
  handlers: StreamHandlers,
): StreamSocket {
  socket.onopen = () => handlers.onOpen();
  socket.onclose = ({ code }) => handlers.onClose(code);
  // A close event follows every error.
  socket.onerror = () => {};
  socket.onmessage = ({ data }) => {
    const message = readMessage(data);
    // Skipping a message could skip a page, which the next page's cursor would then cover.
    if (message) handlers.onMessage(message);
    else handlers.onClose();
  };

  return {
    sendHello(hello) {
      const token = tokens.read()?.accessToken ?? '';
      socket.send(JSON.stringify({ type: 'hello', token, ...hello } satisfies Hello));
    },
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
    },
  };
}

function readMessage(text: string): StreamMessage | undefined {
  const message = readJson(text) as StreamMessage | null | undefined;
  if (typeof message?.type !== 'string') return undefined;
  if (message.type === 'changes') return isPage(message) ? message : undefined;
  // A kind of message that a newer backend has added is only a sign of life.
  return reminderSchema.safeParse(message).data ?? { type: 'ping' };
}
