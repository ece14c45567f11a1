import { randomUUID } from 'node:crypto';
import { changeGreenSettings } from '@gtd/core/greenDays/edits';
import { deleteRecord, deriveRecord, restoreRecord } from '@gtd/core/records/edits';
import { expect, test, vi } from 'vitest';
import type { NodeDevice } from '../support/nodeDevice';
import { openDevice, openPair, reconnect, titlesOn, useStandIn } from './devices';

const backend = useStandIn();
const awaiting = (device: NodeDevice) => device.engine.status().awaitingUpdate;

/** Has the backend seem older to one device. Gives the function that updates it. */
function ageBackend({ client }: NodeDevice, asUnderstood: (entry) => object) {
  const { push } = client;
  const spy = vi
    .spyOn(client, 'push')
    .mockImplementation((request) =>
      push({ ...request, entries: request.entries.map(asUnderstood) }),
    );
  return () => {
    spy.mockRestore();
    backend.cutStreams();
  };
}

/** What 1.0.0 makes of `energy`, a field of a made-up later release. */
const withoutEnergy = ({ payload: { energy, ...payload }, ...entry }) => ({
  ...entry,
  payload,
  changed: entry.changed?.map((name) => (name === 'energy' ? 'version' : name)),
});

/** As if the priority 3 were new, so that the backend rejects it. */
const withoutPriority3 = (entry) =>
  entry.payload.priority === 3 ? { ...entry, payload: { ...entry.payload, priority: 9 } } : entry;

test('A field that the backend drops waits for its update, while other changes flow', async () => {
  const { a, b, id } = await openPair(backend.url);
  const update = ageBackend(a, withoutEnergy);
  const made = randomUUID();
  await a.editItem(id, { energy: 'low', notes: 'Known' });
  await a.save(deriveRecord('item', made, { title: 'Next instance', energy: 'some' }, []));
  await a.until(() => awaiting(a).length === 2);
  await a.editItem(id, { energy: 'high' });
  await a.editItem(id, { title: 'Renamed' });
  await b.until(() => b.item(id)!.title === 'Renamed' && b.item(made));
  expect(b.item(id)!.notes).toBe('Known');

  await a.restart({ killed: true });
  await a.until(() => a.engine.status().link === 'live' && awaiting(a).length === 2);
  expect(a.engine.status()).toMatchObject({ pending: 2, failed: [] });
  expect(a.item(id)).toMatchObject({ energy: 'high', title: 'Renamed' });

  update();
  await reconnect(a, b);
  expect([b.item(id)!.energy, b.item(made)!.energy]).toEqual(['high', 'some']);
  expect(b.all('conflict')).toEqual([]);
});

test('Such a field rests with its record in the Trash, and comes back with it', async () => {
  const { a, b, id } = await openPair(backend.url);
  const update = ageBackend(a, withoutEnergy);
  await a.editItem(id, { energy: 'low' });
  await a.until(() => awaiting(a).length > 0);
  await a.save(deleteRecord('item', id));
  await a.inStep();
  expect(awaiting(a)).toEqual([]);

  update();
  await a.restart();
  await reconnect(a, b);
  expect(titlesOn(b)).toEqual([]);
  await a.save(restoreRecord('item', id));
  await b.until(() => b.item(id)?.energy === 'low');
});

test('A value that the backend rejects waits likewise, and never fails', async () => {
  const { a, b, id } = await openPair(backend.url);
  const update = ageBackend(a, withoutPriority3);
  a.goOffline();
  await a.editItem(id, { priority: 3 });
  await a.editItem(id, { title: 'Renamed' });
  const made = await a.create('item', { title: 'New', priority: 3 });
  const mended = await a.create('item', { title: 'Mended', priority: 3 });
  a.goOnline();
  await a.until(() => a.engine.status().link === 'live' && awaiting(a).length === 3);
  await a.editItem(mended, { priority: 2 });
  await b.until(() => titlesOn(b).join() === 'Mended,Renamed');
  expect(a.engine.status().failed).toEqual([]);
  expect(awaiting(a)[0]!.error.message).toContain('needs updating');

  update();
  await reconnect(a, b);
  expect([b.item(id)!.priority, b.item(made)!.priority]).toEqual([3, 3]);
});

/** Rewrites the stored records as an earlier app would have left them. */
async function storeAsEarlier(device: NodeDevice, change: (file) => void) {
  await device.engine.close();
  for (const [key, text] of device.storage.values) {
    if (!key.includes(':records:')) continue;
    const file = JSON.parse(text);
    change(file);
    device.storage.values.set(key, JSON.stringify(file));
  }
}

test.each([
  ['an app that names the kinds it knew', (kinds) => kinds?.filter((kind) => kind !== 'project')],
  ['1.0.0, which does not', () => undefined],
])('A kind of record that was passed over is there after upgrading %s', async (_, known) => {
  const a = await openDevice(backend.url);
  await a.create('project', { name: 'Of a later kind' });
  await reconnect(a);
  await storeAsEarlier(a, (file) => {
    file.records = file.records.filter(([entity]) => entity !== 'project');
    file.checkpoint.entities = known(file.checkpoint.entities);
  });
  await a.restart();
  await a.inStep();
  expect(a.all('project')).toMatchObject([{ name: 'Of a later kind' }]);

  // That is done once.
  const pulls = vi.spyOn(a.client, 'pull');
  await a.restart();
  await a.inStep();
  expect(pulls.mock.calls[0]![0].cursor).toBeDefined();
});

test('Older records get their defaults, and later values block no edit', async () => {
  const { a, id } = await openPair(backend.url);
  a.goOffline();
  await storeAsEarlier(a, ({ records }) => {
    for (const [entity, record] of records) {
      if (entity !== 'item') continue;
      delete record.priority;
      record.kind = 'habit';
    }
    records.push(['laterKind', { id: randomUUID(), version: 1 }]);
  });
  await a.restart();
  await a.editItem(id, { title: 'Edited' });
  expect(a.item(id)).toMatchObject({ priority: 0, kind: 'habit', title: 'Edited' });
});

test("A device that lacks the account's time zone can change the Green Day rule", async () => {
  const a = await openDevice(backend.url);
  a.goOffline();
  await storeAsEarlier(a, ({ records }) => {
    for (const [entity, record] of records) if (entity === 'user') record.timezone = 'Mars/Gale';
  });
  await a.restart();
  for (const change of [{ rule: 'minutes' }, { threshold: 45 }] as const) {
    const [user] = a.all('user');
    const now = new Date().toISOString();
    const input = { records: a.engine.records, user: user!, now, newId: randomUUID };
    await a.save(...changeGreenSettings(input, change));
  }
  expect(a.all('user')).toMatchObject([
    { greenRule: 'minutes', greenThreshold: 45, timezone: 'Mars/Gale' },
  ]);
});
