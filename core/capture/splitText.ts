import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { fitsLength } from '../records/fields';

/** How far back a cut may move to fall between two words. */
const LONGEST_WORD = 30;

/**
 * Cuts a trimmed line into a head of at most `max` code points and the rest. The cut falls between
 * two words if any are near, and otherwise between two characters, so a flag or an accent stays whole.
 */
export function splitText(line: string, max: number): { head: string; rest: string } {
  if (fitsLength(line, max)) return { head: line, rest: '' };

  const allowed = Array.from(line.slice(0, max * 2 + 1))
    .slice(0, max)
    .join('').length;
  let betweenCharacters = 0;
  let betweenWords = 0;
  for (const { index, segment } of graphemeSegments(line.slice(0, allowed + 2))) {
    if (index > allowed) break;
    betweenCharacters = index;
    if (segment.trim() === '') betweenWords = index;
  }
  // Half a link opens nothing, so the cut moves back before one of any length.
  const isLink = /^\s\S*:\/\//.test(line.slice(betweenWords, allowed));
  if (allowed - betweenWords > LONGEST_WORD && !isLink) betweenWords = 0;
  // Only a single character that is longer than the limit has to be cut.
  const cut = betweenWords || betweenCharacters || allowed;
  return { head: line.slice(0, cut).trimEnd(), rest: line.slice(cut).trimStart() };
}
