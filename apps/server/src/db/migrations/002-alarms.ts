import { type CreateTableBuilder, type Kysely, sql } from 'kysely';

import { type StoreDialect } from '../dialect';
import { primaryKey, required, unique } from './columns';

function messageColumns(table: CreateTableBuilder<string>): CreateTableBuilder<string, string> {
  return table
    .addColumn('id', 'bigint', primaryKey)
    .addColumn('volunteerId', 'text', required)
    .addColumn('alarmId', 'text', required)
    .addColumn('round', 'integer', required)
    .addColumn('kind', 'text', required)
    .addColumn('expiresAt', 'bigint', required);
}

export async function createAlarmTables({ schema }: Kysely<unknown>, dialect: StoreDialect): Promise<void> {
  await schema
    .createTable('alarms')
    .addColumn('id', 'text', primaryKey)
    .addColumn('incidentId', 'text', unique)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('victimLat', 'double precision', required)
    .addColumn('victimLng', 'double precision', required)
    .addColumn('victimAddressText', 'text', required)
    .addColumn('requiredCpr', 'integer', required)
    .addColumn('requiredAed', 'integer', required)
    .addColumn('state', 'text', required)
    .addColumn('closeReason', 'text')
    .addColumn('latestRound', 'integer', required)
    .addColumn('leftOut', 'text', required)
    .addColumn('dueAt', 'bigint')
    .addColumn('firstArrivalAt', 'bigint')
    .addColumn('region', 'text')
    .addColumn('versions', 'text', required)
    .execute();
  await schema.createIndex('alarmsByDueTime').on('alarms').column('dueAt').execute();
  await schema.createIndex('alarmsByRegion').on('alarms').columns(['region', 'createdAt', 'firstArrivalAt']).execute();

  await schema
    .createTable('offeredAeds')
    .addColumn('alarmId', 'text', required)
    .addColumn('aedId', 'text', required)
    .addColumn('aed', 'text', required)
    .addPrimaryKeyConstraint('offeredAedsKey', ['alarmId', 'aedId'])
    .$call(dialect.clustered)
    .execute();

  await schema
    .createTable('recipients')
    .addColumn('alarmId', 'text', required)
    .addColumn('volunteerId', 'text', required)
    .addColumn('round', 'integer', required)
    .addColumn('locatedBy', 'text', required)
    .addColumn('distanceM', 'double precision', required)
    .addColumn('task', 'text', required)
    .addColumn('aedId', 'text')
    .addColumn('notifiedAt', 'bigint', required)
    .addColumn('channel', 'text', required)
    .addColumn('pushed', 'smallint', required)
    .addColumn('texted', 'smallint', required)
    .addColumn('followUpAt', 'bigint')
    .addColumn('response', 'text', required)
    .addColumn('cancelReason', 'text')
    .addColumn('respondedAt', 'bigint')
    .addColumn('arrivedAt', 'bigint')
    .addColumn('engaged', 'smallint', required)
    .addColumn('version', 'bigint', required)
    .addPrimaryKeyConstraint('recipientsKey', ['alarmId', 'volunteerId'])
    .$call(dialect.clustered)
    .execute();
  await schema.createIndex('recipientsByVolunteer').on('recipients').columns(['volunteerId', 'alarmId']).execute();
  await schema
    .createIndex('engagedByAlarm')
    .on('recipients')
    .columns(['alarmId', 'engaged'])
    .where('engaged', '=', 1)
    .execute();
  await schema
    .createIndex('oneAcceptedAlarmPerVolunteer')
    .unique()
    .on('recipients')
    .column('volunteerId')
    .where(sql.ref('engaged'), '=', 1)
    .execute();

  await schema
    .createTable('outbox')
    .$call(messageColumns)
    .addColumn('channel', 'text', required)
    .addColumn('mayGoUntil', 'bigint', required)
    .addColumn('dueAt', 'bigint', required)
    .$call(dialect.clustered)
    .execute();
  await schema.createIndex('outboxByDueTime').on('outbox').columns(['dueAt', 'id']).execute();
  await schema.createIndex('outboxByVolunteer').on('outbox').column('volunteerId').execute();

  await schema.createTable('pushes').$call(messageColumns).$call(dialect.clustered).execute();
  await schema.createIndex('pushesByVolunteer').on('pushes').column('volunteerId').execute();
}
