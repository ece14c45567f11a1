import { closedAt } from '../lists/itemLists';
import { earliestFirst, latestFirst } from '../lists/order';
import { createRecord, type Edit } from '../records/edits';
import { allLive, type RecordReader, type RuleInput } from '../records/reader';
import type { Item, Project } from '../records/types';
import { fold } from '../search/fold';

/** A new active project, and its id. */
export function newProject(input: RuleInput, name: string): { id: string; edits: Edit[] } {
  const id = input.newId();
  return { id, edits: [createRecord('project', id, { name })] };
}

/** Every project under its status, by name. */
export function projectsByStatus(records: RecordReader): Record<Project['status'], Project[]> {
  const groups: Record<Project['status'], Project[]> = { active: [], onhold: [], done: [] };
  const named = allLive(records, 'project').map((project) => ({
    project,
    key: `${fold(project.name)}\0${project.id}`,
  }));
  named.sort((a, b) => (a.key < b.key ? -1 : 1));
  for (const { project } of named) groups[project.status].push(project);
  return groups;
}

/** How many open actions each project has. A project with none is left out. */
export function openActionCounts(records: RecordReader): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { kind, status, projectId } of allLive(records, 'item')) {
    if (kind === 'action' && status === 'open' && projectId !== null) {
      counts.set(projectId, (counts.get(projectId) ?? 0) + 1);
    }
  }
  return counts;
}

/** The active projects that have no next action. */
export function stalledProjects(records: RecordReader): Project[] {
  const counts = openActionCounts(records);
  return projectsByStatus(records).active.filter(({ id }) => !counts.has(id));
}

/** A project's items: open actions and open items of other kinds as they were added, closed ones latest first. */
export function itemsOfProject(records: RecordReader, projectId: string) {
  const items = allLive(records, 'item').filter((item) => item.projectId === projectId);
  const open = items
    .filter((item) => item.status === 'open')
    .sort(earliestFirst((item: Item) => item.createdAt));
  return {
    actions: open.filter((item) => item.kind === 'action'),
    others: open.filter((item) => item.kind !== 'action'),
    closed: items.filter((item) => item.status !== 'open').sort(latestFirst(closedAt)),
  };
}
