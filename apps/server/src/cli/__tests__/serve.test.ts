import { copyFileSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type SignIn } from '@cpr-alert/core';
import { addressAt, away, Caller, runCommand, SCENE, TOWN_GAZETTEER_CSV } from '@cpr-alert/testing';
import { expect, test } from 'vitest';

import { serve } from '@/__tests__/harness/command';
import { newStore } from '@/__tests__/harness/store';

/** For what only a data folder has, whichever database the suite runs on. */
async function newFolder() {
  return { CPR_DATA_DIR: (await newStore()).settings.dataDir };
}

test.each([
  [{ CPR_HOST: '0.0.0.0', CPR_PUBLIC_URL: 'https://cpr.example', CPR_TEST_ENDPOINTS: '1' }, 'CPR_TEST_ENDPOINTS'],
  [{ CPR_HOST: '0.0.0.0' }, 'CPR_PUBLIC_URL is required'],
  [{ CPR_DATABASE_URL: 'postgres:///unused' }, 'CPR_DISPATCH_KEY is required'],
  [{ CPR_PORT: 'http' }, 'CPR_PORT: must be a whole number'],
  [{ CPR_TIME_ZONE: 'Amsterdam' }, 'CPR_TIME_ZONE: must be an IANA time zone'],
  [{ CPR_COUNTRY: 'Holland' }, 'CPR_COUNTRY: must be a country code'],
  [{ CPR_TRUST_PROXY: 'true' }, 'CPR_TRUST_PROXY: must be addresses'],
  [{ CPR_NOTIFIER: 'missing.js' }, 'CPR_NOTIFIER: cannot load'],
])('serve refuses %j', async (env, cause) => {
  const { exitCode, stderr } = await runCommand(['serve'], { CPR_DATA_DIR: ':memory:', CPR_PORT: '0', ...env });
  expect([exitCode, stderr]).toEqual([1, expect.stringContaining(cause)]);
});

test('a port that is taken is named as the cause', async () => {
  const server = await serve();
  expect(await server.run('serve')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('the port is taken'),
  });
});

test('by default the key is made once and kept private, the test routes are shut, and sign-in is rate-limited', async () => {
  const env = { ...(await newFolder()), CPR_DISPATCH_KEY: '', CPR_TEST_ENDPOINTS: '' };
  const file = (name: string) => path.join(env.CPR_DATA_DIR, name);
  const first = await serve(env);
  const key = readFileSync(file('dispatch-key'), 'utf8').trim();
  expect((await first.stop()).stdout).toMatch(/cpr-alert import gazetteer/);
  expect(['dispatch-key', 'cpr-alert.sqlite'].map((name) => statSync(file(name)).mode & 0o777)).toEqual([0o600, 0o600]);

  const server = await serve(env);
  expect((await new Caller(server.url, key).request('POST', '/dispatch/alarms', server.incident())).status).toBe(201);
  expect((await server.anonymous.request('GET', '/test/messages')).status).toBe(404);

  const phone = '+31612345678';
  await server.anonymous.call('POST', '/auth/code', { phone });
  const [, code] = await server.command.printed(/SMS to \+31612345678: .*(\d{6})/);
  const { token } = await server.anonymous.call<SignIn>('POST', '/auth/verify', { phone, code });
  const statuses = (caller: Caller, count: number, method: 'GET' | 'POST', route: string) =>
    Promise.all(Array.from({ length: count }, async () => (await caller.request(method, route)).status));
  expect((await statuses(server.anonymous, 59, 'POST', '/auth/code')).filter((status) => status === 429)).toHaveLength(
    1
  );
  expect(
    (await statuses(new Caller(server.url, token), 601, 'GET', '/addresses')).filter((status) => status === 429)
  ).toHaveLength(1);
});

test('SIGTERM answers held polls and exits cleanly, and the log names nobody', async () => {
  const server = await serve({ CPR_LOG_LEVEL: 'debug' });
  await server.importText('gazetteer', 'town.csv', TOWN_GAZETTEER_CSV);
  const texted = await server.volunteer({ addresses: [addressAt(500)] });
  const waiting = await server.volunteer({ fix: away(9000) });
  const held = waiting.pushes(50);
  await server.raise();
  const link = (await server.messages()).at(-1)!.text.match(/\/a\/(\S+)/)!;
  await server.anonymous.call('GET', link[0]);
  await waiting.call('GET', '/aeds?lat=52.1234&lng=5.1234');
  const secrets = [
    texted.token,
    texted.phone.slice(3),
    await server.lastCode(texted.phone),
    link[1],
    '52.1',
    'Testplein',
    'Testlaan',
  ];

  const { exitCode, stderr } = await server.stop();

  expect([exitCode, await held]).toEqual([0, []]);
  expect(stderr).toContain('"route":"/a/:token"');
  expect(secrets.filter((secret) => stderr.replace(/"time":\d+/g, '').includes(secret!))).toEqual([]);
});

test('the terminal raises, shows and ends an alarm', async () => {
  const server = await serve();
  const volunteer = await server.volunteer({ fix: away(1500) });
  const place = ['--lat', String(SCENE.lat).replace('.', ','), '--lng', String(SCENE.lng), '--address', 'Here'];

  const { stdout } = await server.run('alarm', 'raise', ...place, '--incident', 'red\u001b[31m');
  expect(stdout).toMatch(new RegExp(`${volunteer.id} +1500 m +fresh fix +push +CPR`));
  expect(stdout).toContain('red\\u001b[31m');

  const [, id] = stdout.match(/Alarm (\S+)/)!;
  await volunteer.answer({ id }, 'accept');
  expect((await server.run('alarm', 'show', id)).stdout).toContain('Accepted: 1 of 3 for CPR');
  const ended = await server.run('alarm', 'end', id, '--reason', 'false_alarm', '--json');
  expect(JSON.parse(ended.stdout)).toMatchObject({ state: 'closed', closeReason: 'false_alarm' });

  expect(await server.run('alarm', 'show', id, '--dispatch-key', 'wrong')).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('401'),
  });
});

test('a Notifier module takes the place of the stand-in', async () => {
  const { env } = await newStore();
  const module = path.join(env.CPR_DATA_DIR, 'notifier.mjs');
  writeFileSync(
    module,
    'const log = async (m) => console.log("own", m.pushToken); export default { sendPush: log, sendSms: log, placeCall: log };'
  );
  const server = await serve({ ...env, CPR_NOTIFIER: module });
  await server.volunteer({ fix: away(100), device: { pushToken: 'vendor-token' } });

  await server.raise();

  await server.command.printed(/own vendor-token/);
  expect(await server.anonymous.call('GET', '/health')).toMatchObject({ standInChannels: [] });
});

test('a backup taken from a running server restores, live alarm and all', async () => {
  const server = await serve(await newFolder());
  const volunteer = await server.volunteer({ fix: away(100) });
  const alarm = await server.raise();
  await volunteer.answer(alarm, 'accept');
  const backup = path.join(server.env.CPR_DATA_DIR, 'backup.sqlite');

  expect((await server.run('backup', backup)).exitCode).toBe(0);
  expect(await server.run('backup', backup)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('never overwrites'),
  });

  const env = await newFolder();
  copyFileSync(backup, path.join(env.CPR_DATA_DIR, 'cpr-alert.sqlite'));
  const restored = await serve(env);
  expect(await volunteer.at(restored.url).open(alarm)).toMatchObject({ response: 'accepted' });
  expect((await restored.raise()).leftOut).toEqual({ busy: 1 });
});
