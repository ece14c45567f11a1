import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliCompressSync, gunzipSync } from 'node:zlib';
import { errorReplySchema } from '@gtd/core/wire/errors';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { openTestApp } from '../testing/eachDatabase';
import { pushOf, upsert } from '../testing/entries';
import { startTestApp, type TestApp } from '../testing/testApp';

const HASH = '0123456789abcdef0123456789abcdef';
const SCRIPT = `/_expo/static/js/web/entry-${HASH}.js`;
const FONT = `/assets/__node_modules/@expo/vector-icons/Fonts/FontAwesome.${HASH}.ttf`;
const FILES = {
  '/index.html': '<title>App</title>',
  '/sw.js': 'worker',
  [SCRIPT]: 'script',
  [`${SCRIPT}.br`]: brotliCompressSync('script'),
  [FONT]: 'font',
  '/../outside.txt': 'private',
};
const PAGE = { accept: 'text/html,*/*', 'accept-encoding': 'gzip, deflate, br' };
const JSON_TYPE = { 'content-type': 'application/json' };

let folder: string;
let server: TestApp;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'gtd-web-'));
  const WEB_DIR = join(folder, 'dist');
  for (const [name, content] of Object.entries(FILES)) {
    await mkdir(dirname(join(WEB_DIR, name)), { recursive: true });
    await writeFile(join(WEB_DIR, name), content);
  }
  server = await startTestApp({ env: { WEB_DIR, AUTH_CALLS_PER_MINUTE: '10000' } });
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

const open = (url: string, headers = {}) =>
  server.app.inject({ url, headers: { ...PAGE, ...headers } });

describe('Errors', () => {
  const signIn = (payload, headers = JSON_TYPE) => ({
    method: 'POST',
    url: '/auth/signin',
    payload,
    headers,
  });

  test.each([
    [404, 'not_found', { url: '/nothing' }],
    [404, 'not_found', { method: 'DELETE', url: '/health' }],
    [400, 'bad_request', { url: '/%zz' }],
    [400, 'bad_json', signIn('{"email": private')],
    [400, 'bad_json', signIn('')],
    [400, 'bad_json', signIn('{"__proto__": {"email": "private"}}')],
    [400, 'invalid', signIn('[]')],
    [400, 'invalid', { method: 'POST', url: '/auth/signin' }],
    [415, 'unsupported_media_type', signIn('private', { 'content-type': 'text/plain' })],
    [413, 'too_large', signIn(JSON.stringify({ email: 'x'.repeat(20_000) }))],
    [401, 'unauthorized', { url: '/export', headers: { authorization: 'Basic private' } }],
  ])('%i %s has the one format, and quotes nothing', async (status, code, request) => {
    const reply = await server.app.inject(request);
    expect([reply.statusCode, errorReplySchema.parse(reply.json()).error.code]).toEqual([
      status,
      code,
    ]);
    expect(reply.body).not.toContain('private');
  });

  test('no generated body makes an account route fail', async () => {
    const { accessToken } = await server.signUp();
    const routes = ['signup', 'signin', 'magic-link', 'magic-link/verify', 'refresh', 'signout'];
    const url = fc.constantFrom(
      '/devices',
      '/account/deletion',
      ...routes.map((name) => `/auth/${name}`),
    );
    const value = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.jsonValue(),
      fc.constantFrom('a@b.c', 'ios', 'a.b.c'),
    );
    const names = [
      'email',
      'password',
      'timezone',
      'token',
      'refreshToken',
      'id',
      'platform',
      'pushToken',
      'confirm',
    ];
    const body = fc.record(Object.fromEntries(names.map((name) => [name, value])));
    await fc.assert(
      fc.asyncProperty(url, body, async (url, body) => {
        expect((await server.post(url, body, accessToken)).statusCode).toBeLessThan(500);
      }),
    );
  });

  test('a fault is logged by kind and place, and its message reaches neither log nor client', async () => {
    const { accessToken } = await server.signUp();
    const fault = Object.assign(new Error('row "private\n    at home"'), {
      detail: 'private',
      code: '23505',
    });
    vi.spyOn(server.services.tokens, 'read').mockRejectedValueOnce(fault);
    const reply = await server.get('/export?private', accessToken);
    server.services.log.error(fault);
    server.app.log.child({}).error({ err: fault }, fault.message);

    expect([reply.statusCode, reply.json().error.code]).toEqual([500, 'server_error']);
    expect(server.logLines.filter((line) => /23505.*http\.test\.ts/.test(line))).toHaveLength(3);
    expect(reply.body + server.logLines.join()).not.toMatch(/private|at home|eyJ/);
  });
});

