import { InvalidInput } from '@gtd/core/records/validation';
import { instantAt, wallClock } from '@gtd/core/time/zone';
import { useImperativeHandle, type Ref } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTypedValue } from '@/hooks/editing/useTypedValue';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import DateInput, { type DateEntry } from './DateInput';
import FormField from './FormField';
import IconButton from './IconButton';

/** Lets a chip beside the field choose a value, in place of whatever is half typed there. */
export interface DateFieldHandle {
  pick(value: string | null): void;
}

interface DateFieldProps {
  label: string;
  hideLabel?: boolean;
  /** With it the value is a timestamp; without, a YYYY-MM-DD date. */
  withTime?: boolean;
  /** The zone in which a timestamp is shown, if not the account's. */
  zone?: string;
  value: string | null;
  /**
   * Gets each finished value, and null only if the field is not `required`. To refuse one, throw
   * or reject with InvalidInput.
   */
  onChange(value: string | null): unknown;
  required?: boolean;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<DateFieldHandle>;
}

/** A date, or a date and time, in each platform's own picker. Only a finished one is handed on. */
export default function DateField(props: DateFieldProps) {
  const { label, hideLabel, withTime, value, onChange, required, style, ref } = props;
  const accountZone = useZone();
  const zone = props.zone ?? accountZone;
  const today = useToday();

  function entryOf(saved: string | null): DateEntry {
    const wall = withTime && saved ? wallClock(saved, zone) : null;
    return { text: wall ? `${wall.date}T${wall.time}` : (saved ?? ''), whole: true };
  }

  function save({ text, whole }: DateEntry) {
    if (!whole || (required && !text)) {
      const parts = withTime ? 'a day, a four-digit year and a time' : 'a four-digit year';
      throw new InvalidInput(`Enter the whole date, with ${parts}.`);
    }
    return onChange(
      text && withTime ? instantAt(text.slice(0, 10), text.slice(11), zone) : text || null,
    );
  }

  const { typed, error: refusal, area, type, pick, enter, leave } = useTypedValue(label, save);
  const pickSaved = (picked: string | null) => void pick(entryOf(picked));
  useImperativeHandle(ref, () => ({ pick: pickSaved }));
  const entry = typed ?? entryOf(value);
  const error = refusal ?? props.error;

  return (
    <FormField label={hideLabel ? undefined : label} error={error} style={style}>
      <View style={styles.line}>
        <View ref={area} style={styles.input}>
          <DateInput
            label={label}
            mode={withTime ? 'datetime' : 'date'}
            entry={entry}
            suggestion={withTime ? `${today}T09:00` : today}
            onType={type}
            onFinish={enter}
            onLeave={leave}
            invalid={Boolean(error)}
          />
        </View>
        {(entry.text || !entry.whole) && !required ? (
          <IconButton
            icon="times-circle"
            label={`Clear ${label.split(' ')[0]?.toLowerCase()}`}
            onPress={() => pickSaved(null)}
          />
        ) : null}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  input: { flex: 1, minWidth: 0, flexDirection: 'row' },
});
