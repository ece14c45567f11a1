import { timestamp, uuid } from '@gtd/core/records/fields';
import { ENTITIES, FIELD_SCHEMAS, regionSchema } from '@gtd/core/records/schemas';
import { deviceSchema, healthSchema, sessionListSchema } from '@gtd/core/wire/accounts';
import { errorReplySchema, wireErrorSchema } from '@gtd/core/wire/errors';
import * as z from 'zod';

/** The schemas that the description lists by name. */
export const namedSchemas = z.registry<{ id: string }>();

function named<Schema extends z.ZodType>(id: string, schema: Schema): Schema {
  namedSchemas.add(schema, { id });
  return schema;
}

const meta = {
  id: uuid,
  version: z.int(),
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean(),
};
const owned = { ...meta, userId: uuid };
const record = (name: string, fields: z.ZodObject, added: z.ZodRawShape = owned) =>
  named(name, z.strictObject({ ...added, ...fields.shape }));

const records = {
  user: record('User', FIELD_SCHEMAS.user, {
    ...meta,
    email: z.string(),
    region: regionSchema,
    deletionRequestedAt: timestamp.nullable(),
  }),
  context: record('Context', FIELD_SCHEMAS.context),
  item: record('Item', FIELD_SCHEMAS.item),
  project: record('Project', FIELD_SCHEMAS.project),
  appointment: record('Appointment', FIELD_SCHEMAS.appointment),
  workSession: record('WorkSession', FIELD_SCHEMAS.workSession, { ...owned, minutes: z.int() }),
  dayRecord: record('DayRecord', FIELD_SCHEMAS.dayRecord),
  conflict: record('Conflict', FIELD_SCHEMAS.conflict),
};

const stub = named(
  'Stub',
  z.strictObject({
    id: uuid,
    version: z.int(),
    updatedAt: timestamp,
    deleted: z.literal(true),
    purged: z.literal(true),
    kind: z.literal('action').optional(),
    status: z.literal('done').optional(),
    completedAt: timestamp.nullish(),
  }),
);
const anyRecord = named('Record', z.union([...Object.values(records), stub]));

const tokens = named(
  'Tokens',
  z.strictObject({ accessToken: z.string(), refreshToken: z.string(), user: records.user }),
);

const pushReply = z.strictObject({
  mark: z.string(),
  results: z.array(
    z.strictObject({
      entryId: z.string(),
      status: z.enum(['applied', 'conflict', 'rejected', 'held']),
      record: anyRecord.optional(),
      losingFields: z.record(z.string(), z.unknown()).optional(),
      error: wireErrorSchema.optional(),
    }),
  ),
});

const page = z.strictObject({
  changes: z.array(z.strictObject({ entity: z.enum(ENTITIES), record: anyRecord })),
  cursor: z.string(),
  mark: z.string(),
  more: z.boolean(),
});

const accountExport = z.strictObject({
  formatVersion: z.literal(1),
  exportedAt: timestamp,
  user: records.user,
  devices: z.array(deviceSchema.extend({ userId: uuid, lastSeenAt: timestamp })),
  contexts: z.array(records.context),
  items: z.array(records.item),
  projects: z.array(records.project),
  appointments: z.array(records.appointment),
  workSessions: z.array(records.workSession),
  dayRecords: z.array(records.dayRecord),
  conflicts: z.array(records.conflict),
});

const accepted = z.strictObject({});
const noContent = z.undefined();

/** The body of every refusal. */
export const errorReply = named('Error', errorReplySchema);

/** What each route answers when it succeeds. A test holds real replies against these. */
export const REPLIES: Record<string, Record<number, z.ZodType>> = {
  '/health': { 200: healthSchema },
  '/auth/signup': { 201: tokens },
  '/auth/signin': { 200: tokens },
  '/auth/magic-link': { 202: accepted },
  '/auth/magic-link/verify': { 200: tokens },
  '/auth/refresh': { 200: tokens },
  '/auth/signout': { 204: noContent },
  '/auth/account-check': { 204: noContent },
  '/devices': { 204: noContent },
  '/account/sessions': { 200: sessionListSchema },
  '/account/sign-out-others': { 204: noContent },
  '/account/password': { 204: noContent },
  '/account/deletion': { 202: accepted },
  '/export': { 200: accountExport },
  '/sync/push': { 200: pushReply },
  '/sync/pull': { 200: page },
  '/sync/stream': { 101: noContent },
};
