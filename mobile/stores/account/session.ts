import { create } from 'zustand';
import { askBeforeLeaving } from '@/services/platform/leaving';
import { createWriterLock } from '@/services/platform/writerLock';
import { loadSession, saveSession } from '@/services/session/savedSession';
import type { Backend, SavedSession } from '@/services/session/savedSession';
import { currentAccount, currentUserId, type Account } from './account';
import { closeAccount, eraseAccount, openAccount, type SignOutReason } from './accountLifecycle';
import { loadAppearance } from '@/stores/shell/appearance';
import { claimWriting } from '@/stores/editing/edits';
import { FieldDraft } from '@/stores/editing/fieldDraft';
import { dismissAllToasts } from '@/stores/shell/toasts';

export type { Backend };

interface SessionState {
  /** `unreadable`: storage failed to load, which is never taken for an empty account. */
  phase: 'starting' | 'signedOut' | 'signedIn' | 'unreadable';
  /** Set while another tab, which may be asleep, is slow to hand over. */
  keptWaiting: boolean;
  backend: Backend | null;
  /** Why the last session ended, if the user did not end it. */
  ended: { reason: SignOutReason; email: string } | null;
}

/** Who is signed in, and to which backend. */
export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  keptWaiting: false,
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
      await openAccount({ backendUrl: backend.url, signedIn, claim: lock.claim, onSignedOut });
    }
    useSession.setState({ backend, phase: backend && signedIn ? 'signedIn' : 'signedOut' });
  } catch {
    useSession.setState({ phase: 'unreadable' });
  }
}

/** Reads everything from storage again. */
function readAgain(): Promise<void> {
  return inTurn(async () => {
    await closeAccount();
    await enter(async () => (await Promise.all([loadSession(), loadAppearance()]))[0]);
  });
}

const lock = createWriterLock({
  gained: readAgain,
  losing: () => inTurn(closeAccount),
  onKeptWaiting: (keptWaiting) => useSession.setState({ keptWaiting }),
});

/** Opens the stored session, at the app's start. */
export function startSession(): Promise<void> {
  askBeforeLeaving(FieldDraft.saveAll);
  return lock.claim();
}

/** Tries storage again after it could not be read. */
export const reloadSession = () => lock.claim().then(readAgain);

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

/** Ends one account's session. By now another account may be open, and that is left alone. */
async function endSession(account: Account, reason: SignOutReason) {
  const { id, email } = account.signedInUser;
  const isDeleted = reason === 'accountDeleted';
  await lock.claim();
  await inTurn(async () => {
    const { backend } = useSession.getState();
    const isOpen = isDeleted
      ? currentUserId() === id && currentAccount().backendUrl === account.backendUrl
      : currentAccount() === account;
    if (isOpen) {
      await closeAccount();
      dismissAllToasts();
      useSession.setState({ phase: 'signedOut', ended: { reason, email } });
    }
    // Erased first: if this is cut short, the next start meets the 410 again and finishes.
    if (isDeleted) await eraseAccount(account);
    if (isOpen) await saveSession({ backend, signedIn: null });
  });
}

/** If storage fails here, the next start meets the same refusal and tries again. */
function onSignedOut(account: Account, reason: SignOutReason): void {
  endSession(account, reason).catch(() => undefined);
}

/** Signs out at once, with or without a network. The Outbox is kept. */
export async function signOut(): Promise<void> {
  await lock.claim();
  const { client } = currentAccount();
  const { signedIn } = await loadSession();
  // On a full disk the session's record can't be rewritten, but its tokens are gone by then.
  await switchSession({ backend: useSession.getState().backend, signedIn: null }).catch(
    () => undefined,
  );
  if (signedIn) client.signOut(signedIn.tokens).catch(() => undefined);
}

/** Asks the backend to delete the account, then erases it here. Throws if the backend did not. */
export async function deleteAccount(): Promise<void> {
  await claimWriting();
  const account = currentAccount();
  await account.client.requestDeletion();
  await endSession(account, 'accountDeleted');
}
