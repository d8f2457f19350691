import { execFileSync } from 'node:child_process';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addressAt, away, type ServerProcess, TOWN_GAZETTEER_CSV } from '@cpr-alert/testing';
import pg from 'pg';
import { expect, test } from 'vitest';

import { newStore } from '@/__tests__/harness/store';

import { alarmMessages, cluster, twoNodes } from './nodes';

/** Catches a volunteer's request while it holds the lock, by holding a row that no background job writes. */
async function caughtInMidWrite(node: ServerProcess) {
  const volunteer = await node.volunteer({ fix: away(100) });
  const holder = new pg.Client(node.env.CPR_DATABASE_URL);
  await holder.connect();
  await holder.query('begin; select 1 from volunteers for no key update');

  const reply = volunteer.request('PUT', '/availability', { blocks: [], availableNow: false, pausedUntil: null });
  const waiting = 'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  const backend = async () => (await holder.query(waiting)).rows[0]?.pid;
  await expect.poll(backend).toBeDefined();
  return { reply, backend: await backend(), letGo: () => holder.end() };
}

test('when the node that raised an alarm is killed, the other sends its SMS and calls and keeps its deadlines', async () => {
  const stuckNotifier = path.join((await newStore()).settings.dataDir, 'stuck.mjs');
  writeFileSync(
    stuckNotifier,
    'const stuck = () => new Promise(() => {}); export default { sendPush: stuck, sendSms: stuck, placeCall: stuck };'
  );
  const [doomed, survivor] = await twoNodes({ CPR_NOTIFIER: stuckNotifier });
  await survivor.importText('gazetteer', 'town.csv', TOWN_GAZETTEER_CSV);
  await survivor.setClock(Date.now());
  const [pushed, texted] = [
    await survivor.volunteer({ fix: away(100) }),
    await survivor.volunteer({ addresses: [addressAt(800)] }),
  ];

  // A second ahead, so that the doomed node is the one to claim the first messages.
  await doomed.setClock(survivor.now() + 1000);
  const alarm = await doomed.raise();
  await expect.poll(() => alarmMessages(doomed)).toHaveLength(2);
  await doomed.stop('SIGKILL');
  await survivor.advance(121);

  expect(await alarmMessages(survivor)).toEqual(
    [
      `push alarm ${pushed.phone}`,
      ...[pushed, texted].flatMap(({ phone }) => [`sms alarm ${phone}`, `voice alarm ${phone}`]),
    ].sort()
  );
  expect((await survivor.report(alarm)).recipients).toMatchObject(Array(2).fill({ response: 'expired' }));
  await survivor.advance(45 * 60);
  expect((await survivor.report(alarm)).state).toBe('closed');
});

test('a node that freezes while it holds the lock does not stop the other', async () => {
  const [frozen, other] = await twoNodes();
  const { reply, letGo } = await caughtInMidWrite(frozen);
  frozen.command.child.kill('SIGSTOP');
  await letGo();

  expect((await other.raise()).counts.alerted).toBe(1);
  frozen.command.child.kill('SIGCONT');
  expect((await reply).status).toBe(503);
  expect((await frozen.raise()).counts.alerted).toBe(1);
});

test('after a failover that loses commits, no node goes on believing them', async () => {
  const [one, other] = await twoNodes();
  const [accepts, moves] = [await one.volunteer({ fix: away(100) }), await one.volunteer({ fix: away(9000) })];
  const data = cluster.folder;
  await cluster.halt();
  execFileSync('cp', ['-a', data, `${data}.replica`]);
  await cluster.resume();

  const lost = await other.raise();
  await accepts.answer(lost, 'accept');
  for (let post = 0; post < 5; post++) await moves.moveTo(away(9000));
  expect((await other.raise()).leftOut).toEqual({ busy: 1 });
  await cluster.halt();
  rmSync(data, { recursive: true });
  renameSync(`${data}.replica`, data);
  await cluster.resume();

  // One node takes the revisions past where they were before the other writes again.
  await moves.moveTo(away(50));
  for (let edit = 0; edit < 30; edit++) await one.volunteer({ device: null, availability: { availableNow: false } });
  const held = accepts.at(other.url).pushes(50);
  expect((await other.raise()).recipients).toMatchObject([{ distanceM: 50 }, { distanceM: 100 }]);
  expect(await held).toHaveLength(1);
});

test('a database connection that goes silent costs one 503, not the node', async () => {
  const [node] = await twoNodes();
  const { reply, backend, letGo } = await caughtInMidWrite(node);

  process.kill(backend, 'SIGSTOP');
  try {
    expect((await reply).status).toBe(503);
  } finally {
    process.kill(backend, 'SIGCONT');
    await letGo();
  }
  expect((await node.raise()).counts.alerted).toBe(1);
});

test('when PostgreSQL restarts, both answer 503 and then recover by themselves', async () => {
  const nodes = await twoNodes();
  const volunteer = await nodes[0].volunteer({ fix: away(100) });
  const incident = nodes[0].incident();
  const health = () => Promise.all(nodes.map(async (node) => (await node.anonymous.request('GET', '/health')).status));

  await cluster.halt();
  expect(await health()).toEqual([503, 503]);
  for (const node of nodes) {
    expect(await node.controlRoom.request('POST', '/dispatch/alarms', incident)).toMatchObject({
      status: 503,
      data: { error: 'store_unavailable' },
    });
  }
  expect((await volunteer.request('GET', '/profile')).status).toBe(503);

  await cluster.resume();
  await expect.poll(health).toEqual([200, 200]);
  const held = volunteer.pushes(50);
  expect((await nodes[1].controlRoom.request('POST', '/dispatch/alarms', incident)).status).toBe(201);
  expect(await held).toHaveLength(1);
});
