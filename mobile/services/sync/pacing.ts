import type { BackendError } from '../api/backendError';
import type { Conditions, SyncStatus } from './contract';

const doubling = (firstMs: number, failures: number, mostMs: number) =>
  Math.min(mostMs, firstMs * 2 ** (failures - 1));

/** Up to a quarter less, so that devices don't return to a restarted server all at once. */
export const jittered = (ms: number, random: number) => ms * (1 - random / 4);

/**
 * The wait before the backend is tried again. A cut link may return without any platform event, and
 * someone may be looking, so in the foreground it stays short for the first ten minutes.
 */
export function reconnectDelay(failures: number, { online, foreground }: Conditions): number {
  if (!foreground) return doubling(1000, failures, 60_000);
  if (!online) return 3000;
  if (failures <= 150) return doubling(100, failures, 400);
  return failures <= 750 ? 1000 : 5000;
}

/** The wait between pulls while there is no stream. On a slow link, one takes a while to open. */
export function pollDelay({ foreground }: Conditions, link: SyncStatus['link']): number {
  if (!foreground) return 30_000;
  return link === 'connecting' ? 200 : 1000;
}

/** The wait that the backend has asked for, up to a minute. */
export const retryAfter = ({ retryAfterMs = 1000 }: BackendError) => Math.min(retryAfterMs, 60_000);

/** The wait before a socket is tried again; polling covers it. */
export const socketDelay = (failures: number) => doubling(250, failures, 30_000);

/** The wait before an entry that failed is sent again. */
export const attemptDelay = (attempts: number) => doubling(250, attempts, 2000);

/** Allows for a link of 8 KB a second, so that a large batch gets through in the end. */
export const pushTimeout = (weight: number) => 10_000 + Math.round(weight / 8);

/** A page's size isn't known beforehand, so each pull that timed out gives the next twice as long. */
export const pullTimeout = (timeouts: number) => doubling(15_000, timeouts + 1, 600_000);
