import type { Edit } from '@gtd/core/records/edits';
import { isEntity } from '@gtd/core/records/entities';
import { getLive } from '@gtd/core/records/reader';
import { InvalidInput } from '@gtd/core/records/validation';
import type { Change } from '@gtd/core/wire/sync';
import type { OutboxEntry } from './entry';
import { entriesFor } from './entryFor';
import { importedEntry } from './importedEntry';
import type { LocalCopy } from './localCopy';
import { hidesNewerText } from './overlay';
import { keyOf } from './tables';

interface Group {
  entries: OutboxEntry[];
  /** Resolves once the entries are on disk. */
  written: Promise<void>;
}

export interface SaverOptions {
  local: LocalCopy;
  userId: string;
  newId: () => string;
  now: () => Date;
  /** Called when a write has ended, well or not. */
  onWritten: () => void;
}

/** Turns user actions into stored Outbox entries. Actions saved during a write share the next one. */
export class Saver {
  private waiting: Group | undefined;
  private lastWrite: Promise<void> | undefined;

  constructor(private readonly options: SaverOptions) {}

  async save(edits: readonly Edit[]): Promise<void> {
    const { local, userId, newId, now } = this.options;
    const isUnsent = (entry: OutboxEntry) => local.outbox.stageOf(entry) !== 'maybeSent';
    const occasion = { userId, newId, now: now().toISOString(), isUnsent };
    for (const edit of edits) this.checkAnswer(edit);
    // An edit builds on those before it, which are not in the Outbox yet.
    const queues = new Map<string, readonly OutboxEntry[]>();
    const entries = edits.flatMap((edit) => {
      const { confirmed, entries: stored } = local.layersOf(edit);
      const entries = queues.get(keyOf(edit)) ?? stored;
      const made = entriesFor(edit, { confirmed, entries }, occasion);
      queues.set(keyOf(edit), [...entries, ...made]);
      return made;
    });
    return this.store(entries);
  }

  async saveImported(changes: readonly Change[]): Promise<void> {
    const { local, newId, now } = this.options;
    const createdAt = now().toISOString();
    const entries = changes.map((change) => {
      const held = local.view.get(change.entity, change.record.id);
      return importedEntry(change, held, { id: newId(), createdAt });
    });
    return this.store(entries);
  }

  /** Resolves when no save is under way. */
  async finish(): Promise<void> {
    while (this.lastWrite) await this.lastWrite.catch(() => {});
  }

  /**
   * While the text that won is hidden under the user's own, a notice shows the wrong two sides, and
   * either answer could drop the lines that the user chose.
   */
  private checkAnswer({ op, entity, id }: Edit): void {
    const { local } = this.options;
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
    this.options.local.add(entries);
    return group.written;
  }

  // A group fails with the one before it, because its edits may be built on that one's.
  private startGroup(): Group {
    const { local, onWritten } = this.options;
    const entries: OutboxEntry[] = [];
    const written: Promise<void> = (this.lastWrite ?? Promise.resolve())
      .then(() => {
        this.waiting = undefined;
        return local.outboxFiles.add(entries, 'behind');
      })
      .then(
        () => {
          if (this.lastWrite === written) this.lastWrite = undefined;
          local.markStored(entries);
          onWritten();
        },
        (error: unknown) => {
          if (this.lastWrite === written) this.lastWrite = this.waiting = undefined;
          local.remove(entries);
          onWritten();
          throw error;
        },
      );
    this.lastWrite = written;
    return { entries, written };
  }
}
