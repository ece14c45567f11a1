import { addMonthsTo } from '@gtd/core/time/dates';
import { memo, useDeferredValue } from 'react';
import { StyleSheet } from 'react-native';
import { useLedger, useWeekStart } from '@/hooks/greenDays/useGreenDays';
import { useWide } from '@/hooks/shell/useWide';
import { countOf } from '@/utils/format';
import Box from '../light/Box';
import Section from '../Section';
import MiniMonth from './MiniMonth';
import Pager from './Pager';

interface YearCardProps {
  /** The month that the calendar shows. */
  month: string;
  onShow(month: string): void;
}

/** The shown month's year at a glance, and the quick way to a distant month. */
export default memo(function YearCard({ month: wanted, onShow }: YearCardProps) {
  // The year follows a turned month, which is what the user is waiting for.
  const month = useDeferredValue(wanted);
  const weekStart = useWeekStart();
  const width = useWide() ? '16.66%' : '25%';
  const year = month.slice(0, 4);
  const january = `${year}-01-01`;
  const greenDays = useLedger((ledger) => ledger.greenCount(january, 12));

  return (
    <Section style={styles.card}>
      <Pager
        title={year}
        subtitle={countOf(greenDays, 'green day')}
        unit="year"
        onTurn={(step) => onShow(addMonthsTo(month, 12 * step))}
      />
      <Box style={styles.months}>
        {Array.from({ length: 12 }, (_, index) => addMonthsTo(january, index)).map(
          (each, index) => (
            <Box key={index} style={{ width }}>
              <MiniMonth
                month={each}
                weekStart={weekStart}
                shown={each === month}
                onShow={onShow}
              />
            </Box>
          ),
        )}
      </Box>
    </Section>
  );
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: 8, paddingBottom: 8, gap: 8 },
  months: { flexDirection: 'row', flexWrap: 'wrap' },
});
