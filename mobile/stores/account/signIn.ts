import { parseInput } from '@gtd/core/records/validation';
import { magicLinkSchema, signInSchema, signUpSchema } from '@gtd/core/wire/accounts';
import type { Health, LinkUse, Tokens } from '@gtd/core/wire/accounts';
import { parseBackendUrl } from '@gtd/core/wire/backendUrl';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import type { MagicLink } from '@gtd/core/wire/magicLinks';
import { getCalendars } from 'expo-localization';
import { createPublicClient } from '@/services/api/backendClient';
import { BackendError, unreachable } from '@/services/api/backendError';
import { servingOrigin } from '@/services/platform/installation';
import { loadSession } from '@/services/session/savedSession';
import { eraseDeletedCopies } from './leftCopies';
import { replaceSession, switchSession, useSession, type Backend } from './session';

export { servingOrigin };

export interface Credentials {
  email: string;
  password: string;
}

/** How a link that was asked for travels. */
export interface SentLink {
  mail: NonNullable<Health['mail']>;
  /** Opening it would lead to another site than this app's. */
  fromElsewhere: boolean;
}

const hasCode = (error: unknown, code: string) =>
  error instanceof BackendError && error.code === code;

/** Enters the session that a call gives. If the account was deleted, its copy here is erased. */
async function enter(backend: Backend, call: Promise<Tokens>): Promise<void> {
  const { user, ...tokens } = await call.catch(async (error: unknown) => {
    if (hasCode(error, ERROR_CODES.accountDeleted) && useSession.getState().phase === 'signedOut') {
      await eraseDeletedCopies(backend.url);
    }
    throw error;
  });
  await replaceSession({ backend, signedIn: { user, tokens } });
}

async function findBackend(typed: string): Promise<Backend> {
  const url = parseBackendUrl(typed);
  const { region } = await createPublicClient(url)
    .health()
    .catch(() => Promise.reject(unreachable()));
  return { url, region };
}

/** Checks that an address is one of our backends, and makes it this device's. */
export async function chooseBackend(typed: string): Promise<void> {
  await switchSession({ backend: await findBackend(typed), signedIn: null });
}

export async function signIn(backend: Backend, typed: Credentials): Promise<void> {
  await enter(backend, createPublicClient(backend.url).signIn(parseInput(signInSchema, typed)));
}

/** Creates an account in this device's time zone, and signs in to it. */
export async function createAccount(backend: Backend, typed: Credentials): Promise<void> {
  const timezone = getCalendars()[0]?.timeZone ?? undefined;
  const details = parseInput(signUpSchema, { ...typed, timezone });
  await enter(backend, createPublicClient(backend.url).signUp(details));
  useSession.setState({ isNewAccount: true });
}

/** Asks for a magic link. */
export async function sendMagicLink(
  backendUrl: string,
  email: string,
  forgotPassword = false,
): Promise<SentLink> {
  const client = createPublicClient(parseBackendUrl(backendUrl));
  const fromElsewhere = servingOrigin !== null && servingOrigin !== backendUrl;
  const request = parseInput(magicLinkSchema, { email, forgotPassword, fromElsewhere });
  // Asked each time, since the operator may have set up mail meanwhile.
  const { mail = 'smtp' } = await client.health();
  await client.requestMagicLink(request);
  return { mail, fromElsewhere };
}

/**
 * Signs in with a magic link, to the backend that it names. With no `answer`, an account's first
 * link is refused with `first_link`. An answer without a password gives up the password.
 */
export async function signInByLink(
  backendUrl: string,
  { token, forgotPassword }: MagicLink,
  answer?: { password?: string },
): Promise<void> {
  const backend = await findBackend(backendUrl);
  const saved = await loadSession();
  // A link may name any backend, and only the session's own may see its token.
  const own = saved.backend?.url === backend.url ? saved.signedIn : null;
  const use: LinkUse = {
    token,
    refreshToken: own?.tokens.refreshToken,
    ...answer,
    askFirst: !answer,
  };
  await enter(backend, createPublicClient(backend.url).verifyMagicLink(use));
  const gaveUpPassword = answer !== undefined && answer.password === undefined;
  useSession.setState({ wantsNewPassword: gaveUpPassword || Boolean(forgotPassword) });
}
