import { LIMITS } from '@gtd/core/limits';
import { defaultsOf } from '@gtd/core/records/fieldLists';
import { isStub } from '@gtd/core/records/reader';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Entity } from '@gtd/core/records/types';
import { pick, sameValue, type Values } from '@gtd/core/sync/fieldGroups';
import type { WireError } from '@gtd/core/wire/errors';
import type { Acceptance } from './acceptances';
import { fieldsSetBy, refOf, type Amendments, type OutboxEntry } from './entry';
import type { Outbox } from './outbox';

// Apps update by themselves and private servers lag. What a backend is too old for is set aside in
// the Outbox, and tried again at each start and reconnect.

/** What marks an entry as set aside. */
export const setAside = (rejected: boolean): Partial<OutboxEntry> => ({
  attempts: LIMITS.attempts,
  failure: {
    rejected,
    outdated: true,
    error: { code: 'outdated', message: 'The backend needs updating to take this change.' },
  },
});

/** Whether the backend rejected a kind of record, or a value, that is valid in this release. */
export function isTooNew(entity: Entity, record: Values, { field = '' }: WireError): boolean {
  const isAboutContent = field === 'entity' || field in FIELD_SCHEMAS[entity].shape;
  return isAboutContent && FIELD_SCHEMAS[entity].safeParse(record).success;
}

/**
 * A 1.0.0 backend accepts an entry, and silently drops the fields that it doesn't know. Each such
 * entry is cut down to those fields and set aside, under a new id since the old one is used up.
 */
export function keepUnknownFields(acceptances: Acceptance[], outbox: Outbox, newId: () => string) {
  const remainders: Amendments = new Map();
  for (const acceptance of acceptances) {
    const { entry } = acceptance;
    const dropped = droppedFields(acceptance);
    if (dropped.length === 0) continue;
    const queue = outbox.entriesFor(refOf(entry));
    const setLater = queue.slice(queue.indexOf(entry) + 1).flatMap(fieldsSetBy);
    const changed = dropped.filter((name) => !setLater.includes(name));
    if (changed.length === 0) continue;
    const payload = pick(entry.payload, [...changed, 'updatedAt']);
    const rest = { changed, payload, origins: undefined, recover: undefined };
    remainders.set(entry, { id: newId(), op: 'upsert', ...rest, ...setAside(false) });
  }
  return remainders;
}

function droppedFields({ entry, record, losingFields = {} }: Acceptance): string[] {
  const { entity, payload } = entry;
  if (isStub(record) || payload.deleted || entity === 'conflict') return [];
  const defaults = defaultsOf(entity);
  return Object.keys(payload).filter(
    (name) =>
      !(name in record || name in losingFields) && !sameValue(payload[name], defaults[name]),
  );
}
