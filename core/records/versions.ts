import { LIST_NAMES } from '../words';
import { defaultsOf, fieldsOf, laterFields, perEntity } from './fieldLists';
import { isStub } from './reader';
import { FIELD_SCHEMAS, isInOrder, SPANS } from './schemas';
import type { Entity, Stored, Values } from './types';
import { InvalidInput, parseInput } from './validation';

// A record may have been written by an earlier release or by a later one. It can lack fields, and
// have fields and values that this release does not know.

const defaultNames = perEntity((_, entity) => Object.keys(defaultsOf(entity)));

/** A record with the defaults of the fields added since it was stored; itself, if it lacks none. */
export function withDefaults<Record extends Stored>(entity: Entity, record: Record): Record {
  if (isStub(record) || defaultNames(entity).every((name) => name in record)) return record;
  return { ...defaultsOf(entity), ...record };
}

/** The checked fields of a new record, later ones included. Throws InvalidInput. */
export function checkNew(entity: Entity, fields: Values): Values {
  // Only the next instance of an item of a later kind can have one.
  const isLaterKind =
    entity === 'item' && typeof fields.kind === 'string' && !(fields.kind in LIST_NAMES);
  if (isLaterKind)
    return { ...checkNew(entity, { ...fields, kind: undefined }), kind: fields.kind };
  return { ...laterFields(entity, fields), ...parseInput(FIELD_SCHEMAS[entity], fields) };
}

/**
 * The record after a change. Only the values that change are checked, so that one from a later
 * release does not block an edit of the others. Throws InvalidInput.
 */
export function checkChange(entity: Entity, before: Values, patch: Values): Values {
  const after = { ...before };
  for (const [name, value] of Object.entries(patch)) {
    if (value === undefined || value === before[name]) continue;
    const field = fieldsOf(entity).get(name);
    // Nobody types a history, and its older entries may name what this device does not know.
    after[name] = field && !field.joinedBy ? parseInput(field.schema, value, name) : value;
  }
  const span = SPANS[entity];
  if (span && !isInOrder(entity, after)) throw new InvalidInput(span.error, span.to);
  return after;
}
