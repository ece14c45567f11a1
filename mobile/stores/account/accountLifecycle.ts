import { randomUUID } from 'expo-crypto';
import { createBackendClient } from '@/services/api/backendClient';
import { watchConditions } from '@/services/platform/conditions';
import { registrationOf } from '@/services/platform/registration';
import { forgetDeviceId, loadDeviceId, saveTokens } from '@/services/session/savedSession';
import type { SavedSession, TokenPair } from '@/services/session/savedSession';
import { beginErasure, type Kept, type StoredCopy } from '@/services/session/storedCopies';
import { deviceStore } from '@/services/storage/deviceStore';
import { accountPrefix } from '@/services/sync/accountStorage';
import type { SyncEvent } from '@/services/sync/contract';
import { openSyncEngine } from '@/services/sync/engine';
import { useAccountStore, type Account } from './account';
import { FieldDraft } from '@/stores/editing/fieldDraft';
import { readLocalValues, stopStoringLocalValues } from '@/stores/shell/localValues';
import { dismissAllToasts } from '@/stores/shell/toasts';

export type SignOutReason = Extract<SyncEvent, { type: 'signedOut' }>['reason'];

interface Opening {
  backendUrl: string;
  signedIn: NonNullable<SavedSession['signedIn']>;
  claim(): Promise<void>;
  onSignedOut(account: Account, reason: SignOutReason): void;
}

let stopAccount: (() => Promise<void>) | undefined;

/** Loads an account from storage and starts syncing it. It never waits for the network. */
export async function openAccount({ backendUrl, signedIn, claim, onSignedOut }: Opening) {
  const { user } = signedIn;
  let { tokens } = signedIn;
  let open = true;
  let storingTokens: Promise<void> | undefined;
  const client = createBackendClient({
    baseUrl: backendUrl,
    tokens: {
      read: () => tokens,
      async write(renewed: TokenPair) {
        // Unstored tokens must stay unused: using them would retire the stored ones.
        if (!open) throw new Error('The account was closed.');
        await (storingTokens = saveTokens(renewed));
        tokens = renewed;
      },
    },
  });

  const deviceId = await loadDeviceId();
  const [engine, adoptLocalValues] = await Promise.all([
    openSyncEngine({ storage: deviceStore, client, backendUrl, user, deviceId, newId: randomUUID }),
    readLocalValues(accountPrefix(backendUrl, user.id)),
  ]);
  const account: Account = { engine, client, deviceId, backendUrl, signedInUser: user, claim };
  // Another tab may have changed the account, and an Undo belongs to the one that it was offered in.
  if (useAccountStore.getState().account?.signedInUser.id !== user.id) dismissAllToasts();
  adoptLocalValues();
  useAccountStore.setState({ account, running: true, status: engine.status() });

  const register = registrar(account);
  const stopListening = engine.subscribe((event) => {
    if (event.type === 'signedOut') onSignedOut(account, event.reason);
    if (event.type !== 'status') return;
    useAccountStore.setState({ status: event.status });
    if (event.status.link === 'live' || event.status.link === 'polling') register();
  });
  const stopWatching = watchConditions((conditions) => engine.setConditions(conditions));

  stopAccount = async () => {
    FieldDraft.saveAll();
    open = false;
    stopWatching();
    stopListening();
    useAccountStore.setState({ running: false });
    // Tokens that landed after the next session's would pair that account with this one's.
    await Promise.all([engine.close(), storingTokens?.catch(() => undefined)]);
  };
}

/** Stops the open account, if there is one, and waits for its writes. */
export async function closeAccount(): Promise<void> {
  const stop = stopAccount;
  stopAccount = undefined;
  await stop?.();
}

/** Lets nothing more of a closed account be written, and begins to erase its copy. */
export async function beginErasing(copy: StoredCopy, kept: Kept): Promise<() => Promise<void>> {
  if (kept === 'nothing') FieldDraft.forget(copy.userId);
  stopStoringLocalValues(accountPrefix(copy.backendUrl, copy.userId));
  const erase = await beginErasure(copy, kept);
  await forgetDeviceId();
  return erase;
}

/** Registers the device once each start. */
function registrar({ client, deviceId }: Account) {
  let registered = false;
  return () => {
    if (registered) return;
    registered = true;
    client.registerDevice(registrationOf(deviceId)).catch(() => {
      registered = false;
    });
  };
}
