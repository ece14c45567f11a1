import { errorReplySchema, type WireError } from '@gtd/core/wire/errors';
import { isAxiosError } from 'axios';

/** Codes for failures that the device itself names. */
export const CLIENT_CODES = {
  unreachable: 'unreachable',
  timedOut: 'timed_out',
  /** Something answered, but not this backend: a captive portal, say. */
  foreignReply: 'foreign_reply',
  /** The backend refused to renew the session. */
  sessionExpired: 'session_expired',
  /** The session could not be renewed just now. */
  renewalFailed: 'renewal_failed',
} as const;

/** A failed call. It holds nothing of the request, so it is safe in a crash report. */
export class BackendError extends Error {
  readonly code: string;
  readonly field: string | undefined;

  /** `status` is null when the backend was not reached. */
  constructor(
    readonly status: number | null,
    { code, message, field }: WireError,
    readonly retryAfterMs?: number,
  ) {
    super(message);
    this.name = 'BackendError';
    this.code = code;
    this.field = field;
  }
}

/** The failure of a call that did not reach the backend. */
export const unreachable = (code: string = CLIENT_CODES.unreachable) =>
  new BackendError(null, { code, message: 'Backend not reachable' });

/** The failure of any call once the session is over. */
export const sessionExpired = () =>
  new BackendError(401, {
    code: CLIENT_CODES.sessionExpired,
    message: 'Your session has ended. Sign in again.',
  });

/** Restates what axios threw, whose errors carry the request's body and token. */
export const unanswered = (thrown: unknown) =>
  unreachable(
    isAxiosError(thrown) && thrown.code === 'ETIMEDOUT' ? CLIENT_CODES.timedOut : undefined,
  );

/** The failure that a reply with an error status tells of. */
export function refusalIn(status: number, body: unknown, retryAfter: unknown): BackendError {
  const error = errorReplySchema.safeParse(body).data?.error ?? {
    code: CLIENT_CODES.foreignReply,
    message: `The backend answered with error ${status}.`,
  };
  return new BackendError(status, error, Number(retryAfter) * 1000 || undefined);
}
