import { randomUUID } from 'node:crypto';
import type { Entity } from '@gtd/core/records/types';
import { afterAll, beforeAll, expect } from 'vitest';
import { startTestApp, type TestApp } from '../../backend/testing/testApp';
import { seedAccount } from './seedAccount';

type Values = Record<string, unknown>;
type Seen = { id: string; version: number };

const START = Date.now() - 3_600_000;

/** A time in the past hour, `seconds` after a fixed start. */
export const at = (seconds: number) => new Date(START + seconds * 1000).toISOString();

/** An entry that makes a record. */
export function create(payload: Values, more: Values = {}) {
  const entry = { entryId: randomUUID(), entity: 'item', id: randomUUID(), op: 'upsert' };
  return { ...entry, version: 0, payload: { updatedAt: at(0), ...payload }, ...more };
}

/** An entry that sets some fields of a record, as a device that had seen it would send. */
export function edit(seen: Seen, patch: Values, time: number, more: Values = {}) {
  const { id, version } = seen;
  const payload = { ...seen, ...patch, updatedAt: at(time) };
  return create(payload, { id, version, changed: Object.keys(patch), ...more });
}

/** An entry that deletes a record. */
export const remove = (seen: Seen, time: number, more: Values = {}) =>
  edit(seen, { deleted: true }, time, { op: 'delete', ...more });

/** An entry that hands a record back to a restored server. */
export const recover = (seen: Seen, more: Values = {}) =>
  create({ ...seen }, { id: seen.id, recover: true, ...more });

/** A new account, spoken to through the routes as an outside client would. */
export async function openAccount(server: TestApp) {
  const tokens = await seedAccount(server.services);
  const { accessToken: token } = tokens;

  function post(deviceId: string, entries: unknown[], more: Values = {}) {
    const sentAt = new Date(server.clock.now()).toISOString();
    return server.post('/sync/push', { deviceId, sentAt, entries, ...more }, token);
  }
  async function push(deviceId: string, entries: unknown[], more?: Values) {
    const reply = await post(deviceId, entries, more);
    expect(reply.statusCode).toBe(200);
    return reply.json();
  }
  const send = async (deviceId: string, entry: unknown, more?: Values) =>
    (await push(deviceId, [entry], more)).results[0];
  const get = (query: Record<string, string> = {}) =>
    server.get(`/sync/pull?${new URLSearchParams(query)}`, token);
  const pull = async (query?: Record<string, string>) => (await get(query)).json();
  async function all(entity: Entity) {
    const { changes } = await pull();
    return changes.flatMap((change: Values) => (change.entity === entity ? [change.record] : []));
  }

  return {
    ...tokens,
    post,
    push,
    send,
    get,
    pull,
    all,
    /** Makes a record from device A, and returns it. */
    add: async (payload: Values, more?: Values) => (await send('A', create(payload, more))).record,
    /** The live conflict records. */
    notices: async () => (await all('conflict')).filter(({ deleted }: Values) => !deleted),
  };
}

/** One app for all the tests of a suite. Call the result from within a test. */
export function sharedApp(database: 'memory' | 'postgres'): () => TestApp {
  let server: TestApp;
  beforeAll(async () => void (server = await startTestApp({ database })));
  afterAll(() => server.close());
  return () => server;
}
