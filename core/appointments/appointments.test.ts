import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { updateRecord } from '../records/edits';
import { allLive } from '../records/reader';
import { addDaysTo } from '../time/dates';
import { HOUR_MS } from '../time/units';
import { agenda, appointmentsOn, pastAgenda } from './agenda';
import { newAppointment, suggestedTiming, withStart } from './appointments';

const BERLIN = 'Europe/Berlin';
const between = (startsAt: string, endsAt: string) =>
  new MemoryAccount().add('appointment', { title: 'x', startsAt, endsAt });
const datesIn = (days: { date: string }[]) => days.map(({ date }) => date);

test('an appointment that crosses midnight is on both days, and one that ends there is not', () => {
  const crosses = between('2027-01-06T23:00:00+01:00', '2027-01-07T01:00:00+01:00');
  const ends = between('2027-01-06T22:00:00+01:00', '2027-01-07T00:00:00+01:00');
  const on = (date: string, zone = BERLIN) => appointmentsOn([crosses, ends], date, zone);
  expect(on('2027-01-05')).toEqual([]);
  expect(on('2027-01-06')).toEqual([ends, crosses]);
  expect(on('2027-01-07')).toEqual([crosses]);
  expect(on('2027-01-07', 'America/New_York')).toEqual([]);
});

test('an appointment is on just the days it touches, in Upcoming and in Past', () => {
  // The fortnight in which New York, Berlin and Havana (at midnight) put their clocks back.
  const first = Date.parse('2027-10-28T00:00:00Z');
  const zones = fc.constantFrom(BERLIN, 'America/New_York', 'America/Havana', 'Asia/Kathmandu');
  const quarter = HOUR_MS / 4;
  fc.assert(
    fc.property(zones, fc.nat(1300), fc.integer({ min: 1, max: 200 }), (zone, start, length) => {
      const at = (quarters: number) => new Date(first + (start + quarters) * quarter);
      const list = [between(at(0).toISOString(), at(length).toISOString())];
      const calendar = new Intl.DateTimeFormat('sv', { timeZone: zone });
      const touched = [...new Set(Array.from({ length }, (_, i) => calendar.format(at(i))))];
      const dates = Array.from({ length: 20 }, (_, i) => addDaysTo('2027-10-26', i));

      expect(dates.filter((date) => appointmentsOn(list, date, zone).length)).toEqual(touched);
      const today = '2027-11-04';
      const upcoming = touched.filter((date) => date >= today);
      expect(datesIn(agenda(list, zone, today))).toEqual(upcoming);
      expect(datesIn(pastAgenda(list, zone, today))).toEqual(
        touched.filter((date) => date < today).reverse(),
      );
    }),
  );
});

test('an appointment of many years is listed for a month ahead, and is on every one of its days', () => {
  const list = [between('2027-01-01T09:00:00Z', '9027-01-01T10:00:00Z')];
  expect(agenda(list, BERLIN, '2027-06-01')).toHaveLength(31);
  expect(appointmentsOn(list, '2500-01-01', BERLIN)).toEqual(list);
});

test.each([
  [BERLIN, '2027-01-06T12:20:30.500Z', '2027-01-06T13:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-06T12:20:00.000Z', '2027-01-06T13:15:00.000Z'],
])('a new appointment in %s is the next full hour, with the default reminder', (zone, now, at) => {
  const account = new MemoryAccount(now, zone);
  account.save([updateRecord('user', account.userId, { defaultReminderMin: 15 })]);
  const timing = suggestedTiming(account.user, now);
  expect(timing).toMatchObject({ startsAt: at, reminderOffsetMin: 15 });
  expect(Date.parse(timing.endsAt) - Date.parse(at)).toBe(HOUR_MS);
});

test('moving the start keeps the length, but leaves an end that was wrong for the user to see', () => {
  const appointment = between('2027-01-06T09:00:00Z', '2027-01-06T10:30:00Z');
  const later = '2027-01-08T23:00:00.000Z';
  expect(withStart(appointment, later).endsAt).toBe('2027-01-09T00:30:00.000Z');
  const wrong = { ...appointment, endsAt: '2027-01-06T08:00:00.000Z' };
  expect(withStart(wrong, '2027-01-06T07:00:00.000Z').endsAt).toBe(wrong.endsAt);
});

test('a draft is refused by field, and a blank location is no location', () => {
  const account = new MemoryAccount();
  const draft = { title: 'Dentist', notes: '', ...suggestedTiming(account.user, account.now) };
  const refusal = (field: string) => expect.objectContaining({ field });
  const save = (change: object) => account.save(newAppointment(account, { ...draft, ...change }));
  expect(() => save({ title: ' ' })).toThrow(refusal('title'));
  expect(() => save({ endsAt: draft.startsAt })).toThrow(refusal('endsAt'));
  save({ location: '  ' });
  expect(allLive(account.records, 'appointment')).toMatchObject([{ location: null }]);
});
