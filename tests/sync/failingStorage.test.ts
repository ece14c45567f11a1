import { setTimeout as sleep } from 'node:timers/promises';
import { deleteRecord } from '@gtd/core/records/edits';
import { DAY_MS } from '@gtd/core/time/units';
import { expect, test, vi } from 'vitest';
import { LongTexts } from '@/services/storage/longTexts';
import { tearProof } from '@/services/storage/tearProof';
import { MemoryStore } from '../support/memoryStore';
import type { NodeDevice } from '../support/nodeDevice';
import { openDevice, openPair, reconnect, titlesOn, useStandIn } from './devices';

const backend = useStandIn();
const everythingOn = ({ storage }: NodeDevice) => [...storage.values.values()].join();

const DAMAGES = [
  ['cut short', (text: string) => text.slice(0, -20)],
  ['of the wrong shape', (text: string) => text.replace(/"(records|entries)":/, '"other":')],
] as const;

/** Damages each stored value that holds these words. */
async function damage(device: NodeDevice, words: string, spoil: (text: string) => string) {
  await device.engine.close();
  const { values } = device.storage;
  for (const [key, text] of values) if (text.includes(words)) values.set(key, spoil(text));
}

test.each(DAMAGES)('Confirmed records that are %s are fetched again', async (_, spoil) => {
  const { a, b, id } = await openPair(backend.url);
  await a.create('item', { title: 'Sound' });
  await reconnect(a, b);
  b.goOffline();
  await b.editItem(id, { notes: 'Waiting' });
  await damage(b, 'Call plumber', spoil);
  await b.restart();
  await b.restart();
  expect(b.engine.status()).toMatchObject({ hasAllRecords: false, pending: 1, damaged: [] });

  await reconnect(b, a);
  b.goOffline();
  await b.restart();
  expect(titlesOn(b)).toEqual(['Call plumber', 'Sound']);
  expect(a.item(id)).toMatchObject({ title: 'Call plumber', notes: 'Waiting' });
  expect(b.engine.status().hasAllRecords).toBe(true);
});

test.each(DAMAGES)('An Outbox value that is %s is set aside until discarded', async (_, spoil) => {
  const a = await openDevice(backend.url, { offline: true });
  await a.create('item', { title: 'Sound' });
  await a.create('item', { title: 'Precious' });
  await damage(a, 'Precious', spoil);
  await a.restart();
  await a.create('item', { title: 'Later' });
  await reconnect(a);
  await a.restart();
  expect(titlesOn(a)).toEqual(['Later', 'Sound']);
  const { damaged } = a.engine.status();
  expect(damaged).toMatchObject([{ text: expect.stringContaining('Precious') }]);

  await a.engine.discardDamaged(damaged[0]!.number);
  await vi.waitFor(() => expect(a.engine.status().damaged).toEqual([]));
  expect(everythingOn(a)).not.toContain('Precious');
});

test('On iOS no write can be torn, and a torn removal is a removal', async () => {
  const disk = new MemoryStore();
  const set = disk.set.bind(disk);
  disk.set = async (key, value) => void (disk.tear(key, value) || set(key, value));
  await tearProof(disk).set('draft', 'long '.repeat(500));
  const afterRestart = tearProof(disk);
  await afterRestart.get('draft');
  await afterRestart.set('draft', 'short ');
  expect(await tearProof(disk).get('draft')).toBe('short ');

  const a = await openDevice(backend.url, { offline: true });
  await a.create('item', { title: 'On its way out', notes: 'long '.repeat(500) });
  for (const key of a.storage.values.keys()) a.storage.tear(key);
  await a.restart({ killed: true });
  expect(a.engine.status()).toMatchObject({ pending: 0, damaged: [] });
});

test('A draft of any length can be read back on Android', async () => {
  const disk = new MemoryStore(new Map([['app:tooLarge', 'x'.repeat(3_000_000)]]));
  const texts = new LongTexts(disk, 'app:');
  const draft = `a${'📦'.repeat(700_000)}`;
  await texts.write('draft', draft);
  expect([...disk.values.values()].every((part) => part.isWellFormed())).toBe(true);
  const afterRestart = new LongTexts(disk, 'app:');
  expect((await afterRestart.readAll()).draft === draft).toBe(true);

  await afterRestart.write('draft', 'short');
  await afterRestart.write('tooLarge', '');
  expect(disk.values).toEqual(new Map([['app:draft', 'short']]));
});

test("After 30 days a tombstone's content is gone from the device, unless a notice needs it", async () => {
  const { a, b, id } = await openPair(backend.url);
  const contested = await a.create('item', { title: 'Contested' });
  await reconnect(a, b);
  b.goOffline();
  const away = await openDevice(backend.url, { email: a.email });
  away.goOffline();
  await away.editItem(id, { notes: 'Arrives after the purge' });
  await b.editItem(contested, { notes: 'Lost to the deletion' });
  a.clockAheadMs = 1000;
  await a.save(deleteRecord('item', id), deleteRecord('item', contested));
  await reconnect(a, b);

  // A clock that is wrong erases nothing.
  b.haste = 1000;
  b.clockAheadMs = 365 * DAY_MS;
  b.goOffline();
  await b.restart();
  await sleep(100);
  expect(b.engine.records.get('item', id)).toMatchObject({ title: 'Call plumber' });

  b.haste = 1;
  b.clockAheadMs = 32 * DAY_MS;
  backend.clock.advance(31 * DAY_MS);
  await b.restart();
  await b.create('item', { title: 'A month later' });
  await reconnect(b);
  b.goOffline();
  b.haste = 1000;
  await b.restart();
  await vi.waitFor(() => expect(everythingOn(b)).not.toContain('Call plumber'), 20_000);
  expect(b.engine.records.get('item', id)).toMatchObject({ purged: true });
  expect(everythingOn(b)).toContain('Contested');

  // An edit that loses to the deletion raises a notice, for which the content is fetched again.
  b.haste = 1;
  await reconnect(away, b);
  await b.restart();
  await b.inStep();
  expect(b.engine.records.get('item', id)).toMatchObject({ title: 'Call plumber' });
});
