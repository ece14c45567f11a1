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

  constructor(private readonly file: Sqlite.Database) {
    const database = withStatementCache(file);
    super({ database });
    this.database = database;
  }

  override createDriver() {
    return new QueuedDriver(this.database, this.file);
  }
}

class QueuedDriver extends SqliteDriver {
  private busy = false;
  private readonly waiting: (() => void)[] = [];

  constructor(
    database: SqliteDatabase,
    private readonly file: Sqlite.Database,
  ) {
    super({ database });
  }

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

  // On a full disk SQLite has rolled back by itself, and a second rollback's error would hide why.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.file.inTransaction) await super.rollbackTransaction(connection);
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
