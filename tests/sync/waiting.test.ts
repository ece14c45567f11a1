import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import { expect, onTestFinished, test, vi } from 'vitest';
import { CLIENT_CODES, unreachable } from '@/services/api/backendError';
import type { SyncStatus } from '@/services/sync/contract';
import type { NodeDevice } from '../support/nodeDevice';
import { openDevice, openPair, reconnect, titlesOn, useStandIn } from './devices';

const backend = useStandIn();

function watchStatus({ engine }: NodeDevice) {
  const seen: SyncStatus[] = [];
  engine.subscribe((event) => event.type === 'status' && seen.push(event.status));
  return seen;
}

test("While the backend can't write, changes wait, others arrive, and it ends by itself", async () => {
  const { a, b, id } = await openPair(backend.url);
  await b.create('item', { title: 'Before' });
  await b.inStep();
  b.goOffline();
  await b.create('item', { title: 'Patient' });
  await a.editItem(id, { title: 'From A' });
  await a.inStep();
  backend.refuseWrites();
  const seen = watchStatus(b);
  b.haste = 100;
  b.calls.length = 0;
  b.goOnline();
  await b.until(() => b.item(id)!.title === 'From A');
  const pushes = () => b.calls.filter((call) => call === 'POST /sync/push').length;
  await vi.waitFor(() => expect(pushes()).toBeGreaterThan(7), 20_000);
  expect(b.engine.status()).toMatchObject({ pending: 1, refusal: { code: 'unavailable' } });

  b.haste = 10;
  backend.reset();
  await a.until(() => titlesOn(a).includes('Patient'));
  await b.until(() => b.engine.status().refusal === null);
  expect(seen.flatMap(({ failed }) => failed)).toEqual([]);
});

test('In a full account changes wait, a deletion gets through, and then they go', async () => {
  const { settings } = backend.services;
  const { ACCOUNT_MB } = settings;
  onTestFinished(() => void Object.assign(settings, { ACCOUNT_MB }));
  Object.assign(settings, { ACCOUNT_MB: 0.1 });
  const { a, b } = await openPair(backend.url);
  const large = await a.create('item', { title: 'Large', notes: 'n'.repeat(100_000) });
  await a.inStep();

  const seen = watchStatus(a);
  const titles = Array.from({ length: 600 }, (_, n) => `Task ${n}`);
  await a.save(...titles.map((title) => createRecord('item', randomUUID(), { title })));
  await a.until(() => a.engine.status().refusal);
  expect(a.engine.status()).toMatchObject({ link: 'live', refusal: { code: 'account_full' } });
  await a.editItem(large, { priority: 1 });
  await a.save(deleteRecord('item', large));
  await b.until(() => !b.item(large) && titlesOn(b).includes('Task 0'));

  Object.assign(settings, { ACCOUNT_MB });
  await a.restart();
  await reconnect(a, b);
  expect(b.all('item')).toHaveLength(601);
  expect(seen.flatMap(({ failed }) => failed)).toEqual([]);
});

test('A first sync whose page takes too long is loading, not offline, and shows progress', async () => {
  const a = await openDevice(backend.url);
  const titles = Array.from({ length: 300 }, (_, n) => `Task ${n}`);
  await a.save(...titles.map((title) => createRecord('item', randomUUID(), { title })));
  await a.inStep();

  const b = await openDevice(backend.url, { email: a.email, offline: true });
  vi.spyOn(b.client, 'pull').mockRejectedValueOnce(unreachable(CLIENT_CODES.timedOut));
  expect(b.engine.status().lastSyncAt).toBeNull();
  const seen = watchStatus(b);
  await reconnect(b);
  expect([...new Set(seen.map(({ firstSyncCount }) => firstSyncCount))]).toEqual([0, 200, null]);

  const { lastSyncAt } = b.engine.status();
  b.goOffline();
  await b.restart();
  expect(b.engine.status().lastSyncAt).toBe(lastSyncAt);
  expect(Date.now() - Date.parse(lastSyncAt!)).toBeLessThan(60_000);
});
