import type { Notifier } from './notifierContract';

/** Those that the page showed itself. The service worker keeps its own list. */
const shown = new Map<string, Notification>();
const openListeners = new Set<(key: string) => void>();
const opened = (key: string) => openListeners.forEach((listener) => listener(key));

// From public/notificationClicks.js.
navigator.serviceWorker?.addEventListener('message', ({ data }) => {
  if (typeof data?.openedAlert === 'string') opened(data.openedAlert);
});

/** There is none under a certificate that the browser does not trust. */
async function activeWorker() {
  const registration = await navigator.serviceWorker?.getRegistration().catch(() => undefined);
  return registration?.active ? registration : undefined;
}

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
    const options = { body, tag: key, requireInteraction: true };
    // Browsers on phones notify only through a service worker.
    const worker = await activeWorker();
    if (worker) return worker.showNotification(title, options);
    const notification = new Notification(title, options);
    notification.onclick = () => {
      window.focus();
      opened(key);
    };
    shown.set(key, notification);
  },

  async keepOnly(keys) {
    const fromWorker = (await (await activeWorker())?.getNotifications?.()) ?? [];
    for (const notification of [...shown.values(), ...fromWorker]) {
      if (keys.has(notification.tag)) continue;
      notification.close();
      shown.delete(notification.tag);
    }
  },

  onDelivered: () => () => {},

  onOpened(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};
