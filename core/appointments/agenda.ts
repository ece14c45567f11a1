import { compareText, earliestFirst } from '../records/order';
import type { Appointment } from '../records/types';
import { addDaysTo } from '../time/dates';
import { dateAt, dateInZone, startOfDate } from '../time/zone';
import type { Times } from './appointments';

/** One day of a list of appointments. */
export interface AgendaDay {
  date: string;
  appointments: Appointment[];
}

/** An agenda repeats a long appointment on this many days at most, so a mistyped year can't flood it. */
const MOST_DAYS_LISTED = 31;

const EARLIEST_DATE = '1000-01-01';

const byStart = earliestFirst(({ startsAt, endsAt }: Appointment) => startsAt + endsAt);

/** The first and last date of an appointment. One that ends at midnight is not on the new day. */
export function datesOf({ startsAt, endsAt }: Times, zone: string) {
  return { first: dateInZone(startsAt, zone), last: dateAt(Date.parse(endsAt) - 1, zone) };
}

/** The appointments of one date, in time order. One that crosses midnight is on both days. */
export function appointmentsOn(
  appointments: readonly Appointment[],
  date: string,
  zone: string,
): Appointment[] {
  return agenda(appointments, zone, date, date)[0]?.appointments ?? [];
}

/** The days that have appointments, from one date up to and including another, or without end. */
export function agenda(
  appointments: readonly Appointment[],
  zone: string,
  from: string,
  to?: string,
): AgendaDay[] {
  const opens = startOfDate(from, zone);
  const closes = to && startOfDate(addDaysTo(to, 1), zone);
  const within = appointments.filter(
    ({ startsAt, endsAt }) => endsAt > opens && (!closes || startsAt < closes),
  );
  const days = new Map<string, Appointment[]>();
  for (const appointment of within.sort(byStart)) {
    const { first, last } = datesOf(appointment, zone);
    const end = to && to < last ? to : last;
    let date = first < from ? from : first;
    for (let listed = 1; ; listed++) {
      addTo(days, date, appointment);
      if (date >= end || listed === MOST_DAYS_LISTED) break;
      date = addDaysTo(date, 1);
    }
  }
  return toDays(days).sort((a, b) => compareText(a.date, b.date));
}

/** The days before `today` that have appointments, latest first. */
export function pastAgenda(
  appointments: readonly Appointment[],
  zone: string,
  today: string,
): AgendaDay[] {
  return agenda(appointments, zone, EARLIEST_DATE, addDaysTo(today, -1))
    .map(({ date, appointments }) => ({ date, appointments: appointments.reverse() }))
    .reverse();
}

function addTo(days: Map<string, Appointment[]>, date: string, appointment: Appointment) {
  const day = days.get(date);
  if (day) day.push(appointment);
  else days.set(date, [appointment]);
}

const toDays = (days: Map<string, Appointment[]>): AgendaDay[] =>
  Array.from(days, ([date, appointments]) => ({ date, appointments }));
