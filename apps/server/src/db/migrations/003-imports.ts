import { type CreateTableBuilder, type Kysely } from 'kysely';

import { type StoreDialect } from '../dialect';
import { primaryKey, required } from './columns';

function importedColumns(table: CreateTableBuilder<string>): CreateTableBuilder<string, string> {
  return table.addColumn('importId', 'integer', required).addColumn('seq', 'integer', required);
}

function ballColumns(table: CreateTableBuilder<string, string>): CreateTableBuilder<string, string> {
  return table
    .addColumn('tile', 'integer', required)
    .addColumn('x', 'double precision', required)
    .addColumn('y', 'double precision', required)
    .addColumn('z', 'double precision', required)
    .addColumn('radiusM', 'double precision', required);
}

export async function createImportedTables({ schema }: Kysely<unknown>, dialect: StoreDialect): Promise<void> {
  await schema
    .createTable('imports')
    .addColumn('id', 'integer', primaryKey)
    .addColumn('leaseUntil', 'bigint', required)
    .execute();

  await schema
    .createTable('sources')
    .addColumn('kind', 'text', required)
    .addColumn('name', 'text', required)
    .addColumn('importId', 'integer', required)
    .addColumn('publishedAt', 'bigint', required)
    .addPrimaryKeyConstraint('sourcesKey', ['kind', 'name'])
    .execute();

  await schema
    .createTable('gazetteer')
    .$call(importedColumns)
    .addColumn('postcode', 'text', required)
    .addColumn('street', 'text', required)
    .addColumn('houseNumber', 'integer', required)
    .addColumn('suffix', 'text', required)
    .addColumn('place', 'text', required)
    .addColumn('region', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addPrimaryKeyConstraint('gazetteerKey', ['importId', 'postcode', 'street', 'houseNumber', 'seq'])
    .$call(dialect.clustered)
    .execute();

  await schema
    .createTable('gazetteerPatches')
    .$call(importedColumns)
    .addColumn('placeKey', 'text', required)
    .addColumn('region', 'text', required)
    .$call(ballColumns)
    .addColumn('points', dialect.bytesType, required)
    .addPrimaryKeyConstraint('gazetteerPatchesKey', ['importId', 'seq'])
    .execute();
  await schema
    .createIndex('gazetteerPatchesByTile')
    .on('gazetteerPatches')
    .columns(['importId', 'tile', 'x', 'y', 'z', 'radiusM'])
    .execute();
  await schema
    .createIndex('gazetteerPatchesByPlace')
    .on('gazetteerPatches')
    .columns(['importId', 'placeKey'])
    .execute();

  await schema
    .createTable('gazetteerTiles')
    .$call(importedColumns)
    .$call(ballColumns)
    .addPrimaryKeyConstraint('gazetteerTilesKey', ['importId', 'seq'])
    .$call(dialect.clustered)
    .execute();

  await schema
    .createTable('aeds')
    .$call(importedColumns)
    .addColumn('id', 'text', required)
    .addColumn('lat', 'double precision', required)
    .addColumn('lng', 'double precision', required)
    .addColumn('locationDescription', 'text', required)
    .addColumn('accessNotes', 'text', required)
    .addColumn('openingHours', 'text', required)
    .addColumn('lastCheckedAt', 'text')
    .addColumn('schedule', 'text', required)
    .addPrimaryKeyConstraint('aedsKey', ['importId', 'seq'])
    .$call(dialect.clustered)
    .execute();

  await schema
    .createTable('faq')
    .$call(importedColumns)
    .addColumn('question', 'text', required)
    .addColumn('answer', 'text', required)
    .addPrimaryKeyConstraint('faqKey', ['importId', 'seq'])
    .execute();
}
