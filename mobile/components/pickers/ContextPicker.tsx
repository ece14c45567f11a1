import { contextNamed, NAME_TAKEN } from '@gtd/core/contexts/edits';
import { contextCalled } from '@gtd/core/process/namedChoice';
import { StyleSheet, View } from 'react-native';
import { useNameField, type RecordPickerProps } from '@/hooks/editing/useNameField';
import { useList } from '@/hooks/records/useRecords';
import { ruleInput } from '@/stores/editing/edits';
import { CONTEXTS } from '@/stores/records/queries';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import TextField from '../TextField';

/** Chooses a context, or none by tapping the chosen one again. A typed name makes a new one. */
export default function ContextPicker(props: RecordPickerProps) {
  const contexts = useList(CONTEXTS);
  const { text, fieldProps, choose, enter, refuse } = useNameField(props, contextCalled);

  function add() {
    const taken = contextNamed(ruleInput().records, text);
    if (!taken) return void enter();
    props.onChange(taken.id);
    refuse(NAME_TAKEN);
  }

  return (
    <FormField label="Context">
      <ChipRow>
        {contexts.map(({ id, name, color }) => (
          <Chip
            key={id}
            label={name}
            dot={color}
            selected={id === props.value}
            onPress={() => choose(id === props.value && !text ? null : id)}
          />
        ))}
        <View style={[styles.field, fieldProps.error !== null && styles.wholeLine]}>
          <TextField
            {...fieldProps}
            label="New context"
            placeholder={contexts.length > 0 ? 'New context' : 'New context, such as Phone or Home'}
            onSubmitEditing={add}
            trailing={text ? <Button label="Add" aria-label="Add context" onPress={add} /> : null}
          />
        </View>
      </ChipRow>
    </FormField>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 190 },
  wholeLine: { flexBasis: '100%' },
});
