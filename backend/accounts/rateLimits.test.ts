import { MINUTE_MS } from '@gtd/core/time/units';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { describeEachDatabase } from '../testing/eachDatabase';
import { startTestApp, TEST_PASSWORD, type TestApp } from '../testing/testApp';

const PROXY = '10.0.0.1';
const times = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
const countOf = (replies, status) => replies.filter((reply) => reply.statusCode === status).length;

describeEachDatabase('Rate limits', (_open, database) => {
  let server: TestApp;
  beforeAll(async () => {
    server = await startTestApp({ database, env: { TRUST_PROXY: PROXY } });
    server.clock.freeze();
  });
  beforeEach(() => server.clock.advance(MINUTE_MS));
  afterAll(() => server.close());

  const post = (url, payload, remoteAddress = '192.0.2.1', headers = {}) =>
    server.app.inject({ method: 'POST', url, payload, remoteAddress, headers });

  test('ten failed sign-ins stop that client for the rest of the minute, and no one else', async () => {
    const { email } = (await server.signUp()).user;
    const guesses = await times(12, () => post('/auth/signin', { email, password: 'a guess' }));
    expect([countOf(guesses, 401), countOf(guesses, 429)]).toEqual([10, 2]);

    const right = { email, password: TEST_PASSWORD };
    server.clock.advance(20_000);
    const refused = await post('/auth/signin', right);
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '40']);
    expect((await post('/auth/signin', right, '192.0.2.2')).statusCode).toBe(200);
    server.clock.advance(40_000);
    expect(countOf(await times(11, () => post('/auth/signin', right)), 200)).toBe(11);
  });

  test('a client has 120 calls a minute, refreshes aside', async () => {
    const { refreshToken } = await server.signUp();
    const replies = await times(125, () => post('/auth/signout', { refreshToken: 'none' }));
    expect([countOf(replies, 204), countOf(replies, 429)]).toEqual([120, 5]);
    expect((await post('/auth/refresh', { refreshToken })).statusCode).toBe(200);
  });

  test.each([
    ['one address', 10, () => ['192.0.2.1']],
    ['one IPv6 network', 10, (n) => [`2001:db8:1:1::${n + 1}`]],
    [
      'a client that claims to be a proxy',
      10,
      (n) => ['192.0.2.1', { 'x-forwarded-for': `198.51.100.${n}` }],
    ],
    [
      'one client behind the proxy',
      10,
      (n) => [PROXY, { 'x-forwarded-for': `198.51.100.${n}, 192.0.2.9` }],
    ],
    [
      'different clients behind the proxy',
      11,
      (n) => [PROXY, { 'x-forwarded-for': `198.51.100.${n}` }],
    ],
    ['different IPv4 clients of an IPv6 socket', 11, (n) => [`::ffff:192.0.2.${n}`]],
  ])('of eleven link requests from %s, %i pass', async (_name, passed, from) => {
    const replies = await times(11, (n) =>
      post('/auth/magic-link', { email: 'someone@example.org' }, ...from(n)),
    );
    expect([countOf(replies, 202), countOf(replies, 429)]).toEqual([passed, 11 - passed]);
  });
});
