/** Runs of consecutive green days. */
export interface Streaks {
  current: number;
  best: number;
}

/**
 * Counts streaks over day numbers. The current one ends today, or yesterday while today is not yet
 * green. `last` is later than `today` only just after moving west, and a day won there still counts.
 */
export function countStreaks(green: ReadonlySet<number>, today: number, last: number): Streaks {
  const streaks = { current: 0, best: 0 };
  for (const start of green) {
    if (start > last || green.has(start - 1)) continue;
    let end = start;
    while (end < last && green.has(end + 1)) end++;
    const length = end - start + 1;
    streaks.best = Math.max(streaks.best, length);
    if (start <= today && end >= today - 1) streaks.current = length;
  }
  return streaks;
}
