import ItemListScreen from '@/components/lists/ItemListScreen';

export default function DoneRoute() {
  return <ItemListScreen list="done" />;
}
