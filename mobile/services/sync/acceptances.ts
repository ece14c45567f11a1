import type { Stored } from '@gtd/core/records/types';
import type { PushResult } from '@gtd/core/wire/sync';
import { laterMark } from './confirmedCopy';
import type { Surroundings } from './engine';
import { refOf, type OutboxEntry } from './entry';
import type { LocalCopy } from './localCopy';

/** The server's answer for an entry that it took, with the record as it then stood. */
export interface Acceptance {
  entry: OutboxEntry;
  status: PushResult['status'];
  record: Stored;
}

/**
 * Takes accepted entries out of the Outbox. Where another device had a hand in the record, a value
 * may have moved to a conflict record, which only a page brings. Such an entry stays until that
 * page is here, or a server restored in between would take the only copy with it.
 */
export class Acceptances {
  /** The entries that wait for the page with their `mark`. */
  readonly waiting = new Map<OutboxEntry, Acceptance & { mark: string }>();
  private caughtUpTo: string | undefined;

  constructor(
    private readonly around: Surroundings,
    private readonly local: LocalCopy,
  ) {}

  /** Takes what one reply accepted. */
  take(acceptances: Acceptance[], mark: string): void {
    this.local.confirmed.seeMark(mark);
    const isCaughtUp = this.covers(mark);
    const ready = acceptances.filter((acceptance) => {
      if (isCaughtUp || !this.needsPage(acceptance)) return true;
      this.waiting.set(acceptance.entry, { ...acceptance, mark });
      return false;
    });
    this.confirm(ready);
  }

  /** Every change up to `mark` has arrived. Says whether that freed any entry. */
  catchUp(mark: string): boolean {
    this.caughtUpTo = mark;
    const ready = [...this.waiting.values()].filter((waiting) => this.covers(waiting.mark));
    if (ready.length === 0) return false;
    for (const { entry } of ready) this.waiting.delete(entry);
    this.confirm(ready);
    return true;
  }

  /** The server has lost what it accepted, so waiting entries are sent again. */
  forget(): void {
    this.waiting.clear();
    this.caughtUpTo = undefined;
  }

  private covers(mark: string): boolean {
    return laterMark(this.caughtUpTo, mark) === this.caughtUpTo;
  }

  private needsPage({ entry, record, status }: Acceptance): boolean {
    const held = this.local.confirmed.get(entry.entity, entry.entityId)?.version ?? 0;
    if (status === 'conflict' || record.version > held + 1) return true;
    // Entries for one record leave in order.
    return this.local.outbox.entriesFor(refOf(entry)).some((one) => this.waiting.has(one));
  }

  private confirm(acceptances: Acceptance[]): void {
    this.local.takeConfirmations(acceptances);
    for (const { entry, status } of acceptances) {
      if (status !== 'conflict' || entry.recover || entry.entity === 'conflict') continue;
      this.around.emit({ type: 'staleWrite', ...refOf(entry) });
    }
  }
}
