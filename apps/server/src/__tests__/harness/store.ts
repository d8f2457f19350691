import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';

import { scratchFolder } from '@cpr-alert/testing';
import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Set by `npm run test:postgres`, which runs the whole suite on its own cluster. */
export const POSTGRES_URL = process.env.CPR_TEST_POSTGRES_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty store that lasts for this test and outlives a server: a folder, and under PostgreSQL a database too. */
export async function newStore() {
  const dataDir = scratchFolder();
  onTestFinished(() => rmSync(dataDir, { recursive: true, force: true }));

  let databaseUrl = '';
  if (POSTGRES_URL) {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(`create database ${name}`);
    onTestFinished(() => administer(`drop database ${name} with (force)`));
    databaseUrl = new URL(name, POSTGRES_URL).href;
  }
  return { settings: { dataDir, databaseUrl }, env: { CPR_DATA_DIR: dataDir, CPR_DATABASE_URL: databaseUrl } };
}
