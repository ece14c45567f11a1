import type { Surroundings } from './engine';
import { recoveryEntry } from './entryFor';
import type { LocalCopy } from './localCopy';
import type { Saver } from './saver';

/** `queue` until every confirmed record is safe in the Outbox; `clear` while their files go. */
type Stage = 'queue' | 'clear';

interface RecoveryFile {
  count: number;
  stage?: Stage;
}

/**
 * What a device does on learning that the server was restored from a backup: it offers all that it
 * holds again, and starts afresh. Each step can be repeated after a kill or a failed write.
 */
export class Recovery {
  /** How many recoveries this device has been through. */
  count: number;
  private stage: Stage | undefined;

  constructor(
    private readonly around: Surroundings,
    private readonly local: LocalCopy,
    private readonly saver: Saver,
  ) {
    const file = around.files.take<RecoveryFile>('recovery')[0]?.content;
    this.count = file?.count ?? 0;
    this.stage = file?.stage;
    // What is left of the files may be older copies, which must not be offered as current.
    if (this.stage === 'clear') local.confirmed.forget();
  }

  get isDue(): boolean {
    return this.stage !== undefined;
  }

  /**
   * The name under which the device pushes. It changes with each recovery, so that a request from
   * before, which the restored server gets late, is judged like another device's and not obeyed.
   */
  get senderId(): string {
    const { deviceId } = this.around;
    return this.count > 0 ? `${deviceId}~${this.count}` : deviceId;
  }

  /** Notes that the server has answered `rewound`. */
  begin(): void {
    this.stage ??= 'queue';
  }

  /** Must finish before anything more is sent or received. */
  run(): Promise<void> {
    const { local } = this;
    return local.onDisk(async () => {
      if (this.stage === 'queue') {
        await this.enter('queue');
        await local.releaseAccepted(() => this.queueConfirmed());
        await this.forgetVersions();
        await this.enter('clear');
      }
      await local.confirmed.eraseFiles();
      await this.enter(undefined);
    });
  }

  private async enter(stage: Stage | undefined): Promise<void> {
    const file: RecoveryFile = { count: this.count, stage };
    await this.around.files.write('recovery', 0, file);
    this.stage = stage;
  }

  private async queueConfirmed(): Promise<void> {
    const { confirmed, outbox, outboxFiles } = this.local;
    const occasion = { newId: this.around.newId, now: this.around.clock.now().toISOString() };
    const entries = confirmed.all().map((change) => recoveryEntry(change, occasion));
    if (entries.length === 0) return;
    await outboxFiles.add(entries, 'ahead');
    outbox.prepend(entries);
  }

  private async forgetVersions(): Promise<void> {
    const { local, saver } = this;
    for (const entry of local.outbox.entries()) entry.version = 0;
    local.confirmed.forget();
    this.count++;
    await saver.finish();
    for (const entry of local.outbox.entries()) local.outboxFiles.touch(entry);
    await local.outboxFiles.update();
  }
}
