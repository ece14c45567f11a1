import { usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useKeys } from '@/hooks/keys/useKeys';

const allRows = () => [
  ...document.querySelectorAll<HTMLElement>('[data-row]:not([data-hidden] *)'),
];

/** Moves the browser's focus into the list. */
export const focusFirstRow = () => allRows()[0]?.focus();

const topOf = (element: Element | null) => element?.getBoundingClientRect().top ?? 0;
const isScrolledPast = (row: HTMLElement) => topOf(row) < topOf(row.closest('.scroller'));

/** The row that has the focus, on its main button or on a control beside that. */
const focusedRow = (rows: HTMLElement[]) =>
  rows.findIndex((row) => row.parentElement?.contains(document.activeElement));

/**
 * Moves the browser's focus through a list's rows. When the keyboard's focus is lost, because its
 * row was finished or a sheet or field was left, it returns to that row or to the one in its place.
 */
export function useRowFocus(): void {
  const path = usePathname();
  const last = useRef<{ id: string | undefined; place: number } | null>(null);

  function step(by: number) {
    const rows = allRows();
    const from = focusedRow(rows);
    const row = from < 0 ? rows.find((other) => !isScrolledPast(other)) : rows[from + by];
    row?.focus({ preventScroll: true });
    row?.scrollIntoView({ block: 'nearest' });
  }

  const down = () => step(1);
  const up = () => step(-1);
  useKeys({ ArrowDown: down, j: down, ArrowUp: up, k: up });

  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, passive: true, signal: listening.signal };

    function remember() {
      const rows = allRows();
      const place = focusedRow(rows);
      if (place >= 0) last.current = { id: rows[place]?.dataset.row, place };
    }

    function restore() {
      const lost = document.activeElement === document.body;
      if (!last.current || !lost || document.querySelector('[aria-modal]')) return;
      const { id, place } = last.current;
      const rows = allRows();
      (rows.find((row) => row.dataset.row === id) ?? rows[place] ?? rows.at(-1))?.focus();
    }

    const forget = () => void (last.current = null);
    window.addEventListener('keydown', remember, options);
    window.addEventListener('keyup', restore, options);
    window.addEventListener('pointerdown', forget, options);
    window.addEventListener('wheel', forget, options);
    const changes = new MutationObserver(restore);
    changes.observe(document.body, { childList: true, subtree: true });

    return () => {
      forget();
      listening.abort();
      changes.disconnect();
    };
  }, [path]);
}
