import * as z from 'zod';

/** Why a request or an entry was refused. */
export const wireErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});

/** The body of every error reply. */
export const errorReplySchema = z.object({ error: wireErrorSchema });

export type WireError = z.output<typeof wireErrorSchema>;

/** The error codes on which a device acts. */
export const ERROR_CODES = {
  rewound: 'rewound',
  accountDeleted: 'account_deleted',
  cutOff: 'cut_off',
  firstLink: 'first_link',
  linkExpired: 'link_expired',
  passwordNeeded: 'password_needed',
  wrongCredentials: 'wrong_credentials',
  /** With 429: changes wait until something is deleted. */
  accountFull: 'account_full',
  /** With 503: the backend can't write just now, and no change is to blame. */
  unavailable: 'unavailable',
} as const;
