import * as z from 'zod';
import { isUnknownRule, RULE_FORM, RULE_PATTERN, tidyRule } from '../actions/repeatRule';
import { LIMITS } from '../limits';
import { textOriginSchema } from '../sync/textOrigin';
import { ENTITIES, type Entity } from './entities';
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
import type { Field, ItemField } from './traits';

// Every field of every record, in the order in which a notice lists them. To add a field, add its
// row, with a default in its schema: the rest of the app and the server read these tables.

const greenRule = z.enum(['manual', 'actions', 'minutes']);
const greenThreshold = wholeNumber('The threshold', 1, LIMITS.greenThreshold);
const reminderOffset = orNull(
  wholeNumber('The reminder, in minutes,', 0, LIMITS.reminderOffsetMin),
);

const repeatRule = z
  .string()
  .overwrite(tidyRule)
  .regex(RULE_PATTERN, { error: RULE_FORM, abort: true })
  .refine((rule) => !isUnknownRule(rule), RULE_FORM);

const title = {
  schema: requiredText('The title', LIMITS.title),
  holds: 'line',
  notice: ['Title', 'text'],
} satisfies Field;

const notes = {
  schema: longText('Notes'),
  holds: 'longText',
  notice: ['Notes', 'text'],
} satisfies Field;

const sortOrder = { schema: z.int().default(0), holds: 'value', notice: 'never' } satisfies Field;

// On a deleted record: it was taken back, not thrown away. See lists/withdrawal.ts.
const withdrawn = {
  schema: z.boolean().default(false),
  holds: 'value',
  notice: 'never',
} satisfies Field;

const user = {
  greenRule: {
    schema: greenRule.default('actions'),
    holds: 'value',
    notice: ['Green Day rule', 'greenRule'],
  },
  greenThreshold: {
    schema: greenThreshold.default(3),
    holds: 'value',
    notice: 'withGroup',
    mergedWith: 'greenRule',
  },
  timezone: { schema: timeZone, holds: 'value', notice: ['Time zone', 'zone'] },
  defaultReminderMin: {
    schema: reminderOffset,
    holds: 'value',
    notice: ['Default reminder', 'offset'],
  },
  backendUrl: {
    schema: z.string().max(2048).default(''),
    holds: 'value',
    notice: ['Backend', 'text'],
  },
  greenHistory: {
    schema: z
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
    holds: 'value',
    notice: 'never',
    joinedBy: ['since'],
  },
  // A list of its own, since release 1.0.0 would drop any new key from `greenHistory`'s entries.
  restHistory: {
    schema: z
      .array(
        z.object({
          since: timestamp,
          weekday: wholeNumber('The weekday', 0, 6),
          rest: z.boolean(),
        }),
      )
      .max(LIMITS.greenHistory)
      .default([]),
    holds: 'value',
    notice: 'never',
    joinedBy: ['since', 'weekday'],
  },
  lastReviewAt: { schema: orNull(timestamp), holds: 'value', notice: 'never' },
} satisfies Record<string, Field>;

const context = {
  name: {
    schema: requiredText('The name', LIMITS.contextName),
    holds: 'line',
    notice: ['Name', 'text'],
  },
  color: { schema: z.string().max(32).default('#007AFF'), holds: 'value', notice: 'never' },
  sortOrder,
} satisfies Record<string, Field>;

const item = {
  title: { ...title, inherited: true },
  notes: { ...notes, inherited: true },
  kind: {
    schema: z.enum(['inbox', 'action', 'waiting', 'someday', 'reference']).default('inbox'),
    holds: 'value',
    notice: ['List', 'list'],
    inherited: true,
  },
  status: {
    schema: z.enum(['open', 'done', 'cancelled']).default('open'),
    holds: 'value',
    notice: ['Status', 'itemStatus'],
    inherited: false,
  },
  completedAt: {
    schema: orNull(timestamp),
    holds: 'value',
    notice: 'withGroup',
    mergedWith: 'status',
    inherited: false,
  },
  contextId: {
    schema: orNull(uuid),
    holds: { idOf: 'context' },
    notice: ['Context', 'link'],
    inherited: true,
  },
  projectId: {
    schema: orNull(uuid),
    holds: { idOf: 'project' },
    notice: ['Project', 'link'],
    inherited: true,
  },
  priority: {
    schema: wholeNumber('The priority', 0, 3).default(0),
    holds: 'value',
    notice: ['Priority', 'priority'],
    inherited: true,
  },
  startDate: {
    schema: orNull(calendarDate),
    holds: 'value',
    notice: ['Start date', 'date'],
    inherited: false,
  },
  dueDate: {
    schema: orNull(calendarDate),
    holds: 'value',
    notice: ['Due date', 'date'],
    mergedWith: 'startDate',
    inherited: false,
  },
  waitingOn: {
    schema: optionalText('The name'),
    holds: 'line',
    notice: ['Waiting on', 'text'],
    inherited: true,
  },
  // When it was moved to Waiting. Without it, it has waited since it was made.
  waitingSince: { schema: orNull(timestamp), holds: 'value', notice: 'never', inherited: false },
  repeatRule: {
    schema: orNull(repeatRule),
    holds: 'value',
    notice: ['Repeat', 'repeat'],
    inherited: true,
  },
  repeatAnchor: {
    schema: orNull(calendarDate),
    holds: 'value',
    notice: ['Repeats count from', 'date'],
    inherited: false,
  },
  // The dates that a repeat's instance had before it alone was planned or postponed.
  seriesDates: {
    schema: orNull(z.object({ startDate: orNull(calendarDate), dueDate: orNull(calendarDate) })),
    holds: 'value',
    notice: 'never',
    inherited: false,
  },
  reminderAt: {
    schema: orNull(timestamp),
    holds: 'value',
    notice: ['Reminder', 'moment'],
    inherited: false,
  },
  // Phrases of the title that look like a date or a name, and that the user has kept as text.
  plainWords: {
    schema: orNull(z.array(requiredText('A phrase', LIMITS.title)).max(LIMITS.title)),
    holds: 'value',
    notice: 'never',
    inherited: false,
  },
  sortOrder: { ...sortOrder, inherited: true },
  withdrawn: { ...withdrawn, inherited: false },
} satisfies Record<string, ItemField>;

