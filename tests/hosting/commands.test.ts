import { execFile } from 'node:child_process';
import { copyFile, mkdtemp, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { serverBundle, startBackendProcess, type BackendProcess } from '../support/backendProcess';
import { httpClient, openStream } from '../support/httpClient';
import { NodeDevice, PASSWORD } from '../support/nodeDevice';

let backend: BackendProcess;
let folder: string;
beforeAll(async () => {
  backend = await startBackendProcess();
  folder = await mkdtemp(join(tmpdir(), 'gtd-commands-'));
});
afterAll(async () => {
  await backend.stop();
  await rm(folder, { recursive: true });
});

async function run(words: string[], env = {}): Promise<{ code: number; output: string }> {
  const program = [await serverBundle(), ...words];
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      program,
      { cwd: folder, env: { ...backend.env, ...env } },
      (error, out, err) => resolve({ code: Number(error?.code ?? 0), output: out + err }),
    ),
  );
}

test('a backup made while serving restores, and a device brings back what came after', async () => {
  const device = await NodeDevice.start(backend.url);
  onTestFinished(() => device.close());
  await device.create('item', { title: 'Before the backup' });
  await device.inStep();
  expect(await run(['backup', "today's copy.sqlite"])).toMatchObject({ code: 0 });
  const copy = join(folder, "today's copy.sqlite");
  expect(await readdir(folder)).toEqual(["today's copy.sqlite"]);
  expect((await stat(copy)).mode & 0o777).toBe(0o600);

  await device.create('item', { title: 'After the backup' });
  await device.inStep();
  device.goOffline();
  for (let turn = 0; turn < 3; turn++) {
    device.tokens = (await httpClient(backend).post('/auth/refresh', device.tokens)).data;
  }

  expect(await run(['restore', copy])).toEqual({
    code: 1,
    output: expect.stringContaining('Stop it first'),
  });

  // By hand it goes wrong: the log of a server that was killed just after a write is left beside it.
  await httpClient(backend).post('/auth/signup', { email: 'last@example.org', password: PASSWORD });
  await backend.kill();
  await copyFile(copy, join(backend.dataDir, 'organizer.sqlite'));
  await expect(backend.start()).rejects.toThrow('gtd-organizer restore FILE');
  expect(await run(['restore', copy])).toMatchObject({ code: 0 });
  expect((await readdir(backend.dataDir)).join()).toContain('organizer.sqlite.replaced-');
  await backend.start();
  const { accessToken } = (await httpClient(backend).post('/auth/refresh', device.tokens)).data;
  const titles = async () =>
    (await httpClient(backend, accessToken).get('/export')).data.items.map(({ title }) => title);
  expect(await titles()).toEqual(['Before the backup']);
  device.goOnline();
  await expect.poll(titles, { timeout: 20_000 }).toEqual(['Before the backup', 'After the backup']);
});

test('a database with a damaged page stops the start', async () => {
  const damaged = await startBackendProcess();
  onTestFinished(damaged.stop);
  await damaged.kill('SIGTERM');
  const path = join(damaged.dataDir, 'organizer.sqlite');
  await writeFile(path, (await readFile(path)).fill(7, 5 * 4096, 6 * 4096));
  await expect(damaged.start()).rejects.toThrow('is damaged');
});

test('reset-password prints a password that works, and signs every device out', async () => {
  const email = 'forgetful@example.org';
  const { accessToken } = (
    await httpClient(backend).post('/auth/signup', { email, password: PASSWORD })
  ).data;
  const stream = await openStream(backend, accessToken);
  const { output } = await run(['reset-password', ' Forgetful@example.org']);

  const signIn = async (password: string) =>
    (await httpClient(backend).post('/auth/signin', { email, password })).status;
  expect(await signIn(/New password: (\S+)/.exec(output)![1])).toBe(200);
  expect(await signIn(PASSWORD)).toBe(401);
  expect((await httpClient(backend, accessToken).get('/export')).status).toBe(401);
  expect(await stream.closed).toBe(4401);
});

test.each([
  ['already exists', () => run(['backup', join(backend.dataDir, 'organizer.sqlite')])],
  ['no such file or directory', () => run(['backup', 'missing/copy.sqlite'])],
  ['pg_dump', () => run(['backup', 'copy.sqlite'], { DATABASE_URL: 'postgres://127.0.0.1/gtd' })],
  ['There is no database', () => run(['backup', 'copy.sqlite'], { DATA_DIR: folder })],
  ['no such file or directory', () => run(['restore', 'missing.sqlite'])],
  ['is damaged, or is no backup', () => run(['restore', join(backend.dataDir, 'certificate.pem')])],
  ['pg_restore', () => run(['restore', 'copy.dump'], { DATABASE_URL: 'postgres://127.0.0.1/gtd' })],
  ['No account has', () => run(['reset-password', 'nobody@example.org'])],
  ['Usage', () => run(['backup'])],
])('a command that cannot work fails and says why: %s', async (reason, command) => {
  expect(await command()).toEqual({ code: 1, output: expect.stringContaining(reason) });
});
