import { isStub } from '@gtd/core/records/reader';
import { ENTITIES, isEntity } from '@gtd/core/records/entities';
import type { Entity, Stored } from '@gtd/core/records/types';
import { withDefaults } from '@gtd/core/records/versions';
import type { Change, Page } from '@gtd/core/wire/sync';
import type { SyncFiles } from './accountStorage';
import { createSlot, fromTheStart, RecordLog, type Checkpoint, type Slot } from './recordLog';
import { createTables } from './view';

/** The later of two marks. A tie keeps `held`: if they differ, sending it reveals the restore. */
export function laterMark(held: string | undefined, seen: string | undefined): string | undefined {
  if (!held || !seen) return held ?? seen;
  return parseInt(seen, 10) > parseInt(held, 10) ? seen : held;
}

/** The records as the server last gave them. Memory changes at once; `store` brings the disk up. */
export class ConfirmedCopy {
  checkpoint: Checkpoint;
  private readonly log: RecordLog;
  private slots = createTables<Slot>();
  private unstored: Slot[] = [];

  constructor(files: SyncFiles) {
    this.log = new RecordLog(files);
    const { slots, checkpoint } = this.log.load();
    for (const slot of slots) {
      if (isEntity(slot.entity) && this.isNews(slot.entity, slot.record)) this.place(slot);
      else this.log.retire(slot);
    }
    const { cursor, entities = [] } = checkpoint;
    const hasSkipped = cursor && ENTITIES.some((entity) => !entities.includes(entity));
    this.checkpoint = hasSkipped ? fromTheStart(checkpoint) : checkpoint;
  }

  get(entity: Entity, id: string): Stored | undefined {
    return this.slots[entity].get(id)?.record;
  }

  all(): Change[] {
    return Object.values(this.slots).flatMap((table) => [...table.values()]);
  }

  /** Takes a record if it is news, and says whether it was. */
  accept(entity: Entity, record: Stored): boolean {
    if (!this.isNews(entity, record)) return false;
    const slot = createSlot(entity, record);
    this.place(slot);
    this.unstored.push(slot);
    return true;
  }

  seeMark(seen: string | undefined): void {
    const mark = laterMark(this.checkpoint.mark, seen);
    if (mark !== this.checkpoint.mark) this.checkpoint = { ...this.checkpoint, mark };
  }

  /** Moves the cursor past a page whose records have been accepted. */
  passPage({ cursor, mark: cursorMark, more }: Page): void {
    this.seeMark(cursorMark);
    const held = this.checkpoint;
    const hasSynced = held.hasSynced || !more;
    if (cursor !== held.cursor || cursorMark !== held.cursorMark || hasSynced !== held.hasSynced) {
      this.checkpoint = { ...held, cursor, cursorMark, hasSynced, entities: ENTITIES };
    }
  }

  get isStored(): boolean {
    return this.unstored.length === 0 && this.checkpoint === this.log.checkpoint;
  }

  /** Writes all that was accepted before the call. After a failure, the next call makes up for it. */
  async store(): Promise<void> {
    if (this.isStored) return;
    const slots = this.unstored.filter((slot) => !slot.replaced);
    this.unstored = [];
    try {
      await this.log.append(slots, this.checkpoint);
    } catch (error) {
      this.unstored = slots.filter((slot) => !slot.file).concat(this.unstored);
      throw error;
    }
  }

  /** Frees the space of replaced records, for as long as nothing new comes in. */
  async tidy(): Promise<void> {
    while (this.isStored) if (!(await this.log.fold())) return;
  }

  /** Empties the copy in memory, with its cursor and mark. */
  forget(): void {
    this.slots = createTables();
    this.unstored = [];
    this.checkpoint = { hasSynced: this.checkpoint.hasSynced };
  }

  eraseFiles(): Promise<void> {
    return this.log.erase();
  }

  /** Has `tidy` remove the stored content of the records that are stubs by now. */
  dropPurgedContent(): void {
    this.log.condemn(({ entity, record, replaced }) => {
      const current = replaced && isEntity(entity) && this.get(entity, record.id);
      return !!current && isStub(current) && !isStub(record);
    });
  }

  // The purge raises no version, so a stub and its tombstone take each other's place.
  private isNews(entity: Entity, record: Stored): boolean {
    const held = this.get(entity, record.id);
    if (held?.version === record.version) return isStub(held) !== isStub(record);
    return !held || record.version > held.version;
  }

  private place(slot: Slot): void {
    slot.record = withDefaults(slot.entity, slot.record);
    const table = this.slots[slot.entity];
    const held = table.get(slot.record.id);
    if (held) this.log.retire(held);
    table.set(slot.record.id, slot);
  }
}
