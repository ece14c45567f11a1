import { MINUTE_MS } from '@gtd/core/time/units';
import type { LinkRequest, LinkUse } from '@gtd/core/wire/accounts';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { appLink, browserLink, type MagicLink } from '@gtd/core/wire/magicLinks';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { findAccount, readAccount } from './accounts';
import { confirmPassword } from './credentials';
import { cutOffSessions } from './cutOff';
import { hashToken, randomToken } from './secrets';
import { isSignedIn } from './sessions';

const LINK_MINUTES = 15;
const LINK_MS = LINK_MINUTES * MINUTE_MS;

const OPEN_IT = 'To sign in on a computer, open:';
const PASTE_IT = 'To sign in, copy this link and paste it into the app in which you asked for it:';

const mailText = (publicUrl: string, link: MagicLink) => `${link.fromElsewhere ? PASTE_IT : OPEN_IT}

${browserLink(publicUrl, link)}

To sign in to the phone app, open this on the phone:

${appLink(publicUrl, link)}

You can use one of these links, once, in the next ${LINK_MINUTES} minutes.
If you did not ask to sign in, ignore this message.
`;

const linkExpired = () =>
  new HttpError(401, ERROR_CODES.linkExpired, 'This link has expired or was already used.');

/** Mails a sign-in link, if the address has an account. */
export async function sendMagicLink(
  services: Services,
  { email, ...wishes }: LinkRequest,
): Promise<void> {
  const { db, mailer, settings, now } = services;
  const account = await findAccount(services, email);
  if (!account || account.deletedAt !== null) return;

  const token = randomToken();
  const expiresAt = now() + LINK_MS;
  await db
    .insertInto('magicLinks')
    .values({ tokenHash: hashToken(token), userId: account.id, expiresAt })
    .execute();
  await mailer.send({
    userId: account.id,
    to: email,
    subject: 'Your link to sign in to GTD Organizer',
    text: mailText(settings.PUBLIC_URL, { token, ...wishes }),
  });
}

/**
 * Uses a link up, and returns the id of the user whom it signs in. Anyone can sign up with another's
 * address, so an account's first link ends its password and sessions, unless they are shown to be
 * this person's.
 */
export async function redeemMagicLink(services: Services, use: LinkUse): Promise<string> {
  const { db, now } = services;
  const tokenHash = hashToken(use.token);
  const { userId } = await db
    .selectFrom('magicLinks')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now())
    // A link that was made while the clock was ahead would otherwise last until that time.
    .where('expiresAt', '<', now() + 2 * LINK_MS)
    .executeTakeFirstOrThrow(linkExpired);

  const { provenAt } = await readAccount(services, userId);
  const takesOver = provenAt === null && !(await hadAccess(services, userId, use));
  if (takesOver && use.askFirst) {
    const message =
      'This first link ends the password and the other sessions, unless you give the password.';
    throw new HttpError(409, ERROR_CODES.firstLink, message);
  }

  await cutOffSessions(services, userId, {
    async provided(trx) {
      const isFirst = await trx
        .updateTable('accounts')
        .set({ provenAt: now(), ...(takesOver && { passwordHash: null }) })
        .where('id', '=', userId)
        .where('provenAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
      await trx
        .deleteFrom('magicLinks')
        .where('tokenHash', '=', tokenHash)
        .returning('userId')
        .executeTakeFirstOrThrow(linkExpired);
      return takesOver && isFirst !== undefined;
    },
  });
  return userId;
}

/** Whether a link's holder is signed in to its account, or knows the password. A wrong one throws. */
async function hadAccess(services: Services, userId: string, { password, refreshToken }: LinkUse) {
  if (refreshToken && (await isSignedIn(services, userId, refreshToken))) return true;
  if (password) await confirmPassword(services, userId, password);
  return Boolean(password);
}

/** Forgets expired links, and the stored mail of everyone who has no link left to use. */
export async function purgeMagicLinks({ db, mailer, now }: Services): Promise<void> {
  await db.deleteFrom('magicLinks').where('expiresAt', '<=', now()).execute();
  await mailer.discardStored(async (userId) => {
    const link = db.selectFrom('magicLinks').select('userId').where('userId', '=', userId);
    return !(await link.executeTakeFirst());
  });
}
