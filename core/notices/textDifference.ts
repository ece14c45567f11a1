/** Two texts cut where they differ: each is `before`, then its own middle, then `after`. */
export interface TextDifference {
  before: string;
  middles: [string, string];
  after: string;
}

function cut(a: string[], b: string[]): TextDifference {
  const shortest = Math.min(a.length, b.length);
  let head = 0;
  while (head < shortest && a[head] === b[head]) head++;
  let tail = 0;
  while (head + tail < shortest && a.at(-1 - tail) === b.at(-1 - tail)) tail++;
  const middle = (parts: string[]) => parts.slice(head, parts.length - tail).join('');
  return {
    before: a.slice(0, head).join(''),
    middles: [middle(a), middle(b)],
    after: a.slice(a.length - tail).join(''),
  };
}

/** Where two texts differ, by whole words. */
export function differenceOf(a: string, b: string): TextDifference {
  return cut(a.split(/(\s+)/), b.split(/(\s+)/));
}

/** One text with every line of both. The lines that both begin and end with are there once. */
export function joinTexts(kept: string, other: string): string {
  if (!kept || !other) return kept + other;
  const lines = (text: string) => text.split('\n').map((line) => `${line}\n`);
  const { before, middles, after } = cut(lines(kept), lines(other));
  const gap = before || after ? '' : '\n';
  return (before + middles.filter(Boolean).join(gap) + after).slice(0, -1);
}
