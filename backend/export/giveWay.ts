import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Steps } from '@gtd/core/steps';

const IDLE_TURN_MS = 0.1;
const LONGEST_WAIT_MS = 50;
const WORK_MS = 5;

/**
 * Waits between two pieces of a long job until the event loop has nothing else to do. One turn is too
 * little: Node accepts one connection a turn, and every call needs several turns.
 */
export async function giveWay(): Promise<void> {
  const until = performance.now() + LONGEST_WAIT_MS;
  // This first one may be only the end of a turn, in which no socket is read.
  await nextTurn();
  for (let from = performance.now(); from < until; from = performance.now()) {
    await nextTurn();
    if (performance.now() - from < IDLE_TURN_MS) return;
  }
}

/** Does the work a few milliseconds at a time. */
export async function runGivingWay<Result>(steps: Steps<Result>): Promise<Result> {
  for (let until = performance.now() + WORK_MS; ;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() < until) continue;
    await giveWay();
    until = performance.now() + WORK_MS;
  }
}
