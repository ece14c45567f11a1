import { addDaysTo } from '@gtd/core/time/dates';
import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import { formatWeekday } from './words';

interface WeekdayNamesProps {
  /** Any date that falls on the first column's weekday. */
  from: string;
}

/** The seven column heads over a row of days. */
export default function WeekdayNames({ from }: WeekdayNamesProps) {
  return (
    <View style={styles.row} aria-hidden>
      {Array.from({ length: 7 }, (_, column) => (
        <AppText
          key={column}
          variant="caption"
          color="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.name}
        >
          {formatWeekday(addDaysTo(from, column))}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingBottom: 4 },
  name: { flex: 1, textAlign: 'center' },
});
