import type { Page, PullQuery } from '@gtd/core/wire/sync';
import { BackendError, CLIENT_CODES } from '../api/backendError';
import { unlessInterrupted, type SyncClient } from './connection';
import type { LocalCopy } from './localCopy';
import { pullTimeout } from './pacing';

/** Takes in the server's changes, by pull or from the stream. */
export class Puller {
  /** Records received since the app started. */
  received = 0;
  private timeouts = 0;
  private cursorInDoubt = true;

  constructor(
    private readonly local: LocalCopy,
    private readonly client: SyncClient,
    private readonly onPage: (page: Page) => void,
  ) {}

  /**
   * A stream's last page and a push's reply can cross. If the server was restored between the two,
   * it knows the latest mark but not the cursor's, and only asking with that one brings it out.
   */
  async vouchForCursor(signal: AbortSignal): Promise<void> {
    const { cursor, cursorMark, mark } = this.local.confirmed.checkpoint;
    if (this.cursorInDoubt && cursorMark && cursorMark !== mark) {
      await this.fetch({ cursor, mark: cursorMark, limit: 1 }, signal);
    }
    this.cursorInDoubt = false;
  }

  /** Pulls one page, and says whether more wait. It is dropped if the stream has overtaken it. */
  async pull(signal: AbortSignal): Promise<boolean> {
    const { cursor, mark } = this.local.confirmed.checkpoint;
    const page = await this.fetch({ cursor, mark }, signal);
    if (this.cursorInDoubt) return false;
    if (!page.more) this.timeouts = 0;
    this.take(page);
    return page.more;
  }

  takeFromStream(page: Page): void {
    this.cursorInDoubt = true;
    this.take(page);
  }

  private take(page: Page): void {
    this.received += page.changes.length;
    this.local.takePage(page);
    this.onPage(page);
  }

  private async fetch(query: PullQuery, signal: AbortSignal): Promise<Page> {
    const limits = { signal, timeout: pullTimeout(this.timeouts) };
    try {
      return await unlessInterrupted(signal, () => this.client.pull(query, limits));
    } catch (error) {
      if (error instanceof BackendError && error.code === CLIENT_CODES.timedOut) this.timeouts++;
      throw error;
    }
  }
}
