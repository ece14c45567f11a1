import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, onPostgres, TEST_DATABASE_URL } from '../../tests/support/postgres';
import { createLog } from '../config/log';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import { migrate } from './migrations';
import { openPostgres } from './postgres';

describeEachDatabase('Migrations', (open) => {
  test('a second run changes nothing, and a database from a newer version is refused', async () => {
    const server = await open();
    const { db, dialect } = server.services;
    const { accessToken } = await server.signUp();
    await migrate(db, dialect);
    expect((await server.get('/export', accessToken)).statusCode).toBe(200);

    await sql`insert into migrations (name) values ('999-future')`.execute(db);
    await expect(migrate(db, dialect)).rejects.toThrow('newer version');
  });
});

test('SQLite has each commit on disk before it returns', async () => {
  const { db } = (await openTestApp({ database: 'file' })).services;
  const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
  expect(rows).toEqual([{ journal_mode: 'wal', synchronous: 2 }]);
});

test.skipIf(!TEST_DATABASE_URL)(
  onPostgres('Nodes that start at once on an empty database share one secret'),
  async () => {
    const { url, drop } = await createTestDatabase();
    onTestFinished(drop);
    const nodes = await Promise.all(
      [1, 2, 3].map(() => openTestApp({ env: { DATABASE_URL: url } })),
    );
    const { accessToken } = await nodes[0].signUp();
    for (const node of nodes) expect((await node.get('/export', accessToken)).statusCode).toBe(200);
  },
);

test.skipIf(!TEST_DATABASE_URL)(
  onPostgres("A database that can't hold every character is refused"),
  async () => {
    const { url, drop } = await createTestDatabase(
      undefined,
      "encoding 'LATIN1' locale 'C' template template0",
    );
    onTestFinished(drop);
    const { db, close } = await openPostgres(url, createLog('silent'));
    onTestFinished(close);
    await expect(migrate(db, 'postgres')).rejects.toThrow('UTF8');
  },
);
