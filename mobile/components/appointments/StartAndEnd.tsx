import { withStart, type Times } from '@gtd/core/appointments/appointments';
import { useRef } from 'react';
import DateField from '../DateField';

interface StartAndEndProps {
  value: Times;
  /** Gets only the times that change, so that another device's change to the other one stands. */
  onChange(times: Partial<Times>): unknown;
  error?: string | null;
}

/** An appointment's start and end. Moving the start takes the end along, unless that was just chosen. */
export default function StartAndEnd({ value, onChange, error }: StartAndEndProps) {
  const endJustChosen = useRef(false);

  async function moveStart(startsAt: string) {
    await onChange(endJustChosen.current ? { startsAt } : withStart(value, startsAt));
    endJustChosen.current = false;
  }

  function moveEnd(endsAt: string) {
    endJustChosen.current = true;
    return onChange({ endsAt });
  }

  return (
    <>
      <DateField
        label="Start"
        withTime
        required
        value={value.startsAt}
        onChange={(at) => at && moveStart(at)}
      />
      <DateField
        label="End"
        withTime
        required
        value={value.endsAt}
        error={error}
        onChange={(at) => at && moveEnd(at)}
      />
    </>
  );
}
