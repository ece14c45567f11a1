import { fdatasyncSync, fstatSync, readSync, statSync, writeSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';
import type { Database } from './database';
import { emptyLog } from './sqliteLog';

// `secure_delete` zeroes a deleted row where it lies, but a row that was once moved between pages
// has left a copy in the unallocated middle of the old one. SQLite's only cure is VACUUM, which stops
// all work and needs room for a second database. This zeroes those regions in place instead. SQLite
// never reads them, so a crash at any point harms nothing. See https://sqlite.org/fileformat2.html.

const PAGES_PER_STEP = 1024;
const REST_MS = 5;
/** The size of a b-tree page's header, by its first byte. */
const HEADER_BYTES: Partial<Record<number, number>> = { 2: 12, 5: 12, 10: 8, 13: 8 };
// Other pages begin with a page number, whose first byte looks like a type from here on.
const MAX_PAGES = 2 ** 25;
// The page at this offset holds no data, and Windows refuses to read it.
const LOCK_BYTE_OFFSET = 2 ** 30;

/** Clears what deleted rows left in the file open as `fd`. False if another process was in the way. */
export async function scrubSqlite(db: Database, file: Sqlite.Database, fd: number) {
  const pageBytes = Number(file.pragma('page_size', { simple: true }));
  const pageCount = () => fstatSync(fd).size / pageBytes;

  function scrubFrom(first: number): boolean {
    if (!emptyLog(file)) return false;
    // With the write lock held and the log empty, nothing else can write to the file.
    const done = file
      .transaction(() => {
        const count = pageCount();
        if (statSync(`${file.name}-wal`).size > 0 || count >= MAX_PAGES) return false;
        zeroUnallocated(fd, pageBytes, first, Math.min(count, first + PAGES_PER_STEP));
        return true;
      })
      .immediate();
    // A cached page would bring its old bytes back at its next write.
    file.pragma('shrink_memory');
    return done;
  }

  // The first page holds the schema alone.
  for (let first = 1; first === 1 || first < pageCount(); first += PAGES_PER_STEP) {
    if (!(await db.connection().execute(async () => scrubFrom(first)))) return false;
    await sleep(REST_MS);
  }
  return true;
}

function zeroUnallocated(fd: number, pageBytes: number, first: number, end: number): void {
  const [page, zeros] = [Buffer.alloc(pageBytes), Buffer.alloc(pageBytes)];
  for (let at = first * pageBytes; at < end * pageBytes; at += pageBytes) {
    if (at === LOCK_BYTE_OFFSET) continue;
    readSync(fd, page, 0, pageBytes, at);
    const headerBytes = HEADER_BYTES[page.readUInt8(0)];
    if (!headerBytes) continue;
    // From the end of the cell pointers to the first cell.
    const from = headerBytes + 2 * page.readUInt16BE(3);
    const unallocated = page.subarray(from, page.readUInt16BE(5));
    if (!unallocated.equals(zeros.subarray(0, unallocated.length))) {
      writeSync(fd, zeros, 0, unallocated.length, at + from);
    }
  }
  fdatasyncSync(fd);
}
