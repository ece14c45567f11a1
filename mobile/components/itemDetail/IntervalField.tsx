import { readInterval, UNITS, type Repeat } from '@gtd/core/actions/repeatRule';
import { plural } from '@gtd/core/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveErrorText } from '@/stores/editing/edits';
import AppText from '../AppText';
import FormField from '../FormField';
import TextField from '../TextField';

interface IntervalFieldProps {
  repeat: Repeat;
  onChange(interval: number): void;
}

/** The number in "Every 2 weeks". */
export default function IntervalField({ repeat, onChange }: IntervalFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);

  function type(text: string) {
    setTyped(text);
    setError(null);
    // An empty field is on its way to another number, so it is refused only once it is left.
    if (text.trim()) take(text);
  }

  function take(text: string): boolean {
    try {
      const interval = readInterval(text);
      if (interval !== repeat.interval) onChange(interval);
      return true;
    } catch (refusal) {
      setError(saveErrorText(refusal));
      return false;
    }
  }

  return (
    <FormField error={error}>
      <View style={styles.line}>
        <AppText>Every</AppText>
        <View style={styles.number}>
          <TextField
            label="Repeat interval"
            hideLabel
            inputMode="numeric"
            selectTextOnFocus
            aria-invalid={Boolean(error)}
            value={typed ?? String(repeat.interval)}
            onChangeText={type}
            onBlur={() => typed !== null && take(typed) && setTyped(null)}
            style={styles.digits}
          />
        </View>
        <AppText>{plural(UNITS[repeat.frequency], repeat.interval)}</AppText>
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  number: { width: 80 },
  digits: { textAlign: 'center' },
});
