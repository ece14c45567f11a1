import { withStart, type Times } from '@gtd/core/appointments/appointments';
import DateField from '../DateField';

interface StartAndEndProps {
  value: Times;
  onChange(value: Times): void;
  error?: string | null;
}

/** An appointment's start and end. Moving the start takes the end along. */
export default function StartAndEnd({ value, onChange, error }: StartAndEndProps) {
  return (
    <>
      <DateField
        label="Start"
        withTime
        required
        value={value.startsAt}
        onChange={(startsAt) => startsAt && onChange(withStart(value, startsAt))}
      />
      <DateField
        label="End"
        withTime
        required
        value={value.endsAt}
        error={error}
        onChange={(endsAt) => endsAt && onChange({ startsAt: value.startsAt, endsAt })}
      />
    </>
  );
}
