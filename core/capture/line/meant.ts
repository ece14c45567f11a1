import { weekdayOf } from '../../time/dates';
import { wallClock } from '../../time/zone';
import { ANY_DAY, dayOf, type Place, type Scene, type When } from './grammar';
import type { Word } from './words';

// A phrase that has the shape of a date may still be part of what the line is about: "Book a table for
// Friday", "Prepare Monday meeting". The words around it decide, and in doubt it stays text.

/** A phrase about time, in words `from` up to `to`. It has no `when` if it names none, as a past date. */
export interface Candidate {
  when: When | null;
  place: Place;
  from: number;
  to: number;
}

const setOf = (words: string) => new Set(words.split(/\s+/));

/** After these, a date is what the line speaks of, or one end of a span, or part of a name. */
const OWNS_WHAT_FOLLOWS = setOf(`for about re regarding from of to until till til since through thru
  after before between than and or not except vs like as with without into per is was are be
  the a an my our your his their that those last past first second third fourth 1st 2nd 3rd 4th
  every each other next any all one same early late mid dated expires expiring ends starts
  black cyber good easter palm ash shrove maundy whit holy super giving taco meatless casual happy
  watch called named titled word`);

/** After these, the line reports something, and a date belongs to that. */
const OPENS_A_CLAUSE =
  setOf(`if whether that why how what when who is are was were will can can't won't
  i we you he she they i'm i'll we're we'll you're he's she's it's they're`);
const PASSES_ON = /^(?:ask|tell|remind|invite) (?!me ).+ to /;

/** These change something that has a date or a rhythm of its own. */
const CHANGES = /^(?:cancel|reschedule|postpone|move|make|switch|change)\b/;

/** A number with no am or pm is a time only for something that happens at one. It may be a price. */
const HAPPENS_AT =
  setOf(`call ring phone meet meeting appointment interview standup pick collect drop
  leave lunch dinner breakfast coffee drinks dentist doctor vet gym class lesson train bus flight with`);
const PLAIN_TIME = /[ap]\.?m$|noon|midday|clock|^in |(?:^| )(?:0\d|1[3-9]|2\d):(?:00|15|30|45)$/;

/** A name after these is a person's, so the day that follows is no part of it. */
const TAKES_A_PERSON = setOf(
  'call ring phone email mail text message ping meet visit see pay ask with to',
);

/** What may follow a date in the same clause, as in "Call Bob tomorrow about the rent". */
const GOES_ON = setOf(`about re regarding at with to for if and then after before when in on from
  - – — please asap latest sharp`);
const GOES_ON_AFTER_REPEAT = setOf('about at with to for and after before - – —');
const JOINS_DATES = setOf('to and or - – — through thru until till');

const NEEDS_NO_CAPITAL =
  /^(?:to\w+|every\w*|next|this|(?!july)\w+ly|(?:minute|hour|day|week|month|year)s?)$/;

const isCapital = (word?: Word) => word !== undefined && /^\p{Lu}/u.test(word.typed);
const textOf = (words: readonly Word[]) => words.map(({ text }) => text).join(' ');
const isDeadline = (word?: Word) => word?.text === 'by' || word?.text === 'due';

/** Ways to write a day that are too unsure to read: "21/1", "21.1.27", "the 21st", "Mon", "2moro". */
const MAY_BE_A_DAY =
  /^(?:\d\d?[./-]\d\d?(?:[./-]\d+)?|\d\d?(?:st|nd|rd|th)|mon|wed|2?(?:to)?mor+ow?)$/;
const ONLY_A_WEEKDAY = new RegExp(`^(?:on |by |due )?(${ANY_DAY})$`);

