import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { EventBus } from '../events/eventBus';
import type { ReminderTables } from '../reminders/tables';
import type { SyncTables } from '../sync/tables';
import type { ServerStateTables } from './serverState';

/** Every table. Each feature declares its own. */
export type Tables = AccountTables & ReminderTables & ServerStateTables & SyncTables;

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;

export type Dialect = 'sqlite' | 'postgres';

/** An open database, with the few things that SQLite and PostgreSQL do differently. */
export interface Storage {
  db: Database;
  dialect: Dialect;
  events: EventBus;
  /** Clears what deleted rows have left behind in the database's files. False if a reader kept it from that. */
  scrub(): Promise<boolean>;
  close(): Promise<void>;
}
