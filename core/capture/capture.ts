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

/** One new item in the Inbox, above its `top` item even if the clock has not moved since that. */
export function captureItem(input: RuleInput, text: string, top?: Ordered): Edit[] {
  return [inboxItem(input, text, (top?.sortOrder ?? 0) - 1)];
}

/** A new item in the Inbox for each entry of a pasted list. They show in the list's order. */
export function captureList(input: RuleInput, text: string, top?: Ordered): Edit[] {
  const entries = listEntries(text);
  if (entries.length > MOST_PASTED_ITEMS) {
    throw new InvalidInput(
      `One paste can add at most ${MOST_PASTED_ITEMS.toLocaleString('en-US')} items. Paste the list in parts.`,
      'title',
    );
  }
  const first = (top?.sortOrder ?? 0) - entries.length;
  return entries.map((entry, place) => inboxItem(input, entry, first + place));
}

function inboxItem({ newId }: RuleInput, text: string, sortOrder: number): Edit {
  const fields = parseInput(FIELD_SCHEMAS.item, { ...titleAndNotes(text), sortOrder });
  return createRecord('item', newId(), fields);
}
