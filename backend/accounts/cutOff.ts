import type { Database } from '../database/database';
import type { Services } from '../services';

interface CutOffOptions {
  /** The id of a session that goes on. */
  sparing?: string;
  /** Runs first, in the same transaction. If it says no, no session ends. */
  provided?(trx: Database): Promise<boolean>;
}

/** Ends a user's sessions on purpose. Their devices are told so, and erase their confirmed copies. */
export async function cutOffSessions(
  { db, events, now }: Services,
  userId: string,
  { sparing = '', provided }: CutOffOptions,
): Promise<void> {
  const ended = await db.transaction().execute(async (trx) => {
    if (provided && !(await provided(trx))) return [];
    const sessions = await trx
      .updateTable('sessions')
      .set({ cutOffAt: now() })
      .where('userId', '=', userId)
      .where('id', '!=', sparing)
      .where('cutOffAt', 'is', null)
      .returning('id')
      .execute();
    await trx
      .deleteFrom('devices')
      .where('userId', '=', userId)
      .where('sessionId', '!=', sparing)
      .execute();
    return sessions;
  });
  for (const { id } of ended) events.publish({ type: 'sessionEnded', userId, sessionId: id });
}
