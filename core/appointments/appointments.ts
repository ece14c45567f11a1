import { createRecord, type Edit } from '../records/edits';
import { lineOrNull } from '../records/fields';
import type { Fields, User } from '../records/types';
import type { RuleInput } from '../records/reader';
import { addMsTo, nextFullHour } from '../time/instants';
import { HOUR_MS } from '../time/units';

/** An appointment as its editor holds it. */
export type AppointmentDraft = Omit<Fields<'appointment'>, 'withdrawn'>;

/** When and where an appointment is, and its reminder. */
export type AppointmentTiming = Omit<AppointmentDraft, 'title' | 'notes'>;

/** An appointment's start and end. */
export type Times = Pick<AppointmentDraft, 'startsAt' | 'endsAt'>;

/** What a new appointment starts with: the next full hour, one hour long, and the default reminder. */
export function suggestedTiming(user: User, now: string): AppointmentTiming {
  const startsAt = nextFullHour(now, user.timezone);
  return {
    startsAt,
    endsAt: addMsTo(startsAt, HOUR_MS),
    location: null,
    reminderOffsetMin: user.defaultReminderMin,
  };
}

/** Moves the start, and the end with it, so that the appointment keeps its length. */
export function withStart({ startsAt, endsAt }: Times, movedTo: string): Times {
  const length = Date.parse(endsAt) - Date.parse(startsAt);
  return { startsAt: movedTo, endsAt: length > 0 ? addMsTo(movedTo, length) : endsAt };
}

/** A new appointment. */
export function newAppointment({ newId }: RuleInput, draft: AppointmentDraft): Edit[] {
  return [createRecord('appointment', newId(), { ...draft, location: lineOrNull(draft.location) })];
}
