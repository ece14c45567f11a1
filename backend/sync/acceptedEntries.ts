import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { SyncTables } from './tables';
import { values, wanted } from './valuesList';

export type AcceptedEntry = SyncTables['syncEntries'];

/** Those of these entries that were accepted before. */
export async function findAccepted(db: Database, keys: Omit<AcceptedEntry, 'status'>[]) {
  if (keys.length === 0) return [];
  const { rows } = await sql<AcceptedEntry>`
    select "userId", "entryId", status
    from ${wanted(keys.map(({ userId, entryId }) => [userId, entryId]))} cross join "syncEntries"
    where "userId" = column1 and "entryId" = column2
  `.execute(db);
  return rows;
}

/** Remembers entries for good, so that sending one again changes nothing. */
export async function rememberAccepted(trx: Database, entries: AcceptedEntry[]): Promise<void> {
  if (entries.length === 0) return;
  const rows = entries.map(({ userId, entryId, status }) => [userId, entryId, status]);
  await sql`insert into "syncEntries" ("userId", "entryId", status) ${values(rows)}`.execute(trx);
}
