import type { Day } from '@gtd/core/greenDays/judgeDay';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import ProgressRing from './ProgressRing';

interface DayMarkProps {
  day: Pick<Day, 'green' | 'reason' | 'progress' | 'threshold'>;
  size: number;
  /** Draws the empty ring of a day with nothing done yet. */
  ringed?: boolean;
  children?: ReactNode;
}

/** The corner radius of a day's mark: a day set by hand is square, and any other is round. */
export function markRadius({ reason }: Pick<Day, 'reason'>, size: number): number {
  return size * (reason === 'setByHand' ? 0.24 : 0.5);
}

/** A day's state as a shape, which needs no colour: filled if green, and an arc while under way. */
export default function DayMark({ day, size, ringed, children }: DayMarkProps) {
  const colors = useColors();
  const byHand = day.reason === 'setByHand';
  const hollow = byHand ? [styles.turnedOff, { borderColor: colors.outline }] : null;
  return (
    <View
      style={[
        styles.mark,
        { width: size, height: size, borderRadius: markRadius(day, size) },
        day.green ? { backgroundColor: colors.greenFill } : hollow,
      ]}
    >
      {!day.green && !byHand && (ringed || day.progress > 0) && (
        <ProgressRing
          share={day.progress / day.threshold}
          size={size}
          stroke={Math.max(2.5, size / 13)}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  turnedOff: { borderWidth: 1.5, borderStyle: 'dashed' },
});
