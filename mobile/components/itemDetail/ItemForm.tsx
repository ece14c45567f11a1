import { updateRecord } from '@gtd/core/records/edits';
import { lineOrNull } from '@gtd/core/records/fields';
import type { Item } from '@gtd/core/records/types';
import { LIST_NAMES } from '@gtd/core/words';
import { useState } from 'react';
import { useAutosave } from '@/hooks/editing/useAutosave';
import { useItemWords } from '@/hooks/editing/useItemWords';
import { closeDetail } from '@/stores/shell/detail';
import ElsewhereNote from '../ElsewhereNote';
import Panel from '../Panel';
import WaitingOnField from '../pickers/WaitingOnField';
import ItemButtons from './ItemButtons';
import ItemChoices from './ItemChoices';
import ItemWords from './ItemWords';

interface ItemFormProps {
  item: Item;
  /** What another device has done with it meanwhile. */
  elsewhere: string | null;
}

/** One item of a list is called by the list's name, but for these. */
const TITLES = { ...LIST_NAMES, inbox: 'Inbox item', action: 'Action', waiting: 'Waiting for' };

/** Every field of an item. Each saves as it is changed. */
export default function ItemForm({ item, elsewhere }: ItemFormProps) {
  const { id, kind } = item;
  const { title, notes, saveWords } = useItemWords(id);
  const waitingOn = useAutosave({ entity: 'item', id, field: 'waitingOn' }, (_, text, basedOn) => [
    updateRecord('item', id, { waitingOn: lineOrNull(text) }, basedOn),
  ]);

  // Once in use, the field stays even if another device moves the item to another list.
  const [usedWaitingOn, setUsedWaitingOn] = useState(false);

  // On a phone a tap on a button leaves the focus in the field. Its last words must be saved first,
  // or they would miss the next instance.
  function saveTexts() {
    waitingOn.onBlur();
    return saveWords();
  }

  return (
    <Panel
      title={TITLES[kind]}
      onClose={closeDetail}
      footer={
        <>
          {elsewhere && <ElsewhereNote entity="item" id={id} happened={elsewhere} />}
          {!item.deleted && <ItemButtons item={item} saveTexts={saveTexts} />}
        </>
      }
    >
      <ItemWords item={item} title={title} notes={notes} />
      {(kind === 'waiting' || (usedWaitingOn && elsewhere)) && (
        <WaitingOnField {...waitingOn} onFocus={() => setUsedWaitingOn(true)} />
      )}
      <ItemChoices item={item} />
    </Panel>
  );
}
