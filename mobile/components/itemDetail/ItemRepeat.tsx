import { parseRepeat } from '@gtd/core/actions/repeatRule';
import { hasMissedDates, nextSchedule } from '@gtd/core/actions/series';
import type { Item } from '@gtd/core/records/types';
import { StyleSheet, View } from 'react-native';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import { skipMissedDates } from '@/stores/actions/itemCommands';
import { formatDay } from '@/utils/format';
import AppText from '../AppText';
import Button from '../Button';
import RepeatField from './RepeatField';

interface ItemRepeatProps {
  item: Item;
  onChange(rule: string | null): unknown;
}

/** A saved item's repeat, and when the next one will be due. */
export default function ItemRepeat({ item, onChange }: ItemRepeatProps) {
  const today = useToday();
  const zone = useZone();
  const next = item.status === 'open' ? nextSchedule(item, today, zone) : null;
  const isFixed = item.dueDate && !parseRepeat(item.repeatRule)?.fromCompletion;

  return (
    <View style={styles.field}>
      <RepeatField value={item.repeatRule} onChange={onChange} />
      {next && (
        <AppText variant="small" color="secondary">
          {isFixed ? 'Next after this one' : 'Next, if done today'}:{' '}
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
