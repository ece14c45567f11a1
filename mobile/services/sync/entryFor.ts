import type { Edit } from '@gtd/core/records/edits';
import { longTextsOf, textsOf } from '@gtd/core/records/fieldLists';
import { live, whole } from '@gtd/core/records/reader';
import { SPANS } from '@gtd/core/records/schemas';
import type { Entity, Stored, Values } from '@gtd/core/records/types';
import { InvalidInput } from '@gtd/core/records/validation';
import { checkChange, checkNew } from '@gtd/core/records/versions';
import { derivedFields } from '@gtd/core/sync/derivedFields';
import { pick, revives, sameValue, withGroups } from '@gtd/core/sync/fieldGroups';
import { originOf } from '@gtd/core/sync/textOrigin';
import type { Change } from '@gtd/core/wire/sync';
import { grownFrom, holdsRecord, type OutboxEntry, type RecordRef } from './entry';
import { oldestVersion, shownRecord, versionOfField, versionOfRecord } from './overlay';
import type { Layers } from './overlay';

type Update = Omit<Extract<Edit, { op: 'update' }>, 'op'>;
type Content = Pick<OutboxEntry, 'op' | 'payload' | 'version' | 'changed' | 'origins' | 'recover'>;
type Moment = Pick<Occasion, 'now' | 'newId'>;

/** Who saves, and when. */
export interface Occasion {
  userId: string;
  now: string;
  newId: () => string;
  /** Whether an entry has certainly not been sent. */
  isUnsent: (entry: OutboxEntry) => boolean;
}

/** The Outbox entries that make an edit; none if it changes nothing. Throws InvalidInput. */
export function entriesFor(edit: Edit, layers: Layers, occasion: Occasion): OutboxEntry[] {
  return contentsFor(edit, layers, occasion).map((content) => {
    const entry = newEntry(edit, content, occasion);
    const earlier = replacedBy(entry, layers.entries, occasion);
    return earlier.length > 0 ? inPlaceOf(earlier, entry, layers) : entry;
  });
}

/** The entry that offers a whole record as it is. Whatever differs on the server is a clash. */
export function recoveryEntry({ entity, record }: Change, occasion: Moment): OutboxEntry {
  const op = record.deleted ? 'delete' : 'upsert';
  const content = { op, payload: { ...record }, version: 0, recover: true } as const;
  return newEntry({ entity, id: record.id }, content, occasion);
}

/**
 * The entry for a record from an import. It keeps the record's own times, so the server's merge
 * never lets it beat a newer write, and a value that it does replace waits in a notice.
 */
export function importedEntry(change: Change, held: Stored | undefined, occasion: Moment) {
  const version = held?.version ?? 0;
  const entry = recoveryEntry({ ...change, record: { ...change.record, version } }, occasion);
  // A client can make a conflict record only by recovering it.
  if (whole(held) || change.entity === 'conflict') return entry;
  return { ...entry, recover: undefined, version, changed: held ? undefined : [] };
}

function newEntry({ entity, id }: RecordRef, content: Content, { newId, now }: Moment) {
  return { id: newId(), entity, entityId: id, ...content, createdAt: now, attempts: 0 };
}

function contentsFor(edit: Edit, layers: Layers, { userId, now }: Occasion): Content[] {
  const { entity, id } = edit;
  const record = shownRecord(layers);
  if (edit.op === 'delete') {
    const payload = { deleted: true, updatedAt: now };
    const version = oldestVersion(layers);
    return live(record) ? [{ op: 'delete', payload, version, changed: ['deleted'] }] : [];
  }
  if (edit.op === 'update') return update(edit, whole(record), layers, now);
  if (live(record)) {
    const fields = edit.chosen ? pick(edit.fields, edit.chosen) : edit.fields;
    return update({ entity, id, fields }, record, layers, now);
  }

  const version = versionOfRecord(layers);
  const fields = checkNew(entity, edit.fields);
  const meta = { id, userId, version, createdAt: now, updatedAt: now, deleted: false };
  const payload = { ...meta, ...fields, ...derivedFields(entity, fields) };
  // Over a tombstone every field is sent, or the server would bring the old values back.
  return [{ op: 'upsert', payload, version, changed: record ? undefined : edit.chosen }];
}

