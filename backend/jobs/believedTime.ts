import { DAY_MS } from '@gtd/core/time/units';
import { readState, writeState } from '../database/serverState';
import type { Services } from '../services';

/** The time that the purge last went by, and the first reading since then that was far ahead of it. */
interface PurgeClock {
  believed: number;
  leaptTo?: number;
}

/**
 * The time by which to erase things for good. A clock that is set wrong looks just like a server
 * that was off for weeks, so a leap ahead is believed only once the clock has kept to it for a day.
 */
export async function believedTime({ db, now, log }: Services): Promise<number> {
  const reading = now();
  const stored = await readState(db, 'purgeClock');
  const clock = advance(stored ? JSON.parse(stored) : { believed: reading }, reading);
  await writeState(db, 'purgeClock', JSON.stringify(clock));
  if (clock.leaptTo)
    log.warn('The clock has leapt ahead, so the purge waits a day before it follows');
  return clock.believed;
}

function advance({ believed, leaptTo }: PurgeClock, reading: number): PurgeClock {
  if (leaptTo && reading - leaptTo >= DAY_MS) [believed, leaptTo] = [leaptTo, undefined];
  if (reading - believed <= 2 * DAY_MS) return { believed: reading };
  return { believed, leaptTo: Math.min(leaptTo ?? reading, reading) };
}
