import type { Entity, Stored } from '@gtd/core/records/types';
import { FILE_WEIGHT, splitIntoFiles, weigh, type SyncFiles } from './accountStorage';

/** Files that hold less than this of current records are worth folding together. */
const THIN_WEIGHT = FILE_WEIGHT / 2;
const FILES_PER_FOLD = 16;

/** How far into the server's history this device has come. */
export interface Checkpoint {
  cursor?: string;
  /** The mark of the page that gave the cursor. */
  cursorMark?: string;
  /** The latest mark seen, in a page or in a push's reply. */
  mark?: string;
  /** Whether a first sync has ever reached its last page. */
  hasSynced?: boolean;
  /** The kinds of record that the app knew when it moved the cursor. It passed over any others. */
  entities?: readonly string[];
  /** Set once the device has purged a tombstone by itself. */
  hasPurged?: boolean;
}

/** The checkpoint from which every record is fetched again. */
export const fromTheStart = ({ mark, hasSynced }: Checkpoint): Checkpoint => ({ mark, hasSynced });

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
  /** To be folded whatever its weight: it is damaged, or holds content that was purged. */
  isCondemned: boolean;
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
  private nextNumber = 0;

  constructor(private readonly files: SyncFiles) {}

  /** Takes over the stored files. Gives every copy of a record in them, and where to sync from. */
  load(): { slots: Slot[]; checkpoint: Checkpoint } {
    for (const { number, content } of this.files.take<RecordsFile>('records', isSound)) {
      const slots = content?.records.map(([entity, record]) => createSlot(entity, record)) ?? [];
      this.adopt(number, slots, content?.checkpoint ?? this.checkpoint).isCondemned = !content;
    }
    const slots = [...this.all].flatMap((file) => file.slots);
    const isWhole = ![...this.all].some((file) => file.isCondemned);
    const { checkpoint } = this;
    return {
      slots,
      checkpoint: isWhole ? checkpoint : { mark: checkpoint.mark, hasSynced: false },
    };
  }

  /** Has the next folds remove every file with such a copy. */
  condemn(isUnwanted: (slot: Slot) => boolean): void {
    for (const file of this.all) file.isCondemned ||= file.slots.some(isUnwanted);
  }

  /** Notes that a higher version has taken this one's place. */
  retire(slot: Slot): void {
    slot.replaced = true;
    if (slot.file) slot.file.currentWeight -= weightOf(slot);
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
      this.adopt(this.nextNumber, run, content.checkpoint);
    }
  }

  /**
   * Folds some files into full ones, if that is due, and says whether it was. Every retired slot's
   * successor must be on disk.
   */
  async fold(): Promise<boolean> {
    const condemned = [...this.all].filter((file) => file.isCondemned);
    const thin = [...this.all].filter((file) => file.currentWeight < THIN_WEIGHT);
    if (condemned.length === 0 && thin.length < FILES_PER_FOLD) return false;
    const folded = (condemned.length > 0 ? condemned : thin).slice(0, FILES_PER_FOLD);
    const current = folded.flatMap((file) =>
      file.slots.filter((slot) => !slot.replaced && slot.file === file),
    );
    await this.append(current, this.checkpoint);
    await this.removeFiles(folded);
    return true;
  }

  async erase(): Promise<void> {
    await this.removeFiles([...this.all]);
    this.checkpoint = {};
  }

  private adopt(number: number, slots: Slot[], checkpoint: Checkpoint): LogFile {
    const file = { number, slots, currentWeight: 0, isCondemned: false };
    for (const slot of slots) {
      slot.file = file;
      if (!slot.replaced) file.currentWeight += weightOf(slot);
    }
    this.all.add(file);
    this.nextNumber = number + 1;
    this.checkpoint = checkpoint;
    return file;
  }

  private async removeFiles(files: LogFile[]): Promise<void> {
    for (const file of files) {
      await this.files.remove('records', file.number);
      this.all.delete(file);
    }
  }
}
