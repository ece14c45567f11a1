import { changeItem, moveToKind } from '@gtd/core/actions/edits';
import { isOfLaterKind, LATER_KIND_WORDS, listOf } from '@gtd/core/lists/itemLists';
import type { Patch } from '@gtd/core/records/edits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Item } from '@gtd/core/records/types';
import { LIST_NAMES } from '@gtd/core/words';
import { memo } from 'react';
import { unlessDeleted } from '@/stores/editing/editedRecord';
import { act } from '@/stores/editing/edits';
import Banner from '../Banner';
import ChoiceChips from '../ChoiceChips';
import FinishedOnField from '../greenDays/FinishedOnField';
import ContextPicker from '../pickers/ContextPicker';
import PriorityPicker from '../pickers/PriorityPicker';
import ProjectPicker from '../pickers/ProjectPicker';
import ReminderField from '../reminders/ReminderField';
import ItemDates from './ItemDates';
import ItemRepeat from './ItemRepeat';

interface ItemChoicesProps {
  item: Item;
}

const KINDS = FIELD_SCHEMAS.item.shape.kind.unwrap().options;
const LISTS = KINDS.map((value) => ({ value, label: LIST_NAMES[value] }));

/** The fields of an item that are picked rather than typed. */
export default memo(function ItemChoices({ item }: ItemChoicesProps) {
  const { id } = item;
  const list = isOfLaterKind(item) ? null : listOf(item);
  const set = (patch: Patch<'item'>) =>
    void act(unlessDeleted('item', id, (input) => changeItem(input, id, patch)));

  function move(to: Item['kind']) {
    if (to === list) return;
    void act(
      unlessDeleted('item', id, (input) => moveToKind(input, id, to)),
      { undo: `Moved to ${LIST_NAMES[to]}` },
    );
  }

  return (
    <>
      {item.status === 'done' && <FinishedOnField item={item} />}
      <ContextPicker value={item.contextId} onChange={(contextId) => set({ contextId })} />
      <ItemDates item={item} />
      <PriorityPicker value={item.priority} onChange={(priority) => set({ priority })} />
      <ProjectPicker value={item.projectId} onChange={(projectId) => set({ projectId })} />
      <ItemRepeat item={item} onChange={(repeatRule) => set({ repeatRule })} />
      <ReminderField item={item} />
      {isOfLaterKind(item) && <Banner icon="info-circle" text={LATER_KIND_WORDS} />}
      <ChoiceChips
        label="List"
        choices={LISTS}
        value={list === 'done' ? null : list}
        onChange={move}
      />
    </>
  );
});
