import { StyleSheet, View } from 'react-native';
import { useTypedValue } from '@/hooks/editing/useTypedValue';
import Chip from './Chip';
import ChipRow from './ChipRow';
import TextField, { type TextFieldProps } from './TextField';

export interface ValueFieldProps extends Omit<TextFieldProps, 'value' | 'error' | 'onChangeText'> {
  /** The saved value. */
  value: string;
  /** Reads and saves the finished text. To refuse it, throw or reject with InvalidInput. */
  save(text: string): unknown;
  /** Values to offer for what has been typed so far, or for an untouched field. */
  suggest?(typed: string | null): string[];
  /** Told of the first key, before anything is saved. */
  onBegin?(): void;
}

/** A number or name. It is saved on Enter, on leaving and on closing, and never while half typed. */
export default function ValueField({ value, save, suggest, onBegin, ...field }: ValueFieldProps) {
  const { typed, error, area, type, pick, enter, leave } = useTypedValue<string>(field.label, save);
  const suggestions = suggest?.(typed) ?? [];

  function change(text: string) {
    if (typed === null) onBegin?.();
    type(text);
  }

  return (
    <View ref={area} style={styles.area}>
      <TextField
        returnKeyType="done"
        {...field}
        value={typed ?? value}
        error={error}
        onChangeText={change}
        onSubmitEditing={enter}
        onBlur={leave}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => void pick(text)} onBlur={leave} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: 4 },
});
