import { changeItem } from '@gtd/core/actions/edits';
import type { Item } from '@gtd/core/records/types';
import { suggestedReminder } from '@gtd/core/reminders/offsets';
import { useRef } from 'react';
import { useUser } from '@/hooks/records/useRecords';
import { useNow, useToday } from '@/hooks/shell/useToday';
import { unlessDeleted } from '@/stores/editing/editedRecord';
import { commit } from '@/stores/editing/edits';
import { useReminders } from '@/stores/reminders/reminders';
import { formatMoment } from '@/utils/format';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateField, { type DateFieldHandle } from '../DateField';
import FormField from '../FormField';

interface ReminderFieldProps {
  item: Item;
}

/** An item's reminder, saved as it is picked. While there is none, one tap takes the default. */
export default function ReminderField({ item }: ReminderFieldProps) {
  const { id, reminderAt } = item;
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const blocked = useReminders(({ permission }) => permission === 'denied');
  const field = useRef<DateFieldHandle>(null);

  const set = (at: string | null) =>
    commit(unlessDeleted('item', id, (input) => changeItem(input, id, { reminderAt: at })));
  const suggestion = suggestedReminder(item, user, now);
  const passed = reminderAt !== null && reminderAt <= now;

  return (
    <FormField>
      <DateField ref={field} label="Reminder" withTime value={reminderAt} onChange={set} />
      {reminderAt === null && (
        <ChipRow>
          <Chip
            icon="bell-o"
            label={`Remind me: ${formatMoment(suggestion, user.timezone, today)}`}
            onPress={() => field.current?.pick(suggestion)}
          />
        </ChipRow>
      )}
      {reminderAt !== null && (passed || blocked) && (
        <AppText variant="small" color="secondary">
          {passed ? 'This time has passed.' : 'It will show only in the app. Settings says why.'}
        </AppText>
      )}
    </FormField>
  );
}
