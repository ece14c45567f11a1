import { MINUTE_MS } from '@gtd/core/time/units';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { TooManyCalls } from '../http/errors';
import type { Services } from '../services';

const PER_CLIENT = { max: 10, periodMs: MINUTE_MS };
const PER_ACCOUNT = { max: 30, periodMs: 15 * MINUTE_MS };

/** One subscriber has a whole /64 of IPv6 addresses, which therefore count as one client. */
function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const bytes = ipaddr.process(ip).toByteArray();
  return bytes.slice(0, 8).join('.');
}

/** A period that ends later than this began under a clock that was ahead. Nodes differ by less. */
const latestEnd = (now: number, periodMs: number) => now + periodMs + MINUTE_MS;

export type RateLimit = ReturnType<typeof rateLimit>;

/** A count per period. It lives in the database, so that all nodes keep the same one. */
function rateLimit(
  { db, fingerprint, now }: Services,
  subject: string,
  { max, periodMs }: { max: number; periodMs: number },
) {
  const key = fingerprint(subject);
  function refusal(resetsAt: number) {
    const seconds = Math.max(1, Math.ceil(Math.min(periodMs, resetsAt - now()) / 1000));
    const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
    return new TooManyCalls(seconds, `Too many attempts. Wait ${wait}, then try again.`);
  }
  const isRunning = () =>
    sql<boolean>`"rateLimits"."resetsAt" between ${now() + 1} and ${latestEnd(now(), periodMs)}`;

  async function check() {
    const full = await db
      .selectFrom('rateLimits')
      .select('resetsAt')
      .where('key', '=', key)
      .where('count', '>=', max)
      .where(isRunning())
      .executeTakeFirst();
    if (full) throw refusal(full.resetsAt);
  }

  async function count() {
    // A flood is turned away by reading, without a write for each call.
    await check();
    const running = isRunning();
    const row = await db
      .insertInto('rateLimits')
      .values({ key, count: 1, resetsAt: now() + periodMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when ${running} then "rateLimits"."count" + 1 else 1 end`,
          resetsAt: sql`case when ${running} then "rateLimits"."resetsAt" else excluded."resetsAt" end`,
        }),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (row.count > max) throw refusal(row.resetsAt);
  }

  const reset = () => db.deleteFrom('rateLimits').where('key', '=', key).execute();

  return { check, count, reset };
}

/** One client's calls to one route, so that a flood of guesses through a proxy stops no magic link. */
export const authCallLimit = (services: Services, ip: string, route = '') =>
  rateLimit(services, `calls ${clientOf(ip)} ${route}`, {
    max: services.settings.AUTH_CALLS_PER_MINUTE,
    periodMs: MINUTE_MS,
  });

/** One client's link requests for one e-mail address. */
export const linkRequestLimit = (services: Services, ip: string, email: string) =>
  rateLimit(services, `links ${clientOf(ip)} ${email}`, PER_CLIENT);

/** One client's failed sign-ins for one e-mail address. */
export const clientGuessLimit = (services: Services, ip: string, email: string) =>
  rateLimit(services, `guesses ${clientOf(ip)} ${email}`, PER_CLIENT);

/** Everyone's failed sign-ins for one e-mail address, whether or not it has an account. */
export const accountGuessLimit = (services: Services, email: string) =>
  rateLimit(services, `all guesses ${email}`, PER_ACCOUNT);

/** Wrong passwords from those who hold a session or a link. Strangers can't use these up. */
export const confirmationLimit = (services: Services, userId: string) =>
  rateLimit(services, `confirmations ${userId}`, PER_ACCOUNT);

/** Forgets the counts of periods that are not running. */
export async function purgeRateLimits({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('rateLimits')
    .where(
      sql<boolean>`"resetsAt" not between ${now() + 1} and ${latestEnd(now(), PER_ACCOUNT.periodMs)}`,
    )
    .execute();
}
