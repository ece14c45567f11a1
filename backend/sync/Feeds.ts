import { ACCOUNT_LIMITS, LIMITS } from '@gtd/core/limits';
import { CLOSE_CODES } from '@gtd/core/wire/sync';
import type { ServerEvent } from '../events/eventBus';
import { accountDeleted, unauthorized } from '../http/errors';
import { changesMessage, type Feed } from './Feed';
import type { Commit } from './commitPushes';

// Checking every stream at once would leave no database connection for pushes.
const CHECKS_AT_ONCE = 4;

/** This node's open streams, by user. */
export class Feeds {
  private readonly byUser = new Map<string, Set<Feed>>();
  private readonly unchecked = new Set<Feed>();
  private checkers = 0;

  /**
   * Keeps a feed until its socket closes. Past the account's limit the oldest goes, and not this
   * one, since a phone that changes networks leaves dead streams behind.
   */
  add(feed: Feed) {
    const { userId } = feed.session;
    const feeds = this.byUser.get(userId) ?? new Set();
    this.byUser.set(userId, feeds.add(feed));
    feed.socket.onClose(() => {
      this.unchecked.delete(feed);
      if (feeds.delete(feed) && feeds.size === 0) this.byUser.delete(userId);
    });
    const [oldest] = feeds;
    if (oldest && feeds.size > ACCOUNT_LIMITS.streams) {
      feeds.delete(oldest);
      oldest.socket.drop(CLOSE_CODES.tooManyStreams, 'too_many_streams');
    }
  }

  /**
   * Hands a commit on this node to the streams that are caught up, the sender's own last, since it
   * already shows the change. The commit's event reaches the rest.
   */
  deliver({ before, page }: Commit, sender: string) {
    if (!page) return;
    let message: Buffer | undefined;
    const encode = () => (message ??= changesMessage(page));
    const isSender = (feed: Feed) => Number(feed.deviceId === sender);
    const feeds = [...(this.byUser.get(before.userId) ?? [])];
    // Each socket encrypts a copy of its own, so much data for many streams has to go in turns.
    if (page.changes.length * feeds.length > LIMITS.pageBytes) return;
    for (const feed of feeds.sort((a, b) => isSender(a) - isSender(b))) {
      feed.hand(before.mark, page, encode);
    }
  }

  /** Acts on an event from any node. */
  readonly hear = (event: ServerEvent) => {
    if (event.type === 'resync') return this.checkAll();
    for (const feed of this.byUser.get(event.userId) ?? []) {
      if (event.type === 'changed') void feed.catchUp(event.mark);
      else if (event.type === 'reminder') feed.socket.offer(event.message);
      else if (event.type === 'accountDeleted') feed.socket.fail(accountDeleted());
      else if (event.sessionId === feed.session.sessionId) feed.socket.fail(unauthorized());
    }
  };

  private checkAll() {
    for (const feeds of this.byUser.values()) for (const feed of feeds) this.unchecked.add(feed);
    for (let free = CHECKS_AT_ONCE - this.checkers; free > 0; free--) void this.check();
  }

  private async check() {
    this.checkers++;
    for (const feed of this.unchecked) {
      this.unchecked.delete(feed);
      // Catching up is not awaited, as it lasts for as long as the client takes to read.
      await feed.verify().then(
        () => void feed.catchUp(),
        (error: unknown) => feed.socket.fail(error),
      );
    }
    this.checkers--;
  }
}
