import { DELETION_WORD, sessionListSchema } from '@gtd/core/wire/accounts';
import type { DeviceRegistration, LinkRequest, LinkUse } from '@gtd/core/wire/accounts';
import type { PasswordChange, Tokens } from '@gtd/core/wire/accounts';
import type { AxiosRequestConfig } from 'axios';
import { CLIENT_CODES, unreachable } from './backendError';
import type { Http, TokenPair } from './http';
import { exportSchema, readReply, tokensSchema } from './replies';

const EXPORT_TIMEOUT_MS = 600_000;

/** For routes that answer 202 or 204. A 200 is a captive portal's page: the call never arrived. */
async function send(http: Http, path: string, body: object): Promise<void> {
  const { status } = await http(path, { body });
  if (status === 200) throw unreachable(CLIENT_CODES.foreignReply);
}

/** The calls about the account itself, as against its records. */
export function accountCalls(open: Http, authorized: Http) {
  const obtainTokens = async (path: string, body: object): Promise<Tokens> =>
    readReply(tokensSchema, await open(path, { body }));

  return {
    signUp: (account: { email: string; password: string; timezone: string }) =>
      obtainTokens('/auth/signup', account),

    signIn: (account: { email: string; password: string }) => obtainTokens('/auth/signin', account),

    requestMagicLink: (request: LinkRequest) => send(open, '/auth/magic-link', request),

    verifyMagicLink: (use: LinkUse) => obtainTokens('/auth/magic-link/verify', use),

    signOut: (token: Partial<TokenPair>) => send(open, '/auth/signout', token),

    /** Throws `account_deleted` if this user's account was deleted. */
    checkAccount: (userId: string) => send(open, '/auth/account-check', { userId }),

    registerDevice: (device: DeviceRegistration) => send(authorized, '/devices', device),

    listSessions: async () =>
      readReply(sessionListSchema, await authorized('/account/sessions')).sessions,

    signOutOthers: () => send(authorized, '/account/sign-out-others', {}),

    changePassword: (change: PasswordChange) => send(authorized, '/account/password', change),

    requestDeletion: (password?: string) =>
      send(authorized, '/account/deletion', { confirm: DELETION_WORD, password }),

    fetchExport: async (watch?: Pick<AxiosRequestConfig, 'signal' | 'onDownloadProgress'>) =>
      readReply(
        exportSchema,
        await authorized('/export', { timeout: EXPORT_TIMEOUT_MS, ...watch }),
      ),
  };
}
