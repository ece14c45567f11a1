import { ERROR_CODES } from '@gtd/core/wire/errors';
import axios, { AxiosHeaders, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { readJson } from '../readJson';
import { BackendError, CLIENT_CODES, refusalIn, sessionExpired, unanswered } from './backendError';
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

/** How a caller cuts one call short. */
export interface CallLimits {
  signal?: AbortSignal;
  timeout?: number;
}

/** A POST if it has a body, and otherwise a GET. */
interface Call extends Pick<
  AxiosRequestConfig,
  keyof CallLimits | 'params' | 'onDownloadProgress'
> {
  body?: object;
}

/** Makes a call, and gives the reply with its body as text. It fails only with BackendError. */
export type Http = (url: string, call?: Call) => Promise<AxiosResponse<string>>;

const TIMEOUT_MS = 15_000;
const transitional = { clarifyTimeoutError: true };

/** Where calls go, and by what means. */
export type HttpSettings = Pick<
  AxiosRequestConfig,
  'baseURL' | 'adapter' | 'httpsAgent' | 'proxy' | 'maxRedirects'
>;

/** The two ways to call a backend. `authorized` sends the access token, and renews it on a 401. */
export function createHttp(settings: HttpSettings, tokens: TokenKeeper) {
  // The adapter alone: no call needs the merging and transforms that `axios.request` spends time on.
  const adapter = axios.getAdapter(settings.adapter ?? axios.defaults.adapter);
  let renewal: Promise<string> | undefined;

  async function send(url: string, call: Call = {}, token?: string) {
    const { body, params, signal, timeout = TIMEOUT_MS, onDownloadProgress } = call;
    const headers = new AxiosHeaders();
    if (token) headers.set('Authorization', `Bearer ${token}`);
    if (body) headers.set('Content-Type', 'application/json');
    const reply: AxiosResponse<string> = await adapter({
      method: body ? 'post' : 'get',
      url,
      params,
      headers,
      data: JSON.stringify(body),
      signal,
      timeout,
      onDownloadProgress,
      transitional,
      ...settings,
    }).catch((thrown: unknown) => Promise.reject(unanswered(thrown)));
    if (reply.status < 300) return reply;
    throw refusalIn(reply.status, readJson(reply.data), reply.headers['retry-after']);
  }

  async function renew({ refreshToken }: TokenPair): Promise<string> {
    const reply = await send('/auth/refresh', { body: { refreshToken } }).catch(
      (error: BackendError) => Promise.reject(renewalFailure(error)),
    );
    const { user, ...pair } = readReply(tokensSchema, reply);
    // The user may have signed out meanwhile. A pair that can't be stored is no loss, since the old
    // refresh token stays good until its successor is used.
    if (tokens.read()?.refreshToken === refreshToken) await tokens.write(pair).catch(() => {});
    return pair.accessToken;
  }

  /** A token to replace the refused one. Calls that are refused together share one renewal. */
  async function tokenAfter(refused: string | undefined): Promise<string> {
    const pair = tokens.read();
    if (!pair) throw sessionExpired();
    if (pair.accessToken !== refused) return pair.accessToken;
    renewal ??= renew(pair).finally(() => (renewal = undefined));
    return renewal;
  }

  const open: Http = send;
  const authorized: Http = (url, call) => {
    const token = tokens.read()?.accessToken;
    return send(url, call, token).catch(async (error: BackendError) => {
      if (error.status !== 401) throw error;
      return send(url, call, await tokenAfter(token));
    });
  };
  return { open, authorized };
}

/** Only a refusal ends the session. Any other failure is marked, so that no entry gets the blame. */
function renewalFailure(error: BackendError): BackendError {
  const { status, code, message, retryAfterMs } = error;
  const isOurs = code !== CLIENT_CODES.foreignReply;
  if (status === 410 || code === ERROR_CODES.cutOff) return error;
  if (status === 401 || (isOurs && (status === 400 || status === 403))) return sessionExpired();
  return new BackendError(status, { code: CLIENT_CODES.renewalFailed, message }, retryAfterMs);
}
