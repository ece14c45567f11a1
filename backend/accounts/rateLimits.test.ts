import { DAY_MS, MINUTE_MS } from '@gtd/core/time/units';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { describeEachDatabase } from '../testing/eachDatabase';
import { mailedToken } from '../testing/mailedToken';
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

  test('an account takes 30 guesses from all addresses; its link and devices go on working', async () => {
    const { user, accessToken, refreshToken } = await server.signUp();
    const { email } = user;
    const signIn = (password, n) => post('/auth/signin', { email, password }, `198.51.100.${n}`);
    const guesses = await times(33, (n) => signIn('a guess', n));
    expect([countOf(guesses, 401), countOf(guesses, 429)]).toEqual([30, 3]);
    server.clock.advance(14 * MINUTE_MS);
    expect((await signIn(TEST_PASSWORD, 99)).statusCode).toBe(429);

    expect((await post('/auth/refresh', { refreshToken })).statusCode).toBe(200);
    const use = { token: await mailedToken(server, email), password: TEST_PASSWORD };
    expect((await post('/auth/magic-link/verify', use)).statusCode).toBe(200);
    const change = { password: TEST_PASSWORD, newPassword: 'another password' };
    expect((await server.post('/account/password', change, accessToken)).statusCode).toBe(204);
    expect((await signIn('another password', 99)).statusCode).toBe(200);
  });

  test('where all share one address, a flood of guesses stops no magic link', async () => {
    const { email } = (await server.signUp()).user;
    await times(10, () => post('/auth/signin', { email, password: 'a guess' }));
    await times(115, () => post('/auth/signin', { email, password: 'a guess' }));
    expect((await post('/auth/magic-link', { email })).statusCode).toBe(202);
  });

  test('an open session gets 30 guesses too', async () => {
    const { accessToken } = await server.signUp();
    const guesses = await times(32, () =>
      server.post('/account/deletion', { confirm: 'DELETE', password: 'a guess' }, accessToken),
    );
    expect([countOf(guesses, 403), countOf(guesses, 429)]).toEqual([30, 2]);
  });

  test('a clock that jumps 40 days ahead and back leaves no limit, link or token behind', async () => {
    const { user, refreshToken } = await server.signUp();
    const { email } = user;
    server.clock.advance(40 * DAY_MS);
    const { accessToken } = (await post('/auth/refresh', { refreshToken })).json();
    const token = await mailedToken(server, email);
    await times(11, () => post('/auth/signin', { email, password: 'a guess' }));
    server.clock.advance(-40 * DAY_MS);

    expect((await post('/auth/signin', { email, password: TEST_PASSWORD })).statusCode).toBe(200);
    expect((await post('/auth/magic-link/verify', { token })).statusCode).toBe(401);
    expect((await server.get('/sync/pull', accessToken)).statusCode).toBe(401);
    const guesses = await times(11, () => post('/auth/signin', { email, password: 'a guess' }));
    expect(guesses.flatMap(({ headers }) => headers['retry-after'] ?? [])).toEqual(['60']);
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
