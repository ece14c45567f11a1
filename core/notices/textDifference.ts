import { hunksBetween, sharedEnds, type Hunk } from '../sync/lineDiff';

/** A stretch of two texts side by side: what both have, or what each has in its place. */
export type Stretch = string | [kept: string, other: string];

const linesOf = (text: string) => text.split('\n').map((line) => `${line}\n`);

function outerHunk(a: string[], b: string[]): Hunk {
  const { head, tail } = sharedEnds(a, b);
  return {
    at: head,
    removed: a.slice(head, a.length - tail),
    added: b.slice(head, b.length - tail),
  };
}

function stretchesOf(parts: string[], hunks: Hunk[]): Stretch[] {
  const stretches: Stretch[] = [];
  let done = 0;
  for (const { at, removed, added } of hunks) {
    stretches.push(parts.slice(done, at).join(''), [removed.join(''), added.join('')]);
    done = at + removed.length;
  }
  stretches.push(parts.slice(done).join(''));
  return stretches.filter((stretch) => [stretch].flat().join('') !== '');
}

/** Each line comes with a line end, the last one too. */
function byLine(a: string, b: string): Stretch[] {
  const [ours, theirs] = [linesOf(a), linesOf(b)];
  return stretchesOf(ours, hunksBetween(ours, theirs) ?? [outerHunk(ours, theirs)]);
}

/** Two texts cut where they differ: by whole lines, or by words if each is one line. */
export function differenceOf(a: string, b: string): Stretch[] {
  if (a.includes('\n') || b.includes('\n')) return byLine(a, b);
  const words = a.split(/(\s+)/);
  return stretchesOf(words, [outerHunk(words, b.split(/(\s+)/))]);
}

/** One side of a difference, in pieces that say whether they differ. */
export function sideOf(difference: Stretch[], side: 0 | 1) {
  const pieces = difference
    .map((stretch) =>
      typeof stretch === 'string'
        ? { text: stretch, differs: false }
        : { text: stretch[side], differs: true },
    )
    .filter(({ text }) => text !== '');
  const last = pieces.at(-1);
  if (last) last.text = last.text.replace(/\n$/, '');
  return pieces;
}

/** One text with every line of both. The lines that they share are there once. */
export function joinTexts(kept: string, other: string): string {
  if (!kept || !other) return kept + other;
  const stretches = byLine(kept, other);
  const gap = stretches.length === 1 ? '\n' : '';
  const joined = stretches.map((stretch) => [stretch].flat().join(gap));
  return joined.join('').slice(0, -1);
}

const SHARED_SHOWN = 60;
const DIFFERENT_SHOWN = 240;
const STRETCHES_SHOWN = 11;

/** The parts of two long texts around their differences; null where they are short enough to show whole. */
export function excerptOf(difference: Stretch[]): Stretch[] | null {
  const shorten = (text: string, head: number, tail: number) => {
    const points = Array.from(text);
    if (points.length <= (head + tail) * 1.5) return text;
    const end = tail > 0 ? points.slice(-tail).join('') : text.endsWith('\n') ? '\n' : '';
    return `${points.slice(0, head).join('')}…${end}`;
  };
  const excerpt = difference.slice(0, STRETCHES_SHOWN).map((stretch, index): Stretch => {
    if (typeof stretch !== 'string') {
      return [shorten(stretch[0], DIFFERENT_SHOWN, 0), shorten(stretch[1], DIFFERENT_SHOWN, 0)];
    }
    const isLast = index === difference.length - 1;
    return shorten(stretch, index > 0 || isLast ? SHARED_SHOWN : 0, isLast ? 0 : SHARED_SHOWN);
  });
  if (difference.length > STRETCHES_SHOWN) excerpt.push('…');
  return excerpt.flat().join('').length < difference.flat().join('').length ? excerpt : null;
}
