import { calendarDate } from '../../records/fields';
import { addDaysTo, addMonthsTo, daysBetween, monthOf, weekdayOf } from '../../time/dates';
import { ANY_DAY, COUNT, countOf, DAY_PART, DAY_PARTS, dayOf, form, FULL_DAY } from './grammar';
import type { Form, Groups, Place, Scene } from './grammar';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
export const MONTH =
  'jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|' +
  'sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?';
export const NTH = '(?:st|nd|rd|th)';
const YEAR = '(?: (\\d{4}))?';
const FRIDAY = 4;
const SATURDAY = 5;

/** "Notes Jan 4", typed on 6 January, looks back and not a year ahead. */
const JUST_PAST_DAYS = 60;

const STARTS = 'starting(?: on| from)?';
const LEAD = `due(?: on| by)?|by|on|${STARTS}`;

/** A way to name a date, with the word that may lead up to it and the part of the day that may follow. */
function dateForm(
  source: string,
  place: Place,
  read: (groups: Groups, scene: Scene) => string | null,
  { needsLead = false } = {},
): Form {
  const pattern = `(?:(${LEAD}) )${needsLead ? '' : '?'}(?:${source})(?: (${DAY_PART}))?`;
  return form(pattern, place, ([lead, ...groups], scene) => {
    const date = read(groups, scene);
    if (!date || date < scene.today || !calendarDate.safeParse(date).success) return null;
    if (lead?.startsWith('starting')) return { kind: 'start', date };
    return { kind: 'due', date, time: DAY_PARTS[groups.at(-1) ?? ''] };
  });
}

/** The first such day of the week from `date` on. */
const comingDay = (date: string, day: number) => addDaysTo(date, (day - weekdayOf(date) + 7) % 7);
const dayOfNextWeek = (today: string, day: number) => addDaysTo(today, 7 - weekdayOf(today) + day);
const afterToday = ([day]: Groups, { today }: Scene) => comingDay(addDaysTo(today, 1), dayOf(day));

function weekDate([which, day]: Groups, { today }: Scene) {
  const wanted = day === 'weekend' ? SATURDAY : dayOf(day);
  if (which === 'next') return dayOfNextWeek(today, wanted);
  return day === 'weekend' && weekdayOf(today) > SATURDAY ? today : comingDay(today, wanted);
}

const twoDigits = (value: number | string) => String(value).padStart(2, '0');

function inCalendar(scene: Scene, month: number, day = '', year?: string) {
  const inYear = (wanted: number) => `${wanted}-${twoDigits(month)}-${twoDigits(day)}`;
  if (year) return inYear(Number(year));
  const thisYear = Number(scene.today.slice(0, 4));
  const dates = [thisYear - 1, thisYear, thisYear + 1].map(inYear);
  const isJustPast = (date: string) =>
    date < scene.today && daysBetween(date, scene.today) <= JUST_PAST_DAYS;
  if (!scene.yearly && dates.some(isJustPast)) return null;
  return dates.find((date) => date >= scene.today) ?? null;
}

function named([weekday, month = '', day, year]: Groups, scene: Scene) {
  const date = inCalendar(scene, MONTHS.indexOf(month.slice(0, 3)) + 1, day, year);
  return date && weekday && weekdayOf(date) !== dayOf(weekday) ? null : date;
}

/** 3/4 is in March or in April, by country, so only a date that can be read one way is taken. */
function slashed([first = '', second = '', year]: Groups, scene: Scene) {
  const [a, b] = [Number(first), Number(second)];
  if (a > 12) return inCalendar(scene, b, first, year);
  return b > 12 || a === b ? inCalendar(scene, a, second, year) : null;
}

function dayOfMonth([weekday, day = '']: Groups, { today }: Scene) {
  const inMonth = (ahead: number) => addMonthsTo(today, ahead).slice(0, 8) + twoDigits(day);
  const date = [0, 1, 2].map(inMonth).find((d) => d >= today && calendarDate.safeParse(d).success);
  return !date || (weekday && weekdayOf(date) !== dayOf(weekday)) ? null : date;
}

