import { randomUUID } from 'node:crypto';
import { accountDeleted, HttpError } from '../http/errors';
import type { Services } from '../services';
import { createUserRecord } from '../sync/accountRecords';

/** The answer for the address of a deleted account that the hourly purge has yet to erase. */
export function addressFreedSoon() {
  const { status, code, message } = accountDeleted();
  return new HttpError(status, code, `${message} Its address is free again within an hour.`);
}

/** An account by its id. Throws 410 if it was deleted. */
export function readAccount({ db }: Services, userId: string) {
  return db
    .selectFrom('accounts')
    .select(['email', 'passwordHash', 'provenAt'])
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirstOrThrow(accountDeleted);
}

/** The account that has this address now, or else a deleted one that had it. */
export async function findAccount({ db, fingerprint }: Services, email: string) {
  const accounts = await db
    .selectFrom('accounts')
    .select(['id', 'email', 'passwordHash', 'deletedAt'])
    .where('emailHash', '=', fingerprint(email))
    .execute();
  return accounts.find((account) => account.email !== null) ?? accounts[0];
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

  if ((await findAccount(services, email))?.deletedAt != null) throw addressFreedSoon();
  throw new HttpError(
    409,
    'email_taken',
    'This e-mail address already has an account. Sign in instead.',
    'email',
  );
}
