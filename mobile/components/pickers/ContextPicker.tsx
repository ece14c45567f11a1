import { NAME_TAKEN } from '@gtd/core/contexts/edits';
import { contextCalled } from '@gtd/core/process/namedChoice';
import { StyleSheet, View } from 'react-native';
import { useNameField, type RecordPickerProps } from '@/hooks/editing/useNameField';
import { useList } from '@/hooks/records/useRecords';
import { CONTEXTS } from '@/stores/records/queries';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import FormField from '../FormField';
import TextField from '../TextField';

/** Chooses a context, or none by tapping the chosen one again. A typed name makes a new one. */
export default function ContextPicker(props: RecordPickerProps) {
  const contexts = useList(CONTEXTS);
  const { name, wasFound, area, fieldProps, toggle, addNew } = useNameField(props, {
    label: 'Context',
    options: contexts,
    make: contextCalled,
  });

  return (
    <View {...area}>
      <FormField
        label="Context"
        error={fieldProps.error}
        hint={wasFound ? `${NAME_TAKEN} It is chosen.` : fieldProps.hint}
      >
        <ChipRow>
          {contexts.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              dot={color}
              selected={id === props.value}
              onPress={() => toggle(id)}
            />
          ))}
          <View style={styles.field}>
            <TextField
              {...fieldProps}
              // Under the whole row, a message moves neither the chips nor the field.
              error={null}
              hint={undefined}
              aria-invalid={Boolean(fieldProps.error)}
              label="New context"
              placeholder={
                contexts.length > 0 ? 'New context' : 'New context, such as Phone or Home'
              }
              trailing={
                name ? <Button label="Add" aria-label="Add context" onPress={addNew} /> : null
              }
            />
          </View>
        </ChipRow>
      </FormField>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 190 },
});
