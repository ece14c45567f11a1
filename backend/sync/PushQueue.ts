import { ACCOUNT_LIMITS, LIMITS } from '@gtd/core/limits';
import { HttpError, TooManyCalls } from '../http/errors';
import type { Services } from '../services';
import { commitPushes, type Commit } from './commitPushes';
import type { Push } from './readPush';

interface Waiting {
  push: Push;
  resolve(commit: Commit): void;
  reject(error: unknown): void;
}

export const TOO_MANY_PUSHES = 'This account has too many pushes under way. Try again shortly.';

const PUSHES_PER_GROUP = 100;
// SQLite has one writer. On PostgreSQL, a group that waits for a lock must not stop all others.
const GROUPS_AT_ONCE = { sqlite: 1, postgres: 3 };
// The next group starts early only when one takes this long, since many small groups cost more.
const PATIENCE_MS = 25;

/**
 * Commits pushes in groups. A push never waits for company: a group is whatever arrived while the
 * last one was being written, so groups grow just as the disk or the database falls behind.
 */
export class PushQueue {
  /** By user, in order of arrival. A group takes one push from each. */
  private readonly waiting = new Map<string, Waiting[]>();
  private readonly busyUsers = new Set<string>();
  private groups = 0;
  /** The running group that the next one waits for. */
  private awaited: Waiting[] | undefined;
  private scheduled = false;

  constructor(private readonly services: Pick<Services, 'db' | 'dialect' | 'settings'>) {}

  /** Resolves once the push is on disk. */
  commit(push: Push): Promise<Commit> {
    return new Promise((resolve, reject) => {
      const own = this.waiting.get(push.sender.userId) ?? [];
      if (own.length >= ACCOUNT_LIMITS.queuedPushes && !push.progress) {
        throw new TooManyCalls(1, TOO_MANY_PUSHES);
      }
      own.push({ push, resolve, reject });
      this.waiting.set(push.sender.userId, own);
      this.schedule();
    });
  }

  // At the end of this turn of the event loop, when every socket that was ready has been read.
  private schedule() {
    if (this.scheduled || this.waiting.size === 0) return;
    this.scheduled = true;
    setImmediate(() => {
      this.scheduled = false;
      if (this.groups < this.groupsAtOnce && !this.awaited) void this.run(this.takeGroup());
    });
  }

  private get groupsAtOnce(): number {
    return GROUPS_AT_ONCE[this.services.dialect];
  }

  private takeGroup(): Waiting[] {
    const group: Waiting[] = [];
    let entries = 0;
    for (const [userId, own] of this.waiting) {
      const [next, ...later] = own;
      if (!next || this.busyUsers.has(userId)) continue;
      entries += next.push.entries.length;
      if (entries > LIMITS.entriesPerPush || group.length === PUSHES_PER_GROUP) break;
      group.push(next);
      this.busyUsers.add(userId);
      // A user with more to send goes to the back.
      this.waiting.delete(userId);
      if (later.length > 0) this.waiting.set(userId, later);
    }
    return group;
  }

  private async run(group: Waiting[]) {
    if (group.length === 0) return;
    const letNextStart = () => {
      if (this.awaited === group) this.awaited = undefined;
      this.schedule();
    };
    this.groups++;
    this.awaited = group;
    const patience = this.groupsAtOnce > 1 ? setTimeout(letNextStart, PATIENCE_MS) : undefined;
    await this.settle(group);
    clearTimeout(patience);
    for (const { push } of group) this.busyUsers.delete(push.sender.userId);
    this.groups--;
    letNextStart();
  }

  private async settle(group: Waiting[]) {
    try {
      const verdicts = await commitPushes(
        this.services,
        group.map(({ push }) => push),
      );
      verdicts.forEach((verdict, index) => {
        if (verdict instanceof HttpError) group[index]?.reject(verdict);
        else group[index]?.resolve(verdict);
      });
    } catch (error) {
      // Each is tried alone, so that only a push that is at fault fails.
      if (group.length > 1) await Promise.all(group.map((one) => this.settle([one])));
      else group[0]?.reject(error);
    }
  }
}
