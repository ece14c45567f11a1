import { parseRepeat, writeRepeat, type Frequency } from '@gtd/core/actions/repeatRule';
import { hasMissedDates, nextSchedule } from '@gtd/core/actions/series';
import type { Item } from '@gtd/core/records/types';
import { StyleSheet, View } from 'react-native';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { skipMissedDates } from '@/stores/actions/itemCommands';
import { formatDay } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import ChoiceChips from '../ChoiceChips';
import IntervalField from './IntervalField';

interface RepeatFieldProps {
  item: Item;
  onChange(rule: string | null): void;
}

const CHOICES = [
  { value: null, label: 'Never' },
  { value: 'DAILY', label: 'Daily' },
  { value: 'WEEKLY', label: 'Weekly' },
  { value: 'MONTHLY', label: 'Monthly' },
] as const;

/** How often an item repeats, and when the next one will be due. */
export default function RepeatField({ item, onChange }: RepeatFieldProps) {
  const today = useToday();
  const zone = useZone();
  const repeat = parseRepeat(item.repeatRule);
  const next = item.status === 'open' ? nextSchedule(item, today, zone) : null;

  function choose(frequency: Frequency | null) {
    if (frequency === (repeat?.frequency ?? null)) return;
    onChange(frequency && writeRepeat({ frequency, interval: repeat?.interval ?? 1 }));
  }

  return (
    <View style={styles.field}>
      <ChoiceChips
        label="Repeat"
        choices={CHOICES}
        value={repeat?.frequency ?? null}
        onChange={choose}
      />
      {repeat && (
        <IntervalField
          repeat={repeat}
          onChange={(interval) => onChange(writeRepeat({ ...repeat, interval }))}
        />
      )}
      {next && (
        <AppText variant="small" color="secondary">
          {item.dueDate ? 'Next after this one' : 'Next, if done today'}:{' '}
          {formatDay(next.dueDate, today)}
        </AppText>
      )}
      {hasMissedDates(item, today) && (
        <Button
          label="Skip missed dates"
          icon="fast-forward"
          onPress={() => skipMissedDates(item.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
