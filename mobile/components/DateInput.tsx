import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet, View } from 'react-native';
import { useInputStyle } from '@/hooks/editing/useInputStyle';
import { useScheme } from '@/stores/shell/appearance';
import { formatDate, formatTime } from '@/utils/format';
import AppText from './AppText';
import Tappable from './Tappable';

/** What a date input holds. */
export interface DateEntry {
  /** YYYY-MM-DD, or the wall-clock time YYYY-MM-DDTHH:mm, or '' for none. */
  text: string;
  /** False while a part is missing. */
  whole: boolean;
}

export interface DateInputProps {
  label: string;
  mode: 'date' | 'datetime';
  entry: DateEntry;
  /** Where a phone's picker starts when there is no value. */
  suggestion: string;
  onType(entry: DateEntry): void;
  /** Enter was pressed, or a picker has closed. */
  onFinish(): void;
  onLeave(): void;
  invalid: boolean;
}

/** The phone's own date picker. It runs in UTC, so that no zone can shift what is picked. */
export default function DateInput(props: DateInputProps) {
  const { label, mode, entry, suggestion, onType, onFinish, invalid } = props;
  const value = entry.text;
  const box = useInputStyle(invalid);
  const scheme = useScheme();
  const shown = value || suggestion;
  const date = new Date(mode === 'date' ? `${shown}T12:00:00Z` : `${shown}:00Z`);
  const turnTo = (picked: Date) =>
    onType({ text: picked.toISOString().slice(0, mode === 'date' ? 10 : 16), whole: true });

  if (Platform.OS === 'ios' && value) {
    return (
      <View style={[box, styles.input]}>
        <DateTimePicker
          accessibilityLabel={label}
          display="compact"
          mode={mode}
          value={date}
          timeZoneName="UTC"
          themeVariant={scheme}
          // It reports each turn of a wheel, so only its closing finishes the value.
          onValueChange={(_event, picked) => turnTo(picked)}
          onDismiss={onFinish}
        />
      </View>
    );
  }

  function pick(picked: Date) {
    turnTo(picked);
    onFinish();
  }

  const ask = (part: 'date' | 'time', from: Date) =>
    DateTimePickerAndroid.open({
      mode: part,
      value: from,
      timeZoneName: 'UTC',
      onValueChange: (_event, picked) =>
        part === 'date' && mode === 'datetime' ? ask('time', picked) : pick(picked),
    });
  const time = mode === 'datetime' ? `, ${formatTime(date.toISOString(), 'UTC')}` : '';
  const text = value ? formatDate(value.slice(0, 10)) + time : 'Not set';

  return (
    <Tappable
      aria-label={label}
      aria-valuetext={text}
      onPress={() => (Platform.OS === 'ios' ? turnTo(date) : ask('date', date))}
      style={[box, styles.input]}
    >
      <AppText color={value ? 'text' : 'secondary'}>{text}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, justifyContent: 'center', alignItems: 'flex-start' },
});
