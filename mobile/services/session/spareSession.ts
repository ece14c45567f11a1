import type { User } from '@gtd/core/records/types';
import { Platform } from 'react-native';
import { deviceStore } from '../storage/deviceStore';
import { secrets } from '../storage/secrets';
import { accountPrefix } from '../sync/accountStorage';

// On Android, AsyncStorage deletes its whole database after one failed open
// (ReactDatabaseSupplier.java). A spare of the session in the keychain shows that, and mends it.
// An iPhone's keychain outlives the app, so there it would sign a fresh install in.
const SPARE = 'spareSession';
const isAtRisk = () => Platform.OS === 'android';

/** The name of the account's local value that is set after a wipe. */
export const WIPE_NOTICE = 'storageWasWiped';

interface Session {
  backend: { url: string } | null;
  user: User | null;
}

/** Keeps a spare of a signed-in session, or removes it. */
export async function keepSpare(session: Session): Promise<void> {
  if (!isAtRisk()) return;
  if (!session.user) return secrets.remove(SPARE);
  // The keychain is for small values, and the whole user record comes with the next sync.
  const user = Object.entries(session.user).filter(([, value]) => !Array.isArray(value));
  const spare = JSON.stringify({ ...session, user: Object.fromEntries(user) });
  if ((await secrets.get(SPARE)) !== spare) await secrets.set(SPARE, spare);
}

/** Puts the spare, if there is one, under the key that the session has vanished from. */
export async function restoreSpare(key: string): Promise<string | null> {
  const spare = isAtRisk() ? await secrets.get(SPARE) : null;
  const { backend, user }: Partial<Session> = JSON.parse(spare ?? '{}');
  if (!spare || !backend || !user) return null;
  await deviceStore.set(`${accountPrefix(backend.url, user.id)}app:${WIPE_NOTICE}`, 'yes');
  await deviceStore.set(key, spare);
  return spare;
}
