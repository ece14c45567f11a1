import { useEffect, useId, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { create } from 'zustand';

interface SwipeActionsProps {
  /** The buttons under the row. They are drawn only while it is pulled aside. */
  actions(close: () => void): ReactNode;
  /** Gets a wrapper for the row's own press, which closes an open row and ignores the end of a swipe. */
  children(unlessSwiped: (press: () => void) => void): ReactNode;
}

const WIDTH = 184;
const SLIDE = { duration: 160 };
/** How many seconds of its speed a flick carries on for. */
const FLICK = 0.1;

// One row is open at a time.
const useOpenRow = create<string | null>(() => null);
const close = () => useOpenRow.setState(null, true);

/** A row that slides left to show buttons. Lighter than the library's Swipeable, as every row has one. */
export default function SwipeActions({ actions, children }: SwipeActionsProps) {
  const row = useId();
  const shown = useOpenRow((open) => open === row);
  const offset = useSharedValue(0);
  const start = useSharedValue(0);
  const swiped = useRef(false);

  const pan = useMemo(() => {
    const touch = () => void (swiped.current = false);
    const reveal = () => {
      swiped.current = true;
      useOpenRow.setState(row, true);
    };
    return Gesture.Pan()
      .activeOffsetX([-10, 10])
      .failOffsetY([-12, 12])
      .onBegin(() => scheduleOnRN(touch))
      .onStart(() => {
        start.set(offset.get());
        scheduleOnRN(reveal);
      })
      .onUpdate(({ translationX }) => offset.set(clamp(start.get() + translationX, -WIDTH, 0)))
      .onEnd(({ velocityX }) => {
        if (offset.get() + velocityX * FLICK < -WIDTH / 3) offset.set(withTiming(-WIDTH, SLIDE));
        else scheduleOnRN(close);
      });
  }, [row, offset, start]);

  useEffect(() => {
    if (!shown) return;
    return () => {
      offset.set(withTiming(0, SLIDE));
      if (useOpenRow.getState() === row) close();
    };
  }, [shown, row, offset]);

  // A browser ends a drag of the mouse with a click on the row.
  function unlessSwiped(press: () => void) {
    if (swiped.current) swiped.current = false;
    else if (shown) close();
    else press();
  }

  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View style={styles.frame}>
      {shown && <View style={styles.actions}>{actions(close)}</View>}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slid}>{children(unlessSwiped)}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 8,
    width: WIDTH,
    paddingLeft: 6,
    flexDirection: 'row',
    gap: 6,
  },
});
