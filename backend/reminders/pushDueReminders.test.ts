import { MINUTE_MS } from '@gtd/core/time/units';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { describeEachDatabase } from '../testing/eachDatabase';
import { pushOf, upsert } from '../testing/entries';
import { startTestApp, type TestApp } from '../testing/testApp';
import { pushDueReminders } from './pushDueReminders';

describeEachDatabase("The server's reminders", (_open, database) => {
  let server: TestApp;
  let account;
  const pushed = [];
  beforeAll(async () => {
    server = await startTestApp({ database });
    server.clock.freeze();
    server.services.events.subscribe((event) => event.type === 'reminder' && pushed.push(event));
  });
  beforeEach(async () => {
    account = await server.signUp();
  });
  afterAll(() => server.close());

  const inMinutes = (minutes: number) =>
    new Date(server.clock.now() + minutes * MINUTE_MS).toISOString();
  const save = async (...entries) =>
    (await server.post('/sync/push', pushOf(...entries), account.accessToken)).json().results.at(-1)
      .record;

  /** What two nodes push between them after so many more minutes. */
  async function after(minutes: number) {
    server.clock.advance(minutes * MINUTE_MS);
    await Promise.all([pushDueReminders(server.services), pushDueReminders(server.services)]);
    return pushed.splice(0);
  }

  test('one is pushed once, on time, however often its action is edited', async () => {
    const at = inMinutes(2);
    let item = await save(upsert('item', { title: 'Call', reminderAt: at }));
    item = await save(upsert('item', { title: 'Call back', reminderAt: at }, item));
    expect(await after(1)).toEqual([]);
    const message = { type: 'reminder', entity: 'item', id: item.id, at };
    expect(await after(1)).toEqual([{ type: 'reminder', userId: account.user.id, message }]);
    await save(upsert('item', { title: 'Call again', reminderAt: at }, item));
    expect(await after(1)).toEqual([]);
  });

  test("an appointment's follows its start", async () => {
    const fields = { title: 'Dentist', endsAt: inMinutes(90), reminderOffsetMin: 10 };
    const appointment = await save(upsert('appointment', { ...fields, startsAt: inMinutes(11) }));
    await save(upsert('appointment', { ...fields, startsAt: inMinutes(13) }, appointment));
    expect(await after(2)).toEqual([]);
    expect(await after(1)).toMatchObject([{ message: { id: appointment.id, at: inMinutes(0) } }]);
  });

  test('finishing or deleting cancels it, and reopening brings it back', async () => {
    const fields = { title: 'Call', reminderAt: inMinutes(10) };
    const done = { ...fields, status: 'done', completedAt: inMinutes(0) };
    const [finished, deleted, reopened] = [1, 2, 3].map(() => upsert('item', fields));
    await save(finished, deleted, reopened, upsert('item', done, finished));
    await save(
      { ...upsert('item', fields, deleted), op: 'delete' },
      upsert('item', done, reopened),
    );
    await save(upsert('item', fields, reopened));
    expect(await after(10)).toMatchObject([{ message: { id: reopened.id } }]);
  });

  test('a clock that leaps ahead and back sets none off early, and many at once all go', async () => {
    const fields = { title: 'Call', reminderAt: inMinutes(10) };
    await save(...Array.from({ length: 500 }, () => upsert('item', fields)));
    const fortyDays = 40 * 24 * 60;
    expect([await after(fortyDays), await after(-fortyDays)]).toEqual([[], []]);
    expect(await after(10)).toHaveLength(500);
  });

  test('one that is already past when it arrives is not pushed', async () => {
    await save(upsert('item', { title: 'Late', reminderAt: inMinutes(-5) }));
    expect(await after(1)).toEqual([]);
  });
});
