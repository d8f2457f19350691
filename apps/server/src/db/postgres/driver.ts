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
  /** Never used again. A failure does this too, as a named statement may be its cause: a migration outdates them. */
  isRetired = false;

  constructor(private readonly client: pg.PoolClient) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { name, sql: text, parameters } = query as Partial<Statement> & CompiledQuery;
    const reply = this.client.query({ name, text, values: parameters as unknown[] });
    reply.catch(() => (this.isRetired = true));
    this.#unanswered.push(reply);
    if (this.isInTransaction && givesNoRows(query)) return { rows: [] };

    await Promise.all(this.#unanswered.splice(0));
    return { rows: (await reply).rows as Row[] };
  }

  streamQuery(): never {
    throw new Error('Queries are not streamed');
  }

  release(): void {
    this.client.release(this.isRetired);
  }
}

export class PipelinedDriver implements Driver {
  readonly #connections = new Map<pg.PoolClient, PipelinedConnection>();

  constructor(private readonly pool: pg.Pool) {
    pool.on('connect', (client) => this.#connections.set(client, new PipelinedConnection(client)));
    pool.on('remove', (client) => this.#connections.delete(client));
  }

  /** Running queries finish, and later ones get new connections. */
  retireConnections(): void {
    for (const connection of this.#connections.values()) connection.isRetired = true;
  }

  init(): Promise<void> {
    return Promise.resolve();
  }

  async acquireConnection(): Promise<PipelinedConnection> {
    const client = await this.pool.connect().catch((error: unknown) => Promise.reject(markStoreFailure(error)));
    const connection = this.#connections.get(client) as PipelinedConnection;
    if (!connection.isRetired) return connection;
    connection.release();
    return this.acquireConnection();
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
