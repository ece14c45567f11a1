import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { createLog } from '../config/log';
import { repeat } from './repeat';

test('a job goes on after it fails, and stopping waits for the run in progress', async () => {
  const runs = { started: 0, ended: 0 };
  const stop = await new Promise<() => Promise<void>>((resolve) => {
    async function run() {
      if (++runs.started === 3) resolve(stopJob);
      await sleep(5);
      runs.ended += 1;
      throw new Error('The database is away');
    }
    const stopJob = repeat({ name: 'test', everyMs: 1, run }, createLog('silent'));
  });
  await stop();
  expect(runs).toEqual({ started: 3, ended: 3 });
});
