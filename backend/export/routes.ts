import { Readable } from 'node:stream';
import { exportSteps } from '@gtd/core/export/buildExport';
import { ACCOUNT_LIMITS } from '@gtd/core/limits';
import { listDevices } from '../accounts/devices';
import { accountGate, keepingPlace } from '../http/accountGate';
import { BEARER, type Routes } from '../http/routes';
import { readUserRecord } from '../sync/accountRecords';
import { exportText } from './exportText';
import { runGivingWay } from './giveWay';
import { readOutlines } from './outlines';

/** `/export`: all that the server holds for the caller, sent as fast as the caller reads it. */
export const exportRoutes: Routes = (app, { dialect, db, auth, now }) => {
  const gate = accountGate(
    ACCOUNT_LIMITS.exports,
    'This account has several exports under way. Try again when they are done.',
  );

  async function outlineExport(userId: string) {
    const records = await readOutlines({ db, dialect }, userId);
    const user = await readUserRecord(db, userId);
    const devices = await listDevices(db, userId);
    return runGivingWay(
      exportSteps({ records, user, devices, now: new Date(now()).toISOString() }),
    );
  }

  app.get(
    '/export',
    {
      onRequest: [auth.guard, gate],
      schema: { summary: 'Export the whole account', security: BEARER },
    },
    async (request, reply) => {
      const outlined = await keepingPlace(request, outlineExport(request.session.userId));
      const text = Readable.from(exportText(db, outlined), { objectMode: false });
      return reply.type('application/json; charset=utf-8').send(text);
    },
  );
};
