import { isEntity } from '@gtd/core/records/entities';
import { splitIntoFiles, weigh, type SyncFiles } from './accountStorage';
import type { ConfirmedCopy } from './confirmedCopy';
import type { DamagedValue } from './contract';
import type { OutboxEntry } from './entry';

interface OutboxFile {
  /** The history that the entries' versions belong to, which may be ahead of the stored records. */
  mark?: string;
  entries: OutboxEntry[];
}

/** Says that the Outbox files from this one's number up to `last` don't count yet. */
interface UnfinishedFile {
  last: number;
}

const isEntry = (entry: Partial<OutboxEntry> | null) =>
  !!entry?.id && !!entry.entityId && !!entry.payload && isEntity(entry.entity);

const isSound = ({ entries }: OutboxFile) => Array.isArray(entries) && entries.every(isEntry);

/** The Outbox on disk: numbered files in the order of sending, each with whole user actions. */
export class OutboxFiles {
  /** Values that can't be read. Their numbers stay taken, so nothing overwrites them. */
  damaged: readonly DamagedValue[] = [];
  /** What each file holds on disk, and the file of each entry that is still wanted. */
  private readonly contents = new Map<number, OutboxEntry[]>();
  private readonly homes = new Map<OutboxEntry, number>();
  private readonly outdated = new Set<number>();
  /** Ranges of files whose action was never stored whole. */
  private readonly abandoned = new Map<number, UnfinishedFile>();
  private lowestNewlyOutdated = Infinity;
  private first = 0;
  private last = 0;

  constructor(
    private readonly files: SyncFiles,
    private readonly confirmed: ConfirmedCopy,
  ) {
    for (const { number, content } of files.take<UnfinishedFile>('unfinished')) {
      // If the mark is damaged, the files count: part of an action is better than none of it.
      const last = content?.last ?? number - 1;
      this.abandoned.set(number, { last });
      this.reserve(number, Math.max(number, last));
    }
    const unfinished = [...this.abandoned];
    for (const { number, content, text } of files.take<OutboxFile>('outbox', isSound)) {
      if (unfinished.some(([first, { last }]) => number >= first && number <= last)) continue;
      this.reserve(number, number);
      if (content) this.adopt(number, content.entries);
      else if (text) this.damaged = [...this.damaged, { number, text }];
      // A key with no value is a removal that iOS was killed in.
      else this.outdate(number);
      confirmed.seeMark(content?.mark);
    }
    const replaced = new Set(this.entries().flatMap(({ replaces = [] }) => replaces));
    this.drop(this.entries().filter(({ id }) => replaced.has(id)));
  }

  /** The entries that were read at start, in order, and those added since. */
  entries(): OutboxEntry[] {
    return [...this.homes.keys()];
  }

  /** Stores entries, all or none, behind or ahead of the rest. */
  async add(entries: OutboxEntry[], place: 'behind' | 'ahead'): Promise<void> {
    const runs = splitIntoFiles(entries, weigh);
    const first = place === 'behind' ? this.last + 1 : this.first - runs.length;
    const range = { last: first + runs.length - 1 };
    this.reserve(first, range.last);
    try {
      // Only a single key is written atomically. So an action that needs several files is marked
      // as unfinished first, and a start that finds the mark ignores those files.
      if (runs.length > 1) await this.files.write('unfinished', first, range);
      for (const [index, run] of runs.entries()) await this.write(first + index, run);
      if (runs.length > 1) await this.files.remove('unfinished', first);
    } catch (error) {
      this.abandoned.set(first, range);
      throw error;
    }
    runs.forEach((run, index) => this.adopt(first + index, run));
  }

  /** Has the next `update` store this entry as it now is. */
  touch(entry: OutboxEntry): void {
    const number = this.homes.get(entry);
    if (number !== undefined) this.outdate(number);
  }

  /** Has the next `update` remove these entries. */
  drop(entries: OutboxEntry[]): void {
    for (const entry of entries) {
      this.touch(entry);
      this.homes.delete(entry);
    }
  }

  async removeDamaged(number: number): Promise<void> {
    if (!this.damaged.some((value) => value.number === number)) return;
    await this.files.remove('outbox', number);
    this.damaged = this.damaged.filter((value) => value.number !== number);
  }

  /**
   * Brings the files up to date, always the oldest first: an entry that outlived a later one for
   * its record would put an old value back.
   */
  async update(): Promise<void> {
    await this.removeAbandoned();
    while (this.outdated.size > 0) {
      this.lowestNewlyOutdated = Infinity;
      for (const number of [...this.outdated].sort((a, b) => a - b)) {
        if (this.lowestNewlyOutdated < number) break;
        await this.rewrite(number);
      }
    }
  }

  private async rewrite(number: number): Promise<void> {
    const entries = this.contents.get(number)?.filter((entry) => this.homes.has(entry)) ?? [];
    this.outdated.delete(number);
    if (entries.length > 0) this.contents.set(number, entries);
    else this.contents.delete(number);
    try {
      if (entries.length > 0) await this.write(number, entries);
      else await this.files.remove('outbox', number);
    } catch (error) {
      this.outdate(number);
      throw error;
    }
  }

  private async removeAbandoned(): Promise<void> {
    for (const [first, { last }] of this.abandoned) {
      for (let number = first; number <= last; number++) await this.files.remove('outbox', number);
      await this.files.remove('unfinished', first);
      this.abandoned.delete(first);
    }
  }

  private write(number: number, entries: OutboxEntry[]): Promise<void> {
    const content: OutboxFile = { mark: this.confirmed.checkpoint.mark, entries };
    return this.files.write('outbox', number, content);
  }

  private outdate(number: number): void {
    this.outdated.add(number);
    this.lowestNewlyOutdated = Math.min(this.lowestNewlyOutdated, number);
  }

  private reserve(first: number, last: number): void {
    this.first = Math.min(this.first, first);
    this.last = Math.max(this.last, last);
  }

  private adopt(number: number, entries: OutboxEntry[]): void {
    this.contents.set(number, entries);
    for (const entry of entries) this.homes.set(entry, number);
  }
}
