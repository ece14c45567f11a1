import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Entity, User } from '@gtd/core/records/types';
import { NO_HISTORY } from '@gtd/core/sync/history';
import type { Database, Dialect } from '../database/database';
import { accountDeleted } from '../http/errors';
import { lockUsers, newHead, writeHeads } from './marks';
import { toRow, writeRows } from './rows';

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
  return JSON.parse(body);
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

/** Removes every sync row of a user. A push that was waiting then finds no head, and gets 410. */
export async function eraseUserRecords(trx: Database, dialect: Dialect, userId: string) {
  await lockUsers(trx, dialect, [userId]);
  for (const table of ['records', 'syncMarks', 'syncEntries'] as const) {
    await trx.deleteFrom(table).where('userId', '=', userId).execute();
  }
}
