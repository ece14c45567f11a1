import { randomUUID } from 'node:crypto';
import { changeGreenSettings } from '@gtd/core/greenDays/edits';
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

/** As if the priority 3 were new, so that the backend rejects it. */
const withoutPriority3 = (entry) =>
  entry.payload.priority === 3 ? { ...entry, payload: { ...entry.payload, priority: 9 } } : entry;

test('A 1.0 backend, which would drop fields, is sent nothing until it is updated', async () => {
  const { a, b, id } = await openPair(backend.url);
  const health = await a.client.health();
  const aged = vi.spyOn(a.client, 'health').mockResolvedValue({ ...health, version: '1.0.0' });
  await a.restart();
  await a.inStep();
  a.calls.length = 0;
  await a.editItem(id, { plainWords: ['tomorrow'] });
  await a.until(() => a.engine.status().refusal?.message.includes('needs updating'));
  await b.editItem(id, { title: 'Renamed' });
  await a.until(() => a.item(id)!.title === 'Renamed');
  expect(a.engine.status()).toMatchObject({ pending: 1, failed: [] });
  expect(a.calls).not.toContain('POST /sync/push');

  aged.mockRestore();
  backend.cutStreams();
  await b.until(() => b.item(id)!.plainWords?.[0] === 'tomorrow');
});

test('A field that 1.1.0 set aside for such a backend is sent after the upgrade', async () => {
  const { a, b, id } = await openPair(backend.url);
  a.goOffline();
  await a.editItem(id, { plainWords: ['tomorrow'] });
  const failure = { rejected: false, outdated: true, error: { code: 'outdated', message: '' } };
  await storeAsEarlier(a, 'outbox', ({ entries }) => {
    Object.assign(entries[0], { attempts: 5, failure });
  });
  await a.restart();
  expect(awaiting(a)).toHaveLength(1);
  await reconnect(a, b);
  expect(b.item(id)!.plainWords).toEqual(['tomorrow']);
});

test('A value that the backend rejects waits for its update, and never fails', async () => {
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
  await b.until(() => titlesOn(b).join() === 'Call plumber,Mended');
  expect(a.item(id)).toMatchObject({ priority: 3, title: 'Renamed' });
  expect(a.engine.status().failed).toEqual([]);
  expect(awaiting(a)[0]!.error.message).toContain('needs updating');

  update();
  await reconnect(a, b);
  expect([b.item(id)!.priority, b.item(made)!.priority]).toEqual([3, 3]);
  expect(titlesOn(b)).toEqual(['Mended', 'New', 'Renamed']);
});

/** Rewrites one kind of stored value as an earlier app would have left them. */
async function storeAsEarlier(device: NodeDevice, kind: string, change: (file) => void) {
  await device.engine.close();
  for (const [key, text] of device.storage.values) {
    if (!key.includes(`:${kind}:`)) continue;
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
  await storeAsEarlier(a, 'records', (file) => {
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

test("A newer backend's kinds of message and of record are passed over", async () => {
  const { a, id } = await openPair(backend.url);
  const { socket } = a;
  const page = await a.client.pull({});
  const changes = [
    { entity: 'laterKind', record: { id: randomUUID(), version: 1 } },
    { entity: 'item', record: { ...a.item(id), title: 'Behind it', version: 99 } },
  ];
  for (const message of [{ type: 'laterKind' }, { type: 'changes', ...page, changes }]) {
    socket!.emit('message', Buffer.from(JSON.stringify(message)), false);
  }
  expect(a.item(id)).toMatchObject({ title: 'Behind it' });
  expect(socket!.readyState).toBe(socket!.OPEN);
});

test('Older records get their defaults, and later values block no edit', async () => {
  const { a, id } = await openPair(backend.url);
  a.goOffline();
  await storeAsEarlier(a, 'records', ({ records }) => {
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
  await storeAsEarlier(a, 'records', ({ records }) => {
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
