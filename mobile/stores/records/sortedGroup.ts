import { compareText } from '@gtd/core/records/order';

/** Past this many changes, one sort of the nearly sorted list beats moving records one by one. */
const BULK = 64;

/** Records kept in order. Its snapshots keep their identity until they really change. */
export class SortedGroup<R extends { id: string }> {
  private sorted: R[] = [];
  private added: R[] = [];
  private removed: R[] = [];
  private idSnapshot: readonly string[] | undefined;
  private recordSnapshot: readonly R[] | undefined;
  private readonly compare: (a: R, b: R) => number;

  constructor(order: (a: R, b: R) => number) {
    this.compare = (a, b) => order(a, b) || compareText(a.id, b.id);
  }

  get size(): number {
    return this.sorted.length;
  }

  get ids(): readonly string[] {
    return (this.idSnapshot ??= this.sorted.map((record) => record.id));
  }

  get records(): readonly R[] {
    return (this.recordSnapshot ??= [...this.sorted]);
  }

  add(record: R): this {
    this.added.push(record);
    return this;
  }

  remove(record: R): this {
    this.removed.push(record);
    return this;
  }

  /** Applies what was added and removed, and says whether the ids or their order changed. */
  settle(): boolean {
    const { added, removed } = this;
    this.added = [];
    this.removed = [];
    this.recordSnapshot = undefined;

    if (added.length + removed.length > BULK) {
      const gone = new Set(removed.map((record) => record.id));
      const kept = gone.size ? this.sorted.filter(({ id }) => !gone.has(id)) : this.sorted;
      this.sorted = kept.concat(added).sort(this.compare);
    } else {
      for (const record of removed) this.sorted.splice(this.position(record), 1);
      for (const record of added) this.sorted.splice(this.position(record), 0, record);
    }

    const ids = this.idSnapshot;
    const same = ids?.length === this.size && this.sorted.every(({ id }, at) => id === ids[at]);
    if (!same) this.idSnapshot = undefined;
    return !same;
  }

  private position(record: R): number {
    let low = 0;
    let high = this.sorted.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const other = this.sorted[middle];
      if (other && this.compare(other, record) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
