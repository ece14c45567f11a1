import { createRecord, type Edit } from '../records/edits';
import type { Fields, User } from '../records/types';
import type { RuleInput } from '../records/reader';
import { HOUR_MS, MINUTE_MS } from '../time/units';
import { wallClock } from '../time/zone';

/** An appointment as its editor holds it. */
export type AppointmentDraft = Fields<'appointment'>;

/** When and where an appointment is, and its reminder. */
export type AppointmentTiming = Omit<AppointmentDraft, 'title' | 'notes'>;

/** An appointment's start and end. */
export type Times = Pick<AppointmentDraft, 'startsAt' | 'endsAt'>;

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
export function withStart({ startsAt, endsAt }: Times, movedTo: string): Times {
  const length = Date.parse(endsAt) - Date.parse(startsAt);
  return { startsAt: movedTo, endsAt: length > 0 ? later(movedTo, length) : endsAt };
}

/** A location as it is stored: a blank one is none. */
export const locationOf = (typed: string | null) => typed?.trim() || null;

/** A new appointment. */
export function newAppointment({ newId }: RuleInput, draft: AppointmentDraft): Edit[] {
  return [createRecord('appointment', newId(), { ...draft, location: locationOf(draft.location) })];
}
