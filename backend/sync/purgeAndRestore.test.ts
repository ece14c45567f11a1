import { beforeEach, expect, test } from 'vitest';
import {
  at,
  create,
  edit,
  openAccount,
  recover,
  remove,
  sharedApp,
} from '../../tests/support/wireAccount';
import { describeEachDatabase } from '../testing/eachDatabase';
import { purgeTombstones } from './purge';

const daysAgo = (days) => -days * 86_400;

describeEachDatabase('The purge', (_open, database) => {
  const server = sharedApp(database);
  let me;
  beforeEach(async () => void (me = await openAccount(server())));
  const purge = () => purgeTombstones(server().services);

  async function deletedAt(time, fields = {}) {
    const item = await me.add({ title: 'Secret', updatedAt: at(daysAgo(99)), ...fields });
    await me.send('A', remove(item, time));
    return item;
  }

  test('old tombstones become stubs, and a finished action keeps its completion', async () => {
    const completion = { kind: 'action', status: 'done', completedAt: at(daysAgo(50)) };
    const [plain, done] = [await deletedAt(daysAgo(31)), await deletedAt(daysAgo(31), completion)];
    await deletedAt(daysAgo(29));
    const { cursor, mark } = await me.pull();
    await Promise.all([purge(), purge()]);

    const stub = { version: 2, updatedAt: at(daysAgo(31)), deleted: true, purged: true };
    expect(await me.all('item')).toEqual([
      { id: plain.id, ...stub },
      { id: done.id, ...stub, ...completion },
      expect.objectContaining({ title: 'Secret' }),
    ]);
    expect((await me.pull({ cursor, mark })).changes).toEqual([]);
  });

  test('it works through more tombstones than one batch holds', async () => {
    const old = { title: 'Old', deleted: true, updatedAt: at(daysAgo(40)) };
    await me.push(
      'A',
      Array.from({ length: 120 }, () => create(old)),
    );
    await purge();
    expect((await me.all('item')).filter(({ purged }) => purged)).toHaveLength(120);
  });

  test('a reorder or a second delete leaves a stub empty, and a newer edit revives it', async () => {
    const item = await deletedAt(daysAgo(40));
    await purge();
    const { results } = await me.push('B', [
      edit(item, { sortOrder: 1 }, 1),
      remove(item, daysAgo(39)),
    ]);
    for (const { record } of results) expect(record).toMatchObject({ purged: true, version: 2 });

    const { record, losingFields } = await me.send('C', edit(item, { notes: 'Typed' }, 1));
    expect(record).toEqual({ ...item, notes: 'Typed', version: 3, updatedAt: at(1) });
    expect(losingFields).toEqual({ deleted: true });
  });

  test.each([
    ['an Undo', (seen) => edit(seen, { deleted: false }, 1)],
    ['a recovered copy', (seen) => recover({ ...seen, notes: 'Typed on B', updatedAt: at(1) })],
  ])('what %s brings back to a stub is not overwritten unseen', async (_, revive) => {
    const item = await me.add({ title: 'Old', updatedAt: at(daysAgo(99)) }, { changed: [] });
    const { record } = await me.send('A', edit(item, { title: 'Typed on A' }, daysAgo(50)));
    const { record: tombstone } = await me.send('A', remove(record, daysAgo(40)));
    await purge();
    const revived = await me.send('B', revive({ ...tombstone, deleted: false }));
    await me.send('C', edit(item, { title: 'Late', notes: 'Late' }, 2));
    const { title, notes } = revived.record;
    expect((await me.notices()).at(-1)?.losingFields).toEqual(notes ? { title, notes } : { title });
  });

  test('an older edit fills a stub for its notice, which holds the purge off until dismissed', async () => {
    const item = await deletedAt(daysAgo(40));
    await purge();
    await me.send('B', edit(item, { notes: 'Typed' }, daysAgo(45)));
    await purge();
    expect(await me.all('item')).toMatchObject([{ title: 'Secret', deleted: true, version: 3 }]);
    const [notice] = await me.notices();
    expect(notice.losingFields).toEqual({ notes: 'Typed' });

    await me.send('A', remove(notice, 1, { entity: 'conflict' }));
    await purge();
    expect(await me.all('item')).toMatchObject([{ purged: true }]);
  });
});

