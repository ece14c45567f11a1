import './deviceInMemory';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deleteRecord, updateRecord } from '@gtd/core/records/edits';
import { DAY_MS } from '@gtd/core/time/units';
import { sql } from 'kysely';
import { onTestFinished, test } from 'vitest';
import { writeLedger } from '@/services/reminders/ledger';
import { loadDeviceId, saveSession } from '@/services/session/savedSession';
import { deviceStore } from '@/services/storage/deviceStore';
import { secrets } from '@/services/storage/secrets';
import { accountPrefix } from '@/services/sync/accountStorage';
import { keepDraft } from '@/stores/lists/appointmentDraft';
import { captureDraft } from '@/stores/capture/capture';
import { readLocalValues, setLocalValue } from '@/stores/shell/localValues';
import { version } from '../../package.json';
import { NodeDevice } from '../support/nodeDevice';
import { startStandIn, type StandIn } from '../support/standIn';
import { SAMPLES } from './samples';

const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

async function addEveryKindOfRecord(device: NodeDevice) {
  const contextId = await device.create('context', { name: 'Phone' });
  const projectId = await device.create('project', {
    name: 'Move house',
    outcome: 'Unpacked',
    oneAtATime: true,
  });
  const [startsAt, endsAt] = [inDays(2), inDays(2.1)];
  await device.create('appointment', { title: 'Viewing', startsAt, endsAt, reminderOffsetMin: 15 });
  const itemId = await device.create('item', {
    kind: 'action',
    title: 'Call the movers',
    notes: 'Ünïcode 📦, a nul \0 and\r\ntwo lines',
    contextId,
    projectId,
    dueDate: inDays(3).slice(0, 10),
    repeatRule: 'FREQ=WEEKLY;BYDAY=MO,FR',
    reminderAt: inDays(3),
  });
  await device.create('workSession', { itemId, startedAt: inDays(-1), endedAt: inDays(-0.98) });
  const date = inDays(-5).slice(0, 10);
  await device.create('dayRecord', {
    date,
    green: true,
    source: 'manual',
    note: 'A good day',
    rest: true,
  });
  await device.save(deleteRecord('item', await device.create('item', { title: 'In the trash' })));
  const restHistory = [{ since: inDays(-9), weekday: 0, rest: true }];
  await device.save(
    updateRecord('user', device.session.user.id, { defaultReminderMin: 10, restHistory }),
  );
  await device.inStep();
  return itemId;
}

/** Leaves the stub of a finished action, and the server's clock at the present. */
async function addStub(server: StandIn, device: NodeDevice) {
  const done = { kind: 'action', status: 'done', completedAt: inDays(-40) } as const;
  await device.save(deleteRecord('item', await device.create('item', { title: 'Old', ...done })));
  await device.inStep();
  server.clock.set(Date.now());
  await server.purge();
}

async function addConflict(loser: NodeDevice, winner: NodeDevice, itemId: string) {
  loser.goOffline();
  await loser.editItem(itemId, { title: 'Ring the movers' });
  winner.clockAheadMs = 5000;
  await winner.editItem(itemId, { title: 'Book the movers' });
  await winner.inStep();
  loser.goOnline();
  await loser.until(() => loser.all('conflict').length && !loser.engine.status().pending);
}

async function fillOutbox(server: StandIn, device: NodeDevice, itemId: string) {
  device.haste = 100;
  server.refuse(500, { path: '/sync/push' });
  await device.create('item', { title: 'Failed five times' });
  await device.until(() => device.engine.status().failed.length);
  device.goOffline();
  await device.create('item', { title: 'Captured offline' });
  await device.editItem(itemId, { priority: 3 });
}

async function addSessionAndDrafts({ url, session: { user }, tokens }: NodeDevice) {
  await saveSession({
    backend: { url, region: 'custom', mail: 'file' },
    signedIn: { user, tokens },
  });
  (await readLocalValues(accountPrefix(url, user.id)))();
  captureDraft.type('Half a thou');
  keepDraft({ title: 'Dentist', notes: '', startsAt: inDays(7), endsAt: inDays(7.02) });
  setLocalValue(
    'reminders',
    writeLedger({ asked: true, alerted: new Set(), dismissed: new Set() }),
  );
}

test(`Write the samples of ${version}`, async () => {
  const folder = join(SAMPLES, version);
  // This fails if the folder exists: a release's samples are never written again.
  await mkdir(folder);

  const server = await startStandIn();
  onTestFinished(server.stop);
  server.clock.advance(-40 * DAY_MS);
  const other = await NodeDevice.start(server.url);
  await addStub(server, other);
  const itemId = await addEveryKindOfRecord(other);

  const device = await NodeDevice.start(server.url, { email: other.email, storage: deviceStore });
  await Object.assign(device, { deviceId: await loadDeviceId() }).restart();
  await device.client.registerDevice({ id: device.deviceId, platform: 'ios', pushToken: null });
  await device.inStep();
  await addConflict(device, other, itemId);
  await fillOutbox(server, device, itemId);
  await device.close();
  await addSessionAndDrafts(device);

  const write = (name: string, content: unknown) =>
    writeFile(join(folder, `${name}.json`), `${JSON.stringify(content, null, 2)}\n`);
  await write('device', {
    store: Object.fromEntries(deviceStore.values),
    secrets: Object.fromEntries(secrets.values),
  });
  await write('export', await other.client.fetchExport());
  await other.close();
  await sql`vacuum into ${join(folder, 'server.sqlite')}`.execute(server.services.db);
});
