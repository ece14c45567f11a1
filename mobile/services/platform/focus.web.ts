import type { View } from 'react-native';

let pressing = false;
let waiting: (() => void)[] = [];

function release() {
  pressing = false;
  for (const check of waiting) setTimeout(check);
  waiting = [];
}

window.addEventListener('mousedown', () => (pressing = true), true);
for (const end of ['mouseup', 'dragend', 'keydown']) window.addEventListener(end, release, true);

/**
 * After a field has lost the focus, calls back if the user has left its area: not for a move to its
 * suggestions, nor to another window. A click that took the focus lands first, since it may choose
 * another value, and since an error that appeared now would move its target.
 */
export function whenLeft(area: View | null, then: () => void): void {
  const check = () => {
    if (!(area instanceof Element && area.contains(document.activeElement))) then();
  };
  if (pressing) waiting.push(check);
  else setTimeout(check);
}

/**
 * Moves the focus to a field that has just unfolded: into its input, so that what is typed next runs
 * no shortcut, or to its first button where an input would raise a keyboard unasked.
 */
export function enterArea(area: View | null, byKey?: boolean): void {
  if (!(area instanceof HTMLElement)) return;
  const types = byKey || !matchMedia('(pointer: coarse)').matches;
  const input = types ? area.querySelector('input') : null;
  (input ?? area.querySelector('button') ?? area).focus({ preventScroll: true });
  area.scrollIntoView({ block: 'nearest' });
}
