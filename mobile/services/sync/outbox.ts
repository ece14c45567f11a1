import type { FailedEntry } from './contract';
import { hasFailed, refOf, type OutboxEntry } from './entry';
import { keyOf, type RecordRef } from './tables';

/** The entries that wait for the server, in memory, in the order of sending. */
export class Outbox {
  private byId = new Map<string, OutboxEntry>();
  private byRecord = new Map<string, OutboxEntry[]>();
  private readonly failedById = new Map<string, FailedEntry>();
  private failedList: FailedEntry[] | undefined;

  entries(): Iterable<OutboxEntry> {
    return this.byId.values();
  }

  get(entryId: string): OutboxEntry | undefined {
    return this.byId.get(entryId);
  }

  entriesFor(ref: RecordRef): readonly OutboxEntry[] {
    return (this.byRecord.size > 0 && this.byRecord.get(keyOf(ref))) || [];
  }

  get recordCount(): number {
    return this.byRecord.size;
  }

  /** The entries that have used up their attempts. The list is the same object until it changes. */
  get failed(): readonly FailedEntry[] {
    return (this.failedList ??= [...this.failedById.values()]);
  }

  append(entries: Iterable<OutboxEntry>): void {
    for (const entry of entries) {
      const key = keyOf(refOf(entry));
      const queue = this.byRecord.get(key);
      if (queue) queue.push(entry);
      else this.byRecord.set(key, [entry]);
      this.byId.set(entry.id, entry);
      this.listIfFailed(entry);
    }
  }

  prepend(entries: OutboxEntry[]): void {
    const all = entries.concat([...this.byId.values()]);
    this.byId = new Map();
    this.byRecord = new Map();
    this.append(all);
  }

  remove(entries: Iterable<OutboxEntry>): void {
    for (const entry of entries) {
      if (!this.byId.delete(entry.id)) continue;
      const key = keyOf(refOf(entry));
      const queue = this.byRecord.get(key) ?? [];
      queue.splice(queue.indexOf(entry), 1);
      if (queue.length === 0) this.byRecord.delete(key);
      this.unlist(entry);
    }
  }

  setAttempts(entry: OutboxEntry, attempts: number, failure: OutboxEntry['failure']): void {
    Object.assign(entry, { attempts, failure });
    this.unlist(entry);
    this.listIfFailed(entry);
  }

  private listIfFailed(entry: OutboxEntry): void {
    if (!hasFailed(entry) || !entry.failure) return;
    this.failedById.set(entry.id, {
      entryId: entry.id,
      ...refOf(entry),
      payload: { ...entry.payload },
      error: entry.failure.error,
    });
    this.failedList = undefined;
  }

  private unlist(entry: OutboxEntry): void {
    if (this.failedById.delete(entry.id)) this.failedList = undefined;
  }
}
