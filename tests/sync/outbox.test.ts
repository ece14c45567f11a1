import { randomUUID } from 'node:crypto';
import { createRecord, deleteRecord, updateRecord } from '@gtd/core/records/edits';
import { expect, test, vi } from 'vitest';
import type { NodeDevice } from '../support/nodeDevice';
import { openDevice, openPair, pushesWith, reconnect, titlesOn, useStandIn } from './devices';

const backend = useStandIn();
const failedOn = (device: NodeDevice) => device.engine.status().failed;

/** Has the server reject stored entries, as if an older app had allowed a priority of 3 to be 9. */
async function spoilOutbox(device: NodeDevice) {
  await device.engine.close();
  const { values } = device.storage;
  for (const [key, text] of values)
    values.set(key, text.replaceAll('"priority":3', '"priority":9'));
  await device.restart();
  device.haste = 50;
}

/** Three captures made offline, of which the second will be rejected. */
async function withRejectedEntry() {
  const { a, b } = await openPair(backend.url);
  a.goOffline();
  await a.create('item', { title: 'First' });
  const id = await a.create('item', { title: 'Second', priority: 3 });
  await a.create('item', { title: 'Third' });
  await spoilOutbox(a);
  a.goOnline();
  await a.until(() => failedOn(a).length > 0);
  return { a, b, id };
}

test('Acceptance check 5: pending counts records, survives a kill, and clears online', async () => {
  const { a, b } = await openPair(backend.url);
  a.goOffline();
  for (const title of ['1', '2', '3'])
    await a.editItem(await a.create('item', { title }), { priority: 1 });
  await a.restart({ killed: true });
  expect(a.engine.status()).toMatchObject({ link: 'offline', pending: 3, failed: [] });

  await reconnect(a, b);
  expect(titlesOn(b)).toEqual(['1', '2', '3', 'Call plumber']);
  await vi.waitFor(() => expect([...a.storage.values.keys()].join()).not.toContain('outbox'));
});

test('an entry that is refused for good fails alone, after five attempts', async () => {
  const { a, b, id } = await withRejectedEntry();
  await b.until(() => b.all('item').length === 3);
  expect(titlesOn(b)).toEqual(['Call plumber', 'First', 'Third']);
  expect(backend.calls.filter(({ body }) => JSON.stringify(body)?.includes('Second'))).toHaveLength(
    5,
  );

  const failed = [{ id, payload: { title: 'Second' }, error: { field: 'priority' } }];
  expect(a.engine.status()).toMatchObject({ pending: 1, failed });
  await a.restart();
  expect(a.engine.status()).toMatchObject({ pending: 1, failed });
});

test('Discard removes a failed entry and what it showed, for good', async () => {
  const { a, id } = await withRejectedEntry();
  await a.engine.discard(failedOn(a)[0]!.entryId);
  expect(a.item(id)).toBeUndefined();
  await a.restart({ killed: true });
  expect(a.item(id)).toBeUndefined();
  expect(failedOn(a)).toEqual([]);
});

test('An edit replaces a rejected entry and those behind it, with all their changes', async () => {
  const { a, b, id } = await openPair(backend.url);
  a.goOffline();
  await a.editItem(id, { priority: 3, notes: 'Rejected with the priority' });
  await a.editItem(id, { waitingOn: 'Held behind it' });
  await spoilOutbox(a);
  a.goOnline();
  await a.until(() => failedOn(a).length > 0);

  a.goOffline();
  await a.editItem(id, { priority: 2 });
  await a.restart({ killed: true });
  expect(failedOn(a)).toEqual([]);
  await reconnect(a, b);
  expect(b.item(id)).toMatchObject({
    version: 2,
    priority: 2,
    notes: 'Rejected with the priority',
    waitingOn: 'Held behind it',
  });
});

test('A delete waits behind a failed entry, and goes once that is discarded', async () => {
  const { a, b, id } = await openPair(backend.url);
  a.goOffline();
  await a.editItem(id, { priority: 3 });
  await spoilOutbox(a);
  a.goOnline();
  await a.until(() => failedOn(a).length > 0);
  await a.save(deleteRecord('item', id));
  await a.engine.discard(failedOn(a)[0]!.entryId);
  await b.until(() => !b.item(id));
});