/** One entry for each version that the changed fields were seen at, which is nearly always one. */
function update(edit: Update, record: object | undefined, layers: Layers, now: string): Content[] {
  if (!record) throw new InvalidInput('This has been deleted for good.');
  const { entity, fields, basedOn = Infinity, grewFrom } = edit;
  const before: Values = { ...record };
  const after = checkChange(entity, before, fields);
  const changed = Object.keys(fields).filter((name) => !sameValue(before[name], after[name]));
  if (before.deleted && !revives(changed)) return [];

  const parts: (Content & { changed: string[] })[] = [];
  for (const name of changed) {
    const onScreen = versionOfField(layers, name);
    const version = Math.min(basedOn, onScreen);
    let part = parts.find((earlier) => earlier.version === version);
    if (!part) parts.push((part = { op: 'upsert', payload: {}, version, changed: [] }));
    part.changed.push(name);
    // An origin is sent only if it is certain: a wrong one removes the other device's lines.
    const begun = grewFrom?.[name] ?? (version === onScreen ? before[name] : undefined);
    if (typeof begun === 'string' && longTextsOf(entity).includes(name)) {
      part.origins = { ...part.origins, [name]: originOf(begun, String(after[name])) };
    }
  }
  for (const part of parts) {
    part.payload = { deleted: false, updatedAt: now, ...checkedWith(entity, part.changed, after) };
  }
  return parts;
}

/** The changed fields, with those that keep them valid whatever else changes meanwhile. */
function checkedWith(entity: Entity, changed: string[], record: Values): Values {
  const span = SPANS[entity];
  const ends = span ? [span.from, span.to] : [];
  const partners = ends.some((name) => changed.includes(name)) ? ends : [];
  return pick(record, withGroups(entity, [...changed, ...partners]));
}

/** The waiting entries whose place a new one takes. A delete can't carry values, so it takes none. */
function replacedBy(entry: OutboxEntry, queue: readonly OutboxEntry[], { isUnsent }: Occasion) {
  const [first] = queue;
  if (!first || entry.op === 'delete') return [];
  // The edit may mend what the server refused.
  if (first.failure?.rejected) return queue;

  const [field, ...others] = entry.changed ?? [];
  if (!field || others.length > 0 || !textsOf(entry.entity).includes(field)) return [];
  const last = queue.findLast(
    (earlier) => field in earlier.payload || earlier.changed?.includes('deleted'),
  );
  const isDraft =
    last?.changed?.join() === field &&
    !holdsRecord(last) &&
    last.version === entry.version &&
    (!last.origins || grownFrom(entry, field) === last.payload[field]);
  return isDraft && isUnsent(last) ? [last] : [];
}

/** One entry with the changes of the earlier ones and its own. */
function inPlaceOf(earlier: readonly OutboxEntry[], entry: OutboxEntry, layers: Layers) {
  const all = [...earlier, entry];
  const names = Object.keys(Object.assign({}, ...all.map(({ payload }) => payload)));
  const record = { ...shownRecord(layers), ...entry.payload };
  const payload = pick(record, names);
  const origins = longTextsOf(entry.entity).flatMap((name) => {
    const first = all.find(({ changed }) => !changed || changed.includes(name));
    const begun = first && grownFrom(first, name);
    return begun === undefined ? [] : [[name, originOf(begun, String(payload[name]))] as const];
  });
  const setsAll = all.some(({ changed }) => !changed);
  return {
    ...entry,
    payload,
    version: all.reduce((lowest, { version }) => Math.min(lowest, version), entry.version),
    changed: setsAll ? undefined : [...new Set(all.flatMap(({ changed }) => changed ?? []))],
    origins: origins.length > 0 ? Object.fromEntries(origins) : undefined,
    recover: earlier[0]?.recover,
    replaces: earlier.map(({ id }) => id),
  };
}
