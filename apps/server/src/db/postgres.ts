import { type Socket } from 'node:net';

import { type DatabaseConnection, PostgresDialect, PostgresDriver, sql } from 'kysely';
import pg from 'pg';

import { markStoreFailure, type StoreDialect } from './dialect';

const CHANNEL = 'cpr_alert_messages';
const RELISTEN_MS = 1000;
const LONGEST_SILENCE_MS = 6000;

class ReportingDriver extends PostgresDriver {
  override acquireConnection(): Promise<DatabaseConnection> {
    return super.acquireConnection().catch((error: unknown) => Promise.reject(markStoreFailure(error)));
  }
}

/** A lost connection also fails its query, which is where it is reported. Unheard, the event would end the process. */
function ignoreConnectionError(): void {}

/** A reply that never comes, as after a failover, would otherwise hold this node's writes until TCP gives up. */
function hangUpOnSilence(pool: pg.Pool): void {
  const socketOf = (client: pg.PoolClient): Socket => (client as unknown as pg.Client).connection.stream as Socket;
  pool
    .on('connect', (client) => socketOf(client).on('timeout', () => socketOf(client).destroy()))
    .on('acquire', (client) => socketOf(client).setTimeout(LONGEST_SILENCE_MS))
    .on('release', (_, client) => socketOf(client).setTimeout(0));
}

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
    statement_timeout: LONGEST_SILENCE_MS - 1000,
    // A node that freezes or drops off the network while it holds the lock must not stop the others.
    idle_in_transaction_session_timeout: 3000,
  };
  const pool = new pg.Pool(config);
  pool.on('error', ignoreConnectionError).on('connect', (client) => client.on('error', ignoreConnectionError));
  hangUpOnSilence(pool);

  const kysely = new PostgresDialect({ pool });
  kysely.createDriver = () => new ReportingDriver({ pool });

  return {
    kysely,
    bytesType: 'bytea',
    incarnation: sql`pg_postmaster_start_time()::text`,
    clustered: (table) => table,
    announce: async (transaction) => void (await sql`notify ${sql.id(CHANNEL)}`.execute(transaction)),
    listen: (onAnnouncement) => listen(config, onAnnouncement),
    tidy: () => Promise.resolve(),
    scrub: () => Promise.resolve(),
  };
}
