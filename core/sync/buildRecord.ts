import type { Entity, RecordMeta, Stored } from '../records/types';
import { derivedFields } from './derivedFields';
import type { Values } from './fieldGroups';

/** Puts checked fields together with what the server sets. */
export function buildRecord(entity: Entity, userId: string, values: Values, meta: RecordMeta) {
  const { purged, ...content } = values;
  const owner = entity === 'user' ? {} : { userId };
  return { ...content, ...derivedFields(entity, values), ...owner, ...meta } as Stored;
}
