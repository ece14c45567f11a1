import { every, periodOf, readInterval, type Repeat } from '@gtd/core/actions/repeatRule';
import { plural } from '@gtd/core/words';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTypedValue } from '@/hooks/editing/useTypedValue';
import AppText from '../AppText';
import FormField from '../FormField';
import TextField from '../TextField';

interface IntervalFieldProps {
  /** With none the field is hidden, and forgets a number that was half typed. */
  repeat: Repeat | null;
  onChange(repeat: Repeat): unknown;
}

const LABEL = 'Repeat interval';

/** The number in "Every 2 weeks". */
export default function IntervalField({ repeat, onChange }: IntervalFieldProps) {
  const { typed, error, area, type, drop, enter, leave } = useTypedValue<string>(LABEL, (text) => {
    if (!repeat) return;
    const { unit } = periodOf(repeat);
    return onChange(every(readInterval(text, unit), unit, repeat));
  });
  useEffect(() => {
    if (!repeat) drop();
  }, [repeat, drop]);
  if (!repeat) return null;

  const { count, unit } = periodOf(repeat);
  return (
    <FormField error={error}>
      <View style={styles.line}>
        <AppText>Every</AppText>
        <View ref={area} style={styles.number}>
          <TextField
            label={LABEL}
            hideLabel
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            aria-invalid={Boolean(error)}
            value={typed ?? String(count)}
            onChangeText={type}
            onSubmitEditing={enter}
            onBlur={leave}
            style={styles.digits}
          />
        </View>
        <AppText style={styles.unit}>
          {plural(unit, count)}
          {repeat.fromCompletion && ', from completion'}
        </AppText>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: 4 },
  number: { width: 64 },
  digits: { textAlign: 'center' },
  unit: { flexShrink: 1 },
});
