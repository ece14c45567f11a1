import type { Edit } from '../records/edits';
import type { User } from '../records/types';
import { changeGreenSettings, setWeeklyRest, weeklyRestDays } from './edits';
import { sameGoal, settingsOf } from './history';

/**
 * Takes back one change of the goal, the zone or a weekly rest day. The server joins histories and
 * never shortens them, so this is a new change. Undefined if the same setting has changed again since.
 */
export function revertSettings(
  { before, after }: { before: User; after: User },
  user: User,
  now: string,
): Edit[] | undefined {
  const [restedBefore, restedAfter] = [weeklyRestDays(before), weeklyRestDays(after)];
  const weekday = [...restedBefore, ...restedAfter].find(
    (day) => restedBefore.includes(day) !== restedAfter.includes(day),
  );
  if (weekday !== undefined) {
    return setWeeklyRest({ user, now }, weekday, restedBefore.includes(weekday));
  }

  const [was, became, is] = [settingsOf(before), settingsOf(after), settingsOf(user)];
  const newGoal = !sameGoal(was, became);
  const newZone = was.timezone !== became.timezone;
  if ((newGoal && !sameGoal(became, is)) || (newZone && became.timezone !== is.timezone)) {
    return undefined;
  }
  const timezone = (newZone ? was : is).timezone;
  return changeGreenSettings({ user, now }, { ...(newGoal ? was : is), timezone });
}
