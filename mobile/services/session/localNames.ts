import type { ProcessForm } from '@gtd/core/process/proposal';
import { readJson } from '../readJson';

// The texts that a device keeps for one account, and never syncs. A name is one of the kinds below,
// alone or followed by a colon and more. No other compiles, so a new draft can't be left undeclared.

const anyText = (text: string) => text.trim() !== '';

const typedInProcess = (text: string) =>
  Object.values(fromJson<Record<string, ProcessForm>>(text) ?? {}).some(
    ({ firstAction = '', waitingOn = '' }) => anyText(firstAction + waitingOn),
  );

/** Drafts outlast a sign-out. Each says whether it holds words that no record has yet. */
const DRAFTS = {
  captureDraft: anyText,
  newAction: anyText,
  newProject: anyText,
  newContext: anyText,
  newAppointment: anyText,
  draft: anyText,
  processForms: typedInProcess,
  // Which phrases of another draft stay in its title.
  plainWords: () => false,
};

/** These go at every sign-out. */
type Preference =
  | 'declinedZoneOffer'
  | 'next'
  | 'reminders'
  | 'reviewStep'
  | 'searchQuery'
  | 'singleKeysOff'
  | 'storageWasWiped'
  | 'today';

type Named<Kind extends string> = Kind | `${Kind}:${string}`;
export type DraftName = Named<keyof typeof DRAFTS>;
export type LocalName = DraftName | Named<Preference>;

const kindOf = (name: string) => name.replace(/[:#].*/s, '');

/** The start of the storage keys of an account's local values. */
export const localValuesPrefix = (accountPrefix: string) => `${accountPrefix}app:`;

/** Whether a name is that of a draft, or of a further part of a long one. */
export const isDraftName = (name: string): name is DraftName => kindOf(name) in DRAFTS;

/** Whether a local value holds words that have not been saved as a record. */
export const holdsWords = (name: string, text: string) =>
  isDraftName(name) && DRAFTS[kindOf(name) as keyof typeof DRAFTS](text);

/** What was stored as JSON; null if nothing was, or if the app was killed between its parts. */
export function fromJson<Value>(text: string): Value | null {
  return text ? ((readJson(text) as Value | undefined) ?? null) : null;
}
