import {
  DELETION_WORD,
  healthSchema,
  type DeviceRegistration,
  type Health,
  type Tokens,
} from '@gtd/core/wire/accounts';
import type { Page, PullQuery, PushReply, PushRequest } from '@gtd/core/wire/sync';
import type { CreateAxiosDefaults } from 'axios';
import { CLIENT_CODES, unreachable } from './backendError';
import { createAuthorizedHttp, createPublicHttp, type TokenKeeper } from './http';
import { exportSchema, pageSchema, pushReplySchema, readReply, tokensSchema } from './replies';
import { wrapSocket, type Socket, type StreamHandlers, type StreamSocket } from './streamSocket';

const TIMEOUT_MS = { usual: 15_000, health: 8_000, export: 600_000 };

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

  const obtainTokens = async (path: string, body: object): Promise<Tokens> =>
    readReply(tokensSchema, await open.post(path, body));

  return {
    /** Throws unless the address answers as this backend. */
    async health(limits?: CallLimits): Promise<Health> {
      const reply = await open.get('/health', { timeout: TIMEOUT_MS.health, ...limits });
      return readReply(healthSchema, reply);
    },

    signUp: (account: { email: string; password: string; timezone: string }) =>
      obtainTokens('/auth/signup', account),

    signIn: (account: { email: string; password: string }) => obtainTokens('/auth/signin', account),

    verifyMagicLink: (token: string) => obtainTokens('/auth/magic-link/verify', { token }),

    async requestMagicLink(email: string): Promise<void> {
      expectAccepted(await open.post('/auth/magic-link', { email }));
    },

    async signOut(): Promise<void> {
      const pair = tokens.read();
      if (pair) await open.post('/auth/signout', { refreshToken: pair.refreshToken });
    },

    async registerDevice(device: DeviceRegistration): Promise<void> {
      expectAccepted(await authorized.post('/devices', device));
    },

    async requestDeletion(): Promise<void> {
      expectAccepted(await authorized.post('/account/deletion', { confirm: DELETION_WORD }));
    },

    async fetchExport() {
      return readReply(
        exportSchema,
        await authorized.get('/export', { timeout: TIMEOUT_MS.export }),
      );
    },

    async push(request: PushRequest, limits?: CallLimits): Promise<PushReply> {
      const reply = readReply(
        pushReplySchema,
        await authorized.post('/sync/push', request, limits),
      );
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

// These routes answer 202 or 204. A 200 is a captive portal's page, and the call never arrived.
function expectAccepted({ status }: { status: number }): void {
  if (status === 200) throw unreachable(CLIENT_CODES.foreignReply);
}
