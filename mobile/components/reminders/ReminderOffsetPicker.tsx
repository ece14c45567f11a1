import { describeOffset, USUAL_OFFSETS } from '@gtd/core/reminders/offsets';
import ChoiceChips from '../ChoiceChips';

interface ReminderOffsetPickerProps {
  /** Minutes before, or null for no reminder. */
  value: number | null;
  onChange(value: number | null): void;
  label?: string;
}

/** How long before to be reminded. An offset that another client set is offered too. */
export default function ReminderOffsetPicker(props: ReminderOffsetPickerProps) {
  const { value, onChange, label = 'Reminder' } = props;
  const offsets = [...new Set([...USUAL_OFFSETS, value ?? 0])].sort((a, b) => a - b);
  const choices = [null, ...offsets].map((value) => ({ value, label: describeOffset(value) }));
  return <ChoiceChips label={label} choices={choices} value={value} onChange={onChange} />;
}
