import { sortOrderAt } from '../actions/ordering';
import { LIMITS } from '../limits';
import { contextIdFor, contextKey } from '../records/derivedIds';
import {
  createRecord,
  deleteRecord,
  deriveRecord,
  updateRecord,
  type Edit,
} from '../records/edits';
import { allLive, type RecordReader, type RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Context } from '../records/types';
import { InvalidInput, parseInput } from '../records/validation';
import { leastUsedColor } from './palette';

/** Why a second context of one name is refused. */
export const NAME_TAKEN = 'A context with this name already exists.';

/** Why an account at the limit gets no further context. */
export const TOO_MANY_CONTEXTS = `An account can have at most ${LIMITS.contexts} contexts. Delete one to make room.`;

/** The live context of this name, whatever its letter case. */
export function contextNamed(records: RecordReader, name: string): Context | undefined {
  const key = contextKey(name);
  return allLive(records, 'context').find((context) => contextKey(context.name) === key);
}

/** A new context, after the others. Two offline devices that add one name make one context. */
export function addContext({ records, user, now, newId }: RuleInput, typedName: string): [Edit] {
  const name = freeName(records, typedName);
  const others = allLive(records, 'context');
  if (others.length >= LIMITS.contexts) throw new InvalidInput(TOO_MANY_CONTEXTS, 'name');
  const fields = {
    name,
    color: leastUsedColor(others.map(({ color }) => color)),
    sortOrder: sortOrderAt(now),
  };
  const id = contextIdFor(user.id, name);
  // The derived id is taken when a context of this name was since renamed or deleted.
  return records.get('context', id)
    ? [createRecord('context', newId(), fields)]
    : [deriveRecord('context', id, fields, ['name'])];
}

/** Gives a context a name that no other has. */
export function renameContext({ records }: RuleInput, id: string, typedName: string): Edit[] {
  return [updateRecord('context', id, { name: freeName(records, typedName, id) })];
}

/** Gives a context one of `CONTEXT_COLORS`. */
export function recolorContext(id: string, color: string): Edit[] {
  return [updateRecord('context', id, { color })];
}

/** Deletes a context alone. Its actions show under "No context", and return to it on Undo. */
export function deleteContext(id: string): Edit[] {
  return [deleteRecord('context', id)];
}

function freeName(records: RecordReader, typedName: string, ownId?: string): string {
  const { name } = parseInput(FIELD_SCHEMAS.context, { name: typedName });
  const holder = contextNamed(records, name);
  if (holder && holder.id !== ownId) {
    throw new InvalidInput(NAME_TAKEN, 'name');
  }
  return name;
}
