import { changeItem, moveToKind } from '@gtd/core/actions/edits';
import { hasMissedDates } from '@gtd/core/actions/series';
import { isOfLaterKind, LATER_KIND_WORDS, listOf } from '@gtd/core/lists/itemLists';
import type { Patch } from '@gtd/core/records/edits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Item } from '@gtd/core/records/types';
import { LIST_NAMES } from '@gtd/core/words';
import { memo } from 'react';
import { useToday } from '@/hooks/shell/useToday';
import { skipMissedDates } from '@/stores/actions/itemCommands';
import { unlessDeleted } from '@/stores/editing/editedRecord';
import { act, commit } from '@/stores/editing/edits';
import Banner from '../Banner';
import Button from '../Button';
import ChoiceChips from '../ChoiceChips';
import FinishedOnField from '../greenDays/FinishedOnField';
import ItemFields from '../pickers/ItemFields';
import TodayButton from '../planning/TodayButton';
import NextInSeries from './NextInSeries';

interface ItemChoicesProps {
  item: Item;
}

const KINDS = FIELD_SCHEMAS.item.shape.kind.unwrap().options;
const LISTS = KINDS.map((value) => ({ value, label: LIST_NAMES[value] }));

/** The fields of an item that are picked rather than typed. */
export default memo(function ItemChoices({ item }: ItemChoicesProps) {
  const { id } = item;
  const today = useToday();
  const list = isOfLaterKind(item) ? null : listOf(item);
  const set = (patch: Patch<'item'>) =>
    commit(unlessDeleted('item', id, (input) => changeItem(input, id, patch)));

  function move(to: Item['kind']) {
    if (to === list) return;
    void act(
      unlessDeleted('item', id, (input) => moveToKind(input, id, to)),
      { undo: `Moved to ${LIST_NAMES[to]}` },
    );
  }

  const listFold = {
    label: 'List',
    icon: 'list-ul',
    value: list && (list === 'done' ? 'Done' : LIST_NAMES[list]),
    editor: <ChoiceChips choices={LISTS} value={list === 'done' ? null : list} onChange={move} />,
  } as const;

  return (
    <>
      {item.status === 'done' && <FinishedOnField item={item} />}
      {isOfLaterKind(item) && <Banner icon="info-circle" text={LATER_KIND_WORDS} />}
      <ItemFields
        value={item}
        onChange={set}
        adjust={item.status === 'open' ? undefined : { dueDate: { hue: undefined } }}
        repeatNote={<NextInSeries item={item} />}
        more={[listFold]}
      />
      <TodayButton item={item} />
      {hasMissedDates(item, today) && (
        <Button label="Skip missed dates" icon="fast-forward" onPress={() => skipMissedDates(id)} />
      )}
    </>
  );
});
