import { deviceStore } from '../storage/deviceStore';
import { LongTexts } from '../storage/longTexts';
import { accountPrefix, eraseAccountStorage, eraseConfirmedRecords } from '../sync/accountStorage';
import { holdsWords, isDraftName, localValuesPrefix, type DraftName } from './localNames';

/** One account's share of this device's storage. */
export interface StoredCopy {
  backendUrl: string;
  userId: string;
}

/** What outlasts an erasure. With `outbox`, drafts stay only if changes do. */
export type Kept = 'nothing' | 'outbox' | 'outboxAndDrafts';

interface Erasure extends StoredCopy {
  kept: Kept;
}

const ERASURE = 'erasure:';
const noteKey = ({ backendUrl, userId }: StoredCopy) => ERASURE + accountPrefix(backendUrl, userId);
const ownerKey = ({ backendUrl, userId }: StoredCopy) =>
  `${accountPrefix(backendUrl, userId)}owner`;
const localValuesOf = ({ backendUrl, userId }: StoredCopy) =>
  localValuesPrefix(accountPrefix(backendUrl, userId));

/**
 * Notes that a closed account's copy is to go, and returns the function that erases it. If the app is
 * closed meanwhile, the next start finishes: half a copy must never pass for a whole one.
 */
export async function beginErasure(copy: StoredCopy, kept: Kept): Promise<() => Promise<void>> {
  const erasure: Erasure = { ...copy, kept };
  // A full disk takes no note, and must not keep the copy from going.
  await deviceStore.set(noteKey(copy), JSON.stringify(erasure)).catch(() => undefined);
  return () => erase(erasure);
}

async function erase({ kept, ...copy }: Erasure): Promise<void> {
  const hasUnsent = await eraseConfirmedRecords(deviceStore, copy.backendUrl, copy.userId);
  if (kept === 'nothing' || (kept === 'outbox' && !hasUnsent)) {
    await eraseAccountStorage(deviceStore, copy.backendUrl, copy.userId);
  } else {
    const prefix = localValuesOf(copy);
    for (const key of await deviceStore.keys()) {
      if (key.startsWith(prefix) && !isDraftName(key.slice(prefix.length)))
        await deviceStore.remove(key);
    }
  }
  await deviceStore.remove(noteKey(copy));
}

/** A closed account's drafts, each with its name. */
export async function draftsOf(copy: StoredCopy): Promise<[DraftName, string][]> {
  const values = await new LongTexts(deviceStore, localValuesOf(copy)).readAll();
  return Object.entries(values).filter((entry): entry is [DraftName, string] =>
    holdsWords(...entry),
  );
}

/** Finishes the erasures that were cut short. Call it before any account opens. */
export async function finishErasures(): Promise<void> {
  const keys = (await deviceStore.keys()).filter((key) => key.startsWith(ERASURE));
  for (const note of await deviceStore.getMany(keys)) if (note) await erase(JSON.parse(note));
}

/** Every account of a backend of which this device holds something. */
export async function storedCopies(backendUrl: string): Promise<StoredCopy[]> {
  const start = accountPrefix(backendUrl, '').slice(0, -1);
  const userIds = (await deviceStore.keys())
    .filter((key) => key.startsWith(start))
    .map((key) => key.slice(start.length, key.indexOf(':', start.length)));
  return [...new Set(userIds)].map((userId) => ({ backendUrl, userId }));
}

/** The e-mail address of a copy that was left here, if it was noted. */
export const ownerOf = (copy: StoredCopy) => deviceStore.get(ownerKey(copy));

/** Notes whose a copy is, so that it need not be opened to tell. */
export const noteOwner = (copy: StoredCopy, email: string) =>
  deviceStore.set(ownerKey(copy), email).catch(() => undefined);
