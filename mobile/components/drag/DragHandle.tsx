import { Platform, StyleSheet, type PointerEvent, type ViewStyle } from 'react-native';
import { OnTap } from '@/hooks/lists/useHold';
import { releaseAfterPause } from '@/stores/shell/heldList';
import Icon from '../Icon';
import Tappable from '../Tappable';
import type { DragState } from './dragging';
import { ROW_CONTROL } from '../actions/rowControl';

interface DragHandleProps {
  onGrab: DragState['onGrab'];
  /** Moves the row one place: -1 is up. */
  onStep(by: number): void;
}

const STEPS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

/** The three bars by which a row is dragged. Arrow keys and a screen reader's actions move it too. */
export default function DragHandle({ onGrab, onStep }: DragHandleProps) {
  const onPointerDown = (press: PointerEvent) => press.nativeEvent.button === 0 && onGrab(press);
  // Not onPressIn: a key press starts that too, and nothing would end the drag.
  const grab = Platform.OS === 'web' ? { onPointerDown } : { onTouchStart: () => onGrab() };
  return (
    // The end of a drag releases the list, and the click that follows must not hold it again.
    <OnTap value={releaseAfterPause}>
      <Tappable
        aria-label="Reorder"
        accessibilityActions={STEPS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'moveUp' ? -1 : 1)
        }
        keys={{ ArrowUp: () => onStep(-1), ArrowDown: () => onStep(1) }}
        repeats
        onPress={() => undefined}
        {...grab}
        style={[styles.handle, Platform.OS === 'web' && inBrowser]}
      >
        <Icon name="bars" size={14} color="outline" />
      </Tappable>
    </OnTap>
  );
}

// Without `touchAction` a browser takes the touch for scrolling.
const inBrowser = { touchAction: 'none', cursor: 'grab' } as unknown as ViewStyle;

const styles = StyleSheet.create({
  handle: ROW_CONTROL,
});
