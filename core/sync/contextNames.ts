import { LIMITS } from '../limits';
import { contextKey } from '../records/derivedIds';

/** The ids of a user's live contexts, by the `contextKey` of their names. */
export type ContextNames = ReadonlyMap<string, string>;

/** The name itself, or "Name (2)" and so on where another live context has it. */
export function freeContextName(name: string, id: string, taken: ContextNames): string {
  let candidate = name;
  for (let n = 2; (taken.get(contextKey(candidate)) ?? id) !== id; n++) {
    const suffix = ` (${n})`;
    const room = LIMITS.contextName - suffix.length;
    candidate = Array.from(name).slice(0, room).join('').trimEnd() + suffix;
  }
  return candidate;
}
