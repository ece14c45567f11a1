import { clearExportFiles } from '@/services/export/deliverFile';
import { useAccountStore, type Account } from './account';
import { announceStaleWrites } from '@/stores/sync/notices';
import { cancelReminders, startReminders } from '@/stores/reminders/reminders';
import { useSession } from './session';

function accompany(account: Account): () => Promise<void> {
  const stopAnnouncing = announceStaleWrites(account);
  const stopReminders = startReminders(account);
  return () => {
    stopAnnouncing();
    return stopReminders();
  };
}

let callers = 0;
let stopFollowing: (() => void) | undefined;

/**
 * Runs reminders and passing notices for whichever account is open, until the returned function is
 * called. Signing out removes what the account left outside its storage. The screens and the
 * background task may both ask, and share one run.
 */
export function runAccountCompanions(): () => void {
  if (callers++ === 0) stopFollowing = followAccounts();
  return () => {
    if (--callers === 0) stopFollowing?.();
  };
}

function followAccounts(): () => void {
  let accompanied: Account | null = null;
  let stop: (() => Promise<void>) | undefined;
  let stopped: Promise<void> | undefined;

  function follow(account: Account | null) {
    if (account === accompanied) return;
    accompanied = account;
    stopped = stop?.();
    stop = account ? accompany(account) : undefined;
  }

  async function clearTraces() {
    await stopped;
    if (accompanied) return;
    await cancelReminders();
    clearExportFiles();
  }

  const followStore = ({ account, running } = useAccountStore.getState()) =>
    follow(running ? account : null);
  followStore();
  const subscriptions = [
    useAccountStore.subscribe(followStore),
    useSession.subscribe(({ phase }, before) => {
      if (phase === 'signedOut' && before.phase !== phase) void clearTraces();
    }),
  ];
  return () => {
    subscriptions.forEach((end) => end());
    follow(null);
  };
}
