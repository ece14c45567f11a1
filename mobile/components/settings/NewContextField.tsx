import { addContext } from '@gtd/core/contexts/edits';
import { useState } from 'react';
import { commit, saveErrorText } from '@/stores/edits';
import Button from '../Button';
import TextField from '../TextField';

/** Adds a context. A name that is refused stays in the field, with the reason. */
export default function NewContextField() {
  const [name, setName] = useState('');
  const [error, setError] = useState<string | null>(null);

  async function add() {
    setName('');
    try {
      await commit((input) => addContext(input, name));
    } catch (failure) {
      setName((typedSince) => name + typedSince);
      setError(saveErrorText(failure));
    }
  }

  function type(text: string) {
    setName(text);
    setError(null);
  }

  return (
    <TextField
      label="New context"
      value={name}
      onChangeText={type}
      onSubmitEditing={() => void add()}
      error={error}
      trailing={<Button label="Add" onPress={() => void add()} />}
    />
  );
}
