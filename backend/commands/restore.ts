import { existsSync } from 'node:fs';
import { chmod, copyFile, open, rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { prepareDataDir } from '../config/dataDir';
import { blameSetting, OperatorError } from '../config/operatorError';
import type { Settings } from '../config/settings';
import { requireKnownMigrations } from '../database/migrations';
import { sqlitePath } from '../database/openStorage';
import { isSound } from '../database/sqliteCheck';

const WITH_SIDE_FILES = ['', '-wal', '-shm'];

/** Puts a backup in the place of the SQLite database, which is kept under another name. */
export async function restore(settings: Settings, file: string): Promise<void> {
  if (settings.DATABASE_URL) {
    throw new OperatorError('DATABASE_URL is set. Restore PostgreSQL with pg_restore.');
  }
  const [source, target] = [resolve(file), sqlitePath(settings)];
  if (source === target) {
    throw new OperatorError('That is the database itself. Name a backup that lies elsewhere.');
  }
  await blameSetting('DATA_DIR', () => prepareDataDir(settings.DATA_DIR));
  const copy = `${target}.${process.pid}.partial`;
  const replaced = `${target}.replaced-${new Date().toISOString().replaceAll(':', '')}`;
  try {
    await blameSetting(source, () => copyChecked(source, copy));
    if (isInUse(target)) throw new OperatorError('The server is running. Stop it first.');
    for (const suffix of WITH_SIDE_FILES) {
      if (existsSync(target + suffix)) await rename(target + suffix, replaced + suffix);
    }
    await rename(copy, target);
  } finally {
    for (const suffix of WITH_SIDE_FILES) await rm(copy + suffix, { force: true });
  }
  console.log(`Restored ${source}. Start the server.`);
  if (existsSync(replaced)) console.log(`Once all is well, delete the old database, ${replaced}`);
}

async function copyChecked(source: string, copy: string): Promise<void> {
  // A plain copy of a data folder may have its last writes in the log.
  for (const suffix of existsSync(`${source}-wal`) ? ['', '-wal'] : ['']) {
    await copyFile(source + suffix, copy + suffix);
    await chmod(copy + suffix, 0o600);
  }
  const applied = (await isSound(copy)) ? migrationsOf(copy) : [];
  if (applied.length === 0) {
    throw new OperatorError(`${source} is damaged, or is no backup of this program's data.`);
  }
  requireKnownMigrations(applied);
  const written = await open(copy, 'r+');
  await written.sync().finally(() => written.close());
}

/** Closing the file also moves its log into it. */
function migrationsOf(path: string): string[] {
  const file = new Sqlite(path);
  try {
    if (!file.prepare("select 1 from sqlite_schema where name = 'migrations'").get()) return [];
    return file.prepare<[], string>('select name from migrations').pluck().all();
  } finally {
    file.close();
  }
}

/** A running server holds a shared lock, which keeps anyone from getting the exclusive one. */
function isInUse(path: string): boolean {
  if (!existsSync(path)) return false;
  const file = new Sqlite(path, { timeout: 0 });
  try {
    file.exec('pragma locking_mode = exclusive; begin exclusive; commit');
    return false;
  } catch (error) {
    // Any other failure means damage, which is what a restore is for.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    file.close();
  }
}
