import { updateRecord, type Edit } from '../records/edits';
import { compareText } from '../records/order';

/** Anything that the user puts in order by hand. */
export interface Ordered {
  id: string;
  sortOrder: number;
}

/** The room left beside a record moved to either end: about twenty more moves fit into it. */
const GAP = 2 ** 20;
const STEPS_PER_MILLISECOND = 1024;

/** Sorts by `sortOrder`. Ties break by id, so every device shows one order. */
export function byOrder(a: Ordered, b: Ordered): number {
  return a.sortOrder - b.sortOrder || compareText(a.id, b.id);
}

/**
 * The `sortOrder` that puts a new record last. It comes from the clock, so it needs no look at
 * other records, and additions made offline on two devices interleave as they were made.
 */
export function sortOrderAt(now: string): number {
  return Date.parse(now) * STEPS_PER_MILLISECOND;
}

/** The `sortOrder` that puts a new record ahead of a list's first. */
export function sortOrderBefore(first: Ordered): number {
  return Math.max(first.sortOrder - GAP, Number.MIN_SAFE_INTEGER);
}

/**
 * The new `sortOrder` values that move a record to index `to` of a sorted list. That is one value,
 * unless its new neighbours have no gap between them: then the nearest few are spread out too.
 */
export function reorder(sorted: readonly Ordered[], id: string, to: number): Ordered[] {
  const from = sorted.findIndex((record) => record.id === id);
  const moved = sorted[from];
  const place = Math.max(0, Math.min(to, sorted.length - 1));
  if (!moved || place === from) return [];

  const list = sorted.filter((record) => record !== moved);
  list.splice(place, 0, moved);

  for (let reach = 0; ; reach = reach * 2 + 1) {
    const start = Math.max(0, place - reach);
    const run = list.slice(start, place + reach + 1);
    const spot = roomBetween(list[start - 1], list[place + reach + 1], run.length);
    if (spot) return run.map(({ id }, i) => ({ id, sortOrder: spot.first + i * spot.step }));
  }
}

/** The edits that move an action or a context to index `to` of its sorted list. */
export function moveInList(
  entity: 'item' | 'context',
  sorted: readonly Ordered[],
  id: string,
  to: number,
): Edit[] {
  return reorder(sorted, id, to).map(({ id, sortOrder }) =>
    updateRecord(entity, id, { sortOrder }),
  );
}

/** Evenly spaced values for `count` records between two neighbours, if they fit. */
function roomBetween(before: Ordered | undefined, after: Ordered | undefined, count: number) {
  const span = GAP * (count + 1);
  const low =
    before?.sortOrder ?? Math.max((after?.sortOrder ?? span) - span, Number.MIN_SAFE_INTEGER);
  const high = after?.sortOrder ?? Math.min(low + span, Number.MAX_SAFE_INTEGER);
  const step = Math.floor((high - low) / (count + 1));
  // Several records are rewritten only if that buys room for the next few moves as well.
  const needed = count === 1 ? 1 : 64;
  return step >= needed ? { first: low + step, step } : undefined;
}
