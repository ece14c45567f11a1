import { create } from 'zustand';
import { askToKeepStorage } from '@/services/platform/installation';
import { WIPE_NOTICE } from '@/services/session/spareSession';
import { setLocalValue, useLocalValue } from '@/stores/shell/localValues';

/** Whether the browser has refused to keep this app's storage for good. */
export const useMayBeEvicted = create(() => false);

/** Asks for storage that is never evicted, and notes a refusal. */
export async function protectStorage(): Promise<void> {
  useMayBeEvicted.setState(!(await askToKeepStorage()), true);
}

/** Whether the system has erased the device's storage, and the user has yet to take note. */
export const useWasWiped = () => useLocalValue(WIPE_NOTICE) !== '';

export const dismissWipe = () => setLocalValue(WIPE_NOTICE, '');
