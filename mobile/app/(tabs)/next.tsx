import EmptyState from '@/components/EmptyState';
import Screen from '@/components/Screen';

export default function Route() {
  return (
    <Screen title="Next">
      <EmptyState icon="inbox" title="Nothing here" />
    </Screen>
  );
}
