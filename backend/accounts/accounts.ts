import { randomUUID } from 'node:crypto';
import { accountDeleted, HttpError } from '../http/errors';
import type { Services } from '../services';
import { createUserRecord } from '../sync/accountRecords';
import { hashPassword } from './passwords';

/** The account that has this address now, or else a deleted one that had it. */
export async function findAccount({ db, fingerprint }: Services, email: string) {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'passwordHash', 'deletedAt'])
    .where('emailHash', '=', fingerprint(email))
    .execute();
  return accounts.find(({ deletedAt }) => deletedAt === null) ?? accounts[0];
}

/** Makes an account with its user record, and returns its id. */
export async function createAccount(
  services: Services,
  { email, timezone, passwordHash }: { email: string; timezone: string; passwordHash: string },
): Promise<string> {
  const { db, settings, fingerprint, now } = services;
  const id = randomUUID();
  const created = await db.transaction().execute(async (trx) => {
    const inserted = await trx
      .insertInto('accounts')
      .values({ id, email, emailHash: fingerprint(email), passwordHash })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!inserted) return false;
    const { REGION: region, PUBLIC_URL: backendUrl } = settings;
    await createUserRecord(trx, { id, email, timezone, region, backendUrl }, now());
    return true;
  });
  if (created) return id;

  if ((await findAccount(services, email))?.deletedAt != null) throw accountDeleted();
  throw new HttpError(
    409,
    'email_taken',
    'This e-mail address already has an account. Sign in instead.',
    'email',
  );
}

/** Sets a new password, and signs every device out. */
export async function replacePassword({ db, events }: Services, userId: string, password: string) {
  const passwordHash = await hashPassword(password);
  const ended = await db.transaction().execute(async (trx) => {
    await trx.updateTable('accounts').set({ passwordHash }).where('id', '=', userId).execute();
    await trx.deleteFrom('magicLinks').where('userId', '=', userId).execute();
    await trx.deleteFrom('devices').where('userId', '=', userId).execute();
    return trx.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
  });
  for (const { id } of ended) events.publish({ type: 'sessionEnded', userId, sessionId: id });
}
