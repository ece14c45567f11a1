import { use } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { OnTap } from '@/hooks/lists/useHold';
import { acceptTap, tapOf } from '@/utils/doubleTap';
import { runBinding, type KeyBindings } from '@/utils/keys';
import LightPressable, { type LightPressableProps } from './light/LightPressable';

export interface TappableProps extends Omit<LightPressableProps, 'onPress' | 'onKeyDown'> {
  onPress(): void;
  /** Keys that act while this has the focus. */
  keys?: KeyBindings;
  /** For a control that is meant to be tapped again and again, such as a calendar's arrow. */
  repeats?: boolean;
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

  return (
    <LightPressable
      role={role}
      onPress={press}
      onKeyDown={keys && ((press) => runBinding(keys, press))}
      {...rest}
      style={[rest.disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
});
