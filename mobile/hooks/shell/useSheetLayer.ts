import { useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard, Platform, TextInput } from 'react-native';
import { openLayer, queueLayer, useLayers } from '@/stores/shell/layers';
import { useLayer } from './useLayer';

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

/**
 * A sheet's layer, and whether it can show yet. iOS presents a sheet only over the one that draws
 * it, so there a sheet that opens from elsewhere, as by a tapped reminder, waits its turn.
 */
export function useSheetLayer() {
  const layer = useId();
  const under = useLayer();
  const waits = Platform.OS === 'ios';
  const shown = useLayers(({ open }) => !waits || open.includes(layer));
  useEffect(() => (waits ? queueLayer(layer, under) : openLayer(layer)), [waits, layer, under]);

  // A tap on a phone leaves the focus in the field that the sheet is about to cover.
  useLayoutEffect(() => {
    if (shown && Platform.OS !== 'web') Keyboard.dismiss();
  }, [shown]);

  return { layer, shown, onShow: Platform.OS === 'android' ? raiseKeyboard : undefined };
}
