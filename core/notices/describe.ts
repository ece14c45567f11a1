import { whole } from '../records/reader';
import type { Entity } from '../records/types';
import type { Values } from '../sync/fieldGroups';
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
}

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

/** The kept and the replaced values side by side, for the fields in which they differ. */
export function compareNotice(notice: Notice, wording: Wording): Comparison[] {
  const { conflict, record, kept, replaced, lostDeletion } = notice;
  const other = { ...kept, ...replaced };
  const fields = wordsOf(conflict.entity)
    .filter(({ name }) => name in replaced)
    // A due date set by hand moves the anchor with it, which needs no line of its own.
    .filter(({ name }) => name !== 'repeatAnchor' || !('dueDate' in replaced))
    .map(({ label, say, typed }) => ({
      label,
      kept: record ? say(kept, wording) : '',
      replaced: say(other, wording),
      typed,
    }));

  const state = (deleted: boolean) => (deleted ? 'Deleted' : 'Not deleted');
  const deletion = {
    label: describeSubject(conflict.entity, kept, wording).kind,
    kept: state(record?.deleted ?? true),
    replaced: state(lostDeletion),
    typed: false,
  };
  const differing = [deletion, ...fields].filter((row) => row.kept !== row.replaced);
  if (differing.length > 0) return differing;
  return fields.length > 0 ? fields : [deletion];
}

/** The texts that the user typed into a record, for reading a change that could not be sent. */
export function typedTexts(entity: Entity, record: Values): { label: string; text: string }[] {
  return wordsOf(entity).flatMap(({ name, label, typed }) => {
    const text = record[name];
    return typed && entity !== 'user' && typeof text === 'string' && text ? [{ label, text }] : [];
  });
}
