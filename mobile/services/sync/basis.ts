import type { Entity } from '@gtd/core/records/types';
import { withGroups } from '@gtd/core/sync/fieldGroups';

/**
 * The server version that a record on screen is built on. A field that was being typed in while a
 * newer version came in hides that version's value, so it alone stays at the older one.
 */
export interface Basis {
  version: number;
  older?: Record<string, number>;
}

/** The oldest version behind any of the record's fields. */
export const oldestVersion = ({ version, older = {} }: Basis) =>
  Math.min(version, ...Object.values(older));

/**
 * The version that an edit of these fields, or of all, is based on. Where they differ it is 0: the
 * newer would hide a clash, and the older would withdraw a notice whose value no one has replaced.
 */
export function versionFor({ version, older }: Basis, fields?: readonly string[]): number {
  if (!older) return version;
  const [first = 0, ...rest] = fields?.map((name) => older[name] ?? version) ?? [];
  return rest.every((other) => other === first) ? first : 0;
}

/** The basis once `fields` hold values that were typed at `version`. */
export function typedAt(basis: Basis, entity: Entity, fields: string[], version: number): Basis {
  if (version >= basis.version) return basis;
  const typed = withGroups(entity, fields).map((name) => [name, version]);
  return { version: basis.version, older: { ...basis.older, ...Object.fromEntries(typed) } };
}
