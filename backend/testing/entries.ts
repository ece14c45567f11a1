import { randomUUID } from 'node:crypto';
import type { Entity } from '@gtd/core/records/types';
import type { PushEntry, PushRequest } from '@gtd/core/wire/sync';

/** An Outbox entry that makes a record or, given an id and version, sets the payload's fields. */
export function upsert(
  entity: Entity,
  payload: object,
  { id, version } = { id: String(randomUUID()), version: 0 },
): PushEntry {
  const updatedAt = new Date().toISOString();
  return {
    entryId: randomUUID(),
    entity,
    id,
    op: 'upsert',
    version,
    payload: { updatedAt, ...payload },
  };
}

/** The body of a push. */
export const pushOf = (...entries: PushEntry[]): PushRequest => ({
  deviceId: 'test-device',
  sentAt: new Date().toISOString(),
  entries,
});