describeEachDatabase('A server restored from a backup', (_open, database) => {
  const server = sharedApp(database);
  let me, item;
  beforeEach(async () => {
    me = await openAccount(server());
    item = await me.add({ title: 'Yesterday' });
  });

  /** Takes a copy of the account's rows, and returns the function that puts it back. */
  async function backUp() {
    const { db } = server().services;
    const mine = ['userId', '=', me.user.id] as const;
    const tables = ['records', 'syncMarks', 'syncEntries'] as const;
    const copies = await Promise.all(
      tables.map((table) =>
        db
          .selectFrom(table)
          .selectAll()
          .where(...mine)
          .execute(),
      ),
    );
    return async () => {
      for (const [index, table] of tables.entries()) {
        await db
          .deleteFrom(table)
          .where(...mine)
          .execute();
        await db.insertInto(table).values(copies[index]).execute();
      }
    };
  }

  test('a mark from the lost history gets 409, even once the counter has caught up', async () => {
    const { mark: kept } = await me.pull();
    const restore = await backUp();
    const { mark } = await me.push('A', [edit(item, { title: 'Today' }, 1)]);
    const { cursor } = await me.pull();
    await restore();
    expect((await me.get({ cursor })).statusCode).toBe(409);
    await me.push('B', [create({ title: 'After' })], { mark: kept });

    for (const reply of [
      await me.get({ mark }),
      await me.post('A', [create({ title: 'No' })], { mark }),
    ]) {
      expect([reply.statusCode, reply.json().error.code]).toEqual([409, 'rewound']);
    }
    expect((await me.pull({ mark: kept })).changes).toHaveLength(3);
  });

  test('every differing field of a recovered record is a clash, whoever wrote it', async () => {
    await me.send('A', edit(item, { notes: 'After' }, 5));
    const copy = { ...item, title: 'Today', notes: 'Before', version: 7, updatedAt: at(3) };
    // The device's clock is far off, but a recovered time is the server's own.
    const { record } = await me.send('A', recover(copy), { sentAt: at(-1e6) });
    expect(record).toMatchObject({ title: 'Today', notes: 'After', version: 3 });
    expect(await me.notices()).toMatchObject([
      { losingFields: { title: 'Yesterday', notes: 'Before' } },
    ]);
  });

  test('a record that comes back unchanged is left alone', async () => {
    expect((await me.send('B', recover(item))).record).toEqual(item);
    expect(await me.notices()).toEqual([]);
  });

  test("a waiting entry can't silently replace what its device recovered for another", async () => {
    const copy = { ...create({}), title: 'Typed on B', updatedAt: at(1) };
    await me.push('A', [recover(copy), edit(copy, { title: 'Typed on A' }, 2)]);
    expect(await me.notices()).toMatchObject([{ losingFields: { title: 'Typed on B' } }]);
  });

  test('a version that the record never reached is not taken on trust', async () => {
    await me.send('B', edit(item, { title: 'After' }, 1));
    await me.send('A', edit({ ...item, version: 9 }, { title: 'Today' }, 2));
    expect(await me.notices()).toMatchObject([{ losingFields: { title: 'After' } }]);
  });

  test.each(['upsert', 'delete'])(
    'tombstones and stubs come back by %s, flagged or not',
    async (op) => {
      const completion = { kind: 'action', status: 'done', completedAt: at(1) };
      const gone = () => ({ id: create({}).id, version: 4, updatedAt: at(2), deleted: true });
      const copies = [
        { ...gone(), title: 'In the trash' },
        { ...gone(), purged: true },
        { ...gone(), ...completion },
        { ...gone(), ...completion, id: item.id },
      ];
      const { results } = await me.push(
        'B',
        copies.map((copy) => recover(copy, { op })),
      );
      expect(results.map(({ record }) => record)).toMatchObject([
        { title: 'In the trash', deleted: true },
        { purged: true, updatedAt: at(2) },
        { purged: true, ...completion },
        { title: 'Yesterday', deleted: true, ...completion },
      ]);
    },
  );

  test('a recovered conflict survives its entry being sent again with another result', async () => {
    const restore = await backUp();
    await me.send('A', edit(item, { title: 'First' }, 1));
    const entry = edit(item, { title: 'Winner' }, 5);
    await me.send('B', entry);
    const [notice] = await me.notices();
    const steps = [
      () => me.send('A', recover(notice, { entity: 'conflict' })),
      () => me.send('B', entry),
    ];

    for (const order of [steps, steps.toReversed()]) {
      await restore();
      await me.send('C', edit(item, { title: 'Second' }, 2));
      for (const step of order) await step();
      const titles = (await me.notices()).map(({ losingFields }) => losingFields.title);
      expect(titles.sort()).toEqual(['First', 'Second']);
    }
  });
});
