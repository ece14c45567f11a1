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
