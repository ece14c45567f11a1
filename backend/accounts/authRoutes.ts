import {
  accountCheckSchema,
  magicLinkSchema,
  magicLinkVerifySchema,
  refreshSchema,
  signInSchema,
  signOutSchema,
  signUpSchema,
} from '@gtd/core/wire/accounts';
import type { FastifyRequest } from 'fastify';
import { accountDeleted, HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { createAccount } from './accounts';
import { checkSignIn } from './credentials';
import { redeemMagicLink, sendMagicLink } from './magicLinks';
import { hashPassword } from './passwords';
import { authCallLimit, linkRequestLimit } from './rateLimits';
import { endSession, refreshSession, startSession } from './sessions';

// These routes are open to anyone, and no honest call to them comes near this size.
const bodyLimit = 16 * 1024;

/** Signing up, in and out. */
export const authRoutes: Routes = (app, services) => {
  const limited = {
    bodyLimit,
    onRequest: (request: FastifyRequest) =>
      authCallLimit(services, request.ip, request.routeOptions.url).count(),
  };

  app.post(
    '/auth/signup',
    { ...limited, schema: { summary: 'Create an account and sign in', body: signUpSchema } },
    async ({ body: { email, password, timezone } }, reply) => {
      if (services.settings.SIGNUP === 'closed') {
        throw new HttpError(403, 'signup_closed', 'This backend does not take new accounts.');
      }
      const passwordHash = await hashPassword(password);
      const userId = await createAccount(services, { email, timezone, passwordHash });
      return reply.code(201).send(await startSession(services, userId, { passwordHash }));
    },
  );

  app.post(
    '/auth/signin',
    { ...limited, schema: { summary: 'Sign in with a password', body: signInSchema } },
    async ({ ip, body }) => {
      const account = await checkSignIn(services, ip, body);
      return startSession(services, account.id, account);
    },
  );

  app.post(
    '/auth/magic-link',
    { ...limited, schema: { summary: 'Mail a sign-in link', body: magicLinkSchema } },
    async ({ ip, body }, reply) => {
      await linkRequestLimit(services, ip, body.email).count();
      await sendMagicLink(services, body);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/magic-link/verify',
    { ...limited, schema: { summary: "Sign in with a link's token", body: magicLinkVerifySchema } },
    async ({ body }) => startSession(services, await redeemMagicLink(services, body)),
  );

  app.post(
    '/auth/refresh',
    { bodyLimit, schema: { summary: 'Trade a refresh token for new tokens', body: refreshSchema } },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  app.post(
    '/auth/signout',
    { ...limited, schema: { summary: 'End a session', body: signOutSchema } },
    async ({ body }, reply) => {
      await endSession(services, body.refreshToken ?? body.accessToken ?? '');
      return reply.code(204).send();
    },
  );

  // By id, because an address may have had several accounts, and a device may hold the only copy of one.
  app.post(
    '/auth/account-check',
    {
      ...limited,
      schema: { summary: 'Learn whether an account was deleted', body: accountCheckSchema },
    },
    async ({ body }, reply) => {
      const account = await services.db
        .selectFrom('accounts')
        .select('deletedAt')
        .where('id', '=', body.userId)
        .executeTakeFirst();
      if (account?.deletedAt != null) throw accountDeleted();
      return reply.code(204).send();
    },
  );
};
