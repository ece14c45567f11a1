import { once } from 'node:events';
import { readdir, stat } from 'node:fs/promises';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { connect } from 'node:tls';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { pushOf, upsert } from '../../backend/testing/entries';
import { startBackendProcess, type BackendProcess } from '../support/backendProcess';
import { httpClient, openStream } from '../support/httpClient';
import { freePort } from '../support/proxy';

const password = 'a private password';
let backend: BackendProcess;
beforeAll(async () => {
  backend = await startBackendProcess({ env: { LOG_LEVEL: 'debug' } });
});
afterAll(() => backend.stop());

const signUp = async (email: string) =>
  (await httpClient(backend).post('/auth/signup', { email, password })).data;

test('it prints its address, and speaks only TLS, with a certificate that verifies', async () => {
  expect(backend.output()).toContain(`running at https://localhost:${backend.port}`);
  for (const host of ['localhost', '127.0.0.1']) {
    const url = `https://${host}:${backend.port}`;
    expect((await httpClient({ ...backend, url }).get('/health')).data.status).toBe('ok');
  }
  await expect(
    httpClient({ url: `http://127.0.0.1:${backend.port}` }).get('/health'),
  ).rejects.toThrow();
});

test('only its owner can read the data folder and what is in it', async () => {
  for (const name of ['.', ...(await readdir(backend.dataDir))]) {
    expect([name, (await stat(join(backend.dataDir, name))).mode & 0o077]).toEqual([name, 0]);
  }
});

