import { randomUUID } from 'node:crypto';
import { createRecord } from '@gtd/core/records/edits';
import { expect, test, vi } from 'vitest';
import type { MemoryStore } from '../support/memoryStore';
import type { NodeDevice } from '../support/nodeDevice';
import { openDevice, openPair, reconnect, titlesOn, useStandIn } from './devices';
import { SimulatedServer } from './simulation/server';

// Each of these needs a kill or a restore at one exact moment, which random stories seldom hit.
const backend = useStandIn();

/** Gives the function that puts the server's records back as they are now. */
async function backUp({ session }: NodeDevice) {
  const server = new SimulatedServer(backend.services, session.user.id);
  await server.backUp();
  return () => server.restore(([first]) => first!);
}

test('A kill while a page is being stored skips none of its records', async () => {
  const a = await openDevice(backend.url);
  const notes = 'n'.repeat(90_000);
  const titles = ['1', '2', '3', '4', '5'];
  await a.save(...titles.map((title) => createRecord('item', randomUUID(), { title, notes })));
  await a.inStep();

  const b = await openDevice(backend.url, { email: a.email, offline: true });
  const { storage } = b;
  const disks: MemoryStore[] = [];
  vi.spyOn(storage, 'set').mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    if (key.includes(':records:')) disks.push(storage.copy());
  });
  await reconnect(b);
  await b.engine.close();
  expect(disks.length).toBeGreaterThan(2);
  for (const disk of disks) {
    b.storage = disk;
    await b.restart();
    await b.inStep();
    expect(titlesOn(b)).toEqual(titles);
  }
});

test("A restore between a stream's page and a push's reply skips no record", async () => {
  const { a, b } = await openPair(backend.url);
  const restore = await backUp(a);
  const { push } = a.client;
  vi.spyOn(a.client, 'push').mockImplementationOnce(async (request) => {
    await b.create('item', { title: 'Before the restore' });
    await a.until(() => titlesOn(a).includes('Before the restore'));
    await b.close();
    a.socket!.removeAllListeners('message').removeAllListeners('close');
    await restore();
    const c = await openDevice(backend.url, { email: a.email });
    await c.create('item', { title: 'After the restore' });
    await c.inStep();
    return push(request);
  });
  await a.create('item', { title: 'Crossing' });
  await a.inStep();
  await a.restart();
  await a.inStep();

  const fresh = await openDevice(backend.url, { email: a.email });
  for (const device of [a, fresh]) {
    expect(titlesOn(device)).toEqual([
      'After the restore',
      'Before the restore',
      'Call plumber',
      'Crossing',
    ]);
  }
});

test('A beaten value outlives a restore that comes before its conflict record does', async () => {
  const { a, b, id } = await openPair(backend.url);
  b.goOffline();
  b.clockAheadMs = -5000;
  await b.editItem(id, { title: 'From B' });
  await a.editItem(id, { title: 'From A' });
  await a.inStep();
  await a.close();
  const restore = await backUp(a);

  const { pull } = b.client;
  vi.spyOn(b.client, 'pull').mockImplementationOnce(async (query) => {
    await restore();
    return pull(query);
  });
  await reconnect(b);
  const beaten = b.all('conflict').map(({ losingFields }) => losingFields.title);
  expect([b.item(id)!.title, ...beaten]).toEqual(expect.arrayContaining(['From A', 'From B']));
});
