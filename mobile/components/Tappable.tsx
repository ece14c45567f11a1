import type { Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import { runBinding, type KeyBindings } from '@/utils/keys';
import type { KeyDownProps } from '@/utils/reactNativeWeb';

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** Keys that act while this has the focus. */
  keys?: KeyBindings;
  ref?: Ref<View>;
}

/** Anything that can be pressed. It shows the press, and is a button unless given another role. */
export default function Tappable({
  role = 'button',
  style,
  keys,
  onPress,
  ...rest
}: TappableProps) {
  // A browser gives the space bar to buttons alone.
  const bindings = role === 'button' ? keys : { ' ': onPress, ...keys };
  const keyProps: KeyDownProps = {
    onKeyDown: bindings && !rest.disabled ? (press) => runBinding(bindings, press) : undefined,
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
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
