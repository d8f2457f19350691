import { randomUUID } from 'node:crypto';

import { type Dialect, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler, sql } from 'kysely';

import { type StoreDialect } from '../dialect';
import { listen, openPool } from './connections';
import { PipelinedDriver } from './driver';

const CHANNEL = 'cpr_alert_messages';
const READERS = 6;

function pooled(connectionString: string, connections: number): Dialect {
  return {
    createDriver: () => new PipelinedDriver(openPool(connectionString, connections)),
    createAdapter: () => new PostgresAdapter(),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}

export function postgresDialect(connectionString: string): StoreDialect {
  const thisNode = randomUUID();
  const announcement = sql`notify ${sql.id(CHANNEL)}, ${sql.lit(thisNode)}`;
  return {
    kysely: pooled(connectionString, READERS),
    writer: pooled(connectionString, 1),
    bytesType: 'bytea',
    incarnation: sql`pg_postmaster_start_time()::text`,
    clustered: (table) => table,
    announce: async (transaction) => void (await announcement.execute(transaction)),
    listen: (onAnnouncement) => listen(connectionString, CHANNEL, (node) => node !== thisNode && onAnnouncement()),
    tidy: () => Promise.resolve(),
    scrub: () => Promise.resolve(),
  };
}
