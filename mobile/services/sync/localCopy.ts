import type { Stored, User } from '@gtd/core/records/types';
import type { Page } from '@gtd/core/wire/sync';
import type { StoredFiles, SyncFiles } from './accountStorage';
import { Alarm, type Clock } from './clock';
import { ConfirmedCopy } from './confirmedCopy';
import { baseAfter, refOf, type Base, type OutboxEntry } from './entry';
import { Outbox } from './outbox';
import { OutboxFiles } from './outboxFiles';
import type { RecordRef } from './tables';
import { View } from './view';

const STORE_RETRY_MS = 5000;

/** An entry that the server has accepted, with the record as it then stood. */
export interface Confirmation {
  entry: OutboxEntry;
  record: Stored;
}

export interface LocalCopyOptions {
  files: SyncFiles;
  stored: StoredFiles;
  /** Shown until the server's own user record arrives. */
  user: User;
  clock: Clock;
  onChange: () => void;
}

/**
 * Confirmed records and the Outbox, with the view over both. What comes from the server shows at
 * once and is stored a moment later: a kill in between only means that it is fetched again.
 */
export class LocalCopy {
  readonly confirmed: ConfirmedCopy;
  readonly outbox = new Outbox();
  readonly outboxFiles: OutboxFiles;
  readonly view = new View((ref) => this.baseOf(ref).record);
  storageFull = false;

  private readonly unstored = new Set<OutboxEntry>();
  /** Accepted entries, which stay on disk until the records that confirm them are there. */
  private accepted: OutboxEntry[] = [];
  private readonly storeAlarm: Alarm;
  private diskWork: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: LocalCopyOptions) {
    const { files, stored, user, clock } = options;
    this.confirmed = new ConfirmedCopy(files, stored('records'));
    this.outboxFiles = new OutboxFiles(files, stored, () => this.confirmed.checkpoint.mark);
    this.confirmed.seeMark(this.outboxFiles.storedMark);
    this.outbox.append(this.outboxFiles.entries());
    this.storeAlarm = new Alarm(clock, () => void this.storeInBackground());

    this.view.refresh(
      this.confirmed.all().map(({ entity, record }) => ({ entity, id: record.id })),
    );
    this.view.refresh([...this.outbox.entries()].map(refOf));
    this.view.refresh([{ entity: 'user', id: user.id }]);
  }

  /** The last Outbox entry's payload and version, or else the confirmed record's. */
  baseOf(ref: RecordRef): Base {
    const entry = this.outbox.entriesFor(ref).at(-1);
    if (entry) return baseAfter(entry);
    const { user } = this.options;
    const record =
      this.confirmed.get(ref.entity, ref.id) ??
      (ref.entity === 'user' && ref.id === user.id ? user : undefined);
    return { record, basis: { version: record?.version ?? 0 } };
  }

  /** Whether the entry is on disk, and so may be sent. */
  isStored(entry: OutboxEntry): boolean {
    return !this.unstored.has(entry);
  }

  addUnstored(entries: OutboxEntry[]): void {
    for (const entry of entries) this.unstored.add(entry);
    this.outbox.append(entries);
    this.show(entries);
  }

  markStored(entries: OutboxEntry[]): void {
    for (const entry of entries) this.unstored.delete(entry);
    const replaced = entries.flatMap(({ replaces = [] }) => replaces);
    if (replaced.length > 0) this.discard(replaced.flatMap((id) => this.outbox.get(id) ?? []));
  }

  /** Removes entries that could not be stored. */
  takeBack(entries: OutboxEntry[]): void {
    for (const entry of entries) this.unstored.delete(entry);
    this.discard(entries);
  }

  discard(entries: OutboxEntry[]): void {
    this.outbox.remove(entries);
    this.outboxFiles.drop(entries);
    this.storeSoon();
    this.show(entries);
  }

  setAttempts(entry: OutboxEntry, attempts: number, failure?: OutboxEntry['failure']): void {
    this.outbox.setAttempts(entry, attempts, failure);
    this.outboxFiles.touch([entry]);
    this.storeSoon();
    this.options.onChange();
  }

  takeConfirmations(confirmations: Confirmation[]): void {
    for (const { entry, record } of confirmations) {
      this.confirmed.accept(entry.entity, record);
      this.accepted.push(entry);
    }
    const entries = confirmations.map(({ entry }) => entry);
    this.outbox.remove(entries);
    this.storeSoon();
    this.show(entries);
  }

  takePage(page: Page): void {
    const news: RecordRef[] = [];
    for (const { entity, record } of page.changes) {
      if (this.confirmed.accept(entity, record)) news.push({ entity, id: record.id });
    }
    this.confirmed.passPage(page);
    // The next page is asked for first, so this one is stored while the server prepares that one.
    if (!this.confirmed.isStored) this.storeSoon();
    this.view.refresh(news);
  }

  /** Runs work on the stored files after all earlier such work, and notes whether the disk took it. */
  onDisk(work: () => Promise<void>): Promise<void> {
    const done = this.diskWork.then(work);
    this.diskWork = done.then(
      () => this.setStorageFull(false),
      () => this.setStorageFull(true),
    );
    return done;
  }

  /** Removes accepted entries from disk. `storeRecords` must first make their records safe. */
  async releaseAccepted(storeRecords: () => Promise<void>): Promise<void> {
    const count = this.accepted.length;
    await storeRecords();
    this.outboxFiles.drop(this.accepted.splice(0, count));
  }

  /** Brings the disk up to date with memory. */
  store(): Promise<void> {
    return this.onDisk(async () => {
      await this.releaseAccepted(() => this.confirmed.store());
      await this.outboxFiles.update();
      await this.confirmed.tidy();
    });
  }

  /** Stores what it can; the rest will be fetched again. */
  async close(): Promise<void> {
    await this.store().catch(() => {});
    this.storeAlarm.clear();
  }

  private storeSoon(): void {
    if (!this.storageFull || !this.storeAlarm.isSet) this.storeAlarm.set(0);
  }

  private storeInBackground(): Promise<void> {
    return this.store().catch(() => this.storeAlarm.set(STORE_RETRY_MS));
  }

  private show(entries: OutboxEntry[]): void {
    this.view.refresh(entries.map(refOf));
    this.options.onChange();
  }

  private setStorageFull(full: boolean): void {
    this.storageFull = full;
    this.options.onChange();
  }
}
