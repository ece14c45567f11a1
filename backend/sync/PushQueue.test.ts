import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { onPostgres, TEST_DATABASE_URL } from '../../tests/support/postgres';
import { create, openAccount } from '../../tests/support/wireAccount';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import { eraseUserRecords } from './accountRecords';
import { lockUsers } from './marks';
import { PushQueue } from './PushQueue';
import { readPush } from './readPush';

const pushBy = (account, title) =>
  readPush({ deviceId: 'A', entries: [create({ title })] }, account.user.id, Date.now());

describeEachDatabase('The push queue', (open) => {
  test('a failure in the database, or an erased account, fails that push alone', async () => {
    const server = await open();
    const { db, dialect } = server.services;
    const accounts = [
      await openAccount(server),
      await openAccount(server),
      await openAccount(server),
    ];
    await eraseUserRecords(db, dialect, accounts[2].user.id);
    await sql`alter table records add column guard integer check (body not like '%Refused%')`.execute(
      db,
    );

    const queue = new PushQueue(server.services);
    const pushes = ['Refused', 'Kept', 'Erased'].map((title, n) => pushBy(accounts[n], title));
    expect(await Promise.allSettled(pushes.map((push) => queue.commit(push)))).toMatchObject([
      { status: 'rejected' },
      { status: 'fulfilled' },
      { status: 'rejected', reason: { status: 410 } },
    ]);
    expect(await accounts[0].all('item')).toEqual([]);
    expect(await accounts[1].all('item')).toMatchObject([{ title: 'Kept', version: 1 }]);
  });

  test('two nodes that write for the same users, in any order, never share a count', async () => {
    const server = await open();
    const accounts = await Promise.all([1, 2, 3, 4].map(() => openAccount(server)));
    const nodes = [accounts, accounts.toReversed()].map((order) => ({
      order,
      queue: new PushQueue(server.services),
    }));
    const rounds = Array.from({ length: 10 }, () =>
      nodes.map(({ order, queue }) =>
        order.map((account) => queue.commit(pushBy(account, 'Item'))),
      ),
    );
    await Promise.all(rounds.flat(2));
    for (const account of accounts) {
      const { changes, cursor } = await account.pull();
      expect([changes.length, cursor]).toEqual([21, '21']);
    }
  });
});

test.skipIf(!TEST_DATABASE_URL)(
  onPostgres('A group that waits for a lock stops no other, even if it took the last place'),
  async () => {
    const server = await openTestApp({ database: 'postgres' });
    const { db } = server.services;
    const [free, ...locked] = await Promise.all([1, 2, 3, 4].map(() => openAccount(server)));
    const queue = new PushQueue(server.services);
    const waitingForLocks = sql`
      select pid from pg_stat_activity where datname = current_database() and wait_event = 'advisory'
    `;
    const releases = [];
    for (const account of locked) {
      const holder = await db.startTransaction().execute();
      await lockUsers(holder, 'postgres', [account.user.id]);
      const commit = queue.commit(pushBy(account, 'Held up'));
      releases.push(() => Promise.all([holder.commit().execute(), commit]));
      await expect
        .poll(async () => (await waitingForLocks.execute(db)).rows, { timeout: 20_000 })
        .toHaveLength(releases.length);
    }
    await releases[0]();
    await releases[1]();
    expect(await queue.commit(pushBy(free, 'Not held up'))).toMatchObject({ count: 1 });
    await releases[2]();
  },
);
