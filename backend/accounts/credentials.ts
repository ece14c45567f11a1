import { MINUTE_MS } from '@gtd/core/time/units';
import { RECENT_SIGN_IN_MINUTES, type PasswordChange } from '@gtd/core/wire/accounts';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { accountDeleted, HttpError } from '../http/errors';
import type { Services } from '../services';
import { addressFreedSoon, findAccount, readAccount } from './accounts';
import type { Session } from './auth';
import { cutOffSessions } from './cutOff';
import { hashPassword, passwordMatches } from './passwords';
import { accountGuessLimit, clientGuessLimit, confirmationLimit } from './rateLimits';
import type { RateLimit } from './rateLimits';

/** Whether a password fits. A wrong one counts against each limit, and past one nothing is told. */
async function guess(limits: RateLimit[], stored: string | null | undefined, password: string) {
  for (const limit of limits) await limit.check();
  const fits = await passwordMatches(stored, password);
  // A right one is checked again, or guesses sent all at once would all be tried.
  for (const limit of limits) await (fits ? limit.check() : limit.count());
  return fits;
}

/** The account that an address and password sign in to. */
export async function checkSignIn(
  services: Services,
  ip: string,
  { email, password }: { email: string; password: string },
) {
  const account = await findAccount(services, email);
  if (account?.deletedAt != null) {
    if (account.email !== null) throw addressFreedSoon();
    const { status, code, message } = accountDeleted();
    throw new HttpError(status, code, `${message} Its address is free for a new one.`);
  }
  const limits = [clientGuessLimit(services, ip, email), accountGuessLimit(services, email)];
  if (!(await guess(limits, account?.passwordHash, password)) || !account) {
    throw new HttpError(
      401,
      ERROR_CODES.wrongCredentials,
      'The e-mail address or password is wrong.',
    );
  }
  return account;
}

// Not a 401, which would have the client refresh its token and send the guess again.
const wrongPassword = () =>
  new HttpError(403, ERROR_CODES.wrongCredentials, 'This password is wrong.', 'password');

/** Throws unless this is the user's password. Returns the hash that it fits. */
export async function confirmPassword(services: Services, userId: string, password: string) {
  const { passwordHash } = await readAccount(services, userId);
  const limits = [confirmationLimit(services, userId)];
  if (!(await guess(limits, passwordHash, password)) || !passwordHash) throw wrongPassword();
  return passwordHash;
}

/** How a session began, if that was within the last few minutes. */
async function recentSignIn({ db, now }: Services, { sessionId }: Session) {
  const recentMs = RECENT_SIGN_IN_MINUTES * MINUTE_MS;
  const session = await db
    .selectFrom('sessions')
    .select('startedBy')
    .where('id', '=', sessionId)
    .where('startedAt', '>', now() - recentMs)
    .where('startedAt', '<', now() + recentMs)
    .executeTakeFirst();
  return session?.startedBy;
}

function passwordNeeded() {
  const message = `Enter your password. Without it, sign in by a magic link and come back within ${RECENT_SIGN_IN_MINUTES} minutes.`;
  return new HttpError(403, ERROR_CODES.passwordNeeded, message, 'password');
}

/** Throws unless the caller gives the password or has just signed in: an open session is not enough. */
export async function confirmOwner(services: Services, session: Session, password?: string) {
  if (password !== undefined) await confirmPassword(services, session.userId, password);
  else if (!(await recentSignIn(services, session))) throw passwordNeeded();
}

/** Sets the password of a caller who gives the old one, or has just signed in by a magic link. */
export async function changePassword(
  services: Services,
  session: Session,
  { password, newPassword }: PasswordChange,
) {
  const { userId, sessionId } = session;
  const oldHash = password && (await confirmPassword(services, userId, password));
  if (!oldHash && (await recentSignIn(services, session)) !== 'link') throw passwordNeeded();
  await replacePassword(services, userId, newPassword, { sparing: sessionId, oldHash });
}

/** Sets a new password, and cuts off every session but the one to spare. */
export async function replacePassword(
  services: Services,
  userId: string,
  password: string,
  { sparing, oldHash }: { sparing?: string; oldHash?: string } = {},
) {
  const passwordHash = await hashPassword(password);
  await cutOffSessions(services, userId, {
    sparing,
    async provided(trx) {
      let update = trx.updateTable('accounts').set({ passwordHash }).where('id', '=', userId);
      // The old password may have been replaced or removed while it was being checked.
      if (oldHash) update = update.where('passwordHash', '=', oldHash);
      await update.returning('id').executeTakeFirstOrThrow(wrongPassword);
      await trx.deleteFrom('magicLinks').where('userId', '=', userId).execute();
      return true;
    },
  });
  // Guesses at the old password must not keep the user's devices from signing in with the new one.
  const { email } = await readAccount(services, userId);
  if (email) await accountGuessLimit(services, email).reset();
}
