import { sql } from 'kysely';
import type { Database } from '../database/database';
import { statement, wanted } from '../database/statements';
import type { SyncTables } from './tables';

export type AcceptedEntry = SyncTables['syncEntries'];

const selectEntries = statement<AcceptedEntry>(
  (keys) => sql`
    select "userId", "entryId", status from ${wanted(keys)} cross join "syncEntries"
    where "userId" = column1 and "entryId" = column2
  `,
);
const insertEntries = statement(
  (rows) => sql`insert into "syncEntries" ("userId", "entryId", status) ${rows}`,
);

/** Those of these entries that were accepted before. */
export function findAccepted(db: Database, entries: Omit<AcceptedEntry, 'status'>[]) {
  const keys = entries.map(({ userId, entryId }) => [userId, entryId]);
  return selectEntries(db, keys);
}

/** Remembers entries for good, so that sending one again changes nothing. */
export function rememberAccepted(trx: Database, entries: AcceptedEntry[]) {
  const rows = entries.map(({ userId, entryId, status }) => [userId, entryId, status]);
  return insertEntries(trx, rows);
}