test.each([
  ['answered with 500', () => backend.refuse(500, pushesWith('Poison'))],
  ['dropped', () => backend.drop('before', pushesWith('Poison'))],
])('A batch that is %s is split, so one entry fails alone; Retry sends it', async (_, fault) => {
  const { a, b } = await openPair(backend.url);
  a.goOffline();
  const titles = Array.from({ length: 40 }, (_, n) => (n === 17 ? 'Poison' : `Task ${n}`));
  await a.save(...titles.map((title) => createRecord('item', randomUUID(), { title })));
  fault();
  a.haste = 50;
  a.goOnline();
  await a.until(() => failedOn(a).length > 0 && a.engine.status().pending === 1);
  expect(failedOn(a)).toMatchObject([{ payload: { title: 'Poison' } }]);
  await b.until(() => b.all('item').length === 40);

  backend.reset();
  await a.engine.retry(failedOn(a)[0]!.entryId);
  await b.until(() => titlesOn(b).includes('Poison'));
});

test.each([
  ['start', (device: NodeDevice) => device.restart()],
  ['reconnect', () => backend.cutStreams()],
])('An entry that failed on a server fault is tried again at the next %s', async (_, occasion) => {
  const a = await openDevice(backend.url);
  a.haste = 50;
  backend.refuse(503, { path: '/sync/push' });
  await a.create('item', { title: 'Patient' });
  await a.until(() => failedOn(a).length > 0);
  await a.until(() => a.engine.status().link === 'live');
  a.haste = 1;
  backend.reset();
  await occasion(a);
  await a.inStep();
});

test.each([
  ['a backend that is down', () => backend.refuse(502, { path: '/' })],
  ['429', () => backend.refuse(429, { path: '/sync/push' })],
  ['401 with a good session', () => backend.force(401, { path: '/sync' })],
  ["a captive portal's page", (device: NodeDevice) => (device.behindPortal = true)],
])('Meeting %s costs no attempt and loses nothing', async (_, fault) => {
  const { a, b, id } = await openPair(backend.url);
  a.haste = 50;
  fault(a);
  await a.save(updateRecord('item', id, { title: 'Kept' }));
  const pushes = () => a.calls.filter((call) => call === 'POST /sync/push').length;
  await vi.waitFor(() => expect(pushes()).toBeGreaterThan(14), { timeout: 20_000 });
  expect(a.engine.status()).toMatchObject({ pending: 1, failed: [] });
  expect(a.events).toEqual([]);

  a.haste = 1;
  a.behindPortal = false;
  backend.reset();
  await b.until(() => b.item(id)!.title === 'Kept');
});

test('Where all calls but /health are dropped, an entry uses up its attempts', async () => {
  const a = await openDevice(backend.url, { offline: true });
  await a.create('item', { title: 'Dropped' });
  backend.drop('before');
  a.haste = 50;
  a.goOnline();
  await a.until(() => failedOn(a).length > 0);
  backend.reset();
  await a.inStep();
});

test('An Outbox larger than a request goes in batches that fit', async () => {
  const a = await openDevice(backend.url, { offline: true });
  // Each of these characters takes six bytes in JSON.
  const notes = '\u0001'.repeat(100_000);
  for (let n = 0; n < 16; n++) await a.create('item', { title: `Essay ${n}`, notes });
  await reconnect(a);
  // Before the first push, and after none that failed.
  expect(a.calls.lastIndexOf('GET /health')).toBeLessThan(a.calls.indexOf('POST /sync/push'));
  await a.restart();
  expect(a.all('item').filter((item) => item.notes === notes)).toHaveLength(16);
  const sizes = [...a.storage.values.values()].map((text) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(1_300_000);
});

test('With a full disk, incoming changes show, and are stored once there is room', async () => {
  const { a, b, id } = await openPair(backend.url);
  b.storage.full = true;
  b.haste = 10;
  await a.editItem(id, { title: 'Not stored yet' });
  await b.until(() => b.engine.status().storageFault && b.item(id)!.title === 'Not stored yet');
  b.storage.full = false;
  await b.until(() => !b.engine.status().storageFault);
  b.goOffline();
  await b.restart({ killed: true });
  expect(b.item(id)!.title).toBe('Not stored yet');
});
