import type Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
} from 'kysely';

const CACHED_STATEMENTS = 200;
const CACHED_SQL_LENGTH = 4000;

/** Kysely's SQLite dialect, with statements kept prepared and callers served in turn. */
export class QueuedSqliteDialect extends SqliteDialect {
  private readonly database: SqliteDatabase;

  constructor(file: Sqlite.Database) {
    const database = withStatementCache(file);
    super({ database });
    this.database = database;
  }

  override createDriver() {
    return new QueuedDriver({ database: this.database });
  }
}

class QueuedDriver extends SqliteDriver {
  private busy = false;
  private readonly waiting: (() => void)[] = [];

  // The stock lock wakes every waiter at each release, which is quadratic when thousands wait.
  override async acquireConnection() {
    if (this.busy) await new Promise<void>((resolve) => this.waiting.push(resolve));
    this.busy = true;
    return super.acquireConnection();
  }

  override async releaseConnection() {
    await super.releaseConnection();
    const next = this.waiting.shift();
    if (next) next();
    else this.busy = false;
  }

  // A deferred transaction fails, instead of waiting, if another process writes after its first read.
  override async beginTransaction(connection: DatabaseConnection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => file.close(),
    prepare(text) {
      const statement = statements.get(text) ?? file.prepare(text);
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (text.length <= CACHED_SQL_LENGTH) statements.set(text, statement);
      return statement;
    },
  };
}
