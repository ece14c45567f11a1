import { trashRecord } from '@gtd/core/lists/trash';
import { restoreRecord } from '@gtd/core/records/edits';
import { closeDetailOf, type Detail } from '@/stores/shell/detail';
import { act } from '@/stores/editing/edits';

/** Deletes an item, project or appointment, closes its detail, and offers Undo. */
export async function moveToTrash(entity: Detail['entity'], id: string): Promise<void> {
  const saved = await act((input) => trashRecord(input, entity, id), { undo: 'Moved to Trash' });
  if (saved) closeDetailOf(id);
}

/** Puts a deleted record back where it was. */
export function restoreFromTrash(entity: Detail['entity'], id: string): void {
  void act(() => [restoreRecord(entity, id)], { undo: 'Restored' });
}
