import { LIMITS } from '@gtd/core/limits';
import { InvalidInput, parseInput } from '@gtd/core/records/validation';
import { clockShift } from '@gtd/core/sync/clocks';
import type { Sender } from '@gtd/core/sync/readEntry';
import type { Values } from '@gtd/core/sync/fieldGroups';
import { pushEntrySchema, pushEnvelopeSchema, type PushEntry } from '@gtd/core/wire/sync';
import * as z from 'zod';
import { HttpError } from '../http/errors';
import type { PushProgress } from './PushProgress';
import type { RowKey } from './rows';

/** One entry of a push, readable or not. */
interface Received {
  /** As it was sent, so that the client finds its result. */
  entryId: string;
  /** Equal for the entries of one record. */
  recordKey: string;
  entry: PushEntry | InvalidInput;
}

/** A push whose envelope is sound. `keys` names what its readable entries need from the database. */
export interface Push {
  sender: Sender;
  mark: string | null | undefined;
  entries: Received[];
  keys: (RowKey & { entryId: string })[];
  /** Set on the rest of a push whose first entries are on disk. */
  progress?: PushProgress;
}

const isObject = (value: unknown) => typeof value === 'object' && !Array.isArray(value);

// What has an obvious meaning may be null or left out. The merge checks the payload.
const { version, changed, origins, recover } = pushEntrySchema.shape;
const entrySchema = pushEntrySchema.extend({
  version: version.nullish().transform((value) => value ?? 0),
  changed: changed.nullish().transform((value) => value ?? undefined),
  origins: origins.nullish().transform((value) => value ?? undefined),
  recover: recover.nullish().transform((value) => value ?? undefined),
  payload: z
    .custom<Values>(isObject, 'The payload must be an object.')
    .nullish()
    .transform((value) => value ?? {}),
});

const label = z.string().max(128).catch('');
const labelsSchema = z
  .object({ entryId: label, entity: label, id: label })
  .catch({ entryId: '', entity: '', id: '' });

/** Reads a push. A bad envelope is refused; a bad entry is kept as its error, to fail alone. */
export function readPush(body: unknown, userId: string, now: number): Push {
  const { deviceId, sentAt, mark, entries } = parseInput(pushEnvelopeSchema, body);
  if (entries.length > LIMITS.entriesPerPush) {
    const message = `A push can have at most ${LIMITS.entriesPerPush} entries.`;
    throw new HttpError(413, 'too_large', message, 'entries');
  }
  const received = entries.map(receive);
  const sender = { userId, device: deviceId, now, clockShift: clockShift(sentAt, now) };
  return { sender, mark, entries: received, keys: keysOf(received, userId) };
}

/** What remains of a push after its first `count` entries. */
export function restOf(
  { sender, entries }: Push,
  count: number,
  mark: string,
  progress: PushProgress,
): Push {
  const rest = entries.slice(count);
  return { sender, mark, entries: rest, keys: keysOf(rest, sender.userId), progress };
}

function keysOf(received: Received[], userId: string): Push['keys'] {
  const keys: Push['keys'] = [];
  for (const { entry } of received) {
    if (entry instanceof InvalidInput) continue;
    keys.push({ userId, entity: entry.entity, id: entry.id, entryId: entry.entryId });
  }
  return keys;
}

function receive(sent: unknown): Received {
  try {
    const entry = parseInput(entrySchema, sent);
    return { entryId: (sent as PushEntry).entryId, recordKey: entry.entity + entry.id, entry };
  } catch (error) {
    if (!(error instanceof InvalidInput)) throw error;
    const { entryId, entity, id } = labelsSchema.parse(sent);
    return { entryId, recordKey: entity + id.toLowerCase(), entry: error };
  }
}
