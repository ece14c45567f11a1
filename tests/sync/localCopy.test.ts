import { randomUUID } from 'node:crypto';
import {
  createRecord,
  deleteRecord,
  deriveRecord,
  restoreRecord,
  updateRecord,
} from '@gtd/core/records/edits';
import { InvalidInput } from '@gtd/core/records/validation';
import { expect, test, vi } from 'vitest';
import type { RecordChange } from '@/services/sync/contract';
import type { MemoryStore } from '../support/memoryStore';
import { openDevice, openPair, reconnect, titlesOn, useStandIn } from './devices';

const backend = useStandIn();
const pushedEntries = () => backend.calls.flatMap(({ body }) => body?.entries ?? []);
const sizeOf = ({ values }: MemoryStore) => [...values.values()].join().length;

test('A save shows before it is stored, and tells of each record once', async () => {
  const a = await openDevice(backend.url, { offline: true });
  const batches: (readonly RecordChange[])[] = [];
  a.engine.records.subscribe((changes) => batches.push(changes));
  const id = randomUUID();
  const saved = a.save(
    createRecord('item', id, { title: ' Milk ' }),
    updateRecord('item', id, { priority: 1 }),
  );
  expect(batches).toMatchObject([
    [{ id, before: undefined, after: { title: 'Milk', priority: 1 } }],
  ]);
  expect(a.storage.values.size).toBe(0);
  await saved;
  expect(a.storage.values.size).toBe(1);
});

test('An action with one invalid edit is refused whole, and names the field', async () => {
  const { a, id } = await openPair(backend.url);
  const refusal = a.save(
    updateRecord('item', id, { notes: 'Fine' }),
    updateRecord('item', id, { title: ' ' }),
  );
  await expect(refusal).rejects.toThrow(InvalidInput);
  await expect(refusal).rejects.toMatchObject({ field: 'title' });
  await expect(a.editItem(randomUUID(), { title: 'Nowhere' })).rejects.toThrow(InvalidInput);
  expect(a.item(id)!.notes).toBe('');
});

test('An edit that changes nothing makes no entry', async () => {
  const { a, id } = await openPair(backend.url);
  a.goOffline();
  await a.editItem(id, { title: ' Call plumber', notes: undefined }, 0);
  await a.save(restoreRecord('item', id), deleteRecord('item', randomUUID()));
  await a.save(deriveRecord('item', id, { title: 'Other' }, []));
  expect(a.engine.status().pending).toBe(0);
});

test('A derived record names what was chosen, and all of its fields over a tombstone', async () => {
  const a = await openDevice(backend.url);
  const id = randomUUID();
  for (const edit of [
    deriveRecord('item', id, { title: 'Copied' }, []),
    deriveRecord('item', id, { title: 'Ignored', notes: 'Chosen' }, ['notes']),
    deleteRecord('item', id),
    deriveRecord('item', id, { title: 'Anew' }, []),
  ]) {
    await a.save(edit);
    await a.inStep();
  }
  expect(pushedEntries().map(({ version, changed }) => [version, changed])).toEqual([
    [0, []],
    [1, ['notes']],
    [2, ['deleted']],
    [3, undefined],
  ]);
  expect(a.item(id)).toMatchObject({ title: 'Anew', notes: '' });
});

test("A draft's older version holds for its own field only", async () => {
  const { a, id } = await openPair(backend.url);
  const basedOn = a.engine.versionOf('item', id, 'notes');
  await a.editItem(id, { priority: 1 });
  await a.inStep();
  a.goOffline();
  await a.editItem(id, { notes: 'Draft' }, basedOn);
  await a.editItem(id, { title: 'Another field' });
  await a.editItem(id, { notes: 'The same field' });
  await reconnect(a);
  expect(pushedEntries().slice(-3)).toMatchObject([{ version: 1 }, { version: 2 }, { version: 1 }]);
});

