import { whole } from '@gtd/core/records/reader';
import type { Stored } from '@gtd/core/records/types';
import { withDefaults } from '@gtd/core/records/versions';
import { derivedFields } from '@gtd/core/sync/derivedFields';
import { pick, revives, type Values } from '@gtd/core/sync/fieldGroups';
import { fieldsSetBy, grownFrom, holdsRecord, type OutboxEntry } from './entry';

/** One record as the device knows it: the server's copy, and the entries that wait, in order. */
export interface Layers {
  confirmed: Stored | undefined;
  entries: readonly OutboxEntry[];
}

/** What the user sees: each entry's changed fields, laid over the confirmed record. */
export const shownRecord = ({ confirmed, entries }: Layers) => entries.reduce(layOver, confirmed);

function layOver(record: Stored | undefined, entry: OutboxEntry): Stored | undefined {
  const { entity, op, changed, payload } = entry;
  const content = whole(record);
  if (!content || !changed) {
    return holdsRecord(entry) ? withDefaults(entity, payload as unknown as Stored) : record;
  }
  const fields = { ...content, ...pick(payload, [...fieldsSetBy(entry), 'updatedAt']) };
  const isRevived = changed.length === 0 || revives(changed);
  const deleted = op === 'delete' || (content.deleted && !isRevived);
  return Object.assign(fields, derivedFields(entity, fields), { deleted });
}

/** The whole record that goes with an entry, from which a server that has purged it refills it. */
export function wholePayload({ confirmed, entries }: Layers, entry: OutboxEntry): Values {
  const payloads = entries.slice(0, entries.indexOf(entry) + 1).map(({ payload }) => payload);
  return entry.changed ? Object.assign({}, whole(confirmed), ...payloads) : entry.payload;
}

/** The server version behind a field on screen. A waiting entry hides the newer ones of its fields. */
export function versionOfField({ confirmed, entries }: Layers, field: string): number {
  const hiding = entries.findLast((entry) => fieldsSetBy(entry).includes(field));
  return hiding?.version ?? confirmed?.version ?? 0;
}

/** Whether a waiting edit of a long text hides a confirmed text that it has yet to be merged with. */
export function hidesNewerText({ confirmed, entries }: Layers, field: string): boolean {
  const first = entries.find((entry) => fieldsSetBy(entry).includes(field));
  const begun = first && grownFrom(first, field);
  const held: Values = { ...whole(confirmed) };
  return begun !== undefined && field in held && begun !== held[field];
}

/** The oldest version behind any field on screen. */
export const oldestVersion = ({ confirmed, entries }: Layers) =>
  entries.reduce((oldest, { version }) => Math.min(oldest, version), confirmed?.version ?? 0);

/**
 * The version behind all fields on screen. Where they differ it is 0: the newer would hide a clash,
 * and the older would withdraw a notice whose value no one has replaced.
 */
export function versionOfRecord({ confirmed, entries }: Layers): number {
  const version = confirmed?.version ?? 0;
  return entries.every((entry) => entry.version === version) ? version : 0;
}
