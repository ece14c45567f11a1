import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './proxy';

/** A PostgreSQL server on which tests may create databases. Without it they use SQLite alone. */
export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

/** A test's name, which says why the test is skipped if it is. */
export const onPostgres = (name: string) =>
  `${name} (PostgreSQL${TEST_DATABASE_URL ? '' : ', skipped: TEST_DATABASE_URL is not set'})`;

/** Runs one statement on a connection of its own. */
export async function runSql(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** A new, empty database. */
export async function createTestDatabase(serverUrl = TEST_DATABASE_URL!, options = '') {
  const name = `gtd_test_${randomUUID().replaceAll('-', '')}`;
  await runSql(serverUrl, `create database ${name} ${options}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => void (await runSql(serverUrl, `drop database ${name} with (force)`)),
  };
}

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

/** The folder of PostgreSQL's server programs, if they are installed. */
export const POSTGRES_PROGRAMS = [
  ...(process.env.PATH ?? '').split(':'),
  ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map((version) =>
    join(DEBIAN_VERSIONS, version, 'bin'),
  ),
].find((folder) => existsSync(join(folder, 'initdb')));

/** A private PostgreSQL server on a free port, for a test or benchmark that may crash it. */
export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'gtd-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asUser.length > 0) await chmod(folder, 0o777);

  async function run(program: string, ...options: string[]) {
    const [command, ...rest] = [
      ...asUser,
      join(POSTGRES_PROGRAMS!, program),
      '-D',
      data,
      ...options,
    ];
    await promisify(execFile)(command!, rest, { cwd: folder });
  }
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const start = () => run('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', settings, 'start');
  /** Stops without a checkpoint, so that the next start has to recover. */
  const crash = () => run('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async stop() {
      await crash().catch(() => undefined);
      await rm(folder, { recursive: true, force: true });
    },
  };
}
