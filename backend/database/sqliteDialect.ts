import type Sqlite from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import type { DatabaseConnection, SqliteDatabase } from 'kysely';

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

  override createAdapter() {
    return new DirectAdapter(this.database, this.file);
  }
}

/** Runs a statement straight on the file, since asking Kysely for the connection outlasts a lookup. */
export class DirectAdapter extends SqliteAdapter {
  constructor(
    private readonly database: SqliteDatabase,
    private readonly file: Sqlite.Database,
  ) {
    super();
  }

  /** Whether the open transaction is the caller's own, or there is none and the caller wants none. */
  isFreeFor(caller: { isTransaction: boolean }): boolean {
    return caller.isTransaction === this.file.inTransaction;
  }

  run(text: string, parameters: unknown[]): unknown[] {
    const statement = this.database.prepare(text);
    if (statement.reader) return statement.all(parameters);
    statement.run(parameters);
    return [];
  }
}

class QueuedDriver extends SqliteDriver {
  private connection: DatabaseConnection | undefined;
  private busy = false;
  private readonly waiting: (() => void)[] = [];

  constructor(
    private readonly database: SqliteDatabase,
    private readonly file: Sqlite.Database,
  ) {
    super({ database });
  }

  // The stock lock wakes every waiter at each release, which is quadratic when thousands wait. So it
  // is taken once and kept.
  override async acquireConnection() {
    if (this.busy) await new Promise<void>((resolve) => this.waiting.push(resolve));
    this.busy = true;
    return (this.connection ??= await super.acquireConnection());
  }

  override async releaseConnection() {
    const next = this.waiting.shift();
    if (next) next();
    else this.busy = false;
  }

  // A deferred transaction fails, instead of waiting, if another process writes after its first read.
  override async beginTransaction() {
    this.database.prepare('begin immediate').run([]);
  }

  override async commitTransaction() {
    this.database.prepare('commit').run([]);
  }

  // On a full disk SQLite has rolled back by itself, and a second rollback's error would hide why.
  override async rollbackTransaction() {
    if (this.file.inTransaction) this.database.prepare('rollback').run([]);
  }
}

function withStatementCache(file: Sqlite.Database): SqliteDatabase {
  const statements = new Map<string, Sqlite.Statement>();
  return {
    close: () => file.close(),
    prepare(text) {
      const kept = statements.get(text);
      if (kept) return kept;
      const statement = file.prepare(text);
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      if (text.length <= CACHED_SQL_LENGTH) statements.set(text, statement);
      return statement;
    },
  };
}
