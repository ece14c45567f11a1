import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { pushOf, upsert } from '../../backend/testing/entries';
import { startBackendProcess, type BackendProcess } from '../support/backendProcess';
import { httpClient, openStream } from '../support/httpClient';
import { NodeDevice, PASSWORD as password } from '../support/nodeDevice';
import {
  onPostgres,
  POSTGRES_PROGRAMS,
  runSql,
  startPostgres,
  TEST_DATABASE_URL,
} from '../support/postgres';

// These tests crash the database, so they start a server of their own.
describe.skipIf(!TEST_DATABASE_URL || !POSTGRES_PROGRAMS)(onPostgres('Two nodes'), () => {
  let postgres: Awaited<ReturnType<typeof startPostgres>>;
  let one: BackendProcess;
  let two: BackendProcess;

  beforeAll(async () => {
    postgres = await startPostgres();
    const start = () => startBackendProcess({ env: { DATABASE_URL: postgres.url } });
    [one, two] = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    await Promise.all([one?.stop(), two?.stop()]);
    await postgres?.stop();
  });

  /** One account, with a device on each node. */
  async function devicePair() {
    const a = await NodeDevice.start(one.url);
    const b = await NodeDevice.start(two.url, { email: a.email });
    onTestFinished(async () => void (await Promise.all([a.close(), b.close()])));
    await Promise.all([a.inStep(), b.inStep()]);
    return [a, b];
  }

  test('an edit through one reaches a device on the other within two seconds', async () => {
    const [a, b] = await devicePair();
    const id = await a.create('item', { title: 'Call plumber' });
    await b.until(() => b.item(id), 2000);
    await b.editItem(id, { title: 'Call the plumber' });
    await a.until(() => a.item(id)?.title === 'Call the plumber', 2000);
  });

  test("sign-out and deletion on one end the other's calls and streams", async () => {
    const credentials = { email: 'ending@example.org', password };
    const first = (await httpClient(one).post('/auth/signup', credentials)).data;
    const second = (await httpClient(two).post('/auth/signin', credentials)).data;
    const [firstStream, secondStream] = [
      await openStream(two, first.accessToken),
      await openStream(two, second.accessToken),
    ];
    expect((await httpClient(two, first.accessToken).get('/sync/pull')).status).toBe(200);

    await httpClient(one).post('/auth/signout', first);
    expect((await httpClient(two, first.accessToken).get('/sync/pull')).status).toBe(401);
    expect(await firstStream.closed).toBe(4401);

    await httpClient(one, second.accessToken).post('/account/deletion', { confirm: 'DELETE' });
    expect((await httpClient(two, second.accessToken).get('/sync/pull')).status).toBe(410);
    expect(await secondStream.closed).toBe(4410);
  });

  test('they count attempts together', async () => {
    const request = (n: number) =>
      httpClient(n % 2 ? one : two).post('/auth/magic-link', { email: 'counted@example.org' });
    const replies = await Promise.all(Array.from({ length: 14 }, (_, n) => request(n)));
    expect(replies.filter(({ status }) => status === 202)).toHaveLength(10);
  });

  test('a reminder reaches the streams on both, once each', async () => {
    const { accessToken } = (
      await httpClient(one).post('/auth/signup', { email: 'due@example.org', password })
    ).data;
    const streams = [await openStream(one, accessToken), await openStream(two, accessToken)];
    const remindIn = (ms: number) =>
      upsert('item', { title: 'Call', reminderAt: new Date(Date.now() + ms).toISOString() });
    const entries = [remindIn(2000), remindIn(3500)];
    await httpClient(one, accessToken).post('/sync/push', pushOf(...entries));
    for (const { messages } of streams) {
      const reminded = () => messages.filter(({ type }) => type === 'reminder').map(({ id }) => id);
      await expect
        .poll(() => reminded().sort(), { timeout: 20_000 })
        .toEqual(entries.map(({ id }) => id).sort());
    }
  });

  test('a node that loses its listener catches up on writes and sign-outs', async () => {
    const [a, b] = await devicePair();
    const leaving = (await httpClient(one).post('/auth/signin', { email: a.email, password })).data;
    const stream = await openStream(two, leaving.accessToken);
    await runSql(
      postgres.url,
      "select pg_terminate_backend(pid, 5000) from pg_stat_activity where application_name like '%listener'",
    );
    const id = await a.create('item', { title: 'Unannounced' });
    await httpClient(one).post('/auth/signout', leaving);
    await b.until(() => b.item(id));
    expect(await stream.closed).toBe(4401);
  });

  /** Keeps two devices and a bare client writing through `disaster`, then looks for every write. */
  async function expectToSurvive(disaster: () => Promise<void>) {
    const [a, b] = await devicePair();
    const http = httpClient(one, a.session.accessToken);
    const saved: string[] = [];
    let writing = true;

    async function keepWriting(write: () => Promise<string | false>) {
      while (writing) {
        const id = await write();
        if (id) saved.push(id);
        await sleep(20);
      }
    }
    // Unlike a device, this client never sends again, so an acknowledgement is all that it has.
    async function pushOnce() {
      const entry = upsert('item', { title: 'Acknowledged' });
      const reply = await http.post('/sync/push', pushOf(entry)).catch(() => undefined);
      return reply?.status === 200 && entry.id;
    }
    const writers = [a, b].map((device) =>
      keepWriting(() => device.create('item', { title: 'Captured' })),
    );
    writers.push(keepWriting(pushOnce), keepWriting(pushOnce));

    await b.until(() => b.all('item').length > 50);
    await disaster();
    await sleep(300);
    writing = false;
    await Promise.all(writers);

    for (const device of [a, b]) {
      await device.until(() => saved.every((id) => device.item(id)), 40_000);
      await device.inStep();
      expect(device.all('conflict')).toEqual([]);
    }
  }

  test('killing a node under load loses no acknowledged write, and devices come back', () =>
    expectToSurvive(() => one.restart('SIGKILL')));

  test('nor does a crash of PostgreSQL, during which /health says so', () =>
    expectToSurvive(async () => {
      await postgres.crash();
      expect((await httpClient(two).get('/health')).status).toBe(503);
      await postgres.start();
    }));
});
