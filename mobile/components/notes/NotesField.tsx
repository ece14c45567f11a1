import { useAutosave } from '@/hooks/editing/useAutosave';
import NotesEditor from './NotesEditor';

interface NotesFieldProps {
  entity: 'project' | 'appointment';
  id: string;
}

/** A record's notes and their checklist, saved as they are typed or ticked. */
export default function NotesField({ entity, id }: NotesFieldProps) {
  return <NotesEditor notes={useAutosave({ entity, id, field: 'notes' })} />;
}
