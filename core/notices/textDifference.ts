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

const SHARED_SHOWN = 60;
const MIDDLE_SHOWN = 240;

/** The part of two long texts around their difference; null where they are short enough to show whole. */
export function excerptOf({ before, middles, after }: TextDifference): TextDifference | null {
  const head = (text: string, max: number) => {
    const points = Array.from(text);
    return points.length > max * 1.5 ? `${points.slice(0, max).join('')}…` : text;
  };
  const reversed = (text: string) => Array.from(text).reverse().join('');
  const excerpt: TextDifference = {
    before: reversed(head(reversed(before), SHARED_SHOWN)),
    middles: [head(middles[0], MIDDLE_SHOWN), head(middles[1], MIDDLE_SHOWN)],
    after: head(after, SHARED_SHOWN),
  };
  const length = (cut: TextDifference) => (cut.before + cut.middles.join('') + cut.after).length;
  return length(excerpt) < length({ before, middles, after }) ? excerpt : null;
}
