import { randomUUID } from 'node:crypto';
import { LIMITS } from '@gtd/core/limits';
import { beforeEach, expect, test } from 'vitest';
import { at, create, edit, openAccount, remove, sharedApp } from '../../tests/support/wireAccount';
import { describeEachDatabase } from '../testing/eachDatabase';

const statuses = ({ results }) => results.map(({ status }) => status);
const items = (count, fields = {}) =>
  Array.from({ length: count }, (_, n) => create({ title: `Item ${n}`, ...fields }));

describeEachDatabase('Push and pull', (_open, database) => {
  const server = sharedApp(database);
  let me;
  beforeEach(async () => void (me = await openAccount(server())));

  async function pullAll(query = {}) {
    const pages = [await me.pull(query)];
    while (pages.at(-1).more) {
      const { cursor, mark } = pages.at(-1);
      pages.push(await me.pull({ ...query, cursor, mark }));
    }
    return pages;
  }

  test('a bare payload gets its defaults, and what the server owns is ignored', async () => {
    const forged = { id: randomUUID(), userId: randomUUID(), version: 9, purged: true, extra: 1 };
    const entry = create({ title: ' Call ', ...forged });
    const { record } = await me.send('A', entry);
    expect(record).toMatchObject({ id: entry.id, userId: me.user.id, version: 1, title: 'Call' });
    expect(record).toMatchObject({ notes: '', dueDate: null, createdAt: at(0), deleted: false });
    expect(Object.keys(record)).not.toEqual(expect.arrayContaining(['purged']));
    expect(await me.all('item')).toEqual([record]);
  });

  test("a work session's minutes are derived", async () => {
    const as = { entity: 'workSession' };
    const session = await me.add({ startedAt: at(0), minutes: 99 }, as);
    const { record } = await me.send('A', edit(session, { endedAt: at(150) }, 1, as));
    expect([session.minutes, record.minutes]).toEqual([0, 2]);
  });

  test('the user record keeps its address and region, and cannot be deleted or doubled', async () => {
    const as = { entity: 'user' };
    const patch = { email: 'x@example.org', region: 'eu', deletionRequestedAt: at(1) };
    const { record } = await me.send('A', edit(me.user, { ...patch, greenThreshold: 5 }, 1, as));
    expect(record).toEqual({ ...me.user, greenThreshold: 5, version: 2 });
    for (const entry of [
      remove(me.user, 2, as),
      edit(me.user, { deleted: true }, 2, as),
      create(me.user, as),
    ]) {
      expect((await me.send('A', entry)).status).toBe('rejected');
    }
  });

  test('notes come back exactly as sent', async () => {
    const notes = ' \0 \ud83d lone \udc00 \\u0000 "quoted" \r\n\u2028 __proto__ 😀 ';
    await me.send('\0\ud800', create({ title: 'a\0b', notes }));
    expect(await me.all('item')).toMatchObject([{ title: 'a\0b', notes }]);
  });

  test.each([[{}], [null], [undefined], [{ title: '', updatedAt: 'never' }]])(
    'a delete needs no payload (%j)',
    async (payload) => {
      const item = await me.add({ title: 'Call' });
      const { record } = await me.send('A', remove(item, 1, { payload, changed: [] }));
      expect(record).toMatchObject({ title: 'Call', deleted: true, version: 2 });
      const unknown = await me.send('A', create({}, { op: 'delete', payload }));
      expect(unknown).toMatchObject({ status: 'applied', record: { deleted: true } });
    },
  );

  test('an edit may leave out the fields that it does not set', async () => {
    const item = await me.add({ title: 'Call', notes: 'Typed' });
    const entry = edit(item, { priority: 2 }, 1, { payload: { priority: 2 } });
    expect((await me.send('A', entry)).record).toMatchObject({
      title: 'Call',
      notes: 'Typed',
      priority: 2,
    });
  });

  test('a bad entry fails alone, and holds only later entries for its record', async () => {
    const bad = create({ title: '  ' });
    const reply = await me.push('A', [
      bad,
      create({ title: 'Fine' }),
      create({ title: 'Mended' }, { id: bad.id }),
      create({ title: 'X' }, { entity: 'nonsense' }),
      create({ title: 'X' }, { id: 'nonsense' }),
      create({ title: 'X', notes: 'n'.repeat(LIMITS.longText + 1) }),
      create({ title: 'X', startDate: '2027-02-02', dueDate: '2027-02-01' }),
      null,
    ]);
    expect(statuses(reply)).toEqual(['rejected', 'applied', 'held', ...Array(5).fill('rejected')]);
    const fields = reply.results.flatMap(({ error }) => error?.field ?? []);
    expect(fields).toEqual(['title', 'entity', 'id', 'notes', 'dueDate']);
    // Rejections are not remembered.
    expect((await me.send('A', { ...bad, payload: { title: 'Mended' } })).status).toBe('applied');
  });

  test('an entry that is sent again changes nothing, and gets the same status', async () => {
    const item = await me.add({ title: 'Call' });
    const [first, second] = [edit(item, { title: 'A' }, 2), edit(item, { title: 'B' }, 1)];
    expect(statuses(await me.push('A', [first, first]))).toEqual(['applied', 'applied']);
    await me.send('B', second);
    await me.send('A', edit(item, { title: 'Later' }, 3));
    const before = await me.pull();

    const again = await Promise.all([me.send('A', first), me.send('B', second)]);
    expect(again).toMatchObject([
      { status: 'applied', record: { title: 'Later' } },
      { status: 'conflict', record: { title: 'Later' }, losingFields: { title: 'B' } },
    ]);
    expect(await me.pull()).toEqual(before);
  });

  test('pages hold each record once, in its latest state, tombstones included', async () => {
    const { results } = await me.push('A', items(5));
    await me.push('A', [
      edit(results[0].record, { title: 'New' }, 1),
      remove(results[1].record, 1),
    ]);
    const pages = await pullAll({ cursor: '', mark: '', limit: '2' });
    expect(pages.map(({ changes }) => changes.length)).toEqual([2, 2, 2]);
    expect(pages[2].changes).toMatchObject([
      { record: { title: 'New' } },
      { record: { deleted: true } },
    ]);
    const { cursor, mark } = pages[2];
    expect(await me.pull({ cursor, mark, limit: '' })).toEqual({
      changes: [],
      cursor,
      mark,
      more: false,
    });
  });

  test('no change is skipped while pushes and pulls race', async () => {
    const pushing = Promise.all(items(40).map((entry, n) => me.send(`D${n % 4}`, entry)));
    const seen = new Set();
    let cursor = '';
    const pullOnce = async () => {
      const page = await me.pull({ cursor });
      for (const { record } of page.changes) seen.add(record.id);
      cursor = page.cursor;
    };
    for (let round = 0; round < 20; round++) await pullOnce();
    await pushing;
    await pullOnce();
    expect(seen.size).toBe(41);
  });

  test('pushes that commit together are kept apart, and a refused one harms no other', async () => {
    const accounts = [me, await openAccount(server()), await openAccount(server())];
    const entry = create({});
    const replies = await Promise.all(
      accounts.map((account, n) =>
        account.post('A', [{ ...entry, payload: { title: `Of ${n}` } }], {
          mark: n === 1 ? '1.lost' : '',
        }),
      ),
    );
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 409, 200]);
    expect(await Promise.all(accounts.map((account) => account.all('item')))).toMatchObject([
      [{ title: 'Of 0', version: 1 }],
      [],
      [{ title: 'Of 2', version: 1 }],
    ]);
  });

  test('a page has at most 5,000 records', async () => {
    for (let n = 0; n < 10; n++) await me.push('A', items(LIMITS.entriesPerPush));
    const pages = await pullAll({ limit: '99999' });
    expect(pages.map(({ changes }) => changes.length)).toEqual([5000, 1]);
  });

  test('pages and replies stay small when records are large', async () => {
    const notes = '\u0001'.repeat(LIMITS.longText);
    const made = [...items(12, { notes }), ...items(12, { notes })];
    for (const batch of [made.slice(0, 12), made.slice(12)]) {
      expect((await me.push('A', batch)).results.every(({ record }) => record)).toBe(true);
    }
    const deletes = made.map(({ id }) => create({}, { id, op: 'delete', version: 1 }));
    const reply = await me.push('A', deletes);
    expect(statuses(reply)).toEqual(made.map(() => 'applied'));
    expect(JSON.stringify(reply).length).toBeLessThan(13 * 1024 * 1024);
    expect(reply.results.at(-1).record).toBeUndefined();
    expect((await me.send('A', deletes.at(-1))).record).toMatchObject({ notes, deleted: true });

    const pages = await pullAll();
    for (const page of pages)
      expect(JSON.stringify(page).length).toBeLessThan(LIMITS.pageBytes * 1.01);
    expect(
      pages.flatMap(({ changes }) => changes).filter(({ record }) => record.deleted),
    ).toHaveLength(24);
  });

  test('a push past a limit gets 413, and nothing is applied', async () => {
    const tooLarge = items(90, { notes: 'n'.repeat(LIMITS.longText) });
    for (const entries of [items(LIMITS.entriesPerPush + 1), tooLarge]) {
      const reply = await me.post('A', entries);
      expect([reply.statusCode, reply.json().error.code]).toEqual([413, 'too_large']);
    }
    expect(await me.all('item')).toEqual([]);
  });

  test("one account can neither read nor change another's records", async () => {
    const entry = create({ title: 'Mine' });
    const { record } = await me.send('A', entry);
    const before = await me.pull();
    const other = await openAccount(server());

    const replayed = await other.send('A', {
      ...entry,
      payload: { title: 'Theirs', userId: me.user.id },
    });
    expect(replayed.record).toMatchObject({ title: 'Theirs', userId: other.user.id, version: 1 });
    await other.send('A', remove(record, 5, { payload: {} }));
    const asUser = await other.send(
      'A',
      edit(me.user, { greenThreshold: 9 }, 1, { entity: 'user' }),
    );
    expect(asUser.status).toBe('rejected');
    expect((await other.get({ mark: before.mark })).statusCode).toBe(409);
    expect(JSON.stringify(await other.pull())).not.toMatch(new RegExp(`Mine|${me.user.id}`));
    expect(await me.pull()).toEqual(before);
  });
});
