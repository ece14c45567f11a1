import { create } from 'zustand';
import { deviceStore } from '@/services/storage/deviceStore';

// Small texts that belong to one account on this device and never sync: drafts, collapsed groups.
const useLocalValues = create<Record<string, string>>(() => ({}));
const setSinceLoad = new Map<string, string>();
let prefix = '';

/** Loads an account's values. What is typed while they load is kept. */
export async function loadLocalValues(accountPrefix: string): Promise<void> {
  setSinceLoad.clear();
  const ours = `${accountPrefix}app:`;
  const keys = (await deviceStore.keys()).filter((key) => key.startsWith(ours));
  const texts = await deviceStore.getMany(keys);
  const loaded = keys.map((key, at) => [key.slice(ours.length), texts[at] ?? '']);
  useLocalValues.setState(Object.fromEntries([...loaded, ...setSinceLoad]), true);
  prefix = ours;
}

export const getLocalValue = (name: string) => useLocalValues.getState()[name] ?? '';

/** A value that survives a restart; '' when unset. */
export const useLocalValue = (name: string) => useLocalValues((values) => values[name] ?? '');

export function setLocalValue(name: string, text: string): void {
  setSinceLoad.set(name, text);
  useLocalValues.setState({ [name]: text });
  const written = text ? deviceStore.set(prefix + name, text) : deviceStore.remove(prefix + name);
  // On a full disk the value stays on screen, and the next real save tells the user.
  written.catch(() => undefined);
}
