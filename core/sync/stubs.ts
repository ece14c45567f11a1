import * as z from 'zod';
import { timestamp } from '../records/fields';
import type { Entity, Stored, Stub } from '../records/types';

const completionSchema = z.object({
  kind: z.literal('action'),
  status: z.literal('done'),
  completedAt: timestamp,
});

/** What Green Days counts of a finished action, which outlives the purge; otherwise nothing. */
export function completionOf(entity: Entity, values: object) {
  return (entity === 'item' && completionSchema.safeParse(values).data) || {};
}

/** A tombstone without its content. */
export function toStub(entity: Entity, record: Pick<Stored, 'id' | 'version' | 'updatedAt'>): Stub {
  const { id, version, updatedAt } = record;
  return { id, version, updatedAt, deleted: true, purged: true, ...completionOf(entity, record) };
}
