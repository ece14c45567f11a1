import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { onPostgres, TEST_DATABASE_URL } from '../../tests/support/postgres';
import { purge } from '../jobs/purge';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import { pushOf, upsert } from '../testing/entries';
import { TEST_PASSWORD as password, type TestApp } from '../testing/testApp';

const remove = (server: TestApp, token: string) =>
  server.post('/account/deletion', { confirm: 'DELETE' }, token);

/** Leaves an account's `mark` in every place that can hold its data. */
async function fillAccount(server: TestApp, { user, accessToken }, mark: string, count: number) {
  const items = Array.from({ length: count }, (_, n) =>
    upsert('item', {
      title: `${mark} ${n}`,
      notes: `${mark} `.repeat((n * 37) % 600),
      reminderAt: '2999-01-01T00:00:00.000Z',
    }),
  );
  await server.post('/sync/push', pushOf(...items), accessToken);
  const clash = upsert('item', { title: `${mark} again` }, { id: items[0].id, version: 0 });
  await server.post('/sync/push', { ...pushOf(clash), deviceId: `${mark} device` }, accessToken);
  await server.post(
    '/devices',
    { id: `${mark} device`, platform: 'ios', pushToken: mark },
    accessToken,
  );
  await server.post('/auth/magic-link', { email: user.email });
}

async function filesHolding(server: TestApp, word: string) {
  const entries = await readdir(server.services.settings.DATA_DIR, {
    recursive: true,
    withFileTypes: true,
  });
  const holding = [];
  for (const { name, parentPath } of entries.filter((entry) => entry.isFile())) {
    if ((await readFile(join(parentPath, name))).includes(word)) holding.push(name);
  }
  return holding;
}

describeEachDatabase('Deleting an account', (open) => {
  test('Acceptance check 12: every route answers 410, before and after the purge', async () => {
    const server = await open();
    const { user, accessToken, refreshToken } = await server.signUp();
    const email = user.email;
    const other = (await server.post('/auth/signin', { email, password })).json();
    expect(
      (await server.post('/account/deletion', { confirm: 'yes' }, accessToken)).statusCode,
    ).toBe(400);
    expect((await remove(server, accessToken)).statusCode).toBe(202);

    async function expectGone() {
      const replies = await Promise.all([
        server.get('/sync/pull', other.accessToken),
        server.get('/export', accessToken),
        server.post('/sync/push', pushOf(), accessToken),
        server.post('/devices', { id: 'a', platform: 'ios' }, accessToken),
        remove(server, accessToken),
        server.post('/auth/refresh', { refreshToken: other.refreshToken }),
        server.post('/auth/signout', { refreshToken }),
        server.post('/auth/signin', { email, password }),
        server.post('/auth/account-check', { userId: user.id }),
      ]);
      for (const reply of replies) {
        expect([reply.statusCode, reply.json().error.code]).toEqual([410, 'account_deleted']);
      }
    }
    await expectGone();
    const tooSoon = await server.post('/auth/signup', { email, password });
    expect(tooSoon.statusCode).toBe(410);
    expect(tooSoon.json().error.message).toContain('free again within an hour');
    server.clock.advance(3_600_000);
    await purge(server.services);
    await expectGone();

    const afresh = await server.signUp(email);
    expect(afresh.user.id).not.toBe(user.id);
    const check = await server.post('/auth/account-check', { userId: afresh.user.id });
    expect(check.statusCode).toBe(204);
    expect((await server.post('/auth/signin', { email, password })).json().user.id).toBe(
      afresh.user.id,
    );
    expect((await server.post('/auth/refresh', { refreshToken })).statusCode).toBe(410);
  });

  test('the purge leaves one row in the whole database: the id and a keyed hash', async () => {
    const server = await open();
    const { db } = server.services;
    const tokens = await server.signUp();
    await fillAccount(server, tokens, 'private', 3);
    await remove(server, tokens.accessToken);
    server.clock.advance(60_000);
    await Promise.all([purge(server.services), purge(server.services)]);

    const tables = (await db.introspection.getTables()).map(({ name }) => name);
    const rows = [];
    for (const table of tables.filter(
      (name) => !['secrets', 'migrations', 'serverState'].includes(name),
    )) {
      rows.push(...(await db.selectFrom(table).selectAll().execute()));
    }
    expect(rows).toMatchObject([{ id: tokens.user.id, email: null, passwordHash: null }]);
    expect(server.logLines.join()).not.toContain('failed');
  });
});

test('after the purge no file in the data folder holds a byte of the account', async () => {
  const server = await openTestApp({ database: 'file' });
  const leaving = await server.signUp('leaving@example.org');
  const staying = await server.signUp('staying@example.org');
  for (let round = 0; round < 3; round++) {
    await fillAccount(server, leaving, 'leaving', 100);
    await fillAccount(server, staying, 'staying', 100);
  }

  expect(await filesHolding(server, 'leaving')).not.toEqual([]);

  await remove(server, leaving.accessToken);
  await purge(server.services);
  expect(await filesHolding(server, 'leaving')).toEqual([]);
  expect(await filesHolding(server, 'staying')).toContain('organizer.sqlite');
  expect((await server.get('/export', staying.accessToken)).json().items).toHaveLength(300);
});

test('nor does one hold the text of a record that has left the trash', async () => {
  const server = await openTestApp({ database: 'file' });
  const entry = upsert('item', { title: 'forgotten', deleted: true });
  await server.post('/sync/push', pushOf(entry), (await server.signUp()).accessToken);
  expect(await filesHolding(server, 'forgotten')).not.toEqual([]);
  server.clock.advance(31 * 86_400_000);
  await purge(server.services);
  expect(await filesHolding(server, 'forgotten')).toEqual([]);
});

test.skipIf(!TEST_DATABASE_URL)(
  onPostgres("after the purge no table's file or statistic holds a byte of the account"),
  async () => {
    const server = await openTestApp({ database: 'postgres' });
    const { db } = server.services;
    const leaving = await server.signUp('leaving@example.org');
    await fillAccount(server, leaving, 'leaving', 100);
    await fillAccount(server, await server.signUp('staying@example.org'), 'staying', 100);
    await sql`analyze records, accounts, devices`.execute(db);

    async function tablesHolding(word: string) {
      await sql`checkpoint`.execute(db);
      const { rows } = await sql`
        select relname from pg_class where relkind in ('r', 'i', 't') and relfilenode > 0
          and position(${word}::bytea in pg_read_binary_file(pg_relation_filepath(oid))) > 0
      `.execute(db);
      return rows.map(({ relname }) => relname);
    }
    expect(await tablesHolding('leaving')).toContain('records');

    await remove(server, leaving.accessToken);
    await purge(server.services);
    expect(await tablesHolding('leaving')).toEqual([]);
    expect(await tablesHolding('staying')).toContain('records');
    const { rows } = await sql`select histogram_bounds::text from pg_stats`.execute(db);
    expect(JSON.stringify(rows)).not.toMatch(/leaving|staying/);
  },
);
