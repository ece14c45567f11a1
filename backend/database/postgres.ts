import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { openPostgresBus } from '../events/postgresBus';
import type { Storage, Tables } from './database';
import { scrubPostgres } from './postgresScrub';

const POOL_SIZE = 10;
const CONNECT_TIMEOUT_MS = 10_000;
// A node that freezes inside a transaction must not hold a user's rows locked for good.
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

const READ_ONLY = '25006';

/** A connection stays read-only after the database is made writable again, or has failed over. */
function dropReadOnlyConnections(pool: pg.Pool): void {
  const readOnly = new WeakSet<pg.PoolClient>();
  pool.on('connect', (client) =>
    client.connection.on('errorMessage', ({ code }: pg.DatabaseError) => {
      if (code === READ_ONLY) readOnly.add(client);
    }),
  );
  pool.on('release', (_error, client) => readOnly.has(client) && void client.end());
}

/** Connects to a PostgreSQL database that any number of nodes may share. */
export async function openPostgres(connectionString: string, log: Logger): Promise<Storage> {
  const connection = {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS,
  };
  const events = await openPostgresBus(connection, log);

  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    ...connection,
    types,
    max: POOL_SIZE,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // Without listeners, a connection that breaks would end the process. Its query fails by itself.
  pool.on('error', (err) => log.warn({ err }, 'An idle database connection broke'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  dropReadOnlyConnections(pool);

  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  return {
    db,
    dialect: 'postgres',
    events,
    scrub: () => scrubPostgres(db),
    async close() {
      await events.close();
      await db.destroy();
    },
  };
}
