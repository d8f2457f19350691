import path from 'node:path';

import { type AnswerAction, type Report } from '@cpr-alert/core';
import { addressAt, away, type ServerProcess, type TestVolunteer, TOWN_GAZETTEER_CSV } from '@cpr-alert/testing';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { serve } from '@/__tests__/harness/command';

const KILLS = 50;
const WITH_FIX = 10;
const WITH_ADDRESS = 6;

/** Far ahead, so that a restarted server, which is on real time at first, finds nothing due. */
const START = '2090-01-04T11:00:00Z';

const RESULT: Record<AnswerAction, string> = {
  accept: 'accepted',
  arrive: 'arrived',
  decline: 'declined',
  withdraw: 'withdrawn',
};

const script = fc.constantFrom<AnswerAction[]>(
  [],
  [],
  ['decline'],
  ['accept'],
  ['accept', 'arrive'],
  ['accept', 'withdraw']
);
const plans = fc.sample(
  fc.record({
    requiredCpr: fc.constantFrom(2, 20),
    scripts: fc.array(script, { minLength: WITH_FIX + WITH_ADDRESS, maxLength: WITH_FIX + WITH_ADDRESS }),
    killAfterReplies: fc.nat(45),
    thenMicroseconds: fc.nat(8000),
  }),
  { seed: 9, numRuns: KILLS, unbiased: true }
);

/** Plays a busy alarm until the planned kill, and tells what the server had acknowledged by then. */
async function playUntilKilled(
  server: ServerProcess,
  volunteers: TestVolunteer[],
  incident: object,
  plan: (typeof plans)[number]
) {
  const acknowledged = {
    alarm: null as Report | null,
    fixAt: new Map<string, number>(),
    states: new Map<string, string[]>(),
  };
  let replies = 0;
  const countReply = () => {
    if (replies++ !== plan.killAfterReplies) return;
    // The server runs on meanwhile, so the kill can land anywhere in a transaction or a send.
    for (const until = performance.now() + plan.thenMicroseconds / 1000; performance.now() < until;);
    server.command.child.kill('SIGKILL');
  };

  const keepMoving = async (volunteer: TestVolunteer, index: number) => {
    for (let at = server.now() - 50_000; ; at += 1) {
      await volunteer.moveTo(away(100 + 100 * index), { at: new Date(at).toISOString() });
      acknowledged.fixAt.set(volunteer.id, at);
      countReply();
    }
  };
  const answer = async (alarm: Report, volunteer: TestVolunteer, index: number) => {
    for (const action of plan.scripts[index]) {
      // The answer in flight may or may not have been stored.
      acknowledged.states.get(volunteer.id)?.push(RESULT[action]);
      if ((await volunteer.tryAnswer(alarm, action)).status === 200)
        acknowledged.states.set(volunteer.id, [RESULT[action]]);
      countReply();
    }
  };
  const raiseAndAnswer = async () => {
    const alarm = await server.controlRoom.call<Report>('POST', '/dispatch/alarms', incident);
    acknowledged.alarm = alarm;
    await Promise.allSettled(volunteers.map((volunteer, index) => answer(alarm, volunteer, index)));
  };

  await Promise.allSettled([...volunteers.slice(0, 3).map(keepMoving), raiseAndAnswer()]);
  await server.command.exited;
  return acknowledged;
}

function messagesOwed({ response, locatedBy }: Report['recipients'][number]) {
  const firstChannel = locatedBy === 'fix' ? 'push' : 'sms';
  if (response === 'none') return [`${firstChannel} alarm`, 'sms alarm', 'voice alarm'];
  if (response === 'cancelled_by_system') return [`${firstChannel} cancel`];
  return response === 'accepted' ? [`${firstChannel} close`] : [];
}

test(`${KILLS} kills at random moments lose no acknowledged fix, alarm or answer, and miss no deadline`, async () => {
  let server = await serve({ CPR_NOTIFIER: path.join(import.meta.dirname, '../support/witness-notifier.js') });
  await server.importText('gazetteer', 'town.csv', TOWN_GAZETTEER_CSV);
  await server.setClock(START);
  let volunteers: TestVolunteer[] = [];
  for (let index = 0; index < WITH_FIX + WITH_ADDRESS; index++) {
    volunteers.push(await server.volunteer({ addresses: index < WITH_FIX ? [] : [addressAt(100 * index)] }));
  }
  const checked = { alarms: 0, answers: 0, fixes: 0, messages: 0 };

  for (const plan of plans) {
    const now = server.now();
    const aMinuteAgo = { at: new Date(now - 60_000).toISOString() };
    await Promise.all(
      volunteers.slice(0, WITH_FIX).map((volunteer, index) => volunteer.moveTo(away(100 + 100 * index), aMinuteAgo))
    );
    const incident = server.incident({ requiredCpr: plan.requiredCpr });
    const acknowledged = await playUntilKilled(server, volunteers, incident, plan);

    const killed = server;
    server = await serve(killed.env);
    await server.setClock(now);
    volunteers = volunteers.map((volunteer) => volunteer.at(server.url));
    const volunteerWith = (id: string) => volunteers.find((volunteer) => volunteer.id === id)!;

    for (const [id, at] of acknowledged.fixAt) {
      expect((await volunteerWith(id).moveTo(away(0), { at: new Date(at - 1).toISOString() })).reason).toBe(
        'superseded'
      );
      checked.fixes++;
    }

    const { status, data: alarm } = await server.controlRoom.request<Report>('POST', '/dispatch/alarms', incident);
    expect(alarm.recipients).toHaveLength(volunteers.length);
    if (acknowledged.alarm) {
      expect([status, alarm.id]).toEqual([200, acknowledged.alarm.id]);
      checked.alarms++;
    }
    for (const [id, possible] of acknowledged.states) {
      const { response, arrivedAt } = alarm.recipients.find(({ volunteerId }) => volunteerId === id)!;
      expect(possible).toContain(arrivedAt ? 'arrived' : response);
      checked.answers++;
    }

    await server.advance(120);
    expect((await server.report(alarm)).recipients.filter(({ response }) => response === 'none')).toEqual([]);
    await server.advance(45 * 60 - 120);
    expect((await server.report(alarm)).closeReason).toBe('timed_out');

    const owed = alarm.recipients.flatMap((recipient) =>
      messagesOwed(recipient).map(
        (message) => `sent ${message} ${alarm.id} ${volunteerWith(recipient.volunteerId).phone}\n`
      )
    );
    await expect
      .poll(() => owed.filter((line) => !(killed.command.stdout + server.command.stdout).includes(line)))
      .toEqual([]);
    checked.messages += owed.length;
  }

  expect(Math.min(...Object.values(checked))).toBeGreaterThan(KILLS / 2);
});
