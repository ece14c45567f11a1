import type { User } from '@gtd/core/records/types';
import { create } from 'zustand';
import { askBeforeLeaving } from '@/services/platform/leaving';
import { createWriterLock } from '@/services/platform/writerLock';
import { loadSession, saveSession } from '@/services/session/savedSession';
import type { Backend, SavedSession } from '@/services/session/savedSession';
import { endOnBackend, resumeSignOuts } from '@/services/session/signOuts';
import { finishErasures, noteOwner, type Kept } from '@/services/session/storedCopies';
import { currentAccount, currentUserId, type Account } from './account';
import { beginErasing, closeAccount, openAccount, type SignOutReason } from './accountLifecycle';
import { loadAppearance } from '@/stores/shell/appearance';
import { claimWriting } from '@/stores/editing/edits';
import { FieldDraft } from '@/stores/editing/fieldDraft';
import { hasUnsavedWords } from '@/stores/shell/localValues';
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
  /** Set after a magic link that removed the password, or that was sent for a forgotten one. */
  wantsNewPassword: boolean;
  /** Set from the creation of an account until its Inbox has been shown. */
  isNewAccount: boolean;
}

/** Who is signed in, and to which backend. */
export const useSession = create<SessionState>(() => ({
  phase: 'starting',
  keptWaiting: false,
  backend: null,
  ended: null,
  wantsNewPassword: false,
  isNewAccount: false,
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
    const [{ backend, signedIn }] = await Promise.all([read(), finishErasures()]);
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
    void resumeSignOuts();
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
    useSession.setState({ phase: 'signedOut', ended: null, wantsNewPassword: false });
    await saveSession(session);
    await enter(async () => session);
  });
}

/** Enters a new session. One that is open here ends, and only the same account keeps its copy. */
export async function replaceSession(session: SavedSession): Promise<void> {
  await lock.claim();
  if (useSession.getState().phase === 'signedIn') {
    const isSame = isOpen(session.backend?.url, session.signedIn?.user.id);
    await signOut(isSame ? 'everything' : 'unsent');
  }
  await switchSession(session);
}

const isOpen = (backendUrl?: string, userId?: string) =>
  currentUserId() === userId && currentAccount().backendUrl === backendUrl;

/**
 * Forgets the session of an account that has been closed, and erases its copy. The sign-in screen
 * shows only afterwards, since a person who sees it may walk away from the computer.
 */
async function leave(
  backendUrl: string,
  { id: userId, email }: User,
  kept: Kept | 'everything',
  reason?: SignOutReason,
) {
  const copy = { backendUrl, userId };
  if (kept !== 'nothing') await noteOwner(copy, email);
  const erase = kept === 'everything' ? undefined : await beginErasing(copy, kept);
  // On a full disk the session's record can't be rewritten, but its tokens are gone by then.
  await saveSession({ backend: useSession.getState().backend, signedIn: null }).catch(() => {});
  // If this fails, it is finished before any account opens.
  await erase?.().catch(() => {});
  dismissAllToasts();
  const ended = reason ? { reason, email } : null;
  useSession.setState({ phase: 'signedOut', ended, wantsNewPassword: false });
}

const unsentWork = (): Kept => (hasUnsavedWords() ? 'outboxAndDrafts' : 'outbox');

/** Ends a session that the backend has ended. By now another account may be open, and is left alone. */
async function endSession(account: Account, reason: SignOutReason) {
  const { backendUrl, signedInUser: user } = account;
  const isDeleted = reason === 'accountDeleted';
  await lock.claim();
  await inTurn(async () => {
    if (isDeleted ? isOpen(backendUrl, user.id) : currentAccount() === account) {
      await closeAccount();
      // After a restore from an older backup, this device may hold the only copy.
      const kept = isDeleted ? 'nothing' : reason === 'cutOff' ? unsentWork() : 'everything';
      await leave(backendUrl, user, kept, reason);
    } else if (isDeleted) {
      await (
        await beginErasing({ backendUrl, userId: user.id }, 'nothing')
      )();
    }
  });
}

/** If storage fails here, the next start meets the same refusal and tries again. */
function onSignedOut(account: Account, reason: SignOutReason): void {
  endSession(account, reason).catch(() => undefined);
}

/** Signs out, with or without a network, and erases the account's copy but for what is to be kept. */
export async function signOut(keep: 'nothing' | 'unsent' | 'everything' = 'unsent'): Promise<void> {
  await lock.claim();
  await inTurn(async () => {
    if (useSession.getState().phase !== 'signedIn') return;
    const { backendUrl, signedInUser } = currentAccount();
    await closeAccount();
    const saved = await loadSession().catch(() => undefined);
    if (saved?.signedIn) await endOnBackend(backendUrl, saved.signedIn.tokens);
    await leave(backendUrl, signedInUser, keep === 'unsent' ? unsentWork() : keep);
  });
}

/** Asks the backend to delete the account, then erases it here. Throws if the backend did not. */
export async function deleteAccount(password?: string): Promise<void> {
  await claimWriting();
  const account = currentAccount();
  await account.client.requestDeletion(password);
  await endSession(account, 'accountDeleted');
}
