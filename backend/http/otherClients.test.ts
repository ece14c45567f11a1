import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { expect, test } from 'vitest';
import { greetStream } from '../../tests/support/streamClient';
import { openTestApp } from '../testing/eachDatabase';
import { pushOf, upsert } from '../testing/entries';
import { TEST_PASSWORD as password } from '../testing/testApp';

test.each([
  [
    { notes: null, priority: null, sortOrder: null },
    { notes: '', priority: 0, sortOrder: 0 },
  ],
  [{ repeatRule: 'RRULE:FREQ=DAILY;' }, { repeatRule: 'FREQ=DAILY' }],
  [{ repeatRule: 'interval=2;freq=monthly' }, { repeatRule: 'FREQ=MONTHLY;INTERVAL=2' }],
])('%j is stored as %j', async (sent, stored) => {
  const server = await openTestApp();
  const push = pushOf(upsert('item', { title: 'Water the plants', ...sent }));
  const reply = await server.post('/sync/push', push, (await server.signUp()).accessToken);
  expect(reply.json().results).toMatchObject([{ status: 'applied', record: stored }]);
});

test("a client that knows only release 1.0.0's protocol pushes, clashes, pulls and listens", async () => {
  const server = await openTestApp();
  const { accessToken } = await server.signUp();
  const id = randomUUID();
  async function push(deviceId, version, changed, fields, mark?) {
    server.clock.advance(1000);
    const sentAt = new Date(server.services.now()).toISOString();
    const payload = { title: 'Call the plumber', kind: 'action', ...fields, updatedAt: sentAt };
    const entry = { entryId: randomUUID(), entity: 'item', id, op: 'upsert', version, changed };
    const body = { deviceId, sentAt, mark, entries: [{ ...entry, payload }] };
    return (await server.post('/sync/push', body, accessToken)).json();
  }
  const pull = async (cursor = '', mark = '') =>
    (await server.get(`/sync/pull?cursor=${cursor}&mark=${mark}&limit=`, accessToken)).json();

  const made = await push('phone', 0, undefined, { notes: 'Tap' });
  expect(made.results).toMatchObject([{ status: 'applied', record: { id, version: 1 } }]);
  const { cursor, mark, more } = await pull();
  expect([mark, more]).toEqual([made.mark, false]);
  const stream = await greetStream(server, accessToken, { cursor, mark });
  expect(await stream.next()).toMatchObject({ type: 'changes', changes: [] });

  await push('desktop', 1, ['notes'], { notes: 'Tap\nSink' }, mark);
  expect((await stream.next()).changes).toMatchObject([{ record: { notes: 'Tap\nSink' } }]);

  // It can't say what its text grew from, so the texts clash whole, as they did then.
  const [late] = (await push('phone', 1, ['notes'], { notes: 'Bath\nTap' }, mark)).results;
  const losingFields = { notes: 'Tap\nSink' };
  expect(late).toMatchObject({ status: 'conflict', record: { notes: 'Bath\nTap' }, losingFields });
  expect((await pull(cursor, mark)).changes).toMatchObject([
    { entity: 'item', record: { id, version: 3 } },
    { entity: 'conflict', record: { id: late.entryId, losingDeviceId: 'desktop', losingFields } },
  ]);
});

test('an address may have letters of any script, however they are composed', async () => {
  const server = await openTestApp();
  const { user } = await server.signUp('Büro@Bücher.example');
  const email = 'büro@bücher.example'.normalize('NFD');
  expect((await server.post('/auth/signin', { email, password })).json().user.id).toBe(user.id);
});

test.each([413, 401])('a client that is still sending gets to read the %i', async (status) => {
  const server = await openTestApp();
  const token = status === 401 ? 'expired' : (await server.signUp()).accessToken;
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  const call = request(`${url}/sync/push`, { method: 'POST', headers, agent: false });
  const answered = new Promise((resolve, reject) =>
    call.on('response', (reply) => resolve(reply.resume().statusCode)).on('error', reject),
  );
  const sent = new Promise((resolve) => call.write(Buffer.alloc(20_000_000, ' '), resolve));
  call.end();
  expect(await Promise.all([answered, sent.then(Boolean)])).toEqual([status, false]);
});
