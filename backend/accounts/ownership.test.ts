import { DAY_MS, MINUTE_MS } from '@gtd/core/time/units';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { purge } from '../jobs/purge';
import { describeEachDatabase } from '../testing/eachDatabase';
import { mailedToken } from '../testing/mailedToken';
import { startTestApp, TEST_PASSWORD as password, type TestApp } from '../testing/testApp';
import { findAccount } from './accounts';
import { startSession } from './sessions';

const newPassword = 'a different password';
const answer = (reply) => (reply.statusCode < 300 ? 'ok' : reply.json().error.code);

describeEachDatabase('Who holds an account', (_open, database) => {
  let server: TestApp;
  beforeAll(async () => {
    server = await startTestApp({ database, env: { AUTH_CALLS_PER_MINUTE: '1000' } });
  });
  afterAll(() => server.close());

  const signIn = ({ user }, typed = password) =>
    server.post('/auth/signin', { email: user.email, password: typed });
  const verify = (use) => server.post('/auth/magic-link/verify', use);
  const byLink = async ({ user }, use = {}) =>
    (await verify({ token: await mailedToken(server, user.email), ...use })).json();
  const reads = async ({ accessToken }) => answer(await server.get('/sync/pull', accessToken));
  const renew = ({ refreshToken }) => server.post('/auth/refresh', { refreshToken });
  const call = async (route, body, { accessToken }) =>
    answer(await server.post(`/account/${route}`, body, accessToken));
  const sessionsOf = async ({ accessToken }) =>
    (await server.get('/account/sessions', accessToken)).json().sessions;

  test("the first link shuts out whoever signed up with another's address", async () => {
    const squatter = await server.signUp();
    const checkedBefore = await findAccount(server.services, squatter.user.email);
    const owner = await byLink(squatter);
    expect(await reads(owner)).toBe('ok');
    expect(await reads(squatter)).toBe('cut_off');
    expect(answer(await renew(squatter))).toBe('cut_off');
    expect(answer(await signIn(squatter))).toBe('wrong_credentials');
    // A sign-in whose password was being checked just then.
    await expect(startSession(server.services, owner.user.id, checkedBefore)).rejects.toThrow();

    expect(await call('password', { newPassword }, owner)).toBe('ok');
    await byLink(owner, { askFirst: true });
    expect([await reads(owner), answer(await signIn(owner, newPassword))]).toEqual(['ok', 'ok']);
  });

  test('it can ask first, and ends nothing for one who gives the password', async () => {
    const phone = await server.signUp();
    const token = await mailedToken(server, phone.user.email);
    expect(answer(await verify({ token, askFirst: true }))).toBe('first_link');
    expect(answer(await verify({ token, password: 'not the one' }))).toBe('wrong_credentials');
    expect(answer(await verify({ token, password }))).toBe('ok');
    await byLink(phone);
    expect([await reads(phone), answer(await signIn(phone))]).toEqual(['ok', 'ok']);
  });

  test('nor for one who is signed in to that account, and to no other', async () => {
    const [mine, theirs] = [await server.signUp(), await server.signUp()];
    const signedOut = (await signIn(mine)).json();
    await server.post('/auth/signout', signedOut);
    for (const { refreshToken } of [theirs, signedOut]) {
      expect((await byLink(mine, { refreshToken, askFirst: true })).error.code).toBe('first_link');
    }
    expect(await reads(await byLink(mine, { refreshToken: mine.refreshToken }))).toBe('ok');
    expect([await reads(mine), answer(await signIn(mine))]).toEqual(['ok', 'ok']);
  });

  test('the old password changes the password, which cuts off the other devices', async () => {
    const desktop = await server.signUp();
    const phone = (await signIn(desktop)).json();
    expect(await call('password', { newPassword }, desktop)).toBe('password_needed');
    expect(await call('password', { password: 'x', newPassword }, desktop)).toBe(
      'wrong_credentials',
    );
    expect(await call('password', { password, newPassword: 'short' }, desktop)).toBe('invalid');
    expect(await reads(phone)).toBe('ok');

    expect(await call('password', { password, newPassword }, desktop)).toBe('ok');
    expect([await reads(desktop), await reads(phone)]).toEqual(['ok', 'cut_off']);
    expect(answer(await signIn(desktop))).toBe('wrong_credentials');
    expect(answer(await signIn(desktop, newPassword))).toBe('ok');
  });

  test('five minutes after signing in, a new password and a deletion need the password', async () => {
    const linked = await byLink(await server.signUp(), { password });
    server.clock.advance(5 * MINUTE_MS);
    const renewed = (await renew(linked)).json();
    expect(await call('password', { newPassword }, renewed)).toBe('password_needed');
    const confirm = 'DELETE';
    expect(await call('deletion', { confirm }, renewed)).toBe('password_needed');
    expect(await call('deletion', { confirm, password: 'x' }, renewed)).toBe('wrong_credentials');
    expect(await call('deletion', { password }, renewed)).toBe('invalid');
    expect(await call('deletion', { confirm, password }, renewed)).toBe('ok');
  });

  test('a lost phone is listed, cut off, and still told so 700 days later', async () => {
    const neighbour = await server.signUp();
    const phone = await server.signUp();
    await server.post('/devices', { id: 'phone', platform: 'ios' }, phone.accessToken);
    server.clock.advance(10 * MINUTE_MS);
    const desktop = (await signIn(phone)).json();
    const [first, second] = await sessionsOf(desktop);
    expect([first, second]).toMatchObject([
      { platform: null, current: true },
      { platform: 'ios', current: false },
    ]);
    expect(Date.parse(first.lastSeenAt) - Date.parse(second.lastSeenAt)).toBeGreaterThan(599_000);

    expect(await call('sign-out-others', {}, desktop)).toBe('ok');
    expect(await sessionsOf(desktop)).toEqual([first]);
    expect(await reads(neighbour)).toBe('ok');
    server.clock.advance(700 * DAY_MS);
    await purge(server.services);
    expect([answer(await renew(phone)), answer(await renew(desktop))]).toEqual(['cut_off', 'ok']);
  });

  test('an access token that has expired still signs its session out', async () => {
    const session = await server.signUp();
    server.clock.advance(DAY_MS);
    await server.post('/auth/signout', { accessToken: session.accessToken });
    expect(answer(await renew(session))).toBe('unauthorized');
  });

  test('an account keeps its latest 100 sessions and devices', async () => {
    const oldest = await server.signUp();
    server.clock.advance(MINUTE_MS);
    let latest;
    for (let n = 0; n <= 100; n++) {
      latest = await startSession(server.services, oldest.user.id);
      await server.post('/devices', { id: `${n}`, platform: 'ios' }, latest.accessToken);
    }
    expect(await sessionsOf(latest)).toHaveLength(100);
    expect((await server.get('/export', latest.accessToken)).json().devices).toHaveLength(100);
    expect(await reads(oldest)).toBe('unauthorized');
  });
});
