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

/** The version that an edit of these fields is based on; of the whole record, if none are named. */
export function versionFor({ version, older }: Basis, fields?: readonly string[]): number {
  if (!older) return version;
  const names = fields ?? Object.keys(older);
  return Math.min(version, ...names.map((name) => older[name] ?? version));
}

/** The basis once `fields` hold values that were typed at `version`. */
export function typedAt(basis: Basis, entity: Entity, fields: string[], version: number): Basis {
  if (version >= basis.version) return basis;
  const typed = withGroups(entity, fields).map((name) => [name, version]);
  return { version: basis.version, older: { ...basis.older, ...Object.fromEntries(typed) } };
}
