import { type CreateTableBuilder, type Dialect, type RawBuilder } from 'kysely';

import { type Db } from './schema';

/** What only a database that nodes share has. */
export interface DatabaseServer {
  /** A connection for the store's writes alone, so that no alarm waits behind reads. */
  readonly writer: Dialect;
  hasSpareReaders(): boolean;
  /** Tells the other nodes, on commit, that there are new messages. */
  announce(transaction: Db): Promise<void>;
  /** Hears other nodes' announcements until the returned function is called. */
  listen(onAnnouncement: () => void): () => void;
  /** Replaces every other connection. A server that has been replaced may go on answering reads, with old data. */
  followWriter(): void;
}

/** Everything in which SQLite and PostgreSQL differ. Queries and migrations are written once against this. */
export interface StoreDialect {
  readonly kysely: Dialect;
  readonly server?: DatabaseServer;
  readonly bytesType: 'blob' | 'bytea';
  /** Changes when the database server restarts or another takes its place. */
  readonly incarnation: RawBuilder<string>;
  /** Keeps a table's rows in the order of its primary key, where the database can. */
  clustered<Table extends string, Column extends string>(
    table: CreateTableBuilder<Table, Column>
  ): CreateTableBuilder<Table, Column>;
  /** Upkeep that would otherwise fall on whichever commit comes next, which may be an alarm's. Call it often. */
  tidy(db: Db): Promise<void>;
  /** Removes deleted rows' bytes from the files that we own. */
  scrub(db: Db): Promise<void>;
}

const storeFailures = new WeakSet<object>();

/** Marks an error as the database's, so that it becomes a 503 and not a 500. */
export function markStoreFailure<Failure>(error: Failure): Failure {
  if (error instanceof Object) storeFailures.add(error);
  return error;
}

export function storeOverloaded(): Error {
  return markStoreFailure(new Error('The database is not keeping up'));
}

export function isStoreFailure(error: unknown): boolean {
  return error instanceof Object && storeFailures.has(error);
}
