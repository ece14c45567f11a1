import type Sqlite from 'better-sqlite3';

/** How many quiet seconds pass before the log's file is emptied. */
export const LOG_KEPT_SECONDS = 60;

/** Moves the write-ahead log into the main file. False, at once, if another process is reading it. */
function checkpoint(file: Sqlite.Database, mode: 'restart' | 'truncate'): boolean {
  const patience = Number(file.pragma('busy_timeout', { simple: true }));
  file.pragma('busy_timeout = 0');
  try {
    return file.pragma(`wal_checkpoint(${mode})`, { simple: true }) === 0;
  } finally {
    file.pragma(`busy_timeout = ${patience}`);
  }
}

/** A checkpoint that leaves nothing in the log's file. */
export const emptyLog = (file: Sqlite.Database) => checkpoint(file, 'truncate');

/**
 * Returns what to call every second. Once writes pause, it makes the main file the whole database.
 * The log keeps its size while someone may still be at work, since a commit that has to grow a file
 * waits longer for the disk. Then it is emptied, so that it can't damage a restored one.
 */
export function logKeeper(file: Sqlite.Database): () => void {
  const totalChanges = file.prepare('select total_changes()').pluck();
  let seen: unknown;
  let quietSeconds = 0;
  let log: 'ahead' | 'copied' | 'empty' = 'ahead';
  return () => {
    const changes = totalChanges.get();
    if (changes !== seen || file.inTransaction) {
      [seen, quietSeconds, log] = [changes, 0, 'ahead'];
    } else if (++quietSeconds < LOG_KEPT_SECONDS) {
      if (log === 'ahead' && checkpoint(file, 'restart')) log = 'copied';
    } else if (log !== 'empty' && emptyLog(file)) log = 'empty';
  };
}
