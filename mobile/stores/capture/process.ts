import type { AppointmentTiming } from '@gtd/core/appointments/appointments';
import { processItem, type ActionChoices, type Outcome } from '@gtd/core/process/outcomes';
import { create } from 'zustand';
import { act, commit } from '@/stores/editing/edits';
import { topOfInbox } from '@/stores/records/queries';
import { refusalOf, type Refusal } from '@/stores/editing/refusal';

const FORM_NAMES = ['action', 'project', 'appointment', 'waiting'] as const;
export type FormName = (typeof FORM_NAMES)[number];

/** Whether an outcome has a form. The others take one tap. */
export const asksForMore = (to: Outcome['to']): to is FormName =>
  FORM_NAMES.some((name) => name === to);

/** What has been picked or typed for one item so far. */
export interface ProcessForm extends Partial<ActionChoices> {
  to?: FormName;
  firstAction?: string;
  timing?: AppointmentTiming;
  waitingOn?: string;
  refusal?: Refusal;
}

interface ProcessState {
  /** The item in the sheet; null while it is closed. */
  itemId: string | null;
  /** By item, so that skipping, closing, undoing or a failed save loses no choice. */
  forms: Record<string, ProcessForm>;
}

export const useProcess = create<ProcessState>(() => ({ itemId: null, forms: {} }));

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

function setForm(id: string, form: ProcessForm | undefined) {
  const { [id]: replaced, ...others } = useProcess.getState().forms;
  useProcess.setState({ forms: form ? { ...others, [id]: form } : others });
}

/** Keeps a choice for an item, and clears the last refusal. */
export function changeForm(id: string, change: ProcessForm): void {
  setForm(id, { ...useProcess.getState().forms[id], refusal: undefined, ...change });
}

/** Saves the sheet's outcome. A refusal, a failed write or Undo brings the item back into the sheet. */
export async function decide(id: string, outcome: Outcome): Promise<void> {
  const form = useProcess.getState().forms[id];
  try {
    await commit((input) => processItem(input, id, outcome), {
      undo: SAVED[outcome.to],
      onUndo() {
        changeForm(id, { ...form, refusal: undefined });
        if (useProcess.getState().itemId) openProcess(id);
      },
    });
    setForm(id, undefined);
  } catch (error) {
    changeForm(id, { ...form, refusal: refusalOf(error) });
    openProcess(id);
  }
}

/** Deletes or finishes an item from its row, without the sheet. */
export function settleFromList(id: string, to: 'trash' | 'done'): void {
  void act((input) => processItem(input, id, { to }), { undo: SAVED[to] });
}
