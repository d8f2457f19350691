import { type Compilable, type CompiledQuery, type DialectAdapter } from 'kysely';

import { type Db } from './schema';

const MOST_ARGUMENTS = 8;
const PLACEHOLDERS = Array.from({ length: MOST_ARGUMENTS }, (_, index) => `\0argument ${index}`);

/**
 * For a query so frequent that building it would cost more than running it. `build` runs once, with placeholders
 * for its arguments, so it may only hand them to the query.
 */
export function prepared<Args extends (string | number)[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>
): (db: Db, ...args: Args) => Promise<Row[]> {
  const byDatabase = new WeakMap<DialectAdapter, CompiledQuery<Row>>();

  return async (db, ...args) => {
    const { adapter } = db.getExecutor();
    const query = byDatabase.get(adapter) ?? build(db, ...(PLACEHOLDERS as Args)).compile();
    byDatabase.set(adapter, query);
    const parameters = query.parameters.map((value) => args[PLACEHOLDERS.indexOf(value as string)] ?? value);
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
