import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

const REST_MS = { from: 5, whenAlone: 10, upTo: 100 };

/**
 * Runs each account's reads one after another. SQLite answers without yielding, so thirty large
 * pages asked for at once would else be one long pause for everyone.
 */
export class Turns {
  private readonly last = new Map<string, Promise<void>>();

  /** Starts `work` at once if the account has nothing under way. */
  take<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    let startedAt = 0;
    function start() {
      startedAt = performance.now();
      return work();
    }
    const before = this.last.get(userId);
    const result = before?.then(start) ?? start();
    const over: Promise<void> = Promise.allSettled([result]).then(async () => {
      // Another account's call needs several turns of the event loop, and gets them during this rest.
      const most = !before && this.last.get(userId) === over ? REST_MS.whenAlone : REST_MS.upTo;
      const restMs = Math.min(performance.now() - startedAt, most);
      await (restMs < REST_MS.from ? nextTurn() : sleep(restMs));
      if (this.last.get(userId) === over) this.last.delete(userId);
    });
    this.last.set(userId, over);
    return result;
  }
}
