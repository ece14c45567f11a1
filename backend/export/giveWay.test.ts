import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, onTestFinished, test, vi } from 'vitest';
import { giveWay } from './giveWay';

/** How many turns of other work, a millisecond each, have run when a job that gave way goes on. */
async function turnsGiven(wanted: number) {
  vi.useFakeTimers({ toFake: ['performance'] });
  onTestFinished(() => void vi.useRealTimers());
  let [turns, over] = [0, false];
  const others = (async () => {
    for (; turns < wanted && !over; turns++) {
      await nextTurn();
      vi.advanceTimersByTime(1);
    }
  })();
  await giveWay();
  const given = turns;
  over = true;
  await others;
  return given;
}

test('a long job waits until other work is done, but not for ever', async () => {
  expect(await turnsGiven(20)).toBe(20);
  expect(await turnsGiven(Infinity)).toBe(50);
});
