import { groupActions } from '@gtd/core/actions/nextActions';
import { moveInList } from '@gtd/core/actions/ordering';
import type { Filing } from '@gtd/core/capture/typedActions';
import type { RuleInput } from '@gtd/core/records/reader';
import { dateInZone } from '@gtd/core/time/zone';
import { act } from '@/stores/editing/edits';
import { CONTEXTS, OPEN_ACTIONS, PROJECTS, recordsOf } from '@/stores/records/queries';

function groupsOf({ user, now }: RuleInput) {
  const today = dateInZone(now, user.timezone);
  const actions = recordsOf(OPEN_ACTIONS);
  return groupActions(actions, recordsOf(CONTEXTS), recordsOf(PROJECTS, 'onhold'), today);
}

/** Moves an action `by` places, up if negative, but never out of its group. */
export function moveAction(id: string, by: number): void {
  void act((input) =>
    groupsOf(input).flatMap(({ actions }) => {
      const from = actions.findIndex((action) => action.id === id);
      return from < 0 ? [] : moveInList('item', actions, id, from + by);
    }),
  );
}

/** Files new actions at the top of a group, or under "No context" if that was just deleted. */
export function topOfGroup(input: RuleInput, groupKey: string): Filing {
  const group = groupsOf(input).find(({ key }) => key === groupKey);
  return { given: { contextId: group?.context?.id ?? null }, above: group?.actions[0] };
}
