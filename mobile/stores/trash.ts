import { deleteRecord, restoreRecord } from '@gtd/core/records/edits';
import { closeDetail, useDetailStore, type Detail } from './detail';
import { act } from './edits';

/** Deletes a project or appointment, closes its detail, and offers Undo. */
export async function moveToTrash(entity: 'project' | 'appointment', id: string): Promise<void> {
  const saved = await act(() => [deleteRecord(entity, id)], { undo: 'Moved to Trash' });
  if (saved && useDetailStore.getState().detail?.id === id) closeDetail();
}

/** Puts a deleted record back where it was. */
export function restoreFromTrash(entity: Detail['entity'], id: string): void {
  void act(() => [restoreRecord(entity, id)], { undo: 'Restored' });
}
