import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useSyncStatus } from '@/stores/account/account';
import Banner from '../Banner';

interface ImportProgressProps {
  /** How many records waited in the Outbox once the import was saved. */
  total: number;
}

/** How much of an import has reached the backend. */
export default function ImportProgress({ total }: ImportProgressProps) {
  const { pending, failed, awaitingUpdate, refusal, link } = useSyncStatus((status) => status);
  const { accent, accentTint } = useColors();
  if (pending === 0) return <Banner hue="accent" icon="check" text="Imported and synced." />;
  if (pending <= failed.length + awaitingUpdate.length) {
    const text = 'Imported, but the backend has not taken some changes. Sync status lists them.';
    return <Banner icon="exclamation-triangle" text={text} />;
  }

  const sent = Math.max(0, total - pending);
  const rest =
    link === 'offline' ? 'It is sent once you are online.' : 'Sending goes on if you close this.';
  return (
    <>
      <Banner
        hue="accent"
        icon="cloud-upload"
        text={`Imported on this device. ${refusal?.message ?? rest}`}
      />
      <View
        role="progressbar"
        aria-label="Records sent"
        aria-valuemin={0}
        aria-valuemax={total}
        aria-valuenow={sent}
        style={[styles.track, { backgroundColor: accentTint }]}
      >
        <View style={{ flex: sent, backgroundColor: accent }} />
        <View style={{ flex: pending }} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, flexDirection: 'row', overflow: 'hidden' },
});
