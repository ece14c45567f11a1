import { createHash, createHmac, randomBytes } from 'node:crypto';
import type { Database } from '../database/database';

/** A text that can't be guessed, safe in a URL. */
export const randomToken = () => randomBytes(32).toString('base64url');

/** The form in which a random token is stored. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** A hash that can't be tried against guesses without the secret. */
export const keyedHash = (secret: string, text: string) =>
  createHmac('sha256', secret).update(text).digest('base64url');

/** Reads one of the server's secrets. The first node to ask for it makes it. */
export async function loadSecret(db: Database, name: 'signing' | 'hashing'): Promise<string> {
  await db
    .insertInto('secrets')
    .values({ name, value: randomToken() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const query = db.selectFrom('secrets').select('value').where('name', '=', name);
  return (await query.executeTakeFirstOrThrow()).value;
}
