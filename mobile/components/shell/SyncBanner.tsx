import { useSyncStatus } from '@/stores/account/account';
import { countOf } from '@/utils/format';
import Banner from '../Banner';

/** Says so when the device is offline, out of space, or still receiving the account. */
export default function SyncBanner() {
  const { link, pending, firstSyncCount, storageFault } = useSyncStatus((status) => status);

  if (storageFault) {
    const text = "This device's storage is full. Free some space to go on syncing.";
    return <Banner flush hue="red" icon="exclamation-triangle" text={text} />;
  }
  if (link === 'offline') {
    const text = `Offline – ${countOf(pending, 'change')} pending`;
    return <Banner flush icon="cloud-upload" text={text} />;
  }
  if (firstSyncCount) {
    const text = `First sync – ${countOf(firstSyncCount, 'record')} so far`;
    return <Banner flush hue="accent" icon="cloud-download" text={text} />;
  }
  return null;
}