function ahead([count, unit]: Groups, { today }: Scene) {
  if (unit === 'day' || unit === 'week') {
    return addDaysTo(today, countOf(count) * (unit === 'week' ? 7 : 1));
  }
  return addMonthsTo(today, countOf(count) * (unit === 'year' ? 12 : 1));
}

function endOf([unit]: Groups, { today }: Scene) {
  if (unit === 'day') return today;
  if (unit === 'week') return comingDay(today, FRIDAY);
  return addDaysTo(addMonthsTo(monthOf(today), 1), -1);
}

/** Every way to name a date, the longer ones first. */
export const DATE_FORMS: Form[] = [
  form(`(?:(?:due|by) )?(?:this (${DAY_PART})|tonight)`, 'clause', ([part], { today }) => ({
    kind: 'due',
    date: today,
    time: DAY_PARTS[part ?? 'night'],
  })),
  dateForm('(?:the )?day after tomorrow', 'clause', (_, { today }) => addDaysTo(today, 2)),
  dateForm('today|eod', 'clause', (_, { today }) => today),
  dateForm('tomm?orr?ow|tmrw?|tmw', 'clause', (_, { today }) => addDaysTo(today, 1)),
  dateForm(`(?:(${ANY_DAY}) )?(${MONTH}) (?:the )?(\\d\\d?)${NTH}?${YEAR}`, 'clause', named),
  dateForm(
    `(?:(${ANY_DAY}) )?(?:the )?(\\d\\d?)${NTH}? (?:of )?(${MONTH})${YEAR}`,
    'clause',
    ([weekday, day, month, year], scene) => named([weekday, month, day, year], scene),
  ),
  dateForm('(\\d{4}-\\d\\d-\\d\\d)', 'clause', ([date = null]) => date),
  dateForm('(\\d\\d?)\\.(\\d\\d?)\\.(\\d{4})', 'clause', ([day, month, year], scene) =>
    inCalendar(scene, Number(month), day, year),
  ),
  dateForm('(\\d\\d?)/(\\d\\d?)/(\\d{4})', 'clause', slashed),
  dateForm('(\\d\\d?)/(\\d\\d?)()', 'end', slashed, { needsLead: true }),
  dateForm(`(${ANY_DAY}) (?:the )?(\\d\\d?)${NTH}`, 'clause', dayOfMonth),
  dateForm(`()the (\\d\\d?)${NTH}`, 'end', dayOfMonth, { needsLead: true }),
  dateForm(`(${ANY_DAY}) (next|this) week`, 'clause', ([day, which], scene) =>
    weekDate([which, day], scene),
  ),
  dateForm(`(next|this)(?: coming| week(?: on)?)? (${ANY_DAY}|weekend)`, 'clause', weekDate),
  dateForm('(?:at|over) the weekend', 'end', (_, scene) => weekDate(['this', 'weekend'], scene)),
  dateForm('next (week|month)', 'clause', ([unit], scene) => ahead(['1', unit], scene)),
  dateForm(`in (${COUNT}) (day|week|month|year)s?`, 'clause', ahead),
  dateForm('(?:(?:at )?the )?end of (?:the |this )?(day|week|month)', 'end', endOf),
  dateForm(`(${FULL_DAY})`, 'clause', afterToday),
  dateForm('(tues?|thu(?:rs?)?|fri|weds)', 'end', afterToday),
  // These are words too, unless another word shows them to be days.
  dateForm(`(mon|wed|sat|sun)(?= (?:${DAY_PART}))`, 'end', afterToday),
  dateForm('(mon|wed|sat)', 'end', afterToday, { needsLead: true }),
  dateForm('(mon|wed|sat|sun)', 'beside', afterToday),
];
