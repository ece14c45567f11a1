import { randomUUID } from 'node:crypto';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { sql } from 'kysely';
import type { Database, Dialect } from '../database/database';
import { accountDeleted, HttpError } from '../http/errors';
import { values, wanted } from './valuesList';

/** A user's latest write: their counter, and the mark that names it. */
export interface Head {
  userId: string;
  seq: number;
  mark: string;
}

const MARK = /^(\d{1,15})\.([\w-]+)$/;

/** The answer to a device that has seen writes which this server no longer has. */
export const rewound = () =>
  new HttpError(
    409,
    ERROR_CODES.rewound,
    'The server was restored from a backup. Send your records again.',
  );

/** Makes this the only transaction that writes these users' records. SQLite has one writer anyway. */
export async function lockUsers(trx: Database, dialect: Dialect, userIds: string[]): Promise<void> {
  if (dialect !== 'postgres') return;
  // Always in one order, so that two transactions can't each wait for the other.
  const users = wanted(userIds.toSorted().map((userId) => [userId]));
  await sql`select pg_advisory_xact_lock(hashtextextended(column1, 0)) from ${users}`.execute(trx);
}

/** The heads of these users, by id. An account that was erased has none. */
export async function readHeads(db: Database, userIds: string[]): Promise<Map<string, Head>> {
  const { rows } = await sql<{ userId: string; mark: string | null }>`
    select column1 as "userId", (
      select seq || '.' || tag from "syncMarks" where "userId" = column1 order by seq desc limit 1
    ) as mark from ${wanted(userIds.map((userId) => [userId]))}
  `.execute(db);
  const heads = new Map<string, Head>();
  for (const { userId, mark } of rows) {
    if (mark) heads.set(userId, { userId, seq: parseInt(mark), mark });
  }
  return heads;
}

/** The head, if the mark that a device has seen is on the way there; otherwise the refusal. */
export async function checkHead(db: Database, head: Head | undefined, seen?: string | null) {
  if (!head) return accountDeleted();
  if (!seen || seen === head.mark) return head;
  const [, seq, tag] = MARK.exec(seen) ?? [];
  if (!seq) return rewound();
  const { rows } = await sql<{ tag: string }>`
    select tag from "syncMarks" where "userId" = ${head.userId} and seq = ${Number(seq)}
  `.execute(db);
  return rows[0]?.tag === tag ? head : rewound();
}

/** A head at `seq`. Its tag is random, so a restored server never makes the same mark again. */
export function newHead(userId: string, seq: number): Head {
  return { userId, seq, mark: `${seq}.${randomUUID().slice(-12)}` };
}

/** Adds new heads to their users' histories. */
export async function writeHeads(trx: Database, heads: Head[]): Promise<void> {
  if (heads.length === 0) return;
  const rows = heads.map(({ userId, seq, mark }) => [userId, seq, mark.split('.')[1]]);
  await sql`insert into "syncMarks" ("userId", seq, tag) ${values(rows)}`.execute(trx);
}
