import { MINUTE_MS } from '@gtd/core/time/units';
import { appLink, browserLink } from '@gtd/core/wire/magicLinks';
import { accountDeleted, HttpError } from '../http/errors';
import type { Services } from '../services';
import { findAccount } from './accounts';
import { hashToken, randomToken } from './secrets';

const LINK_MINUTES = 15;

const mailText = (publicUrl: string, token: string) => `To sign in on a computer, open:

${browserLink(publicUrl, token)}

To sign in to the phone app, open this on the phone:

${appLink(publicUrl, token)}

You can use one of these links, once, in the next ${LINK_MINUTES} minutes.
If you did not ask to sign in, ignore this message.
`;

/** Mails a sign-in link, if the address has an account. */
export async function sendMagicLink(services: Services, email: string): Promise<void> {
  const { db, mailer, settings, now } = services;
  const account = await findAccount(services, email);
  if (!account || account.deletedAt !== null) return;

  const token = randomToken();
  const expiresAt = now() + LINK_MINUTES * MINUTE_MS;
  await db
    .insertInto('magicLinks')
    .values({ tokenHash: hashToken(token), userId: account.id, expiresAt })
    .execute();
  await mailer.send({
    userId: account.id,
    to: email,
    subject: 'Your link to sign in to GTD Organizer',
    text: mailText(settings.PUBLIC_URL, token),
  });
}

/** Uses a link up, and returns the id of the user whom it signs in. */
export async function redeemMagicLink({ db, now }: Services, token: string): Promise<string> {
  const link = await db
    .deleteFrom('magicLinks')
    .where('tokenHash', '=', hashToken(token))
    .returningAll()
    .executeTakeFirst();
  if (!link || link.expiresAt <= now()) {
    throw new HttpError(
      401,
      'link_expired',
      'This link has expired or was already used. Ask for a new one.',
    );
  }
  const { deletedAt } = await db
    .selectFrom('accounts')
    .select('deletedAt')
    .where('id', '=', link.userId)
    .executeTakeFirstOrThrow();
  if (deletedAt !== null) throw accountDeleted();
  return link.userId;
}

/** Forgets expired links, and the stored mail of everyone who has no link left to use. */
export async function purgeMagicLinks({ db, mailer, now }: Services): Promise<void> {
  await db.deleteFrom('magicLinks').where('expiresAt', '<=', now()).execute();
  await mailer.discardStored(async (userId) => {
    const link = db.selectFrom('magicLinks').select('userId').where('userId', '=', userId);
    return !(await link.executeTakeFirst());
  });
}
