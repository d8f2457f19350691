import { randomUUID } from 'node:crypto';

import { type Dialect, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler, sql } from 'kysely';

import { type StoreDialect } from '../dialect';
import { listen, type Listener, openPool } from './connections';
import { PipelinedDriver } from './driver';

const CHANNEL = 'cpr_alert_messages';
const READERS = 6;

function through(driver: PipelinedDriver): Dialect {
  return {
    createDriver: () => driver,
    createAdapter: () => new PostgresAdapter(),
    createQueryCompiler: () => new PostgresQueryCompiler(),
    createIntrospector: (db) => new PostgresIntrospector(db),
  };
}

export function postgresDialect(connectionString: string): StoreDialect {
  const thisNode = randomUUID();
  const announcement = sql`notify ${sql.id(CHANNEL)}, ${sql.lit(thisNode)}`;
  const readerPool = openPool(connectionString, READERS);
  const readers = new PipelinedDriver(readerPool);
  let listener: Listener | undefined;

  return {
    kysely: through(readers),
    server: {
      writer: through(new PipelinedDriver(openPool(connectionString, 1))),
      hasSpareReaders: () => readerPool.totalCount - readerPool.idleCount + readerPool.waitingCount < READERS / 2,
      announce: async (transaction) => void (await announcement.execute(transaction)),
      listen(onAnnouncement) {
        listener = listen(connectionString, CHANNEL, (node) => node !== thisNode && onAnnouncement());
        return listener.stop;
      },
      followWriter() {
        readers.retireConnections();
        listener?.reconnect();
      },
    },
    bytesType: 'bytea',
    incarnation: sql`pg_postmaster_start_time()::text`,
    clustered: (table) => table,
    tidy: () => Promise.resolve(),
    scrub: () => Promise.resolve(),
  };
}
