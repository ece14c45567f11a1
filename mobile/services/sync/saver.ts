import type { Edit } from '@gtd/core/records/edits';
import { isEntity } from '@gtd/core/records/entities';
import { getLive } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import type { Change } from '@gtd/core/wire/sync';
import type { Surroundings } from './engine';
import { keyOf, type OutboxEntry } from './entry';
import { entriesFor, importedEntry, type Occasion } from './entryFor';
import type { LocalCopy } from './localCopy';
import { hidesNewerText } from './overlay';

interface Group {
  entries: OutboxEntry[];
  /** Resolves once the entries are on disk. */
  written: Promise<void>;
}

/** Turns user actions into stored Outbox entries. Actions saved during a write share the next one. */
export class Saver {
  private waiting: Group | undefined;
  private lastWrite: Promise<void> | undefined;

  /** `onWritten` is called when a write has ended, well or not. */
  constructor(
    private readonly around: Surroundings,
    private readonly local: LocalCopy,
    private readonly onWritten: () => void,
  ) {}

  async save(edits: readonly Edit[]): Promise<void> {
    const occasion = this.occasion();
    for (const edit of edits) this.checkAnswer(edit);
    // An edit builds on those before it, which are not in the Outbox yet.
    const queues = new Map<string, readonly OutboxEntry[]>();
    const all: OutboxEntry[] = [];
    for (const edit of edits) {
      const key = keyOf(edit);
      const { confirmed, entries: stored } = this.local.layersOf(edit);
      const entries = queues.get(key) ?? stored;
      const made = entriesFor(edit, { confirmed, entries }, occasion);
      queues.set(key, [...entries, ...made]);
      all.push(...made);
    }
    return this.store(all);
  }

  async saveImported(changes: readonly Change[]): Promise<void> {
    const occasion = this.occasion();
    const entries = changes.map((change) =>
      importedEntry(change, this.local.view.get(change.entity, change.record.id), occasion),
    );
    return this.store(entries);
  }

  /** Resolves when no save is under way. */
  async finish(): Promise<void> {
    while (this.lastWrite) await this.lastWrite.catch(() => {});
  }

  private occasion(): Occasion {
    const { user, newId, clock } = this.around;
    const isUnsent = (entry: OutboxEntry) => this.local.outbox.stageOf(entry) !== 'maybeSent';
    return { userId: user.id, newId, now: clock.now().toISOString(), isUnsent };
  }

  /**
   * While the text that won is hidden under the user's own, a notice shows the wrong two sides, and
   * either answer could drop the lines that the user chose.
   */
  private checkAnswer({ op, entity, id }: Edit): void {
    const { local } = this;
    const notice = op === 'delete' && entity === 'conflict' && getLive(local.view, entity, id);
    if (!notice || !isEntity(notice.entity)) return;
    const layers = local.layersOf({ entity: notice.entity, id: notice.recordId });
    if (Object.keys(notice.losingFields).some((field) => hidesNewerText(layers, field))) {
      throw new InvalidInput('Your last edit of this text has not synced yet. Choose once it has.');
    }
  }

  private async store(entries: OutboxEntry[]): Promise<void> {
    // What is already on screen may not be on disk yet, and the caller is to hear how that ends.
    if (entries.length === 0) return this.lastWrite;

    const group = (this.waiting ??= this.startGroup());
    for (const entry of entries) group.entries.push(entry);
    this.local.add(entries);
    return group.written;
  }

  // A group fails with the one before it, because its edits may be built on that one's.
  private startGroup(): Group {
    const entries: OutboxEntry[] = [];
    const write = async (before: Promise<void> | undefined) => {
      try {
        await before;
        this.waiting = undefined;
        await this.local.outboxFiles.add(entries, 'behind');
        if (this.lastWrite === written) this.lastWrite = undefined;
        this.local.markStored(entries);
      } catch (error) {
        if (this.lastWrite === written) this.lastWrite = this.waiting = undefined;
        this.local.remove(entries);
        throw error;
      } finally {
        this.onWritten();
      }
    };
    const written = write(this.lastWrite);
    this.lastWrite = written;
    return { entries, written };
  }
}
