import type { Edit } from '@gtd/core/records/edits';
import type { Change } from '@gtd/core/wire/sync';
import { baseAfter, refOf, replacementFor, type OutboxEntry } from './entry';
import { entryFor } from './entryFor';
import { importedEntry } from './importedEntry';
import type { LocalCopy } from './localCopy';
import { keyOf } from './tables';

interface Group {
  entries: OutboxEntry[];
  /** Resolves once the entries are on disk. */
  written: Promise<void>;
}

export interface SaverOptions {
  userId: string;
  newId: () => string;
  now: () => Date;
  onStored: () => void;
}

/** Turns user actions into stored Outbox entries. Actions saved during a write share the next one. */
export class Saver {
  private waiting: Group | undefined;
  private lastWrite: Promise<void> | undefined;

  constructor(
    private readonly local: LocalCopy,
    private readonly options: SaverOptions,
  ) {}

  async save(edits: readonly Edit[]): Promise<void> {
    return this.store(this.entriesFor(edits));
  }

  async saveImported(changes: readonly Change[]): Promise<void> {
    const { newId, now } = this.options;
    const createdAt = now().toISOString();
    const entries = changes.map((change) => {
      const base = this.local.baseOf({ entity: change.entity, id: change.record.id });
      return importedEntry(change, base, { id: newId(), createdAt });
    });
    return this.store(entries);
  }

  private async store(entries: OutboxEntry[]): Promise<void> {
    // What is already on screen may not be on disk yet, and the caller is to hear how that ends.
    if (entries.length === 0) return this.lastWrite;

    const group = (this.waiting ??= this.startGroup());
    for (const entry of entries) group.entries.push(entry);
    this.local.addUnstored(entries);
    return group.written;
  }

  /** Resolves when no save is under way. */
  async finish(): Promise<void> {
    while (this.lastWrite) await this.lastWrite.catch(() => {});
  }

  private entriesFor(edits: readonly Edit[]): OutboxEntry[] {
    const { userId, newId, now } = this.options;
    const stamp = { userId, newId, now: now().toISOString() };
    const latest = new Map<string, OutboxEntry>();
    return edits.flatMap((edit) => {
      const earlier = latest.get(keyOf(edit));
      const base = earlier ? baseAfter(earlier) : this.local.baseOf(edit);
      const entry = entryFor(edit, base, stamp);
      if (!entry) return [];
      latest.set(keyOf(edit), entry);
      return earlier ? entry : this.inPlaceOfRejected(entry);
    });
  }

  // A delete can't carry the rejected entry's values, so it waits behind it like any later entry.
  private inPlaceOfRejected(entry: OutboxEntry): OutboxEntry {
    const queue = this.local.outbox.entriesFor(refOf(entry));
    return queue[0]?.failure?.rejected && entry.op === 'upsert'
      ? replacementFor(queue, entry)
      : entry;
  }

  // A group fails with the one before it, because its payloads may be built on that one's.
  private startGroup(): Group {
    const entries: OutboxEntry[] = [];
    const written: Promise<void> = (this.lastWrite ?? Promise.resolve())
      .then(() => {
        this.waiting = undefined;
        return this.local.outboxFiles.add(entries, 'behind');
      })
      .then(
        () => {
          if (this.lastWrite === written) this.lastWrite = undefined;
          this.local.markStored(entries);
          this.options.onStored();
        },
        (error: unknown) => {
          if (this.lastWrite === written) this.lastWrite = this.waiting = undefined;
          this.local.takeBack(entries);
          throw error;
        },
      );
    this.lastWrite = written;
    return { entries, written };
  }
}
