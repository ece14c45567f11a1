import { useEffect, useId, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { create } from 'zustand';
import { useColors } from '@/hooks/shell/useColors';
import type { Hue } from '@/utils/theme';
import Button from '../Button';
import HoldingRow from '../HoldingRow';
import SwipeArea from '../SwipeArea';

interface SwipeActionsProps {
  actions: { label: string; hue?: Hue; run(): void }[];
  /** What a tap on the row does while its buttons are hidden. */
  onPress(): void;
  /** Draws the row, with the handler for its press. */
  children(onPress: () => void): ReactNode;
}

const WIDTH = 176;
const SLIDE = { duration: 160 };
/** How many seconds of its speed a flick carries on for. */
const FLICK = 0.1;

// One row is open at a time.
const useOpenRow = create<string | null>(() => null);
const close = () => useOpenRow.setState(null, true);

function Drawer({ pulled, children }: { pulled: SharedValue<number>; children: ReactNode }) {
  const backgroundColor = useColors().surface;
  const slid = useAnimatedStyle(() => ({ transform: [{ translateX: WIDTH - pulled.get() }] }));
  return (
    <Animated.View style={[styles.drawer, { backgroundColor }, slid]}>
      <HoldingRow style={styles.buttons}>{children}</HoldingRow>
    </Animated.View>
  );
}

/**
 * Buttons that a swipe to the left pulls over the end of a row. The row stays put, so its title can
 * still be read, and the buttons exist only while they show, so a long list stays light.
 */
export default function SwipeActions({ actions, onPress, children }: SwipeActionsProps) {
  const row = useId();
  const shown = useOpenRow((open) => open === row);
  const pulled = useSharedValue(0);
  const atStart = useSharedValue(0);
  const swiped = useRef(false);

  const pan = useMemo(() => {
    const release = () => void setTimeout(() => (swiped.current = false));
    const reveal = () => {
      swiped.current = true;
      useOpenRow.setState(row, true);
    };
    return Gesture.Pan()
      .activeOffsetX([-10, 10])
      .failOffsetY([-12, 12])
      .onStart(() => {
        atStart.set(pulled.get());
        scheduleOnRN(reveal);
      })
      .onUpdate(({ translationX }) => pulled.set(clamp(atStart.get() - translationX, 0, WIDTH)))
      .onEnd(({ velocityX }) => {
        scheduleOnRN(release);
        const needed = atStart.get() > 0 ? (WIDTH * 2) / 3 : WIDTH / 3;
        const opens = pulled.get() - velocityX * FLICK > needed;
        pulled.set(
          withTiming(opens ? WIDTH : 0, SLIDE, (finished) => {
            if (finished && !opens) scheduleOnRN(close);
          }),
        );
      });
  }, [row, pulled, atStart]);

  useEffect(() => {
    if (!shown) return;
    return () => {
      pulled.set(0);
      if (useOpenRow.getState() === row) close();
    };
  }, [shown, row, pulled]);

  // A browser ends a drag of the mouse with a click on whatever is under it.
  const unlessSwiped = (press?: () => void) => () => {
    if (swiped.current) return;
    close();
    press?.();
  };

  return (
    <SwipeArea gesture={pan} style={styles.frame}>
      {children(unlessSwiped(shown ? undefined : onPress))}
      {shown && (
        <Drawer pulled={pulled}>
          {actions.map(({ run, ...look }) => (
            <Button
              key={look.label}
              {...look}
              look="filled"
              style={styles.button}
              onPress={unlessSwiped(run)}
            />
          ))}
        </Drawer>
      )}
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  // Inside the row's border and above its margin.
  drawer: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 9,
    width: WIDTH,
    padding: 4,
    borderRadius: 8,
  },
  buttons: { flex: 1, flexDirection: 'row', gap: 4 },
  button: { flex: 1, paddingHorizontal: 4 },
});
