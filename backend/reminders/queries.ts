import type { Entity, Stored } from '@gtd/core/records/types';
import { LATE_ALERT_MS } from '@gtd/core/reminders/agenda';
import { reminderOf } from '@gtd/core/reminders/reminderOf';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Services } from '../services';
import type { ReminderTables } from './tables';

type Reminder = ReminderTables['reminders'];

/** One change to a record, in the order in which changes were made. */
export interface RecordWrite {
  entity: Entity;
  before: Stored | undefined;
  after: Stored;
}

/**
 * Keeps the reminder table in step with records; call it in their write's transaction. Only a
 * write that moves a reminder costs a query, so one that was pushed is not pushed again.
 */
export async function trackReminders(
  trx: Database,
  userId: string,
  writes: Iterable<RecordWrite>,
  now: number,
): Promise<void> {
  const moved = new Map<string, Reminder>();
  for (const { entity, before, after } of writes) {
    if (entity !== 'item' && entity !== 'appointment') continue;
    const at = reminderOf(entity, after);
    if (at === reminderOf(entity, before)) continue;
    const dueAt = at === null ? -Infinity : Date.parse(at);
    moved.set(entity + after.id, { userId, entity, id: after.id, dueAt });
  }
  if (moved.size === 0) return;

  for (const entity of ['item', 'appointment'] as const) {
    const reminders = [...moved.values()].filter((reminder) => reminder.entity === entity);
    if (reminders.length === 0) continue;
    await trx
      .deleteFrom('reminders')
      .where('userId', '=', userId)
      .where('entity', '=', entity)
      .where(
        'id',
        'in',
        reminders.map(({ id }) => id),
      )
      .execute();
    const coming = reminders.filter(({ dueAt }) => dueAt > now);
    if (coming.length > 0) await trx.insertInto('reminders').values(coming).execute();
  }
}

/**
 * Removes some reminders that have just come due, and returns them. Of several nodes, only one gets
 * each. Older ones stay, or a clock that leapt ahead would set off every reminder on the way.
 */
export function takeDueReminders(db: Database, now: number, limit: number): Promise<Reminder[]> {
  const isDue = sql<boolean>`"dueAt" between ${now - LATE_ALERT_MS} and ${now}`;
  const some = sql`select "userId", entity, id from reminders where ${isDue} limit ${limit}`;
  return db
    .deleteFrom('reminders')
    .where(sql<boolean>`("userId", entity, id) in (${some})`)
    .returningAll()
    .execute();
}

/** Forgets the reminders that came due long before the server was there to push them. */
export async function purgeMissedReminders({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('reminders')
    .where('dueAt', '<', now() - LATE_ALERT_MS)
    .execute();
}
