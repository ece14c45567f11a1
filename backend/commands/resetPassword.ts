import { randomBytes } from 'node:crypto';
import { emailSchema } from '@gtd/core/wire/accounts';
import { findAccount } from '../accounts/accounts';
import { replacePassword } from '../accounts/credentials';
import { OperatorError } from '../config/operatorError';
import type { Settings } from '../config/settings';
import { existingSqlitePath } from '../database/openStorage';
import { withServices } from './withServices';

/** Gives an account a new random password and prints it, so that none lands in a shell's history. */
export async function resetPassword(settings: Settings, address: string): Promise<void> {
  if (!settings.DATABASE_URL) existingSqlitePath(settings);
  await withServices(settings, async (services) => {
    const { data: email } = emailSchema.safeParse(address);
    const account = email && (await findAccount(services, email));
    if (!account || account.deletedAt !== null) {
      throw new OperatorError(`No account has the address ${address}.`);
    }
    const password = randomBytes(10)
      .toString('hex')
      .replace(/(.{5})(?!$)/g, '$1-');
    await replacePassword(services, account.id, password);
    console.log(`Every device of ${email} is signed out.\nNew password: ${password}`);
  });
}
