import { ENTITIES, type Entity } from './entities';
import { TABLES } from './tables';
import type { Field } from './traits';
import type { Fields, Item, Values } from './types';

// What the tables say, as the lists that the rules need.

/** A look-up of something that is worked out once for each entity from its table. */
export function perEntity<Result>(read: (rows: [string, Field][], entity: Entity) => Result) {
  const results = ENTITIES.map((entity) => [entity, read(Object.entries(TABLES[entity]), entity)]);
  const byEntity = Object.fromEntries(results) as Record<Entity, Result>;
  return (entity: Entity) => byEntity[entity];
}

const namesWhere = (test: (field: Field) => boolean) =>
  perEntity((rows): readonly string[] =>
    rows.flatMap(([name, field]) => (test(field) ? name : [])),
  );

/** An entity's fields by name. */
export const fieldsOf = perEntity((rows): ReadonlyMap<string, Field> => new Map(rows));

/** The fields that hold the user's own words. */
export const textsOf = namesWhere(({ holds }) => holds === 'line' || holds === 'longText');

/** The texts that merge line by line. */
export const longTextsOf = namesWhere(({ holds }) => holds === 'longText');

/** The fields that hold another record's id, each with that record's entity. */
export const referencesOf = perEntity((rows) =>
  rows.flatMap(([name, { holds }]) =>
    typeof holds === 'object' ? { name, entity: holds.idOf } : [],
  ),
);

/** What a record carries beside the fields that a client writes. */
const BOOKKEEPING = new Set([
  ...['id', 'userId', 'version', 'createdAt', 'updatedAt', 'deleted', 'purged'],
  ...['minutes', 'email', 'region', 'deletionRequestedAt'],
]);

/** Whether a name can only be that of a field from a later release. */
export const isLaterField = (entity: Entity, name: string) =>
  !fieldsOf(entity).has(name) && !BOOKKEEPING.has(name) && !(name in Object.prototype);

/** The fields of a record that a later release added. This one passes them on untouched. */
export function laterFields(entity: Entity, record: object): Values {
  const later: Values = {};
  for (const name of Object.keys(record)) {
    if (isLaterField(entity, name)) later[name] = (record as Values)[name];
  }
  return later;
}

/** Whether the next instance of a repeating action gets this field's value. Later fields are kept. */
export function isInherited(name: string): boolean {
  const table: Partial<Record<string, { inherited: boolean }>> = TABLES.item;
  return table[name]?.inherited ?? isLaterField('item', name);
}

/** The fields of the next instance of a repeating action: those it inherits, and defaults. */
export function inheritedFrom(item: Item): Fields<'item'> {
  const inherited = Object.entries(item).filter(([name]) => isInherited(name));
  return { ...defaultsOf('item'), ...Object.fromEntries(inherited) } as Fields<'item'>;
}

/** The value of each field that may be left out. */
export const defaultsOf = perEntity((rows): Readonly<Values> => {
  const defaults = rows.map(([name, { schema }]) => [name, schema.safeParse(undefined).data]);
  return Object.fromEntries(defaults.filter(([, value]) => value !== undefined));
});
