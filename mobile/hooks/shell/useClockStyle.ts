import { getCalendars } from 'expo-localization';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { setClockStyle } from '@/utils/format';

function follow() {
  if (Platform.OS !== 'web') setClockStyle(getCalendars()[0]?.uses24hourClock);
}

/** Makes times follow the phone's 24-hour switch, as its pickers do. A browser has no such switch. */
export function useClockStyle(): void {
  // Before the first time is drawn, which an effect would be too late for.
  useState(follow);
  useEffect(() => {
    const appState = AppState.addEventListener('change', follow);
    return () => appState.remove();
  }, []);
}
