import type { ItemListName } from '@gtd/core/lists/itemLists';
import { useCount } from '@/hooks/records/useRecords';
import { ITEM_LISTS } from '@/stores/records/queries';
import { countOf } from '@/utils/format';
import Screen from '../Screen';
import { PLACES } from '../shell/places';
import ItemList from './ItemList';

interface ItemListScreenProps {
  list: ItemListName;
}

/** Waiting, Someday, Reference or Done, as a page. */
export default function ItemListScreen({ list }: ItemListScreenProps) {
  const count = useCount(ITEM_LISTS[list]);
  return (
    <Screen
      title={PLACES[list].label}
      subtitle={count > 0 ? countOf(count, 'item') : undefined}
      scrollsItself
    >
      <ItemList list={list} />
    </Screen>
  );
}
