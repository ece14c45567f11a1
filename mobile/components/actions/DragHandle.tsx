import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { SIZES } from '@/utils/theme';
import Icon from '../Icon';
import Tappable from '../Tappable';

interface DragHandleProps {
  onGrab(): void;
  /** Moves the row one place: -1 is up. */
  onStep(by: number): void;
}

const STEPS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** The three bars by which a row is dragged. Arrow keys and a screen reader's actions move it too. */
export default function DragHandle({ onGrab, onStep }: DragHandleProps) {
  // Not onPressIn: a key press starts that too, and nothing would end the drag.
  const grab = Platform.OS === 'web' ? { onPointerDown: onGrab } : { onTouchStart: onGrab };
  return (
    <Tappable
      aria-label="Reorder"
      accessibilityActions={STEPS}
      onAccessibilityAction={({ nativeEvent }) =>
        onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      keys={{ ArrowUp: () => onStep(-1), ArrowDown: () => onStep(1) }}
      onPress={() => undefined}
      {...grab}
      style={[styles.handle, Platform.OS === 'web' && inBrowser]}
    >
      <Icon name="bars" size={14} color="outline" />
    </Tappable>
  );
}

// Without `touchAction` a browser takes the touch for scrolling.
const inBrowser = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

const styles = StyleSheet.create({
  handle: {
    width: SIZES.touch,
    minHeight: SIZES.touch,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
});
