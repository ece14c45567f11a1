import { getCalendars } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { AppState, Platform } from 'react-native';
import { setClockStyle } from '@/utils/format';

const follow = () => setClockStyle(getCalendars()[0]?.uses24hourClock);

/** Makes times follow the phone's 24-hour switch, as its pickers do. A browser has no such switch. */
export function useClockStyle(): void {
  useLayoutEffect(() => {
    if (Platform.OS === 'web') return;
    follow();
    const appState = AppState.addEventListener('change', follow);
    return () => appState.remove();
  }, []);
}
