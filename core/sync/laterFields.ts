import { LIMITS } from '../limits';
import { laterFields } from '../records/fieldLists';
import type { Values } from '../records/types';
import { InvalidInput } from '../records/validation';
import type { PushEntry } from '../wire/sync';
import type { Tracked } from './history';

// An app can be newer than its server. The server carries the fields that it does not know, and since
// it can't check them, it bounds what one record may have of them.
const MOST = { fields: 32, depth: 8, characters: 2 * LIMITS.longText, nameLength: 64 };

const isShallow = (value: unknown, depth: number): boolean =>
  typeof value !== 'object' ||
  value === null ||
  (depth > 0 && Object.values(value).every((part) => isShallow(part, depth - 1)));

/** The same fields, if they are few and small enough. Throws InvalidInput. */
export function checkLaterFields(fields: Values): Values {
  const names = Object.keys(fields);
  const fits =
    names.length <= MOST.fields &&
    names.every((name) => name.length <= MOST.nameLength) &&
    isShallow(fields, MOST.depth) &&
    JSON.stringify(fields).length <= MOST.characters;
  if (fits) return fields;
  const message = 'This has more than the backend can keep of fields that it does not know.';
  throw new InvalidInput(`${message} The backend needs updating.`, 'payload');
}

/** The fields of an entry that only a later release knows. Throws InvalidInput. */
export function readLaterFields({ entity, payload }: PushEntry, current: Tracked | undefined) {
  const sent = laterFields(entity, payload);
  if (Object.keys(sent).length === 0) return sent;
  checkLaterFields({ ...laterFields(entity, current?.record ?? {}), ...sent });
  return sent;
}
