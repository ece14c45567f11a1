import { matchName, type NamedChoice } from '@gtd/core/process/namedChoice';
import type { RuleInput } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import { useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { commit, ruleInput } from '@/stores/editing/edits';
import type { Finish } from '@/stores/editing/typedValue';
import { useTypedValue } from './useTypedValue';

/** The props of a picker that chooses a record, or makes one on the spot. */
export interface RecordPickerProps {
  value: string | null;
  onChange(id: string | null): void;
  /** Runs on Enter in the empty field. */
  onSubmit?(): void;
  /** The field for a name. */
  ref?: Ref<TextInput>;
}

interface Choices<Option> {
  label: 'Context' | 'Project';
  options: readonly Option[];
  make(input: RuleInput, name: string): NamedChoice;
}

interface TypedName {
  name: string;
  /** The user asked for a new record, whatever else begins with this name. */
  isNew?: boolean;
}

/**
 * A picker's field for a name. A finished name chooses the record of that name, or makes one. The
 * beginning of a name is completed only by Enter, and only as the hint under the field says.
 */
export function useNameField<Option extends { id: string; name: string }>(
  { value, onChange, onSubmit, ref }: RecordPickerProps,
  { label, options, make }: Choices<Option>,
) {
  const [foundId, setFoundId] = useState<string | null>(null);

  async function add(name: string) {
    const { id, edits } = make(ruleInput(), name);
    const saved = commit(() => edits);
    onChange(id);
    try {
      await saved;
    } catch (refusal) {
      onChange(value);
      throw refusal;
    }
  }

  function save({ name, isNew }: TypedName, how: Finish) {
    if (!name.trim()) return;
    const { exact, completion } = matchName(options, name);
    setFoundId(exact?.id ?? null);
    if (exact) return onChange(exact.id);
    if (!completion || isNew) return add(name);
    if (how === 'entered') return onChange(completion.id);
    throw new InvalidInput(`Choose a ${label.toLowerCase()} that matches, or add this one as new.`);
  }

  const field = useTypedValue(label, save);
  const text = field.typed?.name ?? '';
  const match = matchName(options, text);
  const wasFound = !text && foundId !== null && foundId === value;

  return {
    ...match,
    name: text.trim(),
    /** Whether the chosen record's name has just been typed in full. */
    wasFound,
    area: { ref: field.area, onBlur: field.leave },
    addNew: () => void field.pick({ name: text, isNew: true }),
    /** A tap on a chip. On the chosen one it chooses none. */
    toggle(id: string) {
      field.drop();
      setFoundId(null);
      onChange(id === value && !text ? null : id);
    },
    fieldProps: {
      ref,
      value: text,
      error: field.error,
      hint: match.completion && `Enter chooses “${match.completion.name}”.`,
      hideLabel: true,
      autoComplete: 'off',
      returnKeyType: 'done',
      onChangeText: (name: string) => (name ? field.type({ name }) : field.drop()),
      onSubmitEditing: () => (text.trim() ? field.enter() : onSubmit?.()),
      onBlur: field.leave,
    } as const,
  };
}
