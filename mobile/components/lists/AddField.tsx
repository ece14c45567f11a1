import type { Edit } from '@gtd/core/records/edits';
import type { RuleInput } from '@gtd/core/records/reader';
import { useState } from 'react';
import { canWrite, claimWriting, commit, saveErrorText } from '@/stores/editing/edits';
import {
  getLocalValue,
  setLocalValue,
  useLocalValue,
  type DraftName,
} from '@/stores/shell/localValues';
import Button from '../Button';
import TextField from '../TextField';

interface AddFieldProps {
  label: string;
  /** Shows the label above the field, and not as its placeholder. */
  labelAbove?: boolean;
  /** Where the unsent text is kept, so that it outlives the screen. */
  draftKey: DraftName;
  add(input: RuleInput, text: string): readonly Edit[];
  autoFocus?: boolean;
}

/** One line that adds a record on Enter and is ready for the next. A refusal gives the text back. */
export default function AddField({ label, labelAbove, draftKey, add, autoFocus }: AddFieldProps) {
  const typed = useLocalValue(draftKey);
  const [error, setError] = useState<string | null>(null);

  function change(text: string) {
    setLocalValue(draftKey, text);
    setError(null);
  }

  async function submit() {
    try {
      // The draft stays until it is sure that another tab has not changed the account.
      if (!canWrite()) await claimWriting();
    } catch (refusal) {
      return setError(saveErrorText(refusal));
    }
    const text = getLocalValue(draftKey);
    change('');
    try {
      await commit((input) => add(input, text));
    } catch (refusal) {
      setLocalValue(draftKey, [text, getLocalValue(draftKey)].filter(Boolean).join(' '));
      setError(saveErrorText(refusal));
    }
  }

  return (
    <TextField
      label={label}
      hideLabel={!labelAbove}
      placeholder={labelAbove ? undefined : label}
      autoFocus={autoFocus}
      returnKeyType="done"
      value={typed}
      error={error}
      onChangeText={change}
      onSubmitEditing={submit}
      trailing={<Button label="Add" onPress={submit} />}
    />
  );
}
