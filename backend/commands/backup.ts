import { existsSync } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import Sqlite from 'better-sqlite3';
import { blameSetting, OperatorError } from '../config/operatorError';
import type { Settings } from '../config/settings';
import { existingSqlitePath } from '../database/openStorage';

/** Copies the SQLite database as it stands at one moment, whether or not the server is running. */
export async function backup(settings: Settings, file: string): Promise<void> {
  if (settings.DATABASE_URL) {
    throw new OperatorError('DATABASE_URL is set. Back PostgreSQL up with pg_dump.');
  }
  const source = existingSqlitePath(settings);
  const target = resolve(file);
  if (existsSync(target)) throw new OperatorError(`${target} already exists. Choose a new name.`);

  // The copy gets its name last, so that one cut short is never taken for a backup.
  const partial = `${target}.${process.pid}.partial`;
  await blameSetting(target, async () => {
    const copy = await open(partial, 'wx', 0o600);
    const database = new Sqlite(source, { fileMustExist: true });
    try {
      database.prepare('vacuum into ?').run(partial);
      await copy.sync();
      await copy.close();
      await rename(partial, target);
    } finally {
      database.close();
      await copy.close();
      await rm(partial, { force: true });
    }
  });
  console.log(`Saved a backup as ${target}`);
}
