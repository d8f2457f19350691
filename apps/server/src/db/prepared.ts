import { type Compilable, type CompiledQuery, type DialectAdapter, SelectQueryNode } from 'kysely';

import { type Db } from './schema';

type Value = string | number;
type Argument = Value | readonly Value[];

/** A query that is run again and again. Its name lets the database keep the plan. */
export interface Statement<Row = unknown> extends CompiledQuery<Row> {
  readonly name: string;
}

/** An adapter whose database is in this process, and so can read without Kysely's dozen awaits. */
export interface DirectReader extends DialectAdapter {
  /** Gives nothing while another's transaction is open, whose rows are not committed. */
  readDirectly(db: Db, sql: string, parameters: readonly unknown[]): unknown[] | undefined;
}

let statementCount = 0;

/** Compiles each shape of a query once, and apart for each database, as their SQL differs. */
export function statementCache<Row>(): (db: Db, shape: string, build: () => Compilable<Row>) => Statement<Row> {
  const byDatabase = new WeakMap<DialectAdapter, Map<string, Statement<Row>>>();
  return (db, shape, build) => {
    const { adapter } = db.getExecutor();
    const known = byDatabase.get(adapter)?.get(shape);
    if (known) return known;

    const statement = { ...build().compile(), name: `s${statementCount++}` };
    byDatabase.set(adapter, (byDatabase.get(adapter) ?? new Map<string, Statement<Row>>()).set(shape, statement));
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
    const values: Value[] = [];
    let shape = '';
    for (const argument of args) {
      if (typeof argument === 'object') shape += `${values.push(...argument)} `;
      else values.push(argument);
    }
    const statement = statementFor(db, shape, () => build(db, ...placeholdersFor(args)));
    const parameters = statement.parameters.map((value) =>
      typeof value === 'string' && value[0] === PLACEHOLDER ? values[Number(value.slice(1))] : value
    );
    const adapter: Partial<DirectReader> = db.getExecutor().adapter;
    const rows = SelectQueryNode.is(statement.query) && adapter.readDirectly?.(db, statement.sql, parameters);
    return rows ? (rows as Row[]) : (await db.executeQuery<Row>({ ...statement, parameters })).rows;
  };
}
