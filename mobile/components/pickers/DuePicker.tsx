import { quickDueDates } from '@gtd/core/process/suggestions';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useVisit } from '@/hooks/editing/useVisit';
import { useToday } from '@/hooks/shell/useToday';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import DateField, { type DateFieldHandle } from '../DateField';
import IconButton from '../IconButton';

interface DuePickerProps {
  value: string | null;
  /** To refuse a date, throw or reject with InvalidInput. */
  onChange(date: string | null): unknown;
  /** Keeps the field for other dates behind a button until it is needed. */
  brief?: boolean;
}

/** A due date: the usual ones in one tap, and any other in the platform's picker. */
export default function DuePicker({ value, onChange, brief }: DuePickerProps) {
  const dates = quickDueDates(useToday());
  const field = useRef<DateFieldHandle>(null);
  const [asked, setAsked] = useState<object | null>(null);
  const area = useVisit(asked);
  const isOther = value !== null && !dates.some(({ date }) => date === value);
  // Once there, the field stays, also when its date is cleared.
  const [hadOther, setHadOther] = useState(isOther);
  if (isOther && !hadOther) setHadOther(true);
  const choose = (date: string | null) => (field.current?.pick ?? onChange)(date);

  return (
    <ChipRow>
      {dates.map(({ label, date }) => (
        <Chip
          key={label}
          label={label}
          selected={date === value}
          onPress={() => void choose(date === value ? null : date)}
        />
      ))}
      {!brief || asked || hadOther ? (
        <View ref={area} style={styles.date}>
          <DateField ref={field} label="Due date" hideLabel value={value} onChange={onChange} />
        </View>
      ) : (
        <IconButton
          icon="calendar"
          label="Due date"
          aria-expanded={false}
          onPress={() => setAsked({})}
        />
      )}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 200, marginVertical: 2 },
});
