import { existsSync } from 'node:fs';
import { appendFile, chmod } from 'node:fs/promises';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { prepareDataDir } from '../config/dataDir';
import { blameSetting, OperatorError } from '../config/operatorError';
import type { Settings } from '../config/settings';
import type { Storage } from './database';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import { isSound } from './sqliteCheck';

/** Where the SQLite database is, or would be. */
export const sqlitePath = (settings: Settings) => join(settings.DATA_DIR, 'organizer.sqlite');

/** The SQLite file, for commands that make no sense on a new, empty one. */
export function existingSqlitePath(settings: Settings): string {
  if (existsSync(sqlitePath(settings))) return sqlitePath(settings);
  throw new OperatorError(
    `There is no database in ${settings.DATA_DIR}. Set DATA_DIR as for the server.`,
  );
}

/** Opens the database that the settings name. */
export async function openStorage(settings: Settings, log: Logger): Promise<Storage> {
  const { DATABASE_URL } = settings;
  if (DATABASE_URL) return blameSetting('DATABASE_URL', () => openPostgres(DATABASE_URL, log));

  return blameSetting('DATA_DIR', async () => {
    await prepareDataDir(settings.DATA_DIR);
    // SQLite gives its side files the permissions of this one, which a restore may have loosened.
    await appendFile(sqlitePath(settings), '', { mode: 0o600 });
    await chmod(sqlitePath(settings), 0o600);
    if (!(await isSound(sqlitePath(settings)))) {
      throw new OperatorError(
        `${sqlitePath(settings)} is damaged, as happens when a backup is copied over a running ` +
          'server or beside an old -wal file. Run "gtd-organizer restore FILE" with a backup.',
      );
    }
    return openSqlite(sqlitePath(settings), log);
  });
}
