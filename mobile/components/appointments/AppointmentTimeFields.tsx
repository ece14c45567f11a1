import type { AppointmentTiming } from '@gtd/core/appointments/appointments';
import { messageAt, type Refusal } from '@/stores/editing/refusal';
import ReminderOffsetPicker from '../reminders/ReminderOffsetPicker';
import TextField from '../TextField';
import StartAndEnd from './StartAndEnd';

interface AppointmentTimeFieldsProps {
  value: AppointmentTiming;
  onChange(value: AppointmentTiming): void;
  /** Runs on Enter in the location. */
  onSubmit(): void;
  /** Shown beside its field, if that is one of these. */
  error?: Refusal | null;
}

/** When and where a new appointment is, and its reminder. */
export default function AppointmentTimeFields(props: AppointmentTimeFieldsProps) {
  const { value, onChange, onSubmit, error } = props;
  return (
    <>
      <StartAndEnd
        value={value}
        error={messageAt(error, 'endsAt')}
        onChange={(times) => onChange({ ...value, ...times })}
      />
      <TextField
        label="Location"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
        value={value.location ?? ''}
        error={messageAt(error, 'location')}
        onChangeText={(location) => onChange({ ...value, location: location || null })}
      />
      <ReminderOffsetPicker
        value={value.reminderOffsetMin}
        onChange={(reminderOffsetMin) => onChange({ ...value, reminderOffsetMin })}
      />
    </>
  );
}
