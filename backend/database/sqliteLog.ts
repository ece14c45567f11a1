import type Sqlite from 'better-sqlite3';

/** Moves the write-ahead log into the main file. False, at once, if another process is reading it. */
export function emptyLog(file: Sqlite.Database): boolean {
  const patience = Number(file.pragma('busy_timeout', { simple: true }));
  file.pragma('busy_timeout = 0');
  try {
    return file.pragma('wal_checkpoint(truncate)', { simple: true }) === 0;
  } finally {
    file.pragma(`busy_timeout = ${patience}`);
  }
}

/**
 * Returns what to call every second. It empties the log once writes have paused, so that the main
 * file of an idle server is the whole database, and no old log is left to damage a restored one.
 */
export function logEmptier(file: Sqlite.Database): () => void {
  const totalChanges = file.prepare('select total_changes()').pluck();
  let seen: unknown;
  let emptiedAt: unknown;
  return () => {
    const changes = totalChanges.get();
    const isIdle = changes === seen && !file.inTransaction;
    seen = changes;
    if (isIdle && changes !== emptiedAt && emptyLog(file)) emptiedAt = changes;
  };
}
