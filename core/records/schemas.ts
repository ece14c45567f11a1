import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  calendarDate,
  isTimeZone,
  longText,
  optionalText,
  orNull,
  requiredText,
  timeZone,
  timestamp,
  UNKNOWN_ZONE,
  uuid,
  wholeNumber,
  zoneName,
} from './fields';

/** Every kind of record that syncs. */
export const ENTITIES = [
  'user',
  'context',
  'item',
  'project',
  'appointment',
  'workSession',
  'dayRecord',
  'conflict',
] as const;

export const entitySchema = z.enum(ENTITIES);
export const regionSchema = z.enum(['eu', 'na', 'custom']);

const greenRule = z.enum(['manual', 'actions', 'minutes']);
const greenThreshold = wholeNumber('The threshold', 1, LIMITS.greenThreshold);
const reminderOffset = orNull(
  wholeNumber('The reminder, in minutes,', 0, LIMITS.reminderOffsetMin),
);
const sortOrder = z.int().default(0);

const repeatRule = z
  .string()
  .trim()
  .toUpperCase()
  // Calendar libraries write the property's name too, and the parts in any order.
  .overwrite((rule) => rule.replace(/^RRULE:|;$/g, '').replace(/^(INTERVAL=\d+);(.+)/, '$2;$1'))
  .regex(
    /^FREQ=(DAILY|WEEKLY|MONTHLY)(;INTERVAL=[1-9]\d{0,2})?$/,
    'A repeat rule is written like FREQ=WEEKLY;INTERVAL=2, with DAILY, WEEKLY or MONTHLY.',
  );

const user = z.object({
  backendUrl: z.string().max(2048).default(''),
  timezone: timeZone,
  greenRule: greenRule.default('actions'),
  greenThreshold: greenThreshold.default(3),
  greenHistory: z
    .array(
      z.object({
        since: timestamp,
        rule: greenRule,
        threshold: greenThreshold,
        timezone: zoneName,
      }),
    )
    .max(LIMITS.greenHistory)
    // Checked together, so that the first unknown zone ends the search.
    .refine((history) => history.every(({ timezone }) => isTimeZone(timezone)), UNKNOWN_ZONE)
    .default([]),
  defaultReminderMin: reminderOffset,
  lastReviewAt: orNull(timestamp),
});

const context = z.object({
  name: requiredText('The name', LIMITS.contextName),
  color: z.string().max(32).default('#007AFF'),
  sortOrder,
});

const item = z
  .object({
    kind: z.enum(['inbox', 'action', 'waiting', 'someday', 'reference']).default('inbox'),
    title: requiredText('The title', LIMITS.title),
    notes: longText('Notes'),
    contextId: orNull(uuid),
    projectId: orNull(uuid),
    status: z.enum(['open', 'done', 'cancelled']).default('open'),
    priority: wholeNumber('The priority', 0, 3).default(0),
    startDate: orNull(calendarDate),
    dueDate: orNull(calendarDate),
    waitingOn: optionalText('The name'),
    repeatRule: orNull(repeatRule),
    repeatAnchor: orNull(calendarDate),
    reminderAt: orNull(timestamp),
    sortOrder,
    completedAt: orNull(timestamp),
  })
  .refine(({ startDate, dueDate }) => !startDate || !dueDate || startDate <= dueDate, {
    path: ['dueDate'],
    error: "The due date can't be before the start date.",
  });

const project = z.object({
  name: requiredText('The name', LIMITS.projectName),
  outcome: longText('The outcome'),
  notes: longText('Notes'),
  status: z.enum(['active', 'onhold', 'done']).default('active'),
});

const appointment = z
  .object({
    title: requiredText('The title', LIMITS.title),
    startsAt: timestamp,
    endsAt: timestamp,
    location: optionalText('The location'),
    notes: longText('Notes'),
    reminderOffsetMin: reminderOffset,
  })
  .refine(({ startsAt, endsAt }) => endsAt > startsAt, {
    path: ['endsAt'],
    error: 'The end must be after the start.',
  });

const workSession = z
  .object({
    itemId: orNull(uuid),
    startedAt: timestamp,
    endedAt: orNull(timestamp),
    // Ended by Pause, so every device offers to resume it.
    paused: z.boolean().default(false),
  })
  .refine(({ startedAt, endedAt }) => !endedAt || endedAt >= startedAt, {
    path: ['endedAt'],
    error: "The end can't be before the start.",
  });

const dayRecord = z.object({
  date: calendarDate,
  green: z.boolean().default(false),
  source: z.enum(['manual', 'auto']).default('auto'),
  note: longText('The note'),
});

const conflict = z.object({
  entity: entitySchema,
  recordId: uuid,
  losingFields: z.record(z.string(), z.unknown()),
  losingDeviceId: z.string().max(128),
});

/** The fields that a client may write, for each entity. Forms, the Outbox and the server all check with these. */
export const FIELD_SCHEMAS = {
  user,
  context,
  item,
  project,
  appointment,
  workSession,
  dayRecord,
  conflict,
} as const;
