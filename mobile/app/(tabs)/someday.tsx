import ItemListScreen from '@/components/lists/ItemListScreen';

export default function SomedayRoute() {
  return <ItemListScreen title="Someday" list="someday" />;
}
