import { contextKey } from '@gtd/core/records/derivedIds';
import { live } from '@gtd/core/records/reader';
import type { Stored } from '@gtd/core/records/types';
import { sql } from 'kysely';
import type { Database, Dialect } from '../database/database';

// Each write of a context needs all the names in use. They have an index of their own, so that the
// cost depends neither on the size of the records nor on how many were ever deleted.

/** A context's `contextKey` column. */
export function storedContextKey(record: Stored): string | null {
  const context = live<'context'>(record as Stored<'context'>);
  return context ? JSON.stringify(contextKey(context.name)) : null;
}

/** The ids of a user's live contexts, by the keys of their names. */
export async function readContextNames(db: Database, userId: string) {
  const rows = await db
    .selectFrom('records')
    .select(['contextKey', 'id'])
    .where('userId', '=', userId)
    .where('contextKey', 'is not', null)
    .$narrowType<{ contextKey: string }>()
    .execute();
  return new Map<string, string>(rows.map((row) => [JSON.parse(row.contextKey), row.id]));
}

/** The migration that adds the column, fills it and indexes it. */
export async function addContextKeys(db: Database, dialect: Dialect): Promise<void> {
  await db.schema.alterTable('records').addColumn('contextKey', 'text').execute();
  // The planner's statistics would keep samples of the names.
  if (dialect === 'postgres')
    await sql`alter table records alter "contextKey" set statistics 0`.execute(db);
  const contexts = await db
    .selectFrom('records')
    .select(['userId', 'id', 'body'])
    .where('entity', '=', 'context')
    .execute();
  for (const { userId, id, body } of contexts) {
    await db
      .updateTable('records')
      .set({ contextKey: storedContextKey(JSON.parse(body)) })
      .where((where) => where.and({ userId, entity: 'context', id }))
      .execute();
  }
  await db.schema
    .createIndex('liveContexts')
    .on('records')
    .columns(['userId', 'contextKey', 'id'])
    .where('contextKey', 'is not', null)
    .execute();
}
