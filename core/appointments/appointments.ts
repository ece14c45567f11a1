import { createRecord, updateRecord, type Edit } from '../records/edits';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Fields, User } from '../records/types';
import { parseInput } from '../records/validation';
import type { RuleInput } from '../records/reader';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { wallClock } from '../time/zone';

/** An appointment as its editor holds it. */
export type AppointmentDraft = Fields<'appointment'>;

/** When and where an appointment is, and its reminder. */
export type AppointmentTiming = Omit<AppointmentDraft, 'title' | 'notes'>;

const later = (at: string, ms: number) => new Date(Date.parse(at) + ms).toISOString();

/** What a new appointment starts with: the next full hour, one hour long, and the default reminder. */
export function suggestedTiming(user: User, now: string): AppointmentTiming {
  const { time } = wallClock(now, user.timezone);
  const pastTheHour = Number(time.slice(3)) * MINUTE_MS + (Date.parse(now) % MINUTE_MS);
  const startsAt = later(now, HOUR_MS - pastTheHour);
  return {
    startsAt,
    endsAt: later(startsAt, HOUR_MS),
    location: null,
    reminderOffsetMin: user.defaultReminderMin,
  };
}

/** Moves the start, and the end with it, so that the appointment keeps its length. */
export function withStart(timing: AppointmentTiming, startsAt: string): AppointmentTiming {
  const length = Date.parse(timing.endsAt) - Date.parse(timing.startsAt);
  return { ...timing, startsAt, endsAt: length > 0 ? later(startsAt, length) : timing.endsAt };
}

/** A new appointment. Throws InvalidInput, naming the field, if the draft is not valid. */
export function newAppointment(input: RuleInput, draft: AppointmentDraft): Edit[] {
  return [createRecord('appointment', input.newId(), checked(draft))];
}

/**
 * Saves what the user changed between opening the editor and now, and nothing else, so that another
 * device's changes to other fields stay. `basedOn` is the version that was on screen.
 */
export function reviseAppointment(
  id: string,
  before: AppointmentDraft,
  draft: AppointmentDraft,
  basedOn: number,
): Edit[] {
  const after = checked(draft);
  const moved = after.startsAt !== before.startsAt || after.endsAt !== before.endsAt;
  const changed = Object.entries(after).filter(([name, value]) =>
    name === 'startsAt' || name === 'endsAt' ? moved : value !== before[name as keyof typeof after],
  );
  if (changed.length === 0) return [];
  return [updateRecord('appointment', id, Object.fromEntries(changed), basedOn)];
}

const checked = (draft: AppointmentDraft) =>
  parseInput(FIELD_SCHEMAS.appointment, { ...draft, location: draft.location?.trim() || null });
