import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';

import { type StoreDialect } from '../dialect';
import { primaryKey, required, unique } from './columns';

function owner(column: ColumnDefinitionBuilder): ColumnDefinitionBuilder {
  return column.notNull().references('volunteers.id').onDelete('cascade');
}

export async function createVolunteerTables(db: Kysely<unknown>, dialect: StoreDialect): Promise<void> {
  const { schema } = db;

  await schema
    .createTable('counter')
    .addColumn('revision', 'bigint', required)
    .addColumn('lastMessageId', 'bigint', required)
    .execute();
  await sql`insert into counter values (0, 0)`.execute(db);

  await schema
    .createTable('secrets')
    .addColumn('name', 'text', primaryKey)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('slots')
    .addColumn('id', 'integer', primaryKey)
    .addColumn('content', 'text', required)
    .execute();

  await schema
    .createTable('signInAttempts')
    .addColumn('phoneDigest', 'text', primaryKey)
    .addColumn('codeHash', 'text')
    .addColumn('codeExpiresAt', 'bigint', required)
    .addColumn('sentAt', 'text', required)
    .addColumn('failures', 'integer', required)
    .addColumn('lockedUntil', 'bigint', required)
    .addColumn('touchedAt', 'bigint', required)
    .execute();

  await schema
    .createTable('volunteers')
    .addColumn('id', 'text', primaryKey)
    .addColumn('detailsSlot', 'integer', required)
    .addColumn('phoneTail', 'text', required)
    .addColumn('photoSlot', 'integer')
    .addColumn('photoRevision', 'bigint')
    .addColumn('volunteerCode', 'text', unique)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('cprCertDate', 'text')
    .addColumn('registeredAt', 'bigint')
    .addColumn('pausedUntil', 'text')
    .addColumn('availableNow', 'smallint', (column) => column.notNull().defaultTo(0))
    .addColumn('blocks', 'text', (column) => column.notNull().defaultTo('[]'))
    .addColumn('region', 'text')
    .$call(dialect.clustered)
    .execute();
  await schema.createIndex('volunteersByPhoneTail').on('volunteers').column('phoneTail').execute();
  await schema.createIndex('volunteersByRegion').on('volunteers').columns(['region', 'registeredAt']).execute();

  await schema
    .createTable('sessions')
    .addColumn('tokenHash', 'text', primaryKey)
    .addColumn('volunteerId', 'text', owner)
    .addColumn('revision', 'bigint', required)
    .addColumn('replaced', 'smallint', (column) => column.notNull().defaultTo(0))
    .$call(dialect.clustered)
    .execute();
  await schema.createIndex('sessionsByVolunteer').on('sessions').column('volunteerId').execute();

  await schema
    .createTable('devices')
    .addColumn('volunteerId', 'text', (column) => owner(column).primaryKey())
    .addColumn('tokenHash', 'text', required)
    .addColumn('platform', 'text', required)
    .addColumn('pushToken', 'text', required)
    .addColumn('locationMode', 'text', required)
    .addColumn('notificationsAllowed', 'smallint', required)
    .$call(dialect.clustered)
    .execute();

  await schema
    .createTable('roster')
    .addColumn('volunteerId', 'text', primaryKey)
    .addColumn('revision', 'bigint', required)
    .addColumn('factsRevision', 'bigint', required)
    .addColumn('facts', 'text')
    .addColumn('fixLat', 'double precision')
    .addColumn('fixLng', 'double precision')
    .addColumn('fixAt', 'bigint')
    .$call(dialect.clustered)
    .execute();
  await schema.createIndex('rosterByRevision').on('roster').column('revision').execute();
}
