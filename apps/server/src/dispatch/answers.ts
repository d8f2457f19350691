import {
  type AnswerAction,
  answerAlarm,
  type Call,
  recipientOf,
  releaseVolunteer,
  stopFollowUps,
} from '@cpr-alert/core';

import { prepared } from '@/db/prepared';
import { type Write } from '@/db/store';
import { type Services } from '@/services';

import { unknownAlarm } from './alarm-store';
import { toCall } from './calls';
import { changeAlarm } from './changes';

export interface Answer {
  readonly alarmId: string;
  readonly volunteerId: string;
  readonly action: AnswerAction;
}

export interface AnswerOutcome {
  readonly call: Call;
  readonly refused: boolean;
}

const pendingOffers = prepared((db, volunteerId: string) =>
  db.selectFrom('recipients').select('alarmId').where('volunteerId', '=', volunteerId).where('response', '=', 'none')
);

async function pendingAlarmIds({ db }: Write, volunteerId: string): Promise<string[]> {
  return (await pendingOffers(db, volunteerId)).map(({ alarmId }) => alarmId);
}

export async function applyAnswer(services: Services, write: Write, answer: Answer): Promise<AnswerOutcome> {
  const { alarmId, volunteerId, action } = answer;
  const { roster, moment } = write;
  const busy = roster.get(volunteerId)?.busy ?? false;

  let refused = false;
  const record = await changeAlarm(services, write, alarmId, (alarm, lookAround) => {
    const recipient = recipientOf(alarm, volunteerId);
    if (!recipient) throw unknownAlarm();
    const answered = answerAlarm(alarm, recipient, action, { now: moment.now, busy, lookAround });
    refused = answered === null;
    return answered ?? alarm;
  });

  const call = toCall(record, volunteerId, write);
  // Repeating an old accept on a closed alarm succeeds too, and must cost them no new offer.
  if (action === 'accept' && !refused && call.state !== 'closed') {
    for (const otherId of await pendingAlarmIds(write, volunteerId)) {
      await changeAlarm(services, write, otherId, (other) => releaseVolunteer(other, volunteerId));
    }
  }
  return { call, refused };
}

/** A paused volunteer is chased no further, not even for an offer that is already running. */
export async function leaveInPeace(services: Services, write: Write, volunteerId: string): Promise<void> {
  for (const alarmId of await pendingAlarmIds(write, volunteerId)) {
    await changeAlarm(services, write, alarmId, (alarm) => stopFollowUps(alarm, volunteerId));
  }
}

/** Answers for a volunteer who is leaving for good, so that no alarm goes on counting on them. */
export async function leaveAlarms(services: Services, write: Write, volunteerId: string): Promise<void> {
  for (const alarmId of await pendingAlarmIds(write, volunteerId)) {
    await applyAnswer(services, write, { alarmId, volunteerId, action: 'decline' });
  }
  const accepted = await write.db
    .selectFrom('recipients')
    .select('alarmId')
    .where('volunteerId', '=', volunteerId)
    .where('engaged', '=', 1)
    .executeTakeFirst();
  if (accepted) await applyAnswer(services, write, { alarmId: accepted.alarmId, volunteerId, action: 'withdraw' });
}
