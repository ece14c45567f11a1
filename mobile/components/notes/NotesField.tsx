import type { StyleProp, TextStyle } from 'react-native';
import { useAutosave } from '@/hooks/editing/useAutosave';
import NotesEditor from './NotesEditor';

interface NotesFieldProps {
  entity: 'project' | 'appointment';
  id: string;
  style?: StyleProp<TextStyle>;
}

/** A record's notes and their checklist, saved as they are typed or ticked. */
export default function NotesField({ entity, id, style }: NotesFieldProps) {
  return <NotesEditor style={style} notes={useAutosave({ entity, id, field: 'notes' })} />;
}
