import { fieldsOf, isLaterField, perEntity } from '../records/fieldLists';
import type { Entity, Values } from '../records/types';

export type { Values };

/** Fields that win and lose together, so that a merged record is always valid. */
export type Group = readonly string[];

/** An entity's writable fields, in the groups in which they are merged. Most stand alone. */
export const fieldGroups = perEntity((rows): readonly Group[] => {
  const groups = new Map<string, string[]>();
  for (const [name, { mergedWith: first = name }] of rows) {
    groups.set(first, [...(groups.get(first) ?? []), name]);
  }
  return [...groups.values()];
});

// Every edit runs these look-ups several times, so they loop where `flat` or `fromEntries` is slower.

/** For each field, the index of its group in `fieldGroups`. */
const placesOf = perEntity((rows, entity): ReadonlyMap<string, number> => {
  const placeOf = (name: string) => fieldGroups(entity).findIndex((group) => group.includes(name));
  return new Map(rows.map(([name]) => [name, placeOf(name)]));
});

/** The groups that hold any of the named fields. A field from a later release stands alone. */
export function groupsOf(entity: Entity, names: readonly string[]): Group[] {
  const isNamed: boolean[] = [];
  const later: Group[] = [];
  for (const name of new Set(names)) {
    const place = placesOf(entity).get(name);
    if (place !== undefined) isNamed[place] = true;
    else if (isLaterField(entity, name)) later.push([name]);
  }
  return [...fieldGroups(entity).filter((_, place) => isNamed[place]), ...later];
}

/** The writable fields among `names`, with those that travel with them. */
export function withGroups(entity: Entity, names: readonly string[]): string[] {
  const all: string[] = [];
  for (const group of groupsOf(entity, names)) all.push(...group);
  return all;
}

/** Whether setting these fields brings a deleted record back. A move within its list does not. */
export const revives = (names: readonly string[]) => names.some((name) => name !== 'sortOrder');

/** The losing values that a person would miss. Only these make a conflict notice. */
export function missedValues(entity: Entity, losingFields: Values): Values {
  const isMissed = ([name, value]: [string, unknown]) => {
    const field = fieldsOf(entity).get(name);
    const isEmptyText = value === '' || (value === null && field?.holds === 'line');
    return field?.notice !== 'never' && !isEmptyText;
  };
  return Object.fromEntries(Object.entries(losingFields).filter(isMissed));
}

/** Whether two values of one field are equal. */
export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}

/** The named fields of a record. */
export function pick(values: Values, names: readonly string[]): Values {
  const picked: Values = {};
  for (const name of names) picked[name] = values[name];
  return picked;
}
