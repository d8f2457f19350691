import {
  CompiledQuery,
  type DatabaseConnection,
  DeleteQueryNode,
  type Driver,
  InsertQueryNode,
  type QueryResult,
  UpdateQueryNode,
} from 'kysely';
import type pg from 'pg';

import { markStoreFailure } from '../dialect';
import { type Statement } from '../prepared';

function givesNoRows({ query, sql }: CompiledQuery): boolean {
  const isChange = InsertQueryNode.is(query) || UpdateQueryNode.is(query) || DeleteQueryNode.is(query);
  return isChange ? !query.returning : sql.startsWith('notify ');
}

/**
 * In a transaction, a statement that gives no rows is sent and not waited for, so the lock is held for one round trip
 * per read and not one per statement. If it fails, so does the next read or the commit. No row count is reported.
 */
class PipelinedConnection implements DatabaseConnection {
  isInTransaction = false;
  #unanswered: Promise<unknown>[] = [];
  #hasFailed = false;

  constructor(private readonly client: pg.PoolClient) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { name, sql: text, parameters } = query as Partial<Statement> & CompiledQuery;
    const reply = this.client.query({ name, text, values: parameters as unknown[] });
    reply.catch(() => (this.#hasFailed = true));
    this.#unanswered.push(reply);
    if (this.isInTransaction && givesNoRows(query)) return { rows: [] };

    await Promise.all(this.#unanswered.splice(0));
    return { rows: (await reply).rows as Row[] };
  }

  streamQuery(): never {
    throw new Error('Queries are not streamed');
  }

  /** After a failure the connection is dropped, as its named statements may be the cause: a migration outdates them. */
  release(): void {
    this.client.release(this.#hasFailed);
  }
}

export class PipelinedDriver implements Driver {
  readonly #connections = new WeakMap<pg.PoolClient, PipelinedConnection>();

  constructor(private readonly pool: pg.Pool) {}

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<PipelinedConnection> {
    const client = await this.pool.connect().catch((error: unknown) => Promise.reject(markStoreFailure(error)));
    const connection = this.#connections.get(client) ?? new PipelinedConnection(client);
    this.#connections.set(client, connection);
    return connection;
  }

  async beginTransaction(connection: PipelinedConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin'));
    connection.isInTransaction = true;
  }

  commitTransaction(connection: PipelinedConnection): Promise<void> {
    return this.#endTransaction(connection, 'commit');
  }

  rollbackTransaction(connection: PipelinedConnection): Promise<void> {
    return this.#endTransaction(connection, 'rollback');
  }

  async releaseConnection(connection: PipelinedConnection): Promise<void> {
    connection.release();
  }

  destroy(): Promise<void> {
    return this.pool.end();
  }

  async #endTransaction(connection: PipelinedConnection, how: 'commit' | 'rollback'): Promise<void> {
    connection.isInTransaction = false;
    await connection.executeQuery(CompiledQuery.raw(how));
  }
}
