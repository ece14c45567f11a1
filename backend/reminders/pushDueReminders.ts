import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Services } from '../services';
import { takeDueReminders } from './queries';

// One account may have set a great many for the same moment.
const BATCH = 200;

/** Sends each reminder that has come due to its user's open streams, on every node. */
export async function pushDueReminders({ db, events, now }: Services): Promise<void> {
  for (;;) {
    const due = await takeDueReminders(db, now(), BATCH);
    for (const { userId, entity, id, dueAt } of due) {
      const at = new Date(dueAt).toISOString();
      events.publish({ type: 'reminder', userId, message: { type: 'reminder', entity, id, at } });
    }
    if (due.length < BATCH) return;
    await nextTurn();
  }
}
