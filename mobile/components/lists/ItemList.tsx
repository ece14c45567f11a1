import type { ItemListName } from '@gtd/core/lists/itemLists';
import type { ComponentProps } from 'react';
import { useIds } from '@/hooks/records/useRecords';
import { ITEM_LISTS } from '@/stores/records/queries';
import ItemRow from '../actions/ItemRow';
import EmptyState from '../EmptyState';
import RecordList from '../RecordList';

interface ItemListProps {
  list: ItemListName;
}

const EMPTY: Record<ItemListName, ComponentProps<typeof EmptyState>> = {
  waiting: {
    icon: 'hourglass-half',
    title: 'Not waiting on anyone',
    hint: 'Process an inbox item as “Waiting for” to keep track of it here.',
  },
  someday: {
    icon: 'lightbulb-o',
    title: 'Nothing saved for someday',
    hint: 'Process an inbox item as “Someday” to keep an idea without committing to it.',
  },
  reference: {
    icon: 'book',
    title: 'Nothing filed yet',
    hint: 'Process an inbox item as “Reference” to keep what needs no action.',
  },
  done: {
    icon: 'check',
    title: 'Nothing finished yet',
    hint: 'Tick off an action, and it is kept here.',
  },
};

const renderRow = ({ item }: { item: string }) => <ItemRow id={item} />;

/** One of the plain lists of items. */
export default function ItemList({ list }: ItemListProps) {
  return (
    <RecordList
      ids={useIds(ITEM_LISTS[list])}
      renderRow={renderRow}
      ListEmptyComponent={<EmptyState {...EMPTY[list]} />}
    />
  );
}
