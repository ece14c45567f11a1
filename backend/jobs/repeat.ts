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
    for (let ms = job.firstAfterMs ?? job.everyMs; await waited(ms); ms = job.everyMs) {
      await job.run().catch((err: unknown) => log.error({ err, job: job.name }, 'A job failed'));
    }
  }

  const running = loop();
  return () => {
    stopping.abort();
    return running;
  };
}
