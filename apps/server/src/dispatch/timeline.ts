import { type Call, HOUR_MS } from '@cpr-alert/core';
import { type SelectQueryBuilder } from 'kysely';

import { batched } from '@/db/batched';
import { prepared } from '@/db/prepared';
import { type Db, type Tables } from '@/db/schema';
import { type Services } from '@/services';

import { lastAlarmIdAt } from './alarm-id';
import { toRecord } from './alarm-rows';
import { unknownAlarm } from './alarm-store';
import { toCall } from './calls';

const TIMELINE_LENGTH = 200;

type CallRow = Tables['recipients'] & Tables['alarms'] & { aed: string | null };

interface OwnedCall {
  readonly volunteerId: string;
  readonly call: Call;
}

function allCalls(db: Db): SelectQueryBuilder<Tables, 'recipients' | 'alarms', CallRow> {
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
    );
}

const latestCalls = prepared((db, volunteerId: string) =>
  allCalls(db).where('volunteerId', '=', volunteerId).orderBy('alarmId', 'desc').limit(TIMELINE_LENGTH)
);
const oneCall = prepared((db, volunteerId: string, alarmId: string) =>
  allCalls(db).where('volunteerId', '=', volunteerId).where('alarmId', '=', alarmId)
);
const callsAfter = prepared((db, volunteerIds: readonly string[], alarmId: string) =>
  allCalls(db).where('volunteerId', 'in', volunteerIds).where('alarmId', '>', alarmId)
);

// The inner query is what makes SQLite take the small index, and not read all of the alarm's recipients.
const onTheirWay = prepared((db, alarmId: string) => {
  const recipients = db.selectFrom('recipients').where('alarmId', '=', alarmId);
  const engagedIds = recipients.select('volunteerId').where((is) => is('engaged', '=', is.lit(1)));
  return recipients.selectAll().where('volunteerId', 'in', engagedIds);
});

/** Everyone alerted asks at the same moment, so other recipients are read only where `mayAccept` depends on them. */
async function toCalls({ db, roster, store }: Services, rows: readonly CallRow[]): Promise<OwnedCall[]> {
  if (rows.some(({ state }) => state !== 'closed')) await roster.catchUp(db);
  const viewpoint = { roster, moment: store.moment() };

  const coming = new Map<string, Tables['recipients'][]>();
  for (const { id, cancelReason, state } of rows) {
    if (cancelReason === 'filled' && state !== 'closed' && !coming.has(id)) coming.set(id, await onTheirWay(db, id));
  }
  return rows.map((row) => {
    const { id, volunteerId, aed } = row;
    const others = coming.get(id)?.filter((other) => other.volunteerId !== volunteerId) ?? [];
    return { volunteerId, call: toCall(toRecord(row, [row, ...others], aed ? [{ aed }] : []), volunteerId, viewpoint) };
  });
}

const recentCallsOf = batched(
  async (services: Services, volunteerIds) =>
    toCalls(services, await callsAfter(services.db, volunteerIds, lastAlarmIdAt(services.clock.now() - HOUR_MS))),
  ({ volunteerId }) => volunteerId
);

function newestFirst(calls: readonly OwnedCall[]): Call[] {
  return calls.map(({ call }) => call).sort((a, b) => (a.id < b.id ? 1 : -1));
}

export async function listCalls(services: Services, volunteerId: string): Promise<Call[]> {
  return newestFirst(await toCalls(services, await latestCalls(services.db, volunteerId)));
}

/** Those that can still change, at a cost that does not grow with the volunteer's years of service. */
export async function listRecentCalls(services: Services, volunteerId: string): Promise<Call[]> {
  return newestFirst(await recentCallsOf(services, volunteerId));
}

export async function readCall(services: Services, volunteerId: string, alarmId: string): Promise<Call> {
  const [owned] = await toCalls(services, await oneCall(services.db, volunteerId, alarmId));
  if (!owned) throw unknownAlarm();
  return owned.call;
}
