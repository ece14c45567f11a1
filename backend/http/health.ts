import { randomBytes } from 'node:crypto';
import { SERVICE_NAME, type Health } from '@gtd/core/wire/accounts';
import { sql } from 'kysely';
import manifest from '../../package.json' with { type: 'json' };
import { isOutage } from '../database/outages';
import { writeState } from '../database/serverState';
import type { Services } from '../services';
import { unavailable } from './errors';
import type { App } from './routes';

// A device asks for /health just after its push fails. On a nearly full disk the probe may fit
// where that push did not, so the failure itself has to count for a while.
const FAILURE_COUNTS_MS = 3000;
const PROBE_BYTES = 16 * 1024;

/**
 * `/health`. It fails while the database can't be read or written, so that an outage costs no Outbox
 * entry its attempts. It learns of failures on every route, and writes only to see one end.
 */
export function healthRoutes(app: App, { db, dialect, settings, log }: Services): void {
  const health: Health = {
    status: 'ok',
    service: SERVICE_NAME,
    version: manifest.version,
    region: settings.REGION,
    mail: settings.SMTP_URL ? 'smtp' : 'file',
  };
  let failedAt: number | undefined;

  function noteFailure(err: unknown) {
    if (failedAt === undefined) log.error({ err }, "The database can't be used, so devices wait");
    failedAt = performance.now();
  }

  async function isReadOnly() {
    const query =
      dialect === 'postgres'
        ? sql<{ on: boolean }>`select current_setting('transaction_read_only')::boolean as "on"`
        : sql<{ on: number }>`select query_only as "on" from pragma_query_only`;
    return Boolean((await query.execute(db)).rows[0]?.on);
  }

  async function isWorking(): Promise<boolean> {
    if (failedAt !== undefined && performance.now() - failedAt < FAILURE_COUNTS_MS) return false;
    if (failedAt === undefined && !(await isReadOnly())) return true;
    await writeState(db, 'writeProbe', randomBytes(PROBE_BYTES).toString('base64'));
    log.info('The database works again');
    failedAt = undefined;
    return true;
  }

  app.addHook('onError', (_request, _reply, error, done) => {
    if (isOutage(error)) noteFailure(error);
    done();
  });

  app.get('/health', { schema: { summary: 'Check that this is a working backend' } }, async () => {
    if (await isWorking().catch(noteFailure)) return health;
    throw unavailable();
  });
}
