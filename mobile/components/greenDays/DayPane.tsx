import { memo, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/hooks/shell/useToday';
import Section from '../Section';
import DaySummary from './DaySummary';
import { dayTitle } from './words';

interface DayPaneProps {
  date: string;
}

/** A day's summary, beside the month. */
export default memo(function DayPane({ date }: DayPaneProps) {
  // On opening the screen, the month is drawn first.
  const drawn = useDeferredValue(true, false);
  return (
    <View role="region" aria-label="Day summary" style={styles.pane}>
      <Section title={dayTitle(date, useToday())} style={styles.card}>
        {drawn && <DaySummary key={date} date={date} />}
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flexGrow: 1, flexBasis: 270 },
  card: { flexGrow: 1, gap: 16 },
});
