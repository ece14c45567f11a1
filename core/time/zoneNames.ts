import { timeZone } from '../records/fields';
import { InvalidInput, parseInput } from '../records/validation';
import { addMsTo } from './instants';
import { DAY_MS } from './units';
import { dateInZone, wallClock } from './zone';

const REGIONS = 'Africa America Asia Atlantic Australia Europe Indian Pacific'.split(' ');

const spelling = (text: string) =>
  text
    .trim()
    .replace(/\s*\/\s*/g, '/')
    .replace(/\s+/g, '_');

/** The place that a zone is named for: "Los Angeles". */
export function zoneCity(zone: string): string {
  return zone.slice(zone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** The zones whose name holds this text. Hermes can't list zones, and finds none. */
export function findZones(text: string): string[] {
  const wanted = spelling(text).toLowerCase();
  const zones = 'supportedValuesOf' in Intl ? Intl.supportedValuesOf('timeZone') : [];
  return wanted ? zones.filter((zone) => zone.toLowerCase().includes(wanted)) : [];
}

/** Reads a zone as typed, in any letter case and perhaps as its city alone. */
export function parseZone(text: string): string {
  const typed = spelling(text).toLowerCase();
  // Newer engines take an offset for a zone, but the user's other devices may not.
  if (/^[+-]/.test(typed)) {
    throw new InvalidInput('Name a place, such as Europe/Berlin, not an offset.', 'timezone');
  }
  if (typed === 'utc') return 'UTC';
  const listed = findZones(typed).find((zone) => `/${zone}`.toLowerCase().endsWith(`/${typed}`));
  // The list holds some cities under old names only, such as Calcutta and Kiev.
  const name = typed.replace(/(^|[/_])[a-z]/g, (initial) => initial.toUpperCase());
  const inRegions = REGIONS.map((region) => `${region}/${name}`);
  const known = listed ?? inRegions.find((zone) => timeZone.safeParse(zone).success);
  return parseInput(timeZone, known ?? name);
}

/** Whether two zones show the same time in every month of the coming year, as two names for one do. */
export function keepSameTime(a: string, b: string, now: string): boolean {
  if (a === b) return true;
  return Array.from({ length: 12 }, (_, month) => addMsTo(now, month * 30 * DAY_MS)).every(
    (at) => JSON.stringify(wallClock(at, a)) === JSON.stringify(wallClock(at, b)),
  );
}

/** Whether a move between two zones would cut today short, since it is already tomorrow there. */
export function endsTodayEarly(from: string, to: string, now: string): boolean {
  return dateInZone(now, to) > dateInZone(now, from);
}
