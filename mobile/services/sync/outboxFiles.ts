import type { StoredFiles, SyncFiles } from './accountStorage';
import { laterMark } from './checkpoint';
import { splitIntoFiles, weigh } from './chunks';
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

/** The Outbox on disk: numbered files in the order of sending, each with whole user actions. */
export class OutboxFiles {
  /** The latest mark in the files that were read at start. */
  readonly storedMark: string | undefined;
  private readonly contents = new Map<number, Set<OutboxEntry>>();
  private readonly homes = new Map<OutboxEntry, number>();
  private readonly outdated = new Set<number>();
  private readonly abandoned = new Map<number, UnfinishedFile>();
  private lowestNewlyOutdated = Infinity;
  private first = 0;
  private last = 0;

  constructor(
    private readonly files: SyncFiles,
    stored: StoredFiles,
    private readonly currentMark: () => string | undefined,
  ) {
    const unfinished = stored<UnfinishedFile>('unfinished');
    for (const [first, range] of unfinished) {
      this.abandoned.set(first, range);
      this.reserve(first, range.last);
    }
    for (const [number, { mark, entries }] of stored<OutboxFile>('outbox')) {
      if (unfinished.some(([first, { last }]) => number >= first && number <= last)) continue;
      this.reserve(number, number);
      this.adopt(number, entries);
      this.storedMark = laterMark(this.storedMark, mark);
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
      // Only one key is atomic, so what needs several counts from the moment its notice is gone.
      if (runs.length > 1) await this.files.write('unfinished', first, range);
      for (const [index, run] of runs.entries()) await this.write(first + index, run);
      if (runs.length > 1) await this.files.remove('unfinished', first);
    } catch (error) {
      this.abandoned.set(first, range);
      throw error;
    }
    runs.forEach((run, index) => this.adopt(first + index, run));
  }

  /** Has the next `update` store these entries as they now are. */
  touch(entries: Iterable<OutboxEntry>): void {
    for (const entry of entries) {
      const number = this.homes.get(entry);
      if (number !== undefined) this.outdate(number);
    }
  }

  /** Has the next `update` remove these entries. */
  drop(entries: Iterable<OutboxEntry>): void {
    for (const entry of entries) {
      const number = this.homes.get(entry);
      if (number === undefined) continue;
      this.homes.delete(entry);
      this.contents.get(number)?.delete(entry);
      this.outdate(number);
    }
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
    const entries = [...(this.contents.get(number) ?? [])];
    this.outdated.delete(number);
    if (entries.length === 0) this.contents.delete(number);
    try {
      await (entries.length > 0
        ? this.write(number, entries)
        : this.files.remove('outbox', number));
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
    const content: OutboxFile = { mark: this.currentMark(), entries };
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
    this.contents.set(number, new Set(entries));
    for (const entry of entries) this.homes.set(entry, number);
  }
}
