import { buildExport } from '@gtd/core/export/buildExport';
import { dateInZone } from '@gtd/core/time/zone';
import { deliverExport } from '@/services/export/deliverFile';
import { registrationOf } from '@/services/platform/registration';
import { currentAccount, useAccountStore, type Account } from './account';
import { ruleInput } from '@/stores/editing/edits';
import { showToast } from '@/stores/shell/toasts';

const FROM_DEVICE =
  "Exported from this device's copy. Changes that have not reached it are not in the file.";
const FAILED = 'The export could not be written. Free some space and try again.';

const PATIENCE_MS = 4000;

/** The backend's export, or null if it fails or is slow. */
function fetchInTime({ client, engine }: Account) {
  return new Promise<object | null>((resolve) => {
    const call = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function finish(data: object | null) {
      clearTimeout(timer);
      call.abort();
      resolve(data);
    }
    function wait() {
      clearTimeout(timer);
      timer = setTimeout(() => finish(null), PATIENCE_MS);
    }
    // While the device's copy is incomplete, a download is worth waiting for as long as it moves.
    const onDownloadProgress = () => engine.status().hasAllRecords || wait();
    wait();
    client
      .fetchExport({ signal: call.signal, onDownloadProgress })
      .then(finish, () => finish(null));
  });
}

/**
 * Hands the user their data. It comes from the backend, unless that is out of reach, is slow,
 * or lacks changes that wait here.
 */
export async function exportAccount(): Promise<void> {
  await currentAccount().claim();
  const account = currentAccount();
  const { records, user, now } = ruleInput();
  const { link, pending, firstSyncCount } = account.engine.status();
  const reachable = link === 'live' || link === 'polling' || firstSyncCount !== null;
  const fetched = reachable && pending === 0 ? await fetchInTime(account) : null;
  // The user may have signed out while it came.
  const { account: open, running } = useAccountStore.getState();
  if (!running || open !== account) return;

  try {
    const devices = [{ ...registrationOf(account.deviceId), userId: user.id, lastSeenAt: now }];
    const data = fetched ?? buildExport({ records, user, devices, now });
    await deliverExport(dateInZone(now, user.timezone), JSON.stringify(data, null, 2));
    if (!fetched) showToast('note', { message: FROM_DEVICE });
  } catch {
    showToast('note', { message: FAILED });
  }
}
