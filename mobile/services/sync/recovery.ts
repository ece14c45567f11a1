import type { Entity, Stored } from '@gtd/core/records/types';
import type { StoredFiles, SyncFiles } from './accountStorage';
import type { OutboxEntry } from './entry';
import type { LocalCopy } from './localCopy';
import type { Saver } from './saver';

/** `queue` until every confirmed record is safe in the Outbox; `clear` while their files go. */
type Stage = 'queue' | 'clear';

export interface RecoveryOptions {
  files: SyncFiles;
  stored: StoredFiles;
  local: LocalCopy;
  saver: Saver;
  newId: () => string;
}

/**
 * What a device does on learning that the server was restored from a backup: it offers all that it
 * holds again, and starts afresh. Each step can be repeated after a kill or a failed write.
 */
export class Recovery {
  /** How many times the versions on screen have lost their meaning since the app started. */
  count = 0;
  private stage: Stage | undefined;

  constructor(private readonly options: RecoveryOptions) {
    this.stage = options.stored<{ stage: Stage }>('recovery')[0]?.[1].stage;
    // What is left of the files may be older copies, which must not be offered as current.
    if (this.stage === 'clear') options.local.confirmed.forget();
  }

  get isDue(): boolean {
    return this.stage !== undefined;
  }

  /** Notes that the server has answered `rewound`. */
  begin(): void {
    this.stage ??= 'queue';
  }

  /** Must finish before anything more is sent or received. */
  run(): Promise<void> {
    const { files, local } = this.options;
    return local.onDisk(async () => {
      if (this.stage === 'queue') {
        await files.write('recovery', 0, { stage: 'queue' });
        await local.releaseAccepted(() => this.queueConfirmed());
        await this.forgetVersions();
        await files.write('recovery', 0, { stage: 'clear' });
        this.stage = 'clear';
      }
      await local.confirmed.eraseFiles();
      await files.remove('recovery', 0);
      this.stage = undefined;
    });
  }

  private async queueConfirmed(): Promise<void> {
    const { confirmed, outbox, outboxFiles } = this.options.local;
    const entries = confirmed.all().map(({ entity, record }) => this.offer(entity, record));
    if (entries.length === 0) return;
    await outboxFiles.add(entries, 'ahead');
    outbox.prepend(entries);
  }

  private async forgetVersions(): Promise<void> {
    const { local, saver } = this.options;
    for (const entry of local.outbox.entries()) entry.version = 0;
    local.confirmed.forget();
    this.count++;
    await saver.finish();
    local.outboxFiles.touch(local.outbox.entries());
    await local.outboxFiles.update();
  }

  private offer(entity: Entity, record: Stored): OutboxEntry {
    return {
      id: this.options.newId(),
      entity,
      entityId: record.id,
      op: record.deleted ? 'delete' : 'upsert',
      payload: record,
      version: 0,
      recover: true,
      createdAt: record.updatedAt,
      attempts: 0,
    };
  }
}
