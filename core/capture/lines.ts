import { readList, type ListEntry } from './listMarkers';

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Anything but the spaces, zero-width and direction marks that come along with copied text. */
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

const DIVIDER = /^[-–—*_=\s]+$/;

/** Whether a text would show as nothing. */
export const isBlank = (text: string) => !VISIBLE.test(text);

/** A text's lines, whichever system ended them. */
export const linesOf = (text: string) => text.split(LINE_BREAK);

/** A line fit for a title: trimmed, with the cells of a spreadsheet row one space apart. */
export function tidyLine(line: string): string {
  return line
    .split('\t')
    .map((cell) => cell.trim())
    .filter(Boolean)
    .join(' ');
}

/** The entries of a pasted list, without empty rows, dividers, bullets, numbers or checkboxes. */
export function listEntries(text: string): ListEntry[] {
  return readList(linesOf(text).filter((line) => !DIVIDER.test(line)))
    .map((entry) => ({ ...entry, text: tidyLine(entry.text) }))
    .filter((entry) => !isBlank(entry.text));
}
