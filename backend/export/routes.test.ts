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
});
