import type { NamedChoice } from '@gtd/core/process/namedChoice';
import type { RuleInput } from '@gtd/core/records/reader';
import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { commit, ruleInput, saveErrorText } from '@/stores/editing/edits';

/** What a form can ask of a picker that has a field for a name. */
export interface PickerHandle {
  focus(): void;
  /** The choice, counting a name that was typed but not entered; undefined if that name is refused. */
  settle(): Promise<string | null | undefined>;
}

/** The props of a picker that chooses a record, or makes one on the spot. */
export interface RecordPickerProps {
  value: string | null;
  onChange(id: string | null): void;
  ref?: Ref<PickerHandle>;
}

type Resolve = (input: RuleInput, name: string) => NamedChoice;

/** A picker's field for a name. `resolve` says which record an entered name stands for. */
export function useNameField({ value, onChange, ref }: RecordPickerProps, resolve: Resolve) {
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  function type(typed: string, refusal: string | null = null) {
    setText(typed);
    setError(refusal);
  }

  function choose(id: string | null) {
    type('');
    onChange(id);
  }

  async function enter(how = resolve) {
    let chosen = value;
    try {
      const { id, edits } = how(ruleInput(), text);
      const saved = commit(() => edits);
      choose((chosen = id));
      await saved;
      return id;
    } catch (refusal) {
      if (chosen !== value) onChange(value);
      type(text, saveErrorText(refusal));
      return undefined;
    }
  }

  useImperativeHandle(ref, () => ({
    focus: () => field.current?.focus(),
    settle: async () => (text.trim() ? enter() : value),
  }));

  const fieldProps = {
    ref: field,
    value: text,
    error,
    hideLabel: true,
    autoComplete: 'off',
    returnKeyType: 'done',
    onChangeText: (typed: string) => type(typed),
  } as const;

  return { text, fieldProps, choose, enter, refuse: (why: string) => type(text, why) };
}
