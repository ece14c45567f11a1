import * as z from 'zod';
import { LIMITS } from '../limits';
import { timestamp, uuid } from '../records/fields';
import { entitySchema } from '../records/schemas';
import type { Entity, Stored } from '../records/types';
import { textOriginSchema } from '../sync/textOrigin';
import type { WireError } from './errors';

const opaque = z.string().max(128);

/** A device's id. Any short text serves; the app uses a UUID. */
export const deviceIdSchema = opaque.min(1);

/** The id under which a device registered. It pushes with `~1`, `~2` and so on after a restore. */
export const registeredId = (deviceId: string) => deviceId.replace(/~\d+$/, '');

/** One Outbox entry on the wire. */
export const pushEntrySchema = z.object({
  entryId: uuid,
  entity: entitySchema,
  id: uuid,
  op: z.enum(['upsert', 'delete']),
  version: z.int().min(0),
  changed: z.array(z.string().max(64)).max(64).optional(),
  payload: z.record(z.string(), z.unknown()),
  origins: z.record(z.string().max(64), textOriginSchema).optional(),
  recover: z.boolean().optional(),
});

export const pushRequestSchema = z.object({
  deviceId: deviceIdSchema,
  sentAt: timestamp,
  mark: opaque.nullish(),
  entries: z.array(pushEntrySchema).max(LIMITS.entriesPerPush),
});

/** A push as the server first reads it. Each entry is checked apart, so that it fails alone. */
export const pushEnvelopeSchema = pushRequestSchema.extend({
  sentAt: timestamp.nullish(),
  entries: z.array(z.unknown()),
});

export const pullQuerySchema = z.object({
  cursor: opaque.optional(),
  mark: opaque.optional(),
  limit: z.preprocess((text) => text || undefined, z.coerce.number().int().min(1).optional()),
});

export const helloSchema = z.object({
  type: z.literal('hello'),
  // A missing token is a bad one, and gets that close code.
  token: z.string().max(4096).catch(''),
  deviceId: deviceIdSchema,
  cursor: opaque.nullish(),
  mark: opaque.nullish(),
});

export type PushEntry = z.output<typeof pushEntrySchema>;
export type PushRequest = z.output<typeof pushRequestSchema>;
export type PullQuery = z.output<typeof pullQuerySchema>;
export type Hello = z.output<typeof helloSchema>;

export interface PushResult {
  entryId: string;
  status: 'applied' | 'conflict' | 'rejected' | 'held';
  record?: Stored;
  losingFields?: Record<string, unknown>;
  error?: WireError;
}

export interface PushReply {
  mark: string;
  results: PushResult[];
}

export interface Change {
  entity: Entity;
  record: Stored;
}

export interface Page {
  changes: Change[];
  cursor: string;
  mark: string;
  more: boolean;
}

/** On a pulled page that has `more`: its cursor and mark, with a space between. */
export const NEXT_PAGE_HEADER = 'next-page';

export interface ReminderMessage {
  type: 'reminder';
  entity: 'item' | 'appointment';
  id: string;
  at: string;
}

export type StreamMessage = ({ type: 'changes' } & Page) | ReminderMessage | { type: 'ping' };

/** The stream's close codes. */
export const CLOSE_CODES = {
  unauthorized: 4401,
  rewound: 4409,
  accountDeleted: 4410,
  badMessage: 4400,
  noHello: 4408,
  tooManyStreams: 4429,
} as const;

/** How often the server pings, the silence that ends a link, and how long a hello may take. */
export const STREAM_TIMING = {
  pingMs: 15_000,
  deadAfterMs: 35_000,
  helloWithinMs: 10_000,
} as const;
