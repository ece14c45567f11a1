import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { createEventBus } from '../events/eventBus';
import type { Logger } from 'pino';
import type { Storage, Tables } from './database';
import { QueuedSqliteDialect } from './sqliteDialect';

const OUTSIDE_WRITE_CHECK_MS = 1000;

/** Opens an SQLite file, or `:memory:`. */
export function openSqlite(path: string, log: Logger): Storage {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // A reply promises that the write is on disk. macOS flushes the drive only with fullfsync.
  file.pragma('synchronous = FULL');
  file.pragma('fullfsync = ON');
  // One large push fills the usual 1,000 pages, and its reply would then wait for a checkpoint.
  file.pragma('wal_autocheckpoint = 4000');
  file.pragma('secure_delete = ON');

  const db = new Kysely<Tables>({ dialect: new QueuedSqliteDialect(file) });
  const events = createEventBus(log);

  // Another process, such as `reset-password`, can't reach this one's bus.
  const dataVersion = file.prepare('pragma data_version').pluck();
  let seen = dataVersion.get();
  const watch = setInterval(() => {
    const previous = seen;
    try {
      seen = dataVersion.get();
    } catch (err) {
      log.warn({ err }, 'The database could not be read');
    }
    if (seen !== previous) events.publish({ type: 'resync' });
  }, OUTSIDE_WRITE_CHECK_MS).unref();

  return {
    db,
    dialect: 'sqlite',
    events,
    async scrub() {
      // secure_delete misses the copies that a row leaves behind when it moves between pages.
      await sql`vacuum`.execute(db);
      const { rows } = await sql<{ busy: number }>`pragma wal_checkpoint(truncate)`.execute(db);
      return rows[0]?.busy === 0;
    },
    async close() {
      clearInterval(watch);
      await db.destroy();
    },
  };
}
