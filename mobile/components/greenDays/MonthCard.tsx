import { addMonthsTo, monthOf } from '@gtd/core/time/dates';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { useLedger } from '@/hooks/greenDays/useGreenDays';
import { countOf } from '@/utils/format';
import Button from '../Button';
import Section from '../Section';
import SwipeArea from '../SwipeArea';
import GoalButton from './GoalButton';
import Legend from './Legend';
import MonthGrid from './MonthGrid';
import Pager from './Pager';
import { formatMonth } from './words';

interface MonthCardProps {
  cursor: string;
  selected: string | null;
  onMove(date: string): void;
  onOpen(date: string): void;
  onToday(): void;
  style?: StyleProp<ViewStyle>;
}

const SWIPE_PX = 32;

/** The calendar: one month, turned by its arrows or by a swipe. */
export default function MonthCard({ style, onToday, ...grid }: MonthCardProps) {
  const { cursor, selected, onMove } = grid;
  const month = monthOf(cursor);
  const { today, greenDays } = useLedger((ledger) => ({
    today: ledger.today,
    greenDays: ledger.greenCount(month),
  }));
  const isAway = month !== monthOf(today) || (selected ?? today) !== today;
  const turn = (step: number) => onMove(addMonthsTo(cursor, step));
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_PX, SWIPE_PX])
    .failOffsetY([-SWIPE_PX, SWIPE_PX])
    .onEnd(({ translationX }, finished) => {
      if (finished && translationX !== 0) turn(translationX > 0 ? -1 : 1);
    });

  return (
    <Section style={[styles.card, style]}>
      <Pager
        title={formatMonth(month)}
        subtitle={countOf(greenDays, 'green day')}
        unit="month"
        onTurn={turn}
      >
        {isAway && (
          <Button
            look="plain"
            label="Today"
            aria-label="Back to today"
            style={styles.today}
            onPress={onToday}
          />
        )}
      </Pager>
      <SwipeArea gesture={swipe}>
        <MonthGrid {...grid} />
      </SwipeArea>
      <Legend />
      <GoalButton />
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingBottom: 8 },
  today: { paddingHorizontal: 6 },
});
