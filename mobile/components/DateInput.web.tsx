import { useState, type ChangeEvent } from 'react';
import { useInputStyle } from '@/hooks/editing/useInputStyle';
import type { DateInputProps } from './DateInput';

/** The browser's own date input. */
export default function DateInput({ label, mode, value, onChange, invalid }: DateInputProps) {
  const box = useInputStyle(invalid);
  const [unfinished, setUnfinished] = useState<string | null>(null);

  // Typing 2027 passes through the years 2, 20 and 202, which are not meant.
  function change({ target }: ChangeEvent<HTMLInputElement>) {
    const finished = !target.validity.badInput && /^([1-9]\d{3}-|$)/.test(target.value);
    setUnfinished(finished ? null : target.value);
    if (finished) onChange(target.value.slice(0, 16) || null);
  }

  return (
    <input
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
      value={unfinished ?? value ?? ''}
      onChange={change}
      onBlur={() => setUnfinished(null)}
      style={{ ...box, borderStyle: 'solid', boxSizing: 'border-box', flex: 1, minWidth: 0 }}
    />
  );
}
