import { copyFile, readFile } from 'node:fs/promises';
import { DAY_MS, HOUR_MS } from '@gtd/core/time/units';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { runSql, TEST_DATABASE_URL } from '../../tests/support/postgres';
import { create, openAccount, remove } from '../../tests/support/wireAccount';
import { purge } from '../jobs/purge';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import type { TestApp } from '../testing/testApp';
import { sqlitePath } from './openStorage';

const PATIENTLY = { timeout: 20_000 };

/** Fills SQLite's disk, or makes PostgreSQL read-only. Resolves to what undoes that. */
async function stopWrites({ services: { db, dialect, settings } }: TestApp) {
  if (dialect === 'sqlite') {
    await sql`pragma max_page_count = 1`.execute(db);
    return () => sql`pragma max_page_count = 1000000`.execute(db);
  }
  const name = new URL(settings.DATABASE_URL!).pathname.slice(1);
  const run = (statement: string) => runSql(TEST_DATABASE_URL!, statement);
  await run(`alter database ${name} set default_transaction_read_only = on`);
  await run(
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
  );
  return () => run(`alter database ${name} reset default_transaction_read_only`);
}

describeEachDatabase("An operator's mishap", (open) => {
  test("while the database can't write, pushes and /health say so, and both recover", async () => {
    const server = await open();
    const me = await openAccount(server);
    const entries = [create({ title: 'Waiting', notes: 'n'.repeat(50_000) })];
    const resume = await stopWrites(server);
    for (const reply of [await me.post('A', entries), await server.get('/health')]) {
      expect([reply.statusCode, reply.json().error.code]).toEqual([503, 'unavailable']);
      expect(reply.headers['retry-after']).toBe('5');
    }
    expect((await me.get()).statusCode).toBe(200);
    expect(server.logLines.filter((line) => line.includes('devices wait'))).toHaveLength(1);

    await resume();
    await expect.poll(async () => (await me.post('A', entries)).statusCode, PATIENTLY).toBe(200);
    await expect.poll(async () => (await server.get('/health')).statusCode, PATIENTLY).toBe(200);
    expect(await me.all('item')).toMatchObject([{ title: 'Waiting', version: 1 }]);
  });

  test('a clock that leaps ahead purges nothing until it has kept to that for a day', async () => {
    const server = await open();
    const me = await openAccount(server);
    await me.send('A', remove(await me.add({ title: 'Trashed' }), 1));
    async function isPurgedAfter(ms: number) {
      server.clock.advance(ms);
      await purge(server.services);
      const { body } = await server.services.db
        .selectFrom('records')
        .select('body')
        .where('entity', '=', 'item')
        .executeTakeFirstOrThrow();
      return !body.includes('Trashed');
    }
    for (const ms of [
      0,
      40 * DAY_MS,
      HOUR_MS,
      -40 * DAY_MS,
      2 * DAY_MS,
      800 * DAY_MS,
      -800 * DAY_MS,
    ]) {
      expect(await isPurgedAfter(ms)).toBe(false);
    }
    expect((await server.post('/auth/refresh', { refreshToken: me.refreshToken })).statusCode).toBe(
      200,
    );
    expect(await isPurgedAfter(40 * DAY_MS)).toBe(false);
    expect(await isPurgedAfter(DAY_MS)).toBe(true);
  });
});

test("a plain copy of an idle server's file holds every write", async () => {
  const server = await openTestApp({ database: 'file' });
  const path = sqlitePath(server.services.settings);
  const me = await openAccount(server);
  await me.add({ title: 'Copied' });
  await expect.poll(async () => (await readFile(path)).includes('Copied'), PATIENTLY).toBe(true);
  await copyFile(path, `${path}.copy`);
  const copy = new Sqlite(`${path}.copy`);
  expect(copy.prepare('select body from records').pluck().all().join()).toContain('Copied');
  copy.close();
});

test('the scrub clears what deleting leaves behind, in place and beside other writes', async () => {
  const server = await openTestApp({ database: 'file' });
  const { db, settings, scrub } = server.services;
  const neighbour = await openAccount(server);
  async function fileHolds(word: string) {
    await sql`pragma wal_checkpoint(truncate)`.execute(db);
    return (await readFile(sqlitePath(settings))).includes(word);
  }

  // Rows that grow and shrink are moved between pages, and a few leave copies behind.
  let seed = 1;
  const random = (below: number) => (seed = (seed * 48271) % 2147483647) % below;
  await sql`create table texts (id text primary key, owner, body)`.execute(db);
  await db.transaction().execute(async (trx) => {
    for (let write = 0; write < 10_000; write++) {
      const n = random(1000);
      const owner = n % 2 ? 'leaving' : 'staying';
      const body = 'x'.repeat(20) + `${owner} `.repeat(random(60));
      await sql`
        insert into texts values (${owner + n}, ${owner[0]}, ${body})
        on conflict (id) do update set body = excluded.body
      `.execute(trx);
    }
  });
  await sql`delete from texts where owner = 'l'`.execute(db);
  const texts = async () => (await sql`select * from texts`.execute(db)).rows;
  const before = await texts();
  expect(await fileHolds('leaving')).toBe(true);

  await sql`pragma max_page_count = 1`.execute(db);
  const [scrubbed] = await Promise.all([scrub(), neighbour.add({ title: 'Meanwhile' })]);
  expect(scrubbed).toBe(true);
  expect(await texts()).toEqual(before);
  // Every page is written again, from whatever SQLite remembers of it.
  await sql`update texts set owner = 'S'`.execute(db);
  expect(await fileHolds('leaving')).toBe(false);
  expect((await sql`pragma integrity_check`.execute(db)).rows).toEqual([{ integrity_check: 'ok' }]);
  expect(await neighbour.all('item')).toMatchObject([{ title: 'Meanwhile' }]);
});
