import { PushResults } from './PushResults';
import type { FullPart } from './usage';

/** How far a push has come. A costly one takes several transactions, each with a copy of this. */
export class PushProgress {
  readonly results: PushResults;
  /** The records whose later entries must not be applied, as an earlier one was not. */
  readonly blocked: Set<string>;
  /** Set once an entry has had to wait for room. */
  full: FullPart | undefined;

  constructor(earlier?: PushProgress) {
    this.results = earlier?.results.copy() ?? new PushResults();
    this.blocked = new Set(earlier?.blocked);
    this.full = earlier?.full;
  }
}
