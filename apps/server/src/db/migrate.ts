import { type Kysely, Migrator } from 'kysely';

import { type StoreDialect } from './dialect';
import { createVolunteerTables } from './migrations/001-volunteers';
import { createAlarmTables } from './migrations/002-alarms';
import { createImportedTables } from './migrations/003-imports';
import { type Db } from './schema';

/** A released migration never changes: add the next one. */
const MIGRATIONS = {
  '001-volunteers': createVolunteerTables,
  '002-alarms': createAlarmTables,
  '003-imports': createImportedTables,
};

export async function migrate(db: Db, dialect: StoreDialect): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATIONS).map(([name, up]) => [name, { up: (on: Kysely<unknown>) => up(on, dialect) }])
  );
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(migrations) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
