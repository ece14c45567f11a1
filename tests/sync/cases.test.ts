import { randomUUID } from 'node:crypto';
import { byOrder } from '@gtd/core/actions/ordering';
import { createRecord, deleteRecord } from '@gtd/core/records/edits';
import { getLive } from '@gtd/core/records/reader';
import { DAY_MS, HOUR_MS } from '@gtd/core/time/units';
import { expect, test } from 'vitest';
import { openDevice, openPair, reconnect, titlesOn, useStandIn } from './devices';

const backend = useStandIn();

test.each(['A', 'B'])('Acceptance check 6: the newer edit wins when %s made it', async (newer) => {
  const { a, b, id } = await openPair(backend.url);
  a.goOffline();
  b.goOffline();
  (newer === 'A' ? b : a).clockAheadMs = -5000;
  await a.editItem(id, { title: 'A' });
  await b.editItem(id, { title: 'B' });
  await reconnect(a, b);

  for (const device of [a, b]) {
    expect(device.item(id)!.title).toBe(newer);
    const losingFields = { title: newer === 'A' ? 'B' : 'A' };
    expect(device.all('conflict')).toMatchObject([{ recordId: id, losingFields }]);
  }
  expect(a.events).toEqual([]);
  expect(b.events).toEqual([{ type: 'staleWrite', entity: 'item', id }]);
});

test.each(['A', 'B'])('edits of different fields both survive, %s first', async (first) => {
  const { a, b, id } = await openPair(backend.url);
  a.goOffline();
  b.goOffline();
  await a.editItem(id, { notes: 'Ask about the boiler' });
  await b.editItem(id, { priority: 3 });
  const order = first === 'A' ? [a, b] : [b, a];
  await reconnect(...order);

  for (const device of order) {
    expect(device.item(id)).toMatchObject({ notes: 'Ask about the boiler', priority: 3 });
    expect(device.all('conflict')).toEqual([]);
  }
  expect(order[1]!.events).toMatchObject([{ type: 'staleWrite' }]);
});

test('a push whose reply is lost leaves one record and no notice', async () => {
  const a = await openDevice(backend.url, { offline: true });
  const id = await a.create('item', { title: 'Plumber' });
  await a.editItem(id, { kind: 'action' });
  await a.editItem(id, { title: 'Call plumber' });
  expect(a.engine.status()).toMatchObject({ link: 'offline', pending: 1 });

  backend.drop('after', { path: '/sync/push', times: 1 });
  await reconnect(a);
  expect(backend.calls.filter(({ path }) => path === '/sync/push')).toHaveLength(2);
  expect(a.all('item')).toMatchObject([{ id, kind: 'action', title: 'Call plumber', version: 3 }]);
  expect([...a.all('conflict'), ...a.events]).toEqual([]);
});

test("notes typed across a confirmation and another device's change keep both", async () => {
  const { a, b, id } = await openPair(backend.url);
  const basedOn = a.engine.versionOf('item', id, 'notes');
  await a.editItem(id, { notes: 'Ask' }, basedOn);
  await b.editItem(id, { priority: 2 });
  await a.until(() => a.item(id)!.priority === 2);
  await a.editItem(id, { notes: 'Ask about the boiler' }, basedOn);
  await reconnect(a, b);

  expect(b.item(id)).toMatchObject({ notes: 'Ask about the boiler', priority: 2 });
  expect(b.all('conflict')).toEqual([]);
});

test('Text that another device wrote into the field being typed in is kept in a notice', async () => {
  const { a, b, id } = await openPair(backend.url);
  const basedOn = a.engine.versionOf('item', id, 'notes');
  await b.editItem(id, { notes: 'From B' });
  await a.until(() => a.item(id)!.notes === 'From B');
  await a.editItem(id, { notes: 'From A' }, basedOn);
  await reconnect(a, b);

  expect(b.item(id)!.notes).toBe('From A');
  expect(b.all('conflict')).toMatchObject([{ losingFields: { notes: 'From B' } }]);
});

test('a reorder from 40 days away does not bring a purged record back', async () => {
  const { a, b, id } = await openPair(backend.url);
  b.goOffline();
  await a.save(deleteRecord('item', id));
  await a.inStep();
  await b.editItem(id, { sortOrder: 7 });
  await b.create('item', { title: 'Y' });
  backend.clock.advance(40 * DAY_MS);
  await backend.purge();
  await reconnect(b, a);

  expect([titlesOn(a), titlesOn(b)]).toEqual([['Y'], ['Y']]);
  expect(b.engine.records.get('item', id)).toMatchObject({ purged: true });
  expect(b.all('conflict')).toEqual([]);
});

test('a clock that is a year ahead does not beat a later edit', async () => {
  const { a, b, id } = await openPair(backend.url);
  b.goOffline();
  a.clockAheadMs = 365 * DAY_MS;
  await a.editItem(id, { title: 'From A' });
  await a.inStep();
  backend.clock.advance(HOUR_MS);
  b.clockAheadMs = HOUR_MS;
  await b.editItem(id, { title: 'From B' });
  await reconnect(b, a);
  expect([titlesOn(a), titlesOn(b)]).toEqual([['From B'], ['From B']]);
});