/** The candidates that are clearly meant. `marked` holds the places of @, # and ! words. */
export function clearlyMeant(
  words: readonly Word[],
  candidates: readonly Candidate[],
  marked: ReadonlySet<number>,
  scene: Scene,
): Candidate[] {
  const begins = new Set(candidates.map(({ from }) => from));
  const isEdge = (at: number) => !words[at] || marked.has(at);

  /** "USA Today", "in 80 Days" and "Manic Monday" are names. A day or a month has a capital anyway. */
  function isPartOfName({ from, to }: Candidate, isAlone: boolean): boolean {
    const phrase = words.slice(from, to);
    const isShouted = words.every(({ typed }) => typed === typed.toUpperCase());
    if (isShouted) return false;
    if (phrase.some((word) => isCapital(word) && NEEDS_NO_CAPITAL.test(word.text))) return true;
    if (!isAlone || phrase.length > 1 || !isCapital(phrase[0])) return false;
    let nameStart = from;
    while (nameStart > 1 && isCapital(words[nameStart - 1])) nameStart--;
    const isPerson =
      TAKES_A_PERSON.has(words[nameStart - 1]?.text ?? '') && words[0]?.text !== 'listen';
    return nameStart < from && !isPerson;
  }

  function opensWell(run: Candidate[], opening: Candidate): boolean {
    const { from, to, when, place } = opening;
    const [before, first] = [words[from - 1], words[from]];
    const earlier = words.slice(0, from);
    const isAlone = run.length === 1;
    const isNumber = when?.kind === 'time' && !PLAIN_TIME.test(textOf(words.slice(from, to)));
    if (isAlone && isNumber && !words.some(({ text }) => HAPPENS_AT.has(text))) return false;
    if (!before || isEdge(from - 1) || /[,.;:!?]/.test(before.closing)) return true;
    if (isDeadline(first)) return true;

    // "40 lengths in 30 min" says how long it takes.
    if (first?.text === 'in' && earlier.some(({ text }) => /^\d/.test(text))) return false;
    if (OWNS_WHAT_FOLLOWS.has(before.text)) return false;
    if (JOINS_DATES.has(before.text) && candidates.some(({ to }) => to === from - 1)) return false;
    const reports = earlier.some(({ text }) => OPENS_A_CLAUSE.has(text.replace('’', "'")));
    if (reports || PASSES_ON.test(textOf(earlier))) return false;
    const isWeak = first?.text === 'on' || (when?.kind === 'repeat' && place === 'end');
    if (isWeak && CHANGES.test(textOf(earlier))) return false;
    return !isPartOfName(opening, isAlone);
  }

  function closesWell(run: Candidate[], { to, when, place }: Candidate): boolean {
    const [last, after] = [words[to - 1], words[to]];
    if (!after || isEdge(to) || /[,;:!?)\]]/.test(last?.closing ?? '')) return true;
    if (last?.closing === '.' && isCapital(after) && !last.text.includes('.')) return true;
    if (begins.has(to) && isDeadline(after)) return true;
    if (JOINS_DATES.has(after.text) && begins.has(to + 1)) return false;

    const from = run[0]?.from ?? 0;
    if (from === 0 && !GOES_ON.has(after.text)) {
      // "Tomorrow call Bob" and "On Friday call Bob", but not "Friday meeting notes".
      const leads = /^(?:on|by|at|every|next|this|tomorrow|today|tonight)$/.test(
        words[0]?.text ?? '',
      );
      const isName = isCapital(after) || OWNS_WHAT_FOLLOWS.has(after.text);
      return !isName && (leads || run.length > 1);
    }
    if (place === 'end' && run.length === 1) return false;
    if (when?.kind !== 'repeat') return GOES_ON.has(after.text);
    // A repeat with an end or an exception can't be kept, so it is not read at all.
    const ends = /^for (?:\S+ ){1,3}(?:day|week|month|year)s?\b/.test(textOf(words.slice(to)));
    return GOES_ON_AFTER_REPEAT.has(after.text) && !ends;
  }

  function believed(run: Candidate[]): Candidate[] {
    const [first, last] = [run[0], run.at(-1)];
    if (!first || !last) return [];
    const kinds = new Set(run.map(({ when }) => when?.kind));
    const isWhole = !kinds.has(undefined) && kinds.size === run.length;
    const isBorneOut = run.length > 1 || first.place !== 'beside';
    if (isWhole && isBorneOut && opensWell(run, first) && closesWell(run, last)) return run;
    return isWhole || last.when === null ? believed(run.slice(0, -1)) : [];
  }

  // Phrases that touch, as in "tomorrow at 9", stand or fall together. A deadline stands alone.
  const runs: Candidate[][] = [];
  for (const candidate of candidates) {
    const run = runs.at(-1);
    const isDue = candidate.when?.kind === 'due' && isDeadline(words[candidate.from]);
    if (run?.at(-1)?.to === candidate.from && !isDue) run.push(candidate);
    else runs.push([candidate]);
  }
  const meant = runs.flatMap(believed);
  if (!isDayInDoubt(words, candidates, meant, scene)) return meant;
  return meant.filter(({ when }) => when?.kind !== 'time' && when?.kind !== 'due');
}

/** Whether a time of day could be on another day than the one that it would get. */
function isDayInDoubt(
  words: readonly Word[],
  candidates: readonly Candidate[],
  meant: readonly Candidate[],
  { now, zone, today }: Scene,
): boolean {
  const clock = meant.map(({ when }) => when).find((when) => when?.kind === 'time');
  if (!clock || clock.date) return false;

  const day = meant.find(({ when }) => when !== clock);
  if (day) {
    // "Wednesday 1pm", typed on a Wednesday morning, is today or a week from now.
    const weekday = ONLY_A_WEEKDAY.exec(textOf(words.slice(day.from, day.to)))?.[1];
    const isToCome = clock.time > wallClock(now, zone).time;
    return weekday !== undefined && dayOf(weekday) === weekdayOf(today) && isToCome;
  }

  // A time alone falls on today or tomorrow, which is wrong for "Friday meeting at 3pm".
  const isRead = (at: number) => meant.some(({ from, to }) => from <= at && at < to);
  return (
    candidates.some(({ when, place }) => when?.kind !== 'time' && place !== 'beside') ||
    words.some(({ text }, at) => MAY_BE_A_DAY.test(text) && !isRead(at))
  );
}
