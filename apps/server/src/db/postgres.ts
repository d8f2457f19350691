import { type DatabaseConnection, PostgresDialect, PostgresDriver, sql } from 'kysely';
import pg from 'pg';

import { markStoreFailure, type StoreDialect } from './dialect';

const CHANNEL = 'cpr_alert_messages';
const RELISTEN_MS = 1000;

class ReportingDriver extends PostgresDriver {
  override acquireConnection(): Promise<DatabaseConnection> {
    return super.acquireConnection().catch((error: unknown) => Promise.reject(markStoreFailure(error)));
  }
}

/** A lost connection also fails its query, which is where it is reported. Unheard, the event would end the process. */
function ignoreConnectionError(): void {}

function listen(config: pg.ClientConfig, onAnnouncement: () => void): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  const connect = (): void => {
    client = new pg.Client(config);
    client.on('error', ignoreConnectionError).on('notification', onAnnouncement);
    client.once('end', () => (retry = setTimeout(connect, RELISTEN_MS)));
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .catch(() => client.end());
  };
  connect();

  return () => {
    clearTimeout(retry);
    return client.removeAllListeners('end').end();
  };
}

export function postgresDialect(connectionString: string): StoreDialect {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const config: pg.ClientConfig = {
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: 5000,
    connectionTimeoutMillis: 3000,
    statement_timeout: 30_000,
    // A node that freezes or drops off the network while it holds the lock must not stop the others.
    idle_in_transaction_session_timeout: 3000,
  };
  const pool = new pg.Pool(config);
  pool.on('error', ignoreConnectionError).on('connect', (client) => client.on('error', ignoreConnectionError));

  const kysely = new PostgresDialect({ pool });
  kysely.createDriver = () => new ReportingDriver({ pool });

  return {
    kysely,
    bytesType: 'bytea',
    clustered: (table) => table,
    announce: async (transaction) => void (await sql`notify ${sql.id(CHANNEL)}`.execute(transaction)),
    listen: (onAnnouncement) => listen(config, onAnnouncement),
    tidy: () => Promise.resolve(),
    scrub: () => Promise.resolve(),
  };
}
