import { closeSync, openSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { createEventBus } from '../events/eventBus';
import type { Logger } from 'pino';
import type { Storage, Tables } from './database';
import { QueuedSqliteDialect } from './sqliteDialect';
import { logKeeper } from './sqliteLog';
import { scrubSqlite } from './sqliteScrub';

const WATCH_MS = 1000;

/** Opens an SQLite file, or `:memory:`. */
export function openSqlite(path: string, log: Logger): Storage {
  const file = new Sqlite(path);
  file.pragma('journal_mode = WAL');
  // A reply promises that the write is on disk. macOS flushes the drive only with fullfsync.
  file.pragma('synchronous = FULL');
  file.pragma('fullfsync = ON');
  // One large push fills the usual 1,000 pages, and its reply would then wait for a checkpoint.
  file.pragma('wal_autocheckpoint = 4000');
  // In KiB. The system caches the file too, so the usual 16 MB would only be a second copy.
  file.pragma('cache_size = -4000');
  file.pragma('secure_delete = ON');
  // Open for as long as SQLite's own, since closing any descriptor drops the process's locks on the file.
  let fd = file.memory ? undefined : openSync(path, 'r+');

  const db = new Kysely<Tables>({ dialect: new QueuedSqliteDialect(file) });
  const events = createEventBus(log);

  // Another process, such as `reset-password`, can't reach this one's bus.
  const dataVersion = file.prepare('pragma data_version').pluck();
  let seen = dataVersion.get();
  let failing = false;
  const tendLog = logKeeper(file);
  const watch = setInterval(() => {
    const previous = seen;
    try {
      seen = dataVersion.get();
      tendLog();
      failing = false;
    } catch (err) {
      if (!failing) log.warn({ err }, 'The database could not be read or checkpointed');
      failing = true;
    }
    if (seen !== previous) events.publish({ type: 'resync' });
  }, WATCH_MS).unref();

  return {
    db,
    dialect: 'sqlite',
    events,
    scrub: async () => fd === undefined || scrubSqlite(db, file, fd),
    async close() {
      clearInterval(watch);
      await db.destroy();
      file.close();
      if (fd !== undefined) closeSync(fd);
      fd = undefined;
    },
  };
}
