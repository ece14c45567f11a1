import { sql, ValuesNode, PrimitiveValueListNode, ExpressionWrapper } from 'kysely';

/** `values (…), (…)` with every value a parameter, at less cost than an expression for each. */
export function values(rows: unknown[][]) {
  return new ExpressionWrapper(ValuesNode.create(rows.map(PrimitiveValueListNode.create)));
}

/** Keys to look up, as a table. Both databases name its columns `column1`, `column2` and so on. */
export const wanted = (keys: string[][]) => sql`(${values(keys)}) as wanted`;
