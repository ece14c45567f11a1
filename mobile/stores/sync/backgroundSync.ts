import { AppState } from 'react-native';
import type { SyncStatus } from '@/services/sync/contract';
import { useAccountStore } from '@/stores/account/account';
import { runAccountCompanions } from '@/stores/account/accountCompanions';
import { startSession } from '@/stores/account/session';
import { settleReminders } from '@/stores/reminders/reminders';

// Short, so that an unreachable backend costs little battery. What is left goes on the next run.
const PATIENCE_MS = 25_000;

/**
 * Sends the Outbox, pulls, and schedules reminders. False if the backend was not reached in time.
 * A phone runs this in the app's own JavaScript runtime, so it shares the one open account with any
 * screens, and there is never a second engine on the same storage.
 */
export async function syncInBackground(): Promise<boolean> {
  const stopCompanions = runAccountCompanions();
  try {
    await startSession();
    const { account, running } = useAccountStore.getState();
    if (!account || !running) return true;
    if (AppState.currentState !== 'active') {
      // A socket that died while the app was paused still looks live, so the link starts afresh.
      account.engine.setConditions({ online: false, foreground: false });
      account.engine.setConditions({ online: true, foreground: false });
    }
    const isInStep = await untilInStep();
    await settleReminders();
    return isInStep;
  } finally {
    stopCompanions();
  }
}

/** Whether all that can be sent is sent, and all that the backend has is here. */
function isInStep({ link, pending, failed, awaitingUpdate, refusal }: SyncStatus): boolean {
  const hasPulled = link === 'live' || link === 'polling';
  return hasPulled && (refusal !== null || pending <= failed.length + awaitingUpdate.length);
}

function untilInStep(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => end(false), PATIENCE_MS);
    const unsubscribe = useAccountStore.subscribe(check);
    function end(result: boolean) {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
    function check({ running, status } = useAccountStore.getState()) {
      if (!running || (status && isInStep(status))) end(true);
    }
    check();
  });
}
