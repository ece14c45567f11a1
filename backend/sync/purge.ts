import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS } from '@gtd/core/limits';
import { toStub } from '@gtd/core/sync/stubs';
import { DAY_MS } from '@gtd/core/time/units';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import type { Services } from '../services';
import { lockUsers } from './marks';
import { fromRow, toRow, writeRows } from './rows';

// Bounds both the memory and the time for which a user's pushes wait.
const BATCH = 50;

/**
 * Turns old tombstones into stubs, and resolves to their number. Versions and the counter stay as
 * they are, so no device is sent anything. Several nodes may run it at once.
 */
export async function purgeTombstones(
  services: Pick<Services, 'db' | 'dialect' | 'now' | 'scrub'>,
) {
  const { db, dialect } = services;
  const cutoff = services.now() - LIMITS.trashDays * DAY_MS;
  const owners = await purgeable(db, cutoff).select('userId').distinct().execute();

  let total = 0;
  for (const { userId } of owners) {
    for (let count = BATCH; count === BATCH; total += count) {
      count = await db.transaction().execute(async (trx) => {
        await lockUsers(trx, dialect, [userId]);
        return purgeBatch(trx, userId, cutoff);
      });
      // SQLite answers without yielding, so a long purge would otherwise stall every request.
      if (count === BATCH || owners.length > 1) await nextTurn();
    }
  }
  // PostgreSQL's scrub locks tables, and is kept for deleted accounts.
  if (total > 0 && dialect === 'sqlite') await services.scrub();
  return total;
}

async function purgeBatch(trx: Database, userId: string, cutoff: number): Promise<number> {
  const rows = await purgeable(trx, cutoff)
    .select(['entity', 'seq', 'size', 'body', 'history'])
    .where('userId', '=', userId)
    .limit(BATCH)
    .execute();
  // The history holds no text. It stays, so that a revived record's values are still someone's.
  const stubs = rows.map(({ entity, seq, ...row }) => {
    const { record, history } = fromRow(row);
    return toRow(userId, entity, { record: toStub(entity, record), history }, seq);
  });
  await writeRows(trx, stubs);
  const freed = rows.reduce((sum, { size }) => sum + size, 0);
  await sql`
    update "syncMarks" set "trashBytes" = "trashBytes" - ${freed}
    where "userId" = ${userId} and seq = (select max(seq) from "syncMarks" where "userId" = ${userId})
  `.execute(trx);
  return stubs.length;
}

/** Old tombstones that no live conflict names. */
function purgeable(db: Database, cutoff: number) {
  return db
    .selectFrom('records')
    .where('deletedAt', '<', cutoff)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('records as conflict')
            .select('conflict.id')
            .whereRef('conflict.userId', '=', 'records.userId')
            .whereRef('conflict.subjectId', '=', 'records.id'),
        ),
      ),
    );
}