test("A work session's minutes are there before it syncs", async () => {
  const a = await openDevice(backend.url, { offline: true });
  const id = await a.create('workSession', { startedAt: '2027-01-11T09:00:00.000Z' });
  await a.save(updateRecord('workSession', id, { endedAt: '2027-01-11T09:25:30.000Z' }));
  expect(a.all('workSession')).toMatchObject([{ minutes: 25 }]);
});

test('A save that is built on one that could not be stored is refused with it', async () => {
  const a = await openDevice(backend.url, { offline: true });
  const failing = Promise.reject(new Error('The storage is full.'));
  const id = randomUUID();
  let second: Promise<void> | undefined;
  vi.spyOn(a.storage, 'set').mockImplementationOnce(() => {
    second = a.editItem(id, { notes: 'Built on it' });
    return failing;
  });
  await expect(a.save(createRecord('item', id, { title: 'First' }))).rejects.toThrow('full');
  await expect(second).rejects.toThrow('full');
  await a.create('item', { title: 'Afterwards' });
  expect(titlesOn(a)).toEqual(['Afterwards']);
});

test('An action too large for one key is whole or absent, after a kill at any write', async () => {
  const a = await openDevice(backend.url, { offline: true });
  const { storage } = a;
  const disks: MemoryStore[] = [];
  vi.spyOn(storage, 'set').mockImplementation(async (key, value) => {
    storage.values.set(key, value);
    disks.push(storage.copy());
  });
  const notes = 'n'.repeat(100_000);
  await a.save(
    ...['1', '2', '3'].map((title) => createRecord('item', randomUUID(), { title, notes })),
  );

  const found = [];
  for (const disk of [...disks, storage.copy()]) {
    a.storage = disk;
    await a.restart();
    await a.create('item', { title: 'Next' });
    await a.restart();
    found.push(titlesOn(a).join());
  }
  expect(found).toEqual(['Next', 'Next', 'Next', 'Next', '1,2,3,Next']);
});

test.each([
  ['a read error', (storage: MemoryStore) => (storage.unreadable = true), 'unreadable'],
  [
    'an unknown format',
    (storage: MemoryStore) => rewrite(storage, (text) => text.replace('"format":', '"format":9')),
    'newer version',
  ],
])('Opening fails on %s, and leaves the storage alone', async (_, spoil, message) => {
  const a = await openDevice(backend.url, { offline: true });
  await a.create('item', { title: 'Precious' });
  spoil(a.storage);
  const before = new Map(a.storage.values);
  await expect(a.restart()).rejects.toThrow(message);
  expect(a.storage.values).toEqual(before);
});

function rewrite({ values }: MemoryStore, change: (text: string) => string) {
  for (const [key, text] of values) values.set(key, change(text));
}

test('One change writes little, and many changes do not pile up', async () => {
  const { a, b, id } = await openPair(backend.url);
  const titles = Array.from({ length: 2000 }, (_, n) => `Task ${n}`);
  await a.save(...titles.map((title) => createRecord('item', randomUUID(), { title })));
  await reconnect(a, b);
  await b.restart();
  const sizeBefore = sizeOf(b.storage);
  const writes = vi.spyOn(b.storage, 'set');
  for (let n = 1; n <= 100; n++) {
    await a.editItem(id, { notes: `${n}`.repeat(500) });
    await vi.waitFor(() => expect(writes.mock.lastCall?.[1]).toContain(`"${`${n}`.repeat(500)}"`), {
      interval: 2,
      timeout: 20_000,
    });
  }
  const written = writes.mock.calls.reduce((sum, [, text]) => sum + text.length, 0);
  expect(written / 100).toBeLessThan(sizeBefore / 50);
  expect(sizeOf(b.storage)).toBeLessThan(sizeBefore * 1.05);
  expect(b.storage.values.size).toBeLessThan(25);

  b.goOffline();
  await b.restart();
  expect(b.all('item')).toHaveLength(2001);
  expect(b.item(id)!.notes).toBe('100'.repeat(500));
});
