import { parseArgs } from 'node:util';
import { startTestServices } from '../../../backend/testing/testApp';
import { runSeed } from './runSeed';

// Run by command.ts, as a bundle.
const { values: options } = parseArgs({
  options: {
    from: { type: 'string', default: '1' },
    seeds: { type: 'string', default: '1000' },
    trace: { type: 'boolean' },
    sabotage: { type: 'boolean' },
    rule: { type: 'string' },
    postgres: { type: 'boolean' },
  },
});

const { services, close } = await startTestServices({
  database: options.postgres ? 'postgres' : 'memory',
});
const totals = { seeds: 0, failed: 0, saves: 0, notices: 0, restores: 0, purges: 0 };
while (totals.seeds < Number(options.seeds) && !(totals.failed && options.sabotage)) {
  const seed = Number(options.from) + totals.seeds++;
  const { problems, final, ledger } = await runSeed(
    services,
    seed,
    options.trace ? console.log : undefined,
  );
  totals.saves += ledger.deeds.filter(({ outcome }) => outcome === 'saved').length;
  totals.notices += final.filter(({ entity }) => entity === 'conflict').length;
  totals.restores += ledger.restores;
  totals.purges += ledger.purges;
  if (problems.length === 0) continue;
  totals.failed++;
  console.log(`Seed ${seed}: ${problems[0]}`);
}
await close();
console.log(
  Object.entries(totals)
    .map(([name, count]) => `${count} ${name}`)
    .join(', '),
);
process.exitCode = totals.failed > 0 ? 1 : 0;
