import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Dialect, Kysely } from 'kysely';

import { IN_MEMORY, type Settings } from '@/settings';
import { UserError } from '@/user-error';

import { markStoreFailure, type StoreDialect } from './dialect';
import { migrate } from './migrate';
import { type Db, type Tables } from './schema';

export interface Database {
  readonly db: Db;
  readonly dialect: StoreDialect;
}

type Location = Pick<Settings, 'dataDir' | 'databaseUrl'>;

export function sqliteFile(dataDir: string): string {
  return path.join(dataDir, 'cpr-alert.sqlite');
}

async function dialectFor({ dataDir, databaseUrl }: Location): Promise<StoreDialect> {
  if (databaseUrl) return (await import('./postgres')).postgresDialect(databaseUrl);
  const { sqliteDialect } = await import('./sqlite');
  if (dataDir === IN_MEMORY) return sqliteDialect(IN_MEMORY);

  // SQLite gives its log the mode of this file, so personal data is never readable by other users.
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  if (!existsSync(sqliteFile(dataDir))) writeFileSync(sqliteFile(dataDir), '', { flag: 'a', mode: 0o600 });
  return sqliteDialect(sqliteFile(dataDir));
}

export function connectThrough(dialect: Dialect): Db {
  return new Kysely<Tables>({
    dialect,
    log: (event) => void (event.level === 'error' && markStoreFailure(event.error)),
  });
}

/** Connects and brings the tables up to date. Close it with `db.destroy()`. */
export async function openDatabase(location: Location): Promise<Database> {
  let db: Db | undefined;
  try {
    const dialect = await dialectFor(location);
    db = connectThrough(dialect.kysely);
    await migrate(db, dialect);
    return { db, dialect };
  } catch (cause) {
    await db?.destroy();
    const where = location.databaseUrl ? 'at CPR_DATABASE_URL' : `in ${location.dataDir}`;
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new UserError(`Cannot open the database ${where}: ${message || code}`, { cause });
  }
}
