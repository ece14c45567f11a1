import type { ReactNode } from 'react';
import type { PointerEvent as PointerPress } from 'react-native';
import { preventFling } from '@/utils/preventFling';
import type { BoxProps } from '../light/Box';
import {
  endSwipe,
  moveSwipe,
  startSwipe,
  SWIPE_SLOP,
  touchRow,
  useCloseOnLeaving,
  type SwipeableRow,
} from './rowSwipe';

/** Keeps the end of this press from clicking whatever is under it by then. */
export function ignoreRelease(): void {
  const listening = new AbortController();
  const options = { capture: true, passive: false, signal: listening.signal };
  function swallow(release: Event) {
    if (release.cancelable) release.preventDefault();
    if (release.type === 'click') release.stopPropagation();
    listening.abort();
  }
  for (const release of ['click', 'touchend']) window.addEventListener(release, swallow, options);
  for (const next of ['pointerdown', 'keydown']) {
    window.addEventListener(next, () => listening.abort(), options);
  }
}

function follow(row: SwipeableRow, { nativeEvent: start }: PointerPress) {
  if (start.button !== 0) return;
  touchRow(row);
  const listening = new AbortController();
  const options = { capture: true, passive: false, signal: listening.signal };
  let swiping = false;

  function move({ clientX, clientY }: PointerEvent) {
    const across = clientX - start.clientX;
    if (!swiping && Math.abs(clientY - start.clientY) > SWIPE_SLOP.down) return listening.abort();
    if (!swiping && Math.abs(across) > SWIPE_SLOP.across) {
      swiping = true;
      startSwipe();
      ignoreRelease();
    }
    if (swiping) moveSwipe(across);
  }

  function end({ type, clientX }: PointerEvent) {
    listening.abort();
    if (swiping) endSwipe(type === 'pointerup' ? clientX - start.clientX : 0);
  }

  window.addEventListener('pointermove', move, options);
  window.addEventListener('pointerup', end, options);
  window.addEventListener('pointercancel', end, options);
  preventFling(listening.signal, () => swiping);
}

/** The props by which a row takes part, and opens its menu on a right click. */
export function swipeProps(row: SwipeableRow, onMenu?: () => void): BoxProps {
  function onContextMenu(click: Event) {
    click.preventDefault();
    onMenu?.();
  }
  return {
    onPointerDown: (press) => follow(row, press),
    dataSet: { swipes: '' },
    ...(onMenu && { onContextMenu }),
  };
}

/** A browser's list needs nothing around it. */
export default function SwipedRows({ children }: { children: ReactNode }) {
  useCloseOnLeaving();
  return children;
}
