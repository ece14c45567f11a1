import { ENTITIES } from '@gtd/core/records/schemas';
import type { Entity } from '@gtd/core/records/types';

/** Names one record. */
export interface RecordRef {
  entity: Entity;
  id: string;
}

/** Something for each record, by entity and id. */
export type Tables<Value> = Record<Entity, Map<string, Value>>;

export const createTables = <Value>() =>
  Object.fromEntries(ENTITIES.map((entity) => [entity, new Map()])) as Tables<Value>;

/** One text for a record's entity and id. */
export const keyOf = ({ entity, id }: RecordRef) => `${entity}:${id}`;
