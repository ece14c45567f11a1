import { instantAt, wallClock } from '@gtd/core/time/zone';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useZone } from '@/hooks/records/useRecords';
import { useToday } from '@/hooks/shell/useToday';
import DateInput from './DateInput';
import FormField from './FormField';
import IconButton from './IconButton';

interface DateFieldProps {
  label: string;
  hideLabel?: boolean;
  /** With it the value is a timestamp, shown in the account's zone; without, a YYYY-MM-DD date. */
  withTime?: boolean;
  value: string | null;
  /** Gets null only if the field is not `required`. */
  onChange(value: string | null): void;
  required?: boolean;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A date, or a date and time, in each platform's own picker. */
export default function DateField(props: DateFieldProps) {
  const { label, hideLabel, withTime, value, onChange, required, error, style } = props;
  const zone = useZone();
  const today = useToday();
  const wall = withTime && value ? wallClock(value, zone) : null;

  function change(picked: string | null) {
    if (picked && withTime) onChange(instantAt(picked.slice(0, 10), picked.slice(11), zone));
    else if (picked || !required) onChange(picked);
  }

  return (
    <FormField label={hideLabel ? undefined : label} error={error} style={style}>
      <View style={styles.line}>
        <DateInput
          label={label}
          mode={withTime ? 'datetime' : 'date'}
          value={wall ? `${wall.date}T${wall.time}` : value}
          suggestion={withTime ? `${today}T09:00` : today}
          onChange={change}
          invalid={Boolean(error)}
        />
        {value && !required ? (
          <IconButton
            icon="times-circle"
            label={`Clear ${label.split(' ')[0]?.toLowerCase()}`}
            onPress={() => onChange(null)}
          />
        ) : null}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
});
