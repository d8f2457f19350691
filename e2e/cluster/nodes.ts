import { randomUUID } from 'node:crypto';

import { PostgresCluster, type ServerProcess } from '@cpr-alert/testing';
import pg from 'pg';
import { afterAll, beforeAll } from 'vitest';

import { serve } from '@/__tests__/harness/command';
import { newStore } from '@/__tests__/harness/store';

/** Each test file has its own. */
export let cluster: PostgresCluster;
beforeAll(async () => void (cluster = await PostgresCluster.start()));
afterAll(() => cluster.stop());

async function emptyDatabase() {
  const name = `nodes_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(cluster.url);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(name, cluster.url).href;
}

/** Each has a folder of its own, and both start on the empty database at the same moment. */
export async function twoNodes(envOfFirst = {}) {
  const CPR_DATABASE_URL = await emptyDatabase();
  const node = async (env: object) =>
    serve({ CPR_DATA_DIR: (await newStore()).settings.dataDir, CPR_DATABASE_URL, ...env });
  return Promise.all([node(envOfFirst), node({})]);
}

export async function alarmMessages(...nodes: ServerProcess[]) {
  const sent = (await Promise.all(nodes.map((node) => node.messages()))).flat();
  return sent.flatMap(({ kind, channel, phone }) => (kind === 'code' ? [] : `${channel} ${kind} ${phone}`)).sort();
}
