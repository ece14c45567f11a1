import { hasFailed, refOf, type OutboxEntry } from './entry';
import { keyOf, type RecordRef } from './tables';

/** How far an entry has come. One that was read from disk may have been sent before. */
export type EntryStage = 'storing' | 'unsent' | 'maybeSent';

/** The entries that wait for the server, in memory, in the order of sending. */
export class Outbox {
  private stages = new Map<OutboxEntry, EntryStage>();
  private byRecord = new Map<string, OutboxEntry[]>();
  /** The ids of the entries whose place is taken by one that is being stored. */
  private readonly beingReplaced = new Set<string>();
  private readonly failedSet = new Set<OutboxEntry>();
  private failedList: OutboxEntry[] | undefined;

  /** The entries that have used up their attempts. The list is the same object until it changes. */
  get failed(): readonly OutboxEntry[] {
    return (this.failedList ??= [...this.failedSet]);
  }

  entries(): Iterable<OutboxEntry> {
    return this.stages.keys();
  }

  entriesFor(ref: RecordRef): readonly OutboxEntry[] {
    return (this.byRecord.size > 0 && this.byRecord.get(keyOf(ref))) || [];
  }

  /** The entries of each record that has any. */
  queues(): Iterable<readonly OutboxEntry[]> {
    return this.byRecord.values();
  }

  get recordCount(): number {
    return this.byRecord.size;
  }

  /** Undefined once the entry has left the Outbox. */
  stageOf(entry: OutboxEntry): EntryStage | undefined {
    return this.stages.get(entry);
  }

  /** Whether an entry is not on disk yet, or is about to be replaced by one that is being stored. */
  awaitsWrite(entry: OutboxEntry): boolean {
    return this.stageOf(entry) === 'storing' || this.beingReplaced.has(entry.id);
  }

  advance(entries: readonly OutboxEntry[], stage: EntryStage): void {
    for (const entry of entries) if (this.stages.has(entry)) this.stages.set(entry, stage);
  }

  append(entries: readonly OutboxEntry[], stage: EntryStage): void {
    for (const entry of entries) {
      const key = keyOf(refOf(entry));
      const queue = this.byRecord.get(key);
      if (queue) queue.push(entry);
      else this.byRecord.set(key, [entry]);
      this.stages.set(entry, stage);
      if (stage === 'storing') entry.replaces?.forEach((id) => this.beingReplaced.add(id));
    }
    this.listFailed(entries);
  }

  prepend(entries: readonly OutboxEntry[]): void {
    const others = this.stages;
    this.stages = new Map();
    this.byRecord = new Map();
    this.append(entries, 'maybeSent');
    for (const [entry, stage] of others) this.append([entry], stage);
  }

  remove(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) {
      if (!this.stages.delete(entry)) continue;
      for (const id of [entry.id, ...(entry.replaces ?? [])]) this.beingReplaced.delete(id);
      const key = keyOf(refOf(entry));
      const queue = this.byRecord.get(key) ?? [];
      queue.splice(queue.indexOf(entry), 1);
      if (queue.length === 0) this.byRecord.delete(key);
    }
    this.listFailed(entries);
  }

  /** Brings `failed` up to date with what has happened to these entries. */
  listFailed(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) {
      const isFailed = hasFailed(entry) && this.stages.has(entry);
      if (this.failedSet.delete(entry) || isFailed) this.failedList = undefined;
      if (isFailed) this.failedSet.add(entry);
    }
  }
}
