import { hasFailed, keyOf, refOf, type OutboxEntry, type RecordRef } from './entry';

/** How far an entry has come. One that was read from disk may have been sent before. */
type Stage = 'storing' | 'unsent' | 'maybeSent';

/** The entries that wait for the server, in memory, in the order of sending. */
export class Outbox {
  /** The entries of each record that has any. */
  readonly queues = new Map<string, OutboxEntry[]>();
  private readonly stages = new Map<OutboxEntry, Stage>();
  private failedList: OutboxEntry[] | undefined;

  /** The entries that have used up their attempts. The list is found again only after a failure. */
  get failed(): readonly OutboxEntry[] {
    return (this.failedList ??= [...this.entries()].filter(hasFailed));
  }

  entries(): Iterable<OutboxEntry> {
    return this.stages.keys();
  }

  entriesFor(ref: RecordRef): readonly OutboxEntry[] {
    return (this.queues.size > 0 && this.queues.get(keyOf(ref))) || [];
  }

  /** Undefined once the entry has left the Outbox. */
  stageOf(entry: OutboxEntry): Stage | undefined {
    return this.stages.get(entry);
  }

  /** Whether an entry is not on disk yet, or is about to be replaced by one that is being stored. */
  awaitsWrite(entry: OutboxEntry): boolean {
    if (this.stageOf(entry) === 'storing') return true;
    return this.entriesFor(refOf(entry)).some(({ replaces }) => replaces?.includes(entry.id));
  }

  advance(entries: readonly OutboxEntry[], stage: Stage): void {
    for (const entry of entries) if (this.stages.has(entry)) this.stages.set(entry, stage);
  }

  append(entries: readonly OutboxEntry[], stage: Stage): void {
    for (const entry of entries) {
      const key = keyOf(refOf(entry));
      const queue = this.queues.get(key);
      if (queue) queue.push(entry);
      else this.queues.set(key, [entry]);
      this.stages.set(entry, stage);
      if (entry.failure) this.failedList = undefined;
    }
  }

  prepend(entries: readonly OutboxEntry[]): void {
    const others = [...this.stages];
    this.stages.clear();
    this.queues.clear();
    this.append(entries, 'maybeSent');
    for (const [entry, stage] of others) this.append([entry], stage);
  }

  amend(entry: OutboxEntry, values: Partial<OutboxEntry>): void {
    if (Object.assign(entry, values).failure) this.failedList = undefined;
  }

  remove(entries: readonly OutboxEntry[]): void {
    for (const entry of entries) {
      if (!this.stages.delete(entry)) continue;
      const key = keyOf(refOf(entry));
      const queue = this.queues.get(key) ?? [];
      queue.splice(queue.indexOf(entry), 1);
      if (queue.length === 0) this.queues.delete(key);
      if (entry.failure) this.failedList = undefined;
    }
  }
}
