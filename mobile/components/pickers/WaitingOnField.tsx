import { matching, namesWaitedOn } from '@gtd/core/process/suggestions';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ruleInput } from '@/stores/editing/edits';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import TextField, { type TextFieldProps } from '../TextField';

interface WaitingOnFieldProps extends Omit<TextFieldProps, 'label'> {
  value: string;
  onChangeText(name: string): void;
}

const SUGGESTED = 6;

/** Whom an item waits on, with the names used before as suggestions. */
export default function WaitingOnField(props: WaitingOnFieldProps) {
  const { value, onChangeText } = props;
  const [names] = useState(() => namesWaitedOn(ruleInput().records));

  return (
    <View style={styles.field}>
      <TextField
        label="Waiting on"
        placeholder="Who owes you this?"
        autoComplete="off"
        {...props}
      />
      <ChipRow>
        {matching(names, String, value)
          .slice(0, SUGGESTED)
          .map((name) => (
            <Chip
              key={name}
              label={name}
              icon="user-o"
              selected={name === value}
              onPress={() => onChangeText(name === value ? '' : name)}
            />
          ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
});
