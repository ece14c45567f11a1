/** Every kind of record that syncs. */
export const ENTITIES = [
  'user',
  'context',
  'item',
  'project',
  'appointment',
  'workSession',
  'dayRecord',
  'conflict',
] as const;

export type Entity = (typeof ENTITIES)[number];

/** Whether this release knows a kind of record. A later one may have more. */
export const isEntity = (name: unknown): name is Entity => ENTITIES.includes(name as Entity);
