import { LIMITS } from '@gtd/core/limits';
import type { Entity } from '@gtd/core/records/types';
import { withGroups, type Values } from '@gtd/core/sync/fieldGroups';
import { textBefore } from '@gtd/core/sync/textOrigin';
import type { WireError } from '@gtd/core/wire/errors';
import type { PushEntry } from '@gtd/core/wire/sync';

/** Names one record. */
export interface RecordRef {
  entity: Entity;
  id: string;
}

/** Why an entry's last attempt failed. */
export interface Failure {
  error: WireError;
  /** The server's verdict on this very entry, as opposed to a fault of the call. */
  rejected: boolean;
  /** The entry is sound, and the backend too old for it. */
  outdated?: boolean;
}

/** One change that waits for the server, as it is stored. */
export interface OutboxEntry extends Pick<
  PushEntry,
  'op' | 'version' | 'changed' | 'origins' | 'recover'
> {
  id: string;
  entity: Entity;
  entityId: string;
  /** A new record whole; of any other, the changed fields and those that are checked with them. */
  payload: Values;
  createdAt: string;
  attempts: number;
  failure?: Failure;
  /** The ids of the entries whose place this one takes. */
  replaces?: string[];
}

/**
 * A UUIDv7 from a random UUID. The server keeps every entry's id in an index, where ids that rise
 * with time touch a few pages and random ones hundreds.
 */
export function entryIdAt(now: Date, randomId: string): string {
  const time = Math.max(0, now.getTime()).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomId.slice(15)}`;
}

export const refOf = ({ entity, entityId }: OutboxEntry) => ({ entity, id: entityId });

/** One text for a record's entity and id. */
export const keyOf = ({ entity, id }: RecordRef) => `${entity}:${id}`;

/** Whether the payload is a record by itself. */
export const holdsRecord = ({ payload }: OutboxEntry) => 'id' in payload;

/** The fields that the entry sets. */
export const fieldsSetBy = ({ entity, changed, payload }: OutboxEntry): string[] =>
  changed ? [...changed, ...withGroups(entity, changed)] : Object.keys(payload);

/** The text that the entry's edit of a long text began with, if it says. */
export function grownFrom({ origins, payload }: OutboxEntry, field: string): string | undefined {
  const origin = origins?.[field];
  return origin && textBefore(String(payload[field]), origin);
}

/** Whether the entry has used up its attempts. */
export const hasFailed = (entry: OutboxEntry) => entry.attempts >= LIMITS.attempts;
