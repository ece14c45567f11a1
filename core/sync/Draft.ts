import { isStub } from '../records/reader';
import { pick, sameValue, type Values } from './fieldGroups';
import { isNewer, isStale, newest, withWriter } from './history';
import type { FieldStamp, History, Stamp, Tracked } from './history';
import type { Write } from './readEntry';
import { completionOf } from './stubs';

/** `deleted`, which is merged as a group of its own. */
export const DELETED = ['deleted'];

/** Values that lost, and the write that they came from. */
export interface Beaten {
  values: Values;
  device: string;
  /** The winner's version, unless the winner is the incoming write. */
  by?: number;
  recovered: boolean;
}

/** A record while one write is merged into it: its values, who set them, and what has lost. */
export class Draft {
  values: Values;
  readonly beaten: Beaten[] = [];
  readonly stale: boolean;
  /** Whether the record has content, as opposed to being a stub. */
  whole: boolean;
  /** Set where the loss is nothing that a person did, and so makes no notice. */
  quiet = false;
  private readonly before: History;
  private readonly rivals: FieldStamp[];
  /** The fields that the write now holds, each with the rival that goes on sharing it. */
  private readonly taken = new Map<string, FieldStamp | undefined>();

  constructor(
    readonly write: Write,
    private readonly current: Tracked,
  ) {
    const { record, history } = current;
    const { device, base, recover } = write;
    this.values = { ...record };
    this.whole = !isStub(record);
    this.before = history;
    this.stale = isStale(history, device, base);
    this.rivals = history.stamps.filter(
      (stamp) => recover || ((stamp.device !== device || stamp.recovered) && stamp.version > base),
    );
  }

  /** The newest write to a field, or with it its group, that the device had not seen. */
  rivalFor([name = '']: readonly string[]): FieldStamp | undefined {
    return newest(this.rivals.filter(({ fields }) => fields.includes(name)));
  }

  /** Another device's create-if-absent, if this device can't have known of it. */
  rivalClaim(): Stamp | undefined {
    const { claim } = this.before;
    const { device, base, recover } = this.write;
    return claim && (recover || (claim.device !== device && claim.version > base))
      ? claim
      : undefined;
  }

  /** Whether the write's values for a group are not the record's. */
  differs(group: readonly string[]): boolean {
    return group.some((name) => !sameValue(this.values[name], this.write.values[name]));
  }

  /** Gives the write a group. A rival that wanted the same keeps its say in later clashes. */
  take(group: readonly string[], sharedWith?: FieldStamp, values = this.write.values) {
    for (const name of group) {
      this.values[name] = values[name];
      this.taken.set(name, sharedWith);
    }
  }

  /** Deletes or revives the record, as the write asks. */
  takeDeleted(sharedWith?: FieldStamp) {
    this.take(DELETED, sharedWith, { deleted: this.write.deletes });
  }

  /** Notes that the write's values lost to a rival. */
  lose(values: Values, to: Stamp) {
    const { device, recover } = this.write;
    this.beaten.push({ values, device, by: to.version, recovered: recover });
  }

  /** Notes that the record's values for a group lost. Call it before replacing them. */
  beat(group: readonly string[], rival: FieldStamp | undefined) {
    const device = rival?.device ?? this.write.device;
    const recovered = this.write.recover || rival?.recovered === true;
    this.beaten.push({ values: pick(this.values, group), device, recovered });
  }

  /** Fills a stub with the entry's payload. That counts as writing it only if it was recovered. */
  supplyContent() {
    const { entity, values, whole, recover, groups } = this.write;
    if (this.whole) return;
    const completion = completionOf(entity, this.values);
    this.values = Object.assign({}, values, completion, { deleted: this.values.deleted });
    this.whole = whole;
    for (const group of recover ? groups : []) {
      if (!this.differs(group)) this.take(group, this.rivalFor(group));
    }
  }

  /** Whether any value now differs from the stored record's. */
  hasChanged(): boolean {
    if (this.whole && isStub(this.current.record)) return true;
    const stored: Values = { ...this.current.record };
    return Object.keys(this.values).some((name) => !sameValue(this.values[name], stored[name]));
  }

  /** The time at which the write is stored: never before a write that it replaces. */
  storedTime(): number {
    const { at, deletes, recover } = this.write;
    if (deletes && !this.stale && !recover)
      return Math.max(at, Date.parse(this.current.record.updatedAt));
    const replaced = this.before.stamps.filter((stamp) =>
      stamp.fields.some((name) => this.taken.has(name) && this.taken.get(name) !== stamp),
    );
    return Math.max(at, ...replaced.map((stamp) => stamp.at));
  }

  /** The history after the write, which left the record at `version`. */
  history(version: number): History {
    const { device, recover, createIfAbsent } = this.write;
    const changed = version > this.current.record.version;
    const at = this.storedTime();
    const history = { ...this.before };
    if (changed || this.taken.size > 0) history.writers = withWriter(history, device, version);
    if (this.taken.size > 0) history.stamps = this.survivingStamps();

    if (createIfAbsent) {
      // On a live record it raises no version, so no device can be said to have seen it yet.
      const claim = { device, at: this.write.at, version: changed ? version : version + 1 };
      if (!history.claim || isNewer(claim, history.claim)) history.claim = claim;
    } else if (this.taken.size > 0) {
      const stamp: FieldStamp = { device, at, version, fields: [...this.taken.keys()] };
      history.stamps.push(recover ? { ...stamp, recovered: true } : stamp);
    }
    return history;
  }

  private survivingStamps(): FieldStamp[] {
    const holds = (stamp: FieldStamp, name: string) =>
      !this.taken.has(name) || this.taken.get(name) === stamp;
    return this.before.stamps.flatMap((stamp) => {
      const fields = stamp.fields.filter((name) => holds(stamp, name));
      return fields.length > 0 ? { ...stamp, fields } : [];
    });
  }
}
