import { addDaysTo } from '@gtd/core/time/dates';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { FONTS } from '@/utils/theme';
import AppText from '../AppText';
import Tappable, { type TappableProps } from '../Tappable';
import DayMark, { markRadius } from './DayMark';
import { dayLabel } from './words';

interface DayCellProps extends TappableProps {
  date: string;
  selected?: boolean;
  /** Whether the days before and after stand beside this one, so that a streak can run on to them. */
  hasLeft: boolean;
  hasRight: boolean;
  ref?: Ref<View>;
}

const MARK = 34;
const HALO = MARK + 8;

/** One day of a week's row. A band joins it to its green neighbours. */
export default function DayCell({ date, selected, hasLeft, hasRight, ...rest }: DayCellProps) {
  const colors = useColors();
  const { day, isToday, isFuture, joinsLeft, joinsRight } = useLedger((ledger) => {
    const shownGreen = (other: string) => other <= ledger.lastDate && ledger.day(other).green;
    return {
      day: ledger.day(date),
      isToday: date === ledger.today,
      isFuture: date > ledger.lastDate,
      joinsLeft: hasLeft && shownGreen(addDaysTo(date, -1)),
      joinsRight: hasRight && shownGreen(addDaysTo(date, 1)),
    };
  });
  const green = day.green && !isFuture;
  const ink = green ? 'onFill' : isToday ? 'accentText' : 'text';
  const tint = { backgroundColor: colors.streak };
  const halo = { borderRadius: markRadius(day, MARK) + 4 };

  const number = (
    <AppText
      variant="label"
      color={ink}
      maxFontSizeMultiplier={1.3}
      style={(green || isToday) && styles.bold}
    >
      {Number(date.slice(8))}
    </AppText>
  );

  return (
    <Tappable
      aria-label={dayLabel({ date, green })}
      aria-current={isToday ? 'date' : undefined}
      accessibilityHint={day.reason === 'setByHand' ? 'Set by hand' : undefined}
      disabled={isFuture}
      {...rest}
      style={[styles.cell, rest.style]}
    >
      {green && (joinsLeft || joinsRight) && (
        <View style={[styles.band, joinsLeft && styles.left, joinsRight && styles.right, tint]} />
      )}
      <View
        style={[
          styles.halo,
          halo,
          green ? tint : isToday && { backgroundColor: colors.accentTint },
          (selected || (isToday && green)) && [
            styles.outlined,
            { borderColor: selected ? colors.text : colors.accent },
          ],
        ]}
      >
        {isFuture ? (
          number
        ) : (
          <DayMark day={day} size={MARK}>
            {number}
          </DayMark>
        )}
        {day.record?.note.trim() ? (
          <View style={[styles.note, { backgroundColor: colors[ink] }]} />
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  // Bands overlap by a pixel, or a seam shows where cells have fractional widths.
  band: { position: 'absolute', start: '50%', end: '50%', height: HALO },
  left: { start: -1 },
  right: { end: 0 },
  halo: { width: HALO, height: HALO, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 2 },
  bold: { fontFamily: FONTS.semibold },
  note: { position: 'absolute', top: '50%', marginTop: 9, width: 4, height: 4, borderRadius: 2 },
});
