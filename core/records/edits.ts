import type { Entity, Fields, FieldsInput } from './types';

/** New values for some fields of a record. `deleted: false` brings it back. */
export type Patch<E extends Entity> = Partial<Fields<E>> & { deleted?: false };

/** Long texts, by their fields' names. */
export type Texts = Record<string, string>;

/** One change to one record. Rules return these, and the sync engine saves them as Outbox entries. */
export type Edit = { entity: Entity; id: string } & (
  | { op: 'create'; fields: Record<string, unknown>; chosen?: string[] }
  | { op: 'update'; fields: Record<string, unknown>; basedOn?: number; grewFrom?: Texts }
  | { op: 'delete' }
);

/** A new record with a random id. */
export function createRecord<E extends Entity>(
  entity: E,
  id: string,
  fields: FieldsInput<E>,
): Edit {
  return { op: 'create', entity, id, fields };
}

/**
 * A record with a derived id, which another device may make too. Only the `chosen` fields, those
 * that the user typed or picked, can overwrite that device's values.
 */
export function deriveRecord<E extends Entity>(
  entity: E,
  id: string,
  fields: FieldsInput<E>,
  chosen: (keyof Fields<E> & string)[],
): Edit {
  return { op: 'create', entity, id, fields, chosen };
}

/**
 * A change to some fields. If the record has changed since typing began, `basedOn` is the version
 * that was on screen then, and `grewFrom` holds the long texts that the typing started from.
 */
export function updateRecord<E extends Entity>(
  entity: E,
  id: string,
  fields: Patch<E>,
  basedOn?: number,
  grewFrom?: Texts,
): Edit {
  return { op: 'update', entity, id, fields, basedOn, grewFrom };
}

/** Moves a record to the trash. */
export function deleteRecord(entity: Entity, id: string): Edit {
  return { op: 'delete', entity, id };
}

/** Brings a record back from the trash. */
export function restoreRecord(entity: Entity, id: string): Edit {
  return { op: 'update', entity, id, fields: { deleted: false } };
}
