import { byUrgency, isOpenAction } from '@gtd/core/actions/nextActions';
import { byOrder } from '@gtd/core/actions/ordering';
import type { Entity } from '@gtd/core/records/types';
import { currentAccount } from './account';
import { defineList, indexOf, type GroupsQuery } from './liveIndex';

/** Every action still to be done, in the user's order. */
export const OPEN_ACTIONS = defineList({ entity: 'item', where: isOpenAction, order: byOrder });

/** Those with a due date, in Today's order. */
export const DATED_ACTIONS = defineList({
  entity: 'item',
  where: (item) => isOpenAction(item) && item.dueDate !== null,
  order: byUrgency,
});

/** The projects whose actions Next Actions leaves out. */
export const PROJECTS_ON_HOLD = defineList({
  entity: 'project',
  where: ({ status }) => status === 'onhold',
  order: () => 0,
});

/** A list's records as they now stand, outside React. */
export const recordsOf = <E extends Entity>(query: GroupsQuery<E>) =>
  indexOf(currentAccount().engine.records, query).group().records;
