import { changeGreenSettings } from '@gtd/core/greenDays/edits';
import type { GreenSettings } from '@gtd/core/greenDays/history';
import { useEffect, useEffectEvent, useState } from 'react';
import { commit, saveErrorText } from '@/stores/editing/edits';
import Button from '../Button';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import TextField, { type TextFieldProps } from '../TextField';

interface SettingFieldProps extends TextFieldProps {
  stored: string;
  /** Reads the typed text, or throws what is wrong with it. */
  parse(text: string): Partial<GreenSettings>;
  /** Values to offer for what has been typed so far, or for an untouched field. */
  suggest?(typed: string | null): string[];
}

/** A typed setting. It saves on Enter and on leaving, never midway: "144" is no step toward "1441". */
export default function SettingField({ stored, parse, suggest, ...field }: SettingFieldProps) {
  const [typed, setTyped] = useState<string | null>(null);
  const [error, setError] = useState<string | null>(null);
  const suggestions = suggest?.(typed) ?? [];

  async function save(text: string | null) {
    if (text === null) return;
    try {
      await commit((input) => changeGreenSettings(input, parse(text)));
      setTyped((latest) => (latest === typed ? null : latest));
      setError(null);
    } catch (refusal) {
      setError(saveErrorText(refusal));
    }
  }

  const onLeave = useEffectEvent(() => void save(typed));
  useEffect(() => () => onLeave(), []);

  function type(text: string) {
    setTyped(text);
    setError(null);
  }

  return (
    <>
      <TextField
        {...field}
        value={typed ?? stored}
        error={error}
        onChangeText={type}
        onSubmitEditing={() => void save(typed)}
        // An error would move the suggestions from under the pointer that is choosing one.
        onBlur={() => suggestions.length === 0 && void save(typed)}
        trailing={
          typed !== null && (
            <Button
              label="Save"
              aria-label={`Save ${field.label.toLowerCase()}`}
              onPress={() => void save(typed)}
            />
          )
        }
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((text) => (
            <Chip key={text} label={text} onPress={() => void save(text)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
