import type { Day } from '@gtd/core/greenDays/judgeDay';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useColors } from '@/hooks/shell/useColors';
import Icon from '../Icon';
import DayMark, { markRadius } from './DayMark';

interface TodayMarkProps {
  day: Day;
  size: number;
}

/** Today's ring. When the day turns green, one ripple spreads from it, unless motion is reduced. */
export default function TodayMark({ day, size }: TodayMarkProps) {
  const { green } = useColors();
  const spread = useSharedValue(1);
  const wasGreen = useRef(day.green);

  useEffect(() => {
    if (day.green && !wasGreen.current) {
      spread.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: 900 })));
    }
    wasGreen.current = day.green;
  }, [day.green, spread]);

  const ripple = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - spread.get()),
    transform: [{ scale: 1 + 0.6 * spread.get() }],
  }));

  return (
    <View>
      <Animated.View
        style={[
          styles.ripple,
          { backgroundColor: green, borderRadius: markRadius(day, size) },
          ripple,
        ]}
      />
      <DayMark day={day} size={size} ringed>
        <Icon
          name={day.green ? 'check' : day.rest ? 'moon-o' : 'leaf'}
          size={size * 0.4}
          color={day.green ? 'onFill' : 'secondary'}
        />
      </DayMark>
    </View>
  );
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
