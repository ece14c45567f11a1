import { LIMITS } from '@gtd/core/limits';
import type { Entity, Stored } from '@gtd/core/records/types';
import type { WireError } from '@gtd/core/wire/errors';
import type { PushEntry } from '@gtd/core/wire/sync';
import type { Basis } from './basis';

/** One change that waits for the server, as it is stored. */
export interface OutboxEntry {
  id: string;
  entity: Entity;
  entityId: string;
  op: 'upsert' | 'delete';
  /** The whole record after the change. */
  payload: Stored;
  /** The server version that the change is based on. */
  version: number;
  /** What the payload is built on, where that is more than `version` says. */
  basis?: Basis;
  /** The fields that the user set; all of them when left out. */
  changed?: string[];
  recover?: true;
  createdAt: string;
  attempts: number;
  /** Why the last attempt failed. `rejected` is the server's verdict on this very entry. */
  failure?: { rejected: boolean; error: WireError };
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

/** A record as the user sees it, and what that is built on. */
export interface Base {
  record: Stored | undefined;
  basis: Basis;
}

/** What a further edit of the entry's record starts from. */
export const baseAfter = ({ payload, version, basis = { version } }: OutboxEntry): Base => ({
  record: payload,
  basis,
});

/** Whether the entry has used up its attempts. */
export const hasFailed = (entry: OutboxEntry) => entry.attempts >= LIMITS.attempts;

export function toPushEntry(entry: OutboxEntry): PushEntry {
  const { id, entity, entityId, op, version, changed, payload, recover } = entry;
  return {
    entryId: id,
    entity,
    id: entityId,
    op,
    version,
    changed,
    payload: { ...payload },
    recover,
  };
}

/** One entry in place of a rejected one, those held behind it, and the edit that follows them. */
export function replacementFor(earlier: readonly OutboxEntry[], edit: OutboxEntry): OutboxEntry {
  const entries = [...earlier, edit];
  const setsAll = entries.some(({ changed }) => !changed);
  return {
    ...edit,
    version: entries.reduce((lowest, { version }) => Math.min(lowest, version), edit.version),
    changed: setsAll ? undefined : [...new Set(entries.flatMap(({ changed }) => changed ?? []))],
    recover: earlier[0]?.recover,
    replaces: earlier.flatMap(({ id, replaces = [] }) => [id, ...replaces]),
  };
}
