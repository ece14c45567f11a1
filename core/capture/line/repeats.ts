import { every, mostOf, WORKING_DAYS, type Unit } from '../../actions/repeatRule';
import { DATE_FORMS, MONTH, NTH } from './dates';
import {
  ANY_DAY,
  COUNT,
  countOf,
  DAY_PART,
  DAY_PARTS,
  dayOf,
  firstMatch,
  form,
  FULL_DAY,
} from './grammar';
import type { Form, Scene, When } from './grammar';

const UNITS: Unit[] = ['day', 'week', 'month', 'year'];
const UNIT = UNITS.join('|');
const EVERY = '(?:repeats? )?(?:every|each)';
const DAYS = `(?:${ANY_DAY})s?(?:(?: and | & | |,|/)(?:${ANY_DAY})s?)*`;
const PART = `(?: (${DAY_PART}))?`;
const SINCE_DONE =
  '(?:after|from) (?:completion|completing(?: it)?|finishing(?: it)?|done|(?:the )?last time|' +
  "i (?:last )?(?:did|do|finish|finished) it|it(?:['’]s| is| was) (?:last )?done)";

const ADVERBS: Record<string, [number, Unit]> = {
  daily: [1, 'day'],
  everyday: [1, 'day'],
  weekly: [1, 'week'],
  fortnightly: [2, 'week'],
  monthly: [1, 'month'],
  quarterly: [3, 'month'],
  yearly: [1, 'year'],
  annually: [1, 'year'],
};

const daysOf = (words?: string) => words?.match(new RegExp(ANY_DAY, 'g'))?.map(dayOf);

interface Details {
  weekdays?: number[];
  fromCompletion?: boolean;
  part?: string;
}

function repeats(count = 1, word?: string, { part = '', ...details }: Details = {}): When | null {
  const unit = UNITS.find((name) => name === word);
  if (!unit || count > mostOf(unit)) return null;
  return { kind: 'repeat', repeat: every(count, unit, details), time: DAY_PARTS[part] };
}

/** A repeat that names its date, as "every 15th" does. */
function fromDate(unit: Unit, words: string, scene: Scene): When | null {
  const first = firstMatch(DATE_FORMS, `on ${words}`, { ...scene, yearly: true })?.when;
  return first?.kind === 'due'
    ? { kind: 'repeat', repeat: every(1, unit), date: first.date }
    : null;
}

const byAdverb = (word: string) => repeats(ADVERBS[word]?.[0], ADVERBS[word]?.[1]);
const intervalOf = (word?: string) => (word === 'other' ? 2 : countOf(word));

/** Every way to ask for a repeat, the longer ones first. */
export const REPEAT_FORMS: Form[] = [
  form(
    `(?:${EVERY} (?:(${COUNT}) )?|(${COUNT}) )(${UNIT})s? ${SINCE_DONE}`,
    'clause',
    ([a, b, unit]) => repeats(countOf(a ?? b), unit, { fromCompletion: true }),
  ),
  form(
    `${EVERY} (?:weekday|work ?day|working day|mon(?:day)?(?:-| to )fri(?:day)?)${PART}|(?:on )?weekdays`,
    'clause',
    ([part]) => repeats(1, 'week', { weekdays: WORKING_DAYS, part }),
  ),
  form(
    `${EVERY} ((?:${MONTH}) \\d\\d?${NTH}?|\\d\\d?${NTH}? (?:of )?(?:${MONTH}))`,
    'clause',
    ([date = ''], scene) => fromDate('year', date, scene),
  ),
  form(
    `(?:on )?the (\\d\\d?${NTH}) of (?:every|each) month|${EVERY} (\\d\\d?${NTH})(?: of the month)?`,
    'end',
    ([a, b], scene) => fromDate('month', `the ${a ?? b}`, scene),
  ),
  form(`once (?:a|per) (${UNIT})`, 'end', ([unit]) => repeats(1, unit)),
  form(`${EVERY} weekend`, 'clause', () => repeats(1, 'week', { weekdays: daysOf('sat') })),
  form(
    `(?:${EVERY} (?:(other|${COUNT}) )?weeks? on|weekly on) (${DAYS})${PART}`,
    'clause',
    ([count, days, part]) => repeats(intervalOf(count), 'week', { weekdays: daysOf(days), part }),
  ),
  form(`${EVERY} (?:(other) )?(${DAYS})${PART}`, 'clause', ([other, days, part]) =>
    repeats(intervalOf(other), 'week', { weekdays: daysOf(days), part }),
  ),
  form(`on ((?:${FULL_DAY})s(?:(?: and | & | )(?:${FULL_DAY})s)*)`, 'clause', ([days]) =>
    repeats(1, 'week', { weekdays: daysOf(days) }),
  ),
  form(`${EVERY} (?:(other|${COUNT}) )?(${UNIT})s?`, 'clause', ([count, unit]) =>
    repeats(intervalOf(count), unit),
  ),
  form(`${EVERY} (${DAY_PART})`, 'clause', ([part]) => repeats(1, 'day', { part })),
  form(`${EVERY} (quarter|fortnight)`, 'clause', ([word]) => byAdverb(`${word}ly`)),
  form(`(?:repeats? )?(${Object.keys(ADVERBS).join('|')})`, 'end', ([word = '']) => byAdverb(word)),
];
