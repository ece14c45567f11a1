import { CompiledQuery, ExpressionWrapper, PrimitiveValueListNode, sql, ValuesNode } from 'kysely';
import type { Expression, RawBuilder } from 'kysely';
import type { Database } from './database';
import { DirectAdapter } from './sqliteDialect';

// Longer lists are rare, and their texts large.
const MOST_ROWS_KEPT = 100;

/**
 * A statement whose only parameters are a list of rows, which `build` gets as `values (…), (…)`.
 * Building a query costs more than running it, so its text is kept for each length of list.
 */
export function statement<Result = never>(
  build: (values: Expression<unknown>) => RawBuilder<unknown>,
) {
  const byDialect = new WeakMap<object, CompiledQuery[]>();

  return async (db: Database, rows: unknown[][]): Promise<Result[]> => {
    if (rows.length === 0) return [];
    const executor = db.getExecutor();
    const { adapter } = executor;
    const kept = byDialect.get(adapter) ?? [];
    let query = kept[rows.length];
    if (!query) {
      const values = ValuesNode.create(rows.map(PrimitiveValueListNode.create));
      // Only the text is kept, since the values are users' words.
      query = CompiledQuery.raw(build(new ExpressionWrapper(values)).compile(db).sql);
      if (rows.length <= MOST_ROWS_KEPT) kept[rows.length] = query;
      byDialect.set(adapter, kept);
    }
    // A loop, since `flat` takes ten times as long.
    const parameters: unknown[] = [];
    for (const row of rows) parameters.push(...row);
    if (adapter instanceof DirectAdapter && adapter.isFreeFor(db)) {
      return adapter.run(query.sql, parameters) as Result[];
    }
    const filled = { ...query, parameters };
    return (await executor.provideConnection((one) => one.executeQuery<Result>(filled))).rows;
  };
}

/** Keys to look up, as a table. Both databases name its columns `column1`, `column2` and so on. */
export const wanted = (values: Expression<unknown>) => sql`(${values}) as wanted`;
