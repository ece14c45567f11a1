import { parseReminderKey, reminderKey, type Reminder } from '@gtd/core/reminders/agenda';
import { dateInZone } from '@gtd/core/time/zone';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createLocalPushChannel } from '@/services/push/localPushChannel';
import { notifier } from '@/services/reminders/notifier';
import type { NotificationPermission } from '@/services/reminders/notifierContract';
import { watchReminders, type ReminderWatch } from '@/services/reminders/reminderWatch';
import { formatMoment } from '@/utils/format';
import { userOf, type Account } from '@/stores/account/account';
import { openDetail } from '@/stores/shell/detail';
import { PAGE_LAYER, topLayer } from '@/stores/shell/layers';
import { getLocalValue, setLocalValue } from '@/stores/shell/localValues';
import { showToast } from '@/stores/shell/toasts';

const LEDGER = 'reminders';

interface ReminderState {
  /** The reminders that show in the app, oldest first. */
  due: Reminder[];
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
}

export const useReminders = create<ReminderState>(() => ({ due: [], permission: null }));

let watch: ReminderWatch | undefined;

/** Runs an account's reminders. The returned function stops them, and leaves what is scheduled. */
export function startReminders(account: Account): () => Promise<void> {
  const { engine, deviceId } = account;
  const channel = createLocalPushChannel(engine, notifier);
  void channel.register(deviceId);
  const started = watchReminders({
    records: engine.records,
    notifier,
    channel,
    store: { read: () => getLocalValue(LEDGER), write: (text) => setLocalValue(LEDGER, text) },
    describe: (reminder) => describeAlert(reminder, userOf(account).timezone),
    isInView: () => AppState.currentState !== 'background',
    onState: show,
  });
  watch = started;
  const appState = AppState.addEventListener('change', recheckReminders);

  return async () => {
    watch = undefined;
    appState.remove();
    await Promise.all([started.stop(), channel.unregister()]);
  };
}

/** Takes every reminder off this device, as on signing out. */
export async function cancelReminders(): Promise<void> {
  useReminders.setState({ due: [] });
  await notifier.keepOnly(new Set());
}

/** Reads the clock and the permission again; either may have changed while the app was away. */
export const recheckReminders = () => void watch?.refresh();

/** Resolves once the system's schedule matches the records. */
export const settleReminders = async () => watch?.refresh();

export const askForNotifications = () => void watch?.ask();

/** Takes reminders off this device alone. Their records stay as they are. */
export function dismissReminders(reminders: Pick<Reminder, 'entity' | 'id' | 'at'>[]): void {
  void watch?.dismiss(reminders.map(reminderKey));
}

/** Opens the record that a reminder is about, which deals with the reminder. */
export function openReminder(reminder: Pick<Reminder, 'entity' | 'id' | 'at'>): void {
  dismissReminders([reminder]);
  openDetail(reminder.entity, reminder.id);
}

/** Opens the record of each tapped notification, until the returned function is called. */
export function followTappedAlerts(): () => void {
  return notifier.onOpened((key) => {
    const reminder = parseReminderKey(key);
    if (reminder) openReminder(reminder);
  });
}

// An alert is read at its own time, so "Today" is that day and not the day it was scheduled on.
function describeAlert({ at, span }: Reminder, zone: string): string {
  return span ? formatMoment(span.startsAt, zone, dateInZone(at, zone)) : 'Reminder';
}

function show(state: ReminderState) {
  const known = new Set(useReminders.getState().due.map(reminderKey));
  const fresh = state.due.findLast((reminder) => !known.has(reminderKey(reminder)));
  useReminders.setState(state);
  // A sheet covers the strip in which reminders stand.
  if (fresh && topLayer() !== PAGE_LAYER)
    showToast('note', { message: `Reminder: ${fresh.title}` });
}
