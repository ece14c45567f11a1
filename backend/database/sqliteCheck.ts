import { createReadStream, statSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import Sqlite from 'better-sqlite3';

// Byte 18 of the header is 1 in a file that uses no write-ahead log, as `backup` writes it.
const WRITE_VERSION = { start: 18, end: 18 };

/** Whether an SQLite file, with its log, is a sound database. It changes neither of them. */
export async function isSound(path: string): Promise<boolean> {
  const hasLog = Boolean(statSync(`${path}-wal`, { throwIfNoEntry: false })?.size);
  const [writeVersion] = await buffer(createReadStream(path, WRITE_VERSION));
  // SQLite would lay the log over it, which may even give a sound database that is not the backup.
  if (hasLog && writeVersion !== 2) return false;

  const file = new Sqlite(path, { readonly: true });
  try {
    return file.pragma('integrity_check(1)', { simple: true }) === 'ok';
  } catch (error) {
    if (error instanceof Sqlite.SqliteError && /CORRUPT|NOTADB/.test(error.code)) return false;
    throw error;
  } finally {
    file.close();
  }
}
