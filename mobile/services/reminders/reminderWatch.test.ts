import { finishItem, reopenItem, trashItem } from '@gtd/core/actions/edits';
import { createRecord, updateRecord, type Edit } from '@gtd/core/records/edits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@gtd/core/time/units';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { MemoryAccount } from '../../../tests/support/memoryAccount';
import { createLocalPushChannel } from '../push/localPushChannel';
import type { RecordChange, SyncEvent } from '../sync/contract';
import type { Alert, NotificationPermission, Notifier } from './notifierContract';
import { watchReminders, type ReminderWatch } from './reminderWatch';

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/** A system that, on a phone, shows scheduled alerts by itself and refuses a 65th. */
class System implements Notifier {
  state: NotificationPermission = 'granted';
  prompts = 0;
  showsApp = true;
  readonly shown: string[] = [];
  readonly tray = new Set<string>();
  readonly scheduled = new Map<string, { alert: Alert; timer: NodeJS.Timeout }>();
  private delivered: ((key: string) => void) | undefined;

  constructor(private readonly schedules: boolean) {}

  permission = async () => this.state;
  ask = async () => void (this.prompts++, (this.state = 'granted'));
  onOpened = () => () => {};

  async showNow({ key, title }: Alert) {
    this.shown.push(title);
    this.tray.add(key);
  }

  async schedule(alert: Alert) {
    if (!this.schedules) return false;
    this.cancel(alert.key);
    if (this.scheduled.size === 64) throw new Error('Too many notifications.');
    const goOff = () => {
      this.scheduled.delete(alert.key);
      void this.showNow(alert);
      this.delivered?.(alert.key);
    };
    const timer = setTimeout(goOff, Date.parse(alert.at) - Date.now());
    this.scheduled.set(alert.key, { alert, timer });
    return true;
  }

  async keepOnly(keys: ReadonlySet<string>) {
    for (const key of this.scheduled.keys()) if (!keys.has(key)) this.cancel(key);
    for (const key of this.tray) if (!keys.has(key)) this.tray.delete(key);
  }

  onDelivered(listener: (key: string) => void) {
    this.delivered = listener;
    return () => (this.delivered = undefined);
  }

  get titles() {
    return [...this.scheduled.values()].map(({ alert }) => alert.title);
  }

  private cancel(key: string) {
    clearTimeout(this.scheduled.get(key)?.timer);
    this.scheduled.delete(key);
  }
}

class Device {
  readonly account = new MemoryAccount(fromNow(0));
  readonly system: System;
  inApp: string[] = [];
  scans = 0;
  watch!: ReminderWatch;
  private ledger = '';
  private onChanges: ((changes: RecordChange[]) => void) | undefined;
  private onEvent: ((event: SyncEvent) => void) | undefined;

  constructor(kind: string) {
    this.system = new System(kind === 'phone');
    this.launch();
  }

  launch() {
    const { records } = this.account;
    const stream = { subscribe: (on) => ((this.onEvent = on), () => {}) };
    const channel = createLocalPushChannel(stream, this.system);
    void channel.register('token');
    this.watch = watchReminders({
      records: {
        get: records.get,
        all: (entity) => (this.scans++, records.all(entity)),
        subscribe: (on) => ((this.onChanges = on), () => (this.onChanges = undefined)),
      },
      notifier: this.system,
      channel,
      store: { read: () => this.ledger, write: (text) => (this.ledger = text) },
      describe: () => '',
      isInView: () => this.system.showsApp,
      onState: ({ due }) => (this.inApp = due.map(({ title }) => title)),
    });
  }

  async relaunch(closedMs = 0) {
    await this.watch.stop();
    await vi.advanceTimersByTimeAsync(closedMs);
    this.launch();
    await vi.advanceTimersByTimeAsync(0);
  }

  async save(edits: Edit[]) {
    this.account.now = fromNow(0);
    this.account.save(edits);
    const { records } = this.account;
    this.onChanges?.(
      edits.map(({ entity, id }) => ({
        entity,
        id,
        before: undefined,
        after: records.get(entity, id),
      })),
    );
    await vi.advanceTimersByTimeAsync(0);
  }

  async remind(title: string, inMs: number) {
    const reminder = { entity: 'item', id: this.account.newId(), at: fromNow(inMs) } as const;
    await this.save([createRecord('item', reminder.id, { title, reminderAt: reminder.at })]);
    return reminder;
  }

  async push(reminder: { entity: 'item'; id: string; at: string }) {
    this.onEvent?.({ type: 'reminder', ...reminder });
    await vi.advanceTimersByTimeAsync(0);
  }
}

beforeEach(() => void vi.useFakeTimers({ now: Date.parse('2027-01-06T12:00:00Z') }));
afterEach(() => void vi.useRealTimers());

