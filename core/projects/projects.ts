import { createRecord, type Edit } from '../records/edits';
import { compareText } from '../records/order';
import type { RuleInput } from '../records/reader';
import type { Item, Project } from '../records/types';
import { fold } from '../search/fold';

/** The parts of a project's list: its next actions, its other open items, and what is closed. */
export type ProjectPart = 'actions' | 'others' | 'closed';

/** A new active project, and its id. */
export function newProject(input: RuleInput, name: string): { id: string; edits: Edit[] } {
  const id = input.newId();
  return { id, edits: [createRecord('project', id, { name })] };
}

/** Whether a project is active, but has no next action. */
export function isStalled({ status }: Project, openActions: number): boolean {
  return status === 'active' && openActions === 0;
}

/** Sorts projects by name, without case or accents. */
export function byName(a: Project, b: Project): number {
  return compareText(fold(a.name), fold(b.name));
}

/** The key of one part of one project. */
export const partKey = (projectId: string, part: ProjectPart) => `${projectId}/${part}`;

/** The key of the part that an item is in; null if it has no project. */
export function partKeyOf({ projectId, kind, status }: Item): string | null {
  if (projectId === null) return null;
  if (status !== 'open') return partKey(projectId, 'closed');
  return partKey(projectId, kind === 'action' ? 'actions' : 'others');
}
