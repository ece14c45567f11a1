import ItemListScreen from '@/components/lists/ItemListScreen';

export default function ReferenceRoute() {
  return <ItemListScreen list="reference" />;
}
