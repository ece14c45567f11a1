import type { Services } from '../services';
import { takeDueReminders } from './queries';

/** Sends each reminder that has come due to its user's open streams, on every node. */
export async function pushDueReminders({ db, events, now }: Services): Promise<void> {
  for (const { userId, entity, id, dueAt } of await takeDueReminders(db, now())) {
    const at = new Date(dueAt).toISOString();
    events.publish({ type: 'reminder', userId, message: { type: 'reminder', entity, id, at } });
  }
}
