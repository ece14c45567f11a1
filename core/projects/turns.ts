import { byOrder, reorder } from '../actions/ordering';
import { updateRecord, type Edit } from '../records/edits';
import { allLive, getLive, type RecordReader } from '../records/reader';
import type { Item, Project } from '../records/types';
import { partKey, partKeyOf } from './projects';

// "One action at a time": a project's actions take turns in Next Actions, in their `sortOrder`.

/** Whether only a project's first open action is in Next Actions. */
export const takesTurns = (project: Project | undefined): project is Project =>
  project?.status === 'active' && project.oneAtATime;

/** A project's open actions, in order. */
export function actionsOf(records: RecordReader, projectId: string): Item[] {
  const key = partKey(projectId, 'actions');
  return allLive(records, 'item')
    .filter((item) => item.projectId === projectId && partKeyOf(item) === key)
    .sort(byOrder);
}

/** Whether an open action is kept out of Next Actions by an earlier one of its project. */
export function waitsItsTurn(records: RecordReader, action: Item): boolean {
  const project = getLive(records, 'project', action.projectId);
  if (!takesTurns(project)) return false;
  const first = actionsOf(records, project.id).find(({ id }) => id !== action.id);
  return first !== undefined && byOrder(first, action) < 0;
}

/**
 * Moves an action to index `to` of its group in Next Actions. Actions that wait their turn behind it
 * are pushed along, or the move would swap it for one of them.
 */
export function moveInNext(records: RecordReader, group: readonly Item[], id: string, to: number) {
  const edits: Edit[] = [];
  for (const { id: movedId, sortOrder } of reorder(group, id, to)) {
    edits.push(updateRecord('item', movedId, { sortOrder }));
    const projectId = getLive(records, 'item', movedId)?.projectId ?? null;
    const project = getLive(records, 'project', projectId);
    if (!takesTurns(project)) continue;
    let floor = sortOrder;
    for (const waiting of actionsOf(records, project.id).slice(1)) {
      if (waiting.sortOrder > floor) break;
      edits.push(updateRecord('item', waiting.id, { sortOrder: ++floor }));
    }
  }
  return edits;
}
