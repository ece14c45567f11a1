import type { Entity, Stored } from '@gtd/core/records/types';
import type { StoredFiles, SyncFiles } from './accountStorage';
import { fromTheStart, type Checkpoint } from './checkpoint';
import { FILE_WEIGHT, splitIntoFiles, weigh } from './chunks';

/** Files that hold less than this of current records are worth folding together. */
const THIN_WEIGHT = FILE_WEIGHT / 2;
const FILES_PER_FOLD = 16;

/** One version of one confirmed record, and where it is stored. */
export interface Slot {
  entity: Entity;
  record: Stored;
  /** Found only when it is stored, so that showing a page does not wait for it. */
  weight: number | undefined;
  replaced: boolean;
  file: LogFile | undefined;
}

interface LogFile {
  number: number;
  slots: Slot[];
  currentWeight: number;
}

/** A file as it is stored. */
interface RecordsFile {
  checkpoint: Checkpoint;
  records: [Entity, Stored][];
}

export function createSlot(entity: Entity, record: Stored): Slot {
  return { entity, record, weight: undefined, replaced: false, file: undefined };
}

const isSound = ({ checkpoint, records }: RecordsFile) =>
  !!checkpoint && Array.isArray(records) && records.every((pair) => pair?.[1]?.id);

const weightOf = (slot: Slot) => (slot.weight ??= weigh(slot.record));

/**
 * Confirmed records on disk, as files that are written once and never changed, so that storing a
 * change costs the same in any size of account. Of a record's copies the highest version counts,
 * and the last file's checkpoint, so a kill between any two writes leaves a sound log.
 */
export class RecordLog {
  /** The checkpoint that is on disk. */
  checkpoint: Checkpoint = {};
  private readonly all = new Set<LogFile>();
  private readonly thin = new Set<LogFile>();
  /** Files to fold whatever their weight: they are damaged, or hold content that was purged. */
  private readonly condemned = new Set<LogFile>();
  private nextNumber = 0;

  constructor(private readonly files: SyncFiles) {}

  /** Takes over the stored files. Gives every copy of a record in them, and where to sync from. */
  load(stored: StoredFiles): { slots: Slot[]; checkpoint: Checkpoint } {
    const slots = stored<RecordsFile>('records', isSound).flatMap(({ number, content }) => {
      const slots = content?.records.map(([entity, record]) => createSlot(entity, record)) ?? [];
      const file = this.adopt(number, slots, content?.checkpoint ?? this.checkpoint);
      if (!content) this.condemned.add(file);
      this.nextNumber = number + 1;
      return slots;
    });
    if (this.condemned.size === 0) return { slots, checkpoint: this.checkpoint };
    return { slots, checkpoint: { ...fromTheStart(this.checkpoint), hasSynced: false } };
  }

  /** Has the next folds remove every file with such a copy. */
  condemn(isUnwanted: (slot: Slot) => boolean): void {
    for (const file of this.all) if (file.slots.some(isUnwanted)) this.condemned.add(file);
  }

  /** Notes that a higher version has taken this one's place. */
  retire(slot: Slot): void {
    slot.replaced = true;
    if (!slot.file) return;
    slot.file.currentWeight -= weightOf(slot);
    if (slot.file.currentWeight < THIN_WEIGHT) this.thin.add(slot.file);
  }

  /** Every file gets the mark that covers its records, but only the last gets their cursor. */
  async append(slots: Slot[], checkpoint: Checkpoint): Promise<void> {
    const runs = splitIntoFiles(slots, weightOf);
    const partway = { ...this.checkpoint, mark: checkpoint.mark };
    for (const run of runs) {
      const content: RecordsFile = {
        checkpoint: run === runs.at(-1) ? checkpoint : partway,
        records: run.map(({ entity, record }) => [entity, record]),
      };
      await this.files.write('records', this.nextNumber, content);
      this.adopt(this.nextNumber++, run, content.checkpoint);
    }
  }

  get needsFolding(): boolean {
    return this.condemned.size > 0 || this.thin.size >= FILES_PER_FOLD;
  }

  /** Folds some thin files into full ones. Every retired slot's successor must be on disk. */
  async fold(): Promise<void> {
    const folded = [...(this.condemned.size > 0 ? this.condemned : this.thin)].slice(
      0,
      FILES_PER_FOLD,
    );
    const current = folded.flatMap((file) =>
      file.slots.filter((slot) => !slot.replaced && slot.file === file),
    );
    await this.append(current, this.checkpoint);
    await this.removeFiles(folded);
  }

  async erase(): Promise<void> {
    await this.removeFiles([...this.all]);
    this.checkpoint = {};
  }

  private adopt(number: number, slots: Slot[], checkpoint: Checkpoint): LogFile {
    const file = { number, slots, currentWeight: 0 };
    for (const slot of slots) {
      slot.file = file;
      if (!slot.replaced) file.currentWeight += weightOf(slot);
    }
    this.all.add(file);
    if (file.currentWeight < THIN_WEIGHT) this.thin.add(file);
    this.checkpoint = checkpoint;
    return file;
  }

  private async removeFiles(files: LogFile[]): Promise<void> {
    for (const file of files) {
      await this.files.remove('records', file.number);
      this.all.delete(file);
      this.thin.delete(file);
      this.condemned.delete(file);
    }
  }
}
