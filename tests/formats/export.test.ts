import { GreenLedger } from '@gtd/core/greenDays/GreenLedger';
import { planImport } from '@gtd/core/import/planImport';
import { checkExport, LISTED_ENTITIES } from '@gtd/core/import/readExport';
import { getLive } from '@gtd/core/records/reader';
import { describe, expect, test } from 'vitest';
import type { NodeDevice } from '../support/nodeDevice';
import { TEST_DATABASE_URL } from '../support/postgres';
import { openDevice, useStandIn } from '../sync/devices';
import { readSample, releases } from './samples';

const first = useStandIn();
const second = useStandIn(TEST_DATABASE_URL ? 'postgres' : 'memory');

const inputOf = ({ engine: { records }, session }: NodeDevice) => ({
  records,
  user: getLive(records, 'user', session.user.id),
  now: new Date().toISOString(),
});

async function importInto(device: NodeDevice, data) {
  const plan = planImport(inputOf(device), checkExport(data));
  await Promise.all([device.engine.save(plan.edits), device.engine.saveImported(plan.records)]);
  await device.inStep();
  return plan;
}

/** An export's lists, without what belongs to one account or one server. */
function contentOf(data) {
  const { user, lists } = checkExport(data);
  const own = [user, ...lists.context, ...lists.dayRecord].map(({ id }) => id);
  const text = JSON.stringify(lists, (key, value) =>
    key === 'version' ? undefined : own.includes(value) ? own.indexOf(value) : value,
  );
  return JSON.parse(text);
}

function streaksOn(device: NodeDevice) {
  const { records, user, now } = inputOf(device);
  return new GreenLedger(records, user, now).streaks();
}

describe.each(releases())('An export of %s', (release) => {
  const sample = readSample(release, 'export');

  test('comes whole into a new account, and from there to another backend', async () => {
    const a = await openDevice(first.url);
    await importInto(a, sample);
    const exported = await a.client.fetchExport();
    expect(contentOf(exported)).toEqual(contentOf(sample));
    expect(LISTED_ENTITIES.filter((entity) => a.all(entity).length === 0)).toEqual([]);
    expect(exported.user).toMatchObject({ defaultReminderMin: 10, email: a.email });

    const completedAt = new Date().toISOString();
    for (const title of 'ABC')
      await a.create('item', { title, kind: 'action', status: 'done', completedAt });
    await a.inStep();
    const moved = await a.client.fetchExport();
    const b = await openDevice(second.url);
    await importInto(b, moved);
    expect(contentOf(await b.client.fetchExport())).toEqual(contentOf(moved));
    expect(streaksOn(b)).toEqual(streaksOn(a));
    expect(streaksOn(b).current).toBeGreaterThan(0);
    expect(await importInto(b, moved)).toMatchObject({ edits: [], records: [] });
  });
});

test('text that a newer record of the file replaces waits in a notice', async () => {
  const device = await openDevice(first.url);
  const id = await device.create('item', { title: 'Call plumber', notes: 'Typed here' });
  await device.inStep();
  const file = await device.client.fetchExport();
  const updatedAt = new Date(Date.parse(device.item(id).updatedAt) + 1).toISOString();
  Object.assign(file.items[0], { notes: 'Typed elsewhere', updatedAt });
  await importInto(device, file);
  await device.until(() => device.all('conflict').length > 0);
  expect(device.item(id).notes).toBe('Typed elsewhere');
  expect(device.all('conflict')).toMatchObject([{ losingFields: { notes: 'Typed here' } }]);
});

test("an unsent edit in a lost account's copy waits in a notice if the record here is newer", async () => {
  const device = await openDevice(first.url);
  const id = await device.create('item', { title: 'Call plumber' });
  await device.inStep();
  const file = checkExport(await device.client.fetchExport());
  file.lists.item[0].notes = 'Typed offline';
  device.clockAheadMs = 1000;
  await device.editItem(id, { notes: 'Typed later' });
  await device.inStep();

  expect(planImport(inputOf(device), file).records).toEqual([]);
  const { records } = planImport(inputOf(device), { ...file, unsent: new Set([id]) });
  await device.engine.saveImported(records);
  await device.inStep();
  await device.until(() => device.all('conflict').length > 0);
  expect(device.item(id).notes).toBe('Typed later');
  expect(device.all('conflict')).toMatchObject([{ losingFields: { notes: 'Typed offline' } }]);
});
