import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';

export interface Job {
  name: string;
  everyMs: number;
  /** The wait before the first run, where it differs. */
  firstAfterMs?: number;
  run(): Promise<void>;
}

/** Runs a job again and again, never twice at once. Returns what stops it, after a run in progress. */
export function repeat(job: Job, log: Logger): () => Promise<void> {
  const stopping = new AbortController();
  const waited = (ms: number) => sleep(ms, true, { signal: stopping.signal }).catch(() => false);

  async function loop() {
    let failing = false;
    for (let ms = job.firstAfterMs ?? job.everyMs; await waited(ms); ms = job.everyMs) {
      try {
        await job.run();
        failing = false;
      } catch (err) {
        // Once for a run of failures, or an outage would add a line every second.
        if (!failing) log.error({ err, job: job.name }, 'A job failed');
        failing = true;
      }
    }
  }

  const running = loop();
  return () => {
    stopping.abort();
    return running;
  };
}
