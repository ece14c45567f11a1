import { STREAM_TIMING, type Hello } from '@gtd/core/wire/sync';
import type { Session } from '../accounts/auth';
import { unauthorized } from '../http/errors';
import type { Services } from '../services';
import { pageJson, type TextPage } from './pages';
import { readPage, type Position } from './pull';
import type { StreamSocket } from './StreamSocket';
import type { Turns } from './Turns';

// Smaller than a pull's page, since it stays in memory for as long as the client does not read it.
const STREAM_PAGE_BYTES = 256 * 1024;

/** A page as the stream sends it. */
export const changesMessage = (page: TextPage) => pageJson(page, '"type":"changes",');

/**
 * The pull, pushed to one device. It remembers a position and never a queue: a device that falls
 * behind is sent the next page from the database once it has taken the last.
 */
export class Feed {
  private position: Position;
  private greeted = false;
  /** Whether the database may hold something past the position. */
  private behind = true;
  private reading = false;
  private sent = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly turns: Turns,
    readonly socket: StreamSocket,
    readonly session: Session,
    private readonly hello: Hello,
  ) {
    this.position = { cursor: hello.cursor, mark: hello.mark };
    const expiry = setTimeout(
      () => socket.fail(unauthorized()),
      session.expiresAt - services.now(),
    );
    const ping = setInterval(() => {
      if (this.isLive()) socket.offer({ type: 'ping' });
    }, STREAM_TIMING.pingMs);
    socket.onClose(() => {
      clearTimeout(expiry);
      clearInterval(ping);
    });
  }

  get deviceId(): string {
    return this.hello.deviceId;
  }

  /** Throws if the stream's token is no longer good. */
  async verify(): Promise<void> {
    await this.services.auth.verify(this.hello.token);
  }

  /** Sends a commit's own page, without reading it back, if the device has all before it. */
  hand(follows: string, page: TextPage, message: () => Buffer) {
    const caughtUp = !this.behind && !this.reading && this.position.mark === follows;
    if (caughtUp && !this.socket.congested && this.isLive()) this.send(page, message());
  }

  /** Makes sure that the device gets the write with this mark, or without one, whatever is new. */
  async catchUp(mark?: string): Promise<void> {
    if (mark !== undefined && mark === this.position.mark && !this.behind) return;
    this.behind = true;
    if (this.reading) return;
    this.reading = true;
    try {
      while (this.behind) {
        if (this.socket.congested) await this.sent;
        await this.turns.take(this.session.userId, () => this.sendNextPage());
      }
    } catch (error) {
      this.socket.fail(error);
    }
    this.reading = false;
  }

  private async sendNextPage() {
    this.behind = false;
    if (!this.isLive()) return;
    const page = await readPage(
      this.services,
      this.session.userId,
      this.position,
      STREAM_PAGE_BYTES,
    );
    if (page.more) this.behind = true;
    if (page.changes.length > 0 || !this.greeted) this.send(page, changesMessage(page));
    this.greeted = true;
  }

  private send({ cursor, mark }: TextPage, message: Buffer) {
    this.position = { cursor: String(cursor), mark };
    this.sent = this.socket.send(message);
  }

  /** Whether the stream is still open. It closes here if its token has expired. */
  private isLive(): boolean {
    if (this.session.expiresAt <= this.services.now()) this.socket.fail(unauthorized());
    return this.socket.open;
  }
}
