import { sql } from 'kysely';
import { addSessionFacts, createAccountTables } from '../accounts/tables';
import { OperatorError } from '../config/operatorError';
import { createReminderTables } from '../reminders/tables';
import { addContextKeys } from '../sync/contextKeys';
import { createSyncTables } from '../sync/tables';
import { addUsage } from '../sync/usage';
import type { Database, Dialect } from './database';
import { sampleNoUserText } from './postgresScrub';
import { createServerState } from './serverState';

/** Applied in this order, each once. Add to the end, and never change one that was released. */
const MIGRATIONS: Record<string, (db: Database, dialect: Dialect) => Promise<void>> = {
  '001-accounts': createAccountTables,
  '002-reminders': createReminderTables,
  '003-sync': createSyncTables,
  '004-statistics': async (db, dialect) => {
    if (dialect === 'postgres') await sampleNoUserText(db);
  },
  '005-usage': addUsage,
  '006-server-state': createServerState,
  '007-session-facts': addSessionFacts,
  '008-context-keys': addContextKeys,
};

const MIGRATION_LOCK = 0x677464;

/**
 * Brings the tables up to date in one transaction, under a lock, so that nodes may start together.
 * Kysely's migrator is not used, because on SQLite it takes neither.
 */
export async function migrate(db: Database, dialect: Dialect): Promise<void> {
  if (dialect === 'postgres') await requireUtf8(db);
  await db.transaction().execute(async (trx) => {
    if (dialect === 'postgres')
      await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(trx);
    await sql`create table if not exists migrations (name text primary key)`.execute(trx);
    const { rows } = await sql<{ name: string }>`select name from migrations`.execute(trx);
    const applied = rows.map(({ name }) => name);
    requireKnownMigrations(applied);
    for (const [name, apply] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await apply(trx, dialect);
      await sql`insert into migrations (name) values (${name})`.execute(trx);
    }
  });
}

/** Throws if a database has had a migration that this version lacks. */
export function requireKnownMigrations(applied: string[]): void {
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError('This database was written by a newer version. Upgrade the server.');
  }
}

/** In any other encoding, the first note with an emoji in it would fail to sync. */
async function requireUtf8(db: Database): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  if (!['UTF8', 'SQL_ASCII'].includes(rows[0]?.server_encoding ?? '')) {
    throw new OperatorError('DATABASE_URL must name a database whose encoding is UTF8.');
  }
}
