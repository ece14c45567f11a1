import { useSyncStatus } from '@/stores/account/account';
import Placard, { type PlacardProps } from './Placard';

/** Stands in for a list that has no rows. During a first sync, it can't be called empty yet. */
export default function EmptyState(props: PlacardProps) {
  const isLoading = useSyncStatus(({ firstSyncCount }) => firstSyncCount !== null);
  if (!isLoading) return <Placard {...props} />;
  return (
    <Placard icon="cloud-download" title="Loading your lists…">
      {props.children}
    </Placard>
  );
}
