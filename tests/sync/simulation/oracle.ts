import { isDeepStrictEqual } from 'node:util';
import { ENTITIES } from '@gtd/core/records/schemas';
import type { Conflict } from '@gtd/core/records/types';
import type { Change } from '@gtd/core/wire/sync';
import type { SimulatedDevice } from './device';
import type { Deed, Ledger, Value } from './ledger';

// Judges the end of a run by the three promises. It uses none of the merge's rules: only what each
// person saw and did, and what is there now.

type Plain = Record<string, unknown>;

const has = (values: Value[], { id, field, value }: Value) =>
  values.some((other) => other.id === id && other.field === field && other.value === value);

const describe = ({ id, field, value }: Value) => `${field} ${JSON.stringify(value)} of ${id}`;

const noticesIn = (final: Change[]) =>
  final.flatMap(({ entity, record }) => (entity === 'conflict' ? [record as Conflict] : []));

const valuesIn = ({ recordId, losingFields = {} }: Conflict): Value[] =>
  Object.entries(losingFields).map(([field, value]) => ({ id: recordId, field, value }));

/** A saved value is on every device, or was knowingly replaced, or can be restored from a notice. */
export function findLosses(ledger: Ledger, final: Change[]): string[] {
  const records = new Map<string, Plain>(final.map(({ record }) => [record.id, { ...record }]));
  const restorable = noticesIn(final)
    .filter(({ deleted, recordId }) => !deleted && records.get(recordId)?.createdAt)
    .flatMap(valuesIn);
  // A refused save is on screen for a moment, and counts if someone went on from it.
  const wasBuiltOn = (value: Value) =>
    ledger.deeds.some(({ replaced, trashed }) => has([...replaced, ...trashed], value));
  const deeds = ledger.deeds.filter(
    ({ outcome, typed }) => outcome !== 'refused' || typed.some(wasBuiltOn),
  );
  const problems: string[] = [];

  deeds.forEach((deed, index) => {
    if (deed.outcome !== 'saved') return;
    const later = deeds.slice(index + 1);
    for (const typed of deed.typed) {
      const record = records.get(typed.id);
      if (record && !record.deleted && record[typed.field] === typed.value) continue;
      if (has(restorable, typed)) continue;
      if (later.some(({ replaced, dismissed }) => has([...replaced, ...dismissed], typed)))
        continue;
      // A record that is back from the trash has its values, unless a purge came in between.
      const mayBeGone = !record || record.deleted || ledger.purges > 0;
      if (mayBeGone && later.some(({ trashed }) => has(trashed, typed))) continue;
      problems.push(`Lost: ${describe(typed)}`);
    }
  });

  for (const [id, { deleted }] of records) {
    const touching = deeds.filter((deed) => [...deed.deleted, ...deed.revived].includes(id));
    if (deleted && touching.length > 0 && ledger.restores === 0 && allUndone(id, touching)) {
      problems.push(`Lost: every deletion of ${id} was undone, yet it is deleted`);
    }
  }
  return problems;
}

function allUndone(id: string, deeds: Deed[]) {
  const stillDeleting = new Set<string>();
  for (const { device, deleted, outcome } of deeds) {
    if (deleted.includes(id)) stillDeleting.add(device);
    else if (outcome === 'saved') stillDeleting.delete(device);
  }
  return stillDeleting.size === 0;
}

/** Once all are online and quiet, they show what the server holds. */
export function findDisagreements(devices: SimulatedDevice[], final: Change[]): string[] {
  // The purge erases the server's copy of a tombstone's content, and leaves the devices theirs.
  const comparable = (record: Plain, held?: Plain) =>
    record.purged || held?.purged ? [record.version, record.deleted] : record;
  return devices.flatMap(({ name, engine }) => {
    const { pending, failed } = engine!.status();
    const count = ENTITIES.flatMap((entity) => [...engine!.records.all(entity)]).length;
    const problems = final.flatMap(({ entity, record }) => {
      const [ours, theirs] = [{ ...engine!.records.get(entity, record.id) }, { ...record }];
      const agree = isDeepStrictEqual(comparable(ours, theirs), comparable(theirs, ours));
      return agree
        ? []
        : [`Disagree: ${name} has ${JSON.stringify(ours)}, not ${JSON.stringify(theirs)}`];
    });
    if (count !== final.length)
      problems.push(`Disagree: ${name} has ${count} of ${final.length} records`);
    if (pending > 0)
      problems.push(`Disagree: ${name} has ${pending} pending, ${JSON.stringify(failed)}`);
    return problems;
  });
}

/** No device conflicts with itself, and no notice is about nothing. A restore may raise any. */
export function findNoise(ledger: Ledger, devices: SimulatedDevice[], final: Change[]): string[] {
  if (ledger.restores > 0) return [];
  const problems = devices
    .flatMap(({ events }) => events)
    .flatMap((event) =>
      event.type === 'staleWrite' && ledger.solo.has(event.id) ? [event.id] : [],
    )
    .map((id) => `Noise: a device was stale against itself on ${id}`);

  for (const notice of noticesIn(final)) {
    const values = valuesIn(notice);
    if (ledger.solo.has(notice.recordId) || ledger.divided.has(notice.recordId)) {
      problems.push(`Noise: a notice on ${notice.recordId}, where no two devices clashed`);
    }
    if (!notice.deleted && values.length === 0) problems.push(`Noise: ${notice.id} is empty`);
    for (const lost of values) {
      const authors = ledger.deeds.filter(({ typed }) => has(typed, lost));
      // A purged record comes back with its reviver's values, and who typed those is not known.
      if (String(lost.value).startsWith('copied') && authors.length === 0 && ledger.purges === 0) {
        problems.push(`Noise: nobody typed ${describe(lost)}`);
      }
      const isOwn = authors.length === 1 && authors[0]!.device === notice.losingDeviceId;
      if (
        !notice.deleted &&
        isOwn &&
        !lost.field.endsWith('Date') &&
        isOwnDraft(ledger, authors[0]!, lost)
      ) {
        problems.push(`Noise: its own device had replaced ${describe(lost)}`);
      }
    }
  }
  return problems;
}

function isOwnDraft(ledger: Ledger, author: Deed, lost: Value) {
  // The next draft may have lost to a deletion, which leaves this one standing as the record's value.
  if (ledger.deeds.some(({ deleted }) => deleted.includes(lost.id))) return false;
  return ledger.deeds.some(
    ({ device, outcome, replaced, isRedraft }) =>
      device === author.device && outcome === 'saved' && isRedraft && has(replaced, lost),
  );
}
