import { HOUR_MS, MINUTE_MS } from './units';
import { wallClock } from './zone';

/** The timestamp `ms` later, or earlier if negative. */
export function addMsTo(timestamp: string, ms: number): string {
  return new Date(Date.parse(timestamp) + ms).toISOString();
}

/** `now`, unless another device's clock has put `earlier` at or after it: then the instant after that. */
export function justAfter(earlier: string | undefined, now: string): string {
  return earlier === undefined || now > earlier ? now : addMsTo(earlier, 1);
}

/** A timestamp without its seconds, as a clock or a time field shows it. */
export function wholeMinute(timestamp: string): string {
  return `${timestamp.slice(0, 16)}:00.000Z`;
}

/** The next time that a zone's clocks show a full hour. Some zones are off UTC by 30 or 45 minutes. */
export function nextFullHour(now: string, zone: string): string {
  const minutes = Number(wallClock(now, zone).time.slice(3));
  return addMsTo(now, HOUR_MS - minutes * MINUTE_MS - (Date.parse(now) % MINUTE_MS));
}
