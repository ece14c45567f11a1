import type { Database } from '../database/database';

/** Runs work in a transaction, and resolves once that has committed. The work may be run twice. */
export type Transact = <T>(work: (trx: Database) => Promise<T>) => Promise<T>;

interface Job {
  /** Does the work, and gives the function that reports its result. */
  run(trx: Database): Promise<() => void>;
  fail(error: unknown): void;
}

// Bounds how long the first of a group waits, and how many replies are held at once.
const GROUP_MS = 20;

/** A transaction for each piece of work. */
export const commitEach =
  (db: Database): Transact =>
  (work) =>
    db.transaction().execute(work);

/**
 * One transaction for all the work that arrives in one turn of the event loop. SQLite stops the
 * process while it waits for the disk, so the slower the disk, the more pushes share one wait.
 * PostgreSQL groups commits by itself.
 */
export function commitInGroups(db: Database): Transact {
  const waiting: Job[] = [];
  let scheduled = false;

  async function commitGroup() {
    const group: Job[] = [];
    const reports: (() => void)[] = [];
    try {
      await db.transaction().execute(async (trx) => {
        const deadline = performance.now() + GROUP_MS;
        for (let job; (job = waiting.shift());) {
          group.push(job);
          reports.push(await job.run(trx));
          if (performance.now() > deadline) break;
        }
      });
      for (const report of reports) report();
    } catch (error) {
      // Nothing was kept. Each is tried alone, so that only the one at fault fails.
      if (group.length === 0) waiting.shift()?.fail(error);
      for (const job of group) await commitEach(db)(job.run).then((report) => report(), job.fail);
    }
    scheduled = waiting.length > 0;
    if (scheduled) setImmediate(commitGroup);
  }

  return (work) =>
    new Promise((resolve, fail) => {
      const run = (trx: Database) => work(trx).then((result) => () => resolve(result));
      waiting.push({ run, fail });
      if (!scheduled) setImmediate(commitGroup);
      scheduled = true;
    });
}
