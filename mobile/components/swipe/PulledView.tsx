import { useLayoutEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { pull, SLIDE_MS } from './rowSwipe';

export interface PulledViewProps extends ViewProps {
  /** How far to the right of its place it waits, out of sight; negative at a row's left end. */
  hiddenBy: number;
}

/** A view that the swipe pulls in from one end of its row. */
export default function PulledView({ hiddenBy, style, ...rest }: PulledViewProps) {
  const pulled = useSharedValue(pull.getState().by);
  useLayoutEffect(
    () =>
      pull.subscribe(({ by, slides }) =>
        pulled.set(slides ? withTiming(by, { duration: SLIDE_MS }) : by),
      ),
    [pulled],
  );
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: hiddenBy + pulled.get() }] }));
  return <Animated.View {...rest} style={[style, moved]} />;
}
