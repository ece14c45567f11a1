import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '@/hooks/shell/useToday';
import Section from '../Section';
import AfterFirstFrame from './AfterFirstFrame';
import DaySummary from './DaySummary';
import { dayTitle } from './words';

interface DayPaneProps {
  date: string;
  /** Called when the user turns to the pane, which must then keep its day past midnight. */
  onUse(date: string): void;
}

/** A day's summary, beside the month. */
export default memo(function DayPane({ date, onUse }: DayPaneProps) {
  const hold = () => onUse(date);
  return (
    <View
      role="region"
      aria-label="Day summary"
      onFocus={hold}
      onTouchStart={hold}
      style={styles.pane}
    >
      <Section title={dayTitle(date, useToday())} style={styles.card}>
        <AfterFirstFrame>
          <DaySummary key={date} date={date} />
        </AfterFirstFrame>
      </Section>
    </View>
  );
});

const styles = StyleSheet.create({
  pane: { flexGrow: 1, flexShrink: 1, flexBasis: 300, minWidth: 0 },
  card: { gap: 16 },
});
