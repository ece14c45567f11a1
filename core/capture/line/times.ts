import { addMsTo } from '../../time/instants';
import { HOUR_MS, MINUTE_MS } from '../../time/units';
import { wallClock } from '../../time/zone';
import { COUNT, countOf, form, type Form, type Groups, type Scene, type When } from './grammar';

const LEAD = '(?:at |by |@ ?)';
const CLOCK = '(\\d\\d?)(?:[:.]([0-5]\\d))?';
const HALF = ' ?([ap])\\.?m';

const EVENING =
  /\b(?:afternoon|evening|(?:to)?night|dinner|supper|drinks|party|concert|movie|cinema|theat(?:re|er)|bed(?:time)?)\b/;
const MORNING = /\b(?:morning|breakfast|wake)\b/;

/** The half of the day that a line's words point to. */
export function halfOfDay(words: string): Scene['half'] {
  if (EVENING.test(words) === MORNING.test(words)) return null;
  return EVENING.test(words) ? 'pm' : 'am';
}

function clock(hour: number, minute = '00', half?: string): string | null {
  if (half ? hour < 1 || hour > 12 : hour > 23) return null;
  const hours = half ? (hour % 12) + (half.startsWith('p') ? 12 : 0) : hour;
  return `${String(hours).padStart(2, '0')}:${minute}`;
}

const at = (time: string | null): When | null => (time ? { kind: 'time', time } : null);

/** A time with no am or pm falls in waking hours. Seven and eight are in them twice, and need a hint. */
function inWakingHours([digits = '', minute]: Groups, { half }: Scene) {
  const hour = Number(digits);
  if (hour >= 12 || digits.startsWith('0')) return at(clock(hour, minute));
  const usual = hour < 7 ? 'pm' : hour > 8 ? 'am' : null;
  const meant = half === 'pm' && hour > 10 ? null : (half ?? usual);
  return meant && at(clock(hour, minute, meant));
}

function range([hour, minute, half, endHour, endMinute, endHalf]: Groups): When | null {
  const endTime = clock(Number(endHour), endMinute, endHalf);
  const halves = half ? [half] : [endHalf, endHalf && 'a'];
  const starts = halves.map((each) => clock(Number(hour), minute, each));
  const time = starts.find((start) => start && endTime && start < endTime);
  return time && endTime ? { kind: 'time', time, endTime } : null;
}

function soon([count, unit]: Groups, { now, zone }: Scene): When {
  const ms = countOf(count) * (unit?.startsWith('h') ? HOUR_MS : MINUTE_MS);
  return { kind: 'time', ...wallClock(addMsTo(now, ms), zone) };
}

const TO = '(?: ?[-–] ?| to )';

/** Every way to name a time of day, the longer ones first. */
export const TIME_FORMS: Form[] = [
  form(`(?:from |at )?${CLOCK}(?:${HALF})?${TO}${CLOCK}${HALF}`, 'clause', range),
  form(`(?:from |at )?(0\\d|[12]\\d):([0-5]\\d)()${TO}([12]\\d):([0-5]\\d)`, 'beside', range),
  form(`${LEAD}?${CLOCK}${HALF}`, 'clause', ([hour, minute, half]) =>
    at(clock(Number(hour), minute, half)),
  ),
  form(`${LEAD}(?:noon|midday)`, 'clause', () => at('12:00')),
  form('noon|midday', 'beside', () => at('12:00')),
  form(`${LEAD}(\\d\\d?):([0-5]\\d)`, 'clause', inWakingHours),
  // Alone, "3:16" is more often a verse or a lap time.
  form('(0\\d|1\\d|2[0-3]):(00|15|30|45)', 'end', inWakingHours),
  form('(\\d\\d?):([0-5]\\d)', 'beside', inWakingHours),
  form(`${LEAD}?([1-9]|1[0-2]) o['’]?clock`, 'clause', inWakingHours),
  form('(?:at |@ )([1-9]|1[0-2])', 'end', inWakingHours),
  form(`in (${COUNT}) (hour|hr|minute|min)s?`, 'end', soon),
];
