import { earliestFirst } from '../records/order';
import { live } from '../records/reader';
import type { Entity, Stored } from '../records/types';
import { DAY_MS, MINUTE_MS } from '../time/units';
import type { ReminderMessage } from '../wire/sync';
import { reminderOf } from './reminderOf';

/** How many notifications iOS keeps scheduled for one app. */
const SCHEDULE_SIZE = 64;

/** How long a reminder that no one has dealt with stays in the app. */
export const LINGER_MS = 7 * DAY_MS;

/** How late a reminder may be and still raise a system notification, as after a laptop's sleep. */
export const LATE_ALERT_MS = 60 * MINUTE_MS;

/** One reminder of one record. */
export interface Reminder extends Omit<ReminderMessage, 'type'> {
  title: string;
  /** Set for an appointment. */
  span: { startsAt: string; endsAt: string } | null;
}

/** Names a reminder wherever it is met: in the records, the system's schedule or a push. */
export const reminderKey = ({ entity, id, at }: Omit<ReminderMessage, 'type'>) =>
  `${entity}/${id}/${at}`;

/** The reminder that a key names, or null for a key of another making. */
export function parseReminderKey(key: string): ReminderMessage | null {
  const [entity, id, at] = key.split('/');
  const known = entity === 'item' || entity === 'appointment';
  return known && id && at ? { type: 'reminder', entity, id, at } : null;
}

/** A record's reminder, with what an alert shows of it. */
export function reminderFor(entity: Entity, stored: Stored | undefined): Reminder | null {
  const at = reminderOf(entity, stored);
  const record = live(stored);
  if (at === null || !record || !('title' in record)) return null;
  const { id, title } = record;
  if (!('startsAt' in record)) return { entity: 'item', id, at, title, span: null };
  const span = { startsAt: record.startsAt, endsAt: record.endsAt };
  return { entity: 'appointment', id, at, title, span };
}

/** Whether a moment is well after a reminder's time. */
export const isWellAfter = (moment: string, { at }: Reminder) =>
  Date.parse(moment) > Date.parse(at) + MINUTE_MS;

/** What a device does with its reminders now. Both lists are in time order. */
export interface Agenda {
  /** Their time has come, and they still matter. */
  due: Reminder[];
  /** The soonest of those to come, as many as the system will hold. */
  upcoming: Reminder[];
}

/** Sorts reminders into an agenda. Those `pushed` are due even if this device's clock is slow. */
export function agendaOf(
  reminders: Iterable<Reminder>,
  nowMs: number,
  pushed: ReadonlySet<string>,
): Agenda {
  const now = new Date(nowMs).toISOString();
  const oldest = new Date(nowMs - LINGER_MS).toISOString();
  const due: Reminder[] = [];
  const upcoming: Reminder[] = [];
  for (const reminder of reminders) {
    if (reminder.at > now && !pushed.has(reminderKey(reminder))) upcoming.push(reminder);
    else if (reminder.span ? reminder.span.endsAt > now : reminder.at > oldest) due.push(reminder);
  }
  return { due: due.sort(byTime), upcoming: upcoming.sort(byTime).slice(0, SCHEDULE_SIZE) };
}

const byTime = earliestFirst(({ at }: Reminder) => at);
