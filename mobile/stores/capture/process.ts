import { processItem, type ActionChoices, type Outcome } from '@gtd/core/process/outcomes';
import { keepAsText, type ProcessForm } from '@gtd/core/process/proposal';
import { create } from 'zustand';
import { act, commit } from '@/stores/editing/edits';
import { topOfInbox } from '@/stores/records/queries';
import { refusalOf, type Refusal } from '@/stores/editing/refusal';
import { formOf, keepForm } from './processForms';

interface ProcessState {
  /** The item in the sheet; null while it is closed. */
  itemId: string | null;
  /** Why the last Save failed, and for which item. */
  refused: { id: string; refusal: Refusal } | null;
}

export const useProcess = create<ProcessState>(() => ({ itemId: null, refused: null }));

const SAVED: Record<Outcome['to'], string> = {
  action: 'Added to Next Actions',
  project: 'Made a project',
  appointment: 'Made an appointment',
  waiting: 'Moved to Waiting',
  someday: 'Moved to Someday',
  reference: 'Moved to Reference',
  trash: 'Moved to Trash',
  done: 'Marked done',
};

/** Opens the Process sheet, on any screen: at an inbox item, or at the first if there is one. */
export function openProcess(id?: string): void {
  useProcess.setState({ itemId: id ?? topOfInbox()?.id ?? null });
}

export const closeProcess = () => useProcess.setState({ itemId: null });

/** Keeps a choice for an item, and clears the last refusal. */
export function changeForm(id: string, change: ProcessForm): void {
  keepForm(id, { ...formOf(id), ...change });
  useProcess.setState({ refused: null });
}

/** Gives a phrase that was understood back to the item's title. */
export function giveBack(id: string, words: string): void {
  useProcess.setState({ refused: null });
  void act((input) => keepAsText(input, id, words));
}

/** Keeps some fields as they were picked, beside those picked before. */
export function pickChoices(id: string, change: Partial<ActionChoices>): void {
  changeForm(id, { picks: { ...formOf(id).picks, ...change } });
}

/** Saves the sheet's outcome. A refusal, a failed write or Undo brings the item back into the sheet. */
export async function decide(id: string, outcome: Outcome): Promise<void> {
  const form = formOf(id);
  let undone = false;
  useProcess.setState({ refused: null });
  try {
    await commit((input) => processItem(input, id, outcome), {
      undo: SAVED[outcome.to],
      onUndo() {
        undone = true;
        changeForm(id, form);
        if (useProcess.getState().itemId) openProcess(id);
      },
    });
    if (!undone) keepForm(id, null);
  } catch (error) {
    keepForm(id, form);
    useProcess.setState({ itemId: id, refused: { id, refusal: refusalOf(error) } });
  }
}

/** Deletes or finishes an item from its row, without the sheet. */
export function settleFromList(id: string, to: 'trash' | 'done'): void {
  void act((input) => processItem(input, id, { to }), { undo: SAVED[to] });
}
