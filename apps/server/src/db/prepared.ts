import { type Compilable, type CompiledQuery, type DialectAdapter } from 'kysely';

import { type Db } from './schema';

type Value = string | number;
type Argument = Value | readonly Value[];

/** A compiled query, and for each of its parameters the place among the arguments that fills it, or -1. */
interface Statement<Row> {
  readonly query: CompiledQuery<Row>;
  readonly places: readonly number[];
}

/** Keeps what `make` gives, apart for each database, as their SQL differs. */
export function compiledOnce<Made>(): (db: Db, key: string, make: () => Made) => Made {
  const byDatabase = new WeakMap<DialectAdapter, Map<string, Made>>();
  return (db, key, make) => {
    const { adapter } = db.getExecutor();
    const byKey = byDatabase.get(adapter) ?? new Map<string, Made>();
    const made = byKey.get(key) ?? make();
    byDatabase.set(adapter, byKey.set(key, made));
    return made;
  };
}

/**
 * For a query so frequent that building it would cost more than running it. `build` runs once for each length of
 * its lists, with placeholders for its arguments, so it may only hand them to the query.
 */
export function prepared<Args extends Argument[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>
): (db: Db, ...args: Args) => Promise<Row[]> {
  const statements = compiledOnce<Statement<Row>>();

  function compile(db: Db, args: Args): Statement<Row> {
    const placeholders: unknown[] = [];
    const placeholder = (): unknown => (placeholders[placeholders.length] = `\0argument ${placeholders.length}`);
    const standIns = args.map((argument) => (Array.isArray(argument) ? argument.map(placeholder) : placeholder()));
    const query = build(db, ...(standIns as Args)).compile();
    return { query, places: query.parameters.map((parameter) => placeholders.indexOf(parameter)) };
  }

  return async (db, ...args) => {
    const lengths = args.map((argument) => (Array.isArray(argument) ? argument.length : 1));
    const { query, places } = statements(db, lengths.join(), () => compile(db, args));
    const values = ([] as Value[]).concat(...args);
    const parameters = places.map((place, index) => (place < 0 ? query.parameters[index] : values[place]));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
