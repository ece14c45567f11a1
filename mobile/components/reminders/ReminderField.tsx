import { suggestedReminder } from '@gtd/core/reminders/offsets';
import { useRef } from 'react';
import { useUser } from '@/hooks/records/useRecords';
import { useNow, useToday } from '@/hooks/shell/useToday';
import { useReminders } from '@/stores/reminders/reminders';
import { formatMoment } from '@/utils/format';
import AppText from '../AppText';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateField, { type DateFieldHandle } from '../DateField';
import FormField from '../FormField';

interface ReminderFieldProps {
  value: string | null;
  /** The date from which the default reminder counts. */
  dueDate: string | null;
  /** To refuse a time, throw or reject with InvalidInput. */
  onChange(at: string | null): unknown;
}

/** An item's reminder. While there is none, one tap takes the default. */
export default function ReminderField({ value, dueDate, onChange }: ReminderFieldProps) {
  const user = useUser();
  const now = useNow();
  const today = useToday();
  const blocked = useReminders(({ permission }) => permission === 'denied');
  const field = useRef<DateFieldHandle>(null);
  const suggestion = suggestedReminder({ dueDate }, user, now);
  const passed = value !== null && value <= now;

  return (
    <FormField>
      <DateField
        ref={field}
        label="Reminder"
        hideLabel
        withTime
        value={value}
        onChange={onChange}
      />
      {value === null && (
        <ChipRow>
          <Chip
            icon="bell-o"
            label={`Remind me: ${formatMoment(suggestion, user.timezone, today)}`}
            onPress={() => field.current?.pick(suggestion)}
          />
        </ChipRow>
      )}
      {value !== null && (passed || blocked) && (
        <AppText variant="small" color="secondary">
          {passed ? 'This time has passed.' : 'It will show only in the app. Settings says why.'}
        </AppText>
      )}
    </FormField>
  );
}
