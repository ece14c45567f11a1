import type { Edit } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import { takeBack, watchStep, type Step } from '@gtd/core/undo/steps';
import { describeStep, stepMessage, subjectWords } from '@gtd/core/undo/stepWords';
import { randomUUID } from 'expo-crypto';
import { storageFaultOf } from '@/services/storage/keyValue';
import { currentAccount, currentUserId, useAccountStore, userOf } from '@/stores/account/account';
import { dismissToast, showToast } from '@/stores/shell/toasts';
import { forget, isRemembered, lastAction, remember, type Undoable } from './undoStack';

/** A user action: a rule of core, given the account as it is at that moment. */
export type Rule = (input: RuleInput) => readonly Edit[];

export interface CommitOptions {
  /** Shows these words and the record's name, with Undo. A function is asked once the save is made. */
  undo?: string | ((input: RuleInput) => string);
  /** Gives the user's input back on Undo, so the records made from it leave no copy in the Trash. */
  onUndo?(): void;
  /** Successive saves with the same token, as of one field's typing, are undone as one. */
  joins?: object | string;
}

/** The account as it is now, for a rule that only reads. */
export function ruleInput(): RuleInput {
  const account = currentAccount();
  return {
    records: account.engine.records,
    user: userOf(account),
    now: new Date().toISOString(),
    newId: randomUUID,
  };
}

/** Whether this tab can save for a user without taking over from another. */
export const canWrite = (userId = currentUserId()) =>
  useAccountStore.getState().running && currentUserId() === userId;

/** Takes over from the tab that writes. Throws if the user is no longer signed in. */
export async function claimWriting(userId = currentUserId()): Promise<void> {
  await currentAccount().claim();
  if (!canWrite(userId)) throw new InvalidInput('Not saved: this account was signed out.');
}

/** Shows edits at once. `saved` settles when they are on disk. */
function save(edits: readonly Edit[]): { step: Step; saved: Promise<void> } {
  const { engine } = currentAccount();
  const stepMade = watchStep(edits, engine.records);
  const saved = engine.save(edits);
  return { step: stepMade(), saved };
}

/**
 * Saves a user action, and remembers it for Undo. The screen changes at once; a refusal or a failed
 * write is thrown.
 */
export async function commit(rule: Rule, options: CommitOptions = {}): Promise<void> {
  if (!canWrite()) await claimWriting();
  const input = ruleInput();
  const edits = rule(input);
  if (edits.length === 0) return;
  const { step, saved } = save(edits);
  if (step.changes.length === 0) return saved;

  const { undo, onUndo, joins } = options;
  const madeCopies = step.madeCopies || onUndo !== undefined;
  const action = remember({ step: { ...step, madeCopies }, onUndo, joins });
  const message = stepMessage(step, typeof undo === 'function' ? undo(input) : undo, input.records);
  await saved;
  if (!message || !isRemembered(action)) return;
  showToast('undo', { message, action: { label: 'Undo', run: () => void undoAction(action) } });
}

/** Takes back the latest action of this device that has not been taken back yet. */
export function undoLast(): void {
  const action = lastAction();
  if (action) void undoAction(action);
  else showToast('undo', { message: 'Nothing to undo' });
}

async function undoAction(action: Undoable): Promise<void> {
  forget(action);
  dismissToast('offer');
  const what = describeStep(action.step);
  try {
    if (!canWrite()) await claimWriting();
    const { step, saved } = save(editsTakingBack(action.step));
    const redo = () => void act(() => editsTakingBack(step), { undo: `Redone: ${what}` });
    // Input that was given back is redone by sending it again.
    const offer =
      action.onUndo || step.changes.length === 0 ? undefined : { label: 'Redo', run: redo };
    // At once, so that it can't replace the message of a quick next press.
    showToast('undo', { message: `Undone: ${what}`, action: offer });
    // At once too, since the next key is meant for what has come back.
    action.onUndo?.();
    await saved;
  } catch (error) {
    // Only a failed write is worth another try, which must not give the input back twice.
    if (!(error instanceof InvalidInput)) remember({ step: action.step });
    showToast('undo', { message: saveErrorText(error) });
  }
}

function editsTakingBack(step: Step): Edit[] {
  const { records, now } = ruleInput();
  const result = takeBack(step, records, now);
  if ('edits' in result) return result.edits;
  throw new InvalidInput(`Left as it is: there is later work on ${subjectWords(result.blocked)}.`);
}

/** Like `commit`, for actions with no field to show an error beside. Says whether it was saved. */
export async function act(rule: Rule, options?: CommitOptions): Promise<boolean> {
  try {
    await commit(rule, options);
    return true;
  } catch (error) {
    showToast('note', { message: saveErrorText(error) });
    return false;
  }
}

/** Why a save failed, in words for the user. */
export function saveErrorText(error: unknown): string {
  if (error instanceof InvalidInput) return error.message;
  return storageFaultOf(error) === 'full'
    ? "Not saved: this device's storage is full. Free some space and try again."
    : "Not saved: this device's storage can't be written just now. Try again, or restart the app.";
}
