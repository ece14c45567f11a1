import { StyleSheet, View } from 'react-native';
import { addAction } from '@/stores/actions/nextActions';
import { stopAdding } from '@/stores/actions/nextActionsView';
import { runBinding, type KeyPress } from '@/utils/keys';
import AddField from '../lists/AddField';

interface NewActionFieldProps {
  groupKey: string;
}

const closeOnEscape = {
  onKeyDownCapture: (press: KeyPress) => runBinding({ Escape: stopAdding }, press),
};

/** The field under a group's header, which adds actions straight into that group. */
export default function NewActionField({ groupKey }: NewActionFieldProps) {
  return (
    <View style={styles.field} {...closeOnEscape}>
      <AddField
        label="New action"
        draftKey={`newAction:${groupKey}`}
        autoFocus
        add={(input, text) => addAction(input, groupKey, text)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: 8 },
});
