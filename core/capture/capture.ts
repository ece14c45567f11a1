import type { Ordered } from '../actions/ordering';
import { LIMITS } from '../limits';
import { createRecord, type Edit } from '../records/edits';
import type { RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import { InvalidInput, parseInput } from '../records/validation';
import { isBlank, linesOf, listEntries, tidyLine } from './lines';
import { splitText } from './splitText';

/** One paste is stored as one value, which has to stay well under what Android can read back. */
export const MOST_PASTED_ITEMS = 1000;

/** A text as an item's words: its first line is the title, and all that does not fit there the notes. */
export function titleAndNotes(text: string): { title: string; notes: string } {
  const lines = linesOf(text);
  const first = lines.findIndex((line) => !isBlank(line));
  const { head, rest } = splitText(tidyLine(lines[first] ?? ''), LIMITS.title);
  const below = lines.slice(first + 1);
  const notes = rest ? [rest, ...below] : below.slice(below.findIndex((line) => !isBlank(line)));
  return { title: head, notes: notes.join('\n').trimEnd() };
}

/** How a text is taken: as one item, or as a list without its ticked lines or with them. */
export type Taking = 'whole' | 'openLines' | 'allLines';

/** What stands in an add field when it is sent. */
export interface Typed {
  text: string;
  taking?: Taking;
  /** Phrases of the title whose chips were removed. */
  plainWords?: readonly string[];
}

/** The texts of the items to add, in order. */
export function textsToAdd({ text, taking = 'whole' }: Typed): string[] {
  if (taking === 'whole') return [text];
  const entries = listEntries(text).filter(({ ticked }) => !ticked || taking === 'allLines');
  if (entries.length === 0) throw new InvalidInput('Every line is ticked already.', 'title');
  if (entries.length > MOST_PASTED_ITEMS) {
    throw new InvalidInput(
      `One paste can add at most ${MOST_PASTED_ITEMS.toLocaleString('en-US')} items. Paste the list in parts.`,
      'title',
    );
  }
  return entries.map((entry) => entry.text);
}

/** New inbox items, as typed and in that order, above the `top` item even if the clock has not moved. */
export function captureTyped({ newId }: RuleInput, typed: Typed, top?: Ordered): Edit[] {
  const texts = textsToAdd(typed);
  const first = (top?.sortOrder ?? 0) - texts.length;
  return texts.map((text, place) => {
    const words = titleAndNotes(text);
    const title = words.title.toLowerCase();
    const plain = typed.plainWords?.filter((phrase) => title.includes(phrase.toLowerCase())) ?? [];
    const fields = {
      ...words,
      sortOrder: first + place,
      plainWords: plain.length > 0 ? plain : null,
    };
    return createRecord('item', newId(), parseInput(FIELD_SCHEMAS.item, fields));
  });
}
