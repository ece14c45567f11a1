import type { Entity, Records, Stored, Stub, User } from './types';

/** Read access to one account's records, tombstones and stubs included. */
export interface RecordReader {
  get<E extends Entity>(entity: E, id: string): Stored<E> | undefined;
  all<E extends Entity>(entity: E): Iterable<Stored<E>>;
}

/** An account that holds nothing. */
export const NO_RECORDS: RecordReader = { get: () => undefined, all: () => [] };

/** All that a rule may know of the world, so that rules stay pure. */
export interface RuleInput {
  records: RecordReader;
  user: User;
  now: string;
  newId: () => string;
}

/** Whether the purge has erased this record's content. */
export function isStub(record: Stored): record is Stub {
  // Not `in`, which is several times slower over records of many shapes.
  return (record as Partial<Stub>).purged !== undefined;
}

/** The record with its content, even from the trash; undefined for a stub or no record. */
export function whole<E extends Entity>(record: Stored<E> | undefined): Records[E] | undefined {
  return record && !isStub(record) ? record : undefined;
}

/** The record, unless it is missing or deleted. */
export function live<E extends Entity>(record: Stored<E> | undefined): Records[E] | undefined {
  return record?.deleted ? undefined : whole<E>(record);
}

/** One record that is not deleted. A null id, as in an unset `contextId`, finds none. */
export function getLive<E extends Entity>(records: RecordReader, entity: E, id: string | null) {
  return id === null ? undefined : live<E>(records.get(entity, id));
}

/** Every record of an entity that is not deleted. */
export function allLive<E extends Entity>(records: RecordReader, entity: E): Records[E][] {
  const found: Records[E][] = [];
  for (const stored of records.all(entity)) {
    const record = live<E>(stored);
    if (record) found.push(record);
  }
  return found;
}
