import { inverseOf, type Edit } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import { randomUUID } from 'expo-crypto';
import { currentAccount, currentUserId, useAccountStore, userOf } from '@/stores/account/account';
import { showToast } from '@/stores/shell/toasts';

/** A user action: a rule of core, given the account as it is at that moment. */
export type Rule = (input: RuleInput) => readonly Edit[];

export interface CommitOptions {
  /** Shows this message with Undo for eight seconds. */
  undo?: string;
  /** How to undo, where putting the old values back is not right. */
  undoWith?: Rule;
  /** Runs when Undo is chosen. */
  onUndo?(): void;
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

/** Saves a user action. The screen changes at once; a refusal or a failed write is thrown. */
export async function commit(rule: Rule, options: CommitOptions = {}): Promise<void> {
  if (!canWrite()) await claimWriting();
  const input = ruleInput();
  const edits = rule(input);
  if (edits.length === 0) return;
  const inverse = options.undo ? inverseOf(edits, input.records) : [];
  await currentAccount().engine.save(edits);

  if (!options.undo) return;
  const undo = () => {
    void act(options.undoWith ?? (() => inverse));
    options.onUndo?.();
  };
  showToast('undo', { message: options.undo, action: { label: 'Undo', run: undo } });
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
  return error instanceof InvalidInput
    ? error.message
    : "Not saved: this device's storage is full or can't be written. Free some space and try again.";
}