test('bytes that are no request get the one error format', async () => {
  const socket = connect({ host: '127.0.0.1', port: backend.port, ca: backend.ca });
  socket.write('not http\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*\{"error":\{"code":"bad_request"/s);
});

test('a large push that follows hard on a large reply keeps its connection', async () => {
  const { accessToken } = await signUp('hasty@example.org');
  const long = () => upsert('item', { title: 'Long', notes: 'word '.repeat(20_000) });
  const [head, body] = [
    'POST /sync/push HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n',
    JSON.stringify(pushOf(...Array.from({ length: 70 }, long))),
  ];
  const call = `${head}Authorization: Bearer ${accessToken}\r\nContent-Length: ${body.length}\r\n`;
  const socket = connect({ host: 'localhost', port: backend.port, ca: backend.ca });
  socket.write(`${call}\r\n${body}`);
  // The reply has begun, and is too large to have left the server while none of it is read.
  await once(socket, 'readable');
  socket.write(`${call}Connection: close\r\n\r\n${body}`);
  await sleep(200);
  expect((await text(socket)).match(/HTTP\/1.1 \d+/g)).toEqual(['HTTP/1.1 200', 'HTTP/1.1 200']);
});

test("the log holds none of a user's text, address, password or tokens", async () => {
  const { accessToken, refreshToken } = await signUp('private@example.org');
  const http = httpClient(backend, accessToken);
  await http.post(
    '/sync/push',
    pushOf(upsert('item', { title: 'private' }), upsert('item', { title: ['private'] })),
  );
  await http.post('/sync/push', Buffer.from('{"private'), {
    headers: { 'content-type': 'application/json' },
  });
  await http.get(`/private?token=${accessToken}`);
  await http.post('/auth/magic-link', { email: 'private@example.org' });
  await http.post('/auth/refresh', { refreshToken });
  const stream = await openStream(backend, accessToken);
  stream.socket.send('private');
  stream.socket.close();
  await Promise.all([stream.closed, openStream(backend, 'private')]);
  expect(backend.output()).not.toMatch(/private|eyJ|#token/);
});

test('on SIGTERM a push in progress is answered and kept, and tokens outlive the restart', async () => {
  const { accessToken } = await signUp('restart@example.org');
  const stream = await openStream(backend, accessToken);
  const body = JSON.stringify(pushOf(upsert('item', { title: 'Under way' })));
  const socket = connect({ host: '127.0.0.1', port: backend.port, ca: backend.ca });
  socket.write(
    `POST /sync/push HTTP/1.1\r\nHost: localhost\r\nAuthorization: Bearer ${accessToken}\r\nConnection: close\r\n` +
      `Content-Type: application/json\r\nContent-Length: ${body.length}\r\nExpect: 100-continue\r\n\r\n`,
  );
  await once(socket, 'data');

  const exited = backend.kill('SIGTERM');
  expect(await stream.closed).not.toBe(1006);
  socket.write(body);
  expect(await text(socket)).toContain('"status":"applied"');
  expect(await exited).toBe(0);
  expect(await readdir(backend.dataDir)).not.toContain('organizer.sqlite-wal');

  await backend.start();
  expect((await httpClient(backend, accessToken).get('/export')).data.items).toMatchObject([
    { title: 'Under way' },
  ]);
});

test('a reminder is pushed although the server was killed after it was set', async () => {
  const { accessToken } = await signUp('reminder@example.org');
  const at = new Date(Date.now() + 2000).toISOString();
  const entry = upsert('item', { title: 'Call', reminderAt: at });
  await httpClient(backend, accessToken).post('/sync/push', pushOf(entry));
  await backend.restart('SIGKILL');
  const { messages } = await openStream(backend, accessToken);
  await expect
    .poll(() => messages, { timeout: 20_000 })
    .toContainEqual({ type: 'reminder', entity: 'item', id: entry.id, at });
});

test('the purge runs at start', async () => {
  const email = 'afresh@example.org';
  const { accessToken } = await signUp(email);
  await httpClient(backend, accessToken).post('/account/deletion', { confirm: 'DELETE' });
  expect((await signUp(email)).error.code).toBe('account_deleted');
  await backend.restart();
  expect((await signUp(email)).user.email).toBe(email);
});

test('a mail relay that never answers does not hold up the shutdown', async () => {
  const relay = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void relay.close());
  await once(relay, 'listening');
  // Left alone, the mail would wait for far longer than this test may take.
  const SMTP_URL = `smtp://127.0.0.1:${relay.address().port}?greetingTimeout=600000`;
  const mailing = await startBackendProcess({ env: { SMTP_URL } });
  onTestFinished(mailing.stop);
  const [http, email] = [httpClient(mailing), 'silent@example.org'];
  await http.post('/auth/signup', { email, password });
  await Promise.all([once(relay, 'connection'), http.post('/auth/magic-link', { email })]);
  expect(await mailing.kill('SIGTERM')).toBe(0);
});

test('behind a proxy it speaks plain http, and compresses though no client is named', async () => {
  const proxied = await startBackendProcess({
    env: { TRUST_PROXY: '127.0.0.1', PUBLIC_URL: 'https://gtd.example.org' },
  });
  onTestFinished(proxied.stop);
  expect((await httpClient(proxied).get('/health')).status).toBe(200);
  expect(proxied.output()).toContain('running at https://gtd.example.org');

  const email = 'proxied@example.org';
  const { data } = await httpClient(proxied).post('/auth/signup', { email, password });
  const reply = await httpClient(proxied, data.accessToken).get('/export', { decompress: false });
  expect(reply.headers['content-encoding']).toBe('gzip');
});

test.each([
  ['SIGNUP', async () => 'sometimes'],
  ['PORT', async () => String(backend.port)],
  ['WEB_DIR', async () => backend.dataDir],
  ['DATA_DIR', async () => join(backend.dataDir, 'certificate.pem')],
  ['DATABASE_URL', async () => `postgres://gtd:private@127.0.0.1:${await freePort()}/gtd`],
])('a bad %s stops the start with one line that names it', async (name, value) => {
  const { message } = await startBackendProcess({ env: { [name]: await value() } }).catch(
    (error) => error,
  );
  expect(message).toMatch(new RegExp(`^The server exited:\n.*${name}.*\n$`));
  expect(message).not.toContain('private');
});
