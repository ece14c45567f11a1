import { randomUUID } from 'node:crypto';
import { whole } from '@gtd/core/records/reader';
import type { Conflict, Stored } from '@gtd/core/records/types';
import type { Values } from '@gtd/core/sync/fieldGroups';
import { authorOf, NO_HISTORY } from '@gtd/core/sync/history';
import { merge } from '@gtd/core/sync/merge';
import type { Sender } from '@gtd/core/sync/readEntry';
import { registeredId, type PushEntry } from '@gtd/core/wire/sync';
import { offspringOf } from './offspring';
import type { Held, Workspace } from './Workspace';

/** An accepted entry's result, with its record as JSON text. */
export interface Accepted {
  status: 'applied' | 'conflict';
  record: string | undefined;
  losingFields?: Values;
}

const NONE = new Map<string, never>();

/** Gathers what the merge needs to know, and stores what it decides. It throws InvalidInput. */
export async function applyEntry(
  workspace: Workspace,
  entry: PushEntry,
  sender: Sender,
): Promise<Accepted> {
  const current = await workspace.get(entry.entity, entry.id);
  const offspring = await offspringOf(workspace, entry, sender);
  const scene = {
    sender,
    offspring,
    noticeId: entry.entryId,
    conflicts: await conflictsOf(workspace, current ? [current, ...offspring] : [], sender),
    contextNames: entry.entity === 'context' ? await workspace.contextNames() : NONE,
  };

  let merged = merge(entry, current, scene);
  // After a restore, a device may have recovered the conflict that this entry once made.
  if (await isAnyTaken(workspace, merged.notices)) {
    merged = merge(entry, current, { ...scene, noticeId: randomUUID() });
  }

  const record = workspace.put(entry.entity, merged, current);
  for (const changed of merged.offspring) {
    const before = offspring.find(({ entity }) => entity === changed.entity);
    workspace.put(changed.entity, changed, before);
  }
  for (const notice of merged.notices) await namePlatforms(workspace, notice);
  for (const conflict of [...merged.amended, ...merged.notices]) {
    workspace.put('conflict', { record: conflict, history: NO_HISTORY }, undefined);
  }
  return { status: merged.status, record, losingFields: merged.losingFields };
}

/** The result of an entry that was accepted before. What it lost is in its conflict record. */
export async function replayEntry(
  workspace: Workspace,
  { entity, id, entryId }: PushEntry,
  status: Accepted['status'],
): Promise<Accepted> {
  const record = (await workspace.get(entity, id))?.body;
  if (status === 'applied') return { status, record };
  const conflict = whole<'conflict'>(await readConflict(workspace, entryId));
  return { status, record, losingFields: conflict?.losingFields ?? {} };
}

/** The conflicts that hold what this device has lost in these records. */
async function conflictsOf(workspace: Workspace, records: Held[], { device }: Sender) {
  const losses = records.flatMap(({ history }) => history.losses ?? []);
  if (losses.length === 0) return NONE;
  const conflicts = new Map<string, Stored<'conflict'>>();
  for (const loss of losses) {
    const isOwn = authorOf(loss.device) === device;
    const conflict = isOwn && (await readConflict(workspace, loss.conflictId));
    if (conflict) conflicts.set(loss.conflictId, conflict);
  }
  return conflicts;
}

async function isAnyTaken(workspace: Workspace, notices: Conflict[]) {
  for (const { id } of notices) if (await workspace.get('conflict', id)) return true;
  return false;
}

/** Devices don't know of each other, so a new notice says what kind each side was written on. */
async function namePlatforms(workspace: Workspace, { sides }: Conflict) {
  for (const side of Object.values(sides).flatMap(({ kept, lost }) => [kept, lost])) {
    side.platform ??= (await workspace.platforms()).get(registeredId(side.deviceId)) ?? null;
  }
}

async function readConflict(workspace: Workspace, id: string) {
  return (await workspace.get('conflict', id))?.record as Stored<'conflict'> | undefined;
}
