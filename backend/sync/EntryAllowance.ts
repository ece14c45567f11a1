import { ACCOUNT_LIMITS } from '@gtd/core/limits';
import { DAY_MS } from '@gtd/core/time/units';
import { TooManyCalls } from '../http/errors';

const MS_PER_ENTRY = DAY_MS / ACCOUNT_LIMITS.entriesPerDay;

/**
 * Bounds how fast an account adds entries, whose ids are kept for good. A day's worth may come at
 * once, and the allowance then grows back evenly, by a clock that can't be set.
 */
export class EntryAllowance {
  /** When each account's allowance will be whole again, the least recently used first. */
  private readonly wholeAt = new Map<string, number>();

  /** Throws if the account has none left. */
  check(userId: string): void {
    const waitMs = (this.wholeAt.get(userId) ?? 0) - DAY_MS - performance.now();
    if (waitMs <= 0) return;
    const message = 'This account has sent too many changes today. The rest will follow slowly.';
    throw new TooManyCalls(Math.ceil(waitMs / 1000), message);
  }

  spend(userId: string, entries: number): void {
    const now = performance.now();
    const from = Math.max(now, this.wholeAt.get(userId) ?? 0);
    this.wholeAt.delete(userId);
    this.wholeAt.set(userId, from + entries * MS_PER_ENTRY);
    for (const [oldest, at] of this.wholeAt) {
      if (at > now) break;
      this.wholeAt.delete(oldest);
    }
  }
}
