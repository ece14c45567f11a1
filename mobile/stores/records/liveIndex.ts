import { live } from '@gtd/core/records/reader';
import type { Entity, Records, Stored } from '@gtd/core/records/types';
import type { RecordChange, RecordView } from '@/services/sync/contract';
import { SortedGroup } from './sortedGroup';

/** Sorted groups of one entity's records. Define it once, at module level: its identity is its cache key. */
export interface GroupsQuery<E extends Entity> {
  entity: E;
  /** The record's group, or null to leave it out. It may read nothing but the record. */
  groupOf(record: Records[E]): string | null;
  /** Ties break by id. */
  order(a: Records[E], b: Records[E]): number;
}

/** The key of a plain list's only group. */
const WHOLE_LIST = '';

/** Several sorted lists, told apart by `groupOf`. */
export const defineGroups = <E extends Entity>(query: GroupsQuery<E>) => query;

/** A single sorted list of the records that pass `where`. */
export function defineList<E extends Entity>({
  where,
  ...query
}: Omit<GroupsQuery<E>, 'groupOf'> & { where?(record: Records[E]): boolean }): GroupsQuery<E> {
  return { ...query, groupOf: (record) => (!where || where(record) ? WHOLE_LIST : null) };
}

/** A query's answer, kept current by moving only the records that change. */
export class LiveIndex<E extends Entity> {
  private readonly groups = new Map<string, SortedGroup<Records[E]>>();
  private readonly listeners = new Set<() => void>();
  private idsByGroup: ReadonlyMap<string, readonly string[]> | undefined;

  constructor(
    view: RecordView,
    private readonly query: GroupsQuery<E>,
  ) {
    for (const stored of view.all(query.entity)) this.place(stored)?.add(stored as Records[E]);
    for (const group of this.groups.values()) group.settle();
    view.subscribe((changes) => this.apply(changes));
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** One group; an unknown key gives an empty one. */
  group(key = WHOLE_LIST): SortedGroup<Records[E]> {
    let group = this.groups.get(key);
    if (!group) this.groups.set(key, (group = new SortedGroup(this.query.order)));
    return group;
  }

  /** The ids of every group that has any. The map is new only when one of them changed. */
  allIds(): ReadonlyMap<string, readonly string[]> {
    return (this.idsByGroup ??= new Map(
      [...this.groups].filter(([, group]) => group.size).map(([key, group]) => [key, group.ids]),
    ));
  }

  private place(stored: Stored<E> | undefined) {
    const record = live<E>(stored);
    const key = record ? this.query.groupOf(record) : null;
    return key === null ? undefined : this.group(key);
  }

  private apply(changes: readonly RecordChange[]) {
    const touched = new Set<SortedGroup<Records[E]>>();
    for (const change of changes) {
      if (change.entity !== this.query.entity) continue;
      const { before, after } = change as RecordChange<E>;
      const left = this.place(before)?.remove(before as Records[E]);
      const joined = this.place(after)?.add(after as Records[E]);
      if (left) touched.add(left);
      if (joined) touched.add(joined);
    }
    for (const group of touched) if (group.settle()) this.idsByGroup = undefined;
    if (touched.size > 0) this.listeners.forEach((listener) => listener());
  }
}

const indexes = new WeakMap<RecordView, WeakMap<object, unknown>>();

/** The index of a query over an account's records, built on first use. */
export function indexOf<E extends Entity>(view: RecordView, query: GroupsQuery<E>): LiveIndex<E> {
  let ofView = indexes.get(view);
  if (!ofView) indexes.set(view, (ofView = new WeakMap()));
  if (!ofView.has(query)) ofView.set(query, new LiveIndex(view, query));
  return ofView.get(query) as LiveIndex<E>;
}
