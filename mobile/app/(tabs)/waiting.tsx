import ItemListScreen from '@/components/lists/ItemListScreen';

export default function WaitingRoute() {
  return <ItemListScreen list="waiting" />;
}
