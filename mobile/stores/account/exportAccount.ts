import { buildExport } from '@gtd/core/export/buildExport';
import { dateInZone } from '@gtd/core/time/zone';
import { deliverExport } from '@/services/export/deliverFile';
import { registrationOf } from '@/services/platform/registration';
import { currentAccount, useAccountStore } from './account';
import { ruleInput } from '@/stores/editing/edits';
import { showToast } from '@/stores/shell/toasts';

const FROM_DEVICE =
  "Exported from this device's copy. Changes that have not reached it are not in the file.";
const FAILED = 'The export could not be written. Free some space and try again.';

/**
 * Hands the user their data. It comes from the backend, unless that is out of reach or lacks
 * changes that wait here.
 */
export async function exportAccount(): Promise<void> {
  await currentAccount().claim();
  const account = currentAccount();
  const { records, user, now } = ruleInput();
  const { link, pending, firstSyncCount } = account.engine.status();
  const reachable = link === 'live' || link === 'polling' || firstSyncCount !== null;
  const fetched =
    reachable && pending === 0 ? await account.client.fetchExport().catch(() => null) : null;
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
