import { keepThis } from '@gtd/core/notices/resolve';
import { projectIdFor } from '@gtd/core/records/derivedIds';
import { deleteRecord, deriveRecord, updateRecord } from '@gtd/core/records/edits';
import { expect, test, vi } from 'vitest';
import type { NodeDevice } from '../support/nodeDevice';
import { openPair, pushesWith, reconnect, useStandIn } from './devices';

const backend = useStandIn();
const LONG_NOTE = 'A line of the long note\n'.repeat(2100);
const pushedEntries = () => backend.calls.flatMap(({ body }) => body?.entries ?? []);
const outboxSize = ({ storage }: NodeDevice) =>
  [...storage.values].reduce(
    (sum, [key, text]) => sum + (/:outbox:/.test(key) ? text.length : 0),
    0,
  );

async function pairWithNote(notes: string) {
  const pair = await openPair(backend.url);
  await pair.a.editItem(pair.id, { notes });
  await reconnect(pair.a, pair.b);
  backend.calls.length = 0;
  return pair;
}

test("Under a failed entry for the notes, another device's rename and tick show", async () => {
  const { a, b, id } = await openPair(backend.url);
  backend.refuse(500, pushesWith('Stuck'));
  a.haste = 50;
  await a.editItem(id, { notes: 'Stuck' });
  await a.until(() => a.engine.status().failed.length > 0);
  a.haste = 1;
  await b.editItem(id, { title: 'Renamed', status: 'done', completedAt: new Date().toISOString() });
  await a.until(() => a.item(id)!.status === 'done');
  expect(a.item(id)).toMatchObject({ title: 'Renamed', notes: 'Stuck' });

  // The new title was on screen, so replacing it is no clash.
  await a.editItem(id, { title: 'Renamed again', notes: 'Freed' });
  backend.reset();
  await a.engine.retry(a.engine.status().failed[0]!.entryId);
  await reconnect(a, b);
  expect(b.item(id)).toMatchObject({ title: 'Renamed again', notes: 'Freed', status: 'done' });
  expect(b.all('conflict')).toEqual([]);
});

test.each([
  ['the platform reports it', (device: NodeDevice) => device.goOffline()],
  ['calls just fail', () => backend.drop('before', { path: '/' })],
])('Offline, where %s, the Outbox grows with the change and not the typing', async (_, cut) => {
  const { a, b, id } = await pairWithNote(LONG_NOTE);
  cut(a);
  backend.cutStreams();
  await a.until(() => a.engine.status().link === 'offline');
  await a.editItem(id, { priority: 2 });
  expect(outboxSize(a)).toBeLessThan(1000);

  for (let typed = 5; typed <= 300; typed += 5) {
    await a.editItem(id, { notes: LONG_NOTE + 'x'.repeat(typed) });
    await a.editItem(id, { title: `Draft ${typed}` });
  }
  await vi.waitFor(() => expect(outboxSize(a)).toBeLessThan(LONG_NOTE.length * 1.1));
  expect(a.engine.waiting(5)).toMatchObject([{ entity: 'item', record: { title: 'Draft 300' } }]);

  await a.restart({ killed: true });
  backend.reset();
  await reconnect(a, b);
  expect(new Set(pushedEntries().map(({ entryId }) => entryId)).size).toBe(3);
  expect(b.item(id)).toMatchObject({ notes: LONG_NOTE + 'x'.repeat(300), priority: 2 });
});

test('A draft leaves alone an entry that may have been sent', async () => {
  const { a, b, id } = await pairWithNote('one');
  backend.drop('after', { path: '/sync/push', times: 1 });
  const reply = vi.spyOn(a.client, 'push');
  await a.editItem(id, { notes: 'one\ntwo' });
  await vi.waitFor(() => expect(reply).toHaveBeenCalled(), { interval: 1 });
  await a.editItem(id, { notes: 'one\ntwo\nthree' });
  await reconnect(a, b);

  const sent = pushedEntries().map(({ payload }) => payload.notes);
  expect(sent.filter((notes) => notes === 'one\ntwo')).toHaveLength(2);
  expect(b.item(id)!.notes).toBe('one\ntwo\nthree');
});

test('Drafts that replaced each other still merge from the text that they began with', async () => {
  const { a, b, id } = await pairWithNote('milk\neggs\nbread');
  a.goOffline();
  for (const first of ['m', 'oat m', 'oat milk']) {
    await a.save(updateRecord('item', id, { notes: `${first}\neggs\nbread` }));
  }
  await b.editItem(id, { notes: 'milk\neggs\nbread\ntea' });
  await reconnect(b, a);
  expect(b.item(id)!.notes).toBe('oat milk\neggs\nbread\ntea');
  expect(b.all('conflict')).toEqual([]);
});

test('A draft that could not be stored leaves the one before it', async () => {
  const { a, b, id } = await pairWithNote('');
  a.goOffline();
  await a.editItem(id, { notes: 'Kept' });
  a.storage.full = true;
  await expect(a.editItem(id, { notes: 'Kept, and more' })).rejects.toThrow('full');
  a.storage.full = false;
  await reconnect(a, b);
  expect(b.item(id)!.notes).toBe('Kept');
});

test('A save that is being stored does not split the conversion before it', async () => {
  const { a, b, id } = await pairWithNote('first');
  const projectId = projectIdFor(id);
  a.goOffline();
  b.goOffline();
  await b.editItem(id, { notes: 'first\nfrom B' });
  await a.save(
    deriveRecord('project', projectId, { name: 'Plumbing', notes: 'first' }, ['name', 'notes']),
    deleteRecord('item', id),
  );
  const set = a.storage.set.bind(a.storage);
  const slowWrite = vi.spyOn(a.storage, 'set').mockImplementationOnce(async (key, value) => {
    await vi.waitFor(() => expect(pushedEntries()).not.toEqual([]), 10_000);
    await reconnect(b);
    return set(key, value);
  });
  const saved = a.save(updateRecord('project', projectId, { name: 'Pipes' }));
  await vi.waitFor(() => expect(slowWrite).toHaveBeenCalled());
  a.goOnline();
  await saved;
  await reconnect(a, b);
  expect(b.all('project')).toMatchObject([{ name: 'Pipes', notes: 'first\nfrom B' }]);
  expect(b.all('conflict')).toEqual([]);
});

test('A notice takes no answer while a waiting edit hides the text that won', async () => {
  const { a, b, id } = await pairWithNote('Milk');
  a.goOffline();
  a.clockAheadMs = -5000;
  const basedOn = a.engine.versionOf('item', id, 'notes');
  await a.editItem(id, { notes: 'Oat milk' });
  a.clockAheadMs = 0;
  await b.editItem(id, { notes: 'Soy milk' });
  await reconnect(b, a);
  a.goOffline();
  await a.save(
    updateRecord('item', id, { notes: 'Oat milk\nTea' }, basedOn, { notes: 'Oat milk' }),
  );
  const [notice] = a.all('conflict');
  await expect(a.save(...keepThis(notice!.id))).rejects.toThrow('has not synced yet');

  await reconnect(a, b);
  expect(a.item(id)!.notes).toBe('Soy milk\nTea');
  expect(a.all('conflict')).toMatchObject([{ losingFields: { notes: 'Oat milk' } }]);
  await a.save(...keepThis(notice!.id));
  expect(a.all('conflict')).toEqual([]);
});
