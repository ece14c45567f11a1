/** Where a browser's list stands. */
export interface ListPlace {
  lines: readonly string[];
  scrollTop: number;
  /** The lines in view, each with its distance from the top of the view. */
  seen: Map<string, number>;
}

const lineOf = (cell: HTMLElement) => cell.dataset.line ?? '';

export function readPlace(view: HTMLElement, lines: readonly string[]): ListPlace {
  const { scrollTop, clientHeight } = view;
  const seen = new Map<string, number>();
  for (const cell of view.querySelectorAll<HTMLElement>('[data-line]')) {
    const offset = cell.offsetTop - scrollTop;
    if (offset + cell.offsetHeight > 0 && offset < clientHeight) seen.set(lineOf(cell), offset);
  }
  return { lines, scrollTop, seen };
}

/**
 * Once the lines have changed, puts the rows that were in view back where they stood. A browser's
 * own scroll anchoring loses its row after a jump, or when many lines come or go.
 */
export function restorePlace(view: HTMLElement, lines: readonly string[], last: ListPlace): void {
  function hasMoved(cell: HTMLElement) {
    const [from, to] = [last.lines.indexOf(lineOf(cell)), Number(cell.dataset.index)];
    return from >= 0 && [-1, 1].every((side) => last.lines[from + side] !== lines[to + side]);
  }

  const cells = [...view.querySelectorAll<HTMLElement>('[data-line]')];
  // A row that is dragged, or moved by key, has the focus.
  const carried = cells.find((cell) => cell.matches(':focus-within') && hasMoved(cell));
  const anchor = cells.find((cell) => last.seen.has(lineOf(cell)) && !hasMoved(cell));
  // At the very top, new rows are meant to be seen.
  const top =
    anchor && !carried && last.scrollTop > 0
      ? anchor.offsetTop - (last.seen.get(lineOf(anchor)) ?? 0)
      : last.scrollTop;
  // Any write would stop a scroll that is under way.
  if (Math.abs(top - view.scrollTop) >= 1) view.scrollTop = top;
  if (carried && last.seen.has(lineOf(carried))) carried.scrollIntoView({ block: 'nearest' });
}
