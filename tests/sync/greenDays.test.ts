import { randomUUID } from 'node:crypto';
import {
  changeGreenSettings,
  setDayByHand,
  setDayNote,
  setRestDays,
  setWeeklyRest,
  weeklyRestDays,
} from '@gtd/core/greenDays/edits';
import { setFinishedOn } from '@gtd/core/greenDays/finishedOn';
import { GreenLedger } from '@gtd/core/greenDays/GreenLedger';
import { planImport } from '@gtd/core/import/planImport';
import { checkExport } from '@gtd/core/import/readExport';
import { getLive, type RuleInput } from '@gtd/core/records/reader';
import type { Values } from '@gtd/core/records/types';
import { addTime, correctSession, startWork } from '@gtd/core/workSessions/edits';
import { currentWork, latestSession } from '@gtd/core/workSessions/sessions';
import {
  afterAll,
  afterEach,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import { startBackendProcess, type BackendProcess } from '../support/backendProcess';
import { NodeDevice } from '../support/nodeDevice';

const DATE = '2025-01-11';
const time = (clock: string) => `${DATE}T${clock}:00.000Z`;
let backend: BackendProcess;
let a: NodeDevice;
let b: NodeDevice;

function inputOf({ engine: { records }, session }: NodeDevice, now = time('12:00')): RuleInput {
  return { records, user: getLive(records, 'user', session.user.id)!, now, newId: randomUUID };
}

function dayOn(device: NodeDevice, date = DATE) {
  const { records, user, now } = inputOf(device);
  return new GreenLedger(records, user, now).day(date);
}

async function finish(device: NodeDevice, count: number) {
  const fields = {
    kind: 'action',
    title: 'Call',
    status: 'done',
    completedAt: time('10:00'),
  } as const;
  for (let done = 0; done < count; done++) await device.create('item', fields);
}

/** Gives each of the fields for rest days and corrections a value, and syncs them. */
async function recordRestAndTime(device: NodeDevice) {
  await device.save(...setWeeklyRest(inputOf(device), 0, true));
  await device.save(...setRestDays(inputOf(device), '2099-01-14', '2099-01-14', true));
  await device.save(
    ...addTime(inputOf(device), null, { startedAt: time('08:00'), endedAt: time('08:20') }),
  );
  const { id } = device.all('workSession')[0]!;
  await device.save(...correctSession(inputOf(device), id, { startedAt: time('07:50') }));
  device.goOnline();
  await device.inStep();
}

beforeAll(async () => void (backend = await startBackendProcess()));
afterAll(() => backend.stop());
beforeEach(async () => {
  a = await NodeDevice.start(backend.url, { offline: true });
  b = await NodeDevice.start(backend.url, { offline: true, email: a.email });
});
afterEach(() => Promise.all([a.close(), b.close()]));

describe.each(['A', 'B'])('after changes on two offline devices, with %s online first', (first) => {
  async function reconnect() {
    for (const device of first === 'A' ? [a, b] : [b, a]) {
      device.goOnline();
      await device.inStep();
    }
    // Whoever holds the last write holds all before it.
    const id = await a.create('item', { title: 'Last' });
    await Promise.all([a.inStep(), b.until(() => b.item(id))]);
  }

  it('a day turned off by hand stays off, in one day record with its note', async () => {
    await finish(a, 3);
    await b.save(...setDayByHand(inputOf(b), DATE, false));
    await a.save(...setDayNote(inputOf(a), DATE, 'Busy'));
    await finish(a, 1);
    await reconnect();
    for (const device of [a, b]) {
      expect(dayOn(device)).toMatchObject({ green: false, actions: 4 });
      expect(device.all('dayRecord')).toMatchObject([{ source: 'manual', note: 'Busy' }]);
      expect(device.all('conflict')).toEqual([]);
    }
  });

  it('two actions on each make the day green on both', async () => {
    await Promise.all([finish(a, 2), finish(b, 2)]);
    expect([dayOn(a).green, dayOn(b).green]).toEqual([false, false]);
    await reconnect();
    expect([dayOn(a).green, dayOn(b).green]).toEqual([true, true]);
  });

  it('a new threshold on one and a new zone on the other both hold, from that day on', async () => {
    await a.save(...changeGreenSettings(inputOf(a, time('09:00')), { threshold: 7 }));
    await b.save(...changeGreenSettings(inputOf(b, time('09:30')), { timezone: 'Asia/Tokyo' }));
    await reconnect();
    for (const device of [a, b]) {
      expect(inputOf(device).user.timezone).toBe('Asia/Tokyo');
      expect([dayOn(device, '2025-01-10').threshold, dayOn(device).threshold]).toEqual([3, 7]);
    }
  });

  it('weekly rest days from both hold, and so do a holiday and a note on one of its days', async () => {
    await a.save(...setWeeklyRest(inputOf(a, time('09:00')), 6, true));
    await b.save(...setWeeklyRest(inputOf(b, time('09:30')), 0, true));
    await a.save(...setRestDays(inputOf(a), '2025-01-14', '2025-01-15', true));
    await b.save(...setRestDays(inputOf(b), '2025-01-15', '2025-01-16', true));
    await b.save(...setDayNote(inputOf(b), '2025-01-14', 'Coast'));
    await reconnect();
    for (const device of [a, b]) {
      expect(weeklyRestDays(inputOf(device).user).sort()).toEqual([0, 6]);
      const resting = [5, 11, 12, 13, 14, 15, 16, 17].filter(
        (day) => dayOn(device, `2025-01-${String(day).padStart(2, '0')}`).rest,
      );
      expect(resting).toEqual([11, 12, 14, 15, 16]);
      expect(dayOn(device, '2025-01-14').record?.note).toBe('Coast');
      expect(device.all('conflict')).toEqual([]);
    }
  });

  it('added time, a corrected start and a new Finished on count on both, and the timer runs on', async () => {
    await finish(a, 1);
    await a.save(...startWork(inputOf(a, time('11:00')), null));
    await reconnect();
    for (const device of [a, b]) device.goOffline();
    const { id } = latestSession(a.engine.records)!;
    const done = b.all('item').find(({ status }) => status === 'done')!;
    await a.save(...correctSession(inputOf(a), id, { startedAt: time('10:30') }));
    await a.save(
      ...addTime(inputOf(a), null, { startedAt: time('08:00'), endedAt: time('08:20') }),
    );
    await b.save(
      ...addTime(inputOf(b), done.id, { startedAt: time('11:10'), endedAt: time('11:20') }),
    );
    await b.save(...setFinishedOn(inputOf(b), done.id, '2025-01-09'));
    await reconnect();
    for (const device of [a, b]) {
      expect(currentWork(device.engine.records)).toMatchObject({
        state: 'running',
        session: { id },
      });
      expect(dayOn(device)).toMatchObject({ minutes: 110, actions: 0 });
      expect(dayOn(device, '2025-01-09').actions).toBe(1);
    }
  });

  it('only the later of two work sessions runs on', async () => {
    await a.save(...startWork(inputOf(a, time('09:00')), null));
    await b.save(...startWork(inputOf(b, time('11:00')), null));
    await reconnect();
    for (const device of [a, b]) {
      expect(currentWork(device.engine.records)?.session.startedAt).toBe(time('11:00'));
      expect(dayOn(device).minutes).toBe(180);
    }
  });
});

it('the edits of release 1.0.0, which lack the newer fields, leave those as they are', async () => {
  await recordRestAndTime(a);
  const old = (
    [
      ['user', 'greenThreshold', 5],
      ['dayRecord', 'note', 'Coast'],
      ['workSession', 'endedAt', time('08:30')],
    ] as const
  ).map(([entity, field, value]) => {
    const { restHistory, rest, added, timerStartedAt, ...known } = a.all(entity)[0] as Values;
    const payload = { ...known, [field]: value, updatedAt: new Date().toISOString() };
    return {
      entryId: randomUUID(),
      entity,
      id: known.id,
      op: 'upsert',
      version: known.version,
      changed: [field],
      payload,
    };
  });
  await a.client.push({ deviceId: randomUUID(), entries: old });
  expect(await a.client.fetchExport()).toMatchObject({
    user: { greenThreshold: 5, restHistory: [{ weekday: 0, rest: true }] },
    dayRecords: [{ note: 'Coast', rest: true }],
    workSessions: [{ minutes: 40, added: true, timerStartedAt: time('08:00') }],
  });
});

it('the export and the import carry rest days and corrections', async () => {
  await recordRestAndTime(a);
  const other = await NodeDevice.start(backend.url);
  onTestFinished(() => other.close());
  await other.inStep();
  const plan = planImport(
    inputOf(other, new Date().toISOString()),
    checkExport(await a.client.fetchExport()),
  );
  await Promise.all([other.engine.save(plan.edits), other.engine.saveImported(plan.records)]);
  await other.inStep();
  const days = ['2025-01-05', '2025-01-12', '2099-01-14'].map((date) => dayOn(other, date).rest);
  expect(days).toEqual([false, true, true]);
  expect(other.all('workSession')).toMatchObject([
    { minutes: 30, added: true, timerStartedAt: time('08:00') },
  ]);
});
