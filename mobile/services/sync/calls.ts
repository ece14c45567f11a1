import { MINUTE_MS } from '@gtd/core/time/units';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import type { BackendClient } from '../api/backendClient';
import { BackendError, CLIENT_CODES } from '../api/backendError';
import type { SyncEvent } from './contract';

/** The calls that syncing needs. */
export type SyncClient = Pick<BackendClient, 'health' | 'push' | 'pull' | 'openStream'>;

export type SignOutReason = Extract<SyncEvent, { type: 'signedOut' }>['reason'];

export const OUTDATED = { code: 'outdated', message: 'The backend needs updating.' };

/** The call's outcome, unless `signal` fires first. A reply that comes later is never acted on. */
export function unlessInterrupted<Result>(signal: AbortSignal, call: () => Promise<Result>) {
  return new Promise<Result>((resolve, reject) => {
    const interrupt = () => reject(new Error('The call was interrupted.'));
    if (signal.aborted) return interrupt();
    signal.addEventListener('abort', interrupt);
    call()
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', interrupt));
  });
}

/** Throws unless the backend answers, and is not 1.0, which drops the fields that it doesn't know. */
export async function askHealth(client: SyncClient, signal: AbortSignal): Promise<void> {
  const { version } = await unlessInterrupted(signal, () => client.health({ signal }));
  if (version.startsWith('1.0.')) throw new BackendError(503, OUTDATED, MINUTE_MS);
}

/** Whether the backend takes no changes for now: it can't write, is too old, or the account is full. */
export const isRefusal = ({ code }: BackendError) =>
  code === ERROR_CODES.unavailable || code === OUTDATED.code || code === ERROR_CODES.accountFull;

/** Why this failure ends the session, if it does. */
export function signOutReason({ status, code }: BackendError): SignOutReason | undefined {
  if (status === 410) return code === ERROR_CODES.accountDeleted ? 'accountDeleted' : 'gone';
  if (code === ERROR_CODES.cutOff) return 'cutOff';
  return code === CLIENT_CODES.sessionExpired ? 'expired' : undefined;
}

/** Whether a push may have failed because of its entries, and not of the session or the history. */
export function mayBeEntriesFault(error: unknown): error is BackendError {
  if (!(error instanceof BackendError) || isRefusal(error)) return false;
  if (error.code === ERROR_CODES.rewound || error.code === CLIENT_CODES.renewalFailed) return false;
  return error.status !== 401 && error.status !== 410 && error.status !== 429;
}
