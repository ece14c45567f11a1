import { isTimeZone } from '../records/fields';
import { DAY_MS, MINUTE_MS } from './units';

// The only place with time zone maths. It reads offsets from plain Intl formatting, because some
// Hermes builds lack `longOffset`, and caches them, because Intl is slow.

/** No zone has changed its clocks twice within this span. */
const SPAN_MS = 4 * DAY_MS;

/** A span's offset is `before` until `changesAt`, and `after` from then on. */
interface Span {
  before: number;
  changesAt: number;
  after: number;
}

const zones = new Map<string, { format: Intl.DateTimeFormat; spans: Map<number, Span> }>();
const datesByDayNumber = new Map<number, string>();

/** The date, YYYY-MM-DD, that a zone's calendar shows at an instant. */
export function dateInZone(timestamp: string, zone: string): string {
  return dateAt(Date.parse(timestamp), zone);
}

/** The same as `dateInZone`, for an instant in milliseconds. */
export function dateAt(instant: number, zone: string): string {
  const dayNumber = Math.floor((instant + offsetAt(instant, zone)) / DAY_MS);
  let date = datesByDayNumber.get(dayNumber);
  if (!date) {
    date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    datesByDayNumber.set(dayNumber, date);
  }
  return date;
}

/** The date and the time, HH:mm, that a zone's clocks show at an instant. */
export function wallClock(timestamp: string, zone: string): { date: string; time: string } {
  const instant = Date.parse(timestamp);
  const wall = new Date(instant + offsetAt(instant, zone)).toISOString();
  return { date: wall.slice(0, 10), time: wall.slice(11, 16) };
}

/** When a zone's clocks show this date and time. A skipped time moves forward; a repeated one is the first. */
export function instantAt(date: string, time: string, zone: string): string {
  const wall = Date.parse(`${date}T${time}Z`);
  const early = wall - offsetAt(wall - DAY_MS, zone);
  const late = wall - offsetAt(wall + DAY_MS, zone);
  const shows = (instant: number) => instant + offsetAt(instant, zone) === wall;
  return new Date(!shows(early) && shows(late) ? late : early).toISOString();
}

/** The first instant of a date in a zone, also where a clock change skips midnight. */
export function startOfDate(date: string, zone: string): string {
  return instantAt(date, '00:00', zone);
}

/** The first instant after `instant` at which the zone's date may be another: midnight, or a clock change. */
export function nextDateBoundary(instant: number, zone: string): number {
  const offset = offsetAt(instant, zone);
  const midnight = (Math.floor((instant + offset) / DAY_MS) + 1) * DAY_MS - offset;
  const changes = [spanAt(instant, zone).changesAt, spanAt(midnight, zone).changesAt];
  return Math.min(midnight, ...changes.filter((change) => change > instant));
}

function offsetAt(instant: number, zone: string): number {
  const { before, changesAt, after } = spanAt(instant, zone);
  return instant < changesAt ? before : after;
}

function spanAt(instant: number, zone: string): Span {
  let known = zones.get(zone);
  if (!known) {
    known = { format: wallClockFormat(zone), spans: new Map() };
    zones.set(zone, known);
  }
  const { format, spans } = known;
  const index = Math.floor(instant / SPAN_MS);
  let span = spans.get(index);
  if (!span) {
    const start = index * SPAN_MS;
    const end = start + SPAN_MS;
    const before = spans.get(index - 1)?.after ?? readOffset(format, start);
    const after = spans.get(index + 1)?.before ?? readOffset(format, end);
    const changesAt = before === after ? Infinity : findChange(format, start, end, before);
    span = { before, changesAt, after };
    spans.set(index, span);
  }
  return span;
}

function findChange(format: Intl.DateTimeFormat, from: number, to: number, before: number) {
  while (to - from > MINUTE_MS) {
    const middle = from + Math.floor((to - from) / MINUTE_MS / 2) * MINUTE_MS;
    if (readOffset(format, middle) === before) from = middle;
    else to = middle;
  }
  return to;
}

/** A zone that this device's data lacks is read as the device's own, which is the best guess there is. */
function wallClockFormat(zone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone: isTimeZone(zone) ? zone : undefined,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

function readOffset(format: Intl.DateTimeFormat, instant: number): number {
  const numbers = (format.format(instant).match(/\d+/g) ?? []).map(Number);
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] = numbers;
  const midnight = new Date(0).setUTCFullYear(year, month - 1, day);
  // Some engines write midnight as hour 24.
  return midnight + ((hour % 24) * 60 + minute) * MINUTE_MS - instant;
}
