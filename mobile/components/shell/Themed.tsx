import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ColorsContext } from '@/hooks/shell/useColors';
import { useScheme } from '@/stores/shell/appearance';
import { PALETTES } from '@/utils/theme';

interface ThemedProps {
  children: ReactNode;
}

/** The whole window in light or dark: the palette, the page colour and the status bar. */
export default function Themed({ children }: ThemedProps) {
  const scheme = useScheme();
  const colors = PALETTES[scheme];

  useEffect(() => {
    // The browser draws scroll bars and date pickers by this.
    if (Platform.OS === 'web') document.documentElement.style.colorScheme = scheme;
  }, [scheme]);

  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ColorsContext value={colors}>{children}</ColorsContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
