import {
  magicLinkSchema,
  magicLinkVerifySchema,
  refreshSchema,
  signInSchema,
  signUpSchema,
} from '@gtd/core/wire/accounts';
import type { FastifyRequest } from 'fastify';
import { accountDeleted, HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import type { Services } from '../services';
import { createAccount, findAccount } from './accounts';
import { redeemMagicLink, sendMagicLink } from './magicLinks';
import { hashPassword, passwordMatches } from './passwords';
import { attemptLimit, authCallLimit } from './rateLimits';
import { endSession, refreshSession, startSession } from './sessions';

// These routes are open to anyone, and no honest call to them comes near this size.
const bodyLimit = 16 * 1024;

/** Signing up, in and out. */
export const authRoutes: Routes = (app, services) => {
  const limited = {
    bodyLimit,
    onRequest: (request: FastifyRequest) => authCallLimit(services, request.ip).count(),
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
      return reply.code(201).send(await startSession(services, userId));
    },
  );

  app.post(
    '/auth/signin',
    { ...limited, schema: { summary: 'Sign in with a password', body: signInSchema } },
    async ({ ip, body }) => startSession(services, await checkPassword(services, ip, body)),
  );

  app.post(
    '/auth/magic-link',
    { ...limited, schema: { summary: 'Mail a sign-in link', body: magicLinkSchema } },
    async ({ ip, body: { email } }, reply) => {
      await attemptLimit(services, ip, email).count();
      await sendMagicLink(services, email);
      return reply.code(202).send({});
    },
  );

  app.post(
    '/auth/magic-link/verify',
    { ...limited, schema: { summary: "Sign in with a link's token", body: magicLinkVerifySchema } },
    async ({ body }) => startSession(services, await redeemMagicLink(services, body.token)),
  );

  app.post(
    '/auth/refresh',
    { bodyLimit, schema: { summary: 'Trade a refresh token for new tokens', body: refreshSchema } },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  app.post(
    '/auth/signout',
    { ...limited, schema: { summary: 'End a session', body: refreshSchema } },
    async ({ body }, reply) => {
      await endSession(services, body.refreshToken);
      return reply.code(204).send();
    },
  );
};

async function checkPassword(
  services: Services,
  ip: string,
  { email, password }: { email: string; password: string },
) {
  const attempts = attemptLimit(services, ip, email);
  await attempts.check();
  const account = await findAccount(services, email);
  if (account?.deletedAt != null) throw accountDeleted();

  if (!(await passwordMatches(account?.passwordHash, password)) || !account) {
    await attempts.count();
    throw new HttpError(401, 'wrong_credentials', 'The e-mail address or password is wrong.');
  }
  // Again, or guesses sent all at once would all be tried.
  await attempts.check();
  return account.id;
}
