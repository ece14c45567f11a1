import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { regionSchema } from '@gtd/core/records/schemas';
import { SERVICE_NAME } from '@gtd/core/wire/accounts';
import envPaths from 'env-paths';
import * as z from 'zod';
import { OperatorError } from './operatorError';

const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

function isProxyAddress(entry: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(entry) ?? [];
  const widest = { 4: 32, 6: 128 }[isIP(address)] ?? 0;
  return PROXY_RANGES.includes(entry) || (Number(bits) >= 1 && Number(bits) <= widest);
}

function isOrigin(address: string): boolean {
  const url = new URL(address);
  return url.href === `${url.origin}/`;
}

const path = z.string().transform((given) => resolve(given));
const word = z.string().toLowerCase();

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).default(8443),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: path.default(() => envPaths(SERVICE_NAME, { suffix: '' }).data),
  WEB_DIR: path.optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  TRUST_PROXY: word
    .transform((list) => (list === 'off' ? [] : list.split(/[\s,]+/).filter(Boolean)))
    .refine(
      (list) => list.every(isProxyAddress),
      "must be the proxy's IP address or range, such as 127.0.0.1 or 10.0.0.0/8",
    )
    .default([]),
  PUBLIC_URL: z
    .url({
      protocol: /^https$/,
      abort: true,
      error: 'must be an address that starts with https://',
    })
    .refine(isOrigin, 'must have no path, such as https://gtd.example.org')
    .transform((address) => new URL(address).origin)
    .optional(),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must start with smtp:// or smtps://' })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/^.*\S@\S.*$/, 'must be an e-mail address')
    .optional(),
  SIGNUP: word.pipe(z.enum(['open', 'closed'], 'must be open or closed')).default('open'),
  REGION: word.pipe(z.enum(regionSchema.options, 'must be eu, na or custom')).default('custom'),
  AUTH_CALLS_PER_MINUTE: wholeNumber(1, 1_000_000).default(120),
  ACCOUNT_MB: wholeNumber(1, 1_000_000).default(100),
  LOG_LEVEL: word
    .pipe(
      z.enum(
        ['debug', 'info', 'warn', 'error', 'silent'],
        'must be debug, info, warn, error or silent',
      ),
    )
    .default('info'),
});

/** The server's settings, under the names of their environment variables. */
export type Settings = z.output<typeof environmentSchema> & { PUBLIC_URL: string };

/** Reads the settings. A message names the bad one, but not its value, which may hold a password. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError(problems.join('\n'));
  }
  if (data.TLS_CERT && !data.TLS_KEY) throw new OperatorError('TLS_KEY must be set with TLS_CERT.');
  if (data.TLS_KEY && !data.TLS_CERT) throw new OperatorError('TLS_CERT must be set with TLS_KEY.');
  return { ...data, PUBLIC_URL: data.PUBLIC_URL ?? `https://localhost:${data.PORT}` };
}

/** Whether a URL's host name means this machine. */
export const isLoopback = (hostname: string) =>
  ['localhost', '127.0.0.1', '[::1]'].includes(hostname);
