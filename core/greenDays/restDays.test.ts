import { expect, it } from 'vitest';
import { GreenAccount } from '../../tests/support/greenAccount';
import { addDaysTo } from '../time/dates';
import { earlierRestDays } from './earlierRest';
import {
  changeGreenSettings,
  setDayNote,
  setRestDays,
  setRestOn,
  setWeeklyRest,
  weeklyRestDays,
} from './edits';

const january = (day: number) => addDaysTo('2027-01-01', day - 1);

/** Weekends off from Friday, 1 January, and the goal met on the given days of that month. */
function withWeekends(...days: number[]) {
  const account = new GreenAccount({ timezone: 'UTC', greenThreshold: 1 });
  for (const weekday of [6, 0])
    account.save(setWeeklyRest(account.at('2027-01-01T08:00Z'), weekday, true));
  for (const day of days) account.finish(`${january(day)}T12:00:00Z`);
  return account;
}

const streakOn = (account: GreenAccount, day: number) =>
  account.at(`${january(day)}T20:00Z`) && account.ledger.streaks().current;

it('eight working days with two weekends and a sick day are a streak of eight', () => {
  const account = withWeekends(7, 8, 11, 12, 14, 15, 18, 19);
  expect(streakOn(account, 19)).toBe(4);
  account.save(setRestDays(account, january(13), january(13), true));
  expect(account.ledger.streaks()).toEqual({ current: 8, best: 8 });
});

it('a streak waits through a weekend and an unfinished Monday, and no longer', () => {
  const account = withWeekends(7, 8);
  expect([9, 10, 11, 12].map((day) => streakOn(account, day))).toEqual([2, 2, 2, 0]);
  expect([7, 8].map((day) => account.ledger.streakRunsOn(january(day)))).toEqual([true, false]);
});

it('meeting the goal on a rest day makes it green, and adds to the streak', () => {
  const account = withWeekends(8, 9, 11);
  expect(streakOn(account, 11)).toBe(3);
  expect(account.ledger.greenCount(january(1))).toBe(3);
});

it('changing the weekly days leaves the past as it was', () => {
  const account = withWeekends(5, 7, 8, 11);
  account.save(setWeeklyRest(account.at('2027-01-11T13:00Z'), 6, false));
  account.save(setWeeklyRest(account.at('2027-01-11T13:00Z'), 3, true));
  expect([6, 9, 13, 16].map((day) => account.ledger.day(january(day)).rest)).toEqual([
    false,
    true,
    true,
    false,
  ]);
  expect(streakOn(account, 11)).toBe(3);
});

it('one weekly rest day can be a working day, and an unmarked day follows the week again', () => {
  const account = withWeekends();
  account.save(setRestDays(account, january(13), january(15), true));
  account.save(setRestDays(account, january(12), january(16), false));
  account.save(setWeeklyRest(account, 3, true));
  const resting = account.ledger.daysFrom(january(12), 6).filter(({ rest }) => rest);
  expect(resting.map(({ date }) => date)).toEqual([january(13), january(17)]);
  expect(account.ledger.day(january(12)).record).toBeUndefined();
});

it('Undo takes settings back by adding to their histories, which the server never shortens', () => {
  const account = withWeekends();
  const undos = [
    () => setWeeklyRest(account, 3, true),
    () => changeGreenSettings(account, { rule: 'minutes' }),
    () => setWeeklyRest(account, 6, false),
    () => changeGreenSettings(account, { threshold: 90 }),
  ].map((edits) => account.saveUndoably(edits()));
  expect(undos.reverse().map((undo) => undo())).toEqual([true, true, true, true]);
  expect(weeklyRestDays(account.user).sort()).toEqual([0, 6]);
  expect(account.ledger.day(january(2))).toMatchObject({
    rule: 'actions',
    threshold: 1,
    rest: true,
  });
  expect(account.user.restHistory).toHaveLength(6);
  expect(account.user.greenHistory).toHaveLength(5);
});

it('Undo leaves a goal that was changed again since, and the note on a rest day', () => {
  const account = withWeekends();
  const undoGoal = account.saveUndoably(changeGreenSettings(account, { threshold: 4 }));
  const undoRest = account.saveUndoably(setRestDays(account, january(5), january(5), true));
  account.save([
    ...changeGreenSettings(account, { threshold: 6 }),
    ...setDayNote(account, january(5), 'Flu'),
  ]);
  expect([undoRest(), undoGoal()]).toEqual([true, false]);
  expect(account.ledger.day(january(5))).toMatchObject({
    threshold: 6,
    rest: false,
    record: { note: 'Flu' },
  });
});

it.each([
  ['2027-01-04', "can't be before the first"],
  ['2028-01-06', 'Up to 366 days'],
])('refuses a holiday from 5 January 2027 to %s', (last, message) => {
  expect(() => setRestDays(withWeekends(), january(5), last, true)).toThrow(message);
});

it('weekends chosen today are offered back to the first green day, and marked only when asked', () => {
  const account = new GreenAccount({ timezone: 'UTC', greenThreshold: 1 });
  for (const day of [7, 8, 10, 11, 12, 13, 14, 15, 18]) account.finish(`${january(day)}T12:00:00Z`);
  for (const weekday of [6, 0])
    account.save(setWeeklyRest(account.at('2027-01-18T13:00Z'), weekday, true));
  const offered = () => earlierRestDays(account.ledger, weeklyRestDays(account.user));
  expect(streakOn(account, 18)).toBe(1);
  expect(offered()).toEqual([9, 16, 17].map(january));

  account.save(setRestOn(account, offered(), true));
  expect(streakOn(account, 18)).toBe(9);
  expect(offered()).toEqual([]);

  account.save(setRestDays(account, january(23), january(23), false));
  account.at('2027-01-25T13:00Z');
  expect(offered()).toEqual([]);
});
