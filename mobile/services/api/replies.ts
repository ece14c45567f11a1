import type { Stored, User } from '@gtd/core/records/types';
import { wireErrorSchema } from '@gtd/core/wire/errors';
import type { Change, Page } from '@gtd/core/wire/sync';
import * as z from 'zod';
import { readJson } from '../readJson';
import { CLIENT_CODES, unreachable } from './backendError';

// Only what the engine relies on is checked in a record: the server has validated its fields, and
// parsing them again would double the time of a first sync.
function isRecord(value: unknown): boolean {
  const record = value as Partial<Stored> | null | undefined;
  return typeof record?.id === 'string' && typeof record.version === 'number';
}

const isChange = (value: unknown) => isRecord((value as Partial<Change> | null)?.record);

/** Whether a value is a page. One from a newer backend may hold kinds of record unknown here. */
export function isPage(value: unknown): value is Page {
  const { changes, cursor, mark, more } = (value ?? {}) as Partial<Page>;
  const hasPlace = typeof cursor === 'string' && typeof mark === 'string';
  return hasPlace && typeof more === 'boolean' && Array.isArray(changes) && changes.every(isChange);
}

export const pageSchema = z.custom<Page>(isPage);

export const pushReplySchema = z.object({
  mark: z.string(),
  results: z.array(
    z.object({
      entryId: z.string(),
      status: z.enum(['applied', 'conflict', 'rejected', 'held']),
      record: z.custom<Stored>(isRecord).optional(),
      losingFields: z.record(z.string(), z.unknown()).optional(),
      error: wireErrorSchema.optional(),
    }),
  ),
});

export const reminderSchema = z.object({
  type: z.literal('reminder'),
  entity: z.enum(['item', 'appointment']),
  id: z.string(),
  at: z.string(),
});

export const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.custom<User>(isRecord),
});

export const exportSchema = z.looseObject({ formatVersion: z.number() });

/** The reply's body in the expected shape. Any other body did not come from this backend. */
export function readReply<Schema extends z.ZodType>(
  schema: Schema,
  reply: { data: string },
): z.output<Schema> {
  const result = schema.safeParse(readJson(reply.data));
  if (!result.success) throw unreachable(CLIENT_CODES.foreignReply);
  return result.data;
}
