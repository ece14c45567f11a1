import { randomUUID } from 'node:crypto';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { sql } from 'kysely';
import type { Database, Dialect } from '../database/database';
import { statement, wanted } from '../database/statements';
import { accountDeleted, HttpError } from '../http/errors';
import type { Usage } from './usage';

/** A user's latest write: their counter, and the mark that names it. */
export interface Head {
  userId: string;
  seq: number;
  mark: string;
  usage: Usage;
}

const MARK = /^(\d{1,15})\./;

const takeLocks = statement(
  (users) => sql`select pg_advisory_xact_lock(hashtextextended(column1, 0)) from ${wanted(users)}`,
);
const own = sql`from "syncMarks" where "userId" = column1`;
// The latest mark and its usage come as one text, since each subquery is another lookup.
const selectHeads = statement<{ userId: string; latest: string | null; known: string | null }>(
  (keys) => sql`
    select column1 as "userId",
      (select seq || '.' || tag || ' ' || "liveBytes" || ' ' || "trashBytes" ${own}
        order by seq desc limit 1) as latest,
      (select seq || '.' || tag ${own} and seq = cast(column2 as bigint)) as known
    from ${wanted(keys)}
  `,
);
const insertHeads = statement(
  (rows) => sql`insert into "syncMarks" ("userId", seq, tag, "liveBytes", "trashBytes") ${rows}`,
);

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
  const users = userIds.toSorted().map((userId) => [userId]);
  await takeLocks(trx, users);
}

/** A user, and the latest mark that one of their devices has seen. */
interface Caller {
  userId: string;
  mark?: string | null;
}

/** Each caller's head, in order, or the refusal if their mark is not on the way there. */
export async function readHeads(db: Database, callers: Caller[]) {
  const keys = callers.map(({ userId, mark }) => [userId, MARK.exec(mark ?? '')?.[1] ?? '0']);
  const rows = await selectHeads(db, keys);
  const found = new Map(rows.map((row) => [row.userId, row]));
  return callers.map(({ userId, mark: seen }): Head | HttpError => {
    const { latest, known } = found.get(userId) ?? {};
    // An account that was erased has no head.
    if (!latest) return accountDeleted();
    if (seen && seen !== known) return rewound();
    const [mark = '', live, trash] = latest.split(' ');
    const usage = { liveBytes: Number(live), trashBytes: Number(trash) };
    return { userId, seq: parseInt(mark), mark, usage };
  });
}

/** A head at `seq`. Its tag is random, so a restored server never makes the same mark again. */
export function newHead(userId: string, seq: number, usage: Usage): Head {
  return { userId, seq, mark: `${seq}.${randomUUID().slice(-12)}`, usage };
}

/** Adds new heads to their users' histories. */
export function writeHeads(trx: Database, heads: Head[]) {
  const rows = heads.map(({ userId, seq, mark, usage }) => [
    userId,
    seq,
    mark.split('.')[1],
    usage.liveBytes,
    usage.trashBytes,
  ]);
  return insertHeads(trx, rows);
}
