import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { LIMITS } from '@gtd/core/limits';
import { createRecord } from '@gtd/core/records/edits';
import { expect, test } from 'vitest';
import { BackendError } from '@/services/api/backendError';
import { PASSWORD } from '../support/nodeDevice';
import { openDevice, useStandIn } from './devices';

const backend = useStandIn();

test('A refusal carries its status, code and field, and nothing of the request', async () => {
  const { client, email } = await openDevice(backend.url);
  const taken = await client.signUp({ email, password: PASSWORD, timezone: 'UTC' }).catch((e) => e);
  expect(taken).toBeInstanceOf(BackendError);
  expect(taken).toMatchObject({ status: 409, code: 'email_taken', field: 'email' });

  backend.drop('before');
  const dropped = await client.signIn({ email, password: PASSWORD }).catch((e) => e);
  expect(dropped).toMatchObject({ status: null, message: 'Backend not reachable' });
  expect(inspect([taken, dropped], { depth: 9, showHidden: true })).not.toContain(PASSWORD);
});

test('A wrong password is not taken for an expired session', async () => {
  const { client, email, calls } = await openDevice(backend.url);
  await expect(client.signIn({ email, password: 'wrong' })).rejects.toMatchObject({ status: 401 });
  expect(calls).not.toContain('POST /auth/refresh');
});

test("A captive portal's page is no answer to any call", async () => {
  const device = await openDevice(backend.url);
  const { client, email } = device;
  device.behindPortal = true;
  for (const call of [
    client.health,
    client.requestDeletion,
    client.fetchExport,
    () => client.pull({}),
    () => client.requestMagicLink({ email }),
    () => client.signIn({ email, password: PASSWORD }),
  ]) {
    await expect(call()).rejects.toMatchObject({ status: null, code: 'foreign_reply' });
  }
});

test('A call that hangs times out', async () => {
  const { client } = await openDevice(backend.url);
  backend.delay(500);
  await expect(client.pull({}, { timeout: 20 })).rejects.toMatchObject({
    status: null,
    code: 'timed_out',
  });
});

test('The next page is asked for ahead, and serves only the very same pull', async () => {
  const a = await openDevice(backend.url);
  const item = { title: 'Essay', notes: 'n'.repeat(LIMITS.longText) };
  const count = Math.ceil(LIMITS.pageBytes / LIMITS.longText) + 1;
  await a.save(...Array.from({ length: count }, () => createRecord('item', randomUUID(), item)));
  await a.inStep();
  async function pullsAfterFirstPage(next: (position: object) => Promise<unknown>) {
    a.calls.length = 0;
    const { cursor, mark } = await a.client.pull({});
    expect(a.calls).toHaveLength(2);
    expect(await next({ cursor, mark })).toMatchObject({ changes: expect.any(Array) });
    return a.calls.length - 2;
  }

  const { pull } = a.client;
  const { signal } = new AbortController();
  expect(await pullsAfterFirstPage((position) => pull(position))).toBe(0);
  expect(await pullsAfterFirstPage((position) => pull({ ...position, mark: '' }))).toBe(1);
  expect(await pullsAfterFirstPage((position) => pull({ ...position, limit: 1 }))).toBe(1);
  expect(await pullsAfterFirstPage((position) => pull(position, { signal }))).toBe(1);

  const b = await openDevice(backend.url, { email: a.email });
  expect(b.all('item')).toHaveLength(count);
  await expect
    .poll(() => [...b.storage.values.values()].join().split('Essay').length - 1)
    .toBe(count);
});

test('The export arrives, and signing out ends the session', async () => {
  const { client, email, tokens } = await openDevice(backend.url);
  expect(await client.fetchExport()).toMatchObject({ user: { email } });
  await client.signOut(tokens);
  await expect(client.pull({})).rejects.toMatchObject({ code: 'session_expired' });
});
