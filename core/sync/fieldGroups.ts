import { ENTITIES, FIELD_SCHEMAS } from '../records/schemas';
import type { Entity } from '../records/types';

/** Some fields of a record, by name. */
export type Values = Record<string, unknown>;

/** Fields that travel, win and lose together, so that a merged record is always valid. */
const PAIRS: Partial<Record<Entity, string[][]>> = {
  user: [['greenRule', 'greenThreshold']],
  item: [
    ['status', 'completedAt'],
    ['startDate', 'dueDate'],
  ],
  appointment: [['startsAt', 'endsAt']],
  workSession: [['startedAt', 'endedAt']],
  dayRecord: [['green', 'source']],
};

const NEVER_MISSED = new Set(['sortOrder', 'color', 'lastReviewAt', 'greenHistory', 'paused']);
const OPTIONAL_TEXTS = new Set(['waitingOn', 'location']);

function listGroups(entity: Entity): string[][] {
  const pairs = PAIRS[entity] ?? [];
  const groups = Object.keys(FIELD_SCHEMAS[entity].shape).map(
    (name) => pairs.find((pair) => pair.includes(name)) ?? [name],
  );
  return [...new Set(groups)];
}

const GROUPS = new Map(ENTITIES.map((entity) => [entity, listGroups(entity)]));

/** An entity's writable fields, in the groups in which they are merged. Most stand alone. */
export function fieldGroups(entity: Entity): readonly (readonly string[])[] {
  return GROUPS.get(entity) ?? [];
}

/** The groups that hold any of the named fields. */
export function groupsOf(entity: Entity, names: readonly string[]) {
  return fieldGroups(entity).filter((group) => group.some((name) => names.includes(name)));
}

/** The writable fields among `names`, with those that travel with them. */
export function withGroups(entity: Entity, names: readonly string[]): string[] {
  return groupsOf(entity, names).flat();
}

/** The losing values that a person would miss. Only these make a conflict notice. */
export function missedValues(losingFields: Values): Values {
  const isMissed = ([name, value]: [string, unknown]) =>
    !NEVER_MISSED.has(name) && value !== '' && !(value === null && OPTIONAL_TEXTS.has(name));
  return Object.fromEntries(Object.entries(losingFields).filter(isMissed));
}

/** Whether two values of one field are equal. */
export function sameValue(a: unknown, b: unknown): boolean {
  return a === b || (typeof a === 'object' && JSON.stringify(a) === JSON.stringify(b));
}

/** The named fields of a record. */
export function pick(values: Values, names: readonly string[]): Values {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}
