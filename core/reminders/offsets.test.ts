import { expect, test } from 'vitest';
import { MemoryAccount } from '../../tests/support/memoryAccount';
import { describeOffset, suggestedReminder } from './offsets';

test.each([
  [null, 'No reminder'],
  [0, 'At the time'],
  [1, '1 minute before'],
  [90, '90 minutes before'],
  [120, '2 hours before'],
  [1440, '1 day before'],
  [20_160, '2 weeks before'],
])('an offset of %s reads "%s"', (minutes, words) => {
  expect(describeOffset(minutes)).toBe(words);
});

// It is 17:40 on 6 January in Kolkata.
test.each([
  ['2027-01-08', null, '2027-01-08T03:30:00.000Z'],
  ['2027-01-08', 30, '2027-01-08T03:00:00.000Z'],
  ['2027-01-07', 1440, '2027-01-07T03:30:00.000Z'],
  ['2027-01-06', 30, '2027-01-06T12:30:00.000Z'],
  [null, 30, '2027-01-06T12:30:00.000Z'],
])('due %s with a default of %s suggests %s', (dueDate, defaultReminderMin, expected) => {
  const { user, now } = new MemoryAccount('2027-01-06T12:10:20.500Z', 'Asia/Kolkata');
  expect(suggestedReminder({ dueDate }, { ...user, defaultReminderMin }, now)).toBe(expected);
});
