import { isOpenAction } from '@gtd/core/actions/nextActions';
import { byOrder } from '@gtd/core/actions/ordering';
import { arrivalOf, byArrival } from '@gtd/core/actions/today';
import { isInInbox, newestFirst } from '@gtd/core/capture/inbox';
import { LIST_ORDER, listOf, type ItemListName } from '@gtd/core/lists/itemLists';
import { byName, partKeyOf } from '@gtd/core/projects/projects';
import { earliestFirst, latestFirst } from '@gtd/core/records/order';
import type { Appointment, Entity, Project } from '@gtd/core/records/types';
import { currentAccount } from '@/stores/account/account';
import { defineGroups, defineList, indexOf, type GroupsQuery } from './liveIndex';

// The lists that screens share. Each has one index per account, built when it is first read.

/** The items that wait to be processed. */
export const INBOX = defineList({ entity: 'item', where: isInInbox, order: newestFirst });

/** Every action still to be done, in the user's order. */
export const OPEN_ACTIONS = defineList({ entity: 'item', where: isOpenAction, order: byOrder });

/** Every open item with a date, in the order in which they come to Today. */
export const DATED_ITEMS = defineList({
  entity: 'item',
  where: (item) => arrivalOf(item) !== null,
  order: byArrival,
});

const itemList = (name: ItemListName) =>
  defineList({ entity: 'item', where: (item) => listOf(item) === name, order: LIST_ORDER[name] });

/** The plain lists of items. */
export const ITEM_LISTS = Object.fromEntries(
  (Object.keys(LIST_ORDER) as ItemListName[]).map((name) => [name, itemList(name)]),
) as Record<ItemListName, GroupsQuery<'item'>>;

/** Every context, in the user's order. */
export const CONTEXTS = defineList({ entity: 'context', order: byOrder });

/** Projects, grouped by status. */
export const PROJECTS = defineGroups({
  entity: 'project',
  groupOf: ({ status }) => status,
  order: byName,
});

/** The projects that can take an action, the one changed last first. */
export const UNFINISHED_PROJECTS = defineList({
  entity: 'project',
  where: (project) => project.status !== 'done',
  order: latestFirst((project: Project) => project.updatedAt),
});

/** The items of projects, grouped by `partKey`. */
export const PROJECT_PARTS = defineGroups({ entity: 'item', groupOf: partKeyOf, order: byOrder });

/** Every appointment, in time order. */
export const APPOINTMENTS = defineList({
  entity: 'appointment',
  order: earliestFirst(({ startsAt }: Appointment) => startsAt),
});

/** The records of a list, or of one group, outside React. */
export const recordsOf = <E extends Entity>(query: GroupsQuery<E>, group?: string) =>
  indexOf(currentAccount().engine.records, query).group(group).records;

/** The item at the top of the Inbox, outside React. */
export const topOfInbox = () => recordsOf(INBOX)[0];
