import * as z from 'zod';
import { LIMITS } from '../limits';
import { fitsLength, timeZone, timestamp, uuid } from '../records/fields';
import { regionSchema } from '../records/schemas';
import type { User } from '../records/types';
import { deviceIdSchema } from './sync';

/** What `/health` calls this program, so that the app can tell it from any other server. */
export const SERVICE_NAME = 'gtd-organizer';

/** The word that confirms an account's deletion. */
export const DELETION_WORD = 'DELETE';

/** For how long a sign-in stands in for the password. */
export const RECENT_SIGN_IN_MINUTES = 5;

// What an e-mail field in a browser takes, with letters of any script.
const EMAIL =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)*$/u;

export const emailSchema = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .normalize()
  .min(1, 'Enter your e-mail address.')
  .max(254, 'This e-mail address is too long.')
  .regex(EMAIL, 'This does not look like an e-mail address.');

const typedPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .refine(
    (password) => fitsLength(password, LIMITS.passwordMax),
    `A password can have at most ${LIMITS.passwordMax} characters.`,
  );

const newPasswordSchema = typedPassword.refine(
  (password) => !fitsLength(password, LIMITS.passwordMin - 1),
  `A password needs at least ${LIMITS.passwordMin} characters.`,
);

const token = z.string().min(1).max(4096);

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  timezone: timeZone.default('UTC'),
});
export const signInSchema = z.object({ email: emailSchema, password: typedPassword });
export const magicLinkSchema = z.object({
  email: emailSchema,
  /** Has the app ask for a new password once the link has signed in. */
  forgotPassword: z.boolean().optional(),
  /** The app that asks was served by another site than the backend's, which the link opens. */
  fromElsewhere: z.boolean().optional(),
});
export const magicLinkVerifySchema = z.object({
  token,
  /** Either of these shows that the person had the account before its first link. */
  password: typedPassword.optional(),
  refreshToken: token.optional(),
  /** Has a first link refused, and left unspent, where it would end the password and sessions. */
  askFirst: z.boolean().optional(),
});
export const refreshSchema = z.object({ refreshToken: token });
export const signOutSchema = z
  .object({ refreshToken: token.optional(), accessToken: token.optional() })
  .refine((body) => body.refreshToken ?? body.accessToken, {
    path: ['refreshToken'],
    error: 'Give a token of the session.',
  });
export const accountCheckSchema = z.object({ userId: uuid });
export const deletionSchema = z.object({
  confirm: z.literal(DELETION_WORD),
  password: typedPassword.optional(),
});
export const passwordChangeSchema = z.object({
  password: typedPassword.optional(),
  newPassword: newPasswordSchema,
});

export const deviceSchema = z.object({
  id: deviceIdSchema,
  platform: z.enum(['ios', 'android', 'desktop']),
  pushToken: z.string().max(4096).nullable().default(null),
});

/** An account's sessions, the latest seen first. One that has registered no device has no platform. */
export const sessionListSchema = z.object({
  sessions: z.array(
    z.object({
      id: z.string(),
      platform: z.string().nullable(),
      lastSeenAt: timestamp,
      current: z.boolean(),
    }),
  ),
});

export const healthSchema = z.object({
  status: z.literal('ok'),
  service: z.literal(SERVICE_NAME),
  version: z.string(),
  region: regionSchema,
  /** `file` where the server has no mail relay, and writes mail to its data folder. */
  mail: z.enum(['smtp', 'file']).optional(),
});

export type Health = z.output<typeof healthSchema>;
export type LinkRequest = z.output<typeof magicLinkSchema>;
export type LinkUse = z.output<typeof magicLinkVerifySchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type ListedSession = z.output<typeof sessionListSchema>['sessions'][number];
export type DeviceRegistration = z.output<typeof deviceSchema>;

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  user: User;
}
