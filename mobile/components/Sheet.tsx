import { useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import type { GestureResponderEvent } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OnTap } from '@/hooks/lists/useHold';
import { useBack } from '@/hooks/shell/useBack';
import { useColors } from '@/hooks/shell/useColors';
import { LayerContext } from '@/hooks/shell/useLayer';
import { useWide } from '@/hooks/shell/useWide';
import { releaseList } from '@/stores/shell/heldList';
import { openLayer } from '@/stores/shell/layers';
import { acceptTap, tapOf } from '@/utils/doubleTap';
import { SIZES } from '@/utils/theme';
import SheetWindow from './SheetWindow';
import ToastHost from './ToastHost';

interface SheetProps {
  /** The dialog's accessible name. */
  label: string;
  /** Called by Esc, Back, VoiceOver's escape and a tap on the backdrop. */
  onClose(): void;
  /** `fit` is as tall as its content, `tall` keeps one height, `confirmation` is small and centred. */
  size?: 'fit' | 'tall' | 'confirmation';
  /** For a sheet that has a step of history of its own, which Back already takes. */
  inAddress?: boolean;
  /** Usually a Panel. */
  children: ReactNode;
}

/** A bottom sheet on a phone, and a centred panel on the desktop. It is open while it is mounted. */
export default function Sheet({ label, onClose, size = 'fit', inAddress, children }: SheetProps) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const centred = useWide() || size === 'confirmation';
  const layer = useId();
  useEffect(() => openLayer(layer), [layer]);
  useBack(inAddress ? null : onClose);
  // A tap on a phone leaves the focus in the field that the sheet is about to cover.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  function tapBackdrop(event: GestureResponderEvent) {
    const tap = tapOf(event);
    if (!tap || acceptTap(tap)) onClose();
  }

  return (
    <SheetWindow layer={layer} label={label} onClose={onClose}>
      <LayerContext value={layer}>
        <GestureHandlerRootView style={[styles.fill, { backgroundColor: colors.backdrop }]}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <View style={[styles.stage, centred && styles.centre, { marginTop: insets.top + 40 }]}>
              <View
                onAccessibilityEscape={onClose}
                style={[
                  styles.panel,
                  centred ? styles.floating : { paddingBottom: insets.bottom },
                  size === 'tall' && (centred ? styles.tall : styles.fill),
                  size === 'confirmation' && styles.confirmation,
                  { backgroundColor: colors.surface, borderColor: colors.border },
                ]}
              >
                <OnTap value={releaseList}>{children}</OnTap>
              </View>
              <Pressable
                onPress={tapBackdrop}
                tabIndex={-1}
                accessible={false}
                aria-hidden
                style={styles.backdrop}
              />
              <ToastHost atTop />
            </View>
          </KeyboardAvoidingView>
        </GestureHandlerRootView>
      </LayerContext>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  centre: { justifyContent: 'center', paddingHorizontal: 20, paddingBottom: 24 },
  backdrop: { position: 'absolute', inset: 0, cursor: 'auto' },
  panel: {
    zIndex: 1,
    width: '100%',
    maxWidth: SIZES.form,
    flexShrink: 1,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    overflow: 'hidden',
  },
  floating: { borderRadius: 16, borderWidth: 1 },
  tall: { height: 780 },
  confirmation: { maxWidth: SIZES.confirmation },
});
