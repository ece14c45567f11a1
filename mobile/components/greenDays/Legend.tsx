import { StyleSheet, View } from 'react-native';
import AppText from '../AppText';
import Box from '../light/Box';
import DayMark from './DayMark';

const KEYS = [
  { name: 'Goal met', green: true, reason: 'reached' },
  { name: 'Part way', green: false, reason: 'short' },
  { name: 'Marked', green: true, reason: 'setByHand' },
  { name: 'Off', green: false, reason: 'setByHand' },
  { name: 'Rest', green: false, reason: 'short', rest: true },
] as const;

/** What the calendar's shapes mean. */
export default function Legend() {
  return (
    <View style={styles.legend} aria-hidden>
      {KEYS.map(({ name, ...day }) => (
        <Box key={name} style={styles.key}>
          <DayMark day={{ rest: false, progress: 2, threshold: 3, ...day }} size={13} />
          <AppText variant="caption" color="secondary">
            {name}
          </AppText>
        </Box>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 10,
    rowGap: 4,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