describe.each(['phone', 'browser'])('on a %s', (kind) => {
  test("one alert, through five edits and relaunches and the server's push", async () => {
    const device = new Device(kind);
    const reminder = await device.remind('Draft', 10 * MINUTE_MS);
    for (let round = 1; round <= 5; round++) {
      await device.save([updateRecord('item', reminder.id, { title: `Call ${round}` })]);
      await device.relaunch(MINUTE_MS);
    }
    await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);
    await device.push(reminder);
    await device.relaunch();
    await device.push(reminder);

    expect(device.system.shown).toEqual(['Call 5']);
    expect(device.inApp).toEqual(['Call 5']);
  });

  test('a push that comes before a slow clock gets there still makes one alert', async () => {
    const device = new Device(kind);
    await device.push(await device.remind('Call', 3 * MINUTE_MS));
    expect(device.inApp).toEqual(['Call']);
    await device.relaunch();
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.system.shown).toEqual(['Call']);
  });

  test.each([finishItem, trashItem])('silent after %o ten minutes before', async (end) => {
    const device = new Device(kind);
    const reminder = await device.remind('Call', 10 * MINUTE_MS);
    await device.save(end(device.account, reminder.id));
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
    await device.push(reminder);
    expect([device.system.shown, device.inApp]).toEqual([[], []]);
  });

  test('finishing takes a shown alert away, and Undo does not raise it again', async () => {
    const device = new Device(kind);
    const { id } = await device.remind('Call', MINUTE_MS);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    await device.save(finishItem(device.account, id));
    expect([device.system.tray.size, device.inApp]).toEqual([0, []]);
    await device.save(reopenItem(device.account, id));
    expect(device.system.shown).toEqual(['Call']);
  });

  test('finishing and undoing before the time still alerts', async () => {
    const device = new Device(kind);
    const { id } = await device.remind('Call', HOUR_MS);
    await device.save(finishItem(device.account, id));
    await device.save(reopenItem(device.account, id));
    await vi.advanceTimersByTimeAsync(HOUR_MS);
    expect(device.system.shown).toEqual(['Call']);
  });

  test('a moved reminder alerts at its new time only', async () => {
    const device = new Device(kind);
    const { id } = await device.remind('Call', HOUR_MS);
    await device.save([updateRecord('item', id, { reminderAt: fromNow(2 * HOUR_MS) })]);
    await vi.advanceTimersByTimeAsync(2 * HOUR_MS - 1);
    expect(device.system.shown).toEqual([]);
    await vi.advanceTimersByTimeAsync(1);
    expect(device.system.shown).toEqual(['Call']);
  });

  test('without permission it shows in the app only, until dismissed for good', async () => {
    const device = new Device(kind);
    device.system.state = 'denied';
    const { id, at } = await device.remind('Call', MINUTE_MS);
    await device.relaunch(2 * DAY_MS);
    expect([device.system.shown, device.inApp]).toEqual([[], ['Call']]);
    await device.watch.dismiss([`item/${id}/${at}`]);
    await device.relaunch();
    expect([device.inApp, device.system.prompts]).toEqual([[], 0]);
  });

  test('permission is asked at the first reminder, and only then', async () => {
    const device = new Device(kind);
    device.system.state = 'askable';
    await device.save([createRecord('item', device.account.newId(), { title: 'No reminder' })]);
    expect(device.system.prompts).toBe(0);
    await device.remind('Call', MINUTE_MS);
    await vi.advanceTimersByTimeAsync(MINUTE_MS);
    device.system.state = 'askable';
    await device.remind('Write', MINUTE_MS);
    await device.relaunch();
    expect([device.system.prompts, device.system.shown]).toEqual([1, ['Call']]);
  });

  test('a reminder that arrives in the background is asked about once the app is in view', async () => {
    const device = new Device(kind);
    Object.assign(device.system, { state: 'askable', showsApp: false });
    await device.remind('Call', HOUR_MS);
    expect(device.system.prompts).toBe(0);
    device.system.showsApp = true;
    await device.relaunch();
    expect(device.system.prompts).toBe(1);
  });

  test('a time that was already past when it was set stays quiet', async () => {
    const device = new Device(kind);
    await device.remind('Call', -10 * MINUTE_MS);
    expect([device.system.shown, device.inApp]).toEqual([[], []]);
  });

  test('a due reminder outlasts changes to its action, until it is dismissed', async () => {
    const device = new Device(kind);
    const { id } = await device.remind('Call', MINUTE_MS);
    await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);
    await device.save([updateRecord('item', id, { sortOrder: 7 })]);
    await device.relaunch();
    expect([device.system.shown, device.inApp]).toEqual([['Call'], ['Call']]);
  });

  test('an appointment reminds its offset before the start, and not once it is over', async () => {
    const device = new Device(kind);
    const times = { startsAt: fromNow(HOUR_MS), endsAt: fromNow(2 * HOUR_MS) };
    const fields = { title: 'Dentist', ...times, reminderOffsetMin: 15 };
    await device.save([createRecord('appointment', device.account.newId(), fields)]);
    await vi.advanceTimersByTimeAsync(45 * MINUTE_MS);
    expect([device.system.shown, device.inApp]).toEqual([['Dentist'], ['Dentist']]);
    await vi.advanceTimersByTimeAsync(2 * HOUR_MS);
    expect(device.inApp).toEqual([]);
  });
});

test('the soonest 64 are scheduled, a new one among them, and the rest top up', async () => {
  const device = new Device('phone');
  for (let n = 100; n >= 1; n--) await device.remind(`Later ${n}`, n * HOUR_MS);
  await device.remind('Soon', MINUTE_MS);
  const later = (count: number) => Array.from({ length: count }, (_, n) => `Later ${n + 1}`);
  expect(device.system.titles.sort()).toEqual(['Soon', ...later(63)].sort());

  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(device.system.titles.sort()).toEqual(later(64).sort());
  await vi.advanceTimersByTimeAsync(100 * HOUR_MS);
  expect(device.system.shown).toEqual(['Soon', ...later(100)]);
  expect(device.scans).toBe(2);
});

test('an alert that went off with the app closed is not repeated on opening it', async () => {
  const device = new Device('phone');
  await device.remind('Call', MINUTE_MS);
  await device.relaunch(5 * MINUTE_MS);
  expect([device.system.shown, device.inApp]).toEqual([['Call'], ['Call']]);
});
