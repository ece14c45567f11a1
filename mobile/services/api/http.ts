import { ERROR_CODES } from '@gtd/core/wire/errors';
import { create, isAxiosError, type AxiosInstance, type CreateAxiosDefaults } from 'axios';
import { BackendError, CLIENT_CODES, sessionExpired, toBackendError } from './backendError';
import { readReply, tokensSchema } from './replies';

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

/** Where one account's tokens are kept. */
export interface TokenKeeper {
  read(): TokenPair | null;
  write(pair: TokenPair): Promise<void>;
}

const bearer = (accessToken: string) => `Bearer ${accessToken}`;
const restate = (thrown: unknown) => Promise.reject(toBackendError(thrown));

/** Only a refusal ends the session. Any other failure is marked, so that no entry gets the blame. */
function renewalFailure(error: BackendError): BackendError {
  const { status, code, message, retryAfterMs } = error;
  const isOurs = code !== CLIENT_CODES.foreignReply;
  if (status === 410 || code === ERROR_CODES.cutOff) return error;
  if (status === 401 || (isOurs && (status === 400 || status === 403))) return sessionExpired();
  return new BackendError(status, { code: CLIENT_CODES.renewalFailed, message }, retryAfterMs);
}

/** An axios instance for calls that need no token. It fails only with BackendError. */
export function createPublicHttp(defaults: CreateAxiosDefaults): AxiosInstance {
  const http = create(defaults);
  http.interceptors.response.use(undefined, restate);
  return http;
}

/** An axios instance that sends the access token, and on a 401 renews it and tries once more. */
export function createAuthorizedHttp(
  defaults: CreateAxiosDefaults,
  tokens: TokenKeeper,
): AxiosInstance {
  const http = create(defaults);
  const publicHttp = createPublicHttp(defaults);
  let renewal: Promise<string> | undefined;

  async function renew({ refreshToken }: TokenPair): Promise<string> {
    const reply = await publicHttp
      .post('/auth/refresh', { refreshToken })
      .catch((error: BackendError) => Promise.reject(renewalFailure(error)));
    const { user, ...pair } = readReply(tokensSchema, reply);
    // The user may have signed out meanwhile. A pair that can't be stored is no loss, since the old
    // refresh token stays good until its successor is used.
    if (tokens.read()?.refreshToken === refreshToken) await tokens.write(pair).catch(() => {});
    return pair.accessToken;
  }

  /** A token to replace the refused one. Calls that are refused together share one renewal. */
  async function tokenAfter(refused: unknown): Promise<string> {
    const pair = tokens.read();
    if (!pair) throw sessionExpired();
    if (bearer(pair.accessToken) !== refused) return pair.accessToken;
    renewal ??= renew(pair).finally(() => (renewal = undefined));
    return renewal;
  }

  http.interceptors.request.use(
    (config) => {
      const pair = tokens.read();
      if (pair) config.headers.Authorization = bearer(pair.accessToken);
      return config;
    },
    undefined,
    { synchronous: true },
  );

  http.interceptors.response.use(undefined, async (thrown: unknown) => {
    if (!isAxiosError(thrown) || thrown.response?.status !== 401) return restate(thrown);
    const { config } = thrown.response;
    config.headers.Authorization = bearer(await tokenAfter(config.headers.Authorization));
    return publicHttp.request(config);
  });

  return http;
}
