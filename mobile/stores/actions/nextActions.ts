import { groupActions } from '@gtd/core/actions/nextActions';
import { moveInList } from '@gtd/core/actions/ordering';
import type { Filing } from '@gtd/core/capture/typedActions';
import { partKey } from '@gtd/core/projects/projects';
import { moveInNext } from '@gtd/core/projects/turns';
import type { Edit } from '@gtd/core/records/edits';
import { getLive, type RecordReader, type RuleInput } from '@gtd/core/records/reader';
import type { Item } from '@gtd/core/records/types';
import { dateInZone } from '@gtd/core/time/zone';
import { act } from '@/stores/editing/edits';
import {
  CONTEXTS,
  OPEN_ACTIONS,
  PROJECT_PARTS,
  recordsOf,
  UNFINISHED_PROJECTS,
} from '@/stores/records/queries';

function groupsOf({ user, now }: RuleInput) {
  const today = dateInZone(now, user.timezone);
  const actions = recordsOf(OPEN_ACTIONS);
  return groupActions(actions, recordsOf(CONTEXTS), recordsOf(UNFINISHED_PROJECTS), today);
}

/** A place where the user puts actions in order. */
export interface ActionOrder {
  /** The actions among which one can be moved, itself included. */
  around(input: RuleInput, id: string): readonly Item[];
  move(records: RecordReader, actions: readonly Item[], id: string, to: number): Edit[];
}

export const IN_NEXT: ActionOrder = {
  around: (input, id) =>
    groupsOf(input).find(({ actions }) => actions.some((one) => one.id === id))?.actions ?? [],
  move: moveInNext,
};

export const IN_PROJECT: ActionOrder = {
  around: ({ records }, id) =>
    recordsOf(PROJECT_PARTS, partKey(getLive(records, 'item', id)?.projectId ?? '', 'actions')),
  move: (_records, actions, id, to) => moveInList('item', actions, id, to),
};

type Place = (actions: readonly Item[], from: number) => number;

function moveWithin(order: ActionOrder, id: string, place: Place) {
  void act((input) => {
    const actions = order.around(input, id);
    const from = actions.findIndex((action) => action.id === id);
    return from < 0 ? [] : order.move(input.records, actions, id, place(actions, from));
  });
}

/** Moves an action `by` places, up if negative, but never out of its group or project. */
export const moveAction = (order: ActionOrder, id: string, by: number) =>
  moveWithin(order, id, (_, from) => from + by);

/** Moves an action past those that it was dragged over, as far as they are still beside it. */
export const movePast = (order: ActionOrder, id: string, passed: ReadonlySet<string>) =>
  moveWithin(order, id, (actions, from) => {
    const isPassed = (action: Item) => passed.has(action.id);
    const first = actions.findIndex(isPassed);
    if (first < 0) return from;
    return first < from ? first : actions.findLastIndex(isPassed);
  });

/** Files new actions at the top of a group, or under "No context" if that was just deleted. */
export function topOfGroup(input: RuleInput, groupKey: string): Filing {
  const group = groupsOf(input).find(({ key }) => key === groupKey);
  return { given: { contextId: group?.context?.id ?? null }, above: group?.actions[0] };
}
