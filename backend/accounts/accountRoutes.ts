import { deletionSchema, deviceSchema } from '@gtd/core/wire/accounts';
import { BEARER, type Routes } from '../http/routes';
import { deleteAccount } from './deletion';
import { registerDevice } from './devices';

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

  app.post(
    '/account/deletion',
    {
      onRequest,
      schema: { summary: 'Delete the account', body: deletionSchema, security: BEARER },
    },
    async ({ session }, reply) => {
      await deleteAccount(services, session.userId);
      return reply.code(202).send({});
    },
  );
};
