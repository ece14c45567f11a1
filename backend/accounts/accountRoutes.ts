import { deletionSchema, deviceSchema, passwordChangeSchema } from '@gtd/core/wire/accounts';
import { BEARER, type Routes } from '../http/routes';
import { changePassword, confirmOwner } from './credentials';
import { cutOffSessions } from './cutOff';
import { deleteAccount } from './deletion';
import { listSessions, registerDevice } from './devices';

/** What a signed-in user does with the account itself. */
export const accountRoutes: Routes = (app, services) => {
  const onRequest = services.auth.guard;

  app.post(
    '/devices',
    {
      onRequest,
      schema: { summary: 'Register this device', body: deviceSchema, security: BEARER },
    },
    async ({ session, body }, reply) => {
      await registerDevice(services, session, body);
      return reply.code(204).send();
    },
  );

  app.get(
    '/account/sessions',
    { onRequest, schema: { summary: 'List where the account is signed in', security: BEARER } },
    async ({ session }) => ({ sessions: await listSessions(services.db, session) }),
  );

  app.post(
    '/account/sign-out-others',
    { onRequest, schema: { summary: 'Cut off every other session', security: BEARER } },
    async ({ session }, reply) => {
      await cutOffSessions(services, session.userId, { sparing: session.sessionId });
      return reply.code(204).send();
    },
  );

  app.post(
    '/account/password',
    {
      onRequest,
      schema: { summary: 'Change the password', body: passwordChangeSchema, security: BEARER },
    },
    async ({ session, body }, reply) => {
      await changePassword(services, session, body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/account/deletion',
    {
      onRequest,
      schema: { summary: 'Delete the account', body: deletionSchema, security: BEARER },
    },
    async ({ session, body }, reply) => {
      await confirmOwner(services, session, body.password);
      await deleteAccount(services, session.userId);
      return reply.code(202).send({});
    },
  );
};
