import { InvalidInput } from '@gtd/core/records/validation';
import { CLOSE_CODES } from '@gtd/core/wire/sync';
import type { Logger } from 'pino';
import type { RawData, WebSocket } from 'ws';
import { HttpError } from '../http/errors';

const CONGESTED_BYTES = 256 * 1024;
const DROP_AFTER_MS = 1000;
const SERVER_ERROR = 1011;
const CODES_BY_STATUS = new Map<number, number>([
  [401, CLOSE_CODES.unauthorized],
  [409, CLOSE_CODES.rewound],
  [410, CLOSE_CODES.accountDeleted],
]);

/** The close code for a failure after which the stream can't go on. */
export function fatalCode(error: unknown): number | undefined {
  return error instanceof HttpError ? CODES_BY_STATUS.get(error.status) : undefined;
}

/** A WebSocket that queues little, however the client behaves. */
export class StreamSocket {
  constructor(
    private readonly socket: WebSocket,
    private readonly log: Logger,
  ) {
    socket.on('ping', (data) => this.congested || socket.pong(data));
    // An oversized or broken frame has already started a close with the code that says so.
    socket.on('error', () => socket.close());
  }

  get open(): boolean {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Whether the client is behind with its reading. */
  get congested(): boolean {
    return this.socket.bufferedAmount > CONGESTED_BYTES;
  }

  /** Handles the first message, as JSON. Any others are left for later versions of the protocol. */
  onFirstMessage(handle: (message: unknown) => Promise<void>) {
    this.socket.once('message', async (data) => {
      try {
        await handle(parseMessage(data));
      } catch (error) {
        this.fail(error);
      }
    });
  }

  onClose(listener: () => void) {
    this.socket.once('close', listener);
  }

  /** Resolves once the text has left this process, or the socket has closed. */
  send(text: string | Buffer): Promise<void> {
    return new Promise((resolve) => this.socket.send(text, { binary: false }, () => resolve()));
  }

  /** Sends a message that may be dropped if the client is not reading. */
  offer(message: object) {
    if (!this.congested) void this.send(JSON.stringify(message));
  }

  close(code: number, reason: string) {
    this.socket.close(code, reason);
  }

  /** Closes without waiting for a client that does not read, and so frees what is queued for it. */
  drop(code: number, reason: string) {
    this.close(code, reason);
    setTimeout(() => this.socket.terminate(), DROP_AFTER_MS).unref();
  }

  /** Closes with the code that tells the client what to do about a failure. */
  fail(error: unknown) {
    const code = fatalCode(error);
    if (code && error instanceof HttpError) return this.close(code, error.code);
    if (error instanceof InvalidInput) return this.close(CLOSE_CODES.badMessage, 'invalid');
    this.log.error({ err: error }, 'A stream failed');
    this.close(SERVER_ERROR, 'server_error');
  }
}

function parseMessage(data: RawData): unknown {
  try {
    return JSON.parse(data.toString());
  } catch {
    throw new InvalidInput('A message must be JSON.');
  }
}
