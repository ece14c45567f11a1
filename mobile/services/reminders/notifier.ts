import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alert, Notifier } from './notifierContract';

const CHANNEL = 'reminders';

// Without a handler, a notification that goes off while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submit(alert: Alert, trigger: Notifications.NotificationTriggerInput) {
  await ensureChannel();
  const content = { title: alert.title, body: alert.body, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: alert.key, content, trigger });
}

/** The phone's notifications, which the system shows even when the app is closed. */
export const notifier: Notifier = {
  async permission() {
    const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android 13 reports "denied" before it has ever asked, and when it has granted the
    // permission but notifications are switched off.
    return canAskAgain && !granted ? 'askable' : 'denied';
  },

  async ask() {
    // Android shows its prompt only to an app that has a channel.
    await ensureChannel();
    await Notifications.requestPermissionsAsync();
  },

  async schedule(alert) {
    // iOS drops the milliseconds, and would go off before the reminder's time.
    const date = Math.ceil(Date.parse(alert.at) / 1000) * 1000;
    const type = Notifications.SchedulableTriggerInputTypes.DATE;
    await submit(alert, { type, date, channelId: CHANNEL });
    return true;
  },

  showNow: (alert) => submit(alert, { channelId: CHANNEL }),

  async keepOnly(keys) {
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (!keys.has(identifier)) await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
      const { identifier } = request;
      if (!keys.has(identifier)) await Notifications.dismissNotificationAsync(identifier);
    }
  },

  onDelivered(listener) {
    const subscription = Notifications.addNotificationReceivedListener(({ request }) =>
      listener(request.identifier),
    );
    return () => subscription.remove();
  },

  onOpened(listener) {
    const open = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
