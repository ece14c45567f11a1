import { DAY_NAMES, type Repeat } from '../../actions/repeatRule';

/** What a phrase about time says. Times are HH:mm; one beside a date comes from "morning" and the like. */
export type When =
  | { kind: 'due' | 'start'; date: string; time?: string }
  | { kind: 'time'; time: string; endTime?: string; date?: string }
  | { kind: 'repeat'; repeat: Repeat; time?: string; date?: string };

/**
 * Where a phrase has to stand to be believed: "tomorrow" at the end of a clause, "daily" at the end of
 * the line, and "sun" beside another phrase about time.
 */
export type Place = 'clause' | 'end' | 'beside';

/** What the phrases of one line count from. */
export interface Scene {
  now: string;
  zone: string;
  today: string;
  /** The half of the day that the line's other words point to, as "dinner" does. */
  half: 'am' | 'pm' | null;
  /** The line asks for a yearly repeat, so a date just past means next year's. */
  yearly: boolean;
}

/** The groups of a pattern's match. */
export type Groups = (string | undefined)[];

/** One way to say when. `read` refuses what only has its shape, such as 31 February. */
export interface Form {
  pattern: RegExp;
  place: Place;
  read(groups: Groups, scene: Scene): When | null;
}

/** A form, from a pattern of whole lower-case words that are one space apart. */
export function form(source: string, place: Place, read: Form['read']): Form {
  return { pattern: new RegExp(`^(?:${source})(?= |$)`), place, read };
}

/** The first form that some words begin with, and how many of them it takes. */
export function firstMatch(forms: readonly Form[], words: string, scene: Scene) {
  for (const { pattern, place, read } of forms) {
    const [matched, ...groups] = pattern.exec(words) ?? [];
    if (!matched) continue;
    return { when: read(groups, scene), place, length: matched.split(' ').length };
  }
  return null;
}

const SPELLED = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');

export const COUNT = `[1-9]\\d{0,2}|${SPELLED.join('|')}|an?`;

/** The number that `COUNT` matched; 1 if there was none. */
export const countOf = (word = 'a') => Number(word) || SPELLED.indexOf(word) + 1 || 1;

export const FULL_DAY = DAY_NAMES.join('|').toLowerCase();
export const ANY_DAY = `${FULL_DAY}|mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun`;

/** The day of the week that `ANY_DAY` matched. */
export const dayOf = (word = '') =>
  DAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(word.slice(0, 3)));

/** The time that a part of the day proposes. */
export const DAY_PARTS: Record<string, string> = {
  morning: '09:00',
  afternoon: '14:00',
  evening: '18:00',
  night: '20:00',
};
export const DAY_PART = Object.keys(DAY_PARTS).join('|');
