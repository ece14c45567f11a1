import { parseReminderKey } from '@gtd/core/reminders/agenda';
import type { ReminderMessage } from '@gtd/core/wire/sync';
import type { Notifier } from '../reminders/notifierContract';
import type { SyncEngine } from '../sync/contract';
import type { PushChannel } from './pushChannel';

/**
 * The channel that needs no vendor: it joins the live stream's reminders and the device's own
 * scheduled notifications. The stream already knows its device, so the token routes nothing.
 */
export function createLocalPushChannel(
  stream: Pick<SyncEngine, 'subscribe'>,
  notifier: Pick<Notifier, 'onDelivered'>,
): PushChannel {
  const handlers = new Set<(message: ReminderMessage) => void>();
  let subscriptions: (() => void)[] = [];

  function deliver(message: ReminderMessage | null) {
    if (message) handlers.forEach((handler) => handler(message));
  }

  function unsubscribe() {
    subscriptions.forEach((end) => end());
    subscriptions = [];
  }

  return {
    async register() {
      unsubscribe();
      subscriptions = [
        stream.subscribe((event) => deliver(event.type === 'reminder' ? event : null)),
        notifier.onDelivered((key) => deliver(parseReminderKey(key))),
      ];
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    unregister: async () => unsubscribe(),
  };
}
