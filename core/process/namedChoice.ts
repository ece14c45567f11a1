import { addContext } from '../contexts/edits';
import { newProject } from '../projects/projects';
import { contextKey } from '../records/derivedIds';
import type { Edit } from '../records/edits';
import type { RuleInput } from '../records/reader';
import { FIELD_SCHEMAS } from '../records/schemas';
import { parseInput } from '../records/validation';
import { fold } from '../search/fold';
import { matching } from './suggestions';

/** A record made from a typed name: its id, and the edits that make it. */
export interface NamedChoice {
  id: string;
  edits: Edit[];
}

/** The records that a typed name may stand for. */
export interface NameMatch<Option> {
  /** All that hold the typed words, the best first. */
  offered: Option[];
  /** The one of this very name, whatever its case and accents. */
  exact?: Option;
  /** Failing that, the first in which each typed word begins a word: "Gar", but not "Den". */
  completion?: Option;
}

export function matchName<Option extends { name: string }>(
  options: readonly Option[],
  typed: string,
): NameMatch<Option> {
  const wanted = fold(typed.trim());
  if (!wanted) return { offered: [] };
  const found = matching(options, ({ name }) => name, typed);
  const exact =
    found.find(({ name }) => contextKey(name) === contextKey(typed)) ??
    found.find(({ name }) => fold(name) === wanted);
  if (exact) return { offered: found, exact };

  const completion = found.find(({ name }) => {
    const words = fold(name).split(/\s+/);
    return wanted.split(/\s+/).every((begun) => words.some((word) => word.startsWith(begun)));
  });
  if (!completion) return { offered: found };
  return { offered: [completion, ...found.filter((other) => other !== completion)], completion };
}

/** A new context of this name. */
export function contextCalled(input: RuleInput, name: string): NamedChoice {
  const edits = addContext(input, name);
  return { id: edits[0].id, edits };
}

/** A new project of this name. The name is checked now, before anything is filed under its id. */
export function projectCalled(input: RuleInput, name: string): NamedChoice {
  return newProject(input, parseInput(FIELD_SCHEMAS.project, { name }).name);
}
