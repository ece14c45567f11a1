import { gunzipSync } from 'node:zlib';
import { buildExport } from '@gtd/core/export/buildExport';
import { expect, test } from 'vitest';
import { describeEachDatabase } from '../testing/eachDatabase';
import { pushOf, upsert } from '../testing/entries';

describeEachDatabase('Export', (open) => {
  test("holds the account's own records exactly, and its automatic green days", async () => {
    const server = await open();
    const [mine, theirs] = [await server.signUp(), await server.signUp()];
    const notes = 'nul \0, half an emoji \ud83d, \r\n=1+1';
    const finished = {
      kind: 'action',
      status: 'done',
      completedAt: '2020-03-04T10:00:00.000Z',
      notes,
    };
    const actions = ['One', 'Two', 'Three'].map((title) => upsert('item', { title, ...finished }));
    await server.post(
      '/sync/push',
      pushOf(...actions, upsert('project', { name: 'Move house' })),
      mine.accessToken,
    );
    await server.post(
      '/sync/push',
      pushOf(upsert('item', { title: 'Theirs' })),
      theirs.accessToken,
    );

    const reply = await server.get('/export', mine.accessToken);
    expect(reply.headers['cache-control']).toBe('no-store');
    expect(reply.json()).toMatchObject({
      formatVersion: 1,
      user: mine.user,
      items: [{ notes }, { notes }, { notes }],
      projects: [{ name: 'Move house' }],
      dayRecords: [{ date: '2020-03-04', green: true, source: 'auto' }],
      devices: [],
      contexts: [],
      appointments: [],
      workSessions: [],
    });
  });

  test('one that is sent in many pieces is what a device would write, compressed or not', async () => {
    const server = await open();
    const { user, accessToken } = await server.signUp();
    const item = (n: number) =>
      upsert('item', {
        title: `Item ${n}`,
        notes: n % 50 ? '' : 'ü'.repeat(90_000),
        createdAt: new Date(2020, 0, n % 37).toISOString(),
        deleted: n % 7 === 0,
        ...(n % 2 && {
          kind: 'action',
          status: 'done',
          completedAt: `2020-03-1${n % 9}T10:00:00Z`,
        }),
      });
    const records = [];
    for (const start of [0, 400]) {
      const entries = Array.from({ length: 400 }, (_, n) => item(start + n));
      const { results } = (await server.post('/sync/push', pushOf(...entries), accessToken)).json();
      records.push(...results.map(({ record }) => record));
    }

    server.clock.freeze();
    const plain = await server.get('/export', accessToken);
    expect(plain.json()).toEqual(
      buildExport({
        records: { get: () => undefined, all: (entity) => (entity === 'item' ? records : []) },
        user,
        devices: [],
        now: new Date(server.clock.now()).toISOString(),
      }),
    );
    const compressed = await server.app.inject({
      url: '/export',
      remoteAddress: '192.0.2.1',
      headers: { authorization: `Bearer ${accessToken}`, 'accept-encoding': 'gzip' },
    });
    expect(gunzipSync(compressed.rawPayload).equals(plain.rawPayload)).toBe(true);
  });
});
