import { getLive, type RecordReader } from '@gtd/core/records/reader';
import type { Entity, Records, User } from '@gtd/core/records/types';
import { useCallback, useSyncExternalStore } from 'react';
import { useAccount, userOf } from '@/stores/account/account';
import { indexOf, type GroupsQuery, type LiveIndex } from '@/stores/records/liveIndex';

/** Reads from the records, and redraws only when the answer's identity changes. Keep `read` cheap. */
export function useRecordValue<T>(read: (records: RecordReader) => T): T {
  const { records } = useAccount().engine;
  const subscribe = useCallback((listener: () => void) => records.subscribe(listener), [records]);
  return useSyncExternalStore(subscribe, () => read(records));
}

/** One record, unless it is missing or deleted. */
export function useRecord<E extends Entity>(entity: E, id: string | null): Records[E] | undefined {
  return useRecordValue((records) => getLive(records, entity, id));
}

/** The user record, with the account's settings. */
export function useUser(): User {
  const account = useAccount();
  return useRecordValue(() => userOf(account));
}

/** The account's time zone, in which all days and times are shown. */
export function useZone(): string {
  const account = useAccount();
  return useRecordValue(() => userOf(account).timezone);
}

function useIndexValue<E extends Entity, T>(query: GroupsQuery<E>, read: (of: LiveIndex<E>) => T) {
  const index = indexOf(useAccount().engine.records, query);
  return useSyncExternalStore(index.subscribe, () => read(index));
}

/** The ids of a list, or of one group. Redraws only when they or their order change. */
export const useIds = <E extends Entity>(query: GroupsQuery<E>, group?: string) =>
  useIndexValue(query, (index) => index.group(group).ids);

/** The records of a list, or of one group. Redraws when any changes, so keep it to short lists. */
export const useList = <E extends Entity>(query: GroupsQuery<E>, group?: string) =>
  useIndexValue(query, (index) => index.group(group).records);

/** The length of a list, or of one group. Redraws only when that changes. */
export const useCount = <E extends Entity>(query: GroupsQuery<E>, group?: string) =>
  useIndexValue(query, (index) => index.group(group).size);

/** The ids of every group that has any, by group. */
export const useGroupedIds = <E extends Entity>(query: GroupsQuery<E>) =>
  useIndexValue(query, (index) => index.allIds());
