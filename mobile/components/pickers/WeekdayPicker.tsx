import { DAY_NAMES, WORKING_DAYS } from '@gtd/core/actions/repeatRule';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Tappable from '../Tappable';

interface WeekdayPickerProps {
  value: readonly number[];
  onChange(days: number[]): void;
}

/** The days of a weekly repeat, as seven round buttons that fit one line of a phone. */
export default function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { accentFill, surface, border } = useColors();
  const days = DAY_NAMES.map((name, day) => {
    const selected = value.includes(day);
    const look = selected
      ? { backgroundColor: accentFill, borderColor: accentFill }
      : { backgroundColor: surface, borderColor: border };
    return (
      <Tappable
        key={name}
        aria-label={name}
        aria-pressed={selected}
        accessibilityState={{ selected }}
        onPress={() => onChange(selected ? value.filter((d) => d !== day) : [...value, day])}
        style={[styles.day, look]}
      >
        <AppText variant="label" color={selected ? 'onFill' : 'text'}>
          {name.slice(0, 2)}
        </AppText>
      </Tappable>
    );
  });
  // Where the line is too short, the weekend goes to the next one whole.
  return (
    <View role="group" aria-label="Days of the week" style={[styles.days, styles.week]}>
      <View style={styles.days}>{days.slice(0, WORKING_DAYS.length)}</View>
      <View style={styles.days}>{days.slice(WORKING_DAYS.length)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  week: { marginTop: 4 },
  days: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%', gap: 4 },
  day: {
    minWidth: SIZES.touch,
    minHeight: SIZES.touch,
    borderRadius: SIZES.touch / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
