import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@gtd/core/time/units';
import type { Tokens } from '@gtd/core/wire/accounts';
import type { Database } from '../database/database';
import { accountDeleted, unauthorized } from '../http/errors';
import type { Services } from '../services';
import { readUserRecord } from '../sync/accountRecords';
import { findSession, requireSession } from './auth';
import { SESSIONS_PER_ACCOUNT } from './devices';
import { hashToken, randomToken } from './secrets';
import type { Claims } from './tokenCodec';

// A refresh token holds its session's random key, of which the server keeps only a hash, and a
// signed generation that rises by one with each refresh. So a refresh that is sent twice gets the
// same successor, and a server restored from a backup accepts the later tokens that devices hold.

const ACCESS_TOKEN_MS = 15 * MINUTE_MS;
const IDLE_SESSION_MS = 730 * DAY_MS;

type RefreshClaims = Extract<Claims, { use: 'refresh' }>;

async function issueTokens({ db, tokens, now }: Services, refresh: RefreshClaims): Promise<Tokens> {
  const { sub, sid } = refresh;
  const exp = Math.floor((now() + ACCESS_TOKEN_MS) / 1000);
  return {
    accessToken: await tokens.sign({ use: 'access', sub, sid, exp }),
    refreshToken: await tokens.sign(refresh),
    user: await readUserRecord(db, sub),
  };
}

/** What let a user in: a magic link, or the password that has this hash. */
type Credential = 'link' | { passwordHash: string | null };

/** Signs a user in on one more device. */
export async function startSession(
  services: Services,
  userId: string,
  credential: Credential = 'link',
): Promise<Tokens> {
  const id = randomUUID();
  const key = randomToken();
  const now = services.now();
  const startedBy = credential === 'link' ? 'link' : 'password';
  await services.db.transaction().execute(async (trx) => {
    if (credential !== 'link') await holdPassword(trx, userId, credential.passwordHash);
    await trx
      .insertInto('sessions')
      .values({
        id,
        userId,
        keyHash: hashToken(key),
        generation: 0,
        lastUsedAt: now,
        startedAt: now,
        startedBy,
      })
      .execute();
    const latest = trx
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', userId)
      .where('id', '!=', id)
      .orderBy('lastUsedAt', 'desc')
      .limit(SESSIONS_PER_ACCOUNT - 1);
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', id)
      .where('id', 'not in', latest)
      .execute();
  });
  return issueTokens(services, { use: 'refresh', sub: userId, sid: id, key, generation: 0 });
}

/**
 * Throws if the password was replaced while it was being checked. Writing it back locks the row, so
 * a replacement that comes later waits for the new session, and then cuts it off.
 */
function holdPassword(trx: Database, userId: string, passwordHash: string | null) {
  return trx
    .updateTable('accounts')
    .set({ passwordHash })
    .where('id', '=', userId)
    .where('passwordHash', '=', passwordHash)
    .returning('id')
    .executeTakeFirstOrThrow(unauthorized);
}

/** Whether a token belongs to a live session of this user. */
export async function isSignedIn({ db, tokens }: Services, userId: string, token: string) {
  const claims = await tokens.read(token);
  const session = claims?.sub === userId ? await findSession(db, claims) : undefined;
  return Boolean(session?.id) && session?.cutOffAt === null;
}

/** Trades a refresh token for new tokens. It stays good until its successor is used. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Tokens> {
  const { db, tokens, now } = services;
  const claims = await tokens.read(refreshToken);
  if (claims?.use !== 'refresh') throw unauthorized();
  await requireSession(db, claims);

  const { sub, sid, key, generation } = claims;
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('sessions')
      .set({ generation, lastUsedAt: now() })
      .where('id', '=', sid)
      .where('keyHash', '=', hashToken(key))
      .where('generation', '<=', generation)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw unauthorized();
    await trx
      .updateTable('devices')
      .set({ lastSeenAt: now() })
      .where('userId', '=', sub)
      .where('sessionId', '=', sid)
      .execute();
  });
  return issueTokens(services, { ...claims, generation: generation + 1 });
}

/** Ends the session of any of its tokens, even an expired one, and forgets its device. */
export async function endSession({ db, tokens, events }: Services, token: string) {
  const claims = await tokens.read(token);
  if (!claims) return;
  if ((await findSession(db, claims))?.deletedAt != null) throw accountDeleted();

  const { sub: userId, sid: sessionId } = claims;
  await db.transaction().execute(async (trx) => {
    await trx.deleteFrom('sessions').where('id', '=', sessionId).execute();
    await trx
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .where('sessionId', '=', sessionId)
      .execute();
  });
  events.publish({ type: 'sessionEnded', userId, sessionId });
}

/** Forgets sessions and devices that nobody has used for two years. */
export async function purgeIdleSessions({ db, now }: Services): Promise<void> {
  const longAgo = now() - IDLE_SESSION_MS;
  await db.deleteFrom('sessions').where('lastUsedAt', '<', longAgo).execute();
  await db.deleteFrom('devices').where('lastSeenAt', '<', longAgo).execute();
}
