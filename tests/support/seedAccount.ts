import { randomUUID } from 'node:crypto';
import { createAccount } from '../../backend/accounts/accounts';
import { startSession } from '../../backend/accounts/sessions';
import type { Services } from '../../backend/services';

/** A new, signed-in account with no password, which saves the time that hashing one takes. */
export async function seedAccount(services: Services) {
  const account = { email: `${randomUUID()}@example.org`, timezone: 'UTC', passwordHash: '' };
  return startSession(services, await createAccount(services, account));
}
