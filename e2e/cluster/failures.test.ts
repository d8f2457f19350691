import { execFileSync } from 'node:child_process';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  addressAt,
  away,
  PostgresCluster,
  type ServerProcess,
  type TestVolunteer,
  TOWN_GAZETTEER_CSV,
} from '@cpr-alert/testing';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { serve } from '@/__tests__/harness/command';
import { newStore } from '@/__tests__/harness/store';

import { alarmMessages, cluster, twoNodes } from './nodes';
import { proxyTo } from './proxy';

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

/** Holds a poll for longer than `expect.poll` waits, so that only a wake-up passes. */
function heardBy(volunteer: TestVolunteer) {
  let pushes: unknown;
  volunteer.pushes(50).then(
    (messages) => (pushes = messages),
    (error) => (pushes = error)
  );
  return () => pushes;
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
  const heard = heardBy(accepts.at(other.url));
  expect((await one.raise()).recipients).toMatchObject([{ distanceM: 50 }, { distanceM: 100 }]);
  await expect.poll(heard).toHaveLength(1);
  expect((await other.raise()).recipients).toMatchObject([{ distanceM: 50 }, { distanceM: 100 }]);
});

test('after a switchover that leaves the old server up, a node reads from the new one', async () => {
  const [old, next] = await Promise.all([PostgresCluster.start(), PostgresCluster.start()]);
  onTestFinished(async () => void (await Promise.all([old.stop(), next.stop()])));
  const proxy = await proxyTo(old.port);
  const node = await serve({ CPR_DATABASE_URL: proxy.url });
  const volunteer = await node.volunteer({ fix: away(100) });

  await Promise.all([old.halt(), next.halt()]);
  rmSync(next.folder, { recursive: true });
  execFileSync('cp', ['-a', old.folder, next.folder]);
  await Promise.all([old.resume(), next.resume()]);
  await volunteer.moveTo(away(100));

  const demoter = new pg.Client(old.url);
  await demoter.connect();
  proxy.switchTo(next.port);
  await demoter.query('alter system set default_transaction_read_only = on');
  await demoter.query('select pg_reload_conf()');

  // Nothing asks the node to write, so it has to notice by itself.
  const others = "select 1 from pg_stat_activity where backend_type = 'client backend' and pid <> pg_backend_pid()";
  await expect.poll(async () => (await demoter.query(others)).rowCount).toBe(0);
  await demoter.end();
  const heard = heardBy(volunteer);
  const alarm = await node.raise();
  await expect.poll(heard).toMatchObject([{ alarmId: alarm.id }]);
  await expect.poll(() => alarmMessages(node)).toContain(`push alarm ${volunteer.phone}`);
});

test('a node stops cleanly while the database is silent', async () => {
  const proxy = await proxyTo(cluster.port);
  const node = await serve({ CPR_DATABASE_URL: proxy.url });
  await node.raise();

  proxy.goSilent();
  await node.stop('SIGTERM');

  expect(node.command.child.exitCode).toBe(0);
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
