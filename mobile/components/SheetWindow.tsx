import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, TextInput, View } from 'react-native';
import { create } from 'zustand';
import { topLayer, useLayers } from '@/stores/shell/layers';

interface SheetWindowProps {
  layer: string;
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** About how long a new Android window takes to get the focus. */
const WINDOW_FOCUS_MS = 150;

/** On Android a field takes the focus before its sheet's window has it, and so gets no keyboard. */
function raiseKeyboard() {
  setTimeout(() => {
    const field = TextInput.State.currentlyFocusedInput();
    if (!field || Keyboard.isVisible()) return;
    field.blur();
    field.focus();
  }, WINDOW_FOCUS_MS);
}

function ModalWindow({ label, onClose, children }: SheetWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onShow={Platform.OS === 'android' ? raiseKeyboard : undefined}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

/** What `SheetOutlet` draws, by layer, in the order of opening. */
const useOverlays = create<Record<string, ReactNode>>(() => ({}));

function OverlayWindow({ layer, children }: SheetWindowProps) {
  useLayoutEffect(() => useOverlays.setState({ [layer]: children }), [layer, children]);
  useLayoutEffect(
    () => () => useOverlays.setState(({ [layer]: closed, ...others }) => others, true),
    [layer],
  );
  return null;
}

/** Where iOS's sheets are drawn, over the whole app. They see no context from where they were opened. */
export function SheetOutlet() {
  const top = useLayers(topLayer);
  return Object.entries(useOverlays()).map(([layer, sheet]) => (
    <View key={layer} accessibilityViewIsModal={layer === top} style={StyleSheet.absoluteFill}>
      {sheet}
    </View>
  ));
}

/**
 * Puts a sheet over everything else. iOS gets no Modal: asked to go while a picker or another sheet
 * is over it, a Modal dismisses that one instead, and stays behind unseen to block every touch.
 */
export default Platform.OS === 'ios' ? OverlayWindow : ModalWindow;
