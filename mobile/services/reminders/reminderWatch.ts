import {
  agendaOf,
  isWellAfter,
  LATE_ALERT_MS,
  LINGER_MS,
  parseReminderKey,
  reminderKey,
  type Agenda,
  type Reminder,
} from '@gtd/core/reminders/agenda';
import { MINUTE_MS } from '@gtd/core/time/units';
import type { PushChannel } from '../push/pushChannel';
import type { RecordView } from '../sync/contract';
import { readLedger, writeLedger } from './ledger';
import type { Alert, NotificationPermission, Notifier } from './notifierContract';
import { createReminderIndex } from './reminderIndex';

interface WatchParts {
  records: RecordView;
  notifier: Notifier;
  channel: Pick<PushChannel, 'onMessage'>;
  /** Where this device keeps the account's ledger. */
  store: { read(): string; write(text: string): void };
  /** The line under an alert's title. */
  describe: (reminder: Reminder) => string;
  /** The system shows its prompt only over the app, and the app asks only once. */
  isInView: () => boolean;
  onState: (state: { due: Reminder[]; permission: NotificationPermission }) => void;
}

export type ReminderWatch = ReturnType<typeof watchReminders>;

/** Keeps the system's schedule and the app's list of due reminders in step with the records. */
export function watchReminders(parts: WatchParts) {
  const { records, notifier, channel, store, describe, isInView, onState } = parts;
  const ledger = readLedger(store.read());
  const index = createReminderIndex(records);
  const pushed = new Set<string>();
  /** The alerts handed over since start-up, each with its wording then. */
  const scheduled = new Map<string, string>();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let turns = Promise.resolve();
  let turnWaiting = false;
  let stopped = false;

  const alertFor = (reminder: Reminder): Alert => ({
    key: reminderKey(reminder),
    at: reminder.at,
    title: reminder.title,
    body: describe(reminder),
  });

  /** Queues one turn; many calls while it waits share it. */
  function refresh(): Promise<void> {
    if (turnWaiting) return turns;
    turnWaiting = true;
    return (turns = turns.then(takeTurn));
  }

  async function takeTurn(): Promise<void> {
    turnWaiting = false;
    const permission = await notifier.permission().catch(() => 'denied' as const);
    if (stopped) return;
    const now = Date.now();
    const { due: allDue, upcoming } = agendaOf(index.all(), now, pushed);
    const due = allDue.filter((reminder) => !ledger.dismissed.has(reminderKey(reminder)));
    onState({ due, permission });
    wakeAt([upcoming[0]?.at, ...due.map(({ span }) => span?.endsAt)]);

    if (permission === 'askable' && upcoming.length > 0 && !ledger.asked && isInView()) void ask();
    const agenda = { due, upcoming: permission === 'granted' ? upcoming : [] };
    await release(agenda, allDue, now);
    if (permission === 'granted') await alert(agenda, now);
    const text = writeLedger(ledger);
    if (!stopped && text !== store.read()) store.write(text);
  }

  // A timer stands still while the device sleeps, so a long wait is checked against the clock.
  function wakeAt(moments: (string | undefined)[]) {
    clearTimeout(timer);
    const [next] = moments.filter(Boolean).sort();
    if (!next) return;
    const wait = () => Date.parse(next) - Date.now();
    const wake = () => (wait() > 0 ? wakeAt([next]) : void refresh());
    timer = setTimeout(wake, Math.min(wait(), MINUTE_MS));
  }

  /** Takes back what no longer belongs with the system, and forgets what can't come up again. */
  async function release({ due, upcoming }: Agenda, allDue: Reminder[], now: number) {
    // Due alerts are kept too: Android may deliver one some minutes late.
    const wanted = new Set([...due, ...upcoming].map(reminderKey));
    await notifier.keepOnly(wanted).catch(() => {});
    for (const key of scheduled.keys()) if (!wanted.has(key)) scheduled.delete(key);

    const current = new Set([...allDue, ...upcoming].map(reminderKey));
    for (const keys of [ledger.alerted, ledger.dismissed]) {
      for (const key of keys) {
        const age = now - Date.parse(parseReminderKey(key)?.at ?? '');
        const mayReturn = age >= 0 && age < LINGER_MS;
        if (!current.has(key) && !mayReturn) keys.delete(key);
      }
    }
  }

  // Someone who has changed a record since its reminder's time needs no alert. It shows in the app.
  const isNews = (reminder: Reminder) =>
    !isWellAfter(records.get(reminder.entity, reminder.id)?.updatedAt ?? reminder.at, reminder);

  // If the system refuses an alert, the reminder still shows in the app.
  async function alert({ due, upcoming }: Agenda, now: number) {
    for (const late of due.filter(isNews).map(alertFor)) {
      if (ledger.alerted.has(late.key) || now - Date.parse(late.at) > LATE_ALERT_MS) continue;
      ledger.alerted.add(late.key);
      await notifier.showNow(late).catch(() => {});
    }
    for (const next of upcoming.map(alertFor)) {
      const wording = JSON.stringify(next);
      if (ledger.dismissed.has(next.key) || scheduled.get(next.key) === wording) continue;
      if (!(await notifier.schedule(next).catch(() => false))) continue;
      scheduled.set(next.key, wording);
      ledger.alerted.add(next.key);
    }
  }

  async function ask(): Promise<void> {
    ledger.asked = true;
    await notifier.ask().catch(() => {});
    await refresh();
  }

  const subscriptions = [
    records.subscribe((changes) => {
      // The user's time zone is part of an alert's wording.
      const changed = index.apply(changes) || changes.some(({ entity }) => entity === 'user');
      if (changed) void refresh();
    }),
    channel.onMessage((message) => {
      pushed.add(reminderKey(message));
      void refresh();
    }),
  ];

  function stop(): Promise<void> {
    stopped = true;
    clearTimeout(timer);
    subscriptions.forEach((end) => end());
    return turns;
  }

  void refresh();
  return {
    /** Looks again, as on coming to the foreground, where the permission may have changed. */
    refresh,
    ask,
    dismiss(keys: string[]): Promise<void> {
      keys.forEach((key) => ledger.dismissed.add(key));
      return refresh();
    },
    /** Stops watching. What is scheduled stays, and goes off with the app closed. */
    stop,
  };
}