test('push, pull and stream that all meet an expired token cause one refresh', async () => {
  const { a, b, id } = await openPair(backend.url);
  b.goOffline();
  backend.clock.advance(HOUR_MS);
  backend.cutStreams();
  const device = { id: a.deviceId, platform: 'ios', pushToken: null } as const;
  await Promise.all([
    a.editItem(id, { title: 'Later' }),
    a.client.pull({}),
    a.client.registerDevice(device),
  ]);
  await a.inStep();

  expect(a.calls.filter((call) => call === 'POST /auth/refresh')).toHaveLength(1);
  expect(a.events).toEqual([]);
  expect(a.item(id)).toMatchObject({ title: 'Later', version: 2 });
});

test('changes pending for one account never reach another, and are not erased', async () => {
  const first = await openDevice(backend.url, { offline: true });
  for (const title of ['1', '2', '3']) await first.create('item', { title });
  await first.engine.close();

  const other = await openDevice(backend.url, { storage: first.storage });
  const sameUserElsewhere = await openDevice('https://other.example.org', {
    via: backend.url,
    email: first.email,
    storage: first.storage,
  });
  for (const device of [other, sameUserElsewhere]) {
    expect(titlesOn(device)).toEqual([]);
    expect(device.calls).not.toContain('POST /sync/push');
  }

  await first.restart();
  expect(first.engine.status().pending).toBe(3);
  await reconnect(first);
  expect(titlesOn(first)).toEqual(['1', '2', '3']);
});

test('two tabs that take turns on one storage each keep their capture', async () => {
  const tab = await openDevice(backend.url, { offline: true });
  await tab.create('item', { title: 'First tab' });
  await tab.engine.close();
  await expect(tab.create('item', { title: 'Too late' })).rejects.toThrow('nothing was saved');

  const { email, storage } = tab;
  const second = await openDevice(backend.url, { email, storage, offline: true });
  await second.create('item', { title: 'Second tab' });
  await second.engine.close();
  await tab.restart();
  expect(titlesOn(tab)).toEqual(['First tab', 'Second tab']);
  expect(tab.engine.status().pending).toBe(2);
});

test('20,000 records survive a restart, and a full disk refuses a capture', async () => {
  const a = await openDevice(backend.url);
  const titles = Array.from({ length: 20_000 }, (_, n) => `Task ${n}`);
  await a.save(...titles.map((title) => createRecord('item', randomUUID(), { title })));
  await a.inStep();
  a.goOffline();
  await a.restart();
  expect(a.all('item')).toHaveLength(20_000);

  a.storage.full = true;
  await expect(a.create('item', { title: 'One more' })).rejects.toThrow('full');
  expect(a.all('item')).toHaveLength(20_000);
  expect(a.engine.status().pending).toBe(0);

  const b = await openDevice(backend.url, { email: a.email, offline: true });
  const counts = new Set<number | null>();
  b.engine.subscribe((event) => event.type === 'status' && counts.add(event.status.firstSyncCount));
  await reconnect(b);
  expect([...counts]).toEqual([5000, 10_000, 15_000, 20_000, null]);
});

test('a cold start with no network and an expired token shows everything', async () => {
  const { a, id } = await openPair(backend.url);
  a.goOffline();
  backend.clock.advance(DAY_MS);
  await a.restart();
  expect(titlesOn(a)).toEqual(['Call plumber']);
  expect(a.engine.status()).toMatchObject({ link: 'offline', firstSyncCount: null });

  await a.editItem(id, { priority: 1 });
  await reconnect(a);
  expect(a.events).toEqual([]);
});

test('a drag on one device and a rename and a tick on the other are all kept', async () => {
  const { a, b, id: neighbour } = await openPair(backend.url);
  const z = await a.create('item', { kind: 'action', title: 'Z', sortOrder: 100 });
  await reconnect(a, b);
  a.goOffline();
  b.goOffline();
  await a.editItem(z, { sortOrder: -100 });
  await b.editItem(z, { title: 'Zebra' });
  await b.editItem(neighbour, { status: 'done', completedAt: new Date().toISOString() });
  await reconnect(a, b);

  for (const device of [a, b]) {
    expect(device.all('item').sort(byOrder)).toMatchObject([
      { title: 'Zebra' },
      { status: 'done' },
    ]);
    expect(device.all('conflict')).toEqual([]);
  }
});

test('an action filed under a context that was deleted meanwhile is left without one', async () => {
  const { a, b, id } = await openPair(backend.url);
  const contextId = await a.create('context', { name: 'Phone' });
  await reconnect(a, b);
  b.goOffline();
  await a.save(deleteRecord('context', contextId));
  await b.editItem(id, { contextId });
  await reconnect(a, b);

  for (const device of [a, b]) {
    expect(device.item(id)).toMatchObject({ kind: 'action', contextId });
    expect(getLive(device.engine.records, 'context', contextId)).toBeUndefined();
  }
});
