// A list's length changes as its rows are drawn, so a browser needs help to reach its end.
import type { KeyboardEvent, PointerEvent } from 'react';
import { isField } from '@/hooks/keys/typingGuard';

export const isAtEnd = ({ scrollTop, scrollHeight, clientHeight }: HTMLElement) =>
  scrollTop > 0 && scrollHeight - scrollTop - clientHeight < 1;

export const scrollToEnd = (view: HTMLElement) => view.scroll(0, view.scrollHeight);

/** The browser would glide to where the end was, before the rows on the way had their real heights. */
export function jumpOnEndKey(press: KeyboardEvent<HTMLElement>): void {
  const { key, target, currentTarget: view } = press;
  // A row's sheet sends its keys here too.
  if (key !== 'End' || isField(target) || !view.contains(target as Node)) return;
  press.preventDefault();
  scrollToEnd(view);
}

/** Whether a row's list is kept at its length, which the row's real height would then overrun. */
export const isSteadied = (cell: Element) => Boolean(cell.parentElement?.style.height);

/** Keeps the list's length while its scrollbar is held. Chrome drops each move that changes it. */
export function steadyScrollbar(press: PointerEvent<HTMLElement>): void {
  const { target, currentTarget: view, button } = press;
  const content = view.firstElementChild;
  if (target !== view || button !== 0 || !(content instanceof HTMLElement)) return;
  Object.assign(content.style, { height: `${content.offsetHeight}px`, overflow: 'clip' });

  const listening = new AbortController();
  const release = () => {
    listening.abort();
    const wasAtEnd = isAtEnd(view);
    Object.assign(content.style, { height: '', overflow: '' });
    if (wasAtEnd) scrollToEnd(view);
  };
  // A browser that reports no release of its scrollbar reports the next move.
  const options = { capture: true, signal: listening.signal };
  for (const end of ['pointerup', 'pointercancel']) addEventListener(end, release, options);
  addEventListener('pointermove', ({ buttons }) => buttons === 0 && release(), options);
}
