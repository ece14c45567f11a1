const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

/** Anything but the spaces, zero-width and direction marks that come along with copied text. */
const VISIBLE = /[^\s\u200b-\u200f\u2060]/;

// Word copies its bullets as private-use characters, and its second level as "o" and a tab.
const BULLET = /[•◦▪▫‣⁃∙·・●○■□◆◇▶►➢➤→\uf0a7\uf0b7\uf0d8\uf0fc]|o\t/;
// A dash or star that touches a digit or closes again is text, as in "-5 degrees" or "*urgent*".
const DASH = /[-–—*+](?=\s|$)|[-–](?=\p{L})|\*(?=\p{L}[^*]*$)/u;
const CHECKBOX = /\[[ xX]?\](?!\()|[☐☑☒✓✔✅⬜]\ufe0f?/u;
// When in doubt a line stays whole: "1.5 kg", "24.12. Gifts", "(030) 1234567", "J. Smith".
const NUMBER = /(?:\d{1,3}[.)．、]|\(\d{1,2}\))(?=[\s\p{L}]|$)|\d{1,2}(?:\.\d)+\.?\t/u;
const LETTER = /\(?(?:[a-zA-Z]|[ivx]{2,4})\)(?=\s)|(?:[a-z]|[ivx]{2,4})\.(?=\s)|[A-Z]\.\t/;

const MARKER = [BULLET, DASH, NUMBER, LETTER].map(({ source }) => source).join('|');
const LIST_PREFIX = new RegExp(`^\\s*(?:(?:${MARKER})\\s*)?(?:${CHECKBOX.source})?`, 'u');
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
export function listEntries(text: string): string[] {
  return linesOf(text)
    .filter((line) => !DIVIDER.test(line))
    .map((line) => tidyLine(line.replace(LIST_PREFIX, '')))
    .filter((entry) => !isBlank(entry));
}
