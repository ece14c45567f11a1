import { addContext, contextNamed } from '../contexts/edits';
import { newProject } from '../projects/projects';
import type { Edit } from '../records/edits';
import type { RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import { parseInput } from '../records/validation';

/** The record that a typed name stands for, and the edits that make it if it is new. */
export interface NamedChoice {
  id: string;
  edits: Edit[];
}

/** The context of this name, made if there is none. */
export function contextCalled(input: RuleInput, name: string): NamedChoice {
  const known = contextNamed(input.records, name);
  if (known) return { id: known.id, edits: [] };
  const edits = addContext(input, name);
  return { id: edits[0].id, edits };
}

/** A new project of this name. The name is checked now, before anything is filed under its id. */
export function projectCalled(input: RuleInput, name: string): NamedChoice {
  return newProject(input, parseInput(FIELD_SCHEMAS.project, { name }).name);
}
