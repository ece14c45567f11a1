import { earlierRestDays } from '@gtd/core/greenDays/earlierRest';
import { setRestOn, setWeeklyRest, weeklyRestDays } from '@gtd/core/greenDays/edits';
import { addDaysTo } from '@gtd/core/time/dates';
import { StyleSheet, View } from 'react-native';
import { useLedger, useWeekStart } from '@/hooks/greenDays/useGreenDays';
import { useUser } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { act } from '@/stores/editing/edits';
import { countOf } from '@/utils/format';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import { formatLongWeekday, formatWeekday, shortDate } from './words';

const A_SUNDAY = '2023-01-01';

/** The weekly rest days, and the offer to mark those that have already gone by. */
export default function WeeklyRestField() {
  const restDays = weeklyRestDays(useUser());
  const weekStart = useWeekStart();
  const today = useToday();
  const earlier = useLedger((ledger) => earlierRestDays(ledger, restDays));
  const offered = countOf(earlier.length, 'earlier day');

  return (
    <FormField label="Weekly rest days">
      <ChipRow>
        {Array.from({ length: 7 }, (_, column) => (weekStart + column) % 7).map((weekday) => {
          const date = addDaysTo(A_SUNDAY, weekday);
          const rest = restDays.includes(weekday);
          return (
            <Chip
              key={weekday}
              label={formatWeekday(date)}
              aria-label={formatLongWeekday(date)}
              selected={rest}
              onPress={() => void act((input) => setWeeklyRest(input, weekday, !rest))}
            />
          );
        })}
      </ChipRow>
      <View style={styles.foot}>
        {earlier[0] ? (
          <Button
            icon="history"
            label={`Also mark ${offered}, from ${shortDate(earlier[0], today)}`}
            onPress={() =>
              void act((input) => setRestOn(input, earlier, true), { undo: `Marked ${offered}` })
            }
          />
        ) : (
          <AppText variant="small" color="secondary">
            Days off that keep your streak, from today on. For a holiday, open its first day.
          </AppText>
        )}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  // As tall with the offer as without, so that in a sheet no weekday moves between two taps.
  foot: { minHeight: SIZES.touch, justifyContent: 'center' },
});
