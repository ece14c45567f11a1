import * as z from 'zod';
import { longTextsOf } from '../records/fieldLists';
import { timestamp } from '../records/fields';
import { isStub } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import type { Entity } from '../records/types';
import { InvalidInput, parseInput } from '../records/validation';
import type { PushEntry } from '../wire/sync';
import { writeTime } from './clocks';
import { groupsOf, pick, withGroups, type Group, type Values } from './fieldGroups';
import type { FieldStamp, Tracked } from './history';
import { readLaterFields } from './laterFields';
import { completionOf } from './stubs';
import { textBefore } from './textOrigin';

/** Who sent an entry, and when it arrived. */
export interface Sender {
  userId: string;
  device: string;
  now: number;
  clockShift: number;
}

/** An entry, checked and put in the terms in which the merge thinks. */
export interface Write {
  entity: Entity;
  id: string;
  device: string;
  at: number;
  createdAt: string | undefined;
  /** The version that the device had seen. */
  base: number;
  recover: boolean;
  deletes: boolean;
  /** The entry sets `deleted`, either way. */
  setsDeleted: boolean;
  createIfAbsent: boolean;
  /** It stops a running work session, as opposed to correcting its times by hand. */
  stops: boolean;
  /** The fields that the entry names, if it does. */
  named: readonly string[] | undefined;
  /** The field groups that it sets. */
  groups: readonly Group[];
  /** All of the record's fields if `whole`. A delete may bring none. */
  values: Values;
  whole: boolean;
  /** What fields held before the edit, where that is known: the texts that it grew from. */
  was: Values;
  /** Set on a write that is relayed from an item: the write that made this record of it. */
  relayedPast?: FieldStamp;
}

// An edit of a purged record may come from a device that has lost the rest of it too.
const UNTITLED = { title: 'Untitled', name: 'Untitled' };

// A stop ends a session as it is made. An end that is typed lies further back.
const STOP_WITHIN_MS = 2000;

const metaSchema = z.object({
  updatedAt: timestamp.nullish(),
  createdAt: timestamp.nullish(),
  deleted: z.boolean().nullish(),
});

/** Reads an entry, or throws InvalidInput. */
export function readEntry(entry: PushEntry, sender: Sender, current: Tracked | undefined): Write {
  const { entity, id, op, payload, recover = false } = entry;
  const changed = recover ? undefined : entry.changed;
  const meta = op === 'delete' ? readLeniently(payload) : parseInput(metaSchema, payload);
  const setsDeleted = op === 'delete' || !changed || changed.includes('deleted');
  const deletes = op === 'delete' || (meta.deleted === true && (setsDeleted || !current));
  if (entity === 'user') checkUserEntry(id, deletes, sender);

  const { values, whole } = readValues(entry, deletes, current);
  if (whole) Object.assign(values, readLaterFields(entry, current));
  const named = op === 'delete' && !recover ? [] : whole ? changed : Object.keys(values);
  // A version that the record has not reached belongs to a history that a restore undid.
  const known = !recover && entry.version <= (current?.record.version ?? 0);
  return {
    entity,
    id,
    device: sender.device,
    at: writeTime(meta.updatedAt, recover ? 0 : sender.clockShift, sender.now),
    createdAt: meta.createdAt ?? undefined,
    base: known ? entry.version : 0,
    recover,
    deletes,
    setsDeleted,
    createIfAbsent: !deletes && changed?.length === 0,
    stops: entity === 'workSession' && !recover && isStop(changed, values, meta.updatedAt),
    named,
    groups: groupsOf(entity, named?.filter((name) => name in values) ?? Object.keys(values)),
    values,
    whole,
    was: whole && !recover ? readOrigins(entry, values) : {},
  };
}

function isStop(changed: string[] | undefined, { endedAt }: Values, updatedAt?: string | null) {
  if (!changed?.includes('endedAt') || changed.includes('startedAt')) return false;
  return Math.abs(Date.parse(String(endedAt)) - Date.parse(updatedAt ?? '')) <= STOP_WITHIN_MS;
}

function readOrigins({ entity, origins = {} }: PushEntry, values: Values): Values {
  const was: Values = {};
  for (const name of longTextsOf(entity)) {
    const origin = origins[name];
    if (origin) was[name] = textBefore(String(values[name]), origin);
  }
  return was;
}

function readLeniently({ updatedAt, createdAt }: Values): z.output<typeof metaSchema> {
  return {
    updatedAt: timestamp.safeParse(updatedAt).data,
    createdAt: timestamp.safeParse(createdAt).data,
  };
}

function checkUserEntry(id: string, deletes: boolean, { userId }: Sender) {
  if (id !== userId) throw new InvalidInput("The user record's id is the user's id.", 'id');
  if (deletes) {
    throw new InvalidInput("The user record can't be deleted. Delete the account instead.", 'op');
  }
}

function readValues(entry: PushEntry, deletes: boolean, current: Tracked | undefined) {
  const { entity, op, payload, changed, recover } = entry;
  const schema: z.ZodType<Values> = FIELD_SCHEMAS[entity];
  const values = schema.safeParse(payload).data;
  if (values) return { values, whole: true };
  if (op === 'delete' || (recover && deletes)) {
    return { values: completionOf(entity, payload), whole: false };
  }

  // A required field that the entry does not set may be missing too, since the server has it.
  const shape: Record<string, z.ZodType> = FIELD_SCHEMAS[entity].shape;
  const set = changed && !recover ? withGroups(entity, changed) : Object.keys(shape);
  const isWanted = (name: string) =>
    !set.includes(name) && !shape[name]?.safeParse(undefined).success;
  const unset = pick(
    { ...(current && isStub(current.record) && UNTITLED), ...current?.record },
    Object.keys(shape).filter(isWanted),
  );
  // Many clients write null for whatever is empty, which then means the same as leaving it out.
  const given = Object.fromEntries(Object.entries(payload).filter(([, value]) => value !== null));
  return { values: parseInput(schema, { ...unset, ...given }), whole: true };
}
