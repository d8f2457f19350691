import { away, SCENE_ADDRESS } from '@cpr-alert/testing';
import { expect } from 'vitest';

import { test } from './support/fixtures';

test('an alarm is still there after a reload, before and after accepting', async ({ world, server }) => {
  const app = await world.onDutyAt(500);
  const alarm = await server.raise();
  await app.sees('Cardiac arrest nearby');

  await app.page.reload();
  await app.sees('Cardiac arrest nearby', '500 m away', SCENE_ADDRESS);
  await app.press('Accept');
  await app.sees('The control room knows');

  await app.page.reload();
  await app.sees('You are on your way', SCENE_ADDRESS, '30 compressions : 2 breaths');
  await app.press('Arrived');
  await app.sees('You are on scene');
  await expect.poll(async () => (await server.report(alarm)).counts).toMatchObject({ acceptedCpr: 1, arrived: 1 });
});

test("the control room's ending shows its reason, and the address leaves the phone", async ({ world, server }) => {
  const app = await world.onDutyAt(500);
  const alarm = await server.raise();
  await app.press('Accept');
  await app.sees('The control room knows');
  const stored = () => app.page.evaluate(() => JSON.stringify(localStorage));
  expect(await stored()).toContain(SCENE_ADDRESS);

  await server.end(alarm, 'unsafe_scene');

  await app.sees('The scene is not safe', 'Do not go there. If you are there, move to a safe place.');
  await app.press('Back to Timeline');
  await app.press(/Closed: scene unsafe/);
  await app.sees('Alarm detail', 'Accepted');
  await app.doesNotSee(SCENE_ADDRESS);
  expect(await stored()).not.toContain(SCENE_ADDRESS);
});

test('a cancelled volunteer who is nearer than those on their way can still go', async ({ world, server }) => {
  const others = await world.othersAt(1700, 1800, 1900);
  const app = await world.onDutyAt(50);
  const alarm = await server.raise();
  await app.sees('50 m away');

  for (const volunteer of others) await volunteer.answer(alarm, 'accept');
  await app.sees('Alarm cancelled', /at 50 m you are nearer/);
  await app.press('I will still go');

  await app.sees('You are on your way', 'The control room knows', SCENE_ADDRESS);
  expect(await server.report(alarm)).toMatchObject({ state: 'filled', counts: { acceptedCpr: 4 } });
});

test('a phone that has moved and then lain still is alerted where it is now', async ({ world, server, phone }) => {
  const app = await world.onDutyAt(3000);
  const nextReport = () => app.page.waitForResponse('**/device/location');

  await Promise.all([nextReport(), phone.moveTo(away(700))]);
  await Promise.all([nextReport(), world.pass(6 * 60)]);
  await Promise.all([nextReport(), world.pass(6 * 60)]);
  const alarm = await server.raise();

  await app.sees('Cardiac arrest nearby', '700 m away');
  expect(await world.myRow(alarm)).toMatchObject({ channel: 'push' });
});
