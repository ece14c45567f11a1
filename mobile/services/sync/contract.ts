import type { Edit } from '@gtd/core/records/edits';
import type { RecordReader } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { WireError } from '@gtd/core/wire/errors';
import type { Change, ReminderMessage } from '@gtd/core/wire/sync';
import type { StorageFault } from '../storage/keyValue';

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

/** An Outbox entry that has used up its attempts, or that the backend is too old for. */
export interface FailedEntry {
  entryId: string;
  entity: Entity;
  id: string;
  /** The whole record after the change. */
  payload: Record<string, unknown>;
  error: WireError;
}

/** A stored part of the Outbox that can't be read. It stays as it is until it is discarded. */
export interface DamagedValue {
  number: number;
  text: string;
}

/** What the platform says of the network, and of the app. */
export interface Conditions {
  online: boolean;
  foreground: boolean;
}

export interface SyncStatus {
  /** `live` over the stream, `polling` where it is blocked, `offline` when the backend is out of reach. */
  link: 'connecting' | 'live' | 'polling' | 'offline';
  /** Records with Outbox entries. */
  pending: number;
  failed: readonly FailedEntry[];
  /** Entries with a field or value that the backend doesn't know. They go once it is updated. */
  awaitingUpdate: readonly FailedEntry[];
  damaged: readonly DamagedValue[];
  /** Why the backend takes no changes for now. They wait, and go by themselves. */
  refusal: WireError | null;
  /** False until a first sync has ended, and while damaged records are fetched again. */
  hasAllRecords: boolean;
  /** Records received so far while such a sync is under way; otherwise null. */
  firstSyncCount: number | null;
  /** When the device last knew that it had every change, to within a minute. */
  lastSyncAt: string | null;
  /** Set while incoming changes can't be stored. */
  storageFault: StorageFault | null;
}

/** What the engine tells the app, beside changed records. */
export type SyncEvent =
  | { type: 'status'; status: SyncStatus }
  /** A write of this device met another's. */
  | { type: 'staleWrite'; entity: Entity; id: string }
  | { type: 'signedOut'; reason: 'expired' | 'cutOff' | 'gone' | 'accountDeleted' }
  | ReminderMessage;

/** One account's local copy and Outbox, kept in step with the backend. */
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

  /** The first of the records whose changes wait, as they are shown. */
  waiting(limit: number): Change[];

  retry(entryId: string): Promise<void>;
  discard(entryId: string): Promise<void>;
  discardDamaged(number: number): Promise<void>;

  /** Starts syncing, or reconnects at once; tell it whenever either condition changes. */
  setConditions(conditions: Conditions): void;

  /** Stops syncing, and resolves when the writes under way are on disk. */
  close(): Promise<void>;
}
