import type { ReminderMessage } from '@gtd/core/wire/sync';
import type { Database } from '../database/database';

/** Reminders that are still to be pushed. `dueAt` is in milliseconds since 1970. */
export interface ReminderTables {
  reminders: { userId: string; entity: ReminderMessage['entity']; id: string; dueAt: number };
}

/** The migration that makes the reminder table. */
export async function createReminderTables({ schema }: Database): Promise<void> {
  await schema
    .createTable('reminders')
    .addColumn('userId', 'text', (column) => column.notNull())
    .addColumn('entity', 'text', (column) => column.notNull())
    .addColumn('id', 'text', (column) => column.notNull())
    .addColumn('dueAt', 'bigint', (column) => column.notNull())
    .addPrimaryKeyConstraint('remindersKey', ['userId', 'entity', 'id'])
    .execute();
  await schema.createIndex('remindersByTime').on('reminders').column('dueAt').execute();
}
