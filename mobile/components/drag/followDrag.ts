// A drag in a browser. It moves the elements that `VirtualList` draws, and React hears only of its end.
import { preventFling } from '@/utils/preventFling';

interface Press {
  target?: unknown;
  pointerId: number;
  clientY: number;
}

/** A press that strays by less than this is no drag. */
const SLOP = 3;
/** The list scrolls while the pointer is this near to its edge, and at full speed from the edge on. */
const EDGE = 56;
const FULL_SPEED_PX_PER_MS = 0.9;

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(value, most));
const indexOf = (cell: HTMLElement) => Number(cell.dataset.index);
const cellsIn = (content: Element) => [...content.querySelectorAll<HTMLElement>('[data-index]')];

/** Puts a cell's top at a height in the list, has those that it passed make room, and gives its new index. */
function place(cell: HTMLElement, content: Element, top: number): number {
  const [from, height] = [indexOf(cell), cell.offsetHeight];
  const shifts = cellsIn(content).map((other) => {
    const middle = other.offsetTop + other.offsetHeight / 2;
    if (other === cell) return { other, by: top - cell.offsetTop };
    if (indexOf(other) < from) return { other, by: top < middle ? height : 0 };
    return { other, by: top + height > middle ? -height : 0 };
  });
  for (const { other, by } of shifts) other.style.transform = `translateY(${by}px)`;

  const passed = shifts.filter(({ other, by }) => other !== cell && by !== 0);
  const [least, most] = [passed[0], passed.at(-1)].map((shift) => shift && indexOf(shift.other));
  return (least !== undefined && least < from ? least : most) ?? from;
}

/** From -1 to 1: how hard a pointer pushes against the edge of the list that it has moved towards. */
function pushAt(y: number, moved: number, { top, bottom }: DOMRect): number {
  return moved < 0
    ? -clamp((top + EDGE - y) / EDGE, 0, 1)
    : clamp((y - bottom + EDGE) / EDGE, 0, 1);
}

/** Carries the row whose handle was pressed, and gives the index where it is let go, or null if it is not. */
export function followDrag({ target, pointerId, clientY: startY }: Press): Promise<number | null> {
  const cell = target instanceof Element && target.closest<HTMLElement>('[data-index]');
  const content = cell && cell.parentElement;
  const scroller = content && content.parentElement;
  if (!scroller) return Promise.resolve(null);
  // The list goes on drawing the row with the focus, however far it is scrolled.
  target.closest('button')?.focus({ preventScroll: true, focusVisible: false });
  cell.dataset.lifted = content.dataset.dragging = '';

  const grip = startY - cell.getBoundingClientRect().top;
  let pointerY: number | null = null;
  let landing: number | null = null;

  const carry = (elapsedMs: number) => {
    if (pointerY === null) return;
    const view = scroller.getBoundingClientRect();
    scroller.scrollTop +=
      pushAt(pointerY, pointerY - startY, view) * FULL_SPEED_PX_PER_MS * elapsedMs;
    const inView = clamp(pointerY - grip, view.top, view.bottom - cell.offsetHeight);
    landing = place(cell, content, inView - content.getBoundingClientRect().top);
  };

  let lastFrameAt: number | undefined;
  let frame = requestAnimationFrame(function onFrame(now) {
    carry(now - (lastFrameAt ?? now));
    lastFrameAt = now;
    frame = requestAnimationFrame(onFrame);
  });

  return new Promise((resolve) => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const listen = (type: `pointer${'move' | 'up' | 'cancel'}`, then: (y: number) => void) =>
      addEventListener(type, (at) => at.pointerId === pointerId && then(at.clientY), options);

    const end = (dropped: boolean) => {
      if (dropped) carry(0);
      listening.abort();
      cancelAnimationFrame(frame);
      delete cell.dataset.lifted;
      delete content.dataset.dragging;
      for (const other of cellsIn(content)) other.style.transform = '';
      resolve(dropped && cell.isConnected ? landing : null);
    };

    listen('pointermove', (y) => {
      if (pointerY !== null || Math.abs(y - startY) >= SLOP) pointerY = y;
    });
    listen('pointerup', () => end(true));
    listen('pointercancel', () => end(false));
    preventFling(listening.signal);
    // Any key releases the list, whose rows may then move.
    addEventListener('keydown', () => end(false), options);
  });
}
