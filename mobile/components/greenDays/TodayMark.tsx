import type { Day } from '@gtd/core/greenDays/judgeDay';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import Icon from '../Icon';
import Box from '../light/Box';
import DayMark, { markRadius } from './DayMark';

interface TodayMarkProps {
  day: Day;
  size: number;
}

const SPREADING = { toValue: 1, duration: 900, useNativeDriver: Platform.OS !== 'web' };

function Ripple({ radius, onEnd }: { radius: number; onEnd(): void }) {
  const { green } = useColors();
  const [spread] = useState(() => new Animated.Value(0));
  const end = useEffectEvent(onEnd);
  useEffect(() => {
    const spreading = Animated.timing(spread, SPREADING);
    void AccessibilityInfo.isReduceMotionEnabled().then((still) =>
      still ? end() : spreading.start(() => end()),
    );
    return () => spreading.stop();
  }, [spread]);

  const between = (...outputRange: number[]) =>
    spread.interpolate({ inputRange: [0, 1], outputRange });
  const look = { opacity: between(0.6, 0), transform: [{ scale: between(1, 1.6) }] };
  return (
    <Animated.View
      style={[styles.ripple, { backgroundColor: green, borderRadius: radius }, look]}
    />
  );
}

/** Today's ring. When the day turns green, one ripple spreads from it, unless motion is reduced. */
export default function TodayMark({ day, size }: TodayMarkProps) {
  const [celebrated, setCelebrated] = useState(day.green);
  if (celebrated && !day.green) setCelebrated(false);

  return (
    <Box>
      {day.green && !celebrated && (
        <Ripple radius={markRadius(day, size)} onEnd={() => setCelebrated(true)} />
      )}
      <DayMark day={day} size={size} ringed>
        <Icon
          name={day.green ? 'check' : day.rest ? 'moon-o' : 'leaf'}
          size={size * 0.4}
          color={day.green ? 'onFill' : 'secondary'}
        />
      </DayMark>
    </Box>
  );
}

const styles = StyleSheet.create({
  ripple: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
