import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { BoxProps } from '../light/Box';
import {
  endSwipe,
  moveSwipe,
  startSwipe,
  SWIPE_SLOP,
  touchRow,
  useCloseOnLeaving,
  type SwipeableRow,
} from './rowSwipe';

/** A touch reaches its row first, and the list after it. */
let reached: SwipeableRow | null = null;

function noteTouch() {
  touchRow(reached);
  reached = null;
}

/** The props by which a row takes part. A browser also opens the row's menu on a right click. */
export const swipeProps: (row: SwipeableRow, onMenu?: () => void) => BoxProps = (row) => ({
  onTouchStart: () => void (reached = row),
});

/** Keeps the end of this press from tapping anything. A phone sees to that itself. */
export function ignoreRelease(): void {}

/** Takes the sideways swipes of a whole list, for the row that each began on. */
export default function SwipedRows({ children }: { children: ReactNode }) {
  useCloseOnLeaving();
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_SLOP.across, SWIPE_SLOP.across])
        .failOffsetY([-SWIPE_SLOP.down, SWIPE_SLOP.down])
        .onStart(startSwipe)
        .onUpdate(({ translationX }) => moveSwipe(translationX))
        .onEnd(({ translationX, velocityX }, finished) =>
          finished ? endSwipe(translationX, velocityX) : endSwipe(0),
        )
        .withTestId('row swipe'),
    [],
  );
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} onTouchStart={noteTouch} style={styles.list}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, flexShrink: 1 },
});
