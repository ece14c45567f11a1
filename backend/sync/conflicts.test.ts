import { beforeEach, expect, test } from 'vitest';
import { at, create, edit, openAccount, remove, sharedApp } from '../../tests/support/wireAccount';
import { describeEachDatabase } from '../testing/eachDatabase';

describeEachDatabase('The conflict rules', (_open, database) => {
  const server = sharedApp(database);
  let me, item;
  beforeEach(async () => {
    me = await openAccount(server());
    item = await me.add({ title: 'Call plumber', kind: 'action' });
  });
  const lost = async () => (await me.notices()).map(({ losingFields }) => losingFields);

  test('Rule 1: a write is stale against another device, and never against its own', async () => {
    const { results } = await me.push('A', [
      edit(item, { title: 'One' }, 1),
      edit(item, { title: 'Two' }, 2),
    ]);
    expect(results).toMatchObject([
      { status: 'applied', record: { version: 2 } },
      { status: 'applied', record: { version: 3, title: 'Two' } },
    ]);
    const stale = await me.send('B', edit(item, { priority: 1 }, 3));
    expect([stale.status, stale.losingFields]).toEqual(['conflict', {}]);
    expect((await me.send('B', edit(item, { priority: 2 }, 4))).status).toBe('conflict');
    expect(await lost()).toEqual([]);
  });

  test('Rule 1: a create-if-absent on a live record is applied and changes nothing', async () => {
    const late = create({ title: 'Other', updatedAt: at(9) }, { id: item.id, changed: [] });
    expect(await me.send('B', late)).toEqual({
      entryId: late.entryId,
      status: 'applied',
      record: item,
    });
  });

  test('fields outside `changed` of a new record count as written by no one', async () => {
    const made = await me.add(
      { title: 'Copy', notes: 'Copied', updatedAt: at(9) },
      { changed: [] },
    );
    const result = await me.send('B', edit({ ...made, version: 0 }, { notes: 'Typed' }, 1));
    expect(result).toMatchObject({ record: { title: 'Copy', notes: 'Typed' } });
    expect(await lost()).toEqual([]);
  });

  test.each([
    ['the later arrival', 1, 2, 'B', 'A'],
    ['the earlier arrival', 2, 1, 'A', 'B'],
    ['the greater device id in a tie', 1, 1, 'B', 'A'],
  ])('Rules 2 and 6: %s wins, and the loser is kept', async (_, timeA, timeB, winner, loser) => {
    await me.send('A', edit(item, { title: 'A' }, timeA));
    const entry = edit(item, { title: 'B' }, timeB);
    const { status, record, losingFields } = await me.send('B', entry);
    expect([status, record.title, losingFields]).toEqual(['conflict', winner, { title: loser }]);
    expect(record.version).toBe(winner === 'B' ? 3 : 2);
    expect(await me.notices()).toMatchObject([
      { id: entry.entryId, entity: 'item', recordId: item.id, losingFields, losingDeviceId: loser },
    ]);
  });

  test('Rule 2: without `changed`, an entry contests every field', async () => {
    await me.send('A', edit(item, { notes: 'Typed' }, 1));
    const result = await me.send('B', edit(item, { title: 'B' }, 2, { changed: undefined }));
    expect(result.record).toMatchObject({ title: 'B', notes: '' });
    expect(await lost()).toEqual([{ notes: 'Typed' }]);
  });

  test('Rule 3: a field that one side changed is kept, even from the older write', async () => {
    await me.send('A', edit(item, { notes: 'Typed' }, 5));
    const { record } = await me.send('B', edit(item, { priority: 3 }, 1));
    expect(record).toMatchObject({ notes: 'Typed', priority: 3, version: 3, updatedAt: at(5) });
  });

  test('Rule 4: dates win and lose together, so the record stays valid', async () => {
    await me.send('A', edit(item, { startDate: '2027-03-01' }, 1));
    const { record } = await me.send('B', edit(item, { dueDate: '2027-02-01' }, 2));
    expect(record).toMatchObject({ startDate: null, dueDate: '2027-02-01' });
    expect(await lost()).toEqual([{ startDate: '2027-03-01', dueDate: null }]);
  });

  test.each([
    [1, 2],
    [2, 1],
  ])('Rule 4: of two finishes (%i, %i) the earlier stands, quietly', async (first, second) => {
    await me.send('A', edit(item, { status: 'done', completedAt: at(first) }, first));
    const result = await me.send(
      'B',
      edit(item, { status: 'done', completedAt: at(second) }, second),
    );
    expect(result.record).toMatchObject({ status: 'done', completedAt: at(1) });
    expect(await lost()).toEqual([]);
  });

  test("Rule 4: undoing its own tick does not silently take back another device's", async () => {
    await me.send('A', edit(item, { status: 'done', completedAt: at(1) }, 1));
    await me.send('B', edit(item, { status: 'done', completedAt: at(3) }, 3));
    const undone = await me.send('A', edit(item, { status: 'open', completedAt: null }, 2));
    expect(undone.record.status).toBe('done');
  });

  test('Rule 4: greenHistory is the union of both sides', async () => {
    const change = (time) => ({
      since: at(time),
      rule: 'actions',
      threshold: time,
      timezone: 'UTC',
    });
    const set = (device, times) =>
      me.send(
        device,
        edit(me.user, { greenHistory: times.map(change) }, times.at(-1), { entity: 'user' }),
      );
    await set('B', [2]);
    await set('A', [1]);
    expect((await set('A', [1, 3])).record.greenHistory).toEqual([1, 2, 3].map(change));
    expect(await lost()).toEqual([]);
  });

  test.each([
    ['edit', 'arrives first', true, true],
    ['edit', 'arrives second', true, false],
    ['delete', 'arrives first', false, false],
    ['delete', 'arrives second', false, true],
  ])('Rule 5: the newer %s wins when it %s', async (_, __, editWins, editFirst) => {
    const sends = [
      () => me.send('A', edit(item, { notes: 'Typed' }, editWins ? 2 : 1)),
      () => me.send('B', remove(item, editWins ? 1 : 2)),
    ];
    if (!editFirst) sends.reverse();
    await sends[0]();
    const { status, record, losingFields } = await sends[1]();
    expect([status, record.deleted]).toEqual(['conflict', !editWins]);
    expect(losingFields).toEqual(editWins ? { deleted: true } : { notes: 'Typed' });
    expect(await lost()).toEqual([losingFields]);
  });

  test('Rule 5: an upsert that is not stale revives, which is Undo', async () => {
    const { results } = await me.push('A', [remove(item, 2), edit(item, { deleted: false }, 1)]);
    expect(results[1]).toMatchObject({ status: 'applied', record: { deleted: false, version: 3 } });
  });

  test.each([
    ['before', true],
    ['after', false],
  ])(
    'Rule 5: a series outlives an older undo that arrives %s the other tick',
    async (_, undoFirst) => {
      const next = await me.add({ title: 'Next' }, { changed: [] });
      const sends = [
        () => me.send('A', remove(next, 1)),
        () =>
          me.send('B', create({ title: 'Next', updatedAt: at(2) }, { id: next.id, changed: [] })),
      ];
      if (!undoFirst) sends.reverse();
      await sends[0]();
      expect((await sends[1]()).record.deleted).toBe(false);
      expect(await lost()).toEqual([]);
      const [, current] = await me.all('item');
      expect((await me.send('A', remove(current, 3))).record.deleted).toBe(true);
    },
  );

  test('Rule 5: a reorder neither stops a deletion nor revives', async () => {
    await me.send('B', edit(item, { sortOrder: 5 }, 9));
    expect((await me.send('A', remove(item, 1))).record.deleted).toBe(true);
    expect((await me.send('B', edit(item, { sortOrder: 6 }, 10))).record.deleted).toBe(true);
    expect(await lost()).toEqual([]);
  });

  test('Rule 6: order, colour, the review stamp and empty texts make no notice', async () => {
    const context = await me.add({ name: 'Phone' }, { entity: 'context' });
    const clashes = [
      [item, 'item', { sortOrder: 1, notes: '' }, { sortOrder: 2, notes: 'Typed' }],
      [context, 'context', { color: '#111111' }, { color: '#222222' }],
      [me.user, 'user', { lastReviewAt: at(1) }, { lastReviewAt: at(2) }],
    ];
    for (const [record, entity, older, newer] of clashes) {
      await me.send('A', edit(record, older, 1, { entity }));
      expect((await me.send('B', edit(record, newer, 2, { entity }))).losingFields).toEqual(older);
    }
    expect(await lost()).toEqual([]);
  });

  test('Rule 6: a client can dismiss a conflict and undo that, and nothing else', async () => {
    await me.send('A', edit(item, { title: 'A' }, 1));
    await me.send('B', edit(item, { title: 'B' }, 2));
    const [notice] = await me.notices();
    const as = { entity: 'conflict' };

    const forged = [create(notice, as), edit(notice, { losingFields: { title: 'X' } }, 3, as)];
    const { results } = await me.push('A', forged);
    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
    expect((await me.send('A', remove(notice, 3, as))).status).toBe('applied');
    expect((await me.send('B', remove(notice, 4, as))).status).toBe('applied');
    expect(await lost()).toEqual([]);
    await me.send('A', edit(notice, { deleted: false }, 5, as));
    expect(await lost()).toEqual([{ title: 'A' }]);
  });

  test('Rule 7: only the last of a run of losing drafts is kept', async () => {
    await me.send('A', edit(item, { notes: 'Winner', title: 'A' }, 9));
    await me.send('B', edit(item, { notes: 'D', title: 'B' }, 1));
    await me.push('B', [edit(item, { notes: 'Dr' }, 2), edit(item, { notes: 'Draft' }, 3)]);
    expect(await lost()).toEqual([{ title: 'B' }, { notes: 'Draft' }]);
  });

  test('Rule 7: a stored draft that was beaten is withdrawn when its device types on', async () => {
    await me.send('A', edit(item, { notes: 'Dr' }, 1));
    await me.send('B', edit(item, { notes: 'Other' }, 2));
    await me.send('A', edit(item, { notes: 'Draft' }, 3));
    expect(await lost()).toEqual([{ notes: 'Other' }]);
  });

  test.each([
    ['has seen the winner', 2],
    ['sends version 0', 0],
  ])('Rule 7: the loss stays if the device %s', async (_, version) => {
    await me.send('A', edit(item, { notes: 'Winner' }, 2));
    await me.send('B', edit(item, { notes: 'Lost' }, 1));
    await me.send('B', edit({ ...item, version }, { notes: 'New' }, 3));
    expect(await lost()).toContainEqual({ notes: 'Lost' });
  });

  test('Rules 8 and 9: a write that is not stale applies, and time never runs backwards', async () => {
    const { record } = await me.send('A', edit(item, { title: 'A' }, 9));
    const result = await me.send('B', edit(record, { title: 'B' }, -9000));
    expect(result).toMatchObject({ status: 'applied', record: { title: 'B', updatedAt: at(9) } });
  });

  test('Rule 9: a clock that is a year ahead is shifted back', async () => {
    const year = 365 * 86_400;
    const sentAt = new Date(server().clock.now() + year * 1000).toISOString();
    await me.send('A', edit(item, { title: 'A' }, year + 10), { sentAt });
    expect((await me.send('B', edit(item, { title: 'B' }, 100))).record.title).toBe('B');
  });

  test("Rule 9: no time is stored later than the server's", async () => {
    const { record } = await me.send('A', edit(item, { title: 'A' }, 1e6));
    expect(Date.parse(record.updatedAt)).toBeLessThanOrEqual(server().clock.now());
  });

  test('the later of two contexts with one name is renamed, within 40 characters', async () => {
    const long = '📞'.repeat(40);
    const names = ['Phone', ' PHONE ', 'phone', long, long];
    const { results } = await me.push(
      'A',
      names.map((name) => create({ name }, { entity: 'context' })),
    );
    expect(results.map(({ record }) => record.name)).toEqual([
      'Phone',
      'PHONE (2)',
      'phone (3)',
      long,
      `${'📞'.repeat(36)} (2)`,
    ]);

    const [first, as] = [results[0].record, { entity: 'context' }];
    await me.send('A', remove(first, 1, as));
    expect((await me.add({ name: 'Phone' }, as)).name).toBe('Phone');
    const revived = await me.send('A', edit(first, { deleted: false }, 2, as));
    expect(revived.record.name).toBe('Phone (4)');
  });
});
