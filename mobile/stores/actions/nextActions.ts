import { groupActions } from '@gtd/core/actions/nextActions';
import { moveInList } from '@gtd/core/actions/ordering';
import type { Filing } from '@gtd/core/capture/typedActions';
import type { RuleInput } from '@gtd/core/records/reader';
import type { Item } from '@gtd/core/records/types';
import { dateInZone } from '@gtd/core/time/zone';
import { act } from '@/stores/editing/edits';
import { CONTEXTS, OPEN_ACTIONS, PROJECTS, recordsOf } from '@/stores/records/queries';

function groupsOf({ user, now }: RuleInput) {
  const today = dateInZone(now, user.timezone);
  const actions = recordsOf(OPEN_ACTIONS);
  return groupActions(actions, recordsOf(CONTEXTS), recordsOf(PROJECTS, 'onhold'), today);
}

function moveInGroup(id: string, place: (actions: readonly Item[], from: number) => number) {
  void act((input) =>
    groupsOf(input).flatMap(({ actions }) => {
      const from = actions.findIndex((action) => action.id === id);
      return from < 0 ? [] : moveInList('item', actions, id, place(actions, from));
    }),
  );
}

/** Moves an action `by` places, up if negative, but never out of its group. */
export const moveAction = (id: string, by: number) => moveInGroup(id, (_, from) => from + by);

/** Moves an action past those that it was dragged over, as far as they are still in its group. */
export const movePast = (id: string, passed: ReadonlySet<string>) =>
  moveInGroup(id, (actions, from) => {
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
