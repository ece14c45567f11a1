import { takesTurns } from '../projects/turns';
import { compareText } from '../records/order';
import type { Context, Item, Project } from '../records/types';
import { byOrder } from './ordering';

/** The keys of the two groups that belong to no context. Any other group's key is its context's id. */
export const NO_CONTEXT = 'none';
export const SCHEDULED = 'scheduled';

/** One section of Next Actions. */
export interface ActionGroup {
  key: string;
  name: string;
  context?: Context;
  actions: Item[];
}

/** Whether an item is an action that is still to be done. */
export function isOpenAction(item: Item): boolean {
  return item.kind === 'action' && item.status === 'open' && !item.deleted;
}

/** Whether an item can be ticked off or reopened. Reference needs no action, so it is never ticked. */
export function canBeTicked(item: Item): boolean {
  return !item.deleted && (item.kind !== 'reference' || item.status !== 'open');
}

/** Whether an item is open and was due before today. */
export function isOverdue(item: Item, today: string): boolean {
  return item.status === 'open' && item.dueDate !== null && item.dueDate < today;
}

/** Whether an item waits for a start date that has not come yet. */
export function isScheduled(item: Item, today: string): boolean {
  return item.startDate !== null && item.startDate > today;
}

/**
 * Sorts open actions into a group for each live context, empty ones too, then "No context" and
 * "Scheduled". Left out are the actions of a project on hold, and those that wait their turn.
 */
export function groupActions(
  actions: readonly Item[],
  contexts: readonly Context[],
  projects: readonly Project[],
  today: string,
): ActionGroup[] {
  const hidden = new Set<string | null>(
    projects.filter(({ status }) => status === 'onhold').map(({ id }) => id),
  );
  const inTurns = new Set<string | null>(projects.filter(takesTurns).map(({ id }) => id));
  const byContext = new Map<string | null, ActionGroup>();
  for (const context of [...contexts].sort(byOrder)) {
    byContext.set(context.id, { key: context.id, name: context.name, context, actions: [] });
  }
  const unfiled: ActionGroup = { key: NO_CONTEXT, name: 'No context', actions: [] };
  const scheduled: ActionGroup = { key: SCHEDULED, name: 'Scheduled', actions: [] };

  for (const action of [...actions].sort(byOrder)) {
    if (hidden.has(action.projectId)) continue;
    if (inTurns.has(action.projectId)) hidden.add(action.projectId);
    const group = isScheduled(action, today) ? scheduled : byContext.get(action.contextId);
    (group ?? unfiled).actions.push(action);
  }
  scheduled.actions.sort((a, b) => compareText(a.startDate ?? '', b.startDate ?? ''));
  return [...byContext.values(), unfiled, scheduled];
}

/** The groups as filtered to one of them: that group, and its own scheduled actions. */
export function onlyGroup(groups: readonly ActionGroup[], key: string): ActionGroup[] {
  const keys = new Set<string | null>(groups.map((group) => group.key));
  const belongs = ({ contextId }: Item) => (keys.has(contextId) ? contextId : NO_CONTEXT) === key;
  return groups.flatMap((group) => {
    if (group.key === SCHEDULED) return { ...group, actions: group.actions.filter(belongs) };
    return group.key === key ? group : [];
  });
}
