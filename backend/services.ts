import type { Logger } from 'pino';
import { createAuth, type Auth } from './accounts/auth';
import { keyedHash, loadSecret } from './accounts/secrets';
import { createTokenCodec, type TokenCodec } from './accounts/tokenCodec';
import type { Settings } from './config/settings';
import type { Storage } from './database/database';
import { migrate } from './database/migrations';
import { createMailer, type Mailer } from './mail/mailer';

/** What the server takes from the outside world. */
export interface Surroundings {
  settings: Settings;
  storage: Storage;
  log: Logger;
  /** The time, in milliseconds since 1970. */
  now: () => number;
}

/** All that routes and jobs work with. */
export interface Services extends Storage, Omit<Surroundings, 'storage'> {
  auth: Auth;
  tokens: TokenCodec;
  mailer: Mailer;
  /** A keyed hash, by which an address can be recognised without being stored. */
  fingerprint(text: string): string;
}

/** Brings the database up to date, and puts the services together. */
export async function createServices({
  storage,
  ...surroundings
}: Surroundings): Promise<Services> {
  const { db, dialect } = storage;
  await migrate(db, dialect);
  const tokens = await createTokenCodec(await loadSecret(db, 'signing'));
  const hashingSecret = await loadSecret(db, 'hashing');
  return {
    ...storage,
    ...surroundings,
    tokens,
    mailer: createMailer(surroundings.settings, surroundings.log),
    auth: createAuth(db, tokens, surroundings.now),
    fingerprint: (text) => keyedHash(hashingSecret, text),
  };
}
