/** A line of the notes like `- [ ] eggs`. */
export interface ChecklistLine {
  text: string;
  ticked: boolean;
  /** Where the inside of its brackets begins and ends in the notes. */
  mark: [start: number, end: number];
}

const LINE = /^([ \t]*(?:(?:[-*+•]|\d+[.)])[ \t]*)?\[)([ xX]?)\][ \t]+(\S.*)/gm;

/** The lines of some notes that have a box. */
export function checklistOf(notes: string): ChecklistLine[] {
  return [...notes.matchAll(LINE)].map(({ 1: lead = '', 2: mark = '', 3: text = '', index }) => ({
    text: text.trimEnd(),
    ticked: mark.trim() !== '',
    mark: [index + lead.length, index + lead.length + mark.length],
  }));
}

/** The notes with one of their lines ticked or unticked, and every other character as it was. */
export function withLineToggled(notes: string, { ticked, mark }: ChecklistLine): string {
  return notes.slice(0, mark[0]) + (ticked ? ' ' : 'x') + notes.slice(mark[1]);
}

/** The notes with every box emptied, as the next instance of a repeat gets them. */
export function withoutTicks(notes: string): string {
  return notes.replace(LINE, (line, lead: string, mark: string) =>
    mark.trim() ? `${lead} ${line.slice(lead.length + mark.length)}` : line,
  );
}

/** "2 of 5", or null for notes with no boxes. */
export function checklistProgress(notes: string): string | null {
  return progressOf(checklistOf(notes));
}

/** The same, of lines that have been read already. */
export function progressOf(lines: readonly ChecklistLine[]): string | null {
  const ticked = lines.filter((line) => line.ticked);
  return lines.length > 0 ? `${ticked.length} of ${lines.length}` : null;
}

/** Of notes that are only a checklist, the one short line above it, or ''. Of any others, null. */
export function checklistHeading(notes: string): string | null {
  const [first = '', ...rest] = notes.split('\n');
  const isBox = (line: string) => line.search(LINE) === 0;
  if (!rest.every((line) => isBox(line) || !line.trim())) return null;
  if (isBox(first)) return '';
  return rest.some(isBox) && first.length <= 60 ? first.trim() : null;
}
