import { isDeepStrictEqual } from 'node:util';
import { ENTITIES } from '@gtd/core/records/schemas';
import type { Conflict } from '@gtd/core/records/types';
import type { Change } from '@gtd/core/wire/sync';
import type { SimulatedDevice } from './device';
import { has, INSTANCES, linesOf, type Deed, type Ledger, type Value } from './ledger';

// Judges the end of a run by the three promises. It uses none of the merge's rules: only what each
// person saw and did, and what is there now.

type Plain = Record<string, unknown>;

const describe = ({ id, field, value }: Value) => `${field} ${JSON.stringify(value)} of ${id}`;

const noticesIn = (final: Change[]) =>
  final.flatMap(({ entity, record }) => (entity === 'conflict' ? [record as Conflict] : []));

/**
 * The values that a person can get to: those of live records, and those that a notice shows and can
 * bring back. What is only in a deleted record is on no screen.
 */
function reachable(ledger: Ledger, records: Map<string, Plain>, final: Change[]): Value[] {
  const standing = final.flatMap(({ entity, record }) =>
    record.deleted || entity === 'conflict' ? [] : ledger.valuesOf(record.id, record),
  );
  const restorable = noticesIn(final).flatMap(
    ({ deleted, recordId, losingFields, keptOutcome }) => {
      const record = records.get(recordId);
      if (deleted || !record?.createdAt) return [];
      return [losingFields, keptOutcome ? record : {}].flatMap((one) =>
        ledger.valuesOf(recordId, one),
      );
    },
  );
  return [...standing, ...restorable];
}

/** A saved value is on a screen of every device, or was knowingly replaced, dismissed or deleted. */
export function findLosses(ledger: Ledger, final: Change[]): string[] {
  const records = new Map<string, Plain>(final.map(({ record }) => [record.id, { ...record }]));
  const onScreen = reachable(ledger, records, final);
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
      if (has(onScreen, typed)) continue;
      if (later.some(({ replaced, dismissed }) => has([...replaced, ...dismissed], typed)))
        continue;
      // A record that is back from the trash has its values, unless a purge came between. An item
      // shares its id here with what it became, which may be deleted while the item lives.
      const isLive = records.get(typed.id)?.deleted === false;
      const mayBeGone = !isLive || ledger.converted.has(typed.id) || ledger.purges > 0;
      if (mayBeGone && later.some(({ trashed }) => has(trashed, typed))) continue;
      problems.push(`Lost: ${describe(typed)}`);
    }
  });

  for (const [id, { deleted }] of records) {
    const touching = deeds.filter((deed) => [...deed.deleted, ...deed.revived].includes(id));
    // The server deletes what lost to another outcome.
    if (ledger.itemOf(id) !== id || ledger.converted.has(id)) continue;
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

/** Lines that were only ever added are all in what their item has become, once each. */
export function findStrayLines(ledger: Ledger, final: Change[]): string[] {
  if (ledger.restores > 0) return [];
  const { list, converted } = ledger.shared;
  return [[list], [converted], INSTANCES].flatMap((ids) => {
    const current = final
      .map(({ record }): Plain => ({ ...record }))
      .filter(
        ({ id, deleted, status }) =>
          !deleted && status !== 'done' && ids.includes(ledger.itemOf(String(id))),
      );
    const lines = current.flatMap(({ notes }) => linesOf(notes));
    const added = ledger.deeds
      .flatMap(({ outcome, typed }) => (outcome === 'saved' ? typed : []))
      .filter(({ id }) => ids.includes(id));
    const counts = added.map((one) => ({
      one,
      count: lines.filter((line) => line === one.value).length,
    }));
    return counts.flatMap(({ one, count }) =>
      count === 1 ? [] : `Stray: ${describe(one)} is there ${count} times`,
    );
  });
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
    const values = ledger.valuesOf(notice.recordId, notice.losingFields ?? {});
    const { recordId } = notice;
    // A request from before a wipe may arrive late, and is then another device's.
    const isDivided = ledger.divided.has(recordId) && ledger.wiped.size === 0;
    if (ledger.solo.has(recordId) || isDivided || ledger.isShared(recordId)) {
      problems.push(`Noise: a notice on ${notice.recordId}, where no two devices clashed`);
    }
    if (!notice.deleted && values.length === 0) problems.push(`Noise: ${notice.id} is empty`);
    for (const lost of values) {
      const authors = ledger.deeds.filter(({ typed }) => has(typed, lost));
      // A purged record comes back with its reviver's values, and who typed those is not known.
      if (
        !notice.keptOutcome &&
        String(lost.value).startsWith('copied') &&
        authors.length === 0 &&
        ledger.purges === 0
      ) {
        problems.push(`Noise: nobody typed ${describe(lost)}`);
      }
      const isOwn = authors.length === 1 && authors[0]!.device === notice.losingDeviceId;
      if (
        !notice.deleted &&
        isOwn &&
        // A text that has other lost lines stays whole.
        values.filter(({ field }) => field === lost.field).length === 1 &&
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
