import type { ProcessForm } from '@gtd/core/process/proposal';

// Among the texts that a device keeps for one account, drafts hold words that no record has yet.

const DRAFT_NAME = /^(captureDraft|new[A-Z]|draft:|processForms:)/;

/** The start of the storage keys of an account's local values. */
export const localValuesPrefix = (accountPrefix: string) => `${accountPrefix}app:`;

/** Whether a local value is a draft, and not a preference, a search or the like. */
export const isDraftName = (name: string) => DRAFT_NAME.test(name);

/** Whether a local value holds words that have not been saved as a record. */
export function holdsWords(name: string, text: string): boolean {
  if (!name.startsWith('processForms:')) return isDraftName(name) && text.trim() !== '';
  const forms = Object.values(fromJson<Record<string, ProcessForm>>(text) ?? {});
  return forms.some(({ firstAction, waitingOn }) => firstAction?.trim() || waitingOn?.trim());
}

/** What was stored as JSON; null if nothing was, or if the app was killed between its parts. */
export function fromJson<Value>(text: string): Value | null {
  try {
    return text ? (JSON.parse(text) as Value) : null;
  } catch {
    return null;
  }
}
