import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Database } from './database';

const TABLES_WITH_USER_TEXT = ['records', 'accounts', 'devices'];
// A rewrite stops all use of its table, and at this size for about a second.
const REWRITE_UP_TO_BYTES = 64 * 1024 * 1024;
const WAIT = { times: 50, ms: 100 };

/**
 * Clears deleted rows out of PostgreSQL's tables. A small table is rewritten, which leaves no byte
 * of them; in a large one their space is freed for the next writes. False if a reader was in the way.
 */
export async function scrubPostgres(db: Database): Promise<boolean> {
  if (!(await olderTransactionsEnd(db))) return false;
  await db.connection().execute(async (connection) => {
    // Every other query queues behind a rewrite that waits for its lock.
    await sql`set lock_timeout = '2s'`.execute(connection);
    try {
      for (const table of TABLES_WITH_USER_TEXT) await vacuum(connection, table);
    } finally {
      await sql`reset lock_timeout`.execute(connection);
    }
  });
  return true;
}

async function vacuum(db: Database, table: string): Promise<void> {
  const { rows } = await sql<{ small: boolean }>`
    select pg_total_relation_size(${table}) <= ${REWRITE_UP_TO_BYTES} as small
  `.execute(db);
  const how = rows[0]?.small ? sql`full` : sql`skip_locked`;
  await sql`vacuum (${how}) ${sql.table(table)}`.execute(db);
}

/** A deleted row is kept, even through a rewrite, while a transaction from before may read it. */
async function olderTransactionsEnd(db: Database): Promise<boolean> {
  const now = await sql<{ xid: string }>`select pg_current_xact_id()::xid as xid`.execute(db);
  const older = sql`
    select from pg_stat_activity
    where backend_type = 'client backend' and age(${now.rows[0]?.xid}::xid) <
      greatest(age(backend_xid), case when datname = current_database() then age(backend_xmin) end)
  `;
  for (let time = 0; time < WAIT.times; time++) {
    if ((await older.execute(db)).rows.length === 0) return true;
    await sleep(WAIT.ms);
  }
  return false;
}

/** The migration that keeps the planner's statistics from holding samples of users' text. */
export async function sampleNoUserText(db: Database): Promise<void> {
  await sql`
    alter table records alter body set statistics 0, alter history set statistics 0;
    alter table accounts alter email set statistics 0, alter "passwordHash" set statistics 0;
    alter table devices alter id set statistics 0, alter "pushToken" set statistics 0
  `.execute(db);
}
