import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@gtd/core/time/units';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { purge } from '../jobs/purge';
import { describeEachDatabase } from '../testing/eachDatabase';
import { startTestApp, TEST_PASSWORD as password, type TestApp } from '../testing/testApp';

describeEachDatabase('Signing up, in and out', (open, database) => {
  let server: TestApp;
  beforeAll(async () => {
    server = await startTestApp({
      database,
      env: { REGION: 'eu', PUBLIC_URL: 'https://gtd.example.org' },
    });
  });
  afterAll(() => server.close());

  const refresh = (refreshToken) => server.post('/auth/refresh', { refreshToken });
  const pullStatus = async (token) => (await server.get('/sync/pull', token)).statusCode;

  test('a new account has its zone, the region and the rule of three actions', async () => {
    const reply = await server.post('/auth/signup', {
      email: 'new@example.org',
      password,
      timezone: 'Europe/Berlin',
    });
    expect(reply.statusCode).toBe(201);
    expect(reply.json().user).toMatchObject({
      email: 'new@example.org',
      timezone: 'Europe/Berlin',
      region: 'eu',
      backendUrl: 'https://gtd.example.org',
      greenRule: 'actions',
      greenThreshold: 3,
      greenHistory: [],
    });
    expect(await pullStatus(reply.json().accessToken)).toBe(200);
  });

  test('an address is the same in any case and with spaces around it', async () => {
    const { user } = await server.signUp(' Mixed@Example.ORG ');
    const signIn = await server.post('/auth/signin', { email: 'mixed@EXAMPLE.org\n', password });
    expect(signIn.json().user.id).toBe(user.id);
    const again = await server.post('/auth/signup', { email: 'MIXED@example.org', password });
    expect([again.statusCode, again.json().error.field]).toEqual([409, 'email']);
  });

  test('of several sign-ups at once for one address, one succeeds', async () => {
    const signUp = () => server.post('/auth/signup', { email: 'race@example.org', password });
    const replies = await Promise.all([signUp(), signUp(), signUp()]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([201, 409, 409]);
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const { user } = await server.signUp();
    const wrong = await server.post('/auth/signin', { email: user.email, password: 'not the one' });
    const unknown = await server.post('/auth/signin', { email: 'nobody@example.org', password });
    expect([wrong.statusCode, unknown.statusCode]).toEqual([401, 401]);
    expect(wrong.json()).toEqual(unknown.json());
  });

  test('an accented password works however the keyboard spells it', async () => {
    const email = 'accent@example.org';
    await server.post('/auth/signup', { email, password: 'crème brûlée'.normalize('NFC') });
    const reply = await server.post('/auth/signin', {
      email,
      password: 'crème brûlée'.normalize('NFD'),
    });
    expect(reply.statusCode).toBe(200);
  });

  test.each([
    ['password', { password: 'seven77' }],
    ['password', { password: 'x'.repeat(257) }],
    ['email', { email: 'no-at-sign' }],
    ['email', { email: 'a@example.org\r\nBcc: b@example.org' }],
    ['timezone', { timezone: 'Mars/Olympus' }],
  ])('a bad %s is named', async (field, bad) => {
    const reply = await server.post('/auth/signup', { email: 'ok@example.org', password, ...bad });
    expect([reply.statusCode, reply.json().error.field]).toEqual([400, field]);
  });

  test('the database holds an Argon2id hash, and nothing of the refresh token', async () => {
    const { user, refreshToken } = await server.signUp();
    const { db, tokens } = server.services;
    const account = await db.selectFrom('accounts').selectAll().where('id', '=', user.id).execute();
    const sessions = JSON.stringify(await db.selectFrom('sessions').selectAll().execute());
    expect(account[0].passwordHash).toMatch(/^\$argon2id\$/);
    expect(sessions).not.toContain((await tokens.read(refreshToken)).key);
  });

  test('an access token lasts 15 minutes', async () => {
    const { accessToken, refreshToken } = await server.signUp();
    server.clock.advance(14 * MINUTE_MS);
    expect(await pullStatus(accessToken)).toBe(200);
    server.clock.advance(MINUTE_MS);
    expect(await pullStatus(accessToken)).toBe(401);
    expect(await pullStatus((await refresh(refreshToken)).json().accessToken)).toBe(200);
  });

  test('a refresh token is good until its successor is used', async () => {
    const first = (await server.signUp()).refreshToken;
    const second = (await refresh(first)).json().refreshToken;
    expect(second).not.toBe(first);
    // Whichever of two replies a device keeps, it can go on from there.
    expect((await refresh(first)).json().refreshToken).toBe(second);
    expect((await refresh(second)).statusCode).toBe(200);
    expect((await refresh(first)).statusCode).toBe(401);
  });

  test('a token serves only its own purpose, and only unaltered', async () => {
    const [mine, theirs] = [await server.signUp(), await server.signUp()];
    const [header, , signature] = mine.accessToken.split('.');
    const claims = theirs.accessToken.split('.')[1];
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`;
    for (const token of [
      mine.refreshToken,
      `${header}.${claims}.${signature}`,
      unsigned,
      'x',
      '',
    ]) {
      expect(await pullStatus(token)).toBe(401);
    }
    expect((await refresh(mine.accessToken)).statusCode).toBe(401);
  });

  test('signing out ends that session at once, and no other', async () => {
    const phone = await server.signUp();
    const desktop = (
      await server.post('/auth/signin', { email: phone.user.email, password })
    ).json();
    await server.post(
      '/devices',
      { id: 'phone', platform: 'ios', pushToken: 'p' },
      phone.accessToken,
    );
    await server.post('/devices', { id: 'desktop', platform: 'desktop' }, desktop.accessToken);

    const signOut = () => server.post('/auth/signout', { refreshToken: phone.refreshToken });
    expect([(await signOut()).statusCode, (await signOut()).statusCode]).toEqual([204, 204]);
    expect(await pullStatus(phone.accessToken)).toBe(401);
    expect((await refresh(phone.refreshToken)).statusCode).toBe(401);
    expect((await server.get('/export', desktop.accessToken)).json().devices).toMatchObject([
      { id: 'desktop' },
    ]);
  });

  test('a device registers once for each account, whatever characters it sends', async () => {
    const [mine, theirs] = [await server.signUp(), await server.signUp()];
    const device = { id: `\0${randomUUID()}`, platform: 'android', pushToken: 'new\0\ud83d' };
    await server.post('/devices', { ...device, pushToken: 'old' }, mine.accessToken);
    expect((await server.post('/devices', device, mine.accessToken)).statusCode).toBe(204);
    await server.post('/devices', { ...device, pushToken: 'theirs' }, theirs.accessToken);
    expect((await server.get('/export', mine.accessToken)).json().devices).toMatchObject([device]);
  });

  test('a device that was away for a year is still signed in, but not after two more', async () => {
    const { refreshToken } = await server.signUp();
    for (const [days, status] of [
      [366, 200],
      [731, 401],
    ]) {
      // The purge follows a leap of the clock a day later.
      for (const leap of [days, 1]) {
        server.clock.advance(leap * DAY_MS);
        await purge(server.services);
      }
      expect((await refresh(refreshToken)).statusCode).toBe(status);
    }
  });

  test('closed sign-up is refused with 403', async () => {
    const closed = await open({ SIGNUP: 'closed' });
    const reply = await closed.post('/auth/signup', { email: 'late@example.org', password });
    expect([reply.statusCode, reply.json().error.code]).toEqual([403, 'signup_closed']);
  });
});
