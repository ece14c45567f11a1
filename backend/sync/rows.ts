import { isStub, live } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { Tracked } from '@gtd/core/sync/history';
import type { Database } from '../database/database';
import type { SyncTables } from './tables';

export type Row = SyncTables['records'];

// Few enough that SQLite's driver keeps the statement prepared.
const ROWS_PER_STATEMENT = 100;

/** A record as a row. */
export function toRow(userId: string, entity: Entity, tracked: Tracked, seq: number): Row {
  const { record, history } = tracked;
  const body = JSON.stringify(record);
  const conflict = entity === 'conflict' && live<'conflict'>(record as Stored<'conflict'>);
  return {
    userId,
    entity,
    id: record.id,
    seq,
    size: Buffer.byteLength(body),
    deletedAt: record.deleted && !isStub(record) ? Date.parse(record.updatedAt) : null,
    subjectId: conflict ? conflict.recordId : null,
    history: JSON.stringify(history),
    body,
  };
}

/** The record in a row. */
export function fromRow({ body, history }: Pick<Row, 'body' | 'history'>): Tracked {
  return { record: JSON.parse(body), history: JSON.parse(history) };
}

/** Stores rows, each over the one with its key. */
export async function writeRows(trx: Database, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await trx
      .insertInto('records')
      .values(rows.slice(start, start + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict.columns(['userId', 'entity', 'id']).doUpdateSet(({ ref }) => ({
          seq: ref('excluded.seq'),
          size: ref('excluded.size'),
          deletedAt: ref('excluded.deletedAt'),
          subjectId: ref('excluded.subjectId'),
          history: ref('excluded.history'),
          body: ref('excluded.body'),
        })),
      )
      .execute();
  }
}
