import { describeRule, isUnknownRule } from '../actions/repeatRule';
import { perEntity } from '../records/fieldLists';
import { whole, type RecordReader } from '../records/reader';
import type { Field, Phrasing } from '../records/traits';
import type { Values } from '../records/types';
import { describeOffset } from '../reminders/offsets';
import { LIST_NAMES, plural, PRIORITY_NAMES, PROJECT_STATUS_NAMES } from '../words';

/** What wording needs beside the values: the names behind ids, and the device's way with dates. */
export interface Wording {
  records: RecordReader;
  /** The device that shows the words. */
  device: { id: string; platform: string };
  date(date: string): string;
  moment(at: string): string;
  /** The same, without the day if that is today. */
  briefMoment(at: string): string;
}

/** Puts a value into words. It sees all of the record, for fields that go in groups. */
type Say = (value: unknown, record: Values, wording: Wording, field: Field) => string;

const NONE = 'None';
const LATER = 'From a newer version';

const choice =
  (names: object): Say =>
  (value) =>
    value === undefined
      ? NONE
      : (Object.entries(names).find(([key]) => key === String(value))?.[1] ?? LATER);

const time =
  (as: 'date' | 'moment', none = NONE): Say =>
  (value, _, wording) =>
    typeof value === 'string' ? wording[as](value) : none;

const PHRASINGS: Record<Phrasing, Say> = {
  text: (value) => (typeof value === 'string' ? value : ''),
  date: time('date'),
  moment: time('moment'),
  sessionEnd: time('moment', 'Still running'),
  offset: (value) => describeOffset(typeof value === 'number' ? value : null),
  list: choice(LIST_NAMES),
  priority: choice(PRIORITY_NAMES),
  projectStatus: choice(PROJECT_STATUS_NAMES),
  yesOrNo: (value) => (value ? 'Yes' : 'No'),
  zone: (zone) => String(zone).replaceAll('_', ' '),

  link(id, _, { records }, { holds }) {
    if (typeof id !== 'string' || typeof holds !== 'object') return NONE;
    const record: Values = { ...whole(records.get(holds.idOf, id)) };
    if (!record.id) return `A deleted ${holds.idOf === 'item' ? 'action' : holds.idOf}`;
    return `${record.title ?? record.name}${record.deleted ? ' (deleted)' : ''}`;
  },

  itemStatus(value, { completedAt }, wording) {
    if (value === 'open') return 'Open';
    if (value === 'cancelled') return 'Cancelled';
    if (value !== 'done') return LATER;
    return typeof completedAt === 'string' ? `Done, ${wording.moment(completedAt)}` : 'Done';
  },

  repeat(value) {
    if (typeof value !== 'string') return 'Never';
    return isUnknownRule(value) ? LATER : describeRule(value);
  },

  greenRule(rule, { greenThreshold }) {
    if (rule === 'manual') return 'By hand only';
    const noun = rule === 'actions' ? 'action' : 'minute';
    return `${greenThreshold} ${plural(noun, Number(greenThreshold))} a day`;
  },

  green(isGreen, { source }) {
    if (source !== 'manual') return 'Automatic';
    return isGreen ? 'Green, set by hand' : 'Not green, set by hand';
  },
};

/** The fields that a notice shows, in order. `typed` marks the user's own texts. */
export const wordsOf = perEntity((rows) =>
  rows.flatMap(([name, field]) => {
    if (typeof field.notice === 'string') return [];
    const [label, phrasing] = field.notice;
    const say = (record: Values, wording: Wording) =>
      PHRASINGS[phrasing](record[name], record, wording, field);
    return { name, label, say, typed: phrasing === 'text' };
  }),
);
