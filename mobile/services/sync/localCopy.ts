import { isEntity } from '@gtd/core/records/entities';
import { isStub, whole } from '@gtd/core/records/reader';
import type { Entity, Stored, User } from '@gtd/core/records/types';
import { withDefaults } from '@gtd/core/records/versions';
import { MINUTE_MS } from '@gtd/core/time/units';
import type { Page } from '@gtd/core/wire/sync';
import { storageFaultOf, type StorageFault } from '../storage/keyValue';
import { Alarm } from './clock';
import { ConfirmedCopy } from './confirmedCopy';
import type { Surroundings } from './engine';
import { holdsRecord, keyOf, refOf, type OutboxEntry, type RecordRef } from './entry';
import { Outbox } from './outbox';
import { OutboxFiles } from './outboxFiles';
import { shownRecord, type Layers } from './overlay';
import { View } from './view';

const STORE_RETRY_MS = 5000;
/** How long the storing of a page gives way to the pages that follow it. */
const MORE_PAGES_MS = 250;

function recordsOf(entries: Iterable<OutboxEntry>): Iterable<RecordRef> {
  const refs = new Map<string, RecordRef>();
  for (const entry of entries) refs.set(keyOf(refOf(entry)), refOf(entry));
  return refs.values();
}

/**
 * Confirmed records and the Outbox, with the view over both. What comes from the server shows at
 * once and is stored a moment later: a kill in between only means that it is fetched again.
 */
export class LocalCopy {
  readonly confirmed: ConfirmedCopy;
  readonly outbox = new Outbox();
  readonly outboxFiles: OutboxFiles;
  readonly view = new View((ref) => shownRecord(this.layersOf(ref)));
  storageFault: StorageFault | null = null;
  lastSyncAt: string | null;

  private readonly user: User;
  /** Accepted entries, which stay on disk until the records that confirm them are there. */
  private readonly accepted: OutboxEntry[] = [];
  private readonly storeAlarm: Alarm;
  private diskWork: Promise<unknown> = Promise.resolve();

  constructor(private readonly around: Surroundings) {
    const { files, user, clock } = around;
    this.user = withDefaults('user', user);
    this.confirmed = new ConfirmedCopy(files);
    this.outboxFiles = new OutboxFiles(files, this.confirmed);
    this.outbox.append(this.outboxFiles.entries(), 'maybeSent');
    this.lastSyncAt = files.take<{ at: string }>('lastSync')[0]?.content?.at ?? null;
    this.storeAlarm = new Alarm(clock, () => {
      this.store().catch(() => this.storeAlarm.set(STORE_RETRY_MS));
    });

    this.view.refresh(this.confirmed.all().map(({ entity, record: { id } }) => ({ entity, id })));
    this.view.refresh(recordsOf(this.outbox.entries()));
    this.view.refresh([{ entity: 'user', id: user.id }]);
  }

  layersOf(ref: RecordRef): Layers {
    const { entity, id } = ref;
    const isUser = entity === 'user' && id === this.user.id;
    const confirmed = this.confirmed.get(entity, id) ?? (isUser ? this.user : undefined);
    return { confirmed, entries: this.outbox.entriesFor(ref) };
  }

  /** Shows new entries. They are not sent, and replace nothing, until `markStored`. */
  add(entries: OutboxEntry[]): void {
    this.outbox.append(entries, 'storing');
    this.show(entries);
  }

  markStored(entries: OutboxEntry[]): void {
    this.outbox.advance(entries, 'unsent');
    const replaced = entries.flatMap((entry) =>
      this.outbox.entriesFor(refOf(entry)).filter(({ id }) => entry.replaces?.includes(id)),
    );
    if (replaced.length > 0) this.remove(replaced);
  }

  remove(entries: OutboxEntry[]): void {
    this.outbox.remove(entries);
    this.outboxFiles.drop(entries);
    this.storeSoon();
    this.show(entries);
  }

