import { parseInput } from '@gtd/core/records/validation';
import { magicLinkSchema, signInSchema, signUpSchema } from '@gtd/core/wire/accounts';
import type { Tokens } from '@gtd/core/wire/accounts';
import { parseBackendUrl } from '@gtd/core/wire/backendUrl';
import { getCalendars } from 'expo-localization';
import { createBackendClient } from '@/services/api/backendClient';
import { unreachable } from '@/services/api/backendError';
import { switchSession, type Backend } from './session';

export { servingOrigin } from '@/services/platform/installation';

export interface Credentials {
  email: string;
  password: string;
}

const clientFor = (baseUrl: string) =>
  createBackendClient({ baseUrl, tokens: { read: () => null, write: async () => undefined } });

const enter = (backend: Backend, { user, accessToken, refreshToken }: Tokens) =>
  switchSession({ backend, signedIn: { user, tokens: { accessToken, refreshToken } } });

async function findBackend(typed: string): Promise<Backend> {
  const url = parseBackendUrl(typed);
  const { region, mail } = await clientFor(url)
    .health()
    .catch(() => Promise.reject(unreachable()));
  return { url, region, mail };
}

/** Checks that an address is one of our backends, and makes it this device's. */
export async function chooseBackend(typed: string): Promise<void> {
  await switchSession({ backend: await findBackend(typed), signedIn: null });
}

export async function signIn(backend: Backend, typed: Credentials): Promise<void> {
  await enter(backend, await clientFor(backend.url).signIn(parseInput(signInSchema, typed)));
}

/** Creates an account in this device's time zone, and signs in to it. */
export async function createAccount(backend: Backend, typed: Credentials): Promise<void> {
  const timezone = getCalendars()[0]?.timeZone ?? undefined;
  const details = parseInput(signUpSchema, { ...typed, timezone });
  await enter(backend, await clientFor(backend.url).signUp(details));
}

export async function sendMagicLink(backend: Backend, { email }: Credentials): Promise<void> {
  await clientFor(backend.url).requestMagicLink(parseInput(magicLinkSchema, { email }));
}

/** Signs in with a magic link's token, to the backend that the link names. */
export async function signInByLink(backendUrl: string, token: string): Promise<void> {
  const backend = await findBackend(backendUrl);
  await enter(backend, await clientFor(backend.url).verifyMagicLink({ token }));
}
