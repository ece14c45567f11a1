import {
  checklistHeading,
  checklistOf,
  withLineToggled,
  type ChecklistLine,
} from '@gtd/core/notes/checklist';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AutosavedText } from '@/hooks/editing/useAutosave';
import { useColors } from '@/hooks/shell/useColors';
import { SIZES } from '@/utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import TextField from '../TextField';
import Checklist from './Checklist';

interface NotesEditorProps {
  notes: AutosavedText;
  /** Keeps long notes from pushing what follows out of view. */
  brief?: boolean;
}

/** Notes as plain text, and under them the lines that have a box, to tick. */
export default function NotesEditor({ notes, brief }: NotesEditorProps) {
  const lines = useMemo(() => checklistOf(notes.value), [notes.value]);
  const { surface } = useColors();
  // Text that the checkboxes repeat is covered until it is entered. It is not covered again,
  // which would move the box that the next tap is aimed at.
  const [wasEntered, setWasEntered] = useState(false);
  const heading = wasEntered || notes.error ? null : checklistHeading(notes.value);

  // A tick is typed into the text in view, so it is saved and merged with any words still unsaved.
  function toggle(line: ChecklistLine) {
    notes.onChangeText(withLineToggled(notes.value, line));
    notes.onBlur();
  }

  return (
    <View>
      <TextField
        label="Notes"
        placeholder="Notes"
        bare
        multiline
        onFocus={() => setWasEntered(true)}
        style={[styles.text, brief && styles.brief, heading !== null && styles.covered]}
        {...notes}
      />
      {heading !== null && (
        <View aria-hidden style={[styles.cover, { backgroundColor: surface }]}>
          <AppText color={heading ? 'text' : 'secondary'} numberOfLines={1} style={styles.heading}>
            {heading || 'Edit the list'}
          </AppText>
          <Icon name="pencil" size={13} />
        </View>
      )}
      {lines.length > 0 && <Checklist lines={lines} onToggle={toggle} brief={brief} />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { lineHeight: 22 },
  brief: { maxHeight: 122 },
  covered: { maxHeight: SIZES.touch },
  cover: {
    position: 'absolute',
    top: 0,
    left: -9,
    right: -9,
    minHeight: SIZES.touch,
    paddingHorizontal: 9,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'none',
  },
  heading: { flexShrink: 1 },
});
