import type { Page, PullQuery } from '@gtd/core/wire/sync';
import { BackendError, CLIENT_CODES } from '../api/backendError';
import { askHealth, unlessInterrupted, type SyncClient } from './calls';
import type { LocalCopy } from './localCopy';
import { pullTimeout } from './pacing';

/** After a timeout pages are this small: at 8 KB a second one arrives in time, even uncompressed. */
const SLOW_PAGE = 200;

/** Takes in the server's changes, by pull or from the stream. */
export class Puller {
  /** Records received since the app started. */
  received = 0;
  private timeouts = 0;
  private streamPages = 0;
  /** The cursor's mark, once the server has confirmed that it is in its history. */
  private vouched: string | undefined;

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
    const { cursor, cursorMark } = this.local.confirmed.checkpoint;
    if (await this.fetch({ cursor, mark: cursorMark, limit: 1 }, signal)) this.vouched = cursorMark;
  }

  get isCursorInDoubt(): boolean {
    const { cursorMark, mark } = this.local.confirmed.checkpoint;
    return cursorMark !== undefined && cursorMark !== mark && cursorMark !== this.vouched;
  }

  /** The server has accepted a push with this mark. */
  noteAccepted(mark: string | undefined): void {
    if (mark === this.local.confirmed.checkpoint.cursorMark) this.vouched = mark;
  }

  /** Pulls one page, and says whether more wait. It is dropped if the stream has overtaken it. */
  async pull(signal: AbortSignal): Promise<boolean> {
    const { cursor, mark } = this.local.confirmed.checkpoint;
    const { streamPages } = this;
    const limit = this.timeouts > 0 ? SLOW_PAGE : undefined;
    const page = await this.fetch({ cursor, mark, limit }, signal);
    if (!page) return true;
    if (streamPages !== this.streamPages) return false;
    if (!page.more) this.timeouts = 0;
    this.take(page);
    return page.more;
  }

  takeFromStream(page: Page): void {
    this.streamPages++;
    this.take(page);
  }

  private take(page: Page): void {
    this.received += page.changes.length;
    this.local.takePage(page);
    this.onPage(page);
  }

  /** Gives no page if that took too long although the backend answers: slow is not offline. */
  private async fetch(query: PullQuery, signal: AbortSignal): Promise<Page | undefined> {
    const limits = { signal, timeout: pullTimeout(this.timeouts) };
    try {
      return await unlessInterrupted(signal, () => this.client.pull(query, limits));
    } catch (error) {
      if (!(error instanceof BackendError) || error.code !== CLIENT_CODES.timedOut) throw error;
      this.timeouts++;
      return void (await askHealth(this.client, signal));
    }
  }
}
