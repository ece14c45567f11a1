import { isOpenAction } from '../actions/nextActions';
import { waitsItsTurn } from '../projects/turns';
import { fieldsOf } from '../records/fieldLists';
import { getLive, type RecordReader } from '../records/reader';
import type { Entity, Item } from '../records/types';
import { changedFields, type Change, type Step } from './steps';

const LONGEST_NAME = 40;

const DATES = ['startDate', 'dueDate', 'startsAt', 'endsAt'];

const UNNAMED: Partial<Record<Entity, string>> = {
  user: 'the settings',
  workSession: 'a work session',
  dayRecord: 'a day',
  conflict: 'a notice',
};

/** A title or name in quotes, cut to fit a message. */
export function quoted(name: string): string {
  const letters = Array.from(name);
  const cut = letters.length > LONGEST_NAME;
  return `“${cut ? `${letters.slice(0, LONGEST_NAME).join('').trimEnd()}…` : name}”`;
}

function nameIn({ before, after }: Change): string | undefined {
  const record = after ?? before;
  if (record && 'title' in record) return record.title;
  return record && 'name' in record ? record.name : undefined;
}

/** What a message calls the record of a change. */
export function subjectWords(change: Change): string {
  const name = nameIn(change);
  return name ? quoted(name) : (UNNAMED[change.entity] ?? '');
}

/** The change that the user aimed at: the others followed from it. A paste has none. */
function subjectOf({ changes }: Step): Change | undefined {
  const named = changes.filter(nameIn);
  const existing = named.find(({ before }) => before);
  if (existing || named.length > 1) return existing ?? named.find((one) => one.entity !== 'item');
  return named[0] ?? changes.at(-1);
}

/** The project or appointment that an item was made into. Its name may be shorter than the item's. */
const becameOf = ({ changes, madeCopies }: Step) =>
  madeCopies && changes.some(({ entity, after }) => entity === 'item' && !after)
    ? changes.find((change) => change.entity !== 'item' && !change.before && nameIn(change))
    : undefined;

const itemIn = (record: Change['after']) => (record && 'kind' in record ? record : undefined);

/**
 * The message after an action: its own words, with the record's name and with whatever keeps the
 * record out of sight. Empty if there is nothing to say.
 */
export function stepMessage(step: Step, words: string | undefined, records: RecordReader): string {
  const subject = becameOf(step) ?? subjectOf(step);
  const name = subject && nameIn(subject);
  if (!name) return words ?? '';

  const [before, after] = [itemIn(subject.before), itemIn(subject.after)];
  const hidden = whyHidden(after, records);
  // Adding to the end of a project that goes one action at a time is not worth a word.
  const wasHidden = before ? whyHidden(before, records) : after && waitsItsTurn(records, after);
  if (!words) return hidden && !wasHidden ? `${quoted(name)} is ${hidden}` : '';
  const said = words.includes(quoted(name)) || words.endsWith(` ${name}`);
  const named = said ? words : `${words}: ${quoted(name)}`;
  return hidden ? `${named}. It is ${hidden}` : named;
}

function whyHidden(item: Item | undefined, records: RecordReader): string | undefined {
  const project = item && isOpenAction(item) && getLive(records, 'project', item.projectId);
  if (!project) return undefined;
  const name = quoted(project.name);
  if (project.status === 'onhold') return `hidden from Next Actions while ${name} is on hold.`;
  if (waitsItsTurn(records, item)) return `hidden from Next Actions until its turn in ${name}.`;
  return undefined;
}

/** What a step did, to follow "Undone:". */
export function describeStep(step: Step): string {
  const subject = subjectOf(step);
  if (!subject) return `adding ${step.changes.length.toLocaleString('en-US')} items`;
  if (subject.entity === 'dayRecord') {
    const days = step.changes.length;
    return `the change to ${days > 1 ? `${days} days` : 'a day'}`;
  }
  const moved = step.changes.filter((change) => changedFields(change).includes('dueDate')).length;
  if (moved > 1)
    return `moving ${subjectWords(subject)} and ${(moved - 1).toLocaleString('en-US')} more`;
  return `${verbFor(subject, step)} ${subjectWords(subject)}`;
}

function verbFor(change: Change, step: Step): string {
  if (!change.before) return change.restored ? 'restoring' : 'adding';
  if (!change.after) return step.madeCopies ? 'processing' : 'deleting';
  const fields = changedFields(change);
  const [before, after] = [itemIn(change.before), itemIn(change.after)];
  if (after && fields.includes('status'))
    return after.status === 'open' ? 'reopening' : 'finishing';
  if (fields.includes('kind')) return before?.kind === 'inbox' ? 'processing' : 'moving';
  if (fields.join() === 'sortOrder') return 'moving';
  if (fields.some((name) => DATES.includes(name))) return 'rescheduling';
  const [notice, ...others] = fields
    .map((name) => fieldsOf(change.entity).get(name)?.notice)
    .filter((notice) => Array.isArray(notice));
  const isOneField = notice && others.length === 0 && nameIn(change);
  return isOneField ? `the change to ${notice[0]} in` : 'the change to';
}
