import { quickDueDates } from '@gtd/core/process/suggestions';
import { StyleSheet } from 'react-native';
import { useToday } from '@/hooks/shell/useToday';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateField from '../DateField';
import FormField from '../FormField';

interface DuePickerProps {
  value: string | null;
  onChange(date: string | null): void;
  error?: string | null;
}

/** A due date: the usual ones in one tap, and any other in the platform's picker. */
export default function DuePicker({ value, onChange, error }: DuePickerProps) {
  const today = useToday();
  return (
    <FormField label="Due date" error={error}>
      <ChipRow>
        {quickDueDates(today).map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            selected={date === value}
            onPress={() => onChange(date === value ? null : date)}
          />
        ))}
        <DateField
          label="Due date"
          hideLabel
          value={value}
          onChange={onChange}
          style={styles.date}
        />
      </ChipRow>
    </FormField>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 200 },
});
