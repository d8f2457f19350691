import { type Call, HOUR_MS } from '@cpr-alert/core';
import { type SelectQueryBuilder } from 'kysely';

import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';
import { type Services } from '@/services';

import { lastAlarmIdAt } from './alarm-id';
import { toRecord, unknownAlarm } from './alarm-rows';
import { toCall } from './calls';

const TIMELINE_LENGTH = 200;

type CallRow = Tables['recipients'] & Tables['alarms'] & { aed: string | null };

function callsOf(db: Db, volunteerId: string): SelectQueryBuilder<Tables, 'recipients' | 'alarms', CallRow> {
  return db
    .selectFrom('recipients')
    .innerJoin('alarms', 'alarms.id', 'alarmId')
    .selectAll()
    .select(({ selectFrom }) =>
      selectFrom('offeredAeds')
        .select('aed')
        .whereRef('offeredAeds.alarmId', '=', 'recipients.alarmId')
        .whereRef('offeredAeds.aedId', '=', 'recipients.aedId')
        .as('aed')
    )
    .where('volunteerId', '=', volunteerId)
    .orderBy('alarmId', 'desc')
    .limit(TIMELINE_LENGTH);
}

const latestCalls = prepared(callsOf);
const oneCall = prepared((db, volunteerId: string, alarmId: string) =>
  callsOf(db, volunteerId).where('alarmId', '=', alarmId)
);
const callsAfter = prepared((db, volunteerId: string, alarmId: string) =>
  callsOf(db, volunteerId).where('alarmId', '>', alarmId)
);

// The inner query is what makes SQLite take the small index, and not read all of the alarm's recipients.
const onTheirWay = prepared((db, alarmId: string) => {
  const recipients = db.selectFrom('recipients').where('alarmId', '=', alarmId);
  const engagedIds = recipients.select('volunteerId').where((is) => is('engaged', '=', is.lit(1)));
  return recipients.selectAll().where('volunteerId', 'in', engagedIds);
});

/** Everyone alerted asks at the same moment, so other recipients are read only where `mayAccept` depends on them. */
async function toCalls({ db, roster, store }: Services, rows: readonly CallRow[]): Promise<Call[]> {
  if (rows.some(({ state }) => state !== 'closed')) await roster.catchUp(db);
  const viewpoint = { roster, moment: store.moment() };

  const calls: Call[] = [];
  for (const row of rows) {
    const others = row.cancelReason === 'filled' && row.state !== 'closed' ? await onTheirWay(db, row.id) : [];
    calls.push(toCall(toRecord(row, [row, ...others], row.aed ? [row.aed] : []), row.volunteerId, viewpoint));
  }
  return calls;
}

/** Newest first. */
export async function listCalls(services: Services, volunteerId: string): Promise<Call[]> {
  return toCalls(services, await latestCalls(services.db, volunteerId));
}

/** Those that can still change, at a cost that does not grow with the volunteer's years of service. */
export async function listRecentCalls(services: Services, volunteerId: string): Promise<Call[]> {
  return toCalls(services, await callsAfter(services.db, volunteerId, lastAlarmIdAt(services.clock.now() - HOUR_MS)));
}

export async function readCall(services: Services, volunteerId: string, alarmId: string): Promise<Call> {
  const [call] = await toCalls(services, await oneCall(services.db, volunteerId, alarmId));
  if (!call) throw unknownAlarm();
  return call;
}
