import { SERVICE_NAME, type Health } from '@gtd/core/wire/accounts';
import { sql } from 'kysely';
import manifest from '../../package.json' with { type: 'json' };
import { HttpError } from './errors';
import type { Routes } from './routes';

/** `/health`. It fails with the database, so that an outage costs no Outbox entry its attempts. */
export const healthRoutes: Routes = (app, { db, settings }) => {
  const health: Health = {
    status: 'ok',
    service: SERVICE_NAME,
    version: manifest.version,
    region: settings.REGION,
    mail: settings.SMTP_URL ? 'smtp' : 'file',
  };

  app.get(
    '/health',
    {
      schema: { summary: 'Check that this is a working backend' },
    },
    async () => {
      await sql`select 1`.execute(db).catch(() => {
        throw new HttpError(503, 'unavailable', "The server can't reach its database.");
      });
      return health;
    },
  );
};
