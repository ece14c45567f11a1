import { setTimeout as sleep } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS } from '@gtd/core/time/units';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eraseAccountStorage } from '@/services/sync/accountStorage';
import type { NodeDevice } from '../support/nodeDevice';
import { startProxy } from '../support/proxy';
import { openDevice, openPair, titlesOn, useStandIn } from './devices';

const backend = useStandIn();
const TWO_SECONDS = 2000;
const linkIs = (device: NodeDevice, link: string) =>
  device.until(() => device.engine.status().link === link);
const signedOut = (device: NodeDevice, reason: string) =>
  vi.waitFor(() => expect(device.events).toEqual([{ type: 'signedOut', reason }]), 20_000);

test('Acceptance check 4: an edit reaches the other device within two seconds', async () => {
  const { a, b, id } = await openPair(backend.url);
  await a.editItem(id, { title: 'Call the plumber' });
  await b.until(() => b.item(id)!.title === 'Call the plumber', TWO_SECONDS);
});

test('On reconnecting, a device pushes, then pulls, then opens the stream', async () => {
  const a = await openDevice(backend.url, { offline: true });
  await a.create('item', { title: 'Offline' });
  backend.calls.length = 0;
  a.goOnline();
  await a.inStep();
  const paths = new Set(backend.calls.map(({ path }) => path));
  expect([...paths]).toEqual(['/health', '/sync/push', '/sync/pull', '/sync/stream']);
});

test('Where sockets are blocked it polls, and returns to the stream when it can', async () => {
  const { a, b, id } = await openPair(backend.url);
  backend.blockStream();
  await linkIs(b, 'polling');
  await a.editItem(id, { title: 'Polled' });
  await b.until(() => b.item(id)!.title === 'Polled', TWO_SECONDS);
  backend.reset();
  await linkIs(b, 'live');
});

test('A link that returns with no platform event is back in step within two seconds', async () => {
  const proxy = await startProxy(backend.url);
  onTestFinished(proxy.stop);
  const { a, b, id } = await openPair(backend.url, { via: proxy.url });
  proxy.cut();
  await linkIs(b, 'offline');
  await a.editItem(id, { title: 'During the cut' });
  await b.editItem(id, { notes: 'From B' });
  await sleep(1500);

  proxy.restore();
  const hasBoth = (device: NodeDevice) => () =>
    device.item(id)!.title === 'During the cut' && device.item(id)!.notes === 'From B';
  await Promise.all([a, b].map((device) => device.until(hasBoth(device), TWO_SECONDS)));
});

test('A socket that has gone silent is given up', async () => {
  const { a, b, id } = await openPair(backend.url);
  b.haste = 50;
  await a.editItem(id, { title: 'Heard' });
  await b.until(() => b.item(id)!.title === 'Heard');
  b.socket!.removeAllListeners('message');
  await a.editItem(id, { title: 'Not heard' });
  await b.until(() => b.item(id)!.title === 'Not heard');
});

test("A socket that does not echo the device's own push is given up long before that", async () => {
  const { a, b, id } = await openPair(backend.url);
  b.socket!.removeAllListeners('message');
  b.haste = 10;
  await a.create('item', { title: 'Not heard' });
  await b.editItem(id, { priority: 1 });
  await b.until(() => titlesOn(b).includes('Not heard'));
});

const page = { type: 'changes', changes: [], cursor: '999', mark: '999.a', more: false };

test.each([
  'not JSON',
  'null',
  ...[{ cursor: 999 }, { mark: null }, { more: 'no' }, { changes: {} }, { changes: [null] }].map(
    (fault) => JSON.stringify({ ...page, ...fault }),
  ),
])('A socket that brings %s is given up, and nothing is skipped', async (text) => {
  const { a, b, id } = await openPair(backend.url);
  const { socket } = b;
  socket!.emit('message', Buffer.from(text), false);
  expect(socket!.readyState).toBe(socket!.CLOSING);
  await a.editItem(id, { title: 'After it' });
  await b.until(() => b.item(id)!.title === 'After it');
});

test('A backend that answers while the platform says offline is still used', async () => {
  const { a, b, id } = await openPair(backend.url);
  const { socket } = b;
  b.haste = 10;
  b.engine.setConditions({ online: false, foreground: true });
  expect(b.engine.status().link).toBe('offline');
  expect(socket!.readyState).toBe(socket!.CLOSING);
  await b.editItem(id, { title: 'Over the LAN' });
  await a.until(() => a.item(id)!.title === 'Over the LAN');
});

test('A reminder on the stream is passed on', async () => {
  const { a, b, id } = await openPair(backend.url);
  const at = new Date(Date.now() + MINUTE_MS).toISOString();
  await a.editItem(id, { reminderAt: at });
  await a.inStep();
  backend.clock.advance(MINUTE_MS + 1);
  await backend.pushDueReminders();
  await vi.waitFor(
    () => expect(b.events).toEqual([{ type: 'reminder', entity: 'item', id, at }]),
    20_000,
  );
});

test('A refused refresh ends the session and keeps the Outbox', async () => {
  const a = await openDevice(backend.url);
  backend.force(401);
  await a.create('item', { title: 'Kept' });
  await signedOut(a, 'expired');
  backend.reset();
  await a.engine.close();

  const again = await openDevice(backend.url, { email: a.email, storage: a.storage });
  expect(again.all('item')).toMatchObject([{ title: 'Kept', version: 1 }]);
});

test.each([
  ['gets no answer', () => backend.drop('before', { path: '/auth/refresh', times: 3 })],
  ['loses its reply', () => backend.drop('after', { path: '/auth/refresh', times: 3 })],
  ['meets a 500', () => backend.refuse(500, { path: '/auth/refresh', times: 8 })],
])('A refresh that %s signs no one out and costs no attempt', async (_, fault) => {
  const a = await openDevice(backend.url);
  const failures: unknown[] = [];
  a.engine.subscribe((event) => event.type === 'status' && failures.push(...event.status.failed));
  a.haste = 10;
  backend.clock.advance(HOUR_MS);
  fault();
  await a.create('item', { title: 'Kept' });
  await a.inStep();
  expect([...a.events, ...failures]).toEqual([]);
});

test('A 410 from something other than a deleted account only signs out', async () => {
  const a = await openDevice(backend.url);
  backend.refuse(410, { path: '/sync/push' });
  await a.create('item', { title: 'Kept' });
  await signedOut(a, 'gone');
});

test('Acceptance check 12: deletion signs out every device, and storage can be erased', async () => {
  const { a, b } = await openPair(backend.url);
  const neighbour = await openDevice(backend.url, { storage: b.storage, offline: true });
  await neighbour.create('item', { title: 'Of another account' });
  b.goOffline();
  await a.client.requestDeletion();
  await signedOut(a, 'accountDeleted');
  b.goOnline();
  await signedOut(b, 'accountDeleted');

  await b.engine.close();
  await eraseAccountStorage(b.storage, backend.url, b.session.user.id);
  const left = [...b.storage.values.values()].join();
  expect(left).not.toContain('Call plumber');
  expect(left).toContain('Of another account');
});
