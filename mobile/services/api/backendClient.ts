import { healthSchema, type Health } from '@gtd/core/wire/accounts';
import type { PushReply, PushRequest } from '@gtd/core/wire/sync';
import { accountCalls } from './accountCalls';
import { CLIENT_CODES, unreachable } from './backendError';
import { createHttp, type CallLimits, type HttpSettings, type TokenKeeper } from './http';
import { pullAhead } from './pullAhead';
import { pushReplySchema, readReply } from './replies';
import { wrapSocket, type Socket, type StreamHandlers, type StreamSocket } from './streamSocket';

const HEALTH_TIMEOUT_MS = 8000;

export interface BackendClientOptions {
  baseUrl: string;
  tokens: TokenKeeper;
  /** More axios settings, such as an https agent under Node. */
  http?: HttpSettings;
  /** Opens a WebSocket, where the platform has none. */
  openSocket?: (url: string) => Socket;
}

export type BackendClient = ReturnType<typeof createBackendClient>;

/** Every call that the app makes to one backend. Each fails only with BackendError. */
export function createBackendClient(options: BackendClientOptions) {
  const { baseUrl, tokens, openSocket = (url) => new WebSocket(url) } = options;
  const { open, authorized } = createHttp({ baseURL: baseUrl, ...options.http }, tokens);

  return {
    /** Throws unless the address answers as this backend. */
    async health(limits?: CallLimits): Promise<Health> {
      const reply = await open('/health', { timeout: HEALTH_TIMEOUT_MS, ...limits });
      return readReply(healthSchema, reply);
    },

    ...accountCalls(open, authorized),

    async push(request: PushRequest, limits?: CallLimits): Promise<PushReply> {
      const reply = readReply(
        pushReplySchema,
        await authorized('/sync/push', { body: request, ...limits }),
      );
      const answersEach = request.entries.every(
        ({ entryId }, index) => reply.results[index]?.entryId === entryId,
      );
      if (!answersEach) throw unreachable(CLIENT_CODES.foreignReply);
      return reply;
    },

    pull: pullAhead(authorized),

    /** Throws where the platform refuses to open a socket at all. */
    openStream: (handlers: StreamHandlers): StreamSocket =>
      wrapSocket(openSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/stream`), tokens, handlers),
  };
}

/** A client for the calls that need no session. */
export const createPublicClient = (baseUrl: string) =>
  createBackendClient({ baseUrl, tokens: { read: () => null, write: async () => undefined } });
