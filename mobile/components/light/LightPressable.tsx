import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, View, ViewStyle } from 'react-native';
import type { KeyPress } from '@/utils/keys';

export interface LightPressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onLongPress'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  onLongPress?(): void;
  /** A browser's. */
  onKeyDown?(press: KeyPress): void;
  ref?: Ref<View>;
}

/** A Pressable that shows the press. It has a cheaper twin in a browser, and `Tappable` draws through it. */
export default function LightPressable({ style, ...rest }: LightPressableProps) {
  return <Pressable {...rest} style={({ pressed }) => [style, pressed && styles.pressed]} />;
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
