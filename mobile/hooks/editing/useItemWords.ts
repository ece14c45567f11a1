import { linesOf } from '@gtd/core/capture/lines';
import { updateRecord } from '@gtd/core/records/edits';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import { useAutosave } from './useAutosave';

const useItemText = (id: string, field: 'title' | 'notes') =>
  useAutosave({ entity: 'item', id, field }, (_input, text, basedOn) => [
    updateRecord(
      'item',
      id,
      { [field]: field === 'title' ? linesOf(text).join(' ') : text },
      basedOn,
    ),
  ]);

/** An item's title and notes as fields that save themselves, and that a form can save early. */
export function useItemWords(id: string) {
  const title = useItemText(id, 'title');
  const notes = useItemText(id, 'notes');

  /** Saves both now. False if one is refused; its field then says why. */
  function saveWords(): boolean {
    title.onBlur();
    notes.onBlur();
    return FIELD_SCHEMAS.item.safeParse({ title: title.value, notes: notes.value }).success;
  }

  return { title, notes, saveWords };
}
