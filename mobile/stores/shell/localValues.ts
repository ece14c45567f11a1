import { create } from 'zustand';
import { fromJson, holdsWords, localValuesPrefix } from '@/services/session/localNames';
import type { DraftName, LocalName } from '@/services/session/localNames';
import { deviceStore } from '@/services/storage/deviceStore';
import { LongTexts } from '@/services/storage/longTexts';

// Texts that belong to one account on this device and never sync: drafts, collapsed groups.
const useLocalValues = create<Record<string, string>>(() => ({}));
/** Values that a read of storage may miss: they were set during it, or could not be written. */
const newer = new Map<string, { text: string; written: boolean }>();
let stored: LongTexts | null = null;

/** Reads an account's values, and returns the function that puts them in use. */
export async function readLocalValues(accountPrefix: string): Promise<() => void> {
  for (const [name, { written }] of newer) if (written) newer.delete(name);
  const ours = new LongTexts(deviceStore, localValuesPrefix(accountPrefix));
  const loaded = Object.entries(await ours.readAll());
  return () => {
    // What was typed meanwhile is kept, but only for the account that it was typed in.
    if (stored?.prefix !== ours.prefix) newer.clear();
    const kept = [...newer].map(([name, { text }]) => [name, text]);
    stored = ours;
    useLocalValues.setState(Object.fromEntries([...loaded, ...kept]), true);
  };
}

/** Stores no more of an account's values, so that none comes back after it is erased. */
export function stopStoringLocalValues(accountPrefix: string): void {
  if (stored?.prefix === localValuesPrefix(accountPrefix)) stored = null;
}

/** A value outside React; '' when unset. */
export const getLocalValue = (name: LocalName) => useLocalValues.getState()[name] ?? '';

/** Whether a field holds words that have not been saved as a record. */
export const hasUnsavedWords = () =>
  Object.entries(useLocalValues.getState()).some(([name, text]) => holdsWords(name, text));

/** A value that survives a restart; '' when unset. */
export const useLocalValue = (name: LocalName) => useLocalValues((values) => values[name] ?? '');

/** Shows a value at once and stores it; '' removes it. */
export function setLocalValue(name: LocalName, text: string): void {
  const value = { text, written: false };
  newer.set(name, value);
  useLocalValues.setState({ [name]: text });
  // On a full disk the value stays on screen, and the next real save tells the user.
  stored
    ?.write(name, text)
    .then(() => (value.written = true))
    .catch(() => undefined);
}

export { fromJson, type DraftName };
