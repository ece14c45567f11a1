import { suggestedTiming, withStart, type AppointmentTiming } from '../appointments/appointments';
import { readCaptured, type Phrase, type Reading } from '../capture/line/readLine';
import { without } from '../capture/line/words';
import { updateRecord, type Edit } from '../records/edits';
import { getLive, type RuleInput } from '../records/reader';
import type { Item } from '../records/types';
import { instantAt, wallClock } from '../time/zone';
import type { ActionChoices, Outcome } from './outcomes';

/** The kinds of phrase that each form has a field for. The words of any other stay in the title. */
const USED_BY = {
  action: ['due', 'start', 'time', 'repeat', 'context', 'project', 'priority'],
  waiting: ['due', 'start', 'time', 'repeat', 'context', 'project', 'priority'],
  project: ['due', 'start', 'time', 'repeat', 'context', 'priority'],
  appointment: ['due', 'time'],
} satisfies Record<string, Phrase['kind'][]>;

const FIELD_OF: Record<Phrase['kind'], keyof ActionChoices> = {
  due: 'dueDate',
  start: 'startDate',
  time: 'reminderAt',
  repeat: 'repeatRule',
  context: 'contextId',
  project: 'projectId',
  priority: 'priority',
};

const COUNTS_DAYS: Phrase['kind'][] = ['due', 'start', 'time', 'repeat'];

/** Where an appointment starts whose line names only a day. */
const MORNING = '09:00';

export type FormName = keyof typeof USED_BY;

/** Whether an outcome has a form. The others take one tap, and keep the title as it was typed. */
export const asksForMore = (to: Outcome['to']): to is FormName => to in USED_BY;

/** What has been picked or typed for one item in Process. */
export interface ProcessForm {
  to?: FormName;
  picks?: Partial<ActionChoices>;
  firstAction?: string;
  timing?: AppointmentTiming;
  waitingOn?: string;
}

/** What Process shows for an item: its own fields, its line's words over them, and the picks over both. */
export interface Proposal {
  /** The title without the phrases in use, and those of them that no pick has replaced. */
  reading: Reading;
  /** The words that were taken out of the title. */
  takenOut: string;
  choices: ActionChoices;
  timing: AppointmentTiming;
  /** What Save does. */
  outcome: Outcome;
}

type Reader = Omit<RuleInput, 'newId'>;

export function propose(reader: Reader, item: Item, form: ProcessForm): Proposal {
  const { to = 'action', firstAction = '' } = form;
  const line = readCaptured(reader, item);
  const kinds: readonly string[] = USED_BY[to];
  const picks = to === 'appointment' ? {} : (form.picks ?? {});
  const isPicked = ({ kind }: Phrase) => FIELD_OF[kind] in picks;
  // Clearing a field gives its words back, as removing its chip does.
  const isCleared = (phrase: Phrase) => isPicked(phrase) && !picks[FIELD_OF[phrase.kind]];
  const used = line.phrases.filter((phrase) => kinds.includes(phrase.kind) && !isCleared(phrase));
  // Only an appointment has an end, so elsewhere the words of "2-3pm" stay.
  const taken = used.filter((phrase) => to === 'appointment' || !('endTime' in phrase));
  const title = without(item.title, taken) || item.title;
  const choices = choicesFor(reader, item, line, picks);
  const timing = form.timing ?? timingFor(reader, line);

  const holds = (phrase: Phrase) => {
    if (to === 'appointment') return timing.startsAt === timingFor(reader, line).startsAt;
    const field = FIELD_OF[phrase.kind];
    return !isPicked(phrase) || choices[field] === line.choices[field];
  };
  const outcomes: Record<FormName, Outcome> = {
    action: { to: 'action', title, choices },
    waiting: { to: 'waiting', title, choices, waitingOn: form.waitingOn ?? item.waitingOn ?? '' },
    project: { to: 'project', title, choices, firstAction, contextId: choices.contextId },
    appointment: { to: 'appointment', title, timing },
  };
  return {
    reading: {
      ...line,
      title,
      phrases: used.filter(holds),
      choices: {
        ...line.choices,
        reminderAt: to === 'appointment' ? timing.startsAt : choices.reminderAt,
      },
      newNames: line.newNames.filter(({ kind }) => kinds.includes(kind)),
    },
    takenOut: taken.map(({ words }) => words).join(' '),
    choices,
    timing,
    outcome: outcomes[to],
  };
}

function choicesFor(
  { records, user }: Reader,
  item: Item,
  { choices: said }: Reading,
  picks: Partial<ActionChoices>,
): ActionChoices {
  const all = { ...item, ...said, ...picks };
  const { dueDate, startDate, repeatRule, priority } = all;
  // The time of "tomorrow 9am" goes along to another day.
  const reminderAt =
    said.reminderAt && picks.dueDate && !('reminderAt' in picks)
      ? instantAt(picks.dueDate, wallClock(said.reminderAt, user.timezone).time, user.timezone)
      : all.reminderAt;
  // A pick may have waited for days, and what it names may be gone.
  const ifLive = (entity: 'context' | 'project', id: string | null) =>
    id && !getLive(records, entity, id) ? item[`${entity}Id`] : id;
  const contextId = ifLive('context', all.contextId);
  const projectId = ifLive('project', all.projectId);
  return { contextId, projectId, dueDate, startDate, reminderAt, repeatRule, priority };
}

function timingFor({ user, now }: Reader, { times, choices }: Reading): AppointmentTiming {
  const usual = suggestedTiming(user, now);
  if (times || !choices.dueDate) return { ...usual, ...times };
  const morning = instantAt(choices.dueDate, MORNING, user.timezone);
  const isToday = choices.dueDate === wallClock(now, user.timezone).date;
  return isToday && morning <= now ? usual : { ...usual, ...withStart(usual, morning) };
}

/** Leaves a phrase of an inbox item's title as text, on every device. */
export function keepAsText({ records }: RuleInput, id: string, words: string): Edit[] {
  const item = getLive(records, 'item', id);
  return item
    ? [updateRecord('item', id, { plainWords: [...(item.plainWords ?? []), words] })]
    : [];
}

/**
 * The fields that save a title edited in Process. `line` is what was typed, followed by the words that
 * had been taken out. A date typed now stays text, since it would count from the day of capture.
 */
export function editedLine(reader: Reader, item: Item, line: string, takenOut: string) {
  const known = readCaptured(reader, item).phrases.map(({ words }) => words);
  const typedNow = readCaptured(reader, { ...item, title: line })
    .phrases.filter(
      ({ kind, end }) => COUNTS_DAYS.includes(kind) && end <= line.length - takenOut.length,
    )
    .map(({ words }) => words)
    .filter((words) => !known.includes(words) && !takenOut.includes(words));
  if (typedNow.length === 0) return { title: line };
  return { title: line, plainWords: [...(item.plainWords ?? []), ...typedNow] };
}
