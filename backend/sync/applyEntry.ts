import { randomUUID } from 'node:crypto';
import { whole } from '@gtd/core/records/reader';
import type { Stored } from '@gtd/core/records/types';
import type { Values } from '@gtd/core/sync/fieldGroups';
import { NO_HISTORY } from '@gtd/core/sync/history';
import { merge } from '@gtd/core/sync/merge';
import type { Sender } from '@gtd/core/sync/readEntry';
import type { PushEntry } from '@gtd/core/wire/sync';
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
  const scene = {
    sender,
    noticeId: entry.entryId,
    conflicts: current?.history.losses ? await conflictsOf(workspace, current, sender) : NONE,
    contextNames: entry.entity === 'context' ? await workspace.contextNames() : NONE,
  };

  let outcome = merge(entry, current, scene);
  // After a restore, a device may have recovered the conflict that this entry once made.
  if (outcome.notice && (await workspace.get('conflict', entry.entryId))) {
    outcome = merge(entry, current, { ...scene, noticeId: randomUUID() });
  }

  const { status, losingFields, notice, amended = [] } = outcome;
  const record = workspace.put(entry.entity, outcome, current);
  for (const conflict of notice ? [...amended, notice] : amended) {
    workspace.put('conflict', { record: conflict, history: NO_HISTORY }, undefined);
  }
  return { status, record, losingFields };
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

async function conflictsOf(workspace: Workspace, { history }: Held, { device }: Sender) {
  const conflicts = new Map<string, Stored<'conflict'>>();
  for (const loss of history.losses ?? []) {
    const conflict = loss.device === device && (await readConflict(workspace, loss.conflictId));
    if (conflict) conflicts.set(loss.conflictId, conflict);
  }
  return conflicts;
}

async function readConflict(workspace: Workspace, id: string) {
  return (await workspace.get('conflict', id))?.record as Stored<'conflict'> | undefined;
}