const project = {
  name: {
    schema: requiredText('The name', LIMITS.projectName),
    holds: 'line',
    notice: ['Name', 'text'],
  },
  outcome: { schema: longText('The outcome'), holds: 'longText', notice: ['Outcome', 'text'] },
  notes,
  status: {
    schema: z.enum(['active', 'onhold', 'done']).default('active'),
    holds: 'value',
    notice: ['Status', 'projectStatus'],
  },
  oneAtATime: {
    schema: z.boolean().default(false),
    holds: 'value',
    notice: ['One action at a time', 'yesOrNo'],
  },
  withdrawn,
} satisfies Record<string, Field>;

const appointment = {
  title,
  startsAt: { schema: timestamp, holds: 'value', notice: ['Starts', 'moment'] },
  endsAt: { schema: timestamp, holds: 'value', notice: ['Ends', 'moment'], mergedWith: 'startsAt' },
  location: { schema: optionalText('The location'), holds: 'line', notice: ['Location', 'text'] },
  notes,
  reminderOffsetMin: { schema: reminderOffset, holds: 'value', notice: ['Reminder', 'offset'] },
  withdrawn,
} satisfies Record<string, Field>;

const workSession = {
  itemId: { schema: orNull(uuid), holds: { idOf: 'item' }, notice: ['Action', 'link'] },
  startedAt: { schema: timestamp, holds: 'value', notice: ['Started', 'moment'] },
  endedAt: {
    schema: orNull(timestamp),
    holds: 'value',
    notice: ['Ended', 'sessionEnd'],
    mergedWith: 'startedAt',
  },
  // Ended by Pause, so every device offers to resume it.
  paused: { schema: z.boolean().default(false), holds: 'value', notice: 'never' },
  // Entered by hand, so it never stops the session that is running.
  added: { schema: z.boolean().default(false), holds: 'value', notice: 'never' },
  // When Start was pressed, once `startedAt` has been corrected to something else.
  timerStartedAt: { schema: orNull(timestamp), holds: 'value', notice: 'never' },
} satisfies Record<string, Field>;

const dayRecord = {
  date: { schema: calendarDate, holds: 'value', notice: ['Date', 'date'] },
  green: { schema: z.boolean().default(false), holds: 'value', notice: ['Green Day', 'green'] },
  source: {
    schema: z.enum(['manual', 'auto']).default('auto'),
    holds: 'value',
    notice: 'withGroup',
    mergedWith: 'green',
  },
  note: { schema: longText('The note'), holds: 'longText', notice: ['Note', 'text'] },
  // Null leaves it to the weekly rest days.
  rest: { schema: orNull(z.boolean()), holds: 'value', notice: ['Rest day', 'yesOrNo'] },
} satisfies Record<string, Field>;

const fieldName = z.string().max(64);

/** Where and when one side of a clash was written. */
const side = z.object({
  deviceId: z.string().max(128),
  platform: orNull(z.string().max(32)),
  at: timestamp,
});

const conflict = {
  entity: { schema: z.enum(ENTITIES), holds: 'value', notice: 'never' },
  // The id of a record of `entity`.
  recordId: { schema: uuid, holds: 'value', notice: 'never' },
  losingFields: { schema: z.record(z.string(), z.unknown()), holds: 'value', notice: 'never' },
  losingDeviceId: { schema: z.string().max(128), holds: 'value', notice: 'never' },
  sides: {
    schema: z.record(fieldName, z.object({ kept: side, lost: side })).default({}),
    holds: 'value',
    notice: 'never',
  },
  // For a losing text of which only some lines lost: the way from it to the text that was kept.
  origins: {
    schema: z.record(fieldName, textOriginSchema).default({}),
    holds: 'value',
    notice: 'never',
  },
  // Where two devices made different things of an item: the record that stands in this one's place.
  keptOutcome: {
    schema: orNull(z.object({ entity: z.enum(ENTITIES), id: uuid })),
    holds: 'value',
    notice: 'never',
  },
} satisfies Record<string, Field>;

/** The fields that a client may write, for each entity. */
export const TABLES = {
  user,
  context,
  item,
  project,
  appointment,
  workSession,
  dayRecord,
  conflict,
} satisfies Record<Entity, Record<string, Field>>;
