import * as z from 'zod';
import { ENTITIES, type Entity } from './entities';
import { TABLES } from './tables';

export { ENTITIES };
export const entitySchema = z.enum(ENTITIES);
export const regionSchema = z.enum(['eu', 'na', 'custom']);

/** The two fields of an entity that must be in order, where both are set. */
export const SPANS: Partial<Record<Entity, Span>> = {
  item: { from: 'startDate', to: 'dueDate', error: "The due date can't be before the start date." },
  appointment: {
    from: 'startsAt',
    to: 'endsAt',
    strict: true,
    error: 'The end must be after the start.',
  },
  workSession: { from: 'startedAt', to: 'endedAt', error: "The end can't be before the start." },
};

interface Span {
  from: string;
  to: string;
  /** Whether the two may not be equal. */
  strict?: true;
  error: string;
}

/** Whether a record's start and end, if it has them, are in order. */
export function isInOrder(entity: Entity, values: Record<string, unknown>): boolean {
  const span = SPANS[entity];
  const [from, to] = span ? [values[span.from], values[span.to]] : [];
  return !from || !to || (span?.strict ? from < to : from <= to);
}

type Shape<Table> = {
  [Name in keyof Table]: Table[Name] extends { schema: infer Schema extends z.ZodType }
    ? Schema
    : never;
};

function schemaOf<E extends Entity>(entity: E) {
  const shape = Object.entries(TABLES[entity]).map(([name, { schema }]) => [name, schema]);
  const schema = z.object(Object.fromEntries(shape) as Shape<(typeof TABLES)[E]>);
  const span = SPANS[entity];
  if (!span) return schema;
  return schema.refine((values) => isInOrder(entity, values), {
    path: [span.to],
    error: span.error,
  });
}

/** The fields that a client may write, for each entity. Forms, the Outbox and the server all check with these. */
export const FIELD_SCHEMAS = {
  user: schemaOf('user'),
  context: schemaOf('context'),
  item: schemaOf('item'),
  project: schemaOf('project'),
  appointment: schemaOf('appointment'),
  workSession: schemaOf('workSession'),
  dayRecord: schemaOf('dayRecord'),
  conflict: schemaOf('conflict'),
} as const;
