import { appointmentIdFor, projectIdFor, successorId } from '@gtd/core/records/derivedIds';
import { live } from '@gtd/core/records/reader';
import type { Entity, Stored } from '@gtd/core/records/types';
import { isStale } from '@gtd/core/sync/history';
import { mergersOfNotes } from '@gtd/core/sync/mergeSeries';
import type { Sender } from '@gtd/core/sync/readEntry';
import type { PushEntry } from '@gtd/core/wire/sync';
import type { Push } from './readPush';
import type { Held, Workspace } from './Workspace';

// An item's offspring are the records made of it: a project, an appointment, the next instance.
// They matter only to an entry that may have missed another device's write, so no other pays for them.

// How many finished instances an edit is carried past, and how many entries one action may take.
const LONGEST_SERIES = 100;
const LONGEST_ACTION = 20;

async function mayHaveMissedEdits(workspace: Workspace, entry: PushEntry, { device }: Sender) {
  const current =
    entry.entity === 'item' && !entry.recover && (await workspace.get('item', entry.id));
  if (!current) return false;
  const finishesMerged =
    entry.payload.status === 'done' && mergersOfNotes(current.history, device).length > 0;
  return finishesMerged || isStale(current.history, device, entry.version);
}

/** The live offspring of an entry's item, if the merge may need them. */
export async function offspringOf(workspace: Workspace, entry: PushEntry, sender: Sender) {
  const found: (Held & { entity: Entity })[] = [];
  if (!(await mayHaveMissedEdits(workspace, entry, sender))) return found;

  const conversions = [
    ['project', projectIdFor(entry.id)],
    ['appointment', appointmentIdFor(entry.id)],
  ] as const;
  for (const [entity, id] of conversions) {
    const held = await workspace.get(entity, id);
    if (held && !held.record.deleted) found.push({ ...held, entity });
  }

  let { id } = entry;
  for (let step = 0; step < LONGEST_SERIES && (step === 0 || workspace.hasRoom); step++) {
    id = successorId(id);
    const held = await workspace.get('item', id);
    const instance = live<'item'>(held?.record as Stored<'item'> | undefined);
    if (!held || !instance) break;
    if (instance.status === 'open') return [...found, { ...held, entity: 'item' as const }];
  }
  return found;
}

/**
 * The later entry of a push that makes the offspring of the item that `entry` deletes or finishes.
 * It is applied first, so that the merge knows what has become of the item.
 */
export async function makerOfOffspring(workspace: Workspace, push: Push, entry: PushEntry) {
  const closes = entry.op === 'delete' || entry.payload.status === 'done';
  if (!closes || !(await mayHaveMissedEdits(workspace, entry, push.sender))) return undefined;

  const { id } = entry;
  const ids = entry.op === 'delete' ? [projectIdFor(id), appointmentIdFor(id)] : [successorId(id)];
  const start = push.entries.findIndex((received) => received.entry === entry) + 1;
  const next = push.entries
    .slice(start, start + LONGEST_ACTION)
    .map((received) => received.entry)
    .find((later) => later instanceof Error || later.id === id || ids.includes(later.id));
  if (!next || next instanceof Error || next.id === id || next.op === 'delete') return undefined;
  const made = await workspace.get(next.entity, next.id);
  return made && !made.record.deleted ? undefined : next;
}
