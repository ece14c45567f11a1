import { randomUUID } from 'node:crypto';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { sql } from 'kysely';
import type { Database, Dialect } from '../database/database';
import { accountDeleted, HttpError } from '../http/errors';

/** A user's latest write: their counter, and the mark that names it. */
export interface Head {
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

/** Makes this the only transaction that writes the user's records. SQLite has one writer anyway. */
export async function lockUser(trx: Database, dialect: Dialect, userId: string): Promise<void> {
  if (dialect !== 'postgres') return;
  await sql`select pg_advisory_xact_lock(hashtextextended(${userId}, 0))`.execute(trx);
}

/** The user's head. It throws if the device's mark is not on the way there. */
export async function readHead(db: Database, userId: string, seen?: string | null): Promise<Head> {
  const { rows } = await sql<{ seq: number; tag: string }>`
    select seq, tag from "syncMarks" where "userId" = ${userId} order by seq desc limit 1
  `.execute(db);
  const [latest] = rows;
  if (!latest) throw accountDeleted();
  const head = { seq: latest.seq, mark: `${latest.seq}.${latest.tag}` };
  if (seen && seen !== head.mark && !(await isInHistory(db, userId, seen))) throw rewound();
  return head;
}

async function isInHistory(db: Database, userId: string, mark: string): Promise<boolean> {
  const [, seq, tag] = MARK.exec(mark) ?? [];
  if (!seq) return false;
  const { rows } = await sql<{ tag: string }>`
    select tag from "syncMarks" where "userId" = ${userId} and seq = ${Number(seq)}
  `.execute(db);
  return rows[0]?.tag === tag;
}

/** Moves the counter to `seq`. The tag is random, so a restored server never makes the same mark. */
export async function advanceHead(trx: Database, userId: string, seq: number): Promise<Head> {
  const tag = randomUUID().slice(-12);
  await sql`
    insert into "syncMarks" ("userId", seq, tag) values (${userId}, ${seq}, ${tag})
  `.execute(trx);
  return { seq, mark: `${seq}.${tag}` };
}
