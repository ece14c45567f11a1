import type { Item } from '@gtd/core/records/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AutosavedText } from '@/hooks/editing/useAutosave';
import Links from '../notes/Links';
import NotesEditor from '../notes/NotesEditor';
import NoticeMark from '../notices/NoticeMark';
import TextField, { type TextFieldProps } from '../TextField';

interface ItemWordsProps {
  item: Item;
  title: Omit<TextFieldProps, 'label'>;
  notes: AutosavedText;
  /** Keeps long words from pushing what follows out of view. */
  brief?: boolean;
  /** Stands between the notes and the links. */
  children?: ReactNode;
}

/** The top of Process and of the detail: an item's title, notes, checklist and links. */
export default function ItemWords({ item, title, notes, brief, children }: ItemWordsProps) {
  return (
    <View>
      <NoticeMark entity="item" id={item.id} />
      <TextField
        label="Title"
        placeholder="Title"
        bare
        heading
        wraps
        style={brief && styles.brief}
        {...title}
      />
      <NotesEditor notes={notes} brief={brief} />
      {children}
      <Links texts={[item.title, item.notes]} />
    </View>
  );
}

const styles = StyleSheet.create({
  brief: { maxHeight: 122 },
});
