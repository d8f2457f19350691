import { type Compilable, type CompiledQuery, type DialectAdapter } from 'kysely';

import { type Db } from './schema';

type Value = string | number;
type Argument = Value | readonly Value[];

/** A query that is run again and again. Its name lets the database keep the plan. */
export interface Statement<Row = unknown> extends CompiledQuery<Row> {
  readonly name: string;
}

let statementCount = 0;

/** Compiles each shape of a query once, and apart for each database, as their SQL differs. */
export function statementCache<Row>(): (db: Db, shape: string, build: () => Compilable<Row>) => Statement<Row> {
  const byDatabase = new WeakMap<DialectAdapter, Map<string, Statement<Row>>>();
  return (db, shape, build) => {
    const { adapter } = db.getExecutor();
    const byShape = byDatabase.get(adapter) ?? new Map<string, Statement<Row>>();
    const statement = byShape.get(shape) ?? { ...build().compile(), name: `s${statementCount++}` };
    byDatabase.set(adapter, byShape.set(shape, statement));
    return statement;
  };
}

const PLACEHOLDER = '\0';

function placeholdersFor<Args extends Argument[]>(args: Args): Args {
  let place = 0;
  const next = (): string => PLACEHOLDER + place++;
  return args.map((argument) => (Array.isArray(argument) ? argument.map(next) : next())) as Args;
}

/**
 * For a query so frequent that building it would cost more than running it. `build` runs once for each length of
 * its lists, with placeholders for its arguments, so it may only hand them to the query.
 */
export function prepared<Args extends Argument[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>
): (db: Db, ...args: Args) => Promise<Row[]> {
  const statementFor = statementCache<Row>();

  return async (db, ...args) => {
    const lengths = args.map((argument) => (Array.isArray(argument) ? argument.length : 1));
    const statement = statementFor(db, lengths.join(), () => build(db, ...placeholdersFor(args)));
    const values = ([] as Value[]).concat(...args);
    const parameters = statement.parameters.map((value) =>
      typeof value === 'string' && value[0] === PLACEHOLDER ? values[Number(value.slice(1))] : value
    );
    return (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}
