import { Appearance, Platform } from 'react-native';
import { create } from 'zustand';
import { deviceStore } from '@/services/storage/deviceStore';

type Scheme = 'light' | 'dark';

const KEY = 'appearance';
const systemScheme = (): Scheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

const useAppearance = create<{ system: Scheme; chosen: Scheme | null }>(() => ({
  system: systemScheme(),
  chosen: null,
}));

const followSystem = () => useAppearance.setState({ system: systemScheme() });
// Chrome skips the event of a media query that was read since it changed, and the router reads
// Appearance's own as it draws.
if (Platform.OS === 'web') matchMedia('(prefers-color-scheme: dark)').onchange = followSystem;
else Appearance.addChangeListener(followSystem);

/** Light or dark: the system's, unless the user chose the other. */
export const useScheme = () => useAppearance(({ system, chosen }) => chosen ?? system);

/** Reads the user's choice, which belongs to the device and not to an account. */
export async function loadAppearance(): Promise<void> {
  const stored = await deviceStore.get(KEY);
  useAppearance.setState({ chosen: stored === 'light' || stored === 'dark' ? stored : null });
}

/** Switches between light and dark. Switching back to the system's follows the system again. */
export function flipScheme(): void {
  const { system, chosen } = useAppearance.getState();
  const next = (chosen ?? system) === 'dark' ? 'light' : 'dark';
  useAppearance.setState({ chosen: next === system ? null : next });
  deviceStore.set(KEY, next === system ? 'system' : next).catch(() => undefined);
}
