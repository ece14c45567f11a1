import { buildExport } from '@gtd/core/export/buildExport';
import { checkExport, type CheckedExport } from '@gtd/core/import/readExport';
import { getLive } from '@gtd/core/records/reader';
import { ERROR_CODES } from '@gtd/core/wire/errors';
import { randomUUID } from 'expo-crypto';
import { createPublicClient } from '@/services/api/backendClient';
import type { BackendError } from '@/services/api/backendError';
import {
  beginErasure,
  draftsOf,
  noteOwner,
  ownerOf,
  storedCopies,
} from '@/services/session/storedCopies';
import type { StoredCopy } from '@/services/session/storedCopies';
import { deviceStore } from '@/services/storage/deviceStore';
import { openSyncEngine } from '@/services/sync/engine';
import { fromJson, getLocalValue, setLocalValue } from '@/stores/shell/localValues';
import { userOf, type Account } from './account';

// A session that ends without the user's doing leaves its copy on the device. The account may since
// have been deleted, or lost to a restore from an older backup.

export type { StoredCopy };

/** Erases all of a copy whose account is not open. */
export const eraseLeftCopy = async (copy: StoredCopy) => (await beginErasure(copy, 'nothing'))();

/** Erases the copies whose accounts the backend has deleted, and returns the rest. */
export async function eraseDeletedCopies(backendUrl: string, openUserId?: string) {
  const client = createPublicClient(backendUrl);
  const isDeletion = ({ code }: BackendError) => code === ERROR_CODES.accountDeleted;
  const rest: StoredCopy[] = [];
  for (const copy of await storedCopies(backendUrl)) {
    if (copy.userId === openUserId) continue;
    if (await client.checkAccount(copy.userId).then(() => false, isDeletion))
      await eraseLeftCopy(copy);
    else rest.push(copy);
  }
  return rest;
}

/** The copy of an earlier account that had this one's address, if the device holds one. */
export async function findEarlierCopy(account: Account): Promise<StoredCopy | null> {
  const { id, email } = account.signedInUser;
  for (const copy of await eraseDeletedCopies(account.backendUrl, id)) {
    let owner = await ownerOf(copy);
    // Release 1.0.0 noted no owner.
    if (owner === null) await noteOwner(copy, (owner = (await openCopy(account, copy)).user.email));
    if (owner === email) return copy;
  }
  return null;
}

/** A left copy, with the changes that wait in it, ready to import. */
export async function readLeftCopy(account: Account, copy: StoredCopy): Promise<CheckedExport> {
  const { engine, user } = await openCopy(account, copy);
  const now = new Date().toISOString();
  const file = checkExport(buildExport({ records: engine.records, user, devices: [], now }));
  return { ...file, unsent: new Set(engine.waiting(Infinity).map(({ record }) => record.id)) };
}

/**
 * Ends the import of a left copy: its drafts move to the open account, and it is erased. One with a
 * damaged change, which no import can carry, stays until the user erases it.
 */
export async function retireLeftCopy(account: Account, copy: StoredCopy): Promise<void> {
  for (const [name, text] of await draftsOf(copy)) {
    const here = getLocalValue(name);
    // A form, stored as JSON, can't be joined with another.
    if (here && (here.includes(text) || fromJson(here))) continue;
    setLocalValue(name, here ? `${here}\n${text}` : text);
  }
  const { engine } = await openCopy(account, copy);
  if (engine.status().damaged.length === 0) await eraseLeftCopy(copy);
}

async function openCopy(account: Account, { backendUrl, userId }: StoredCopy) {
  const { client, deviceId } = account;
  // For a copy that is only an Outbox, and so has no settings of its own.
  const fallback = { ...userOf(account), id: userId, email: '' };
  // The engine is never told of a network, so it sends nothing.
  const engine = await openSyncEngine({
    storage: deviceStore,
    client,
    backendUrl,
    user: fallback,
    deviceId,
    newId: randomUUID,
  });
  await engine.close();
  return { engine, user: getLive(engine.records, 'user', userId) ?? fallback };
}
