import { setImmediate as nextTurn } from 'node:timers/promises';

/**
 * Runs each account's reads one after another, with a turn of the event loop between them. SQLite
 * answers without yielding, so thirty large pages asked for at once would else be one long pause.
 */
export class Turns {
  private readonly last = new Map<string, Promise<unknown>>();

  /** Starts `work` at once if the account has nothing under way. */
  take<Result>(userId: string, work: () => Promise<Result>): Promise<Result> {
    const result = this.last.get(userId)?.then(work) ?? work();
    const over: Promise<unknown> = Promise.allSettled([result])
      .then(() => nextTurn())
      .then(() => this.last.get(userId) === over && this.last.delete(userId));
    this.last.set(userId, over);
    return result;
  }
}
