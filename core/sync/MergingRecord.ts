import { isStub } from '../records/reader';
import type { Stored } from '../records/types';
import { withDefaults } from '../records/versions';
import { pick, sameValue, type Group, type Values } from './fieldGroups';
import { holdersOf, isNewer, isStale, newest, withWriter } from './history';
import type { FieldStamp, History, Moment, Stamp, Tracked } from './history';
import type { Write } from './readEntry';
import { completionOf } from './stubs';

/** `deleted`, which is merged as a group of its own. */
export const DELETED = ['deleted'];

/** Values that lost, the write that they came from, and the one that beat them. */
export interface Beaten {
  values: Values;
  loser: Moment;
  winner: Moment;
  /** The winner's version, unless the winner is the incoming write. */
  by?: number;
  /** Whether the loser only handed them back after a restore. */
  recovered: boolean;
  /** Whether other devices have a share in them, so that the loser alone can't take them back. */
  shared?: boolean;
  /** Whether they stay in their notice even if the loser sets those fields again. */
  final?: true;
  /** Where only some lines of a text lost: the text that stands. */
  keptText?: string;
}

/** A record while one write is merged into it: its values, who set them, and what has lost. */
export class MergingRecord {
  values: Values;
  beaten: Beaten[] = [];
  readonly stale: boolean;
  /** Whether the record has content, as opposed to being a stub. */
  whole: boolean;
  /** Set where the clash is with a copy that nobody typed, such as a next instance. It raises no notice. */
  quiet = false;
  /** The writes that still stand, and that the device had not seen. */
  readonly rivals: FieldStamp[];
  private readonly stored: Stored;
  private readonly before: History;
  /** The fields that the write now holds, each with the rivals that go on sharing it. */
  private readonly taken = new Map<string, FieldStamp[]>();

  constructor(
    readonly write: Write,
    readonly current: Tracked,
  ) {
    const { record, history } = current;
    const { entity, device, base, recover } = write;
    this.stored = withDefaults(entity, record);
    this.values = { ...this.stored };
    this.whole = !isStub(record);
    this.before = history;
    this.stale = isStale(history, device, base);
    this.rivals = history.stamps.filter(
      (stamp) => recover || ((stamp.device !== device || stamp.recovered) && stamp.version > base),
    );
  }

  /** The writes to a group that the device had not seen. */
  rivalsFor(group: Group): FieldStamp[] {
    return this.rivals.filter(({ fields }) => group.some((name) => fields.includes(name)));
  }

  /** The newest of them. */
  rivalFor(group: Group): FieldStamp | undefined {
    return newest(this.rivalsFor(group));
  }

  /** Another device's create-if-absent, if this device can't have known of it. */
  rivalClaim(): Stamp | undefined {
    const { claim } = this.before;
    const { device, base, recover } = this.write;
    return claim && (recover || (claim.device !== device && claim.version > base))
      ? claim
      : undefined;
  }

  /** Whether the write sets a field, by itself or with its group. A date is set only by name. */
  sets(name: string): boolean {
    const { groups, named } = this.write;
    const group = groups.find((group) => group.includes(name));
    if (named && group?.includes('dueDate')) return named.includes(name);
    return group !== undefined;
  }

  /** Whether the write's values for a group are not the record's. */
  differs(group: Group): boolean {
    return group.some((name) => !sameValue(this.values[name], this.write.values[name]));
  }

  /** Gives the write a group, in place of whoever held it. */
  take(group: Group, values = this.write.values) {
    for (const name of group) {
      this.values[name] = values[name];
      this.taken.set(name, []);
    }
  }

  /** Sets a group to a value that the write and its rivals agree on. All stay on record as its writers. */
  share(group: Group, values = this.write.values) {
    this.take(group, values);
    for (const name of group) this.taken.set(name, this.rivalsFor([name]));
  }

  /** Deletes or revives the record, as the write asks. */
  takeDeleted(how: 'take' | 'share' = 'take') {
    this[how](DELETED, { deleted: this.write.deletes });
  }

  /** Notes that the write's values lost to a rival. */
  lose(values: Values, winner: Stamp, keptText?: string) {
    const { write } = this;
    const { version: by } = winner;
    this.beaten.push({ values, loser: write, winner, by, recovered: write.recover, keptText });
  }

  /** Notes that a rival's values lost to the write. Call it before replacing them. */
  beat(group: Group, rival: FieldStamp | undefined, more?: Pick<Beaten, 'values' | 'keptText'>) {
    const { write } = this;
    this.beaten.push({
      values: pick(this.values, group),
      loser: rival ?? write,
      winner: write,
      recovered: write.recover || rival?.recovered === true,
      shared: holdersOf(this.before, group[0] ?? '').length > 1,
      ...more,
    });
  }

  /** Fills a stub with the entry's payload. That counts as writing it only if it was recovered. */
  supplyContent() {
    const { entity, values, whole, recover, groups } = this.write;
    if (this.whole) return;
    const completion = completionOf(entity, this.values);
    this.values = Object.assign({}, values, completion, { deleted: this.values.deleted });
    this.whole = whole;
    for (const group of recover ? groups : []) {
      if (!this.differs(group)) this.share(group);
    }
  }

  /** Whether any value now differs from the stored record's. */
  hasChanged(): boolean {
    if (this.whole && isStub(this.stored)) return true;
    const stored: Values = { ...this.stored };
    return Object.keys(this.values).some((name) => !sameValue(this.values[name], stored[name]));
  }

  /** The time at which the write is stored: never before a write that it replaces. */
  storedTime(): number {
    const { at, deletes, recover } = this.write;
    if (deletes && !this.stale && !recover) return Math.max(at, Date.parse(this.stored.updatedAt));
    const replaced = this.before.stamps.filter((stamp) =>
      stamp.fields.some((name) => !this.stillHolds(stamp, name)),
    );
    return Math.max(at, ...replaced.map((stamp) => stamp.at));
  }

  /** The history after the write, which left the record at `version`. */
  history(version: number): History {
    const { device, recover, createIfAbsent, stops, named } = this.write;
    const changed = version > this.stored.version;
    const at = this.storedTime();
    const history = { ...this.before };
    if (changed || this.taken.size > 0) history.writers = withWriter(history, device, version);
    if (this.taken.size > 0) history.stamps = this.survivingStamps();

    if (createIfAbsent) {
      // If it raised no version, it counts as the next one, since no device has seen it yet.
      const claim = { device, at: this.write.at, version: changed ? version : version + 1 };
      if (!history.claim || isNewer(claim, history.claim)) history.claim = claim;
    } else if (this.taken.size > 0) {
      const stamp: FieldStamp = { device, at, version, fields: [...this.taken.keys()] };
      if (recover) stamp.recovered = true;
      if (this.stored.deleted && (this.stored.version === 0 || !named)) stamp.makes = true;
      if (stops) stamp.stops = true;
      history.stamps.push(stamp);
    }
    return history;
  }

  private stillHolds(stamp: FieldStamp, name: string): boolean {
    return this.taken.get(name)?.includes(stamp) ?? true;
  }

  private survivingStamps(): FieldStamp[] {
    return this.before.stamps.flatMap((stamp) => {
      const fields = stamp.fields.filter((name) => this.stillHolds(stamp, name));
      return fields.length > 0 ? { ...stamp, fields } : [];
    });
  }
}
