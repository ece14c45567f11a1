import { use, type Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type {
  GestureResponderEvent,
  PressableProps,
  StyleProp,
  View,
  ViewStyle,
} from 'react-native';
import { OnTap } from '@/hooks/lists/useHold';
import { acceptTap, tapOf } from '@/utils/doubleTap';
import { runBinding, type KeyBindings } from '@/utils/keys';
import type { KeyDownProps } from '@/utils/reactNativeWeb';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Keys that act while this has the focus. */
  keys?: KeyBindings;
  /** For a control that is meant to be tapped again and again, such as a calendar's arrow. */
  repeats?: boolean;
  ref?: Ref<View>;
}

/**
 * Anything that can be pressed. It shows the press, ignores the second half of a double tap, and is
 * a button unless given another role.
 */
export default function Tappable({
  role = 'button',
  style,
  keys,
  repeats,
  onPress,
  ...rest
}: TappableProps) {
  const onTap = use(OnTap);

  function press(event: GestureResponderEvent) {
    const tap = tapOf(event);
    if (tap && !repeats && !acceptTap(tap)) return;
    if (tap) onTap();
    onPress();
  }

  // A browser gives the space bar to buttons alone.
  const bindings = role === 'button' ? keys : { ' ': onPress, ...keys };
  const keyProps: KeyDownProps = {
    onKeyDown: bindings && !rest.disabled ? (press) => runBinding(bindings, press) : undefined,
  };
  return (
    <Pressable
      role={role}
      onPress={press}
      {...keyProps}
      {...rest}
      style={({ pressed }) => [rest.disabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
