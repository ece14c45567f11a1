import type { Entity } from '@gtd/core/records/types';
import { sql } from 'kysely';
import type { Database, Dialect } from '../database/database';
import type { Usage } from './usage';

/** Every record, and what makes syncing it safe to repeat and to restore. */
export interface SyncTables {
  records: {
    userId: string;
    entity: Entity;
    id: string;
    /** The user's counter at this record's last change. Cursors follow it. */
    seq: number;
    /** The bytes in `body`, so that a page is sized before it is read. */
    size: number;
    /** Set, in milliseconds, on a tombstone that still has its content. */
    deletedAt: number | null;
    /** Set on a live conflict: the record that it names. */
    subjectId: string | null;
    /** Set on a live context: the key of its name, as JSON. */
    contextKey: string | null;
    history: string;
    /** The record as JSON, ready to send. JSON escapes what PostgreSQL's text would refuse. */
    body: string;
  };
  /** One row for each commit that changed records. A user's highest `seq` is their counter. */
  syncMarks: { userId: string; seq: number; tag: string } & Usage;
  /** Every entry that was ever accepted. */
  syncEntries: { userId: string; entryId: string; status: 'applied' | 'conflict' };
}

/** The migration that makes the sync tables. */
export async function createSyncTables({ schema }: Database, dialect: Dialect): Promise<void> {
  // Keys are compared as bytes, and SQLite keeps a small row in its key's own tree.
  const key = dialect === 'postgres' ? sql`text collate "C" not null` : sql`text not null`;
  const compact = dialect === 'sqlite' ? sql`without rowid` : sql``;

  await schema
    .createTable('records')
    .addColumn('userId', key)
    .addColumn('entity', key)
    .addColumn('id', key)
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('size', 'integer', (column) => column.notNull())
    .addColumn('deletedAt', 'bigint')
    .addColumn('subjectId', 'text')
    .addColumn('history', 'text', (column) => column.notNull())
    .addColumn('body', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('recordsKey', ['userId', 'entity', 'id'])
    .execute();
  await schema
    .createIndex('recordsBySeq')
    .on('records')
    .columns(['userId', 'seq', 'size'])
    .execute();
  await schema
    .createIndex('tombstones')
    .on('records')
    .columns(['userId', 'deletedAt'])
    .where('deletedAt', 'is not', null)
    .execute();
  await schema
    .createIndex('liveConflicts')
    .on('records')
    .columns(['userId', 'subjectId'])
    .where('subjectId', 'is not', null)
    .execute();

  await schema
    .createTable('syncMarks')
    .addColumn('userId', key)
    .addColumn('seq', 'bigint', (column) => column.notNull())
    .addColumn('tag', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('syncMarksKey', ['userId', 'seq'])
    .modifyEnd(compact)
    .execute();

  await schema
    .createTable('syncEntries')
    .addColumn('userId', key)
    .addColumn('entryId', key)
    .addColumn('status', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('syncEntriesKey', ['userId', 'entryId'])
    .modifyEnd(compact)
    .execute();
}
