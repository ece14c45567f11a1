import { columnOf, monthLength } from '@gtd/core/time/dates';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '@/hooks/shell/useColors';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { countOf } from '@/utils/format';
import AppText from '../AppText';
import Tappable from '../Tappable';
import { formatMonth, formatShortMonth } from './words';

interface MiniMonthProps {
  month: string;
  weekStart: number;
  shown: boolean;
  onShow(month: string): void;
}

const STEP = 10;

/** A month as dots, large for a green day and small for any other. Pressing it shows that month. */
export default memo(function MiniMonth({ month, weekStart, shown, onShow }: MiniMonthProps) {
  const colors = useColors();
  const colours = useLedger((ledger) => ledger.monthColours(month));
  const first = columnOf(month, weekStart);
  const dots = (green: boolean) =>
    Array.from({ length: monthLength(month) }, (_, day) => first + day)
      .filter((place) => Boolean(colours[place - first]) === green)
      .map((place) => `M${((place % 7) + 0.5) * STEP} ${(Math.floor(place / 7) + 0.5) * STEP}h.01`)
      .join('');

  return (
    <Tappable
      aria-label={`${formatMonth(month)}: ${countOf(colours.filter(Boolean).length, 'green day')}`}
      onPress={() => onShow(month)}
      style={[styles.month, shown && { backgroundColor: colors.raised }]}
    >
      <AppText variant="caption" color={shown ? 'text' : 'secondary'}>
        {formatShortMonth(month)}
      </AppText>
      <Svg viewBox={`0 0 ${7 * STEP} ${6 * STEP}`} style={styles.dots} aria-hidden>
        <Path
          d={dots(false)}
          stroke={colors.outline}
          strokeOpacity={0.5}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path d={dots(true)} stroke={colors.green} strokeWidth={8} strokeLinecap="round" />
      </Svg>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  month: { padding: 8, gap: 4, borderRadius: 8, alignItems: 'center' },
  dots: { width: '100%', maxWidth: 84, aspectRatio: 7 / 6 },
});
