import type { Edit } from '@gtd/core/records/edits';
import type { RecordReader } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { WireError } from '@gtd/core/wire/errors';
import type { Change, ReminderMessage } from '@gtd/core/wire/sync';

/** How one record changed on screen. `after` is undefined when a discarded entry had made it. */
export interface RecordChange<E extends Entity = Entity> {
  entity: E;
  id: string;
  before: Stored<E> | undefined;
  after: Stored<E> | undefined;
}

/** What the user sees: confirmed records with the Outbox laid over them. Records are immutable. */
export interface RecordView extends RecordReader {
  /** Calls back once per batch, after the view has changed, with each record at most once. */
  subscribe(listener: (changes: readonly RecordChange[]) => void): () => void;
}

/** An Outbox entry that has used up its attempts. */
export interface FailedEntry {
  entryId: string;
  entity: Entity;
  id: string;
  payload: Record<string, unknown>;
  error: WireError;
}

export interface SyncStatus {
  /** `live` over the stream, `polling` where it is blocked, `offline` when the backend is out of reach. */
  link: 'connecting' | 'live' | 'polling' | 'offline';
  /** Records with Outbox entries. */
  pending: number;
  failed: readonly FailedEntry[];
  /** Records received so far while a first sync is under way; otherwise null. */
  firstSyncCount: number | null;
  /** Set while incoming changes can't be stored, as on a full disk. */
  storageFull: boolean;
}

/** What the engine tells the app, beside changed records. */
export type SyncEvent =
  | { type: 'status'; status: SyncStatus }
  | { type: 'staleWrite'; entity: Entity; id: string; lostSomething: boolean }
  | { type: 'signedOut'; reason: 'expired' | 'cutOff' | 'gone' | 'accountDeleted' }
  | ReminderMessage;

/** One account's local copy and Outbox, and the link that keeps them in step with the backend. */
export interface SyncEngine {
  readonly records: RecordView;
  status(): SyncStatus;
  subscribe(listener: (event: SyncEvent) => void): () => void;

  /**
   * Saves one user action, whole or not at all. The view changes before this returns; the promise
   * resolves once the entries are on disk. It rejects with InvalidInput, or with the storage's
   * error, and then the view is as it was.
   */
  save(edits: readonly Edit[]): Promise<void>;

  /** Like `save`, for whole records that an import has checked. They keep their own times. */
  saveImported(changes: readonly Change[]): Promise<void>;

  /** The `basedOn` for an edit of `field`, or of any field, that is begun now. */
  versionOf(entity: Entity, id: string, field?: string): number;

  retry(entryId: string): Promise<void>;
  discard(entryId: string): Promise<void>;

  /** Starts syncing, or reconnects at once; tell it whenever either condition changes. */
  setConditions(conditions: { online: boolean; foreground: boolean }): void;

  /** Stops syncing, and resolves when the writes under way are on disk. */
  close(): Promise<void>;
}
