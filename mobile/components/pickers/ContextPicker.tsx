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
import Icon from '../Icon';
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
            <View style={styles.plus}>
              <Icon name="plus" size={13} />
            </View>
            <TextField
              bare
              style={styles.input}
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
  field: { flexGrow: 1, flexBasis: 150 },
  plus: {
    position: 'absolute',
    left: 12,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  input: { marginHorizontal: 0, paddingLeft: 30, backgroundColor: 'transparent' },
});