  /** Gives an entry up. If it made its record, the next one for that record now does. */
  discard(entry: OutboxEntry): void {
    const { confirmed, entries } = this.layersOf(refOf(entry));
    const next = entries[entries.indexOf(entry) + 1];
    if (next && !confirmed && holdsRecord(entry)) {
      this.amend(next, { payload: { ...entry.payload, ...next.payload } });
    }
    this.remove([entry]);
  }

  /** Changes an entry in a way that does not show on screen. */
  amend(entry: OutboxEntry, values: Partial<OutboxEntry>): void {
    this.outbox.amend(entry, values);
    this.outboxFiles.touch(entry);
    this.storeSoon();
  }

  /** Replaces accepted entries with the records that confirm them. */
  takeConfirmations(confirmations: { entry: OutboxEntry; record: Stored }[]): void {
    const entries = confirmations.map(({ entry }) => entry);
    this.outbox.remove(entries);
    for (const { entry, record } of confirmations) {
      this.accepted.push(entry);
      this.accept(entry.entity, record);
    }
    this.storeSoon();
    this.show(entries);
  }

  takePage(page: Page): void {
    const news: RecordRef[] = [];
    for (const { entity, record } of page.changes) {
      // A newer backend may have more kinds of record.
      if (isEntity(entity) && this.accept(entity, record)) news.push({ entity, id: record.id });
    }
    this.confirmed.passPage(page);
    this.view.refresh(news);
    if (!this.confirmed.isStored) this.storeSoon(page.more ? MORE_PAGES_MS : 0);
  }

  /** The device has every change that the server has. */
  noteInStep(): void {
    const { clock, files, onChange } = this.around;
    const now = clock.now();
    if (Math.abs(now.getTime() - Date.parse(this.lastSyncAt ?? '')) < MINUTE_MS) return;
    const at = (this.lastSyncAt = now.toISOString());
    // The time is only for display, so a failed write is ignored.
    this.diskWork = this.diskWork.then(() => files.write('lastSync', 0, { at }).catch(() => {}));
    onChange();
  }

  /** Runs work on the stored files after all earlier such work, and notes whether the disk took it. */
  onDisk(work: () => Promise<void>): Promise<void> {
    const done = this.diskWork.then(work);
    this.diskWork = done
      .then(() => null, storageFaultOf)
      .then((fault) => {
        this.storageFault = fault;
        this.around.onChange();
      });
    return done;
  }

  /** Removes accepted entries from disk. `storeRecords` must first make their records safe. */
  async releaseAccepted(storeRecords: () => Promise<void>): Promise<void> {
    const count = this.accepted.length;
    await storeRecords();
    this.outboxFiles.drop(this.accepted.splice(0, count));
  }

  storeSoon(afterMs = 0): void {
    if (!this.storeAlarm.isSet) this.storeAlarm.set(afterMs);
  }

  /** Stores what it can; the rest will be fetched again. */
  async close(): Promise<void> {
    await this.store().catch(() => {});
    this.storeAlarm.clear();
  }

  /** Brings the disk up to date with memory. */
  private store(): Promise<void> {
    return this.onDisk(async () => {
      await this.releaseAccepted(() => this.confirmed.store());
      await this.outboxFiles.update();
      await this.confirmed.tidy();
    });
  }

  // Waiting entries hold only changed fields. If their record arrives purged, it keeps its content.
  private accept(entity: Entity, record: Stored): boolean {
    const { id } = record;
    const isNeeded = isStub(record) && this.outbox.entriesFor({ entity, id }).length > 0;
    const content = isNeeded && whole(this.view.get(entity, id));
    if (!content) return this.confirmed.accept(entity, record);
    const { version, updatedAt } = record;
    return this.confirmed.accept(entity, { ...content, version, updatedAt, deleted: true });
  }

  private show(entries: OutboxEntry[]): void {
    this.view.refresh(recordsOf(entries));
    this.around.onChange();
  }
}
