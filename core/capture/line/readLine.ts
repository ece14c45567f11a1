import { firstDateFrom } from '../../actions/repeatDates';
import { writeRepeat } from '../../actions/repeatRule';
import type { Times } from '../../appointments/appointments';
import type { RuleInput } from '../../records/reader';
import type { Item } from '../../records/types';
import { addDaysTo } from '../../time/dates';
import { addMsTo } from '../../time/instants';
import { HOUR_MS } from '../../time/units';
import { dateInZone, instantAt } from '../../time/zone';
import { isBlank } from '../lines';
import { DATE_FORMS } from './dates';
import { firstMatch, type Scene, type When } from './grammar';
import { clearlyMeant, type Candidate } from './meant';
import { nameFinder, type Name } from './names';
import { REPEAT_FORMS } from './repeats';
import { halfOfDay, TIME_FORMS } from './times';
import { without, wordsOf } from './words';

type Meaning = When | Name | { kind: 'priority'; priority: number };

/** Some words of a line that were understood. */
export type Phrase = Meaning & { words: string; start: number; end: number };

/** The fields that a line can set. */
export type LineChoices = Pick<
  Item,
  'dueDate' | 'startDate' | 'reminderAt' | 'repeatRule' | 'contextId' | 'projectId' | 'priority'
>;

/** All that a line says. */
export interface Reading {
  /** The line without the phrases. */
  title: string;
  /** At most one of each kind, in the line's order. */
  phrases: Phrase[];
  /** Only the fields that the phrases set. */
  choices: Partial<LineChoices>;
  /** The start and end, if it becomes an appointment. Null unless a time was named. */
  times: Times | null;
  /** The last name after @, and after #, that nothing has yet. Their words stay in the title. */
  newNames: Name[];
}

type Reader = Pick<RuleInput, 'records' | 'user' | 'now'>;

const FORMS = [...REPEAT_FORMS, ...DATE_FORMS, ...TIME_FORMS];
const PRIORITIES = new Map(Object.entries({ '!low': 1, '!medium': 2, '!med': 2, '!high': 3 }));
const LONGEST_PHRASE = 14;

/**
 * Reads dates, a time, a repeat, @context, #project and !priority out of a title, counting from `now` in
 * the account's zone. A phrase whose words are among `plainWords` stays text.
 */
export function readLine(
  reader: Reader,
  line: string,
  plainWords: readonly string[] = [],
): Reading {
  const plain = new Set(plainWords.map((words) => words.toLowerCase()));
  const found = findPhrases(reader, line).filter(({ words }) => !plain.has(words.toLowerCase()));
  const unknown = found.filter((phrase) => 'id' in phrase).filter(({ id }) => id === null);
  const newNames = [...new Map(unknown.map((name) => [name.kind, name])).values()];

  // Of two of one kind the later counts, since the end of a line is where these are added.
  const known = found.filter((phrase) => !('id' in phrase) || phrase.id !== null);
  const last = new Map(known.map((phrase) => [phrase.kind, phrase]));
  const [start, due] = [last.get('start'), last.get('due')];
  if (start?.kind === 'start' && due?.kind === 'due' && start.date > due.date) last.delete('start');
  const phrases = known.filter((phrase) => last.get(phrase.kind) === phrase);

  // An action has no end, so the words of "2-3pm" stay.
  const title = without(
    line,
    phrases.filter((phrase) => !('endTime' in phrase)),
  );
  if (isBlank(title)) return { title: line, phrases: [], choices: {}, times: null, newNames };
  return { title, phrases, ...choicesOf(reader, phrases), newNames };
}

/** What an inbox item's title says, counted from when it was captured, without what was left as text. */
export function readCaptured({ records, user }: Omit<Reader, 'now'>, item: Item): Reading {
  return readLine({ records, user, now: item.createdAt }, item.title, item.plainWords ?? []);
}

function findPhrases({ records, user, now }: Reader, line: string): Phrase[] {
  const words = wordsOf(line);
  const texts = words.map(({ text }) => text);
  const scene: Scene = {
    now,
    zone: user.timezone,
    today: dateInZone(now, user.timezone),
    half: halfOfDay(texts.join(' ')),
    yearly: /\b(?:(?:every|each) year|yearly|annually)\b/.test(texts.join(' ')),
  };
  const nameAt = nameFinder(records, line);
  const phrases: Phrase[] = [];
  const candidates: Candidate[] = [];
  const marked = new Set<number>();
  const add = (meaning: Meaning, from: number, end: number) => {
    const start = words[from]?.start ?? 0;
    phrases.push({ ...meaning, words: line.slice(start, end), start, end });
  };

  for (let at = 0, length = 1; at < words.length; at += length) {
    const name = nameAt(words, at);
    const priority = PRIORITIES.get(texts[at] ?? '');
    const match = firstMatch(FORMS, texts.slice(at, at + LONGEST_PHRASE).join(' '), scene);
    length = 1;
    if (name && (name.id || !match)) {
      length = name.length;
      add({ kind: name.kind, name: name.name, id: name.id }, at, name.end);
      marked.add(at).add(at + length - 1);
    } else if (priority) {
      add({ kind: 'priority', priority }, at, words[at]?.end ?? 0);
      marked.add(at);
    } else if (match) {
      length = match.length;
      candidates.push({ when: match.when, place: match.place, from: at, to: at + length });
    }
  }
  for (const { when, from, to } of clearlyMeant(words, candidates, marked, scene)) {
    const last = words[to - 1];
    if (when && last)
      add(when, from, last.end + (/\.m$/.test(last.text) && last.closing[0] === '.' ? 1 : 0));
  }
  return phrases.sort((a, b) => a.start - b.start);
}

function choicesOf({ user, now }: Reader, phrases: readonly Phrase[]) {
  const choices: Partial<LineChoices> = {};
  for (const phrase of phrases) {
    if (phrase.kind === 'context') choices.contextId = phrase.id;
    if (phrase.kind === 'project') choices.projectId = phrase.id;
    if (phrase.kind === 'priority') choices.priority = phrase.priority;
    if (phrase.kind === 'repeat') choices.repeatRule = writeRepeat(phrase.repeat);
    if (phrase.kind === 'start') choices.startDate = phrase.date;
    if (phrase.kind === 'due') choices.dueDate = phrase.date;
  }

  const at = (date: string, time: string) => instantAt(date, time, user.timezone);
  const today = dateInZone(now, user.timezone);
  const clock = phrases.find((phrase) => phrase.kind === 'time');
  const time = clock?.time ?? phrases.map((p) => ('time' in p ? p.time : undefined)).find(Boolean);
  const { repeat, date: firstDate } = phrases.find((phrase) => phrase.kind === 'repeat') ?? {};
  if (!choices.dueDate && (repeat || time)) {
    const soonest = time && at(today, time) <= now ? addDaysTo(today, 1) : today;
    const from = firstDate ?? choices.startDate ?? clock?.date ?? soonest;
    choices.dueDate = repeat ? firstDateFrom(repeat, from) : from;
    // "Starting Monday" says where a series begins, and is no start date of each instance.
    if (repeat) delete choices.startDate;
  }

  const { dueDate } = choices;
  // "This morning", typed at eleven, is only a date.
  if (!dueDate || !time || (!clock && at(dueDate, time) <= now)) return { choices, times: null };
  const startsAt = at(dueDate, time);
  const endsAt = clock?.endTime ? at(dueDate, clock.endTime) : addMsTo(startsAt, HOUR_MS);
  return { choices: { ...choices, reminderAt: startsAt }, times: { startsAt, endsAt } };
}
