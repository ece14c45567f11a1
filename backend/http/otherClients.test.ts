import { request } from 'node:http';
import { expect, test } from 'vitest';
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
