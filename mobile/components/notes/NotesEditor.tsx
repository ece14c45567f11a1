import {
  checklistOf,
  isOnlyChecklist,
  withLineToggled,
  type ChecklistLine,
} from '@gtd/core/notes/checklist';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AutosavedText } from '@/hooks/editing/useAutosave';
import { useColors } from '@/hooks/shell/useColors';
import TextField, { type TextFieldProps } from '../TextField';
import Checklist from './Checklist';

interface NotesEditorProps extends Pick<TextFieldProps, 'bare' | 'style'> {
  notes: AutosavedText;
}

/** Notes as plain text, and under them the lines that have a box, to tick. */
export default function NotesEditor({ notes, bare, style }: NotesEditorProps) {
  const lines = useMemo(() => checklistOf(notes.value), [notes.value]);
  const { secondary } = useColors();
  // Text that the checkboxes repeat is cut short until it is entered. It does not shrink again,
  // which would move the box that the next tap is aimed at.
  const [wasEntered, setWasEntered] = useState(false);
  const isBrief = !wasEntered && isOnlyChecklist(notes.value);

  // A tick is typed into the text in view, so it is saved and merged with any words still unsaved.
  function toggle(line: ChecklistLine) {
    notes.onChangeText(withLineToggled(notes.value, line));
    notes.onBlur();
  }

  return (
    <View style={styles.notes}>
      <TextField
        label="Notes"
        placeholder={bare ? 'Notes' : undefined}
        bare={bare}
        multiline
        onFocus={() => setWasEntered(true)}
        style={[styles.text, style, isBrief && [styles.brief, { color: secondary }]]}
        {...notes}
      />
      {lines.length > 0 && <Checklist lines={lines} onToggle={toggle} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 12 },
  text: { lineHeight: 22 },
  brief: { maxHeight: 56, minHeight: 44 },
});
