import { laterFields, longTextsOf } from '../records/fieldLists';
import { whole } from '../records/reader';
import type { Entity } from '../records/types';
import type { Values } from '../sync/fieldGroups';
import { registeredId } from '../wire/sync';
import { LIST_NAMES } from '../words';
import { wordsOf, type Wording } from './fieldWords';
import type { Notice } from './notice';

/** The words that mark a conflict, wherever it shows. */
export const NOTICE_WORDS = 'Changed on another device';

/** One field of a notice, in words. */
export interface Comparison {
  label: string;
  kept: string;
  replaced: string;
  /** Whether these are the user's own texts, which may be long or empty. */
  typed: boolean;
  /** What stands in for an empty side, if not that it is empty. */
  blank?: string;
  written?: Written;
}

/** Where and when each side was written. */
type Written = [kept: string | undefined, replaced: string];

const NOUNS: Record<Entity, string> = {
  user: 'Settings',
  context: 'Context',
  item: 'Item',
  project: 'Project',
  appointment: 'Appointment',
  workSession: 'Work session',
  dayRecord: 'Day',
  conflict: 'Notice',
};

/** What a record is and which one, such as "Project" and "New kitchen". */
export function describeSubject(entity: Entity, record: Values, wording: Wording) {
  const kind = entity === 'item' && record.kind === 'action' ? 'Action' : NOUNS[entity];
  return { kind, name: nameOf(entity, record, wording) };
}

function nameOf(entity: Entity, record: Values, wording: Wording): string {
  const { title, name, date, startedAt, itemId } = record;
  if (entity === 'user') return 'Your account';
  if (typeof date === 'string') return wording.date(date);
  if (typeof startedAt === 'string') {
    const item = whole<'item'>(wording.records.get('item', String(itemId)));
    return [item?.title, wording.moment(startedAt)].filter(Boolean).join(', ');
  }
  return String(title ?? name ?? 'No longer available');
}

/** What a notice is about. Of two outcomes it is the one that stands. */
export function describeNotice(
  { conflict, kept, replaced, keptOutcome }: Notice,
  wording: Wording,
) {
  return keptOutcome
    ? describeSubject(keptOutcome.entity, { ...keptOutcome.record }, wording)
    : describeSubject(conflict.entity, { ...replaced, ...kept }, wording);
}

/** The kept and the replaced values side by side, for the fields in which they differ. */
export function compareNotice(notice: Notice, wording: Wording): Comparison[] {
  const { conflict, record, kept, replaced, lostDeletion, keptOutcome } = notice;
  const isDeleted = record?.deleted ?? true;
  if (!isDeleted && !lostDeletion) return compareFields(notice, wording);

  const other = { ...kept, ...replaced };
  const written = whereAndWhen(
    notice,
    lostDeletion ? 'deleted' : Object.keys(replaced)[0],
    wording,
  );
  if (keptOutcome) return compareOutcomes(notice, keptOutcome, written, wording);

  const state = (deleted: boolean) => (deleted ? 'Deleted' : 'Not deleted');
  const label = describeSubject(conflict.entity, kept, wording).kind;
  const fate = {
    label,
    kept: state(isDeleted),
    replaced: state(lostDeletion),
    typed: false,
    written,
  };
  // All that goes with the deletion, or comes back with the record, and not only what was edited.
  const atStake = wordsOf(conflict.entity)
    .filter(
      ({ name }) =>
        name in replaced || (longTextsOf(conflict.entity).includes(name) && other[name]),
    )
    .map(({ label, say, typed }) => ({
      label,
      kept: isDeleted ? '' : say(kept, wording),
      replaced: lostDeletion ? '' : say(other, wording),
      typed,
      blank: '(deleted)',
    }));
  return [fate, ...atStake.filter((row) => row.kept !== row.replaced)];
}

function compareFields(notice: Notice, wording: Wording): Comparison[] {
  const { conflict, kept, replaced } = notice;
  const other = { ...kept, ...replaced };
  const later = Object.keys(laterFields(conflict.entity, replaced)).map((name) => ({
    name,
    label: `${name} (from a newer version of the app)`,
    say: ({ [name]: value }: Values) =>
      typeof value === 'string' ? value : (JSON.stringify(value ?? undefined) ?? ''),
    typed: true,
  }));
  const rows = [...wordsOf(conflict.entity), ...later]
    .filter(({ name }) => name in replaced)
    // A due date set by hand moves the anchor with it, which needs no line of its own.
    .filter(({ name }) => name !== 'repeatAnchor' || !('dueDate' in replaced))
    .map(({ name, label, say, typed }) => ({
      label,
      kept: say(kept, wording),
      replaced: say(other, wording),
      typed,
      written: whereAndWhen(notice, name, wording),
    }));
  const differing = rows.filter((row) => row.kept !== row.replaced);
  return differing.length > 0 ? differing : rows;
}

/** What an item became on each side, and what the outcome that lost has that the other lacks. */
function compareOutcomes(
  { conflict: { entity }, kept, replaced }: Notice,
  outcome: NonNullable<Notice['keptOutcome']>,
  written: Written | undefined,
  wording: Wording,
): Comparison[] {
  const lost = { ...kept, ...replaced };
  const made: Values = { ...outcome.record };
  const standing: Values = { title: made.name, name: made.title, ...made };
  const rows = wordsOf(entity)
    .filter(
      ({ name, typed }) =>
        (typed || name in replaced) && lost[name] && lost[name] !== standing[name],
    )
    .filter(({ name }) => name !== 'kind' && name !== 'status')
    .map(({ label, say, typed }) => ({
      label,
      kept: say(standing, wording),
      replaced: say(lost, wording),
      typed,
    }));
  const became = {
    kept: describeOutcome(outcome.entity, made, wording),
    replaced: describeOutcome(entity, lost, wording),
  };
  return [{ label: 'Became', ...became, typed: false, written }, ...rows];
}

function describeOutcome(entity: Entity, record: Values, wording: Wording): string {
  if (entity === 'project') return 'A project';
  if (entity === 'appointment') return `An appointment, ${wording.moment(String(record.startsAt))}`;
  if (record.status === 'done') return 'A finished action';
  if (record.kind === 'action') return 'A next action';
  const list = Object.entries(LIST_NAMES).find(([kind]) => kind === record.kind)?.[1];
  return list ? `An item in ${list}` : 'An item';
}

/** Such as "This phone, 10:20" and "Desktop, 10:21". A 1.0.0 server and a restore leave it unknown. */
function whereAndWhen(
  { conflict, record }: Notice,
  field = '',
  wording: Wording,
): Written | undefined {
  const sides = conflict.sides[field];
  if (!sides) return undefined;
  const say = ({ deviceId, platform, at }: typeof sides.kept) => {
    const { id, platform: own } = wording.device;
    // The web build runs on phones too.
    const here = own === 'desktop' ? 'This device' : 'This phone';
    const there = !platform ? 'Another device' : platform === 'desktop' ? 'Desktop' : 'Phone';
    return `${registeredId(deviceId) === id ? here : there}, ${wording.briefMoment(at)}`;
  };
  const editedSince = record !== undefined && record.updatedAt > conflict.createdAt;
  return [editedSince ? undefined : say(sides.kept), say(sides.lost)];
}

/** The texts that the user typed into a record, for reading a change that could not be sent. */
export function typedTexts(entity: Entity, record: Values): { label: string; text: string }[] {
  return wordsOf(entity).flatMap(({ name, label, typed }) => {
    const text = record[name];
    return typed && entity !== 'user' && typeof text === 'string' && text ? [{ label, text }] : [];
  });
}
