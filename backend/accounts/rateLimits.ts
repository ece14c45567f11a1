import { MINUTE_MS } from '@gtd/core/time/units';
import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';
import { TooManyCalls } from '../http/errors';
import type { Services } from '../services';

const ATTEMPTS_PER_MINUTE = 10;

/** One subscriber has a whole /64 of IPv6 addresses, which therefore count as one client. */
function clientOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  const bytes = ipaddr.process(ip).toByteArray();
  return bytes.slice(0, 8).join('.');
}

/** A count per minute. It lives in the database, so that all nodes keep the same one. */
function rateLimit({ db, fingerprint, now }: Services, subject: string, max: number) {
  const key = fingerprint(subject);
  const refusal = (resetsAt: number) =>
    new TooManyCalls(Math.max(1, Math.ceil((resetsAt - now()) / 1000)));

  async function check() {
    const full = await db
      .selectFrom('rateLimits')
      .select('resetsAt')
      .where('key', '=', key)
      .where('count', '>=', max)
      .where('resetsAt', '>', now())
      .executeTakeFirst();
    if (full) throw refusal(full.resetsAt);
  }

  async function count() {
    // A flood is turned away by reading, without a write for each call.
    await check();
    const running = sql`"rateLimits"."resetsAt" > ${now()}`;
    const row = await db
      .insertInto('rateLimits')
      .values({ key, count: 1, resetsAt: now() + MINUTE_MS })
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

  return { check, count };
}

/** The limit on one client's calls to `/auth`. */
export const authCallLimit = (services: Services, ip: string) =>
  rateLimit(services, `calls ${clientOf(ip)}`, services.settings.AUTH_CALLS_PER_MINUTE);

/** The limit on one client's failed sign-ins and link requests for one e-mail address. */
export const attemptLimit = (services: Services, ip: string, email: string) =>
  rateLimit(services, `attempts ${clientOf(ip)} ${email}`, ATTEMPTS_PER_MINUTE);

/** Forgets the counts of minutes that are over. */
export async function purgeRateLimits({ db, now }: Services): Promise<void> {
  await db.deleteFrom('rateLimits').where('resetsAt', '<=', now()).execute();
}
