import { Slot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useColors } from '@/hooks/shell/useColors';
import { useStartup } from '@/hooks/shell/useStartup';
import { useScheme } from '@/stores/shell/appearance';
import { reloadSession, switchSession, useSession } from '@/stores/account/session';
import { SheetOutlet } from '../SheetWindow';
import Trouble from './Trouble';

/** Leaves the account's storage as it is. If even this can't be written, the trouble shows again. */
const leaveUnreadable = () => switchSession({ backend: null, signedIn: null }).catch(reloadSession);

/** What stands above every route: start-up, the page colour and the status bar. */
export default function AppRoot() {
  const started = useStartup();
  const unreadable = useSession(({ phase }) => phase === 'unreadable');
  const keptWaiting = useSession(({ phase, keptWaiting }) => phase === 'starting' && keptWaiting);
  const scheme = useScheme();
  const { page } = useColors();

  useEffect(() => {
    // The browser draws scroll bars and date pickers by this.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: page }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {unreadable && (
        <Trouble
          title="Your lists could not be opened"
          hint="This device's storage could not be read, or a newer version of the app wrote it. Nothing has been erased."
          onRetry={() => void reloadSession()}
          onSignOut={() => void leaveUnreadable()}
        />
      )}
      {keptWaiting && (
        <Trouble
          title="Your lists are open in another tab"
          hint="That tab is not answering. Turn to it or close it, and they will open here."
          onRetry={() => void reloadSession()}
        />
      )}
      {started && !unreadable && <Slot />}
      <SheetOutlet />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
