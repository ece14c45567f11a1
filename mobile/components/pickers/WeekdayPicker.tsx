import { DAY_NAMES } from '@gtd/core/actions/repeatRule';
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
  return (
    <View role="group" aria-label="Days of the week" style={styles.week}>
      {DAY_NAMES.map((name, day) => {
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
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, marginTop: 4 },
  day: {
    minWidth: SIZES.touch,
    minHeight: SIZES.touch,
    borderRadius: SIZES.touch / 2,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
