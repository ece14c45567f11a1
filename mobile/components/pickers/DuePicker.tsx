import { quickDueDates } from '@gtd/core/process/suggestions';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '@/hooks/shell/useToday';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateField, { type DateFieldHandle } from '../DateField';
import FormField from '../FormField';

interface DuePickerProps {
  value: string | null;
  /** To refuse a date, throw or reject with InvalidInput. */
  onChange(date: string | null): unknown;
  error?: string | null;
}

/** A due date: the usual ones in one tap, and any other in the platform's picker. */
export default function DuePicker({ value, onChange, error }: DuePickerProps) {
  const today = useToday();
  const field = useRef<DateFieldHandle>(null);
  return (
    <FormField label="Due date" error={error}>
      <ChipRow>
        {quickDueDates(today).map(({ label, date }) => (
          <Chip
            key={label}
            label={label}
            selected={date === value}
            onPress={() => field.current?.pick(date === value ? null : date)}
          />
        ))}
        <DateField
          ref={field}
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
