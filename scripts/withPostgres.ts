import { spawnSync } from 'node:child_process';
import { startPostgres } from '../tests/support/postgres';

// Runs a command line with TEST_DATABASE_URL set to a PostgreSQL server started just for it.
const postgres = await startPostgres();
const { status } = spawnSync(process.argv.slice(2).join(' '), {
  env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  shell: true,
  stdio: 'inherit',
});
await postgres.stop();
process.exit(status ?? 1);
