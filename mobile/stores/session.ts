import { create } from 'zustand';
import { createWriterLock } from '@/services/platform/writerLock';
import { loadSession, saveSession } from '@/services/session/savedSession';
import type { Backend, SavedSession } from '@/services/session/savedSession';
import { deviceStore } from '@/services/storage/deviceStore';
import { eraseAccountStorage } from '@/services/sync/accountStorage';
import { currentAccount } from './account';
import { closeAccount, openAccount, type SignOutReason } from './accountLifecycle';
import { loadAppearance } from './appearance';
import { dismissAllToasts } from './toasts';

export type { Backend };

interface SessionState {
  /** `unreadable`: storage failed to load, which is never taken for an empty account. */
  phase: 'starting' | 'signedOut' | 'signedIn' | 'unreadable';
  backend: Backend | null;
  /** Why the last session ended, if the user did not end it. */
  ended: { reason: SignOutReason; email: string } | null;
}

export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  backend: null,
  ended: null,
}));

let lastStep: Promise<unknown> = Promise.resolve();

/** Runs changes of session one at a time, so that two accounts are never open at once. */
function inTurn(step: () => Promise<void>): Promise<void> {
  const turn = lastStep.then(step);
  lastStep = turn.catch(() => undefined);
  return turn;
}

async function enter(read: () => Promise<SavedSession>) {
  try {
    const { backend, signedIn } = await read();
    if (backend && signedIn) {
      const onSignedOut = (reason: SignOutReason) => void endSession(reason);
      await openAccount({ backendUrl: backend.url, signedIn, claim: lock.claim, onSignedOut });
    }
    useSession.setState({ backend, phase: backend && signedIn ? 'signedIn' : 'signedOut' });
  } catch {
    useSession.setState({ phase: 'unreadable' });
  }
}

/** Reads everything from storage again. */
export function reloadSession(): Promise<void> {
  return inTurn(async () => {
    await closeAccount();
    await enter(async () => (await Promise.all([loadSession(), loadAppearance()]))[0]);
  });
}

const lock = createWriterLock({ gained: reloadSession, losing: () => inTurn(closeAccount) });

export const startSession = lock.claim;

/** Stores another session and enters it. What the last account stored stays for its next sign-in. */
export async function switchSession(session: SavedSession): Promise<void> {
  await lock.claim();
  await inTurn(async () => {
    await closeAccount();
    dismissAllToasts();
    useSession.setState({ phase: 'signedOut', ended: null });
    await saveSession(session);
    await enter(async () => session);
  });
}

async function endSession(reason: SignOutReason) {
  const { id, email } = currentAccount().signedInUser;
  const { backend } = useSession.getState();
  await inTurn(async () => {
    await closeAccount();
    dismissAllToasts();
    useSession.setState({ phase: 'signedOut', ended: { reason, email } });
    // Erased first: if this is cut short, the next start meets the 410 again and finishes.
    if (backend && reason === 'accountDeleted') {
      await eraseAccountStorage(deviceStore, backend.url, id);
    }
    await saveSession({ backend, signedIn: null });
  });
}

/** Signs out at once, with or without a network. The Outbox is kept. */
export async function signOut(): Promise<void> {
  await lock.claim();
  const { client } = currentAccount();
  await switchSession({ backend: useSession.getState().backend, signedIn: null });
  client.signOut().catch(() => undefined);
}

/** Asks the backend to delete the account, then erases it here. Throws if the backend did not. */
export async function deleteAccount(): Promise<void> {
  await lock.claim();
  await currentAccount().client.requestDeletion();
  await endSession('accountDeleted');
}
