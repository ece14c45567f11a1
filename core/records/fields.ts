import * as z from 'zod';
import { LIMITS } from '../limits';

/** Whether a text has at most `max` Unicode code points. */
export function fitsLength(text: string, max: number): boolean {
  if (text.length <= max) return true;
  return text.length <= max * 2 && Array.from(text).length <= max;
}

// Asking Intl is slow. Only real zones are kept, in one letter case, so the set stays small.
const knownZones = new Set<string>();

/** Whether the platform knows a time zone by this name. */
export function isTimeZone(name: string): boolean {
  const key = name.replace(/[A-Z]/g, (letter) => letter.toLowerCase());
  if (knownZones.has(key)) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone: name });
  } catch {
    return false;
  }
  knownZones.add(key);
  return true;
}

const tooLong = (label: string, max: number) =>
  `${label} can have at most ${max.toLocaleString('en-US')} characters.`;

/** A UUID, lower-cased. */
export const uuid = z.guid('This must be a UUID.').toLowerCase();

/** An instant, brought to UTC with milliseconds so that timestamps compare as strings. */
export const timestamp = z.iso
  .datetime({ offset: true, abort: true, error: 'This must be an ISO 8601 date and time.' })
  .overwrite((at) => (at.length === 24 && at.endsWith('Z') ? at : new Date(at).toISOString()))
  .refine((at) => at.length === 24, 'The year must be between 0 and 9999.');

/** A day, written YYYY-MM-DD. It never passes through a time zone. */
export const calendarDate = z.iso.date('This must be a date written YYYY-MM-DD.');

/** The text of a time zone's name, which may still be unknown. */
export const zoneName = z.string().trim().max(64);

/** The message for a name that is no time zone. */
export const UNKNOWN_ZONE = 'This is not a known time zone, such as Europe/Berlin.';

/** An IANA time zone name. */
export const timeZone = zoneName.refine(isTimeZone, UNKNOWN_ZONE);

/** A title or name: trimmed, and never blank. */
export const requiredText = (label: string, max: number) =>
  z
    .string(`${label} is missing.`)
    .trim()
    .min(1, `${label} can't be empty.`)
    .refine((text) => fitsLength(text, max), tooLong(label, max));

/** A line that may be left out. */
export const optionalText = (label: string) =>
  z
    .string()
    .refine((text) => fitsLength(text, LIMITS.shortText), tooLong(label, LIMITS.shortText))
    .nullable()
    .default(null);

/** Such a line as it is stored: trimmed, and null if blank. */
export const lineOrNull = (typed: string | null) => typed?.trim() || null;

/** Free text, kept exactly as typed. */
export const longText = (label: string) =>
  z
    .string()
    .refine((text) => fitsLength(text, LIMITS.longText), tooLong(label, LIMITS.longText))
    .default('');

/** A whole number within bounds, with one message for every way of missing them. */
export const wholeNumber = (label: string, min: number, max: number) => {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
};

/** A typed whole number, also with a thousands separator or in full-width digits. Anything else is NaN. */
export function readWholeNumber(typed: string): number {
  const digits = typed
    .normalize('NFKC')
    .trim()
    .replace(/^([1-9])[,.\s](?=\d{3}$)/, '$1');
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A field whose empty value is null. */
export const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);
