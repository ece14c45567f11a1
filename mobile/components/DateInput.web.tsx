import { useLayoutEffect, useRef, type KeyboardEvent } from 'react';
import { useInputStyle } from '@/hooks/editing/useInputStyle';
import type { DateEntry, DateInputProps } from './DateInput';

/** No event tells that a picker has closed, so an open one is looked at this often. */
const PICKER_CHECK_MS = 100;

const pickerIsOpen = (input: Element) => CSS.supports('selector(:open)') && input.matches(':open');

// Typing 2027 passes through the years 2, 20 and 202, which the browser takes for whole.
const entryIn = ({ value, validity }: HTMLInputElement): DateEntry => ({
  text: value.slice(0, 16),
  whole: !validity.badInput && !value.startsWith('0'),
});

/** The browser's own date input. A change made by keys is typing; any other is a pick. */
export default function DateInput(props: DateInputProps) {
  const { label, mode, entry, onType, onFinish, onLeave, invalid } = props;
  const box = useInputStyle(invalid);
  const input = useRef<HTMLInputElement>(null);
  const keyIsDown = useRef(false);

  // React can't hold this input's value, which is '' for as long as any part is missing.
  useLayoutEffect(() => {
    const shown = input.current;
    if (!shown || !entry.whole) return;
    if (shown.value !== entry.text || shown.validity.badInput) shown.value = entry.text;
  }, [entry.text, entry.whole]);

  // The browser reports no change while a part is missing, so the input is read after keys too.
  function read(shown: HTMLInputElement) {
    const now = entryIn(shown);
    if (now.text !== entry.text || now.whole !== entry.whole) onType(now);
  }

  function finishOncePicked(shown: HTMLInputElement) {
    if (pickerIsOpen(shown)) setTimeout(finishOncePicked, PICKER_CHECK_MS, shown);
    else onFinish();
  }

  function change(shown: HTMLInputElement) {
    onType(entryIn(shown));
    if (!keyIsDown.current || pickerIsOpen(shown)) finishOncePicked(shown);
  }

  function press({ key, currentTarget }: KeyboardEvent<HTMLInputElement>) {
    keyIsDown.current = true;
    if (key !== 'Enter') return;
    read(currentTarget);
    onFinish();
  }

  function release(shown: HTMLInputElement) {
    if (keyIsDown.current) read(shown);
    keyIsDown.current = false;
  }

  return (
    <input
      ref={input}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      aria-label={label}
      aria-invalid={invalid}
      max={mode === 'date' ? '9999-12-31' : '9999-12-31T23:59'}
      onChange={({ currentTarget }) => change(currentTarget)}
      onKeyDown={press}
      onKeyUp={({ currentTarget }) => release(currentTarget)}
      onBlur={({ currentTarget }) => {
        release(currentTarget);
        onLeave();
      }}
      style={{ ...box, borderStyle: 'solid', boxSizing: 'border-box', flex: 1, minWidth: 0 }}
    />
  );
}
