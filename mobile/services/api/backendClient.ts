import { healthSchema, type Health } from '@gtd/core/wire/accounts';
import type { Page, PullQuery, PushReply, PushRequest } from '@gtd/core/wire/sync';
import type { CreateAxiosDefaults } from 'axios';
import { accountCalls } from './accountCalls';
import { CLIENT_CODES, unreachable } from './backendError';
import { createAuthorizedHttp, createPublicHttp, type TokenKeeper } from './http';
import { pageSchema, pushReplySchema, readReply } from './replies';
import { wrapSocket, type Socket, type StreamHandlers, type StreamSocket } from './streamSocket';

const TIMEOUT_MS = { usual: 15_000, health: 8_000 };

export interface BackendClientOptions {
  baseUrl: string;
  tokens: TokenKeeper;
  /** More axios settings, such as an https agent under Node. */
  http?: CreateAxiosDefaults;
  /** Opens a WebSocket, where the platform has none. */
  openSocket?: (url: string) => Socket;
}

/** How a caller cuts one call short. */
export interface CallLimits {
  signal?: AbortSignal;
  timeout?: number;
}

export type BackendClient = ReturnType<typeof createBackendClient>;

/** Every call that the app makes to one backend. Each fails only with BackendError. */
export function createBackendClient(options: BackendClientOptions) {
  const { baseUrl, tokens, openSocket = (url) => new WebSocket(url) } = options;
  const defaults: CreateAxiosDefaults = {
    baseURL: baseUrl,
    timeout: TIMEOUT_MS.usual,
    transitional: { clarifyTimeoutError: true },
    ...options.http,
  };
  const open = createPublicHttp(defaults);
  const authorized = createAuthorizedHttp(defaults, tokens);

  return {
    /** Throws unless the address answers as this backend. */
    async health(limits?: CallLimits): Promise<Health> {
      const reply = await open.get('/health', { timeout: TIMEOUT_MS.health, ...limits });
      return readReply(healthSchema, reply);
    },

    ...accountCalls(open, authorized),

    async push(request: PushRequest, limits?: CallLimits): Promise<PushReply> {
      // `post` would merge the settings twice, and every edit waits for this call.
      const call = { method: 'post', url: '/sync/push', data: request, ...limits };
      const reply = readReply(pushReplySchema, await authorized.request(call));
      const answersEach = request.entries.every(
        ({ entryId }, index) => reply.results[index]?.entryId === entryId,
      );
      if (!answersEach) throw unreachable(CLIENT_CODES.foreignReply);
      return reply;
    },

    async pull(query: PullQuery, limits?: CallLimits): Promise<Page> {
      return readReply(
        pageSchema,
        await authorized.get('/sync/pull', { params: query, ...limits }),
      );
    },

    /** Throws where the platform refuses to open a socket at all. */
    openStream: (handlers: StreamHandlers): StreamSocket =>
      wrapSocket(openSocket(`${baseUrl.replace(/^http/, 'ws')}/sync/stream`), tokens, handlers),
  };
}

/** A client for the calls that need no session. */
export const createPublicClient = (baseUrl: string) =>
  createBackendClient({ baseUrl, tokens: { read: () => null, write: async () => undefined } });
