import type { Notifier } from './notifierContract';

const shown = new Map<string, Notification>();
const openListeners = new Set<(key: string) => void>();

/** The browser's notifications. It can't schedule any, so the open app shows each at its time. */
export const notifier: Notifier = {
  async permission() {
    // Safari on a phone has no notifications at all outside an installed app.
    if (typeof Notification === 'undefined') return 'denied';
    return Notification.permission === 'default' ? 'askable' : Notification.permission;
  },

  async ask() {
    await Notification.requestPermission();
  },

  schedule: async () => false,

  async showNow({ key, title, body }) {
    // The tag makes one notification of those that two tabs raise.
    const notification = new Notification(title, { body, tag: key, requireInteraction: true });
    notification.onclick = () => {
      window.focus();
      openListeners.forEach((listener) => listener(key));
    };
    shown.set(key, notification);
  },

  async keepOnly(keys) {
    for (const [key, notification] of shown) {
      if (keys.has(key)) continue;
      notification.close();
      shown.delete(key);
    }
  },

  onDelivered: () => () => {},

  onOpened(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
