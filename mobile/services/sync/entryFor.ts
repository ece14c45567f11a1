import type { Edit } from '@gtd/core/records/edits';
import { live, whole } from '@gtd/core/records/reader';
import { FIELD_SCHEMAS } from '@gtd/core/records/schemas';
import type { Entity, Stored } from '@gtd/core/records/types';
import { InvalidInput, parseInput } from '@gtd/core/records/validation';
import { derivedFields } from '@gtd/core/sync/derivedFields';
import { sameValue, type Values } from '@gtd/core/sync/fieldGroups';
import { oldestVersion, typedAt, versionFor } from './basis';
import type { Base, OutboxEntry } from './entry';

type Write = Pick<OutboxEntry, 'op' | 'payload' | 'version' | 'basis' | 'changed'>;

interface Stamp {
  userId: string;
  now: string;
  newId: () => string;
}

/** The Outbox entry that makes an edit, or none if the edit changes nothing. Throws InvalidInput. */
export function entryFor(edit: Edit, base: Base, stamp: Stamp): OutboxEntry | undefined {
  const write = writeFor(edit, base, stamp);
  if (!write) return undefined;
  const { entity, id: entityId } = edit;
  return { id: stamp.newId(), entity, entityId, ...write, createdAt: stamp.now, attempts: 0 };
}

function writeFor(edit: Edit, base: Base, { userId, now }: Stamp): Write | undefined {
  const { entity, id } = edit;
  const { record, basis } = base;

  if (edit.op === 'delete') {
    if (!record || record.deleted) return undefined;
    const payload = { ...record, deleted: true, updatedAt: now };
    return {
      op: 'delete',
      payload,
      version: oldestVersion(basis),
      basis: basis.older && basis,
      changed: ['deleted'],
    };
  }

  if (edit.op === 'update') return update(entity, base, edit.fields, now, edit.basedOn);

  if (live(record)) {
    const chosen = edit.chosen?.map((name) => [name, edit.fields[name]]);
    return update(entity, base, chosen ? Object.fromEntries(chosen) : edit.fields, now);
  }

  const version = versionFor(basis);
  const meta = { id, userId, version, createdAt: now, updatedAt: now, deleted: false };
  const payload = { ...meta, ...checked(entity, edit.fields) } as Stored;
  // Over a tombstone every field is sent, or the server would bring the old values back.
  return { op: 'upsert', payload, version, changed: record ? undefined : edit.chosen };
}

function update(
  entity: Entity,
  base: Base,
  patch: Values,
  now: string,
  basedOn = Infinity,
): Write | undefined {
  const before: Values | undefined = whole(base.record) && { ...base.record };
  if (!before) throw new InvalidInput('This has been deleted for good.');

  const names = Object.keys(patch).filter((name) => patch[name] !== undefined);
  const wanted = Object.fromEntries(names.map((name) => [name, patch[name]]));
  const after: Values = { ...before, ...checked(entity, { ...before, ...wanted }) };
  if (patch.deleted === false) after.deleted = false;

  const changed = names.filter((name) => !sameValue(before[name], after[name]));
  const movesOnly = changed.every((name) => name === 'sortOrder');
  if (changed.length === 0 || (before.deleted && movesOnly)) return undefined;

  // Any other edit of a tombstone brings the record back, here as on the server.
  const payload = { ...base.record, ...after, deleted: false, updatedAt: now } as Stored;
  const version = Math.min(basedOn, versionFor(base.basis, changed));
  const basis = typedAt(base.basis, entity, changed, version);
  return { op: 'upsert', payload, version, basis: basis.older && basis, changed };
}

function checked(entity: Entity, fields: Values): Values {
  const valid = parseInput(FIELD_SCHEMAS[entity], fields);
  return { ...valid, ...derivedFields(entity, valid) };
}
