import { setImmediate as nextTurn } from 'node:timers/promises';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Entity, User } from '@gtd/core/records/types';
import { withDefaults } from '@gtd/core/records/versions';
import { NO_HISTORY } from '@gtd/core/sync/history';
import { sql } from 'kysely';
import type { Database, Dialect } from '../database/database';
import { accountDeleted } from '../http/errors';
import { lockUsers, newHead, writeHeads } from './marks';
import { toRow, writeRows } from './rows';

const THINNING = [
  { table: 'records', order: 'seq', batch: 50 },
  { table: 'syncEntries', order: 'entryId', batch: 5000 },
  { table: 'syncMarks', order: 'seq', batch: 5000 },
];

/** Starts a new account's history with its user record. */
export async function createUserRecord(
  trx: Database,
  {
    id,
    email,
    region,
    ...fields
  }: Pick<User, 'id' | 'email' | 'region' | 'backendUrl' | 'timezone'>,
  now: number,
): Promise<User> {
  const createdAt = new Date(now).toISOString();
  const meta = { id, version: 1, createdAt, updatedAt: createdAt, deleted: false };
  const own = { email, region, deletionRequestedAt: null };
  const record = { ...FIELD_SCHEMAS.user.parse(fields), ...own, ...meta };
  const row = toRow(id, 'user', { record, history: NO_HISTORY }, 1);
  await writeRows(trx, [row]);
  await writeHeads(trx, [newHead(id, 1, { liveBytes: row.size, trashBytes: 0 })]);
  return record;
}

/** The user record as it now stands. */
export async function readUserRecord(db: Database, userId: string): Promise<User> {
  const { body } = await db
    .selectFrom('records')
    .select('body')
    .where('userId', '=', userId)
    .where('entity', '=', 'user')
    .executeTakeFirstOrThrow(accountDeleted);
  return withDefaults<User>('user', JSON.parse(body));
}

/** Some records of one entity as JSON text, by id. */
export async function readBodies(db: Database, userId: string, entity: Entity, ids: string[]) {
  const rows = await db
    .selectFrom('records')
    .select(['id', 'body'])
    .where('userId', '=', userId)
    .where('entity', '=', entity)
    .where('id', 'in', ids)
    .execute();
  // A row goes only with its account.
  if (rows.length < ids.length) throw accountDeleted();
  return new Map(rows.map(({ id, body }) => [id, body]));
}

/**
 * Removes the bulk of a closed account's rows, a few at a time, as one statement for all of them
 * would hold up every other account. `eraseUserRecords` finishes the job.
 */
export async function thinOutUserRecords(db: Database, userId: string): Promise<void> {
  const own = sql`"userId" = ${userId}`;
  for (const { table, order, batch } of THINNING) {
    const [from, key] = [sql.table(table), sql.ref(order)];
    // The batch's last key is left for the next, so the latest mark, the account's head, stays.
    const next = sql`select ${key} from ${from} where ${own} order by ${key} limit 1 offset ${batch}`;
    const erase = sql`delete from ${from} where ${own} and ${key} < (${next})`;
    while ((await erase.execute(db)).numAffectedRows) await nextTurn();
  }
}

/** Removes every sync row of a user. A push that was waiting then finds no head, and gets 410. */
export async function eraseUserRecords(trx: Database, dialect: Dialect, userId: string) {
  await lockUsers(trx, dialect, [userId]);
  for (const table of ['records', 'syncMarks', 'syncEntries'] as const) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
