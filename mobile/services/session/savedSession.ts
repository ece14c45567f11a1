import type { Region, User } from '@gtd/core/records/types';
import type { Tokens } from '@gtd/core/wire/accounts';
import { randomUUID } from 'expo-crypto';
import { deviceStore } from '../storage/deviceStore';
import { secrets } from '../storage/secrets';
import { keepSpare, restoreSpare } from './spareSession';

const FORMAT = 1;
const SESSION = 'session';
const TOKENS = 'tokens';
const DEVICE_ID = 'deviceId';

export interface Backend {
  url: string;
  region: Region;
}

export type TokenPair = Omit<Tokens, 'user'>;

/** The chosen backend, and who is signed in to it. */
export interface SavedSession {
  backend: Backend | null;
  signedIn: { user: User; tokens: TokenPair } | null;
}

interface StoredSession {
  format: number;
  backend: Backend | null;
  user: User | null;
}

/** Reads the session. A read error is thrown, never taken for being signed out. */
export async function loadSession(): Promise<SavedSession> {
  const [found, storedTokens] = await Promise.all([deviceStore.get(SESSION), secrets.get(TOKENS)]);
  // The keychain outlives a wiped storage and, on an iPhone, the app itself.
  if (!found) await forgetDeviceId();
  const stored = found ?? (storedTokens && (await restoreSpare(SESSION)));
  if (!stored) return { backend: null, signedIn: null };

  const session: StoredSession = JSON.parse(stored);
  const { format, backend, user } = session;
  if (format !== FORMAT) throw new Error('The session was stored by a newer version of the app.');
  // A session of 1.0.0 has no spare yet. Without one, a wipe only means signing in again.
  await keepSpare(session).catch(() => undefined);
  const tokens: TokenPair | null = JSON.parse(storedTokens ?? 'null');
  return { backend, signedIn: user && tokens && { user, tokens } };
}

/** Replaces the session, in an order that never pairs one account with another's tokens. */
export async function saveSession({ backend, signedIn }: SavedSession): Promise<void> {
  await secrets.remove(TOKENS);
  const stored: StoredSession = { format: FORMAT, backend, user: signedIn?.user ?? null };
  await deviceStore.set(SESSION, JSON.stringify(stored));
  await keepSpare(stored);
  if (signedIn) await saveTokens(signedIn.tokens);
}

/** Stores renewed tokens for the session that is saved. */
export function saveTokens({ accessToken, refreshToken }: TokenPair): Promise<void> {
  return secrets.set(TOKENS, JSON.stringify({ accessToken, refreshToken }));
}

/** This device's id, made on first use. */
export async function loadDeviceId(): Promise<string> {
  const known = await secrets.get(DEVICE_ID);
  if (known) return known;
  const id = randomUUID();
  await secrets.set(DEVICE_ID, id);
  return id;
}

/**
 * For when the local copy is lost or erased. The server takes a device to know all that it once
 * wrote, so under the old id a new edit could overwrite those values without a notice.
 */
export function forgetDeviceId(): Promise<void> {
  return secrets.remove(DEVICE_ID);
}