test('a large reply is compressed for a distant client that accepts it', async () => {
  const { accessToken } = await server.signUp();
  await server.post(
    '/sync/push',
    pushOf(upsert('item', { title: 'Long', notes: 'ü'.repeat(9000) })),
    accessToken,
  );
  const pull = (remoteAddress: string, accepted: string) =>
    server.app.inject({
      url: '/sync/pull',
      remoteAddress,
      headers: { authorization: `Bearer ${accessToken}`, 'accept-encoding': accepted },
    });
  const { body } = await pull('127.0.0.1', 'gzip');
  expect(gunzipSync((await pull('192.0.2.1', 'br, gzip;q=0.8')).rawPayload).toString()).toBe(body);
  expect((await pull('192.0.2.1', 'gzip;q=0, br')).body).toBe(body);
});

describe('The desktop app', () => {
  test.each([
    '/',
    '/inbox',
    '/projects/42?tab=a.b',
    '/sign-in-link',
    '/sync-status',
    '/index.html',
  ])('%s is its page, never cached blindly', async (url) => {
    const { statusCode, body, headers } = await open(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([
      200,
      FILES['/index.html'],
      'no-cache',
    ]);
  });

  test('hashed files are cached for good, and the service worker is not', async () => {
    expect((await open(FONT)).headers['cache-control']).toContain('immutable');
    expect((await open(FONT.replace('@', '%40'))).body).toBe('font');
    expect((await open('/sw.js')).headers['cache-control']).toBe('no-cache');
  });

  test('a compressed copy goes to those who accept it', async () => {
    expect((await open(SCRIPT)).headers).toMatchObject({
      'content-encoding': 'br',
      'content-type': expect.stringContaining('javascript'),
      vary: 'accept-encoding',
    });
    expect((await open(SCRIPT, { 'accept-encoding': 'gzip' })).body).toBe('script');
  });

  test.each([
    `/gone-${HASH}.js`,
    '/sync/nothing',
    '/auth/signin',
    '/..%2foutside.txt',
    '/%2e%2e/outside.txt',
    '/a%00.js',
    `/${'a'.repeat(300)}.js`,
    '/sw.js/a.js',
  ])('%s is refused, and the refusal is not cached', async (url) => {
    const reply = await open(url);
    expect([400, 403, 404]).toContain(reply.statusCode);
    expect(errorReplySchema.safeParse(reply.json()).success).toBe(true);
    expect(reply.headers['cache-control']).toBe('no-store');
  });

  test('without a build the page says what to do, and the API works', async () => {
    const unbuilt = await openTestApp({ env: { WEB_DIR: join(folder, 'missing') } });
    expect((await unbuilt.get('/')).body).toContain('npm run build');
    expect((await unbuilt.get('/health')).json()).toMatchObject({
      status: 'ok',
      service: 'gtd-organizer',
      region: 'custom',
    });
  });
});

describe('Browser policy', () => {
  test('the page runs only its own scripts, and is never framed', async () => {
    const policy = (await open('/')).headers['content-security-policy'].split(';');
    expect(policy).toEqual(expect.arrayContaining(["script-src 'self'", "frame-ancestors 'none'"]));
  });

  test("another backend's desktop app may call the API and read its errors", async () => {
    const origin = 'https://other.example.org';
    const preflight = await server.app.inject({
      method: 'OPTIONS',
      url: '/sync/push',
      headers: {
        origin,
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'authorization',
      },
    });
    expect(preflight.headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-headers': 'authorization',
    });
    expect((await open('/export', { origin })).headers).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'retry-after, next-page',
    });
  });

  test('HSTS is sent for a public name, and never for localhost', async () => {
    const hosted = await openTestApp({
      env: { PUBLIC_URL: 'https://gtd.example.org', TRUST_PROXY: '127.0.0.1' },
    });
    expect((await hosted.get('/health')).headers).toHaveProperty('strict-transport-security');
    expect((await server.get('/health')).headers).not.toHaveProperty('strict-transport-security');
  });
});
