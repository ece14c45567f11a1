import { LIMITS } from '@gtd/core/limits';
import { isStub, live } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { Tracked } from '@gtd/core/sync/history';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { statement, wanted } from '../database/statements';
import { storedContextKey } from './contextKeys';
import type { SyncTables } from './tables';

export type Row = SyncTables['records'];

export type RowKey = Pick<Row, 'userId' | 'entity' | 'id'>;

/** A row as `findRows` reads it. `body` is null if it is larger than was asked for. */
export type FoundRow = RowKey & Pick<Row, 'seq' | 'history'> & { body: string | null };

/** Records up to this size can be read for a whole push at once, and still fit in a page. */
export const SMALL_RECORD_BYTES = Math.floor(LIMITS.pageBytes / LIMITS.entriesPerPush);

const COLUMNS = [
  'userId',
  'entity',
  'id',
  'seq',
  'size',
  'deletedAt',
  'subjectId',
  'contextKey',
  'history',
  'body',
] as const;
const columns = sql.raw(COLUMNS.map((name) => `"${name}"`).join());
const replacements = sql.raw(
  COLUMNS.slice(3)
    .map((name) => `"${name}" = excluded."${name}"`)
    .join(),
);

const upsertRows = statement(
  (rows) => sql`
    insert into records (${columns}) ${rows}
    on conflict ("userId", entity, id) do update set ${replacements}
  `,
);
const selectRows = statement<FoundRow>(
  (keys) => sql`
    select "userId", entity, id, seq, history,
      case when size <= cast(column4 as integer) then body end as body
    from ${wanted(keys)} cross join records
    where "userId" = column1 and entity = column2 and id = column3
  `,
);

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
    contextKey: entity === 'context' ? storedContextKey(record) : null,
    history: JSON.stringify(history),
    body,
  };
}

/** The record in a row. */
export function fromRow({ body, history }: Pick<Row, 'body' | 'history'>): Tracked {
  return { record: JSON.parse(body), history: JSON.parse(history) };
}

/** Reads the rows that exist under these keys, in one statement. */
export function findRows(db: Database, keys: RowKey[], maxBytes: number) {
  const distinct = new Map(
    keys.map(({ userId, entity, id }) => [userId + entity + id, [userId, entity, id, maxBytes]]),
  );
  return selectRows(db, [...distinct.values()]);
}

/** Stores rows, each over the one with its key. */
export async function writeRows(trx: Database, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const values = batch.map((row) => COLUMNS.map((name) => row[name]));
    await upsertRows(trx, values);
  }
}
