import * as z from 'zod';
import { laterFields } from '../records/fieldLists';
import { whole } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Conflict, Fields, Stored } from '../records/types';
import { InvalidInput, parseInput } from '../records/validation';
import { fieldGroups, sameValue, type Values } from './fieldGroups';
import { checkLaterFields } from './laterFields';
import { newNotice, revised, type NoticeScene } from './notices';
import type { Write } from './readEntry';
import { toStub } from './stubs';

interface Result {
  record: Stored;
  notice?: Conflict;
}

/** An entry for a conflict record. A client can dismiss one, undo that, or recover one. */
export function mergeConflict(
  write: Write,
  stored: Stored<'conflict'> | undefined,
  scene: NoticeScene,
): Result {
  if (write.recover) return recoverConflict(write, stored, scene);
  const conflict = whole<'conflict'>(stored);
  if (!conflict && write.deletes) return { record: stored ?? stubFor(write) };

  const rewrites = write.groups.length > 0 && !write.setsDeleted;
  if (!conflict || rewrites) {
    throw new InvalidInput('Only the server makes a conflict. A device can dismiss it.', 'entity');
  }
  return { record: write.setsDeleted ? withDeleted(conflict, write) : conflict };
}

function recoverConflict(write: Write, stored: Stored<'conflict'> | undefined, scene: NoticeScene) {
  const fields = write.whole ? readConflict(write.values) : undefined;
  if (!stored) return { record: fields ? restored(write, fields, scene) : stubFor(write) };

  const conflict = whole<'conflict'>(stored);
  const isKnown = ([name, value]: [string, unknown]) =>
    sameValue(conflict?.losingFields[name], value);
  // An entry that was sent again after the restore can have left other values under this id.
  if (fields && !Object.entries(fields.losingFields).every(isKnown)) {
    return { record: stored, notice: write.deletes ? undefined : newNotice(fields, scene) };
  }
  const isLater = conflict && write.at >= Date.parse(conflict.updatedAt);
  return { record: isLater ? withDeleted(conflict, write) : stored };
}

function withDeleted(conflict: Conflict, { deletes, at }: Write): Conflict {
  return conflict.deleted === deletes ? conflict : revised(conflict, { deleted: deletes }, at);
}

function restored(write: Write, fields: Fields<'conflict'>, scene: NoticeScene): Conflict {
  const updatedAt = new Date(write.at).toISOString();
  const { id, createdAt = updatedAt, deletes: deleted } = write;
  const later = laterFields('conflict', write.values);
  return { ...later, ...newNotice(fields, scene), id, createdAt, updatedAt, deleted };
}

function stubFor({ id, at }: Write) {
  return toStub('conflict', { id, version: 1, updatedAt: new Date(at).toISOString() });
}

/** Checks each losing value as the field that it could be restored to. */
function readConflict(values: Values): Fields<'conflict'> {
  const fields = parseInput(FIELD_SCHEMAS.conflict, values);
  if (fields.entity === 'conflict') throw new InvalidInput('This has no conflicts.', 'entity');
  const shape: Record<string, z.ZodType> = FIELD_SCHEMAS[fields.entity].shape;
  const present = [...fieldGroups(fields.entity).flat(), 'deleted'].filter(
    (name) => name in fields.losingFields,
  );
  const later = checkLaterFields(laterFields(fields.entity, fields.losingFields));
  const schema = z.object(Object.fromEntries(present.map((n) => [n, shape[n] ?? z.boolean()])));
  const losingFields = { ...later, ...parseInput(schema, fields.losingFields, 'losingFields') };
  return { ...fields, losingFields };
}
