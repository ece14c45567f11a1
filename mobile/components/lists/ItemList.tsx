import type { ItemListName } from '@gtd/core/lists/itemLists';
import { useIds } from '@/hooks/records/useRecords';
import { ITEM_LISTS } from '@/stores/records/queries';
import ItemRow from '../actions/ItemRow';
import EmptyState from '../EmptyState';
import RecordList from '../RecordList';
import { PLACES } from '../shell/places';

interface ItemListProps {
  list: ItemListName;
}

const renderRow = ({ item }: { item: string }) => <ItemRow id={item} />;

/** One of the plain lists of items. */
export default function ItemList({ list }: ItemListProps) {
  const { icon, empty } = PLACES[list];
  return (
    <RecordList
      ids={useIds(ITEM_LISTS[list])}
      renderRow={renderRow}
      empty={<EmptyState icon={icon} {...empty} />}
    />
  );
}
