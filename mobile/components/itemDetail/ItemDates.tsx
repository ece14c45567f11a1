import { changeItem } from '@gtd/core/actions/edits';
import type { Patch } from '@gtd/core/records/edits';
import type { Item } from '@gtd/core/records/types';
import { unlessDeleted } from '@/stores/editing/editedRecord';
import { commit } from '@/stores/editing/edits';
import DateField from '../DateField';
import DuePicker from '../pickers/DuePicker';

interface ItemDatesProps {
  item: Item;
}

/** The due and start dates. */
export default function ItemDates({ item: { id, dueDate, startDate } }: ItemDatesProps) {
  const set = (dates: Patch<'item'>) =>
    commit(unlessDeleted('item', id, (input) => changeItem(input, id, dates)));

  return (
    <>
      <DuePicker value={dueDate} onChange={(date) => set({ dueDate: date })} />
      <DateField
        label="Start date"
        value={startDate}
        onChange={(date) => set({ startDate: date })}
      />
    </>
  );
}
