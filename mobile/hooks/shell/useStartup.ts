import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import FontAwesome from '@expo/vector-icons/FontAwesome';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { startCrashReports } from '@/services/crashReports/crashReports';
// Loaded now, because it must hear of Back before the router does.
import '@/services/platform/backButton';
import { keepAvailableOffline } from '@/services/platform/installation';
import { protectStorage } from '@/stores/sync/storageWarnings';
import { runAccountCompanions } from '@/stores/account/accountCompanions';
import { runClock } from '@/stores/shell/clock';
import { startSession, useSession } from '@/stores/account/session';
import { useClockStyle } from './useClockStyle';

const FONT_FILES = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, ...FontAwesome.font };

/** Loads the fonts and the stored session, and says whether the app can be drawn. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const sessionLoaded = useSession(({ phase }) => phase !== 'starting');

  useClockStyle();
  useEffect(runAccountCompanions, []);
  useEffect(() => {
    startCrashReports();
    void startSession();
    keepAvailableOffline();
    void protectStorage();
    return runClock();
  }, []);

  // A browser swaps the fonts in as they come; a phone would keep the system's.
  return sessionLoaded && (Platform.OS === 'web' || fontsLoaded || fontError !== null);
}
