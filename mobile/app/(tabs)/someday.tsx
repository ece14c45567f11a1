import ItemListScreen from '@/components/lists/ItemListScreen';

export default function SomedayRoute() {
  return <ItemListScreen list="someday" />;
}
