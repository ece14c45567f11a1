import { hunksBetween, sharedEnds, type Hunk } from './lineDiff';

/** What one side did to the lines of the text that both began with, by their numbers. */
interface LineEdits {
  /** A line's new text, or null if it was removed. */
  changed: Map<number, string | null>;
  /** The lines added before a line. */
  added: Map<number, string[]>;
}

/** Two edits of one text, put together. The two texts differ only in the lines that clashed. */
export interface MergedText {
  /** With the newer side's version of those lines. */
  kept: string;
  /** With the older side's. */
  other: string;
}

// Past this many comparisons in one text, a run's lines are paired in order.
const COMPARISONS = 40_000;

const linesOf = (text: string) => (text === '' ? [] : text.split(/\r?\n/));
const isBlank = (line = '') => line.trim() === '';

/**
 * Merges two edits of `base` by line. Changes to neighbouring lines both stand, and so do lines
 * added at the same place, the older first. Only a line that both changed differently is a clash.
 * Undefined if a side has reordered so much that comparing would take too long.
 */
export function mergeText(base: string, older: string, newer: string): MergedText | undefined {
  if (older === base || older === newer) return { kept: newer, other: newer };
  if (newer === base) return { kept: older, other: older };

  const lines = linesOf(base);
  const first = editsOf(lines, linesOf(older));
  const second = first && editsOf(lines, linesOf(newer));
  if (!first || !second) return undefined;

  const added = new Map([...first.added, ...second.added]);
  for (const [at, own] of first.added) {
    const others = second.added.get(at);
    if (others) added.set(at, joinAdded(own, others));
  }
  const lineEnd = older.includes('\r\n') && newer.includes('\r\n') ? '\r\n' : '\n';
  const write = (loser: LineEdits, winner: LineEdits) => {
    const changed = new Map([...loser.changed, ...winner.changed]);
    const body = lines.flatMap((line, at) => [
      ...(added.get(at) ?? []),
      changed.has(at) ? changed.get(at) : line,
    ]);
    return [...body, ...(added.get(lines.length) ?? [])]
      .filter((line) => line !== null)
      .join(lineEnd);
  };
  return { kept: write(first, second), other: write(second, first) };
}

function editsOf(base: string[], edited: string[]): LineEdits | undefined {
  const hunks = hunksBetween(base, edited);
  if (!hunks) return undefined;
  const edits: LineEdits = { changed: new Map(), added: new Map() };
  let allowance = COMPARISONS;

  for (const hunk of hunks) {
    const { at, removed, added } = hunk;
    const cost = removed.length * added.length;
    const isAffordable = cost <= allowance;
    if (isAffordable) allowance -= cost;
    const pairs = isAffordable ? pairByLikeness(hunk) : pairInOrder(hunk);

    removed.forEach((_, index) => edits.changed.set(at + index, null));
    let placed = 0;
    for (const [from, to] of pairs) {
      if (to > placed) edits.added.set(at + from, added.slice(placed, to));
      edits.changed.set(at + from, added[to] ?? null);
      placed = to + 1;
    }
    if (placed < added.length) edits.added.set(at + removed.length, added.slice(placed));
  }
  return edits;
}

/** Which removed line became which added one, by their places in a hunk. */
type Pairs = [from: number, to: number][];

function pairInOrder({ removed, added }: Hunk): Pairs {
  return removed.slice(0, added.length).map((_, index) => [index, index]);
}

/** The pairing, in order, whose lines are most alike: a ticked line with the line that it was. */
function pairByLikeness({ removed, added }: Hunk): Pairs {
  const width = added.length + 1;
  const best = new Float64Array((removed.length + 1) * width);
  const score = (from: number, to: number) => best[from * width + to] ?? 0;
  for (let from = removed.length - 1; from >= 0; from--) {
    for (let to = added.length - 1; to >= 0; to--) {
      const paired = likeness(removed[from], added[to]) + score(from + 1, to + 1);
      best[from * width + to] = Math.max(paired, score(from + 1, to), score(from, to + 1));
    }
  }

  const pairs: Pairs = [];
  for (let from = 0, to = 0; from < removed.length && to < added.length;) {
    const alike = likeness(removed[from], added[to]);
    if (alike > 0 && score(from, to) === alike + score(from + 1, to + 1))
      pairs.push([from++, to++]);
    else if (score(from, to) === score(from + 1, to)) from++;
    else to++;
  }
  return pairs;
}

// Squared, so that one close match outweighs several that share only a bullet or a checkbox.
function likeness(a = '', b = ''): number {
  // Typing on an empty line adds a line, and emptying one removes it.
  if (isBlank(a) || isBlank(b)) return 0;
  const { head, tail } = sharedEnds(a, b);
  return 0.001 + ((2 * (head + tail)) / (a.length + b.length)) ** 2;
}

/** The lines that two sides added at one place. What both added is there once. */
function joinAdded(first: string[], second: string[]): string[] {
  const words = new Set(first.filter((line) => !isBlank(line)));
  const overlaps = second.some((line) => words.has(line)) || words.size === 0;
  // Two passages that share only empty lines stay in one piece each.
  const hunks = overlaps ? hunksBetween(first, second) : undefined;
  if (!hunks) return [...first, ...second];
  const after = new Map(hunks.map(({ at, removed, added }) => [at + removed.length, added]));
  const body = first.flatMap((line, at) => [...(after.get(at) ?? []), line]);
  return [...body, ...(after.get(first.length) ?? [])];
}
