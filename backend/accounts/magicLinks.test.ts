import { once } from 'node:events';
import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { MINUTE_MS } from '@gtd/core/time/units';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { freePort } from '../../tests/support/proxy';
import { purge } from '../jobs/purge';
import { describeEachDatabase, openTestApp } from '../testing/eachDatabase';
import { startTestApp, type TestApp } from '../testing/testApp';

const PUBLIC_URL = 'https://gtd.example.org';
const tokenIn = (mail: string) => /#token=([\w-]+)/.exec(mail)![1];
const unquote = (mail: string) => mail.replaceAll('=\r\n', '').replaceAll('=3D', '=');

describeEachDatabase('Magic links through an SMTP server', (_open, database) => {
  const received = [];
  const relay = new SMTPServer({
    logger: false,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' ? done(null, { user: username }) : done(new Error('Wrong password')),
    async onData(stream, { envelope, secure }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      received.push({ to, secure, text: unquote(await text(stream)) });
      done();
    },
  });
  let server: TestApp;

  beforeAll(async () => {
    await once(relay.listen(0, '127.0.0.1'), 'listening');
    const SMTP_URL = `smtp://sender:p%40ss@127.0.0.1:${relay.server.address().port}`;
    server = await startTestApp({
      database,
      env: { SMTP_URL, PUBLIC_URL, MAIL_FROM: 'GTD <gtd@example.org>' },
    });
  });
  afterAll(async () => {
    await server.close();
    relay.close();
  });

  async function requestLink(email: string) {
    const headers = { host: 'elsewhere.example.org' };
    const reply = await server.app.inject({
      method: 'POST',
      url: '/auth/magic-link',
      payload: { email },
      headers,
    });
    expect(reply.statusCode).toBe(202);
    await server.services.mailer.settle();
    return received.pop();
  }
  const verify = (token: string) => server.post('/auth/magic-link/verify', { token });

  test('a link arrives, is built from PUBLIC_URL, and works once', async () => {
    const { user } = await server.signUp();
    const mail = await requestLink(user.email.toUpperCase());
    const token = tokenIn(mail.text);
    expect(mail).toMatchObject({ to: [user.email], secure: true });
    expect(mail.text).toContain('From: GTD <gtd@example.org>');
    expect(mail.text).toContain(`${PUBLIC_URL}/sign-in-link#token=${token}`);
    expect(mail.text).toContain(
      `gtdorganizer://sign-in-link?backend=https%3A%2F%2Fgtd.example.org&token=${token}`,
    );

    const replies = await Promise.all([verify(token), verify(token)]);
    expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 401]);
    const { accessToken } = replies.find((reply) => reply.statusCode === 200)!.json();
    expect((await server.get('/export', accessToken)).json().user.id).toBe(user.id);
  });

  test('a link expires after 15 minutes', async () => {
    const { user } = await server.signUp();
    const [first, second] = [await requestLink(user.email), await requestLink(user.email)];
    server.clock.advance(14 * MINUTE_MS);
    expect((await verify(tokenIn(first.text))).statusCode).toBe(200);
    server.clock.advance(MINUTE_MS);
    expect((await verify(tokenIn(second.text))).json().error.code).toBe('link_expired');
  });

  test('an address with no account gets 202 and no mail', async () => {
    expect(await requestLink('nobody@example.org')).toBeUndefined();
  });

  test('a link asked for before a deletion answers 410', async () => {
    const { user, accessToken } = await server.signUp();
    const mail = await requestLink(user.email);
    await server.post('/account/deletion', { confirm: 'DELETE' }, accessToken);
    expect((await verify(tokenIn(mail.text))).statusCode).toBe(410);
    expect(await requestLink(user.email)).toBeUndefined();
  });
});

test('without SMTP_URL the mail is a private file, removed once its link has expired', async () => {
  const server = await openTestApp();
  const folder = join(server.services.settings.DATA_DIR, 'mail');
  expect((await server.get('/health')).json().mail).toBe('file');
  await server.post('/auth/magic-link', { email: (await server.signUp()).user.email });
  await purge(server.services);

  const file = join(folder, (await readdir(folder))[0]);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  const token = tokenIn(await readFile(file, 'utf8'));
  expect((await server.post('/auth/magic-link/verify', { token })).statusCode).toBe(200);
  server.clock.advance(15 * MINUTE_MS);
  await purge(server.services);
  expect(await readdir(folder)).toEqual([]);
});

test('a relay that is down is logged without the address, and the reply stays 202', async () => {
  const server = await openTestApp({ env: { SMTP_URL: `smtp://127.0.0.1:${await freePort()}` } });
  const { email } = (await server.signUp()).user;
  expect((await server.post('/auth/magic-link', { email })).statusCode).toBe(202);
  await server.services.mailer.settle();
  expect(server.logLines.join()).toContain('check SMTP_URL');
  expect(server.logLines.join()).not.toContain(email);
});
