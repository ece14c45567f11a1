import { HOUR_MS, MINUTE_MS } from './units';
import { wallClock } from './zone';

/** The timestamp `ms` later, or earlier if negative. */
export function addMsTo(timestamp: string, ms: number): string {
  return new Date(Date.parse(timestamp) + ms).toISOString();
}

/** The next time that a zone's clocks show a full hour. Some zones are off UTC by 30 or 45 minutes. */
export function nextFullHour(now: string, zone: string): string {
  const minutes = Number(wallClock(now, zone).time.slice(3));
  return addMsTo(now, HOUR_MS - minutes * MINUTE_MS - (Date.parse(now) % MINUTE_MS));
}
