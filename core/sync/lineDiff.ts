import { diffArrays } from 'diff/lib/diff/array.js';

/** A run of lines that was replaced. `at` is its place among the earlier text's lines. */
export interface Hunk {
  at: number;
  removed: string[];
  added: string[];
}

// A diff takes up to lines × edits steps, and edits² besides.
const STEPS = 4_000_000;
const EDITS = 1000;

/** How many parts two lists, or characters two texts, have in common at their start and their end. */
export function sharedEnds(a: ArrayLike<string>, b: ArrayLike<string>) {
  const shortest = Math.min(a.length, b.length);
  let head = 0;
  while (head < shortest && a[head] === b[head]) head++;
  let tail = 0;
  while (head + tail < shortest && a[a.length - 1 - tail] === b[b.length - 1 - tail]) tail++;
  return { head, tail };
}

/** What turns one list of lines into another; undefined if finding out would take too long. */
export function hunksBetween(before: string[], after: string[]): Hunk[] | undefined {
  const { head, tail } = sharedEnds(before, after);
  const from = before.slice(head, before.length - tail);
  const to = after.slice(head, after.length - tail);

  // A line that one side lacks is certainly an edit, and the library spends no steps on it.
  const [inFrom, inTo] = [new Set(from), new Set(to)];
  const shared =
    from.filter((line) => inTo.has(line)).length + to.filter((line) => inFrom.has(line)).length;
  const certain = from.length + to.length - shared;
  const maxEditLength = certain + Math.min(EDITS, Math.ceil(STEPS / (shared + 1)));
  const parts = diffArrays(from, to, { maxEditLength });
  if (!parts) return undefined;

  const hunks: Hunk[] = [];
  let at = head;
  let open: Hunk | undefined;
  for (const { value, added, removed } of parts) {
    if (!added && !removed) open = undefined;
    else {
      if (!open) hunks.push((open = { at, removed: [], added: [] }));
      const side = added ? 'added' : 'removed';
      open[side] = open[side].concat(value);
    }
    if (!added) at += value.length;
  }
  return hunks;
}
