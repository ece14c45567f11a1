import { Timeline } from './Timeline';

/** How many green days are in the streak that is still going, and in the longest. */
export interface Streaks {
  current: number;
  best: number;
}

export interface StreakMap extends Streaks {
  /** The last day of each streak, filed under its first. */
  ends: Timeline<number>;
}

/**
 * Finds the streaks among day numbers: green days with nothing but rest days between them. The
 * current one reaches today, or yesterday while today is not yet green. `last` is later than
 * `today` only just after moving west, and a day won there still counts.
 */
export function findStreaks(
  green: ReadonlySet<number>,
  isRest: (day: number) => boolean,
  today: number,
  last: number,
): StreakMap {
  const found = { current: 0, best: 0, ends: new Timeline<number>() };
  let reach = -Infinity;
  for (const start of Int32Array.from(green).sort()) {
    if (start <= reach || start > last) continue;
    let length = 1;
    let lastGreen = (reach = start);
    while (reach < last && (green.has(reach + 1) || isRest(reach + 1))) {
      if (!green.has(++reach)) continue;
      length++;
      lastGreen = reach;
    }
    const isCurrent = start <= today && reach >= today - 1;
    if (isCurrent) found.current = length;
    found.best = Math.max(found.best, length);
    found.ends.set(start, isCurrent ? reach : lastGreen);
  }
  return found;
}
