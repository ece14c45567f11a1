import type { Day } from '@gtd/core/greenDays/judgeDay';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import Box from '../light/Box';
import ProgressRing from './ProgressRing';

interface DayMarkProps {
  day: Pick<Day, 'green' | 'rest' | 'reason' | 'progress' | 'threshold'>;
  size: number;
  /** Draws the empty ring of a day with nothing done yet. */
  ringed?: boolean;
  children?: ReactNode;
}

/** The corner radius of a day's mark: a day set by hand is square, and any other is round. */
export function markRadius({ reason }: Pick<Day, 'reason'>, size: number): number {
  return size * (reason === 'setByHand' ? 0.24 : 0.5);
}

/** A day's state as a shape, which needs no colour: filled if green, a diamond at rest, an arc while under way. */
export default function DayMark({ day, size, ringed, children }: DayMarkProps) {
  const colors = useColors();

  function shape() {
    const whole = [styles.whole, { borderRadius: markRadius(day, size) }];
    if (day.green) return <Box style={[whole, { backgroundColor: colors.greenFill }]} />;
    if (day.rest) {
      const side = { width: size * 0.82, height: size * 0.82, borderRadius: size * 0.2 };
      const look = { backgroundColor: colors.raised, borderColor: colors.outline };
      return <Box style={[styles.diamond, side, look]} />;
    }
    if (day.reason === 'setByHand') {
      return <Box style={[whole, styles.turnedOff, { borderColor: colors.outline }]} />;
    }
    if (!ringed && day.progress === 0) return null;
    const stroke = Math.max(2.5, size / 13);
    return <ProgressRing share={day.progress / day.threshold} size={size} stroke={stroke} />;
  }

  return (
    <Box style={[styles.mark, { width: size, height: size }]}>
      {shape()}
      {children}
    </Box>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  whole: { position: 'absolute', inset: 0 },
  diamond: { position: 'absolute', borderWidth: 1, transform: [{ rotate: '45deg' }] },
  turnedOff: { borderWidth: 1.5, borderStyle: 'dashed' },
});
