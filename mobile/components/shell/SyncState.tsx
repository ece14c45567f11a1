import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useAccountStore, useSyncStatus } from '@/stores/account/account';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

const STATES = {
  paused: { label: 'Open in another tab', icon: 'pause', color: 'secondary' },
  failed: { label: 'Sync problem', icon: 'exclamation-triangle', color: 'redText' },
  offline: { label: 'Not connected', icon: 'chain-broken', color: 'secondary' },
  connecting: { label: 'Connecting', icon: 'refresh', color: 'secondary' },
  waiting: { label: 'Waiting for the backend', icon: 'hourglass-half', color: 'secondary' },
  syncing: { label: 'Syncing', icon: 'refresh', color: 'secondary' },
  synced: { label: 'Synced', icon: 'cloud', color: 'secondary' },
} as const;

/** The sync state in a word. It leads to the details in Settings. */
export default function SyncState() {
  const running = useAccountStore((state) => state.running);
  const name = useSyncStatus((status) => {
    const { link, pending, failed, damaged, firstSyncCount, storageFault } = status;
    if (failed.length > 0 || damaged.length > 0 || storageFault) return 'failed';
    if (link === 'offline' || link === 'connecting') return link;
    if (status.refusal || status.awaitingUpdate.length > 0) return 'waiting';
    return pending > 0 || firstSyncCount !== null ? 'syncing' : 'synced';
  });
  const { label, icon, color } = STATES[running ? name : 'paused'];

  return (
    <Tappable onPress={() => router.navigate('/settings')} style={styles.state}>
      <Icon name={icon} size={14} color={color} />
      <AppText variant="label" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  state: {
    minHeight: SIZES.touch,
    flexShrink: 1,
    paddingHorizontal: 8,
    borderRadius: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
