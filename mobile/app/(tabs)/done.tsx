import ItemListScreen from '@/components/lists/ItemListScreen';

export default function DoneRoute() {
  return <ItemListScreen title="Done" list="done" />;
}
