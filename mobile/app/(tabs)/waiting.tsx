import ItemListScreen from '@/components/lists/ItemListScreen';

export default function WaitingRoute() {
  return <ItemListScreen title="Waiting" list="waiting" />;
}
