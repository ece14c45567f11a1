import type { TextTarget } from '@gtd/core/editing/typedText';
import { useAutosave } from '@/hooks/editing/useAutosave';
import type { DraftWriter } from '@/stores/editing/fieldDraft';
import TextField, { type TextFieldProps } from './TextField';

interface AutosaveFieldProps extends Omit<TextFieldProps, 'id'>, TextTarget {
  /** Replaces the plain update of this one field. */
  write?: DraftWriter;
}

/** A record's text field, saved on a pause in typing and on leaving. */
export default function AutosaveField({ entity, id, field, write, ...rest }: AutosaveFieldProps) {
  return <TextField {...rest} {...useAutosave({ entity, id, field }, write)} />;
}
