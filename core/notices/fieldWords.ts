import { describeRepeat, parseRepeat } from '../actions/repeatRule';
import { whole, type RecordReader } from '../records/reader';
import type { Entity, Fields } from '../records/types';
import { describeOffset } from '../reminders/offsets';
import type { Values } from '../sync/fieldGroups';
import { LIST_NAMES, plural, PRIORITY_NAMES, PROJECT_STATUS_NAMES } from '../words';

/** What wording needs beside the values: the names behind ids, and the device's way with dates. */
export interface Wording {
  records: RecordReader;
  date(date: string): string;
  moment(at: string): string;
}

/** How one field is put to the user. `say` sees all of the record, for fields that go in pairs. */
export interface FieldWords {
  label: string;
  say(value: unknown, record: Values, wording: Wording): string;
  /** Whether the value is the user's own text. */
  typed?: boolean;
}

const NONE = 'None';

const text = (label: string): FieldWords => ({
  label,
  typed: true,
  say: (value) => (typeof value === 'string' ? value : ''),
});

const choice = (label: string, names: Record<string, string>): FieldWords => ({
  label,
  say: (value) => names[String(value)] ?? NONE,
});

const time = (label: string, as: 'date' | 'moment', none = NONE): FieldWords => ({
  label,
  say: (value, _, wording) => (typeof value === 'string' ? wording[as](value) : none),
});

const offset = (label: string): FieldWords => ({
  label,
  say: (value) => describeOffset(typeof value === 'number' ? value : null),
});

const link = (label: string, entity: 'context' | 'project' | 'item'): FieldWords => ({
  label,
  say(id, _, { records }) {
    if (typeof id !== 'string') return NONE;
    const record = whole<typeof entity>(records.get(entity, id));
    if (!record) return `A deleted ${label.toLowerCase()}`;
    return ('title' in record ? record.title : record.name) + (record.deleted ? ' (deleted)' : '');
  },
});

const status: FieldWords = {
  label: 'Status',
  say(value, { completedAt }, wording) {
    if (value === 'open') return 'Open';
    if (value === 'cancelled') return 'Cancelled';
    return typeof completedAt === 'string' ? `Done, ${wording.moment(completedAt)}` : 'Done';
  },
};

const repeat: FieldWords = {
  label: 'Repeat',
  say(value) {
    const rule = parseRepeat(typeof value === 'string' ? value : null);
    return rule ? describeRepeat(rule) : 'Never';
  },
};

const greenRule: FieldWords = {
  label: 'Green Day rule',
  say(rule, { greenThreshold }) {
    if (rule === 'manual') return 'By hand only';
    const noun = rule === 'actions' ? 'action' : 'minute';
    return `${greenThreshold} ${plural(noun, Number(greenThreshold))} a day`;
  },
};

const green: FieldWords = {
  label: 'Green Day',
  say(isGreen, { source }) {
    if (source !== 'manual') return 'Automatic';
    return isGreen ? 'Green, set by hand' : 'Not green, set by hand';
  },
};

/** Every field's words, in the order shown. Null where a field is said with its pair, or never missed. */
export const FIELD_WORDS: { [E in Entity]: Record<keyof Fields<E>, FieldWords | null> } = {
  item: {
    title: text('Title'),
    notes: text('Notes'),
    kind: choice('List', LIST_NAMES),
    status,
    completedAt: null,
    contextId: link('Context', 'context'),
    projectId: link('Project', 'project'),
    priority: choice('Priority', Object.fromEntries(PRIORITY_NAMES.entries())),
    startDate: time('Start date', 'date'),
    dueDate: time('Due date', 'date'),
    waitingOn: text('Waiting on'),
    repeatRule: repeat,
    repeatAnchor: time('Repeats count from', 'date'),
    reminderAt: time('Reminder', 'moment'),
    sortOrder: null,
  },
  project: {
    name: text('Name'),
    outcome: text('Outcome'),
    notes: text('Notes'),
    status: choice('Status', PROJECT_STATUS_NAMES),
  },
  appointment: {
    title: text('Title'),
    startsAt: time('Starts', 'moment'),
    endsAt: time('Ends', 'moment'),
    location: text('Location'),
    notes: text('Notes'),
    reminderOffsetMin: offset('Reminder'),
  },
  context: { name: text('Name'), color: null, sortOrder: null },
  workSession: {
    itemId: link('Action', 'item'),
    startedAt: time('Started', 'moment'),
    endedAt: time('Ended', 'moment', 'Still running'),
    paused: null,
  },
  dayRecord: { date: time('Date', 'date'), green, source: null, note: text('Note') },
  user: {
    greenRule,
    greenThreshold: null,
    timezone: { label: 'Time zone', say: (zone) => String(zone).replaceAll('_', ' ') },
    defaultReminderMin: offset('Default reminder'),
    backendUrl: text('Backend'),
    greenHistory: null,
    lastReviewAt: null,
  },
  conflict: { entity: null, recordId: null, losingFields: null, losingDeviceId: null },
};
