import * as z from 'zod';
import { EXPORT_KEYS } from '../export/buildExport';
import { LIMITS } from '../limits';
import { ENTITIES } from '../records/entities';
import { timestamp, uuid } from '../records/fields';
import type { Entity, Records, User } from '../records/types';
import { InvalidInput, parseInput } from '../records/validation';
import { checkNew } from '../records/versions';
import { derivedFields } from '../sync/derivedFields';

/** Every entity but the user, of which an export has lists. */
export type ListedEntity = Exclude<Entity, 'user'>;
export const LISTED_ENTITIES = ENTITIES.filter((entity) => entity !== 'user');

/** An export whose records have been checked, and given the defaults of fields added since. */
export interface CheckedExport {
  exportedAt: string;
  user: User;
  lists: { [E in ListedEntity]: Records[E][] };
  /** In a device's copy: the ids of the records with changes that no backend has seen. */
  unsent?: ReadonlySet<string>;
}

const FORMAT_VERSION = 1;
const KNOWN_KEYS = new Set<string>(['devices', ...Object.values(EXPORT_KEYS)]);

const NOT_OURS = 'This is not an export from GTD Organizer. Choose a gtd-export-….json file.';
const NOT_UTF8 = 'This file is not UTF-8 text. Choose the export as the app saved it.';
const CUT_SHORT = 'This export is cut short or damaged. Copy or export it again.';
const TOO_NEW = 'This export comes from a newer version of the app. Update the app first.';

const envelopeSchema = z.looseObject({ formatVersion: z.int().min(1), exportedAt: timestamp });
const metaSchema = z.looseObject({
  id: uuid,
  version: z.int(),
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean(),
});

/** Refuses a file that is too large. Call it before the file is read. */
export function checkExportSize(bytes: number): void {
  if (bytes <= LIMITS.importBytes) return;
  const limit = LIMITS.importBytes / 2 ** 20;
  throw new InvalidInput(`This file is larger than ${limit} MB, the most that can be imported.`);
}

/** Reads an export file. Throws InvalidInput, which names the cause. */
export function readExport(bytes: Uint8Array): CheckedExport {
  let text: string;
  try {
    // As a stream, so that a file which ends within a character counts as cut short.
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new InvalidInput(NOT_UTF8);
  }
  if (!text.trim()) throw new InvalidInput('This file is empty.');
  let data: unknown;
  try {
    data = JSON.parse(text);
  } catch {
    throw new InvalidInput(text.includes('"formatVersion"') ? CUT_SHORT : NOT_OURS);
  }
  return checkExport(data);
}

/** Checks what an export holds, all of it, so that a refusal comes before any change. */
export function checkExport(data: unknown): CheckedExport {
  if (typeof data !== 'object' || !data || !('formatVersion' in data))
    throw new InvalidInput(NOT_OURS);
  const file = naming('The file', () => parseInput(envelopeSchema, data));
  const hasLaterRecords = Object.entries(file).some(
    ([key, value]) => !KNOWN_KEYS.has(key) && Array.isArray(value) && value.length > 0,
  );
  if (file.formatVersion > FORMAT_VERSION || hasLaterRecords) throw new InvalidInput(TOO_NEW);

  const user = checkRecord('user', file.user, 'The user');
  const lists = LISTED_ENTITIES.map((entity) => {
    const key = EXPORT_KEYS[entity];
    const list = file[key];
    if (!Array.isArray(list)) throw new InvalidInput(`This export is damaged: it lacks "${key}".`);
    return [
      entity,
      list.map((each, at) => checkRecord(entity, each, `Entry ${at + 1} of "${key}"`)),
    ];
  });
  return { exportedAt: file.exportedAt, user, lists: Object.fromEntries(lists) };
}

function checkRecord<E extends Entity>(entity: E, data: unknown, place: string): Records[E] {
  return naming(place, () => {
    const record = parseInput(metaSchema, data);
    const fields = checkNew(entity, record);
    return { ...record, ...fields, ...derivedFields(entity, fields) } as unknown as Records[E];
  });
}

/** Runs a check, and restates its refusal with the place in the file. */
function naming<Result>(place: string, check: () => Result): Result {
  try {
    return check();
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    const where = error.field ? `${place} has a wrong "${error.field}"` : `${place} is no record`;
    // A schema's own wording, such as "Invalid option: expected …", is no sentence for a user.
    const why = error.message.endsWith('.') ? ` ${error.message}` : '';
    throw new InvalidInput(
      `${where}.${why} The export is damaged, or from a newer version of the app.`,
    );
  }
}
