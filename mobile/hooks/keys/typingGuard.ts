import { topLayer } from '@/stores/shell/layers';
import { showToast } from '@/stores/shell/toasts';

/** After this long without a key, the sentence is over. */
const PAUSE_MS = 3000;

/** Keys with which a person leaves a field, or may. */
const LEAVING = /^(Enter|Escape|Tab)$/;

export const isField = (target: EventTarget | null): target is HTMLElement =>
  target instanceof HTMLElement && target.matches('input, textarea');

/**
 * When a field is taken from under the typist, or a sheet comes up over it, the rest of the sentence
 * would run as shortcuts. Returns the test for such a key, which holds until the typist pauses,
 * clicks or presses Esc.
 */
export function watchTyping(signal: AbortSignal): (press: KeyboardEvent) => boolean {
  let typing: { field: HTMLElement; layer: string; at: number } | null = null;

  function note({ target, timeStamp }: Event) {
    typing = isField(target) ? { field: target, layer: topLayer(), at: timeStamp } : null;
  }

  const options = { capture: true, signal };
  for (const sign of ['input', 'pointerdown', 'click', 'popstate']) {
    window.addEventListener(sign, note, options);
  }
  // The focus also moves by itself, as to a row in place of a field that has gone.
  window.addEventListener('focusin', (move) => isField(move.target) && note(move), options);

  return (press) => {
    if (isField(press.target)) {
      if (LEAVING.test(press.key)) typing = null;
      else note(press);
      return false;
    }
    if (press.ctrlKey || press.metaKey || press.altKey) return false;
    const lostField = typing && (!typing.field.isConnected || typing.layer !== topLayer());
    const goesOn = typing && press.timeStamp - typing.at < PAUSE_MS;
    if (!typing || !lostField || !goesOn || press.key === 'Escape' || press.key === 'Tab') {
      typing = null;
      return false;
    }
    typing.at = press.timeStamp;
    showToast('note', { message: 'The field that you were typing in has closed.' });
    return true;
  };
}
