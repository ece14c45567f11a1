import { readFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServices } from '../../backend/testing/testApp';
import { onPostgres, TEST_DATABASE_URL } from '../support/postgres';
import { runSeed } from './simulation/runSeed';
import { SABOTAGES } from './simulation/sabotage';

const PROMISES = 'nothing typed is lost, devices agree and sync is quiet';

async function servicesOn(database: 'memory' | 'postgres') {
  const { services, close } = await startTestServices({ database });
  onTestFinished(close);
  return services;
}

async function expectSoundSeeds(database: 'memory' | 'postgres', from: number, count: number) {
  const services = await servicesOn(database);
  let notices = 0;
  for (let seed = from; seed < from + count; seed++) {
    const { problems, final } = await runSeed(services, seed);
    expect(problems, `npm run simulate -- --from ${seed} --seeds 1 --trace`).toEqual([]);
    notices += final.filter(({ entity }) => entity === 'conflict').length;
  }
  expect(notices).toBeGreaterThan(count);
}

test.each([1, 101, 201])(
  `In 100 simulated stories from seed %i, ${PROMISES}`,
  (from) => expectSoundSeeds('memory', from, 100),
  240_000,
);

test.skipIf(!TEST_DATABASE_URL)(
  onPostgres(`In 20 simulated stories, ${PROMISES}`),
  () => expectSoundSeeds('postgres', 301, 20),
  240_000,
);

test('A seed tells the same story each time', async () => {
  const services = await servicesOn('memory');
  const [first, second] = [await runSeed(services, 5), await runSeed(services, 5)];
  expect(second.final).toEqual(first.final);
  expect(second.ledger).toEqual(first.ledger);
});

test('Each sabotage still finds the code that it takes out', () => {
  const stale = SABOTAGES.filter(({ file, find }) => !readFileSync(file, 'utf8').includes(find));
  expect(stale).toEqual([]);
});
