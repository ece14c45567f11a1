import { DAY_MS } from '@gtd/core/time/units';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import type { FastifyRequest } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { statement, wanted } from '../database/statements';
import { accountDeleted, HttpError, unauthorized } from '../http/errors';
import type { Claims, TokenCodec } from './tokenCodec';

/** A token that would last longer than this was made while the server's clock was ahead. */
const LONGEST_ACCESS_MS = 2 * DAY_MS;

/** Who is calling, and until when their token is good, in milliseconds. */
export interface Session {
  userId: string;
  sessionId: string;
  expiresAt: number;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `auth.guard`. */
    session: Session;
  }
}

export interface Auth {
  /** Checks an access token, and throws a 401 or 410 HttpError if it is not good. */
  verify(token: string): Promise<Session>;
  /** An `onRequest` hook that does the same for the bearer token, before the body is read. */
  guard(request: FastifyRequest): Promise<void>;
}

const selectSession = statement<{
  deletedAt: number | null;
  id: string | null;
  cutOffAt: number | null;
}>(
  (key) => sql`
    select "deletedAt", sessions.id, "cutOffAt"
    from ${wanted(key)} cross join accounts left join sessions on sessions.id = column2
    where accounts.id = column1
  `,
);

/** The state of the account and session that a token names. */
export async function findSession(db: Database, { sub, sid }: Claims) {
  return (await selectSession(db, [[sub, sid]]))[0];
}

/** Throws unless both are live. It reads them on every call, so a sign-out holds on every node. */
export async function requireSession(db: Database, claims: Claims): Promise<void> {
  const session = await findSession(db, claims);
  if (session?.deletedAt != null) throw accountDeleted();
  if (!session?.id) throw unauthorized();
  if (session.cutOffAt !== null) {
    throw new HttpError(401, ERROR_CODES.cutOff, 'This device was signed out from another one.');
  }
}

/** The check that stands before every route for signed-in users. */
export function createAuth(db: Database, tokens: TokenCodec, now: () => number): Auth {
  async function verify(token: string): Promise<Session> {
    const claims = await tokens.read(token);
    if (claims?.use !== 'access') throw unauthorized();
    await requireSession(db, claims);
    const expiresAt = claims.exp * 1000;
    if (expiresAt <= now() || expiresAt > now() + LONGEST_ACCESS_MS) throw unauthorized();
    return { userId: claims.sub, sessionId: claims.sid, expiresAt };
  }

  return {
    verify,
    async guard(request) {
      const [, token = ''] = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '') ?? [];
      request.session = await verify(token);
    },
  };
}
