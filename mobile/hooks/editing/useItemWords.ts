import { linesOf } from '@gtd/core/capture/lines';
import { updateRecord } from '@gtd/core/records/edits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { useAutosave } from './useAutosave';

/** An item's title and notes as fields that save themselves, and that a form can save early. */
export function useItemWords(id: string) {
  const title = useAutosave({ entity: 'item', id, field: 'title' }, (_input, text, basedOn) => [
    updateRecord('item', id, { title: linesOf(text).join(' ') }, basedOn),
  ]);
  const notes = useAutosave({ entity: 'item', id, field: 'notes' });

  /** Saves both now. False if one is refused; its field then says why. */
  function saveWords(): boolean {
    title.onBlur();
    notes.onBlur();
    return FIELD_SCHEMAS.item.safeParse({ title: title.value, notes: notes.value }).success;
  }

  return { title, notes, saveWords };
}
