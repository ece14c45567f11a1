import { matching } from '../../process/suggestions';
import { compareText } from '../../records/order';
import { allLive, type RecordReader } from '../../records/reader';
import type { Context, Project } from '../../records/types';
import { fold } from '../../search/fold';
import { wordsOf, type Word } from './words';

export type NameKind = 'context' | 'project';

/** A context or a project that a line names. It has no id if there is none of that name. */
export interface Name {
  kind: NameKind;
  name: string;
  id: string | null;
}

const KINDS: Record<string, NameKind> = { '@': 'context', '#': 'project' };
const MOST_WORDS = 12;
const MOST_SUGGESTIONS = 4;

// Many people write the sign into the name, as in "@Phone".
const unsigned = (name: string) => name.replace(/^[@#]\s*/, '');
const keyOf = (name: string) =>
  fold(unsigned(name))
    .replace(/[\s_-]/g, '')
    .replace(/[,.;:!?)\]…]+$/, '');

type Choice = Context | Project;

function choicesOf(records: RecordReader, kind: NameKind): Choice[] {
  if (kind === 'context') return allLive(records, 'context');
  return allLive(records, 'project').filter(({ status }) => status !== 'done');
}

// Every key that is typed looks at every name, so each is folded only once.
const keys = new WeakMap<Choice, string>();

function keyOfChoice(choice: Choice): string {
  const key = keys.get(choice) ?? keyOf(choice.name);
  keys.set(choice, key);
  return key;
}

const inOrder = (a: Choice, b: Choice) =>
  compareText(keyOfChoice(a), keyOfChoice(b)) || compareText(a.id, b.id);

/** Finds the names in a line. "#Bathroom remodel" takes both words if a project has that name. */
export function nameFinder(records: RecordReader, line: string) {
  const known: Partial<Record<NameKind, Choice[]>> = {};

  function called(kind: NameKind, typed: string) {
    const key = keyOf(typed);
    known[kind] ??= choicesOf(records, kind);
    const alike = known[kind].filter((choice) => keyOfChoice(choice) === key).sort(inOrder);
    return alike.find(({ name }) => name.toLowerCase() === typed.toLowerCase()) ?? alike[0];
  }

  return (words: readonly Word[], at: number): (Name & { length: number; end: number }) | null => {
    const first = words[at];
    const kind = KINDS[first?.text.charAt(0) ?? ''];
    if (!first || !kind || first.text.length < 2) return null;

    const candidates = words.slice(at, at + MOST_WORDS).map((last, index) => ({ last, index }));
    for (const { last, index } of candidates.reverse()) {
      const typed = line.slice(first.start + 1, last.end);
      const choice = /^\d+$|[-_]$/.test(typed) ? undefined : called(kind, typed);
      if (!choice) continue;
      // A name such as "Trip (May)" ends in punctuation of its own.
      const ending = /[.!?)\]]+$/.exec(choice.name)?.[0] ?? '';
      const end = last.end + (last.closing.startsWith(ending) ? ending.length : 0);
      return { kind, id: choice.id, name: choice.name, length: index + 1, end };
    }
    const name = first.typed.slice(1);
    return /^\p{L}[^@#/]*$/u.test(name)
      ? { kind, id: null, name, length: 1, end: first.end }
      : null;
  };
}

/** An existing name that the one being typed may become. */
export interface Suggestion {
  kind: NameKind;
  id: string;
  name: string;
  /** The whole line, with this name written out. */
  line: string;
}

/** The names that complete an @ or # just before the caret. There are none once it is complete. */
export function suggestNames(records: RecordReader, line: string, caret: number): Suggestion[] {
  const sign = wordsOf(line.slice(0, caret))
    .reverse()
    .find(({ text }) => KINDS[text.charAt(0)]);
  const kind = KINDS[sign?.text.charAt(0) ?? ''];
  const typed = sign ? line.slice(sign.start + 1, caret) : '';
  if (!sign || !kind || /^\s/.test(typed) || /^\S/.test(line.slice(caret))) return [];

  // After a space or a digit, only a name that really begins so is likely to be meant.
  const goesOn = (name: string) => fold(unsigned(name)).startsWith(fold(typed));
  return matching(choicesOf(records, kind).sort(inOrder), ({ name }) => unsigned(name), typed)
    .filter(({ name }) => fold(unsigned(name)) !== fold(typed))
    .filter(({ name }) => goesOn(name) || !/\s|^\d/.test(typed))
    .slice(0, MOST_SUGGESTIONS)
    .map(({ id, name }) => {
      const written = `${line.slice(0, sign.start + 1)}${unsigned(name)} `;
      return { kind, id, name, line: written + line.slice(caret).trimStart() };
    });
}
