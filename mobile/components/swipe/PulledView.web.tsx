import { View } from 'react-native';
import { useStore } from 'zustand';
import type { PulledViewProps } from './PulledView';
import { pull, SLIDE_MS } from './rowSwipe';

/** A browser slides it by CSS, and so needs none of Reanimated, which would be a sixth of the script. */
export default function PulledView({ hiddenBy, style, ...rest }: PulledViewProps) {
  const { by, slides } = useStore(pull, (state) => state);
  const moved = {
    transform: [{ translateX: hiddenBy + by }],
    transitionDuration: `${slides ? SLIDE_MS : 0}ms`,
  };
  return <View {...rest} style={[style, moved]} />;
}
