import { buildExport } from '@gtd/core/export/buildExport';
import type { RecordReader } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { Change } from '@gtd/core/wire/sync';
import { listDevices } from '../accounts/devices';
import { BEARER, type Routes } from '../http/routes';
import { readAllRecords, readUserRecord } from '../sync/accountRecords';

function readerOf(changes: Change[]): RecordReader {
  const tables: Partial<Record<Entity, Map<string, Stored>>> = {};
  for (const { entity, record } of changes) (tables[entity] ??= new Map()).set(record.id, record);
  const table = <E extends Entity>(entity: E) =>
    tables[entity] as Map<string, Stored<E>> | undefined;
  return {
    get: (entity, id) => table(entity)?.get(id),
    all: (entity) => table(entity)?.values() ?? [],
  };
}

/** `/export`: all that the server holds for the caller. */
export const exportRoutes: Routes = (app, { db, auth, now }) => {
  app.get(
    '/export',
    { onRequest: auth.guard, schema: { summary: 'Export the whole account', security: BEARER } },
    async ({ session: { userId } }) =>
      buildExport({
        records: readerOf(await readAllRecords(db, userId)),
        user: await readUserRecord(db, userId),
        devices: await listDevices(db, userId),
        now: new Date(now()).toISOString(),
      }),
  );
};
