import { ERROR_CODES } from '@gtd/core/wire/errors';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '@/stores/account/account';
import { dismissWipe, useMayBeEvicted, useWasWiped } from '@/stores/sync/storageWarnings';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Banner from '../Banner';
import Button from '../Button';

const STORAGE_FAULTS = {
  full: "This device's storage is full. Free some space to go on syncing.",
  unavailable: "This device's storage can't be written just now. If that lasts, restart the app.",
};

/** Says what keeps this device from being in step, if anything does. */
export default function SyncBanner() {
  return (
    <>
      <StorageBanner />
      <BackendBanner />
    </>
  );
}

function Details() {
  return <Button label="Details" look="plain" onPress={() => router.navigate('/settings')} />;
}

function StorageBanner() {
  const fault = useSyncStatus(({ storageFault }) => storageFault);
  const isDamaged = useSyncStatus(({ damaged }) => damaged.length > 0);
  const wasWiped = useWasWiped();
  const alarming = { flush: true, hue: 'red', icon: 'exclamation-triangle' } as const;

  if (fault) return <Banner {...alarming} text={STORAGE_FAULTS[fault]} />;
  if (isDamaged) {
    return (
      <Banner {...alarming} text="Unsent changes are damaged.">
        <Details />
      </Banner>
    );
  }
  if (!wasWiped) return null;
  const text =
    "The system erased this app's storage. Your lists come back from the backend, but changes that had not been sent are lost.";
  return (
    <Banner {...alarming} text={text}>
      <Button label="OK" look="plain" onPress={dismissWipe} />
    </Banner>
  );
}

function BackendBanner() {
  const status = useSyncStatus((all) => all);
  const { link, pending, refusal, awaitingUpdate, firstSyncCount, hasAllRecords } = status;
  const warnings = [
    !hasAllRecords && 'Your lists have not all arrived yet.',
    useMayBeEvicted() && pending > 0 && 'This browser may erase unsent changes if space runs low.',
  ].filter(Boolean);
  const warning = warnings.length > 0 && (
    <AppText variant="caption" color="amberText" style={styles.warning}>
      {warnings.join(' ')}
    </AppText>
  );
  const changes = countOf(pending, 'change');

  if (refusal) {
    const isOutage = refusal.code === ERROR_CODES.unavailable;
    const cause = isOutage ? "The backend can't save just now." : refusal.message;
    const text = `${cause} ${changes} will be sent as soon as possible.`;
    return (
      <Banner flush icon="hourglass-half" text={text}>
        {warning}
      </Banner>
    );
  }
  if (link === 'offline') {
    return (
      <Banner flush icon="cloud-upload" text={`Offline – ${changes} pending`}>
        {warning}
      </Banner>
    );
  }
  if (firstSyncCount) {
    const text = `First sync – ${countOf(firstSyncCount, 'record')} so far`;
    return <Banner flush hue="accent" icon="cloud-download" text={text} />;
  }
  if (awaitingUpdate.length === 0) return null;
  const text = `The backend needs updating – ${countOf(awaitingUpdate.length, 'change')} kept on this device`;
  return (
    <Banner flush icon="hourglass-half" text={text}>
      <Details />
    </Banner>
  );
}

const styles = StyleSheet.create({
  warning: { paddingVertical: 4, textAlign: 'center', flexShrink: 1 },
});
