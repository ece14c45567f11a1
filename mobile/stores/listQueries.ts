import { byOrder } from '@gtd/core/actions/ordering';
import { LIST_ORDER, listOf, type ItemListName } from '@gtd/core/lists/itemLists';
import { earliestFirst } from '@gtd/core/lists/order';
import { byName, partKeyOf } from '@gtd/core/projects/projects';
import type { Appointment } from '@gtd/core/records/types';
import { defineGroups, defineList } from './liveIndex';

const itemList = (name: ItemListName) =>
  defineList({ entity: 'item', where: (item) => listOf(item) === name, order: LIST_ORDER[name] });

/** The plain lists of items. */
export const ITEM_LISTS = {
  waiting: itemList('waiting'),
  someday: itemList('someday'),
  reference: itemList('reference'),
  done: itemList('done'),
};

/** Projects, grouped by status. */
export const PROJECTS = defineGroups({
  entity: 'project',
  groupOf: ({ status }) => status,
  order: byName,
});

/** The items of projects, grouped by `partKey`. */
export const PROJECT_PARTS = defineGroups({ entity: 'item', groupOf: partKeyOf, order: byOrder });

/** Every appointment, in time order. */
export const APPOINTMENTS = defineList({
  entity: 'appointment',
  order: earliestFirst(({ startsAt }: Appointment) => startsAt),
});
