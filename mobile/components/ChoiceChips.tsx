import Chip from './Chip';
import ChipRow from './ChipRow';
import FormField from './FormField';

interface ChoiceChipsProps<Value> {
  /** Left out where a row above names the choice. */
  label?: string;
  choices: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  error?: string | null;
}

/** A labelled choice of one among a few values. */
export default function ChoiceChips<Value>(props: ChoiceChipsProps<Value>) {
  return (
    <FormField label={props.label} error={props.error}>
      <ChipRow>
        {props.choices.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            selected={value === props.value}
            onPress={() => props.onChange(value)}
          />
        ))}
      </ChipRow>
    </FormField>
  );
}
