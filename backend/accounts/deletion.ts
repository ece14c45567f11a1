import type { Services } from '../services';
import { eraseUserRecords, thinOutUserRecords } from '../sync/accountRecords';

const TABLES_BY_USER = ['sessions', 'devices', 'magicLinks', 'reminders'] as const;

/** Closes an account on every device at once. The next purge erases its data. */
export async function deleteAccount({ db, events, now }: Services, userId: string): Promise<void> {
  await db.updateTable('accounts').set({ deletedAt: now() }).where('id', '=', userId).execute();
  events.publish({ type: 'accountDeleted', userId });
}

/**
 * Erases deleted accounts down to the id and the keyed hash of the address. One counts as purged
 * only once the files are scrubbed too, so a purge that is cut short is done again.
 */
export async function purgeDeletedAccounts({ db, dialect, scrub, now }: Services): Promise<void> {
  const accounts = await db
    .selectFrom('accounts')
    .select('id')
    .where('deletedAt', 'is not', null)
    .where('purgedAt', 'is', null)
    .execute();

  for (const { id } of accounts) {
    await thinOutUserRecords(db, id);
    await db.transaction().execute(async (trx) => {
      await trx
        .updateTable('accounts')
        .set({ email: null, passwordHash: null })
        .where('id', '=', id)
        .execute();
      await eraseUserRecords(trx, dialect, id);
      for (const table of TABLES_BY_USER)
        await trx.deleteFrom(table).where('userId', '=', id).execute();
    });
  }
  if (accounts.length === 0 || !(await scrub())) return;
  for (const { id } of accounts) {
    await db.updateTable('accounts').set({ purgedAt: now() }).where('id', '=', id).execute();
  }
}
