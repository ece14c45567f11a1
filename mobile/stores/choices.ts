import { byOrder } from '@gtd/core/actions/ordering';
import { latestFirst } from '@gtd/core/lists/order';
import type { Project } from '@gtd/core/records/types';
import { defineList } from './liveIndex';

/** Every context, in the user's order. */
export const contextList = defineList({ entity: 'context', order: byOrder });

/** The projects that can take an action, the one changed last first. */
export const unfinishedProjects = defineList({
  entity: 'project',
  where: (project) => project.status !== 'done',
  order: latestFirst((project: Project) => project.updatedAt),
});
