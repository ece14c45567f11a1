import { addDaysTo } from '@gtd/core/time/dates';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { FONTS } from '@/utils/theme';
import AppText from '../AppText';
import Box from '../light/Box';
import Tappable, { type TappableProps } from '../Tappable';
import DayMark, { markRadius } from './DayMark';
import { dayLabel } from './words';

interface DayCellProps extends TappableProps {
  date: string;
  selected?: boolean;
  /** Whether the days before and after stand beside this one, so that a streak can run on to them. */
  hasLeft: boolean;
  hasRight: boolean;
  /** The width of the mark with its halo. */
  size?: number;
  ref?: Ref<View>;
}

/** A day's `size` where there is room. */
export const DAY_SIZE = 42;
const HALO = 4;
const NOT_BEGUN = { green: false, reason: 'notMarked', progress: 0 } as const;

/** One day of a week's row. A band joins it to its neighbours in a streak. */
export default function DayCell(props: DayCellProps) {
  const { date, selected, hasLeft, hasRight, size = DAY_SIZE, ...pressable } = props;
  const colors = useColors();
  const { judged, isToday, isFuture, joinsLeft, joinsRight } = useLedger((ledger) => ({
    judged: ledger.day(date),
    isToday: date === ledger.today,
    isFuture: date > ledger.lastDate,
    joinsLeft: hasLeft && ledger.streakRunsOn(addDaysTo(date, -1)),
    joinsRight: hasRight && ledger.streakRunsOn(date),
  }));
  const day = isFuture ? { ...judged, ...NOT_BEGUN } : judged;
  const joined = joinsLeft || joinsRight;
  const ink = day.green ? 'onFill' : isToday ? 'accentText' : isFuture ? 'secondary' : 'text';
  const tint = { backgroundColor: colors.streak };
  const mark = size - 2 * HALO;

  return (
    <Tappable
      aria-label={dayLabel(day)}
      aria-current={isToday ? 'date' : undefined}
      accessibilityHint={day.reason === 'setByHand' ? 'Set by hand' : undefined}
      {...pressable}
      style={[styles.cell, pressable.style]}
    >
      {joined && (
        <Box
          style={[
            styles.band,
            joinsLeft && styles.left,
            joinsRight && styles.right,
            { height: size },
            tint,
          ]}
        />
      )}
      <Box
        style={[
          styles.halo,
          { width: size, height: size, borderRadius: markRadius(day, mark) + HALO },
          day.green || joined ? tint : isToday && { backgroundColor: colors.accentTint },
          (selected || (isToday && (day.green || joined))) && [
            styles.outlined,
            { borderColor: selected ? colors.text : colors.accent },
          ],
        ]}
      >
        <DayMark day={day} size={mark}>
          <AppText
            variant="label"
            color={ink}
            maxFontSizeMultiplier={1.3}
            style={(day.green || isToday) && styles.bold}
          >
            {Number(date.slice(8))}
          </AppText>
        </DayMark>
        {day.record?.note.trim() ? (
          <Box style={[styles.note, { backgroundColor: colors[ink] }]} />
        ) : null}
      </Box>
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
  band: { position: 'absolute', start: '50%', end: '50%' },
  left: { start: -1 },
  right: { end: 0 },
  halo: { alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 2 },
  bold: { fontFamily: FONTS.semibold },
  note: { position: 'absolute', top: '50%', marginTop: 8, width: 4, height: 4, borderRadius: 2 },
});
