import type { ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector, type PanGesture } from 'react-native-gesture-handler';

interface SwipeAreaProps {
  gesture: PanGesture;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Takes sideways swipes, and leaves scrolling up and down to the page. */
export default function SwipeArea({ gesture, style, children }: SwipeAreaProps) {
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        ref={Platform.OS === 'web' ? preventFling : undefined}
        collapsable={false}
        style={style}
      >
        {children}
      </View>
    </GestureDetector>
  );
}

/** After a fast swipe a browser flings on unseen, and spends the next tap on stopping that. */
function preventFling(view: unknown) {
  if (!(view instanceof HTMLElement)) return;
  let start: Touch | undefined;
  view.addEventListener('touchstart', ({ touches }) => (start = touches[0]), { passive: true });
  view.addEventListener('touchmove', (event) => {
    const touch = event.touches[0];
    if (!start || !touch || !event.cancelable) return;
    const [across, down] = [touch.clientX - start.clientX, touch.clientY - start.clientY];
    if (Math.abs(across) > Math.abs(down)) event.preventDefault();
  });
}
