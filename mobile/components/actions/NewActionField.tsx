import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { topOfGroup } from '@/stores/actions/nextActions';
import { noteFieldDrawn, stopAdding, useIsNewField } from '@/stores/actions/nextActionsView';
import { runBinding, type KeyPress } from '@/utils/keys';
import ActionField from '../capture/ActionField';

interface NewActionFieldProps {
  groupKey: string;
}

const closeOnEscape = {
  onKeyDownCapture: (press: KeyPress) => runBinding({ Escape: stopAdding }, press),
};

/** The field under a group's header, which adds actions straight into that group. */
export default function NewActionField({ groupKey }: NewActionFieldProps) {
  const isNew = useIsNewField();
  useEffect(noteFieldDrawn, [isNew]);
  return (
    <View style={styles.field} {...closeOnEscape}>
      <ActionField
        draftKey={`newAction:${groupKey}`}
        autoFocus={isNew}
        filing={(input) => topOfGroup(input, groupKey)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingBottom: 8 },
});
