import { whole } from '@gtd/core/records/reader';
import type { Stored } from '@gtd/core/records/types';
import type { Change } from '@gtd/core/wire/sync';
import type { OutboxEntry } from './entry';

/**
 * The Outbox entry for a record from an import. It keeps the record's own times, so the server's
 * merge never lets it beat a newer write, and a value that it does replace waits in a notice.
 */
export function importedEntry(
  { entity, record }: Change,
  held: Stored | undefined,
  { id, createdAt }: Pick<OutboxEntry, 'id' | 'createdAt'>,
): OutboxEntry {
  const op = record.deleted ? 'delete' : 'upsert';
  const payload = { ...record, version: held?.version ?? 0 };
  const entry = { id, createdAt, entity, entityId: record.id, op, payload, attempts: 0 } as const;
  // A client can make a conflict record only by recovering it.
  if (whole(held) || entity === 'conflict') return { ...entry, version: 0, recover: true };
  return { ...entry, version: payload.version, changed: held ? undefined : [] };
}
