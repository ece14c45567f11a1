import * as z from 'zod';
import { LIMITS } from '../limits';
import { InvalidInput } from '../records/validation';
import { hunksBetween, sharedEnds } from './lineDiff';

/**
 * The text that an edit grew from, written as what to put back into the edited text, so that it is
 * as small as the edit. Each step is `[at, length, text]`, in UTF-16 units and in rising order.
 */
export const textOriginSchema = z
  .array(z.tuple([z.int().min(0), z.int().min(0), z.string()]))
  .max(LIMITS.longText);

export type TextOrigin = z.output<typeof textOriginSchema>;

const linesOf = (text: string) => text.match(/[^\n]*\n|[^\n]+/g) ?? [];

/** The origin of `after`, which was made by editing `before`. */
export function originOf(before: string, after: string): TextOrigin {
  const lines = linesOf(after);
  const hunks = hunksBetween(lines, linesOf(before)) ?? [
    { at: 0, removed: lines, added: [before] },
  ];
  let line = 0;
  let offset = 0;
  return hunks.map(({ at, removed, added }) => {
    for (; line < at; line++) offset += lines[line]?.length ?? 0;
    const [typed, old] = [removed.join(''), added.join('')];
    const { head, tail } = sharedEnds(typed, old);
    return [offset + head, typed.length - head - tail, old.slice(head, old.length - tail)];
  });
}

/** The text that `after` grew from. Throws InvalidInput if the origin is not one of this text. */
export function textBefore(after: string, origin: TextOrigin): string {
  let text = '';
  let done = 0;
  for (const [at, length, old] of origin) {
    text += after.slice(done, at) + old;
    if (at < done || at + length > after.length || text.length > LIMITS.longText * 2) {
      throw new InvalidInput('The origin does not fit its text.', 'origins');
    }
    done = at + length;
  }
  return text + after.slice(done);
}
